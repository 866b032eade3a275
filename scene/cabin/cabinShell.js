import { ShapeUtils, Vector2 } from "three";
import {
	getPanelPoint,
	TRIM_MARGIN_M,
	WALL_THICKNESS_M,
	WINDOW_CORNER_M,
} from "../../simulation/body/greenhouse";
import { getCenteredRectangle, roundCorners } from "../geometry";
import { getGreenhouseRing } from "../vehicles/greenhouseMesh";
import { getWindowCorners, isWindingOutward, mapToPanel } from "../vehicles/panelShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";
import { addHeadliner } from "./headliner";

const REAR_PILLAR_SEGMENT_COUNT = 3;
const WINDOW_CORNER_SEGMENT_COUNT = 3;

/** The edge of a window from the trim to the glass: a rounded lip, then the rubber seal. */
const REVEAL_RINGS = [
	{ depthM: WALL_THICKNESS_M, marginM: TRIM_MARGIN_M },
	{ depthM: WALL_THICKNESS_M * 0.36, marginM: TRIM_MARGIN_M * 0.36 },
	{ depthM: 0, marginM: 0 },
];

const getWindowOutline = (opening, marginM) =>
	roundCorners(getWindowCorners(opening, marginM), WINDOW_CORNER_M, WINDOW_CORNER_SEGMENT_COUNT);

/** The trim darkens toward the beltline, where less light reaches it. */
const getTrimSurface = (body, z) =>
	z < body.beltZ + 0.2 ? CABIN_SURFACES.pillarBase : CABIN_SURFACES.pillar;

const addReveal = (builder, opening) => {
	const rings = REVEAL_RINGS.map(({ depthM, marginM }) => {
		const ring = mapToPanel(opening.panel, getWindowOutline(opening, marginM), depthM);
		return isWindingOutward(opening.panel) ? ring.reverse() : ring;
	});
	builder.addLoft(rings, (row) => (row ? CABIN_SURFACES.seal : CABIN_SURFACES.pillarBase), {
		isClosed: true,
	});
};

/** Adds the trim of one panel: the polygon `corners` with a hole for each of `openings`. */
const addTrimPanel = (builder, body, corners, openings) => {
	const { panel } = openings[0];
	const contour = corners.map((point) => new Vector2(point[panel.axis === "x" ? 1 : 0], point[2]));
	const holes = openings.map((opening) =>
		getWindowOutline(opening, TRIM_MARGIN_M).map(([u, z]) => new Vector2(u, z)),
	);
	const triangles = ShapeUtils.triangulateShape(contour, holes);

	const baseIndex = builder.vertexCount;
	const normalX = panel.axis === "x" ? -panel.outwardSign : 0;
	const normalY = panel.axis === "y" ? -panel.outwardSign : 0;
	for (const vertex of contour.concat(...holes)) {
		const { x, y, z } = getPanelPoint(panel, vertex.x, vertex.y, WALL_THICKNESS_M);
		builder.addVertex(x, y, z, normalX, normalY, -0.2, getTrimSurface(body, z));
	}
	for (const triangle of triangles) {
		if (isWindingOutward(panel)) triangle.reverse();
		builder.addFace(baseIndex + triangle[0], baseIndex + triangle[1], baseIndex + triangle[2]);
	}
	for (const opening of openings) addReveal(builder, opening);
};

const addSeatBelt = (builder, body) => {
	const addRectangle = (riseM, widthM, heightM, surface) => {
		const corners = getCenteredRectangle(body.bPillarX, body.beltZ + riseM, widthM, heightM);
		builder.addPolygon(
			mapToPanel(body.panels.left, roundCorners(corners, 0.01, 1), WALL_THICKNESS_M),
			surface,
		);
	};
	addRectangle(0.33, 0.046, 0.03, CABIN_SURFACES.recess);
	addRectangle(0.15, 0.03, 0.36, CABIN_SURFACES.seatBelt);
};

/** Adds the inside of the greenhouse: pillars, window surrounds and the headliner. */
export const addCabinShell = (builder, body) => {
	const { windshield, rearWindow, frontDoorL, rearDoorL, quarterL, cargoL } = body.windows;
	const ceilingZ = Math.min(body.roofEdgeZ, frontDoorL.top.z + 0.1);
	const [base, top] = [body.beltZ - 0.01, ceilingZ].map((z) =>
		getGreenhouseRing(body, z, REAR_PILLAR_SEGMENT_COUNT, WALL_THICKNESS_M),
	);
	const getEndCorners = (index) => {
		const mirrorPoint = ([x, y, z]) => [x, -y, z];
		return [mirrorPoint(base[index]), base[index], top[index], mirrorPoint(top[index])];
	};
	addTrimPanel(builder, body, getEndCorners(1), [windshield]);
	addTrimPanel(builder, body, getEndCorners(base.length - 2), [rearWindow]);

	builder.withSymmetry(() => {
		const sideWindows = [frontDoorL, rearDoorL, quarterL, cargoL].filter(Boolean);
		addTrimPanel(builder, body, [base[2], base[1], top[1], top[2]], sideWindows);
		for (let index = 2; index < base.length - 2; index++) {
			const facet = [base[index + 1], base[index], top[index], top[index + 1]];
			builder.addPolygon(
				facet,
				facet.map((point) => getTrimSurface(body, point[2])),
			);
		}
		addHeadliner(builder, body, top);
		addSeatBelt(builder, body);
	});
};
