import { addScaled, createPoint } from "../../simulation/geometry/vectors";
import { MIRROR_RIM_M } from "../../simulation/body/visibility";
import { getCenteredRectangle, roundCorners } from "../geometry";
import { toCoordinates } from "./panelShapes";
import { TRIM_SURFACES } from "./surfaces";

export const GLASS_CORNER_M = 0.028;

/** The shell's rings from its back to its rim: distance behind the glass, and scale. */
const SHELL_RINGS = [
	{ depthRatio: 0.5, scale: 0.55 },
	{ depthRatio: 0.22, scale: 0.94 },
	{ depthRatio: 0.02, scale: 1 },
];

/** Returns the counterclockwise 2D outline of the glass of `mirror`, grown by `marginM`. */
const getGlassOutline = ({ widthM, heightM }, marginM, segmentCount) =>
	roundCorners(
		getCenteredRectangle(0, 0, widthM + 2 * marginM, heightM + 2 * marginM),
		GLASS_CORNER_M + marginM,
		segmentCount,
	);

/** Returns `outline` in the car frame, `depthM` behind the glass of `mirror`. */
const mapToMirror = (mirror, outline, depthM = 0, scale = 1) => {
	const origin = addScaled(mirror.center, mirror.normal, -depthM);
	return outline.map(([u, v]) =>
		toCoordinates(addScaled(addScaled(origin, mirror.right, u * scale), mirror.up, v * scale)),
	);
};

export const addMirrorHousing = (builder, mirror, shellSurface, segmentCount) => {
	const outline = getGlassOutline(mirror, MIRROR_RIM_M, segmentCount);
	const rings = SHELL_RINGS.map(({ depthRatio, scale }) =>
		mapToMirror(mirror, outline, depthRatio * mirror.heightM, scale),
	);
	builder.addLoft(rings, shellSurface, { isClosed: true });
	builder.addPolygon(rings[rings.length - 1], TRIM_SURFACES.plastic);
	builder.addPolygon(rings[0].reverse(), shellSurface);
};

/** Adds the arm between the left door and its mirror. */
export const addMirrorArm = (builder, body) => {
	const { x, y, z } = body.features.doorMirrorL;
	const doorPoint = [x + 0.1, body.cabinHalfWidthM + 0.02, body.beltZ - 0.03];
	builder.addCylinder(doorPoint, [x + 0.07, y - 0.04, z - 0.045], 0.024, TRIM_SURFACES.plastic, {
		sideCount: 4,
		capSurface: null,
	});
};

/** Adds the left door mirror of a car that is not the learner's, with plain glass. */
export const addFixedMirror = (builder, body, shellSurface) => {
	const mirror = {
		center: body.features.doorMirrorL,
		normal: createPoint(-0.96, -0.28, 0),
		right: createPoint(0.28, -0.96, 0),
		up: createPoint(0, 0, 1),
		widthM: 0.19,
		heightM: 0.125,
	};
	addMirrorHousing(builder, mirror, shellSurface, 1);
	builder.addPolygon(mapToMirror(mirror, getGlassOutline(mirror, 0, 1)), TRIM_SURFACES.mirrorGlass);
};
