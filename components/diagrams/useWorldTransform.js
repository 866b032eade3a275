import { useAnimatedStyle } from "react-native-reanimated";
import { formatRotation } from "../formatRotation";
import { projectPoint } from "./projection";
import { useProjection } from "./ProjectionContext";

/**
 * Returns the animated style that moves a view of `width` × `height` points from a LayoutDiagram's
 * origin, so that its center is `centerOffsetM` ahead of the shared value `pose`.
 */
export const useWorldTransform = (pose, width, height, centerOffsetM = 0) => {
	const projection = useProjection();

	return useAnimatedStyle(() => {
		const currentPose = pose.get();
		const point = projectPoint(projection, currentPose);
		return {
			transform: [
				{ translateX: point.x - width / 2 },
				{ translateY: point.y - height / 2 },
				{ rotate: formatRotation(-currentPose.headingRad - projection.rotationRad) },
				{ translateX: centerOffsetM * projection.scale },
			],
		};
	});
};
