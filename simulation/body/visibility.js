import { CORNER_RADIUS_M } from "../vehicle";
import {
	getPanelOffset,
	getWindowEdge,
	TRIM_MARGIN_M,
	WALL_THICKNESS_M,
	WINDOW_CORNER_M,
} from "./greenhouse";
import { getHoodZ } from "./lowerBody";
import { projectToMirror } from "./mirrors";
import { TOP_INSETS_M } from "./proportions";
import { intersectsBox } from "../geometry/rays";
import { addScaled, createPoint, getDotProduct, subtractPoints } from "../geometry/vectors";

/* A sight line is the segment from `origin` to `origin + ray`. */

/** The width of a mirror housing's rim around the glass. */
export const MIRROR_RIM_M = 0.009;

const HOOD_SAMPLE_COUNT = 5;
const HEADREST_ROUNDING_M = createPoint(0.007, 0.008, 0.004);

const GAZE_WINDOW_IDS = {
	windshield: ["windshield"],
	sideWindowL: ["frontDoorL"],
	sideWindowR: ["frontDoorR"],
	shoulderL: ["rearDoorL", "quarterL", "cargoL", "rearWindow"],
	shoulderR: ["rearDoorR", "quarterR", "cargoR", "rearWindow"],
	interior: ["rearWindow", "cargoL", "cargoR", "quarterL", "quarterR"],
};

/** Returns the fraction of `ray` at which it leaves through the plane `depthM` inside `panel`. */
export const getPanelFraction = (panel, origin, ray, depthM) =>
	(getPanelOffset(panel, origin.z, depthM) - origin[panel.axis]) /
	(ray[panel.axis] + panel.outwardSign * panel.rake * ray.z);

// The planner calls the following tests thousands of times without a JIT, so they allocate nothing.

const crossesOpening = (opening, origin, ray, depthM, marginM) => {
	const { panel } = opening;
	const fraction = getPanelFraction(panel, origin, ray, depthM);
	const z = origin.z + ray.z * fraction;
	const bottomGapM = z - opening.bottom.z + marginM;
	const topGapM = opening.top.z - z + marginM;
	if (!(fraction > 0 && bottomGapM >= 0 && topGapM >= 0)) return false;
	const u = panel.axis === "x" ? origin.y + ray.y * fraction : origin.x + ray.x * fraction;
	const minGapM = u - getWindowEdge(opening, "min", z) + marginM;
	if (minGapM < 0) return false;
	const maxGapM = getWindowEdge(opening, "max", z) - u + marginM;
	const horizontalGapM = minGapM < maxGapM ? minGapM : maxGapM;
	const verticalGapM = bottomGapM < topGapM ? bottomGapM : topGapM;
	return maxGapM >= 0 && horizontalGapM + verticalGapM >= WINDOW_CORNER_M / 2;
};

const crossesGazeWindow = ({ windows }, gaze, origin, ray) => {
	const windowIds = GAZE_WINDOW_IDS[gaze];
	for (let index = 0; index < windowIds.length; index++) {
		const opening = windows[windowIds[index]];
		if (
			opening &&
			crossesOpening(opening, origin, ray, 0, 0) &&
			crossesOpening(opening, origin, ray, WALL_THICKNESS_M, TRIM_MARGIN_M)
		)
			return true;
	}
	return false;
};

const intersectsAnyBox = (boxes, origin, ray) => {
	for (let index = 0; index < boxes.length; index++) {
		if (intersectsBox(boxes[index], origin, ray)) return true;
	}
	return false;
};

const intersectsMirror = (mirror, origin, ray) => {
	const { center, normal, up, right } = mirror;
	const startX = origin.x - center.x;
	const startY = origin.y - center.y;
	const startZ = origin.z - center.z;
	const fraction =
		-(startX * normal.x + startY * normal.y + startZ * normal.z) / getDotProduct(ray, normal);
	if (!(fraction > 0 && fraction < 1)) return false;
	const x = startX + ray.x * fraction;
	const y = startY + ray.y * fraction;
	const z = startZ + ray.z * fraction;
	return (
		Math.abs(x * up.x + y * up.y + z * up.z) < mirror.heightM / 2 + MIRROR_RIM_M &&
		Math.abs(x * right.x + y * right.y) < mirror.widthM / 2 + MIRROR_RIM_M
	);
};

/** Returns the fraction of `ray` at which it leaves the plan outline of the hood. */
const getHoodExit = (body, origin, ray) =>
	Math.min(
		(body.frontX - TOP_INSETS_M.front - origin.x) / ray.x,
		(body.cabinHalfWidthM - Math.sign(ray.y) * origin.y) / Math.abs(ray.y),
	);

/** Returns the highest slope, in height per fraction of `ray`, from `origin` to the hood below it up to `exit`. */
const getHoodSlope = (body, origin, ray, exit) => {
	const entry = (body.cowlX - origin.x) / ray.x;
	let slope = -Infinity;
	for (let index = HOOD_SAMPLE_COUNT; exit > entry && index > 0; index--) {
		const fraction = entry + ((exit - entry) * index) / HOOD_SAMPLE_COUNT;
		const hoodZ = getHoodZ(body, origin.x + ray.x * fraction, origin.y + ray.y * fraction);
		slope = Math.max(slope, (hoodZ - origin.z) / fraction);
	}
	return slope;
};

const intersectsHood = (body, origin, ray) => {
	const exit = Math.min(1, getHoodExit(body, origin, ray));
	return (
		origin.z + ray.z * exit <= body.windows.windshield.bottom.z &&
		ray.z < getHoodSlope(body, origin, ray, exit)
	);
};

/** Returns the range within which a sill of `gaze` or the hood hides the road, along a horizontal unit vector. */
export const getHiddenRangeM = ({ body, getEye }, gaze, direction) => {
	const eye = getEye(gaze);
	const sillSlope = GAZE_WINDOW_IDS[gaze].reduce((minSlope, windowId) => {
		if (!body.windows[windowId]) return minSlope;
		const { panel, bottom } = body.windows[windowId];
		const sillM = (getPanelOffset(panel, bottom.z) - eye[panel.axis]) / direction[panel.axis];
		return sillM > 0 ? Math.min(minSlope, (bottom.z - eye.z) / sillM) : minSlope;
	}, 0);
	const hoodSlope =
		gaze === "windshield"
			? getHoodSlope(body, eye, direction, getHoodExit(body, eye, direction))
			: -Infinity;
	return -eye.z / Math.max(sillSlope, hoodSlope);
};

/** Returns a box with the outline that the rounded `headrest` has when it is seen at an angle. */
export const getHeadrestOccluder = ({ min, max }) => ({
	min: addScaled(min, HEADREST_ROUNDING_M, 1),
	max: addScaled(max, HEADREST_ROUNDING_M, -1),
});

/** Returns the boxes that can block a sight line, grouped by the direction of the gaze. */
export const getOccluders = (body, { driverSeat, passengerSeat, rearBench, instrumentHood }) => {
	const createBodyBox = (rearInsetM, sideInsetM, maxZ) => ({
		min: createPoint(body.rearX + rearInsetM, sideInsetM - body.halfWidthM, body.sillZ),
		max: createPoint(body.cowlX, body.halfWidthM - sideInsetM, maxZ),
	});
	const lowerBody = createBodyBox(TOP_INSETS_M.rear, TOP_INSETS_M.side, body.beltZ);
	const passenger = [getHeadrestOccluder(passengerSeat.headrest), passengerSeat.backrest];
	return {
		front: [instrumentHood],
		side: passenger,
		rear: [
			...passenger,
			getHeadrestOccluder(driverSeat.headrest),
			lowerBody,
			...(rearBench?.headrests ?? []),
		],
		flank: [createBodyBox(CORNER_RADIUS_M * 0.8, 0, body.beltZ - 0.07), lowerBody],
	};
};

const isVisibleThroughWindow = (view, gaze, point) => {
	const { body, mirrors, occluders } = view;
	const eye = view.getEye(gaze);
	const ray = subtractPoints(point, eye);
	if (!crossesGazeWindow(body, gaze, eye, ray)) return false;

	switch (gaze) {
		case "windshield":
			return !(
				intersectsHood(body, eye, ray) ||
				intersectsMirror(mirrors.interior, eye, ray) ||
				intersectsAnyBox(occluders.front, eye, ray)
			);
		case "sideWindowL":
		case "sideWindowR":
			return !(
				intersectsMirror(gaze === "sideWindowL" ? mirrors.mirrorL : mirrors.mirrorR, eye, ray) ||
				intersectsMirror(mirrors.interior, eye, ray) ||
				intersectsAnyBox(occluders.side, eye, ray)
			);
		default:
			return !intersectsAnyBox(occluders.rear, eye, ray);
	}
};

/** Tests a rearward sight line from a door mirror where it passes the rear pillar. */
const intersectsGreenhouse = (body, origin, ray) => {
	const point = addScaled(
		origin,
		ray,
		Math.min(1, getPanelFraction(body.panels.rear, origin, ray, 0.1)),
	);
	return (
		point.z > body.beltZ &&
		point.z < body.heightM &&
		Math.abs(point.y) < getPanelOffset(body.panels.left, point.z)
	);
};

const isVisibleInMirror = ({ body, mirrors, occluders }, gaze, point) => {
	const projection = projectToMirror(mirrors[gaze], point);
	if (!projection) return false;
	const { acrossFraction, upFraction, glassPoint } = projection;
	if (acrossFraction < 0 || acrossFraction > 1 || upFraction < 0 || upFraction > 1) return false;

	const ray = subtractPoints(point, glassPoint);
	if (gaze === "interior") {
		return (
			crossesGazeWindow(body, gaze, glassPoint, ray) &&
			!intersectsAnyBox(occluders.rear, glassPoint, ray)
		);
	}
	return !(
		intersectsAnyBox(occluders.flank, glassPoint, ray) ||
		intersectsGreenhouse(body, glassPoint, ray)
	);
};

const isVisibleToCamera = ({ body, backupCamera }, point) => {
	const { position, direction, horizontalFovRad, verticalFovRad } = backupCamera;
	const ray = subtractPoints(point, position);
	const depthM = getDotProduct(ray, direction);
	const upM = ray.x * direction.z - ray.z * direction.x;
	return (
		point.x < body.rearX &&
		Math.abs(ray.y) <= depthM * Math.tan(horizontalFovRad / 2) &&
		Math.abs(upM) <= depthM * Math.tan(verticalFovRad / 2) &&
		position.z + (ray.z * (body.rearX - position.x)) / ray.x > body.bumperZ
	);
};

/**
 * Returns whether `point` (car frame, outside the car) is seen with `gaze`: inside that window,
 * mirror or camera picture and not hidden by the own car.
 */
export const isPointVisible = (view, gaze, point) => {
	if (gaze === "camera") return isVisibleToCamera(view, point);
	return gaze in view.mirrors
		? isVisibleInMirror(view, gaze, point)
		: isVisibleThroughWindow(view, gaze, point);
};
