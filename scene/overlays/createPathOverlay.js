import { toWorldPoint } from "../../simulation/geometry/frames";
import { sampleSegments } from "../../simulation/kinematics";
import { getVehicleBox } from "../../simulation/vehicle";
import { createGroundOverlay } from "./createGroundOverlay";

const CURRENT_STEP_COLOR = [0.2, 0.55, 1, 0.95];
const NEXT_STEP_COLOR = [0.45, 0.7, 1, 0.45];
const TARGET_LINE_COLOR = [0.3, 0.62, 1, 0.9];
const TARGET_FILL_COLOR = [0.1, 0.42, 1, 0.2];

const SAMPLE_SPACING_M = 0.1;
const ARROW_SPACING_M = 0.6;
const ARROW_HALF_WIDTH_M = 0.4;
const ARROW_SWEEP_M = 0.28;
const ARROW_THICKNESS_M = 0.22;
const MAX_ARROWS_PER_STEP = 40;
const TARGET_LINE_WIDTH_M = 0.07;
const TARGET_QUAD_COUNT = 5;

/** Returns poses along the track of the leading bumper, from the end of `step` back to its start. */
const getArrowPoses = (step, { lengthM, wheelbaseM, rearOverhangM }) => {
	const bumper = { x: step.gear === "reverse" ? -rearOverhangM : lengthM - rearOverhangM, y: 0 };
	const track = sampleSegments(step.startPose, step.segments, wheelbaseM, SAMPLE_SPACING_M).map(
		(pose) => toWorldPoint(pose, bumper),
	);
	const poses = [];
	for (let index = track.length - 1; index > 0 && poses.length < MAX_ARROWS_PER_STEP; index--) {
		const { x, y } = track[index];
		const lastPose = poses.at(-1);
		if (lastPose && Math.hypot(x - lastPose.x, y - lastPose.y) < ARROW_SPACING_M) continue;
		poses.push({ x, y, headingRad: Math.atan2(y - track[index - 1].y, x - track[index - 1].x) });
	}
	return poses;
};

/** Returns the blue arrows of the current and the next step, and the outline of the parked car. */
export const createPathOverlay = ({ vehicle, targetPose }) => {
	const { mesh, addParallelogram, addLine, commitShapes } = createGroundOverlay({
		layerName: "path",
		quadCount: 4 * MAX_ARROWS_PER_STEP + TARGET_QUAD_COUNT,
		depthTest: true,
	});
	let drawnPlan = null;
	let drawnStep = null;

	const addArrows = (step, color) => {
		for (const pose of getArrowPoses(step, vehicle)) {
			const offsetX = (Math.cos(pose.headingRad) * ARROW_THICKNESS_M) / 2;
			const offsetY = (Math.sin(pose.headingRad) * ARROW_THICKNESS_M) / 2;
			for (const y of [ARROW_HALF_WIDTH_M, -ARROW_HALF_WIDTH_M]) {
				const tail = toWorldPoint(pose, { x: -ARROW_SWEEP_M, y });
				addParallelogram(pose, tail, offsetX, offsetY, color);
			}
		}
	};

	const addTarget = (pose) => {
		const box = getVehicleBox(vehicle, pose);
		const addBoxLine = (startX, startY, endX, endY, widthM, color) =>
			addLine(
				toWorldPoint(box, { x: startX, y: startY }),
				toWorldPoint(box, { x: endX, y: endY }),
				widthM,
				color,
			);
		const halfLengthM = box.lengthM / 2;
		const innerHalfWidthM = box.widthM / 2 - TARGET_LINE_WIDTH_M;
		addBoxLine(-halfLengthM, 0, halfLengthM, 0, box.widthM, TARGET_FILL_COLOR);
		for (const sign of [1, -1]) {
			const x = (sign * (box.lengthM - TARGET_LINE_WIDTH_M)) / 2;
			const y = (sign * (box.widthM - TARGET_LINE_WIDTH_M)) / 2;
			addBoxLine(-halfLengthM, y, halfLengthM, y, TARGET_LINE_WIDTH_M, TARGET_LINE_COLOR);
			addBoxLine(x, -innerHalfWidthM, x, innerHalfWidthM, TARGET_LINE_WIDTH_M, TARGET_LINE_COLOR);
		}
	};

	const update = ({ plan, step }, isVisible) => {
		mesh.visible = isVisible && Boolean(plan);
		if (!mesh.visible || (plan === drawnPlan && step === drawnStep)) return;
		drawnPlan = plan;
		drawnStep = step;

		addTarget(plan.steps.at(-1)?.triggerPose ?? targetPose);
		if (step) {
			// Arrows of the other gear would point against the current ones.
			const nextStep = plan.steps[step.index + 1];
			if (nextStep?.gear === step.gear) addArrows(nextStep, NEXT_STEP_COLOR);
			addArrows(step, CURRENT_STEP_COLOR);
		}
		commitShapes();
	};

	return { mesh, update };
};
