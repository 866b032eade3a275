import {
	getPanelOffset,
	getPanelPoint,
	REAR_PILLAR_RADII_M,
} from "../../simulation/body/greenhouse";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { roundCorners } from "../geometry";
import { getWindowCorners, isWindingOutward, mapToPanel, toCoordinates } from "./panelShapes";
import { TRIM_SURFACES } from "./surfaces";

const ROOF_ARCH_M = 0.04;
const ARCH_FRACTIONS = [0.18, 0.45, 0.75];

/** How far the side glass rises and draws in at its rear end, seen from outside. */
const GLASS_TAPERS_M = {
	hatchback: { rise: 0.11, inset: 0.3 },
	sedan: { rise: 0.05, inset: 0.12 },
	suv: { rise: 0.12, inset: 0.2 },
	van: { rise: 0.05, inset: 0.1 },
	pickup: { rise: 0.02, inset: 0.02 },
};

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

/** Returns how far the roof's side edge arches above `body.roofEdgeZ` at `x`. */
const getArchRiseM = ({ panels, roofEdgeZ }, x) => {
	const frontX = getPanelOffset(panels.front, roofEdgeZ);
	const rearX = getPanelOffset(panels.rear, roofEdgeZ) + REAR_PILLAR_RADII_M.x;
	const fraction = clamp((frontX - x) / (frontX - rearX), 0, 1);
	return ROOF_ARCH_M * Math.sin(Math.PI * fraction ** 0.75);
};

/** Returns `ring` with more points along the side panel, each at the height `getZ(x)`. */
const subdivideSide = (body, ring, getZ) => {
	const sidePoints = ARCH_FRACTIONS.map((fraction) => {
		const x = interpolate(ring[1][0], ring[2][0], fraction);
		return toCoordinates(getPanelPoint(body.panels.left, x, getZ(x)));
	});
	return [ring[0], ring[1], ...sidePoints, ...ring.slice(2)];
};

const addRoof = (builder, body, edge, surface, isNear) => {
	const centerX = (edge[0][0] + edge[edge.length - 1][0]) / 2;
	const domeM = body.heightM - body.roofEdgeZ - (isNear ? ROOF_ARCH_M : 0);
	const shrinkEdge = (insetM, yScale, riseM) => {
		const xScale = Math.max(0.2, 1 - insetM / (edge[0][0] - centerX));
		return edge.map(([x, y, z]) => [centerX + (x - centerX) * xScale, y * yScale, z + riseM]);
	};
	const ridge = shrinkEdge(0.25, 0, domeM);
	builder.addLoft(
		isNear ? [edge, shrinkEdge(0.09, 0.88, domeM * 0.7), ridge] : [edge, ridge],
		surface,
	);
};

const addPanelDecal = (builder, panel, outline, getSurface) => {
	const ordered = isWindingOutward(panel) ? outline : outline.slice().reverse();
	builder.addPolygon(
		mapToPanel(panel, ordered),
		ordered.map((point) => getSurface(point[1])),
	);
};

const addGlass = (builder, opening, corners, isNear) => {
	const middleZ = (opening.bottom.z + opening.top.z) / 2;
	addPanelDecal(builder, opening.panel, isNear ? roundCorners(corners, 0.025, 1) : corners, (z) =>
		z < middleZ ? TRIM_SURFACES.glassBottom : TRIM_SURFACES.glassTop,
	);
};

/** Returns the corners of a side window from outside, where it follows the roof and tapers. */
const getStyledCorners = (body, opening, isRearmost, marginM) => {
	const { rise, inset } = GLASS_TAPERS_M[body.bodyStyle];
	const corners = getWindowCorners(opening, marginM);
	if (isRearmost) {
		corners[0][0] += Math.min(inset, 0.45 * (opening.bottom.max - opening.bottom.min));
		corners[3][0] += Math.min(0.7 * inset, 0.6 * (opening.top.max - opening.top.min));
	}
	return corners.map(([x, z], index) => {
		const rearFraction = (body.cowlX - x) / (body.cowlX - body.deckX);
		return [x, index < 2 ? z + 1.5 * rise * rearFraction ** 4 : z + getArchRiseM(body, x) - 0.02];
	});
};

const addSideWindows = (builder, { body, isPanelVan }, surfaces, isNear) => {
	const { frontDoorL, rearDoorL, quarterL, cargoL } = body.windows;
	const openings = [frontDoorL, rearDoorL, quarterL, cargoL].filter(Boolean);
	const getCorners = (opening, marginM) =>
		getStyledCorners(body, opening, opening === openings[openings.length - 1], marginM);
	const addDecal = (corners, surface) =>
		addPanelDecal(builder, body.panels.left, corners, () => surface);

	openings.forEach((opening, index) => {
		if (isPanelVan && index > 0) {
			addDecal(getCorners(opening, 0), surfaces.pressing);
			return;
		}
		addGlass(builder, opening, getCorners(opening, 0), isNear);
		if (!isNear) return;
		const frame = getCorners(opening, 0.014);
		if (index > 0) {
			// The frame reaches to the previous one and blacks out the pillar between them.
			const previousFrame = getCorners(openings[index - 1], 0.014);
			frame.splice(1, 2, previousFrame[0], previousFrame[3]);
		}
		addDecal(frame, TRIM_SURFACES.plasticDecal);
	});
};

const addRoofRail = (builder, edge) => {
	const points = edge
		.slice(2, 6)
		.map(([x, y, z], index) => [x + 0.08, y * 0.9, z + (index % 3 ? 0.055 : 0.025)]);
	for (let index = 1; index < points.length; index++) {
		builder.addCylinder(points[index - 1], points[index], 0.02, TRIM_SURFACES.plastic, {
			sideCount: 3,
			capSurface: null,
		});
	}
};

const addSpoiler = (builder, edge, surface) => {
	const root = edge.slice(-5);
	const tipX = root[4][0] - 0.13;
	const tip = root.map(([x, y, z], index) => [index ? Math.max(tipX, x - 0.17) : x, y, z - 0.012]);
	const top = root.map(([x, y, z]) => [x + 0.09, y * 0.88, z + 0.032]);
	builder.addLoft([root, tip], TRIM_SURFACES.plastic);
	builder.addLoft([tip, top], surface);
};

/** Adds the left half of the pillars and the roof, with the side windows. */
export const addGreenhouse = (builder, options, surfaces) => {
	const { body } = options;
	const isNear = options.detail === "near";
	let base = getGreenhouseRing(body, body.beltZ, isNear ? 3 : 1);
	let edge = getGreenhouseRing(body, body.roofEdgeZ, isNear ? 3 : 1);
	if (isNear) {
		base = subdivideSide(body, base, () => body.beltZ);
		edge = subdivideSide(body, edge, (x) => body.roofEdgeZ + getArchRiseM(body, x));
	}
	builder.addPolygon([base[0], base[1], edge[1], edge[0]], surfaces.paint);
	builder.addLoft([base.slice(1), edge.slice(1)], surfaces.paint);
	addRoof(builder, body, edge, surfaces.paint, isNear);
	addSideWindows(builder, options, surfaces, isNear);
	if (!isNear) return;
	if (body.bodyStyle === "suv") addRoofRail(builder, edge);
	if (body.rearRake > 0.3 && body.bodyStyle !== "sedan") addSpoiler(builder, edge, surfaces.paint);
};

/** Adds the windshield and the rear window, which span both halves. */
export const addEndWindows = (builder, { body, detail }) => {
	for (const opening of [body.windows.windshield, body.windows.rearWindow]) {
		addGlass(builder, opening, getWindowCorners(opening), detail === "near");
		if (detail !== "near") continue;
		const frame = roundCorners(getWindowCorners(opening, 0.016), 0.03, 1);
		addPanelDecal(builder, opening.panel, frame, () => TRIM_SURFACES.plasticDecal);
	}
};
