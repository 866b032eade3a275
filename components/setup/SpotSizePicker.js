import { useTranslation } from "react-i18next";
import { SPOT_SIZES } from "../../simulation/scenario";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

export const SpotSizePicker = ({ value, onChange }) => {
	const { t } = useTranslation();

	return (
		<Section title={t("setup.spotSize")}>
			<ChoiceChips
				label={t("setup.spotSize")}
				options={SPOT_SIZES.map((size) => ({ value: size, label: t(`names.spotSize.${size}`) }))}
				value={value}
				onChange={onChange}
			/>
		</Section>
	);
};
