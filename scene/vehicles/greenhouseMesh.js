import {
	getPanelOffset,
	getPanelPoint,
	REAR_PILLAR_RADII_M,
} from "../../simulation/body/greenhouse";
import { getWindowCorners, isWindingOutward, roundCorners, toCoordinates } from "./shapes";
import { TRIM_SURFACES } from "./surfaces";

/** Returns the left rear pillar's arc at height `z`, from the side panel to the rear panel. */
export const getRearPillarArc = ({ panels }, z, segmentCount, depthM = 0) => {
	const centerX = getPanelOffset(panels.rear, z) + REAR_PILLAR_RADII_M.x;
	const centerY = getPanelOffset(panels.left, z) - REAR_PILLAR_RADII_M.y;
	return Array.from({ length: segmentCount + 1 }, (_, index) => {
		const angleRad = (index * Math.PI) / 2 / segmentCount;
		return [
			centerX - (REAR_PILLAR_RADII_M.x - depthM) * Math.sin(angleRad),
			centerY + (REAR_PILLAR_RADII_M.y - depthM) * Math.cos(angleRad),
			z,
		];
	});
};

/** Returns the left half of the greenhouse's outline at height `z`, from the front to the rear. */
export const getGreenhouseRing = (body, z, segmentCount, depthM = 0) => {
	const { front, left, rear } = body.panels;
	const frontX = getPanelOffset(front, z, depthM);
	return [
		[frontX, 0, z],
		[frontX, getPanelOffset(left, z, depthM), z],
		...getRearPillarArc(body, z, segmentCount, depthM),
		[getPanelOffset(rear, z, depthM), 0, z],
	];
};

const addRoof = (builder, body, edge, surface, isNear) => {
	const centerX = (edge[0][0] + edge[edge.length - 1][0]) / 2;
	const shrinkEdge = (insetM, yScale, z) => {
		const xScale = Math.max(0.2, 1 - insetM / (edge[0][0] - centerX));
		return edge.map(([x, y]) => [centerX + (x - centerX) * xScale, y * yScale, z]);
	};
	const ridge = shrinkEdge(0.5, 0.001, body.heightM);
	const shoulder = shrinkEdge(0.1, 0.88, body.heightM - 0.018);
	builder.addLoft(isNear ? [edge, shoulder, ridge] : [edge, ridge], surface);
};

const addPanelDecal = (builder, panel, outline, getSurface) => {
	const ordered = isWindingOutward(panel) ? outline : outline.slice().reverse();
	builder.addPolygon(
		ordered.map(([u, z]) => toCoordinates(getPanelPoint(panel, u, z))),
		ordered.map(([, z]) => getSurface(z)),
	);
};

const addGlass = (builder, opening, isNear) => {
	const corners = getWindowCorners(opening);
	const middleZ = (opening.bottom.z + opening.top.z) / 2;
	addPanelDecal(builder, opening.panel, isNear ? roundCorners(corners, 0.03, 1) : corners, (z) =>
		z < middleZ ? TRIM_SURFACES.glassBottom : TRIM_SURFACES.glassTop,
	);
};

const addWindowFrame = (builder, opening, surface) => {
	const outline = roundCorners(getWindowCorners(opening, 0.014), 0.035, 1);
	addPanelDecal(builder, opening.panel, outline, () => surface);
};

const addSideWindows = (builder, { body, isPanelVan }, surfaces, isNear) => {
	const { frontDoorL, rearDoorL, quarterL, cargoL } = body.windows;
	const rearmost = cargoL ?? quarterL;
	const extendToRear = (opening) => ({
		panel: opening.panel,
		bottom: { ...opening.bottom, min: rearmost.bottom.min },
		top: { ...opening.top, min: rearmost.top.min },
	});
	const openings = isPanelVan ? [frontDoorL] : [frontDoorL, rearDoorL, quarterL, cargoL];
	for (const opening of openings) if (opening) addGlass(builder, opening, isNear);
	if (!isNear) return;
	const framed = isPanelVan ? frontDoorL : extendToRear(frontDoorL);
	addWindowFrame(builder, framed, TRIM_SURFACES.plasticDecal);
	if (isPanelVan) addWindowFrame(builder, extendToRear(rearDoorL), surfaces.pressing);
};

const addRoofRail = (builder, body, edge) => {
	const y = edge[1][1] * 0.86;
	const [start, end] = [edge[1][0] - 0.25, edge[2][0] + 0.1].map((x) => [x, y, body.heightM]);
	builder.addCylinder(start, end, 0.024, TRIM_SURFACES.plastic, { sideCount: 4 });
};

/** Adds the left half of the pillars and the roof, with the side windows. */
export const addGreenhouse = (builder, options, surfaces) => {
	const { body } = options;
	const isNear = options.detail === "near";
	const [base, edge] = [body.beltZ, body.roofEdgeZ].map((z) =>
		getGreenhouseRing(body, z, isNear ? 3 : 1),
	);
	builder.addPolygon([base[0], base[1], edge[1], edge[0]], surfaces.paint);
	builder.addLoft([base.slice(1), edge.slice(1)], surfaces.paint);
	addRoof(builder, body, edge, surfaces.paint, isNear);
	addSideWindows(builder, options, surfaces, isNear);
	if (isNear && body.bodyStyle === "suv") addRoofRail(builder, body, edge);
};

/** Adds the windshield and the rear window, which span both halves. */
export const addEndWindows = (builder, { body, detail }) => {
	for (const opening of [body.windows.windshield, body.windows.rearWindow]) {
		addGlass(builder, opening, detail === "near");
		if (detail === "near") addWindowFrame(builder, opening, TRIM_SURFACES.plasticDecal);
	}
};
