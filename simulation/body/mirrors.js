import { CORNER_RADIUS_M } from "../vehicle";
import { getPanelOffset } from "./greenhouse";
import {
	addScaled,
	createDirection,
	createPoint,
	getDotProduct,
	getGroundCrossing,
	getLength,
	normalizeVector,
	subtractPoints,
} from "../geometry/vectors";
import { SIDES } from "./sides";

/** From left to right. */
export const MIRROR_GAZES = ["mirrorL", "interior", "mirrorR"];

const DOOR_GLASS = { widthM: 0.22, heightM: 0.15 };
const INTERIOR_GLASS = { widthM: 0.245, heightM: 0.074 };

/** FMVSS 111 allows a radius of 0.889 to 1.651 m. */
export const CONVEX_RADIUS_M = 1.25;

/** The share of a door mirror's width that shows the own flank. */
export const FLANK_FRACTION = 0.2;

/** The height of the horizon in the glass, as a fraction from the bottom. */
const HORIZON_FRACTIONS = { flat: 0.88, convex: 0.75, interior: 0.8 };

/** A tilted mirror shows the front door handle no higher than this fraction of the glass. */
const MAX_HANDLE_FRACTION = 0.92;
const EDGE_FRACTION = 0.03;
const TILT_RANGE_RAD = { shallow: -0.1, steep: -0.45 };
const TILT_BISECTION_COUNT = 9;

/** Returns the horizontal angle of incidence of a ray that leaves the glass straight back. */
const getIncidenceRad = (eye, center) =>
	Math.atan2(Math.abs(center.y - eye.y), center.x - eye.x) / 2;

/**
 * Returns the distance of the eye's image behind the glass. Convex glass has no single image; the
 * horizontal focal length gives it the field of view of a sphere without the sphere's distortion.
 */
const getImageDistance = (eye, center, isConvex) => {
	const eyeDistanceM = getLength(subtractPoints(eye, center));
	const focalLengthM = (CONVEX_RADIUS_M * Math.cos(getIncidenceRad(eye, center))) / 2;
	return isConvex ? 1 / (1 / eyeDistanceM + 1 / focalLengthM) : eyeDistanceM;
};

/** Returns a mirror that reflects the ray from `eye` to `center` into the unit vector `aim`. */
const createMirror = ({ eye, center, aim, glass, isConvex, outwardSign }) => {
	const normal = normalizeVector(addScaled(normalizeVector(subtractPoints(eye, center)), aim, 1));
	const right = normalizeVector(createPoint(-normal.y, normal.x, 0));
	const up = createPoint(
		-normal.z * right.y,
		normal.z * right.x,
		normal.x * right.y - normal.y * right.x,
	);
	const getCorner = (rightFraction, upFraction) =>
		addScaled(
			addScaled(center, right, rightFraction * glass.widthM),
			up,
			upFraction * glass.heightM,
		);

	return {
		center,
		normal,
		right,
		up,
		widthM: glass.widthM,
		heightM: glass.heightM,
		isConvex,
		/** +1 when acrossFraction grows along `right`. */
		outwardSign,
		corners: {
			bottomLeft: getCorner(-0.5, -0.5),
			bottomRight: getCorner(0.5, -0.5),
			topLeft: getCorner(-0.5, 0.5),
			topRight: getCorner(0.5, 0.5),
		},
		virtualEye: addScaled(center, aim, -getImageDistance(eye, center, isConvex)),
	};
};

/**
 * Returns the angle of the central ray, from straight back, that shows a target `glassOffsetM`
 * from the middle of the glass. The target is `behindM` behind the glass and `offsetM` off its axis.
 */
const getAimAngle = (behindM, offsetM, glassOffsetM, imageDistanceM) => {
	const viewAngleRad = Math.atan(glassOffsetM / imageDistanceM);
	const parallaxRad = Math.asin(
		(imageDistanceM * Math.sin(viewAngleRad)) / Math.hypot(behindM, offsetM),
	);
	return Math.atan2(offsetM, behindM) - viewAngleRad - parallaxRad;
};

const getHorizonPitch = (glass, horizonFraction, imageDistanceM) =>
	-Math.atan(((horizonFraction - 0.5) * glass.heightM) / imageDistanceM);

/**
 * Returns the part that a curb or a line is read against in a tilted mirror. Flat glass cannot show
 * both the door handle and the rear tire, so there it is the top of the glass beside the flank.
 */
export const getGaugePartName = ({ isConvex }) => (isConvex ? "frontHandle" : "mirrorTop");

/** Returns a point just in front of the glass, beside the own flank, at its `edge` ("top" or "bottom"). */
export const getFlankEdgePoint = (mirror, edge) => {
	const { origin, direction } = getMirrorRay(
		mirror,
		FLANK_FRACTION + EDGE_FRACTION,
		edge === "top" ? 1 - EDGE_FRACTION : EDGE_FRACTION,
	);
	return addScaled(origin, direction, 0.01);
};

/**
 * Bisects to the steepest tilt at which the gauge part is in the glass and covers the road at least
 * `groundM` behind the rear axle.
 */
const findTiltRad = (createAtPitch, handle, groundM) => {
	let { shallow: shallowRad, steep: steepRad } = TILT_RANGE_RAD;
	for (let count = 0; count < TILT_BISECTION_COUNT; count++) {
		const pitchRad = (shallowRad + steepRad) / 2;
		const mirror = createAtPitch(pitchRad);
		const gaugePoint = mirror.isConvex ? handle : getFlankEdgePoint(mirror, "top");
		const isTooSteep =
			-getGroundCrossing(mirror.virtualEye, gaugePoint).x < groundM ||
			(mirror.isConvex && projectToMirror(mirror, handle).upFraction > MAX_HANDLE_FRACTION);
		if (isTooSteep) steepRad = pitchRad;
		else shallowRad = pitchRad;
	}
	return shallowRad;
};

const createDoorMirror = (body, eye, { side, sideName, ySign }, tilt) => {
	const center = body.features[`doorMirror${side}`];
	const isConvex = ySign !== Math.sign(eye.y);
	const imageDistanceM = getImageDistance(eye, center, isConvex);

	const outwardRad = getAimAngle(
		center.x - body.rearX - CORNER_RADIUS_M,
		body.halfWidthM - Math.abs(center.y),
		(FLANK_FRACTION - 0.5) * DOOR_GLASS.widthM * Math.cos(getIncidenceRad(eye, center)),
		imageDistanceM,
	);
	const createAtPitch = (pitchRad) => {
		const aim = createDirection(Math.PI - ySign * outwardRad, pitchRad);
		return createMirror({ eye, center, aim, glass: DOOR_GLASS, isConvex, outwardSign: -ySign });
	};

	return tilt?.sides.includes(sideName)
		? createAtPitch(
				findTiltRad(createAtPitch, body.features[`frontHandle${side}`], tilt.groundM) +
					body.deviations.mirrorTiltRad,
			)
		: createAtPitch(
				getHorizonPitch(
					DOOR_GLASS,
					HORIZON_FRACTIONS[isConvex ? "convex" : "flat"],
					imageDistanceM,
				),
			);
};

const createInteriorMirror = (body, eye) => {
	const glass = INTERIOR_GLASS;
	const z = body.windows.windshield.top.z - 0.075;
	const center = createPoint(getPanelOffset(body.panels.front, z) - 0.07, 0, z);
	const imageDistanceM = getImageDistance(eye, center, false);
	const pitchRad = getHorizonPitch(glass, HORIZON_FRACTIONS.interior, imageDistanceM);
	const aim = createDirection(Math.PI, pitchRad);
	return createMirror({ eye, center, aim, glass, isConvex: false, outwardSign: 1 });
};

/** Returns the three mirrors, aimed for `eye`. `tilt` is null or the result of getMirrorTilt. */
export const createMirrors = (body, eye, tilt) => {
	const [mirrorL, mirrorR] = SIDES.map((side) => createDoorMirror(body, eye, side, tilt));
	return { mirrorL, mirrorR, interior: createInteriorMirror(body, eye) };
};

/**
 * Returns the reflected ray at a point of the glass. `acrossFraction` is 0 at the edge next to the
 * car (the left edge of the interior mirror) and `upFraction` is 0 at the bottom.
 */
export const getMirrorRay = (mirror, acrossFraction, upFraction = 0.5) => {
	const rightM = (acrossFraction - 0.5) * mirror.outwardSign * mirror.widthM;
	const upM = (upFraction - 0.5) * mirror.heightM;
	const origin = addScaled(addScaled(mirror.center, mirror.right, rightM), mirror.up, upM);
	return { origin, direction: normalizeVector(subtractPoints(origin, mirror.virtualEye)) };
};

/** Returns where `point` appears in the plane of the glass, or null when it is behind that plane. */
export const projectToMirror = (mirror, point) => {
	const { center, normal, virtualEye } = mirror;
	const pointDepthM = getDotProduct(subtractPoints(point, center), normal);
	if (pointDepthM <= 0) return null;
	const ray = subtractPoints(point, virtualEye);
	const glassPoint = addScaled(point, ray, -pointDepthM / getDotProduct(ray, normal));
	const offset = subtractPoints(glassPoint, center);
	return {
		acrossFraction:
			0.5 + (mirror.outwardSign * getDotProduct(offset, mirror.right)) / mirror.widthM,
		upFraction: 0.5 + getDotProduct(offset, mirror.up) / mirror.heightM,
		glassPoint,
	};
};
