import { createSurface, getEllipseOutline, getRing } from "../geometry";
import { setJoint } from "./joints";

/** The length of the thigh, and of the shin with its shoe. */
export const LEG_SEGMENT_M = 0.45;
export const SKIN = createSurface(0xdda67e);
const HIP_HALF_WIDTH_M = 0.095;
const SHOE = createSurface(0xf1efe9);

export const addLimb = (builder, start, end, radiusM, surface) =>
	builder.addCylinder(start, end, radiusM, surface, {
		endRadiusM: 0.76 * radiusM,
		sideCount: 6,
		capSurface: null,
	});

export const addBall = (builder, center, radiusM, surface) =>
	builder.addEllipsoid(center, [radiusM, radiusM, radiusM], surface, {
		sideCount: 5,
		bandCount: 3,
	});

/** Adds a head at (x, 0, z) that looks along x, with hair or a helmet in `capSurface`. */
export const addHead = (builder, x, z, capSurface) => {
	const resolution = { sideCount: 7, bandCount: 4 };
	addLimb(builder, [x - 0.02, 0, z - 0.2], [x, 0, z - 0.05], 0.058, SKIN);
	builder.addEllipsoid([x, 0, z], [0.105, 0.092, 0.125], SKIN, resolution);
	builder.addEllipsoid([x - 0.025, 0, z + 0.045], [0.122, 0.108, 0.105], capSurface, resolution);
};

/** The height above the hips, the half depth and the half width of each cross section. */
const TORSO_SECTIONS = [
	[-0.1, 0.08, 0.17],
	[0.05, 0.125, 0.195],
	[0.2, 0.11, 0.17],
	[0.42, 0.13, 0.2],
	[0.53, 0.09, 0.22],
	[0.59, 0.04, 0.05],
];

/** Adds an upright torso whose hips are at the origin. */
export const addTorso = (builder, hipSurface, chestSurface) =>
	builder.addLoft(
		TORSO_SECTIONS.map(([z, radiusX, radiusY]) =>
			getRing(getEllipseOutline(0, 0, radiusX, radiusY, 8), z),
		),
		(row) => (row === 0 ? hipSurface : chestSurface),
		{ isClosed: true },
	);

/** Adds a leg. Returns a function that hangs it from the hip at (x, z) of `bodyMatrix`. */
export const addLeg = ({ builder, addPart }, ySign, thighSurface, shinSurface) => {
	const thighMatrix = addPart(() =>
		addLimb(builder, [0, 0, 0.03], [0, 0, -LEG_SEGMENT_M], 0.09, thighSurface),
	);
	const shinMatrix = addPart(() => {
		addBall(builder, [0, 0, 0], 0.07, shinSurface);
		addLimb(builder, [0, 0, 0], [0, 0, 0.06 - LEG_SEGMENT_M], 0.066, shinSurface);
		builder.addBox([-0.06, -0.05, -LEG_SEGMENT_M], [0.17, 0.05, 0.07 - LEG_SEGMENT_M], SHOE);
	});
	return (bodyMatrix, x, z, hipRad, kneeRad) => {
		setJoint(thighMatrix, bodyMatrix, x, ySign * HIP_HALF_WIDTH_M, z, hipRad);
		setJoint(shinMatrix, thighMatrix, 0, 0, -LEG_SEGMENT_M, -kneeRad);
	};
};
