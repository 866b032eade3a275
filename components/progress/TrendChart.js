import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { interpolate } from "../../simulation/geometry/scalars";
import { AppText } from "../AppText";
import { formatCircle, formatPolyline, formatSvg } from "../diagrams/svgPaths";

const CHART_HEIGHT = 96;
const CHART_PADDING = 9;
const GRID_RATES = [1, 0.5, 0];

const getY = (passRate) => interpolate(CHART_HEIGHT - CHART_PADDING, CHART_PADDING, passRate);

const formatDot = ({ x, y }) => formatCircle(x, y, 4);

const formatCross = ({ x, y }) => formatSvg`M${x - 3} ${y - 3}l6 6m0 -6l-6 6`;

/** The moving pass rate of at least two attempts, with a dot for a pass and a cross for a failure. */
export const TrendChart = ({ trend }) => {
	const { t } = useTranslation();
	const palette = usePalette();
	const [width, setWidth] = useState(0);

	const formatRate = (rate) => t("progress.percent", { value: Math.round(rate * 100) });
	const points = trend.map(({ passed, passRate }, index) => ({
		x: interpolate(CHART_PADDING, width - CHART_PADDING, index / (trend.length - 1)),
		y: getY(passRate),
		passed,
	}));
	const line = formatPolyline(points);
	const formatMarks = (isPass, formatMark) =>
		points.map((point) => (point.passed === isPass ? formatMark(point) : "")).join("");

	return (
		<View
			accessible
			role="img"
			aria-label={t("progress.trendLabel", {
				first: formatRate(trend[0].passRate),
				last: formatRate(trend.at(-1).passRate),
			})}
			style={styles.chart}
		>
			<View style={styles.rateAxis}>
				{GRID_RATES.map((rate) => (
					<AppText key={rate} variant="secondary" maxFontSizeMultiplier={1.2}>
						{formatRate(rate)}
					</AppText>
				))}
			</View>
			<View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
				<Svg width="100%" height={CHART_HEIGHT}>
					{width > 0 && (
						<>
							<Path
								d={GRID_RATES.map((rate) => formatSvg`M0 ${getY(rate)}H${width}`).join("")}
								stroke={palette.trackColor}
							/>
							<Path
								d={line + formatSvg`V${getY(0)}H${CHART_PADDING}Z`}
								fill={palette.actionBackground}
								fillOpacity={0.1}
							/>
							<Path
								d={line}
								fill="none"
								stroke={palette.actionText}
								strokeWidth={2}
								strokeLinejoin="round"
							/>
							<Path
								d={points.map(({ x, y }) => formatCircle(x, y, 6)).join("")}
								fill={palette.panelBackground}
							/>
							<Path d={formatMarks(true, formatDot)} fill={palette.successColor} />
							<Path
								d={formatMarks(false, formatCross)}
								stroke={palette.errorColor}
								strokeWidth={2}
								strokeLinecap="round"
							/>
						</>
					)}
				</Svg>
				<View style={styles.timeAxis}>
					<AppText variant="secondary">{t("progress.earlier")}</AppText>
					<AppText variant="secondary">{t("progress.latest")}</AppText>
				</View>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	chart: { flexDirection: "row", gap: 8 },
	rateAxis: { height: CHART_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
	plot: { flex: 1 },
	timeAxis: { flexDirection: "row", justifyContent: "space-between" },
});
