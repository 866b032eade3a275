import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { profileChanged } from "../../store/profileSlice";
import { selectProfile } from "../../store/selectors";
import { AppText } from "../AppText";
import { ModalPanel } from "../ModalPanel";
import { RowGroup } from "../RowGroup";
import { SETTINGS_SECTIONS } from "../settings/settingsSections";
import { SwitchRow } from "../SwitchRow";

const DESCRIPTION_KEYS = { voiceCommandsOn: "inCar.voice.commandList" };

/** The voice switches of Settings, with the commands to say and where their audio goes. */
export const VoiceSettingsSheet = ({ onClose }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const profile = useSelector(selectProfile);

	return (
		<ModalPanel title={t("inCar.voice.open")} placement="bottom" onClose={onClose}>
			<RowGroup>
				{SETTINGS_SECTIONS.voice.map(({ name, icon, tone }) => (
					<SwitchRow
						key={name}
						icon={icon}
						tone={tone}
						title={t(`settings.${name}.title`)}
						description={t(DESCRIPTION_KEYS[name] ?? `settings.${name}.description`)}
						value={profile[name]}
						onChange={(value) => dispatch(profileChanged({ [name]: value }))}
					/>
				))}
			</RowGroup>
			<AppText variant="secondary">{t("settings.voiceCommandsOn.footnote")}</AppText>
		</ModalPanel>
	);
};
