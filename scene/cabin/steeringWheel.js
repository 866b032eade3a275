import { toWheelRad } from "../../simulation/vehicle";
import { getCircleOutline, roundCorners } from "../geometry";
import { addFaceRectangle, addFaceStroke, mapToDriverPlane } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const { aluminum, ambientLight, lowerTrim, marking, pianoBlack, slat, softTouch, wheelLeather } =
	CABIN_SURFACES;

const RIM_SEGMENT_COUNT = 32;
const GRIP_RADIUS_M = 0.015;
const RIM_ANGLES_RAD = Array.from(
	{ length: RIM_SEGMENT_COUNT + 1 },
	(_, index) => Math.PI * (1 + (2 * index + 1) / RIM_SEGMENT_COUNT),
);
const TOP_MARK_ANGLES_RAD = [-0.04, 0.04];
/** The mark is a sleeve that clears the corners of the rim's segments. */
const TOP_MARK_RADIUS_M = 0.0162;

// prettier-ignore
const HUB_CORNERS = [[-0.04, -0.066], [0.04, -0.066], [0.072, 0.034], [-0.072, 0.034]];

/** Adds a tube of `gripRadiusM` through the points of the rim at `anglesRad` from its top. */
const addGrip = (builder, radiusM, gripRadiusM, anglesRad, surface) => {
	const section = getCircleOutline(gripRadiusM, 6);
	const rings = anglesRad.map((angleRad) =>
		section.map((point) => [
			point[1],
			(radiusM + point[0]) * Math.sin(angleRad),
			(radiusM + point[0]) * Math.cos(angleRad),
		]),
	);
	builder.addLoft(rings, surface, { isClosed: true });
};

const addSpokes = (builder, radiusM) => {
	// prettier-ignore
	const sideSpoke = [[0.03, -0.05], [radiusM, -0.022], [radiusM, 0.016], [0.03, 0.022]];
	builder.addPolygon(mapToDriverPlane(sideSpoke), pianoBlack);
	for (const u of [0.09, 0.118]) {
		for (const v of [0.004, -0.014]) addFaceRectangle(builder, u, v, 0.02, 0.011, slat);
	}
	addFaceRectangle(builder, 0.01, -radiusM * 0.65, 0.02, radiusM * 0.7, pianoBlack);
	// prettier-ignore
	const trim = [[radiusM - 0.01, -0.026], [0.085, -0.04], [0.05, -0.062], [0.026, -0.1], [0.02, 0.01 - radiusM]];
	addFaceStroke(builder, trim, 0.009, marking);
};

const addHub = (builder) => {
	const outline = roundCorners(HUB_CORNERS, 0.036, 3);
	const createRing = (scale, depthM) =>
		mapToDriverPlane(
			outline.map(([u, v]) => [u * scale, (v + 0.012) * scale - 0.012]),
			depthM,
		);
	const rings = [
		createRing(1, 0.02),
		createRing(1, -0.012),
		createRing(0.82, -0.024),
		createRing(0.01, -0.027),
	];
	builder.addLoft(rings, softTouch, { isClosed: true });
	builder.withTransform({ x: -0.028, z: -0.01 }, () => {
		builder.addPolygon(mapToDriverPlane(getCircleOutline(0.016, 14)), aluminum);
		builder.addPolygon(mapToDriverPlane(getCircleOutline(0.012, 14), -0.001), ambientLight);
	});
};

export const addSteeringWheel = (builder, { interior }, parts) => {
	const { center, radiusM, tiltRad } = interior.steeringWheel;
	const frame = { ...center, pitchRad: tiltRad };
	builder.withTransform(frame, () => {
		// The rim looks the same at any angle, and a fixed one is culled face by face.
		addGrip(builder, radiusM, GRIP_RADIUS_M, RIM_ANGLES_RAD, wheelLeather);
		builder.addCylinder([0.02, 0, -0.015], [0.22, 0, -0.015], 0.042, lowerTrim);
		builder.withSymmetry(() =>
			builder.addCylinder([0.06, 0.03, 0], [0.05, 0.15, 0.025], 0.006, wheelLeather, {
				endRadiusM: 0.01,
				sideCount: 5,
			}),
		);
	});
	parts.addRotating(
		frame,
		(state) => -toWheelRad(state.steerRad),
		(part) => {
			addGrip(part, radiusM, TOP_MARK_RADIUS_M, TOP_MARK_ANGLES_RAD, ambientLight);
			part.withSymmetry(() => addSpokes(part, radiusM));
			addHub(part);
		},
	);
};
