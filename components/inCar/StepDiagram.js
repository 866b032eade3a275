import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { sampleSegments } from "../../simulation/kinematics";
import { getVehicleBox } from "../../simulation/vehicle";
import { DiagramCar } from "../diagrams/DiagramCar";
import { DiagramMarker } from "../diagrams/DiagramMarker";
import { DiagramPath } from "../diagrams/DiagramPath";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { POSE_SPACING_M } from "../diagrams/planPoses";
import { getPathRegion } from "../../simulation/layout/regions";

const MARKER_MARGIN_M = 0.8;

const getStepGeometry = (layout, { startPose, segments, cue }) => {
	const poses = sampleSegments(startPose, segments, layout.vehicle.wheelbaseM, POSE_SPACING_M);
	const { minX, maxX, minY, maxY } = getPathRegion(layout, poses);
	// The far end of the road is off any map.
	const ringPoint = cue.cueType === "bearing" ? null : cue.featurePoint;
	const { x, y } = ringPoint ?? startPose;

	return {
		ringPoint,
		centerPath: poses.map((pose) => getVehicleBox(layout.vehicle, pose)),
		region: {
			minX: Math.min(minX, x - MARKER_MARGIN_M),
			maxX: Math.max(maxX, x + MARKER_MARGIN_M),
			minY: Math.min(minY, y - MARKER_MARGIN_M),
			maxY: Math.max(maxY, y + MARKER_MARGIN_M),
		},
	};
};

/** The car at the reference point of `step`, its outline where it parks, and a ring where to look. */
export const StepDiagram = ({ layout, step, ...diagramProps }) => {
	const { t } = useTranslation();
	const { ringPoint, centerPath, region } = useMemo(
		() => getStepGeometry(layout, step),
		[layout, step],
	);

	return (
		<LayoutDiagram layout={layout} region={region} label={t("inCar.diagram")} {...diagramProps}>
			<DiagramCar vehicle={layout.vehicle} pose={layout.targetPose} isGhost />
			<DiagramPath points={centerPath} isDashed />
			<DiagramCar vehicle={layout.vehicle} pose={step.triggerPose} steerRad={step.steerRad} />
			{ringPoint && <DiagramMarker point={ringPoint} isRing />}
		</LayoutDiagram>
	);
};
