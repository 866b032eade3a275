import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeFix } from "../../captions/routineText";
import { usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

/** One fix: what the driver sees, then what to do. */
export const FixCard = ({ fix, layout }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const format = { t, ...useUnitFormat() };
	const { title, stepLabel, condition, moves, ending } = describeFix(fix, layout, format);

	return (
		<Panel role="group" aria-label={title} style={styles.card}>
			<View style={styles.heading}>
				<AppText variant="bodyStrong" role="heading" aria-level={3} style={styles.text}>
					{title}
				</AppText>
				{stepLabel && <AppText variant="secondary">{stepLabel}</AppText>}
			</View>
			<View style={styles.condition}>
				<Icon name="eye-outline" size={18} color="warningColor" />
				<AppText variant="secondary" color="primaryText" style={styles.text}>
					{condition}
				</AppText>
			</View>
			<View style={[styles.moves, { backgroundColor: palette.fieldBackground }]}>
				{moves.map(({ controls, text }, index) => (
					<View key={index}>
						<AppText variant="secondaryStrong" color="actionText">
							{controls}
						</AppText>
						<AppText variant="secondary" color="primaryText">
							{text}
						</AppText>
					</View>
				))}
				{ending && (
					<AppText variant="secondaryStrong" color="actionText">
						{ending}
					</AppText>
				)}
			</View>
		</Panel>
	);
};

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 8, padding: 14 },
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 8,
	},
	text: { flexShrink: 1 },
	condition: { flexDirection: "row", gap: 6 },
	moves: { gap: 8, padding: 10, borderRadius: 12 },
});
