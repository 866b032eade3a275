// A driver who knows only what the captions state. It receives no pose, point or segment of the
// plan: it looks up the named part and feature itself and watches them from the eye.
import { createAttemptSimulation } from "../../../simulation/attempt";
import {
	getCarBody,
	getLayoutDriverView,
	getViewpoint,
	isPointVisible,
} from "../../../simulation/body";
import { normalizeAngle, toRadians } from "../../../simulation/geometry/angles";
import { getBoxClearanceM } from "../../../simulation/geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../../../simulation/geometry/frames";
import { roundToMultiple } from "../../../simulation/geometry/scalars";
import { advancePose } from "../../../simulation/kinematics";
import { getNoseLeadM, isOverhangBlocked } from "../../../simulation/layout/street";
import { measurePose } from "../../../simulation/rules/passLimits";
import { getCurbProbe, getVehicleBox, MAX_STEER_RAD } from "../../../simulation/vehicle";
import { driveDistance } from "./driving";

const STEER_BY_WHEEL = { fullLeft: MAX_STEER_RAD, straight: 0, fullRight: -MAX_STEER_RAD };
const SCAN_INCREMENTS_M = [0.04, 0.004];
const MAX_SCAN_M = 15;
const UNWIND_INCREMENT_M = 0.4;
const UNWIND_CURB_DISTANCE_M = 0.27;

/** Rounds as a metric caption does. */
const roundCaptionM = (distanceM) => roundToMultiple(distanceM, distanceM < 0.995 ? 0.01 : 0.1);

const readCaption = ({ gear, wheel, gaze, cue }) => {
	const { partPoint, featurePoint, ...statedCue } = cue;
	return { gear, wheel, gaze, ...statedCue };
};

const findFeaturePoint = (layout, featureId) => {
	const [owner, name] = featureId.split(".");
	const line = layout.markings.find(({ lineNumber }) => `line${lineNumber}` === owner);
	if (line) return name === "aisleEnd" ? { x: line.x1, y: line.y1 } : { x: line.x2, y: line.y2 };
	const obstacle = layout.obstacles.find(({ role }) => role === owner);
	const { features, frontX, rearX } = getCarBody(obstacle);
	return toWorldPoint(obstacle, { ...features[name], x: features[name].x - (frontX + rearX) / 2 });
};

const measureGapM = ({ vehicle, obstacles, curbs }, { obstacleIndex, curbIndex }, pose) => {
	const curb = curbs[curbIndex];
	if (!curb) return getBoxClearanceM(getVehicleBox(vehicle, pose), obstacles[obstacleIndex]);
	const { points, radiusM } = getCurbProbe(vehicle, curb);
	return (
		Math.min(...points.map((point) => curb.roadSign * (toWorldPoint(pose, point).y - curb.y))) -
		radiusM
	);
};

/** Each returns a function of the pose and the distance driven that changes sign at the cue. */
const CUE_OBSERVERS = {
	landmark: (layout, view, { gaze, partId, featureId }) => {
		const viewpoint = getViewpoint(view, gaze);
		const getBearingRad = ({ x, y }) => Math.atan2(y - viewpoint.y, x - viewpoint.x);
		const partRad = getBearingRad(view.parts.find(({ id }) => id === partId).point);
		const featurePoint = findFeaturePoint(layout, featureId);
		return (pose) => {
			const offsetRad = normalizeAngle(getBearingRad(toLocalPoint(pose, featurePoint)) - partRad);
			return Math.abs(offsetRad) < Math.PI / 2 ? offsetRad : NaN;
		};
	},
	parallel: (layout) => (pose) => measurePose(layout, pose).angleDeg,
	angle:
		(layout, view, { angleDeg }) =>
		(pose) =>
			Math.abs(pose.headingRad) - toRadians(angleDeg),
	distance:
		(layout, view, { distanceM }) =>
		(pose, drivenM) =>
			drivenM - roundCaptionM(distanceM),
	gap: (layout, view, caption) => (pose) =>
		measureGapM(layout, caption, pose) - roundCaptionM(caption.gapM) - 0.003,
};

/** Returns how far the car rolls from `pose` until the driver sees the cue. */
const findCueDistanceM = (layout, view, caption, pose) => {
	const observe = CUE_OBSERVERS[caption.cueType](layout, view, caption);
	const direction = caption.gear === "drive" ? 1 : -1;
	const observeAt = (drivenM) =>
		observe(
			advancePose(
				pose,
				STEER_BY_WHEEL[caption.wheel],
				direction * drivenM,
				layout.vehicle.wheelbaseM,
			),
			drivenM,
		);
	const isCueBetween = (before, after) =>
		caption.cueType === "gap" ? after <= 0 && after < before : before * after <= 0;

	let drivenM = 0;
	for (const incrementM of SCAN_INCREMENTS_M) {
		while (
			drivenM < MAX_SCAN_M &&
			!isCueBetween(observeAt(drivenM), observeAt(drivenM + incrementM))
		) {
			drivenM += incrementM;
		}
	}
	return direction * (drivenM + SCAN_INCREMENTS_M.at(-1));
};

/**
 * "Unwind until parallel": the front wheels stay along the curb, or further in while the nose still
 * has room, and one arc ends the move as soon as it would leave the car at a passing distance.
 */
const unwindWheel = (simulation) => {
	const { layout } = simulation.lesson;
	const { wheelbaseM, frontOverhangM } = layout.vehicle;
	const leadM = isOverhangBlocked(layout.scenario.obstacle)
		? getNoseLeadM(layout.vehicle)
		: wheelbaseM;
	for (let drivenM = 0; drivenM < MAX_SCAN_M; drivenM += UNWIND_INCREMENT_M) {
		const { pose } = simulation.state;
		const angleRad = Math.abs(pose.headingRad);
		const radiusM = Math.max(leadM / Math.tan(angleRad), layout.vehicle.turningRadiusM);
		const steerRad = layout.roadSign * Math.atan(wheelbaseM / radiusM);
		const endCurbDistanceM =
			layout.roadSign * pose.y - radiusM * (1 - Math.cos(angleRad)) - layout.vehicle.widthM / 2;
		const frontGapM =
			layout.spot.lengthM - pose.x - radiusM * angleRad - wheelbaseM - frontOverhangM;
		const isLastArc =
			endCurbDistanceM <= UNWIND_CURB_DISTANCE_M || frontGapM < UNWIND_INCREMENT_M + 0.05;
		driveDistance(simulation, {
			steerRad,
			distanceM: isLastArc ? radiusM * angleRad : UNWIND_INCREMENT_M,
		});
		if (isLastArc) return;
	}
};

/** Drives `lesson` at Test level. Returns the result and the landmarks that were out of sight. */
export const driveByCaptions = (lesson) => {
	const { layout, plan } = lesson;
	const view = getLayoutDriverView(layout);
	const simulation = createAttemptSimulation({ lesson, level: "test" });
	const { pose } = simulation.state;
	const hiddenFeatureIds = [];

	for (const caption of plan.steps.map(readCaption)) {
		if (caption.wheel === "unwind") {
			unwindWheel(simulation);
			continue;
		}
		const distanceM = findCueDistanceM(layout, view, caption, pose);
		driveDistance(simulation, { distanceM, steerRad: STEER_BY_WHEEL[caption.wheel] });
		const { featureId, gaze } = caption;
		if (
			featureId &&
			!isPointVisible(view, gaze, toLocalPoint(pose, findFeaturePoint(layout, featureId)))
		) {
			hiddenFeatureIds.push(featureId);
		}
	}
	return { result: simulation.finish(), hiddenFeatureIds };
};
