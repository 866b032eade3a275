import { useTranslation } from "react-i18next";
import { useLessonNames } from "../../hooks/useLessonNames";
import { FAMILIES, getManeuver } from "../../simulation/maneuvers";
import { getFirstVariant } from "../../utils/variants";
import { ChoiceChips } from "../ChoiceChips";
import { CollapsibleSection } from "../CollapsibleSection";
import { MySpotPicker } from "../setup/MySpotPicker";
import { SpotSizePicker } from "../setup/SpotSizePicker";
import { VariantPicker } from "../setup/VariantPicker";

/**
 * A row that names the maneuver and the spot of `scenario`, and expands to choose them. `onChange` gets
 * the changed fields of `inCarChoices`.
 */
export const InCarSpotPicker = ({ scenario, hasSpotChoice, onChange }) => {
	const { t } = useTranslation();
	const { getFamilyName, getVariantName, getSpotName } = useLessonNames();
	const { maneuverId, spotSize, customSpot } = scenario;
	const maneuver = getManeuver(maneuverId);
	const names = [getVariantName(maneuverId), hasSpotChoice && getSpotName(scenario)];

	const handleFamilyChange = (family) => {
		if (family === maneuver.family) return;
		const { id, siteType } = getFirstVariant(family, maneuver.side);
		onChange({
			maneuverId: id,
			...(siteType !== maneuver.siteType && { customSpotId: undefined }),
		});
	};

	return (
		<CollapsibleSection
			icon="car-outline"
			title={t("inCar.maneuver")}
			description={names.filter(Boolean).join("\n")}
		>
			<ChoiceChips
				label={t("inCar.maneuver")}
				options={FAMILIES.map((family) => ({ value: family, label: getFamilyName(family) }))}
				value={maneuver.family}
				onChange={handleFamilyChange}
			/>
			<VariantPicker maneuverId={maneuverId} onChange={(id) => onChange({ maneuverId: id })} />
			{hasSpotChoice && (
				<>
					<SpotSizePicker
						value={customSpot ? null : spotSize}
						onChange={(size) => onChange({ spotSize: size, customSpotId: undefined })}
					/>
					<MySpotPicker
						scenario={scenario}
						hasLevels={false}
						onSelect={(customSpotId) => onChange({ customSpotId })}
					/>
				</>
			)}
		</CollapsibleSection>
	);
};
