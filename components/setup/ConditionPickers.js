import { useTranslation } from "react-i18next";
import { getManeuver, isGarageScenario, listSettings, listSituations } from "../../simulation";
import { SETTING_ICONS, SITUATION_ICONS } from "../../theme/lessonIcons";
import { ChoiceChips } from "../ChoiceChips";
import { ChoiceRow } from "../ChoiceRow";
import { RowGroup } from "../RowGroup";
import { Section } from "../Section";
import { SwitchRow } from "../SwitchRow";
import { AidRow } from "./AidRow";

/** The situation, setting, time, weather and aid of `scenario`. `onChange` gets the changed field. */
export const ConditionPickers = ({ scenario, onChange }) => {
	const { t } = useTranslation();
	const siteType = getManeuver(scenario.maneuverId).siteType;
	const descriptionGroups = scenario.customSpot ? ["mySpot", siteType] : [siteType];
	const settings = listSettings(scenario);

	return (
		<>
			<RowGroup>
				<ChoiceRow
					title={t("setup.situation")}
					options={listSituations(scenario).map((obstacle) => ({
						value: obstacle,
						icon: SITUATION_ICONS[obstacle],
						label: t(`names.situation.${obstacle}`),
						description: t(
							descriptionGroups.map((group) => `setup.situationDescription.${group}.${obstacle}`),
						),
					}))}
					value={scenario.obstacle}
					onChange={(obstacle) => onChange({ obstacle })}
				/>
				{settings.length > 1 && (
					<ChoiceRow
						title={t("setup.setting")}
						options={settings.map((setting) => ({
							value: setting,
							icon: SETTING_ICONS[setting],
							label: t(`names.setting.${setting}`),
						}))}
						value={scenario.setting}
						onChange={(setting) => onChange({ setting })}
					/>
				)}
				<AidRow value={scenario.aid} onChange={(aid) => onChange({ aid })} />
			</RowGroup>
			{!isGarageScenario(scenario) && (
				<Section title={t("setup.timeAndWeather")}>
					<ChoiceChips
						label={t("setup.time")}
						options={[
							{ value: false, label: t("setup.day") },
							{ value: true, label: t("setup.night") },
						]}
						value={scenario.night}
						onChange={(night) => onChange({ night })}
					/>
					<RowGroup>
						<SwitchRow
							icon="rainy-outline"
							title={t("setup.rain")}
							description={t("setup.rainDescription")}
							value={scenario.rain}
							onChange={(rain) => onChange({ rain })}
						/>
					</RowGroup>
				</Section>
			)}
		</>
	);
};
