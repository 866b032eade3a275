import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { describeMetrics } from "../../captions/checkText";
import { usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

const MIN_TILE_WIDTH = 88;
const STATUS_STYLES = {
	passed: { color: "successColor", icon: "checkmark-circle" },
	failed: { color: "errorColor", icon: "close-circle" },
};

const MetricTile = ({ name, value, limit, passed }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
	const status = passed ? "passed" : "failed";
	const { color, icon } = STATUS_STYLES[status];
	const statusText = t(`review.metric.${status}`);

	return (
		<Panel
			accessible
			role="group"
			aria-label={`${name}: ${value}, ${limit}, ${statusText}`}
			style={[styles.tile, { flexBasis }, !passed && { borderColor: palette.errorColor }]}
		>
			<AppText variant="header" color={color}>
				{value}
			</AppText>
			<AppText variant="secondaryStrong">{name}</AppText>
			<AppText variant="secondary">{limit}</AppText>
			<View style={styles.status}>
				<Icon name={icon} size={16} color={color} />
				<AppText variant="secondaryStrong" color={color}>
					{statusText}
				</AppText>
			</View>
		</Panel>
	);
};

export const MetricTiles = ({ checks }) => {
	const { t } = useTranslation();
	const metrics = describeMetrics(t, useUnitFormat(), checks);

	return (
		<View style={styles.row}>
			{metrics.map((metric) => (
				<MetricTile key={metric.id} {...metric} />
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	tile: { flexGrow: 1, maxWidth: "100%", gap: 1, padding: 10, paddingRight: 4 },
	status: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 3 },
});
