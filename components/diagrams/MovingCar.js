import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { Svg } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { formatRotation } from "../formatRotation";
import { CAR_SHAPE_MARGIN_M, CarShape } from "./CarShape";
import { useProjection } from "./ProjectionContext";
import { formatSvg } from "./svgPaths";
import { useWorldTransform } from "./useWorldTransform";
import { getWheels, WHEEL_OUTLINE } from "./wheels";

const MovingWheel = ({ pose, isFront, style }) => {
	const steeringStyle = useAnimatedStyle(() => {
		const steerRad = isFront ? (pose.get().steerRad ?? 0) : 0;
		return { transform: [{ rotate: formatRotation(-steerRad) }] };
	});

	return <Animated.View style={[styles.part, style, steeringStyle]} />;
};

/**
 * The user's car as an `overlay` of LayoutDiagram. `pose` is a shared value of a pose with an
 * optional `steerRad`. Only view transforms change, so neither React nor the SVG redraws.
 * `children` are views that move with the car.
 */
export const MovingCar = ({ vehicle, pose, areWheelsOnTop = false, children }) => {
	const colors = useDiagramColors();
	const { scale } = useProjection();
	const centerOffsetM = getCenterOffsetM(vehicle);
	const width = (vehicle.lengthM + 2 * CAR_SHAPE_MARGIN_M) * scale;
	const height = (vehicle.widthM + 2 * CAR_SHAPE_MARGIN_M) * scale;

	const poseStyle = useWorldTransform(pose, width, height, centerOffsetM);

	const getWheelStyle = ({ x, y, isFront }) => ({
		left: width / 2 + (x - centerOffsetM - WHEEL_OUTLINE.lengthM / 2) * scale,
		top: height / 2 - (y + WHEEL_OUTLINE.widthM / 2) * scale,
		width: WHEEL_OUTLINE.lengthM * scale,
		height: WHEEL_OUTLINE.widthM * scale,
		borderRadius: WHEEL_OUTLINE.cornerRadiusM * scale,
		backgroundColor: colors.tire,
		...(areWheelsOnTop && {
			zIndex: 1,
			borderWidth: 1.5,
			borderColor: colors.tire,
			backgroundColor: isFront ? colors.frontTrack : colors.rearTrack,
		}),
	});

	return (
		<Animated.View aria-hidden style={[styles.part, styles.car, { width, height }, poseStyle]}>
			{getWheels(vehicle).map((wheel) => (
				<MovingWheel
					key={wheel.id}
					pose={pose}
					isFront={wheel.isFront}
					style={getWheelStyle(wheel)}
				/>
			))}
			<View>
				<Svg width={width} height={height}>
					<CarShape
						body={vehicle}
						paintColor={colors.ownCar}
						transform={formatSvg`translate(${width / 2} ${height / 2}) scale(${scale})`}
					/>
				</Svg>
			</View>
			{children}
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	part: { position: "absolute" },
	car: { left: 0, top: 0, pointerEvents: "none" },
});
