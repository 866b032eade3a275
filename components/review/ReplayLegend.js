import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { AppText } from "../AppText";

/** The swatch of each diagram color, as the names of its parts' styles. */
const SWATCHES = { path: ["line"], idealPath: ["dash", "dash"], cue: ["dot"], contact: ["dot"] };

export const ReplayLegend = ({ colorKeys }) => {
	const { t } = useTranslation();
	const colors = useDiagramColors();

	return (
		<View aria-hidden style={styles.legend}>
			{colorKeys.map((colorKey) => (
				<View key={colorKey} style={styles.entry}>
					{SWATCHES[colorKey].map((part, index) => (
						<View key={index} style={[styles[part], { backgroundColor: colors[colorKey] }]} />
					))}
					<AppText variant="secondary" style={styles.label}>
						{t(`review.replay.${colorKey}`)}
					</AppText>
				</View>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 14 },
	entry: { flexDirection: "row", alignItems: "center", gap: 3 },
	line: { width: 16, height: 3, borderRadius: 2 },
	dash: { width: 6, height: 3, borderRadius: 2 },
	dot: { width: 10, height: 10, borderRadius: 5 },
	label: { marginLeft: 2 },
});
