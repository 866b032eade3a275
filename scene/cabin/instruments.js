import { getCenteredRectangle, getPolarPoint, roundCorners } from "../geometry";
import { addFaceRectangle, addFaceStroke, mapToDriverPlane } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const { display, displayAccent, displayPanel, displayText, pianoBlack, softTouch } = CABIN_SURFACES;

const DIAL_RADIUS_M = 0.046;
const DIAL_OFFSET_M = 0.092;
const DIAL_START_RAD = 1.2 * Math.PI;
const DIAL_SWEEP_RAD = 1.4 * Math.PI;
const DIAL_TICK_COUNT = 9;
const FULL_SCALE_SPEED_MPS = 20 / 3.6;

/** Polylines in a cell from -1 to 1. */
// prettier-ignore
const GEAR_GLYPHS = {
	reverse: [[[-0.6, -1], [-0.6, 1]], [[-0.75, 0.87], [0.2, 0.87], [0.55, 0.65], [0.55, 0.2], [0.2, -0.05], [-0.6, -0.05]], [[0.05, -0.05], [0.6, -1]]],
	neutral: [[[-0.6, -1], [-0.6, 1]], [[-0.58, 0.92], [0.58, -0.92]], [[0.6, -1], [0.6, 1]]],
	drive: [[[-0.6, -1], [-0.6, 1]], [[-0.75, 0.87], [0.1, 0.87], [0.62, 0.4], [0.62, -0.4], [0.1, -0.87], [-0.75, -0.87]]],
};
const GLYPH_SCALE_M = 0.015;

const getDialPoint = (radiusM, fraction) =>
	getPolarPoint(radiusM, DIAL_START_RAD - DIAL_SWEEP_RAD * fraction);

const addDial = (builder) => {
	const createArc = (radiusM) =>
		Array.from({ length: 15 }, (_, index) => getDialPoint(radiusM, index / 14));
	addFaceStroke(builder, createArc(DIAL_RADIUS_M), 0.0035, displayAccent);
	addFaceStroke(builder, createArc(DIAL_RADIUS_M - 0.009), 0.014, displayPanel);
	for (let index = 0; index < DIAL_TICK_COUNT; index++) {
		const tick = [0.012, 0.005].map((insetM) =>
			getDialPoint(DIAL_RADIUS_M - insetM, index / (DIAL_TICK_COUNT - 1)),
		);
		addFaceStroke(builder, tick, 0.0022, displayText);
	}
};

const addScreen = (builder, widthM, heightM, radiusM, depthM) => {
	const createOutline = (insetM) =>
		roundCorners(
			getCenteredRectangle(0, 0, widthM - 2 * insetM, heightM - 2 * insetM),
			radiusM - insetM,
			3,
		);
	const rings = [
		mapToDriverPlane(createOutline(0.008), depthM),
		mapToDriverPlane(createOutline(0), 0),
		mapToDriverPlane(createOutline(0.003), -0.006),
		mapToDriverPlane(createOutline(0.008), 0),
	];
	builder.addLoft(rings, (row) => (row < 2 ? softTouch : pianoBlack), { isClosed: true });
	builder.addPolygon(rings[3], display);
};

/** Adds the center screen, which shows the parking sign beside a list. */
const addCenterScreen = (builder, { body, interior }) => {
	const frame = {
		x: interior.dashboardX - 0.012,
		y: -interior.driverSign * 0.01,
		z: body.beltZ + 0.02,
		headingRad: -interior.driverSign * 0.14,
		pitchRad: 0.15,
	};
	builder.withTransform(frame, () => {
		addScreen(builder, 0.25, 0.135, 0.016, 0.015);
		addFaceRectangle(builder, -0.062, 0, 0.088, 0.092, CABIN_SURFACES.displayTile, 0.014);
		const [stem, bowl] = GEAR_GLYPHS.reverse;
		for (const stroke of [stem, bowl]) {
			const points = stroke.map(([u, v]) => [u * 0.026 - 0.058, v * 0.026]);
			addFaceStroke(builder, points, 0.008, displayText);
		}
		[0.06, 0.075, 0.045].forEach((lengthM, index) => {
			const v = 0.033 * (1 - index);
			addFaceRectangle(builder, 0.049, v, 0.116, 0.026, displayPanel);
			addFaceRectangle(builder, 0.005, v, 0.01, 0.01, displayAccent);
			addFaceRectangle(builder, 0.018 + lengthM / 2, v, lengthM, 0.004, displayText);
		});
	});
};

/** Adds the instrument cluster and the center screen, and registers what moves in `parts`. */
export const addInstruments = (builder, view, parts) => {
	const { min, max } = view.interior.instrumentHood;
	const center = { x: min.x - 0.012, y: (min.y + max.y) / 2, z: (min.z + max.z) / 2 };
	const getFrame = (u, v) => ({ x: center.x - 0.001, y: center.y - u, z: center.z + v });
	builder.withTransform(center, () =>
		addScreen(builder, max.y - min.y, max.z - min.z, 0.06, max.x - min.x),
	);

	const getSpeedFraction = (state) => Math.abs(state.speedMps) / FULL_SCALE_SPEED_MPS;
	const dials = [
		{ u: -DIAL_OFFSET_M, getFraction: (state) => 0.13 + getSpeedFraction(state) / 2 },
		{ u: DIAL_OFFSET_M, getFraction: getSpeedFraction },
	];
	for (const { u, getFraction } of dials) {
		const frame = getFrame(u, 0.006);
		builder.withTransform(frame, () => addDial(builder));
		parts.addRotating(
			frame,
			(state) => DIAL_SWEEP_RAD * getFraction(state),
			(part) => addFaceStroke(part, [[0, 0], getDialPoint(0.038, 0)], 0.004, displayText),
		);
	}

	for (const [gear, strokes] of Object.entries(GEAR_GLYPHS)) {
		parts.addSwitched(
			{ ...getFrame(0, 0.012), scale: GLYPH_SCALE_M },
			(state) => state.gear === gear,
			(part) => strokes.forEach((stroke) => addFaceStroke(part, stroke, 0.3, displayText)),
		);
	}
	for (const [signal, uSign, surface] of [
		["left", -1, CABIN_SURFACES.signalLeft],
		["right", 1, CABIN_SURFACES.signalRight],
	]) {
		const arrow = [0, 1, 2].map((index) => getPolarPoint(uSign * 0.011, (index * 2 * Math.PI) / 3));
		parts.addSwitched(
			getFrame(uSign * 0.026, 0.046),
			(state) => state.signal === signal,
			(part) => part.addPolygon(mapToDriverPlane(arrow), surface),
		);
	}
	addCenterScreen(builder, view);
};
