import { CORNER_RADIUS_M } from "../vehicle";
import { getPanelOffset } from "./greenhouse";
import {
	addScaled,
	createDirection,
	createPoint,
	getDotProduct,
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

/** The height in a tilted mirror of the rear tire's contact with the road. */
const TILTED_TIRE_FRACTION = 0.12;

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

const createDoorMirror = (body, eye, { side, ySign }, isTilted) => {
	const center = body.features[`doorMirror${side}`];
	const isConvex = ySign !== Math.sign(eye.y);
	const imageDistanceM = getImageDistance(eye, center, isConvex);

	const outwardRad = getAimAngle(
		center.x - body.rearX - CORNER_RADIUS_M,
		body.halfWidthM - Math.abs(center.y),
		(FLANK_FRACTION - 0.5) * DOOR_GLASS.widthM * Math.cos(getIncidenceRad(eye, center)),
		imageDistanceM,
	);
	const tireOffsetM = (TILTED_TIRE_FRACTION - 0.5) * DOOR_GLASS.heightM;
	const pitchRad = isTilted
		? getAimAngle(center.x, -center.z, tireOffsetM, imageDistanceM)
		: getHorizonPitch(DOOR_GLASS, HORIZON_FRACTIONS[isConvex ? "convex" : "flat"], imageDistanceM);

	const aim = createDirection(Math.PI - ySign * outwardRad, pitchRad);
	return createMirror({ eye, center, aim, glass: DOOR_GLASS, isConvex, outwardSign: -ySign });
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

/** Returns the three mirrors, aimed for `eye`. `tiltedSide` is "left", "right" or null. */
export const createMirrors = (body, eye, tiltedSide) => {
	const [mirrorL, mirrorR] = SIDES.map((side) =>
		createDoorMirror(body, eye, side, side.sideName === tiltedSide),
	);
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
