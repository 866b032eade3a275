import { useEffect, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { Icon } from "../Icon";

const ARROW_SIZE = 32;
const PULSE_CONFIG = { duration: 600 };
const HALF_PULSE_COUNT = 8;

/** Arrows that pulse at both ends of the car, until it has been pushed for the first time. */
export const PushHint = ({ toyCar }) => {
	const hasRolled = useSyncExternalStore(toyCar.subscribe, () => toyCar.getState().rolledM > 0);
	const scale = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	useEffect(() => {
		scale.set(withRepeat(withTiming(1.1, PULSE_CONFIG), HALF_PULSE_COUNT, true));
	}, [scale]);

	if (hasRolled) return null;

	return (
		<Animated.View style={[styles.arrows, pulseStyle]}>
			<Icon name="arrow-back-circle" size={ARROW_SIZE} color="actionText" />
			<Icon name="arrow-forward-circle" size={ARROW_SIZE} color="actionText" />
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	arrows: {
		position: "absolute",
		top: 0,
		bottom: 0,
		left: -ARROW_SIZE,
		right: -ARROW_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
	},
});
