import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { toRadians } from "../../simulation/geometry/angles";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { DRIVING_PALETTE } from "../../theme/driving";
import { formatRotation } from "../formatRotation";
import { getArcPath } from "./arcPath";
import { ControlText } from "./ControlText";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = "-50 -50 100 100";
const ARC_RADIUS = 45.5;
/** Full lock ends short of 180°, so that full left and full right are distinct points. */
const MAX_ARC_RAD = toRadians(160);
const ARC_RAD_PER_WHEEL_RAD = -MAX_ARC_RAD / MAX_WHEEL_RAD;
const TRACK_PATH = [MAX_ARC_RAD, -MAX_ARC_RAD]
	.map((endRad) => getArcPath(0, 0, ARC_RADIUS, 0, endRad))
	.join("");
const ARC_PROPS = { fill: "none", strokeWidth: 3.5, strokeLinecap: "round" };

const RotatingLayer = ({ angleRad, ratio, children }) => {
	const rotationStyle = useAnimatedStyle(() => ({
		transform: [{ rotate: formatRotation(angleRad.get() * ratio) }],
	}));

	return (
		<Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
			<Svg viewBox={VIEW_BOX}>{children}</Svg>
		</Animated.View>
	);
};

/** Memoized, so that a new position text does not render the SVGs again while the learner steers. */
const WheelGraphic = memo(function WheelGraphic({ wheelRad, targetWheelRad }) {
	const arcProps = useAnimatedProps(() => ({
		d: getArcPath(0, 0, ARC_RADIUS, 0, wheelRad.get() * ARC_RAD_PER_WHEEL_RAD),
	}));
	const { overlayBackground, overlayBorder, actionText, wheelRim, wheelSpoke } = DRIVING_PALETTE;

	return (
		<>
			<Svg viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
				<Circle r={50} fill={overlayBackground} />
				<Path d={TRACK_PATH} stroke={overlayBorder} {...ARC_PROPS} />
				<AnimatedPath animatedProps={arcProps} stroke={actionText} {...ARC_PROPS} />
			</Svg>
			<RotatingLayer angleRad={wheelRad} ratio={-1}>
				<Path d="M-34 0H34M0 0V34" stroke={wheelSpoke} strokeWidth={13} />
				<Circle r={35.5} fill="none" stroke={wheelRim} strokeWidth={9} />
				<Rect x={-2.5} y={-40} width={5} height={9} rx={1} fill={actionText} />
				<Rect x={-26} y={-17} width={52} height={36} rx={16} fill={wheelSpoke} />
			</RotatingLayer>
			{targetWheelRad && (
				<RotatingLayer angleRad={targetWheelRad} ratio={ARC_RAD_PER_WHEEL_RAD}>
					<Circle cy={-ARC_RADIUS} r={4.4} fill={DRIVING_PALETTE.warningColor} />
				</RotatingLayer>
			)}
		</>
	);
});

/**
 * The graphic of the steering wheel, with its position as an arc and as `positionText`. `wheelRad`
 * and the optional `targetWheelRad` are shared values.
 */
export const WheelDial = ({ size, wheelRad, targetWheelRad, positionText }) => (
	<View aria-hidden style={styles.dial}>
		<WheelGraphic wheelRad={wheelRad} targetWheelRad={targetWheelRad} />
		<ControlText isSmall={size < 140} numberOfLines={2}>
			{positionText}
		</ControlText>
	</View>
);

const styles = StyleSheet.create({
	dial: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
