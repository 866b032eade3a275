import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getManeuver } from "../../simulation";
import { getVariants } from "../../utils/variants";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

/** The side and method chips of the family of `maneuverId`. Changing one keeps the other. */
export const VariantPicker = ({ maneuverId, onChange }) => {
	const { t } = useTranslation();
	const maneuver = getManeuver(maneuverId);
	const variants = getVariants(maneuver.family);

	return (
		<Section title={t(maneuver.method ? "setup.sideAndMethod" : "setup.side")}>
			<View style={styles.row}>
				<ChoiceChips
					label={t("setup.side")}
					options={variants
						.filter((variant) => variant.method === maneuver.method)
						.map(({ id, side }) => ({ value: id, label: t(`names.side.${side}`) }))}
					value={maneuverId}
					onChange={onChange}
				/>
				{maneuver.method && (
					<ChoiceChips
						label={t("setup.method")}
						options={variants
							.filter(({ side }) => side === maneuver.side)
							.map((variant) => ({
								value: variant.id,
								label: t(`names.method.${variant.method}`),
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
