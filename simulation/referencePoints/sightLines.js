// A sight line runs from the eye, or its image in a mirror, through a part of the own car:
// { partId, offsetM, gaze, point, origin, directionX, directionY, errorRad, groundPoint }, in the car
// frame. `offsetM` is a distance along the glass from the part, as in "two fingers from the pillar".
import { getHiddenRangeM, getParts, getViewpoint, isPointVisible, MIRROR_GAZES } from "../body";
import {
	addScaled,
	createPoint,
	getAngleRad,
	getGroundCrossing,
	getHorizontalDistanceM,
	subtractPoints,
} from "../geometry/vectors";
import { memoize } from "../memoize";
import { DRIVER_ERRORS } from "./driverErrors";
import { MEASURES_M } from "./measures";

const { oneFinger, twoFingers, threeFingers, handWidth, handLength } = MEASURES_M;
/** On a window this near to the eye, one finger already covers some 2°. */
const NEAR_GLASS_M = 0.6;

const getOffsetsM = (view, { gaze, point }) => {
	const mirror = view.mirrors[gaze];
	// Convex glass shows so much that a finger on it covers as wide an angle as three on a flat mirror.
	if (mirror?.isConvex) return [oneFinger, twoFingers, threeFingers];
	const isNear = !mirror && getHorizontalDistanceM(getViewpoint(view, gaze), point) < NEAR_GLASS_M;
	return [...(isNear ? [oneFinger] : []), twoFingers, threeFingers, handWidth, handLength];
};

/** Parts that mark a height: in a mirror only a line reaches them, and at the horizon only the road. */
const ONLY_CUE_TYPES = {
	frontHandle: "edge",
	rearHandle: "edge",
	mirrorTop: "edge",
	mirrorBottom: "edge",
	windshieldSide: "bearing",
	aPillarRear: "bearing",
};
const MAX_GROUND_RANGE_M = 17;
const GROUND_TOLERANCE_M = 0.03;

export const createSightLine = (view, part, offsetM = 0) => {
	const origin = getViewpoint(view, part.gaze);
	const point = offsetM ? addScaled(part.point, part.inward, offsetM) : part.point;
	const ray = subtractPoints(point, origin);
	const offsetRad = offsetM && getAngleRad(ray, subtractPoints(part.point, origin));
	const horizontalLength = getHorizontalDistanceM(point, origin);
	return {
		partId: part.id,
		offsetM,
		gaze: part.gaze,
		point,
		origin,
		directionX: ray.x / horizontalLength,
		directionY: ray.y / horizontalLength,
		partErrorRad: part.isEdge ? DRIVER_ERRORS.edgeRad : DRIVER_ERRORS.unmarkedRad,
		offsetErrorRad: DRIVER_ERRORS.statedDistanceFraction * offsetRad,
		onlyCueType: ONLY_CUE_TYPES[part.name],
		groundPoint: undefined,
	};
};

const getLinesByPart = memoize(() => new Map());

/** Returns the sight lines of `view` with `gazes`, or with any gaze. Each is created once. */
export const getSightLines = (view, gazes) => {
	const linesByPart = getLinesByPart(view);
	return getParts(view, gazes).flatMap((part) => {
		if (!linesByPart.has(part)) {
			const offsetsM = part.inward ? [0, ...getOffsetsM(view, part)] : [0];
			linesByPart.set(
				part,
				offsetsM.map((offsetM) => createSightLine(view, part, offsetM)),
			);
		}
		return linesByPart.get(part);
	});
};

const findMirrorGroundPoint = ({ origin, point, onlyCueType }) =>
	onlyCueType === "edge" && point.z < origin.z ? getGroundCrossing(origin, point) : null;

/** Returns where the road disappears behind the sill or the hood, or bisects to where another part hides it. */
const findWindowGroundPoint = (view, { gaze, origin, directionX, directionY }) => {
	const getPoint = (rangeM) =>
		createPoint(origin.x + rangeM * directionX, origin.y + rangeM * directionY, 0);
	let visibleM = MAX_GROUND_RANGE_M;
	if (!isPointVisible(view, gaze, getPoint(visibleM))) return null;
	let hiddenM = getHiddenRangeM(view, gaze, { x: directionX, y: directionY });
	let rangeM = hiddenM + GROUND_TOLERANCE_M / 2;
	while (visibleM - hiddenM > GROUND_TOLERANCE_M) {
		if (isPointVisible(view, gaze, getPoint(rangeM))) visibleM = rangeM;
		else hiddenM = rangeM;
		rangeM = (hiddenM + visibleM) / 2;
	}
	return getPoint(visibleM);
};

/** Returns the point of the road at which a line meets the part of `sightLine`, or null. */
export const getGroundPoint = (view, sightLine) => {
	if (sightLine.groundPoint === undefined) {
		sightLine.groundPoint = MIRROR_GAZES.includes(sightLine.gaze)
			? findMirrorGroundPoint(sightLine)
			: findWindowGroundPoint(view, sightLine);
	}
	return sightLine.groundPoint;
};
