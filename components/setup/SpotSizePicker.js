import { useTranslation } from "react-i18next";
import { getManeuver, SPOT_SIZES } from "../../simulation";
import { SPOT_SIZE_RECORDS } from "../../simulation/spotSizes";
import { AppText } from "../AppText";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

/** With `maneuverId`, it says so when only a tighter size has an ordinary aisle. */
export const SpotSizePicker = ({ maneuverId, value, onChange }) => {
	const { t } = useTranslation();
	const aisleType =
		maneuverId && getManeuver(maneuverId).hasApproach && getManeuver(maneuverId).aisleType;
	const ordinarySize =
		aisleType &&
		value &&
		SPOT_SIZES.slice(SPOT_SIZES.indexOf(value) + 1).find(
			(size) => SPOT_SIZE_RECORDS[size].ordinaryAisleType === aisleType,
		);

	return (
		<Section title={t("setup.spotSize")}>
			<ChoiceChips
				label={t("setup.spotSize")}
				options={SPOT_SIZES.map((size) => ({ value: size, label: t(`names.spotSize.${size}`) }))}
				value={value}
				onChange={onChange}
			/>
			{ordinarySize && (
				<AppText variant="secondary">
					{t("setup.wideAisle", { size: t(`names.spotSize.${ordinarySize}`) })}
				</AppText>
			)}
		</Section>
	);
};
