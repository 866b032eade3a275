import { getPanelOffset, WALL_THICKNESS_M } from "../../simulation/body/greenhouse";
import { createBox } from "../../simulation/body/interior";
import { getCenteredRectangle } from "../geometry";
import { addCushion } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const { headliner, roofRail, slat, sunshade, sunshadePleat, visor } = CABIN_SURFACES;

const PLEAT_SPACING_M = 0.09;
const MAX_PLEAT_COUNT = 13;

/** Adds the lining inside `edge`, with a shaded border that makes the flat face look domed. */
const addLining = (builder, edge) => {
	const centerX = (edge[0][0] + edge[edge.length - 1][0]) / 2;
	// The normals are nearly level, because the windows light the lining from the side.
	const addRing = (scale, surface) =>
		edge.map(([x, y, z]) =>
			builder.addVertex(centerX + (x - centerX) * scale, y * scale, z, 0, -1, -0.2, surface),
		);
	const outer = addRing(1, roofRail);
	const inner = addRing(0.75, headliner);
	for (let index = 1; index < edge.length; index++) {
		builder.addFace(outer[index - 1], inner[index], outer[index]);
		builder.addFace(outer[index - 1], inner[index - 1], inner[index]);
		if (index > 1) builder.addFace(inner[0], inner[index], inner[index - 1]);
	}
};

/** Adds the closed blind of a glass roof. */
const addSunshade = (builder, edge) => {
	const [headerX, halfWidthM, z] = edge[1];
	const frontX = headerX - 0.24;
	const availableM = frontX - edge[edge.length - 1][0] - 0.3;
	const pleatCount = Math.min(MAX_PLEAT_COUNT, Math.floor(availableM / PLEAT_SPACING_M));
	const addPanel = (x, lengthM, widthM, dropM, surface) =>
		builder.addPolygon(
			getCenteredRectangle(x, widthM / 2, lengthM, widthM)
				.map((point) => [point[0], point[1], z - dropM])
				.reverse(),
			surface,
		);
	const lengthM = pleatCount * PLEAT_SPACING_M;
	addPanel(frontX - lengthM / 2, lengthM + 0.02, halfWidthM * 0.6 + 0.014, 0.002, sunshade);
	for (let index = 0; index < pleatCount; index++) {
		const x = frontX - (index + 0.5) * PLEAT_SPACING_M;
		addPanel(x, PLEAT_SPACING_M - 0.016, halfWidthM * 0.6, 0.004, sunshadePleat);
	}
};

const addGrabHandle = (builder, body, x) => {
	const z = body.windows.frontDoorL.top.z + 0.024;
	const y = getPanelOffset(body.panels.left, z, WALL_THICKNESS_M) - 0.008;
	builder.addCylinder([x - 0.09, y, z], [x + 0.09, y, z], 0.009, slat, { sideCount: 5 });
};

/** Adds the left half of the ceiling, whose outline is `edge`, with its fittings. */
export const addHeadliner = (builder, body, edge) => {
	const [headerX, halfWidthM, z] = edge[1];
	addLining(builder, edge);
	addSunshade(builder, edge);
	const visorBox = createBox(
		headerX - 0.14,
		headerX,
		halfWidthM * 0.56,
		halfWidthM * 0.62,
		z - 0.016,
		z + 0.01,
	);
	addCushion(builder, visorBox, 0.014, visor);
	addGrabHandle(builder, body, body.bPillarX + 0.28);
	if (body.bPillarX - body.rearDoorX > 0.5) addGrabHandle(builder, body, body.bPillarX - 0.35);
};
