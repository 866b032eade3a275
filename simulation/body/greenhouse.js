import { clamp } from "../geometry/scalars";
import { CORNER_RADIUS_M } from "../vehicle";
import { COWL_CROWN_M } from "./lowerBody";
import { TOP_INSETS_M } from "./proportions";
import { createPoint } from "../geometry/vectors";
import { SIDES } from "./sides";

/*
 * The greenhouse is four flat panels. A point on a panel is (u, z), where u is x on a side panel
 * and y on the front and rear panels. Every window is a trapezoid cut into the outer skin, with a
 * slightly larger one cut into the trim that lies WALL_THICKNESS_M inside it.
 */

export const WALL_THICKNESS_M = 0.026;
export const TRIM_MARGIN_M = 0.012;
export const WINDOW_CORNER_M = 0.05;

/** The semi-axes of the rounded pillar between a side panel and the rear panel. */
export const REAR_PILLAR_RADII_M = {
	x: CORNER_RADIUS_M - TOP_INSETS_M.rear,
	y: CORNER_RADIUS_M - TOP_INSETS_M.side,
};

const B_PILLAR_WIDTH_M = 0.09;
const DIVIDER_WIDTH_M = 0.04;
const MAX_QUARTER_LENGTH_M = 0.7;
const MIN_CARGO_WINDOW_LENGTH_M = 0.55;

/** Returns the coordinate of `panel` along its `axis` at height `z`, `depthM` inside the skin. */
export const getPanelOffset = (panel, z, depthM = 0) =>
	panel.baseM - panel.outwardSign * (panel.rake * (z - panel.baseZ) + depthM);

export const getPanelPoint = (panel, u, z, depthM = 0) => {
	const offsetM = getPanelOffset(panel, z, depthM);
	return panel.axis === "x" ? createPoint(offsetM, u, z) : createPoint(u, offsetM, z);
};

/** Returns u on the `edge` ("min" or "max") of `opening` at height `z`. */
export const getWindowEdge = ({ bottom, slopes }, edge, z) =>
	bottom[edge] + slopes[edge] * (z - bottom.z);

const createPanels = (body) => {
	const createPanel = (axis, outwardSign, baseM, rake) => ({
		axis,
		outwardSign,
		baseM,
		baseZ: body.beltZ,
		rake,
	});
	const sideRake = (0.075 * body.widthM) / (body.roofEdgeZ - body.beltZ);
	return {
		front: createPanel("x", 1, body.cowlX, body.windshieldRake),
		rear: createPanel("x", -1, body.deckX, body.rearRake),
		left: createPanel("y", 1, body.cabinHalfWidthM, sideRake),
		right: createPanel("y", -1, -body.cabinHalfWidthM, sideRake),
	};
};

const createWindow = (panel, bottomZ, topZ, getRange) => {
	const createEdge = (z) => {
		const range = getRange(z);
		return { z, min: range[0], max: range[1] };
	};
	const bottom = createEdge(bottomZ);
	const top = createEdge(topZ);
	const heightM = topZ - bottomZ;
	const slopes = { min: (top.min - bottom.min) / heightM, max: (top.max - bottom.max) / heightM };
	return { panel, bottom, top, slopes };
};

/** Returns the `panels`, the `windows` by id and `rearDoorX`, the rear end of the rear doors. */
export const getGreenhouse = (body) => {
	const panels = createPanels(body);
	const { beltZ, bPillarX } = body;
	const bottomZ = beltZ + 0.015;
	const topZ = Math.min(body.roofEdgeZ - 0.035, beltZ + 0.66);

	const getFrontLimitX = (z) => getPanelOffset(panels.front, z) - 0.085;
	const getRearLimitX = (z) => getPanelOffset(panels.rear, z) + REAR_PILLAR_RADII_M.x + 0.025;
	const getRangeAcross = (marginM) => (z) => {
		const halfWidthM = getPanelOffset(panels.left, z) - marginM;
		return [-halfWidthM, halfWidthM];
	};

	const rearDoorLengthM = Math.min(0.95, 0.53 * (bPillarX - getRearLimitX(bottomZ)));
	const rearDoorX = clamp(
		bPillarX - rearDoorLengthM + body.deviations.rearDoorXM,
		getRearLimitX(topZ) + 0.1,
		bPillarX,
	);
	const quarterFrontX = rearDoorX - DIVIDER_WIDTH_M;
	const quarterRearX = quarterFrontX - MAX_QUARTER_LENGTH_M;
	const cargoFrontX = quarterRearX - 0.12;
	const hasCargoWindow = cargoFrontX - getRearLimitX(topZ) > MIN_CARGO_WINDOW_LENGTH_M;

	const windows = {
		windshield: createWindow(
			panels.front,
			beltZ + COWL_CROWN_M,
			topZ + 0.01,
			getRangeAcross(0.055),
		),
		rearWindow: createWindow(
			panels.rear,
			beltZ + 0.05,
			topZ - 0.01,
			getRangeAcross(REAR_PILLAR_RADII_M.y + 0.02),
		),
	};
	for (const { side, sideName } of SIDES) {
		const addWindow = (name, getRange) => {
			windows[name + side] = createWindow(panels[sideName], bottomZ, topZ, getRange);
		};
		addWindow("frontDoor", (z) => [bPillarX + B_PILLAR_WIDTH_M / 2, getFrontLimitX(z)]);
		addWindow("rearDoor", () => [rearDoorX, bPillarX - B_PILLAR_WIDTH_M / 2]);
		addWindow("quarter", (z) => [hasCargoWindow ? quarterRearX : getRearLimitX(z), quarterFrontX]);
		if (hasCargoWindow) addWindow("cargo", (z) => [getRearLimitX(z), cargoFrontX]);
	}
	return { panels, windows, rearDoorX };
};
