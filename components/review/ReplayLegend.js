import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { AppText } from "../AppText";

/** `swatch` lists the styles of its parts. */
const PATH_ENTRIES = [
	{ legendKey: "review.replay.path", color: "path", swatch: ["line"] },
	{ legendKey: "review.replay.idealPath", color: "idealPath", swatch: ["dash", "dash"] },
];

/** Explains the two paths and each type of `markers`. */
export const ReplayLegend = ({ markers }) => {
	const { t } = useTranslation();
	const colors = useDiagramColors();
	const markerEntries = new Map(markers.map((marker) => [marker.legendKey, marker])).values();

	return (
		<View aria-hidden style={styles.legend}>
			{[...PATH_ENTRIES, ...markerEntries].map(({ legendKey, color, swatch = ["dot"] }) => (
				<View key={legendKey} style={styles.entry}>
					{swatch.map((part, index) => (
						<View key={index} style={[styles[part], { backgroundColor: colors[color] }]} />
					))}
					<AppText variant="secondary" style={styles.label}>
						{t(legendKey)}
					</AppText>
				</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 14 },
	entry: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 3 },
	line: { width: 16, height: 3, borderRadius: 2 },
	dash: { width: 6, height: 3, borderRadius: 2 },
	dot: { width: 10, height: 10, borderRadius: 5 },
	label: { flexShrink: 1, marginLeft: 2 },
});
