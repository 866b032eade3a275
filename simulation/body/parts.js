import { memoize } from "../memoize";
import { CORNER_RADIUS_M } from "../vehicle";
import { getPanelPoint, getWindowEdge, TRIM_MARGIN_M, WALL_THICKNESS_M } from "./greenhouse";
import { getHoodZ } from "./lowerBody";
import { FLANK_FRACTION, getFlankEdgePoint, getMirrorRay, projectToMirror } from "./mirrors";
import { interpolate } from "../geometry/scalars";
import { addScaled, createPoint, subtractPoints } from "../geometry/vectors";
import { SIDES } from "./sides";
import { getHeadrestOccluder, getPanelFraction, isPointVisible } from "./visibility";

/** Parts lie low in their window, where the lamps and handles of nearby cars appear. */
const HEIGHT_ABOVE_SILL_M = 0.06;
/** The windshield pillar slants, so it has a second pair of edges where the far road appears. */
const HORIZON_DROP_M = 0.02;
const EDGE_CLEARANCE_M = 0.015;
const MIRROR_RAY_LENGTH_M = 2;

const MIRROR_EDGE_FRACTIONS = { mirrorInnerEdge: FLANK_FRACTION + 0.08, mirrorOuterEdge: 0.92 };
const MIRROR_TIP_FRACTION = 0.9;

/** Returns the point at `fraction` of the width of `opening`, from its rear or right edge. */
const getWindowPoint = (opening, fraction, z = opening.bottom.z + HEIGHT_ABOVE_SILL_M) => {
	const u = interpolate(
		getWindowEdge(opening, "min", z),
		getWindowEdge(opening, "max", z),
		fraction,
	);
	return getPanelPoint(opening.panel, u, z);
};

export const getWindowMiddle = (opening, z) => getWindowPoint(opening, 0.5, z);

// A location is { point, isEdge, inward }. An edge is a visible boundary, unlike the middle of a
// window, and `inward` is the direction along the glass in which a driver can measure from it.
const createUnmarked = (point) => ({ point, isEdge: false });
const createEdge = (point, inward) => ({ point, isEdge: true, inward });

/** Returns the location just inside `edge`, which is the skin or the trim, whichever hides more. */
const getWindowEdgeLocation = (opening, edge, eye, z = opening.bottom.z + HEIGHT_ABOVE_SILL_M) => {
	const { panel } = opening;
	const inwardSign = edge === "min" ? 1 : -1;
	const skinU = getWindowEdge(opening, edge, z) + inwardSign * EDGE_CLEARANCE_M;
	const skinPoint = getPanelPoint(panel, skinU, z);

	const ray = subtractPoints(skinPoint, eye);
	const crossing = addScaled(eye, ray, getPanelFraction(panel, eye, ray, WALL_THICKNESS_M));
	const trimU =
		getWindowEdge(opening, edge, crossing.z) + inwardSign * (EDGE_CLEARANCE_M - TRIM_MARGIN_M);
	const isBehindTrim = inwardSign * (trimU - (panel.axis === "x" ? crossing.y : crossing.x)) > 0;
	return createEdge(
		isBehindTrim ? getPanelPoint(panel, trimU, crossing.z, WALL_THICKNESS_M) : skinPoint,
		panel.axis === "x" ? createPoint(0, inwardSign, 0) : createPoint(inwardSign, 0, 0),
	);
};

/** `isVisible` is determined on demand. */
const createPart = (name, side, gaze, { point, isEdge, inward }) => ({
	id: name + (side ?? ""),
	name,
	side,
	gaze,
	point,
	isEdge,
	inward,
	isVisible: undefined,
});

const getHoodPoint = (body, y) => {
	const x = body.frontX - CORNER_RADIUS_M;
	return createPoint(x, y, getHoodZ(body, x, y) + 0.06);
};

/** Returns the parts that are objects in plain sight rather than points of an opening. */
const getSolidParts = ({ body, interior, mirrors }) => {
	const { center, radiusM, tiltRad } = interior.steeringWheel;
	const wheelUp = createPoint(Math.sin(tiltRad), 0, Math.cos(tiltRad));
	const { min, max } = interior.instrumentHood;
	return [
		createPart(
			"steeringWheel",
			null,
			"windshield",
			createUnmarked(addScaled(center, wheelUp, radiusM)),
		),
		...SIDES.flatMap(({ side, ySign }) => [
			createPart(
				"instrumentCorner",
				side,
				"windshield",
				createEdge(createPoint(min.x, ySign > 0 ? max.y : min.y, max.z), createPoint(0, -ySign, 0)),
			),
			createPart(
				"doorMirror",
				side,
				`sideWindow${side}`,
				createUnmarked(mirrors[`mirror${side}`].center),
			),
			createPart(
				"innerHandle",
				side,
				`sideWindow${side}`,
				createUnmarked(getInnerHandlePoint(body, ySign)),
			),
			createPart(
				"doorMirrorTip",
				side,
				`sideWindow${side}`,
				createUnmarked(getMirrorRay(mirrors[`mirror${side}`], MIRROR_TIP_FRACTION).origin),
			),
		]),
	];
};

export const getInnerHandlePoint = (body, ySign) =>
	createPoint(body.driverX + 0.42, ySign * (body.cabinHalfWidthM - 0.075), body.beltZ - 0.085);

const getSideParts = (view, { side, ySign }) => {
	const { body, eye, interior } = view;
	const { windshield, rearWindow } = body.windows;
	const frontDoor = body.windows[`frontDoor${side}`];
	const rearDoor = body.windows[`rearDoor${side}`];
	const quarter = body.windows[`quarter${side}`];
	const mirror = view.mirrors[`mirror${side}`];
	const leanedEye = view.getEye(`shoulder${side}`);
	const outerEdge = ySign > 0 ? "max" : "min";

	const parts = [];
	const addParts = (gaze, locations) => {
		for (const name of Object.keys(locations))
			parts.push(createPart(name, side, gaze, locations[name]));
	};
	addParts("windshield", {
		hoodCorner: createUnmarked(getHoodPoint(body, ySign * (body.cabinHalfWidthM - 0.04))),
		windshieldCorner: getWindowEdgeLocation(windshield, outerEdge, eye),
		windshieldSide: getWindowEdgeLocation(windshield, outerEdge, eye, eye.z - HORIZON_DROP_M),
	});
	addParts(`sideWindow${side}`, {
		sideWindowFront: getWindowEdgeLocation(frontDoor, "max", eye),
		aPillarRear: getWindowEdgeLocation(frontDoor, "max", eye, eye.z - HORIZON_DROP_M),
		sideWindowMiddle: createUnmarked(getWindowMiddle(frontDoor, body.beltZ + 0.22)),
		sideWindowThird: createUnmarked(getWindowPoint(frontDoor, 1 / 3, body.beltZ + 0.22)),
		shoulder: createUnmarked(
			getPanelPoint(frontDoor.panel, eye.x, frontDoor.bottom.z + HEIGHT_ABOVE_SILL_M),
		),
		bPillarFront: getWindowEdgeLocation(frontDoor, "min", eye),
	});
	addParts(`shoulder${side}`, {
		bPillarRear: getWindowEdgeLocation(rearDoor, "max", leanedEye),
		rearSideWindowThird: createUnmarked(getWindowPoint(rearDoor, 2 / 3)),
		rearSideWindowMiddle: createUnmarked(getWindowMiddle(rearDoor)),
		rearSideWindowRear: getWindowEdgeLocation(rearDoor, "min", leanedEye),
		quarterWindowFront: getWindowEdgeLocation(quarter, "max", leanedEye),
		quarterWindowMiddle: createUnmarked(getWindowMiddle(quarter)),
		cPillar: getWindowEdgeLocation(quarter, "min", leanedEye),
		rearWindowCorner: createEdge(getWindowEdgeLocation(rearWindow, outerEdge, leanedEye).point),
		rearWindowMiddle: createUnmarked(getWindowMiddle(rearWindow)),
	});
	if (ySign !== interior.driverSign) {
		const { min, max } = getHeadrestOccluder(interior.passengerSeat.headrest);
		const point = createPoint(min.x - 0.003, ySign > 0 ? min.y : max.y, (min.z + max.z) / 2 + 0.04);
		addParts(`shoulder${side}`, { headrest: createEdge(point, createPoint(-1, 0, 0)) });
	}
	const down = addScaled(createPoint(0, 0, 0), mirror.up, -1);
	addParts(`mirror${side}`, {
		frontHandle: createEdge(getGlassPoint(mirror, body.features[`frontHandle${side}`]), down),
		rearHandle: createEdge(body.features[`rearHandle${side}`]),
		mirrorInnerEdge: createEdge(getMirrorPoint(mirror, MIRROR_EDGE_FRACTIONS.mirrorInnerEdge)),
		mirrorOuterEdge: createEdge(getMirrorPoint(mirror, MIRROR_EDGE_FRACTIONS.mirrorOuterEdge)),
		mirrorMiddle: createUnmarked(getMirrorPoint(mirror, 0.5)),
		mirrorTop: createEdge(getFlankEdgePoint(mirror, "top"), down),
		mirrorBottom: createEdge(getFlankEdgePoint(mirror, "bottom"), mirror.up),
	});
	return parts;
};

/** Returns a point just in front of the glass that covers `point`. */
const getGlassPoint = (mirror, point) => {
	const { glassPoint } = projectToMirror(mirror, point);
	return addScaled(glassPoint, subtractPoints(point, glassPoint), EDGE_CLEARANCE_M);
};

const getMirrorPoint = (mirror, acrossFraction) => {
	const { origin, direction } = getMirrorRay(mirror, acrossFraction);
	return addScaled(origin, direction, MIRROR_RAY_LENGTH_M);
};

const listAllParts = memoize((view) => [
	...getSolidParts(view).map((part) => Object.assign(part, { isVisible: true })),
	createPart("hoodCenter", null, "windshield", createUnmarked(getHoodPoint(view.body, 0))),
	createPart(
		"mirrorMiddle",
		null,
		"interior",
		createUnmarked(getMirrorPoint(view.mirrors.interior, 0.5)),
	),
	...SIDES.flatMap((side) => getSideParts(view, side)),
]);

/** Returns the recognizable parts of the own car that the driver can see with `gazes`, or with any gaze. */
export const getParts = (view, gazes) =>
	listAllParts(view).filter(
		(part) =>
			(!gazes || gazes.includes(part.gaze)) &&
			(part.isVisible ??= isPointVisible(view, part.gaze, part.point)),
	);
