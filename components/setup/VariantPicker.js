import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getManeuver } from "../../simulation";
import { getMethod, getVariants } from "../../utils/variants";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

/** The side and method chips of the family of `maneuverId`. Changing one keeps the other. */
export const VariantPicker = ({ maneuverId, onChange }) => {
	const { t } = useTranslation();
	const maneuver = getManeuver(maneuverId);
	const variants = getVariants(maneuver.family);

	return (
		<Section title={t(getMethod(maneuver) ? "setup.sideAndMethod" : "setup.side")}>
			<View style={styles.row}>
				<ChoiceChips
					label={t("setup.side")}
					options={variants
						.filter((variant) => getMethod(variant) === getMethod(maneuver))
						.map(({ id, side }) => ({ value: id, label: t(`names.side.${side}`) }))}
					value={maneuverId}
					onChange={onChange}
				/>
				{getMethod(maneuver) && (
					<ChoiceChips
						label={t("setup.method")}
						options={variants
							.filter(({ side }) => side === maneuver.side)
							.map((variant) => ({
								value: variant.id,
								label: t(`names.method.${getMethod(variant)}`),
							}))}
						value={maneuverId}
						onChange={onChange}
						style={styles.methods}
					/>
				)}
			</View>
		</Section>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", columnGap: 18, rowGap: 8 },
	methods: { maxWidth: "100%" },
});
