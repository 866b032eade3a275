import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { clamp } from "../../simulation/geometry/scalars";
import {
	getTimingVerdict,
	getTurnNumber,
	ON_TIME_LIMIT_M,
} from "../../simulation/scoring/turnTimings";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { Section } from "../Section";

const TIMING_COLORS = {
	onTime: "successColor",
	early: "warningColor",
	late: "warningColor",
	missed: "errorColor",
};
const SCALE_RANGE_M = 0.8;
const DOT_SIZE = 12;
const TRACK_HEIGHT = 4;
/** Below this width, which large text reaches, a row is stacked. */
const MIN_ROW_WIDTH = 300;

const toScaleOffset = (deltaM) => `${50 + 50 * clamp(deltaM / SCALE_RANGE_M, -1, 1)}%`;

const TimingScale = ({ deltaM, color, style }) => {
	const palette = usePalette();

	return (
		<View style={[styles.track, { backgroundColor: palette.trackColor }, style]}>
			<View style={[styles.onTimeBand, { backgroundColor: palette.successColor }]} />
			{deltaM !== null && (
				<View
					style={[styles.dot, { left: toScaleOffset(deltaM), backgroundColor: palette[color] }]}
				/>
			)}
		</View>
	);
};

const TimingRow = ({ name, deltaM }) => {
	const { t } = useTranslation();
	const { formatDistance } = useUnitFormat();
	const layoutStyles = useWindowClass().scaledWidth < MIN_ROW_WIDTH ? stackedStyles : rowStyles;
	const timingClass = getTimingVerdict(deltaM);
	const color = TIMING_COLORS[timingClass];
	const timingText = t(`review.timing.${timingClass}`, { distance: formatDistance(deltaM) });

	return (
		<View accessible role="listitem" aria-label={`${name}: ${timingText}`} style={layoutStyles.row}>
			<AppText variant="secondaryStrong" style={layoutStyles.name}>
				{name}
			</AppText>
			<TimingScale deltaM={deltaM} color={color} style={layoutStyles.scale} />
			<AppText variant="secondaryStrong" color={color} style={layoutStyles.timing}>
				{timingText}
			</AppText>
		</View>
	);
};

export const TurnTimings = ({ attempt: { turnTimings, plan, isPractice } }) => {
	const { t } = useTranslation();
	// A practice attempt can start after the last turn; otherwise only a recovery leaves it untimed.
	const lastTurn = plan.steps.filter(({ isTurn }) => isTurn).at(-1);
	const hasUntimedTurns = !isPractice && lastTurn?.index !== turnTimings.at(-1)?.stepIndex;
	if (turnTimings.length === 0 && !hasUntimedTurns) return null;

	return (
		<Section title={t("review.timing.title")}>
			{turnTimings.length > 0 && (
				<Panel role="list" style={styles.panel}>
					{turnTimings.map(({ stepIndex, deltaM }) => (
						<TimingRow
							key={stepIndex}
							name={`${getTurnNumber(plan, stepIndex)}. ${t(`lesson.wheel.${plan.steps[stepIndex].wheelTarget}`)}`}
							deltaM={deltaM}
						/>
					))}
				</Panel>
			)}
			{hasUntimedTurns && <AppText variant="secondary">{t("review.timing.replanned")}</AppText>}
		</Section>
	);
};

const styles = StyleSheet.create({
	panel: { gap: 14 },
	track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
	onTimeBand: {
		position: "absolute",
		left: toScaleOffset(-ON_TIME_LIMIT_M),
		right: toScaleOffset(-ON_TIME_LIMIT_M),
		height: TRACK_HEIGHT,
		opacity: 0.55,
	},
	dot: {
		position: "absolute",
		top: (TRACK_HEIGHT - DOT_SIZE) / 2,
		width: DOT_SIZE,
		height: DOT_SIZE,
		marginLeft: -DOT_SIZE / 2,
		borderRadius: DOT_SIZE / 2,
	},
});

const rowStyles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	name: { flex: 1.2 },
	scale: { flex: 0.8 },
	timing: { flex: 1.25, textAlign: "right" },
});

const stackedStyles = StyleSheet.create({
	row: { gap: 8 },
});
