import { useEffect, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { usePalette } from "../../context/PaletteContext";
import { Icon } from "../Icon";

const ARROW_SIZE = 28;
const PULSE_CONFIG = { duration: 600 };
const HALF_PULSE_COUNT = 8;

/** Arrows that pulse at both ends of the car, until it has been pushed for the first time. */
export const PushHint = ({ toyCar }) => {
	const palette = usePalette();
	const hasRolled = useSyncExternalStore(toyCar.subscribe, () => toyCar.getState().rolledM > 0);
	const scale = useSharedValue(1);
	const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

	useEffect(() => {
		scale.set(withRepeat(withTiming(1.1, PULSE_CONFIG), HALF_PULSE_COUNT, true));
	}, [scale]);

	if (hasRolled) return null;

	return (
		<Animated.View style={[styles.arrows, pulseStyle]}>
			{["arrow-back", "arrow-forward"].map((icon) => (
				<View key={icon} style={[styles.arrow, { backgroundColor: palette.actionBackground }]}>
					<Icon name={icon} size={18} color="actionForeground" />
				</View>
			))}
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	arrow: {
		width: ARROW_SIZE,
		height: ARROW_SIZE,
		borderRadius: ARROW_SIZE / 2,
		alignItems: "center",
		justifyContent: "center",
	},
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
