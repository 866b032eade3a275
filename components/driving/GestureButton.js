import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { preventEmulatedClick } from "../tapGuard/preventEmulatedClick";
import { useGuardedPress } from "../tapGuard/useGuardedPress";

const MAX_PRESS_DURATION_MS = 60_000;
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/**
 * A button that works while another finger holds the throttle or the wheel. A Pressable does not:
 * on Android, gesture-handler intercepts every touch while one of its gestures is active.
 */
export const GestureButton = ({ role = "button", label, onPress, style, ...viewProps }) => {
	const handlePress = useGuardedPress(label, () => onPress());
	const isPressed = useSharedValue(false);
	const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.6 : 1 }));

	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDuration(MAX_PRESS_DURATION_MS)
		.onBegin(() => isPressed.set(true))
		.onStart(handlePress)
		.onFinalize(() => isPressed.set(false));

	return (
		<GestureDetector gesture={tap}>
			<Animated.View
				accessible
				role={role}
				aria-label={label}
				tabIndex={0}
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={handlePress}
				onAccessibilityTap={handlePress}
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
