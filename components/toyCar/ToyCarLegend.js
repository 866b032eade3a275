import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { AppText } from "../AppText";

const SWATCH_STYLES = {
	frontTrack: "line",
	rearTrack: "line",
	pivot: "dot",
	turningCenter: "dot",
	path: "ring",
};

export const ToyCarLegend = () => {
	const { t } = useTranslation();
	const colors = useDiagramColors();

	return (
		<View style={styles.legend}>
			{Object.entries(SWATCH_STYLES).map(([color, styleName]) => (
				<View key={color} style={styles.entry}>
					<View style={[styles.swatch, styles[styleName], { borderColor: colors[color] }]} />
					<AppText variant="secondary" maxFontSizeMultiplier={1.3}>
						{t(`toyCar.legend.${color}`)}
					</AppText>
				</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	legend: { flexDirection: "row", flexWrap: "wrap" },
	entry: { minWidth: "50%", flexDirection: "row", alignItems: "center", gap: 6 },
	swatch: { width: 12, height: 12, borderRadius: 6 },
	line: { height: 4, borderWidth: 2 },
	dot: { borderWidth: 6 },
	ring: { borderWidth: 1.5, borderStyle: "dashed" },
});
