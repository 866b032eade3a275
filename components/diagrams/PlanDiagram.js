import { useMemo } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { getVehicleBox } from "../../simulation/vehicle";
import { DiagramCar } from "./DiagramCar";
import { DiagramPath } from "./DiagramPath";
import { LayoutDiagram } from "./LayoutDiagram";
import { LoopingCar } from "./LoopingCar";
import { getEntryPoses } from "./planPoses";
import { extendRegionBehindSpot, getPathRegion } from "../../simulation/layout/regions";

/** A still image shows the car this far along its path, where it has visibly begun to turn. */
const STILL_PATH_FRACTION = 0.14;

/** Drops a final move against the entry direction, which only straightens or centers the car. */
const omitCentering = (poses, { entry, goalRegion }) => {
	if (goalRegion === "lane") return poses;
	const lastIndex = poses.findLastIndex(({ isReversing }) => isReversing === (entry === "reverse"));
	return poses.slice(0, lastIndex + 1);
};

const getPlanGeometry = ({ layout, plan }, sceneryDepthM) => {
	const poses = plan ? getEntryPoses(plan, layout) : [layout.startPose, layout.targetPose];
	return {
		poses,
		region: extendRegionBehindSpot(getPathRegion(layout, poses), layout, sceneryDepthM),
		centerPath: plan
			? omitCentering(poses, layout.maneuver).map((pose) => getVehicleBox(layout.vehicle, pose))
			: [],
		stillPose: poses[Math.floor(poses.length * STILL_PATH_FRACTION)],
	};
};

/**
 * The plan of `lesson`: the car, its path and its outline at the end, which is red when there is no
 * plan. `lesson` is null while it is being planned. `children` are drawn below the plan.
 */
export const PlanDiagram = ({ lesson, isAnimated, sceneryDepthM = 0, children, ...props }) => {
	const isMotionReduced = useReducedMotion();
	const geometry = useMemo(
		() => lesson && getPlanGeometry(lesson, sceneryDepthM),
		[lesson, sceneryDepthM],
	);
	if (!lesson) return <LayoutDiagram {...props} />;

	const { layout, plan } = lesson;
	const { poses, region, centerPath, stillPose } = geometry;
	const isCarMoving = Boolean(isAnimated && plan && !isMotionReduced);

	return (
		<LayoutDiagram
			layout={layout}
			region={region}
			overlay={isCarMoving && <LoopingCar vehicle={layout.vehicle} poses={poses} />}
			{...props}
		>
			{children}
			<DiagramCar
				vehicle={layout.vehicle}
				pose={poses.at(-1)}
				color={plan ? "path" : "contact"}
				isGhost
			/>
			<DiagramPath points={centerPath} widthPt={2.5} isDashed />
			{!isCarMoving && (
				<DiagramCar vehicle={layout.vehicle} pose={stillPose} steerRad={stillPose.steerRad} />
			)}
		</LayoutDiagram>
	);
};
