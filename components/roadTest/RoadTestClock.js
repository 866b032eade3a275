import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getElapsedS } from "../../simulation/rules/roadTestCriteria";
import { formatDuration } from "../../utils/durations";
import { OVERLAY_STYLE } from "../../theme/driving";
import { ControlText } from "../driving/ControlText";
import { getFrameStyle } from "../driving/layout/rectangles";
import { Icon } from "../Icon";

const MIN_WIDTH_FOR_FULL_TEXT = 120;

/** The time used and the time allowed, in place of the status pill. */
export const RoadTestClock = ({
	drivingModel: { simulation, subscribeToFrames },
	layout,
	frame,
}) => {
	const { t } = useTranslation();
	const elapsedS = useSyncExternalStore(subscribeToFrames, () =>
		getElapsedS(simulation.events, simulation.state.timeS),
	);
	const limitS = layout.ruleSet.time.max;
	const [elapsed, limit] = [elapsedS, limitS].map(formatDuration);
	const isOverdue = elapsedS > limitS;
	const color = isOverdue ? "errorColor" : "primaryText";

	return (
		<View
			accessible
			role="timer"
			aria-label={t("roadTest.clock", { elapsed, limit })}
			style={[getFrameStyle(frame), styles.clock]}
		>
			<Icon name={isOverdue ? "alert-circle" : "stopwatch-outline"} size={14} color={color} />
			<ControlText
				isSmall={frame.width < MIN_WIDTH_FOR_FULL_TEXT}
				color={color}
				style={styles.digits}
			>
				{`${elapsed} / ${limit}`}
			</ControlText>
		</View>
	);
};

const styles = StyleSheet.create({
	clock: {
		...OVERLAY_STYLE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
	},
	digits: { fontVariant: ["tabular-nums"] },
});
