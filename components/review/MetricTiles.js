import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { PASS_LIMITS } from "../../simulation/rules/passLimits";
import { getMaxAngleDeg } from "../../simulation/rules/passChecks";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Panel } from "../Panel";

const MIN_TILE_WIDTH = 88;
const VERDICTS = {
	passed: { color: "successColor", icon: "checkmark-circle" },
	failed: { color: "errorColor", icon: "close-circle" },
};

const getPositionMetric = (t, formatDistance, { curbDistanceCm, centerOffsetCm }) => {
	const formatCm = (distanceCm) => formatDistance(distanceCm / 100);
	if (curbDistanceCm !== null) {
		const minCount = Number.parseInt(formatCm(PASS_LIMITS.minCurbDistanceCm), 10);
		const limit = `${minCount}–${formatCm(PASS_LIMITS.maxCurbDistanceCm)}`;
		return { check: "curb", name: t("review.metric.curb"), value: formatCm(curbDistanceCm), limit };
	}
	if (centerOffsetCm !== null) {
		return {
			check: "center",
			name: t("review.metric.center"),
			value: formatCm(centerOffsetCm),
			limit: t("review.metric.upperLimit", { limit: formatCm(PASS_LIMITS.maxCenterOffsetCm) }),
		};
	}
	return { check: "position", name: t("review.metric.lane"), limit: t("review.metric.wholeCar") };
};

/** A metric without a `value` is a yes-or-no check. */
const MetricTile = ({ name, value, limit, isFailed }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
	const verdictKey = isFailed ? "failed" : "passed";
	const { color, icon } = VERDICTS[verdictKey];
	const verdict = t(`review.metric.${verdictKey}`);
	const valueText = value ?? t(isFailed ? "common.no" : "common.yes");

	return (
		<Panel
			accessible
			role="group"
			aria-label={`${name}: ${valueText}, ${limit}, ${verdict}`}
			style={[styles.tile, { flexBasis }, isFailed && { borderColor: palette.errorColor }]}
		>
			<AppText variant="header" color={color}>
				{valueText}
			</AppText>
			<AppText variant="secondaryStrong">{name}</AppText>
			<AppText variant="secondary">{limit}</AppText>
			<View style={styles.verdict}>
				<Icon name={icon} size={16} color={color} />
				<AppText variant="secondaryStrong" color={color}>
					{verdict}
				</AppText>
			</View>
		</Panel>
	);
};

export const MetricTiles = ({ attempt }) => {
	const { t } = useTranslation();
	const { formatAngle, formatDistance } = useUnitFormat();
	const { layout, finalAngleDeg, moves, idealMoves, maxMoves, failedChecks } = attempt;
	const metrics = [
		{
			check: "angle",
			name: t("review.metric.angle"),
			value: formatAngle(finalAngleDeg),
			limit: t("review.metric.angleLimit", { limit: getMaxAngleDeg(layout) }),
		},
		getPositionMetric(t, formatDistance, attempt),
		{
			check: "moves",
			name: t("review.metric.moves"),
			value: `${moves}`,
			limit:
				maxMoves === null
					? t("review.metric.idealMoves", { moves: idealMoves })
					: t("review.metric.upperLimit", { limit: maxMoves }),
		},
	];

	return (
		<View style={styles.row}>
			{metrics.map(({ check, ...metric }) => (
				<MetricTile key={check} isFailed={failedChecks.includes(check)} {...metric} />
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	tile: { flexGrow: 1, maxWidth: "100%", gap: 1, padding: 10, paddingRight: 4 },
	verdict: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 3 },
});
