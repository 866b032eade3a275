import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Circle, Path, Svg } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { formatRotation } from "../formatRotation";

const SIZE = 104;
/** Less than the real ratio, so that the direction of the lock can be read from the image. */
const WHEEL_RAD_PER_STEER_RAD = 3;

/** A steering wheel around the finger that steers. `point` is a shared value, null when lifted. */
export const FingerWheel = ({ point, pose }) => {
	const colors = useDiagramColors();
	const wheelStyle = useAnimatedStyle(() => ({
		opacity: point.get() ? 0.85 : 0,
		transform: [
			{ translateX: point.get()?.x ?? 0 },
			{ translateY: point.get()?.y ?? 0 },
			{ rotate: formatRotation(-pose.get().steerRad * WHEEL_RAD_PER_STEER_RAD) },
		],
	}));

	return (
		<Animated.View aria-hidden style={[styles.wheel, wheelStyle]}>
			<Svg width={SIZE} height={SIZE} viewBox="-50 -50 100 100">
				<Circle r={44} fill="none" stroke={colors.post} strokeWidth={9} />
				<Path d="M-42 0H42M0 0V42" stroke={colors.post} strokeWidth={9} />
				<Circle r={13} fill={colors.post} />
				<Path d="M0 -48.5v9" stroke={colors.ownCar} strokeWidth={9} />
			</Svg>
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	wheel: { position: "absolute", left: -SIZE / 2, top: -SIZE / 2, pointerEvents: "none" },
});
