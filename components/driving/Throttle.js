import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE, OVERLAY_STYLE } from "../../theme/driving";
import { PANEL_RADIUS } from "../../theme/metrics";
import { Icon } from "../Icon";
import { ControlText } from "./ControlText";
import { getFrameStyle } from "./layout/rectangles";

const GEAR_ICONS = { drive: "chevron-up", neutral: "chevron-expand", reverse: "chevron-down" };
/** A thumb that slides off the pedal keeps it pressed until it is lifted. */
const MAX_SLIDE_DISTANCE = 10_000;
const SHORT_PRESS_DURATION_S = 0.5;

export const Throttle = ({ controls, frame, gear, isPressed, isHighlighted }) => {
	const { t } = useTranslation();
	const { pressThrottle, releaseThrottle } = controls;
	const isNeutral = gear === "neutral";

	const hold = useMemo(
		() =>
			Gesture.LongPress()
				.runOnJS(true)
				.minDuration(0)
				.maxDistance(MAX_SLIDE_DISTANCE)
				.shouldCancelWhenOutside(false)
				.onStart(() => pressThrottle())
				// Also runs when the system cancels the touch.
				.onFinalize(() => releaseThrottle()),
		[pressThrottle, releaseThrottle],
	);

	// A screen reader cannot hold a control: one activation starts the car and the next stops it.
	const toggleThrottle = () => (isPressed ? releaseThrottle() : pressThrottle());

	const handleAccessibilityAction = ({ nativeEvent }) => {
		if (nativeEvent.actionName === "activate") {
			toggleThrottle();
			return;
		}
		pressThrottle(SHORT_PRESS_DURATION_S);
		releaseThrottle();
	};

	return (
		<GestureDetector gesture={hold}>
			<View
				accessible
				role="button"
				aria-label={t("driving.throttle.label")}
				aria-busy={isPressed}
				accessibilityHint={t("driving.throttle.hint")}
				tabIndex={0}
				accessibilityActions={[
					{ name: "activate", label: t("driving.throttle.toggle") },
					{ name: "shortPress", label: t("driving.throttle.shortPress") },
				]}
				onAccessibilityAction={handleAccessibilityAction}
				onAccessibilityTap={toggleThrottle}
				style={[
					getFrameStyle(frame),
					styles.pedal,
					!isNeutral && styles.engagedPedal,
					isPressed ? styles.pressedPedal : isHighlighted && HIGHLIGHT_STYLE,
				]}
			>
				<Icon name={GEAR_ICONS[gear]} size={30} />
				<ControlText isSmall={frame.width < 76} numberOfLines={3}>
					{t(isNeutral && isPressed ? "driving.throttle.selectGear" : "driving.throttle.label")}
				</ControlText>
			</View>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	pedal: {
		...OVERLAY_STYLE,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 2,
		borderRadius: PANEL_RADIUS,
		backgroundColor: DRIVING_PALETTE.trackColor,
		cursor: "pointer",
	},
	engagedPedal: { backgroundColor: DRIVING_PALETTE.actionBackground },
	pressedPedal: {
		backgroundColor: DRIVING_PALETTE.pressedActionBackground,
		transform: [{ scale: 0.96 }],
	},
});
