import { CORNER_RADIUS_M } from "../vehicle";
import { getPanelPoint, getWindowEdge, TRIM_MARGIN_M, WALL_THICKNESS_M } from "./greenhouse";
import { getHoodZ } from "./lowerBody";
import { FLANK_FRACTION, getMirrorRay } from "./mirrors";
import { addScaled, createPoint, subtractPoints } from "../geometry/vectors";
import { SIDES } from "./sides";
import { getHeadrestOccluder, getPanelFraction, isPointVisible } from "./visibility";

/** Parts lie low in their window, where the lamps and handles of nearby cars appear. */
const HEIGHT_ABOVE_SILL_M = 0.06;
const EDGE_CLEARANCE_M = 0.015;
const MIRROR_RAY_LENGTH_M = 2;

const MIRROR_FRACTIONS = {
	mirrorInnerEdge: FLANK_FRACTION + 0.08,
	mirrorMiddle: 0.5,
	mirrorOuterEdge: 0.92,
};

export const getWindowMiddle = (opening, z = opening.bottom.z + HEIGHT_ABOVE_SILL_M) => {
	const u = (getWindowEdge(opening, "min", z) + getWindowEdge(opening, "max", z)) / 2;
	return getPanelPoint(opening.panel, u, z);
};

/** Returns a point just inside `edge`, which is the skin or the trim, whichever hides more. */
const getVisibleEdgePoint = (opening, edge, eye) => {
	const { panel } = opening;
	const z = opening.bottom.z + HEIGHT_ABOVE_SILL_M;
	const inwardSign = edge === "min" ? 1 : -1;
	const skinU = getWindowEdge(opening, edge, z) + inwardSign * EDGE_CLEARANCE_M;
	const skinPoint = getPanelPoint(panel, skinU, z);

	const ray = subtractPoints(skinPoint, eye);
	const crossing = addScaled(eye, ray, getPanelFraction(panel, eye, ray, WALL_THICKNESS_M));
	const trimU =
		getWindowEdge(opening, edge, crossing.z) + inwardSign * (EDGE_CLEARANCE_M - TRIM_MARGIN_M);
	const isBehindTrim = inwardSign * (trimU - (panel.axis === "x" ? crossing.y : crossing.x)) > 0;
	return isBehindTrim ? getPanelPoint(panel, trimU, crossing.z, WALL_THICKNESS_M) : skinPoint;
};

const createPart = (name, side, gaze, point) => ({
	id: name + (side ?? ""),
	name,
	side,
	gaze,
	point,
});

const getHoodPoint = (body, y) => {
	const x = body.frontX - CORNER_RADIUS_M;
	return createPoint(x, y, getHoodZ(body, x, y) + 0.06);
};

/** Returns the parts that are objects in plain sight rather than points of an opening. */
const getSolidParts = ({ body, interior, mirrors }) => {
	const { center, radiusM, tiltRad } = interior.steeringWheel;
	const wheelUp = createPoint(Math.sin(tiltRad), 0, Math.cos(tiltRad));
	return [
		createPart("steeringWheel", null, "windshield", addScaled(center, wheelUp, radiusM)),
		createPart("interiorMirror", null, "windshield", mirrors.interior.center),
		...SIDES.flatMap(({ side, ySign }) => [
			createPart("doorMirror", side, `sideWindow${side}`, mirrors[`mirror${side}`].center),
			createPart("innerHandle", side, `sideWindow${side}`, getInnerHandlePoint(body, ySign)),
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
	const addParts = (gaze, points) => {
		for (const name of Object.keys(points)) parts.push(createPart(name, side, gaze, points[name]));
	};
	addParts("windshield", {
		hoodCorner: getHoodPoint(body, ySign * (body.cabinHalfWidthM - 0.04)),
		windshieldCorner: getVisibleEdgePoint(windshield, outerEdge, eye),
	});
	addParts(`sideWindow${side}`, {
		sideWindowFront: getVisibleEdgePoint(frontDoor, "max", eye),
		sideWindowMiddle: getWindowMiddle(frontDoor, body.beltZ + 0.22),
		shoulder: getPanelPoint(frontDoor.panel, eye.x, frontDoor.bottom.z + HEIGHT_ABOVE_SILL_M),
		bPillarFront: getVisibleEdgePoint(frontDoor, "min", eye),
	});
	addParts(`shoulder${side}`, {
		bPillarRear: getVisibleEdgePoint(rearDoor, "max", leanedEye),
		rearSideWindowMiddle: getWindowMiddle(rearDoor),
		rearSideWindowRear: getVisibleEdgePoint(rearDoor, "min", leanedEye),
		quarterWindowMiddle: getWindowMiddle(quarter),
		cPillar: getVisibleEdgePoint(quarter, "min", leanedEye),
		rearWindowCorner: getVisibleEdgePoint(rearWindow, outerEdge, leanedEye),
		rearWindowMiddle: getWindowMiddle(rearWindow),
	});
	if (ySign !== interior.driverSign) {
		const { min, max } = getHeadrestOccluder(interior.passengerSeat.headrest);
		addParts(`shoulder${side}`, {
			headrest: createPoint(min.x - 0.003, ySign > 0 ? min.y : max.y, (min.z + max.z) / 2 + 0.04),
		});
	}
	addParts(`mirror${side}`, {
		frontHandle: body.features[`frontHandle${side}`],
		rearHandle: body.features[`rearHandle${side}`],
	});
	for (const name of Object.keys(MIRROR_FRACTIONS)) {
		const point = getMirrorPoint(mirror, MIRROR_FRACTIONS[name]);
		parts.push(createPart(name, side, `mirror${side}`, point));
	}
	return parts;
};

const getMirrorPoint = (mirror, acrossFraction) => {
	const { origin, direction } = getMirrorRay(mirror, acrossFraction);
	return addScaled(origin, direction, MIRROR_RAY_LENGTH_M);
};

/** Returns the recognizable parts of the own car that the driver can see, each with its gaze. */
export const getParts = (view) => {
	const openingParts = [
		createPart("hoodCenter", null, "windshield", getHoodPoint(view.body, 0)),
		createPart("mirrorMiddle", null, "interior", getMirrorPoint(view.mirrors.interior, 0.5)),
		...SIDES.flatMap((side) => getSideParts(view, side)),
	];
	return [
		...getSolidParts(view),
		...openingParts.filter(({ gaze, point }) => isPointVisible(view, gaze, point)),
	];
};
