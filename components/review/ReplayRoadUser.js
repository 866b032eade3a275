import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { Svg } from "react-native-svg";
import { useProjection } from "../diagrams/ProjectionContext";
import { ROAD_USER_RADIUS_M, RoadUserShape } from "../diagrams/RoadUserShape";
import { formatSvg } from "../diagrams/svgPaths";
import { useWorldTransform } from "../diagrams/useWorldTransform";
import { getTrackPose } from "./trackPoses";

/** One road user as an `overlay` of LayoutDiagram, where `tracks` have it at the shared `timeS`. */
export const ReplayRoadUser = ({ actorType, tracks, timeS }) => {
	const { scale } = useProjection();
	const size = 2 * ROAD_USER_RADIUS_M * scale;
	const pose = useDerivedValue(() => getTrackPose(tracks, timeS.get()));
	const transformStyle = useWorldTransform(pose, size, size);
	const opacityStyle = useAnimatedStyle(() => ({ opacity: pose.get().isActive ? 1 : 0 }));

	return (
		<Animated.View aria-hidden style={[styles.roadUser, transformStyle, opacityStyle]}>
			<Svg width={size} height={size}>
				<RoadUserShape
					actorType={actorType}
					transform={formatSvg`translate(${size / 2} ${size / 2}) scale(${scale})`}
				/>
			</Svg>
		</Animated.View>
	);
};

const styles = StyleSheet.create({
	roadUser: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
