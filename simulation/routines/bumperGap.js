// No window or mirror shows the gap at a bumper, and a line-up with the other car's plate or hood moves
// by up to 2 m with that car's height. The spot that a lamp throws on it shrinks with the gap alone.
import { getLampCone, LAMP_RANGE_M, LENS_RADIUS_M } from "../body/lampCones";
import { getProportions } from "../body/proportions";
import { toRadians } from "../geometry/angles";
import { getBoxClearanceM, getPointClearanceM } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";
import { MEASURES_M } from "../referencePoints/measures";
import { isFeatureVisible } from "../referencePoints/occlusion";
import { findFirstResult } from "../search";
import { getGear, getVehicleBox } from "../vehicle";
import { findNearestObstacle } from "./subjects";

/** The gap to keep from a car on which the own light does not show. */
export const UNLIT_GAP_M = MEASURES_M.shoeLength;

const LIGHT_GAZES = { drive: ["windshield"], reverse: ["mirrorL", "mirrorR"] };
/** Around the cone of a headlight, from its top. */
const RIM_ANGLES_RAD = [0, -40, 40].map(toRadians);
/** From the flank to the first point behind the car that a door mirror clearly shows. */
const SILHOUETTE_MARGIN_M = 0.01;
/** How far below the lamp. A tilted mirror shows only the lower part of its spot. */
const REAR_DROPS_M = [0.04, 0.16];
/** A nearest point this close to the flank is on the part of a rounded corner that faces sideways. */
const FLANK_MARGIN_M = 0.08;
/** How far a car's panels are behind its bumper at the height of the lamps. */
const PANEL_INSET_M = 0.08;
/** Light that falls this much further away than the gap, as on a rounded corner, overstates the gap. */
const MAX_SETBACK_M = 0.06;
const HIT_TOLERANCE_M = 0.01;
const TRACE_STEP_COUNT = 8;

/** Returns the car or the wall of the gap `cue` if the leading bumper is what nears it, or null. */
const findBumperTarget = (space, { targetId }, pose, direction) => {
	const { vehicle, targets } = space;
	const obstacle = findNearestObstacle(space, targetId, pose);
	if (!obstacle) {
		const { y, roadSign, obstacleType } = targets[targetId].curbProbes[0]?.curb ?? {};
		// The tilted mirrors show the floor between the tail and a wall directly.
		return obstacleType === "wall" && direction > 0
			? { getClearanceM: (point) => roadSign * (point.y - y), insetM: 0, maxZ: Infinity }
			: null;
	}
	if (OBSTACLE_TYPES[obstacle.obstacleType].shape !== "vehicle") return null;
	const vehicleBox = getVehicleBox(vehicle, pose);
	const nearest = {};
	getBoxClearanceM(vehicleBox, obstacle, nearest);
	const { x, y } = toLocalPoint(vehicleBox, nearest);
	if (x * direction < 0 || Math.abs(y) > vehicle.widthM / 2 - FLANK_MARGIN_M) return null;
	const { heightM, beltZ } = getProportions(obstacle);
	return {
		obstacle,
		getClearanceM: (point) => getPointClearanceM(obstacle, point),
		insetM: PANEL_INSET_M,
		maxZ: toLocalPoint(obstacle, nearest).x > 0 ? beltZ : heightM,
	};
};

/** Returns the distance at which `getPoint(distanceM)` reaches `target`, or NaN beyond `maxM`. */
const traceRayM = (target, getPoint, maxM) => {
	let distanceM = 0;
	for (let count = 0; count < TRACE_STEP_COUNT && distanceM <= maxM; count++) {
		const clearanceM = target.getClearanceM(getPoint(distanceM));
		if (clearanceM < HIT_TOLERANCE_M) return distanceM;
		distanceM += clearanceM;
	}
	return NaN;
};

/**
 * Returns the lines on which the driver reads the light of the left lamp, each as a function of the
 * distance from it: ahead the rim above the hood, behind the brightest part beside the flank.
 */
const listLightRays = ({ halfWidthM }, { origin, slope }, direction) =>
	direction > 0
		? RIM_ANGLES_RAD.map((angleRad) => (distanceM) => {
				const radiusM = LENS_RADIUS_M + slope * distanceM;
				return {
					x: origin.x + distanceM,
					y: origin.y + radiusM * Math.sin(angleRad),
					z: origin.z + radiusM * Math.cos(angleRad),
				};
			})
		: REAR_DROPS_M.map((dropM) => (distanceM) => ({
				x: origin.x - distanceM,
				y: halfWidthM + SILHOUETTE_MARGIN_M,
				z: origin.z - dropM,
			}));

const findLightSubject = (space, target, { gapM }, pose, direction) => {
	const gear = getGear(direction);
	const { view } = space.sights[gear];
	const { body } = view;
	const cone = getLampCone(body, direction);
	const lampInsetM = Math.abs((direction > 0 ? body.frontX : body.rearX) - cone.origin.x);
	const maxM = Math.min(LAMP_RANGE_M, lampInsetM + gapM + MAX_SETBACK_M);
	const findOnRay = (getLeftPoint, ySign) => {
		const getPoint = (distanceM) => {
			const point = getLeftPoint(distanceM);
			return toWorldPoint(pose, { ...point, y: ySign * point.y });
		};
		const distanceM = traceRayM(target, getPoint, maxM);
		const point = getPoint(distanceM + target.insetM);
		if (Number.isNaN(distanceM) || point.z > target.maxZ) return null;
		const gaze = LIGHT_GAZES[gear].find((name) =>
			isFeatureVisible(view, space.occluders, pose, name, { point, obstacle: target.obstacle }),
		);
		return gaze && { gaze, point };
	};
	return findFirstResult(listLightRays(body, cone, direction), (getLeftPoint) =>
		findFirstResult([1, -1], (ySign) => findOnRay(getLeftPoint, ySign)),
	);
};

/**
 * Returns how the gap `cue` looks from `pose`, where it is true: null for a gap that is not at a bumper,
 * else `{ lightSubject }`, the `gaze` and a `point` that show the own light, or null.
 */
export const observeBumperGap = (space, cue, pose, direction) => {
	const target = findBumperTarget(space, cue, pose, direction);
	return target && { lightSubject: findLightSubject(space, target, cue, pose, direction) };
};
