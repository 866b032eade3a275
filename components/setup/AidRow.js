import { useTranslation } from "react-i18next";
import { AIDS } from "../../simulation";
import { AID_ICONS } from "../../theme/lessonIcons";
import { ChoiceRow } from "../ChoiceRow";

export const AidRow = ({ value, onChange }) => {
	const { t } = useTranslation();

	return (
		<ChoiceRow
			title={t("setup.aid")}
			options={AIDS.map((aid) => ({
				value: aid,
				icon: AID_ICONS[aid],
				label: t(`names.aid.${aid}`),
				description: t(`setup.aidDescription.${aid}`),
			}))}
			value={value}
			onChange={onChange}
		/>
	);
};
