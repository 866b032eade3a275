import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { clamp } from "../../simulation/geometry/scalars";
import { classifyTiming, ON_TIME_LIMIT_M } from "../../simulation/scoring/turnTimings";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { Section } from "../Section";
import { SpringPressable } from "../SpringPressable";

const TIMING_COLORS = {
	onTime: "successColor",
	early: "warningColor",
	late: "warningColor",
	slightlyEarly: "warningColor",
	slightlyLate: "warningColor",
	notTimed: "secondaryText",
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

const TimingRow = ({ attempt, timing, onShowMoment }) => {
	const { t } = useTranslation();
	const { formatDistance } = useUnitFormat();
	const layoutStyles = useWindowClass().scaledWidth < MIN_ROW_WIDTH ? stackedStyles : rowStyles;
	const { stepIndex, deltaM, pathIndex } = timing;
	const timingClass = classifyTiming(attempt, timing);
	const color = TIMING_COLORS[timingClass];
	const stepName = t("review.timing.row", { stepNumber: stepIndex + 1 });
	const turnName = t(`review.timing.turn.${attempt.plan.steps[stepIndex].wheelTarget}`);
	const timingText = t(`review.timing.${timingClass}`, { distance: formatDistance(deltaM) });

	return (
		<SpringPressable
			aria-label={`${stepName}, ${turnName}: ${timingText}`}
			accessibilityHint={t("review.timing.show")}
			disabled={pathIndex === null}
			onPress={() => onShowMoment(timing)}
			style={[styles.row, layoutStyles.row]}
		>
			<View style={layoutStyles.name}>
				<AppText variant="secondaryStrong" color="primaryText">
					{stepName}
				</AppText>
				<AppText variant="secondary">{turnName}</AppText>
			</View>
			<TimingScale deltaM={deltaM} color={color} style={layoutStyles.scale} />
			<AppText variant="secondaryStrong" color={color} style={layoutStyles.timing}>
				{timingText}
			</AppText>
		</SpringPressable>
	);
};

/** The timing of each turn, named by the step that it ends. A tap shows it in the replay. */
export const TurnTimings = ({ attempt, onShowMoment }) => {
	const { t } = useTranslation();
	const { turnTimings } = attempt;
	const hasUntimedTurn = turnTimings.some(
		(timing) => classifyTiming(attempt, timing) === "notTimed",
	);
	if (turnTimings.length === 0) return null;

	return (
		<Section title={t("review.timing.title")}>
			<Panel style={styles.panel}>
				{turnTimings.map((timing) => (
					<TimingRow
						key={timing.stepIndex}
						attempt={attempt}
						timing={timing}
						onShowMoment={onShowMoment}
					/>
				))}
			</Panel>
			{hasUntimedTurn && <AppText variant="secondary">{t("review.timing.notTimedNote")}</AppText>}
		</Section>
	);
};

const styles = StyleSheet.create({
	panel: { paddingVertical: 8 },
	row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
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
