import { Pressable } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useGuardedPress } from "./tapGuard/useGuardedPress";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };

/** The base of every touchable: it shrinks and dims while pressed. */
export const SpringPressable = ({
	role = "button",
	style,
	disabled,
	onPress,
	...pressableProps
}) => {
	const handlePress = useGuardedPress(pressableProps["aria-label"], onPress);
	const pressProgress = useSharedValue(0);
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: 1 - 0.15 * pressProgress.get(),
		transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
	}));

	return (
		<AnimatedPressable
			role={role}
			disabled={disabled}
			aria-disabled={disabled}
			onPress={handlePress}
			onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
			onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
			style={[style, animatedStyle]}
			{...pressableProps}
		/>
	);
};
