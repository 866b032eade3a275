import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_PRESS_DURATION_MS = 60_000;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** A browser follows a touch with a click, which would hit whatever the press has just opened. */
const preventEmulatedClick = (event) => {
	if (event.cancelable) event.preventDefault();
};

/**
 * A button that works while another finger holds the throttle or the wheel. A Pressable does not:
 * on Android, gesture-handler intercepts every touch while one of its gestures is active.
 */
export const GestureButton = ({ role = "button", label, onPress, style, ...viewProps }) => {
	const isPressed = useSharedValue(false);
	const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.6 : 1 }));

	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDuration(MAX_PRESS_DURATION_MS)
		.onBegin(() => isPressed.set(true))
		.onStart(() => onPress())
		.onFinalize(() => isPressed.set(false));

	return (
		<GestureDetector gesture={tap}>
			<Animated.View
				accessible
				role={role}
				aria-label={label}
				tabIndex={0}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={() => onPress()}
				onAccessibilityTap={() => onPress()}
				onTouchEnd={preventEmulatedClick}
				style={[styles.button, style, pressedStyle]}
				{...viewProps}
			/>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	button: { alignItems: "center", justifyContent: "center", cursor: "pointer" },
});
