import { CAR_PAINT_COLORS } from "../../vehicles";
import { addMarking } from "../ground";
import { addObstacles } from "../obstacles";
import { addDecorativeCar } from "../parkingRows";
import { createCycle, getRowPositions } from "../scenery";
import { addCeiling } from "./ceiling";
import { addFloor } from "./floor";
import { HALL_RANGE } from "./hall";
import { addBayNumber, addHallWall, addRampPortal, addWallFittings } from "./walls";

const OWN_BAY_NUMBER = 47;
const MAX_PORTAL_WIDTH_M = 4;
/** The distance from the practice area, and from an end wall, to the center of a decorative car. */
const DECORATION_MARGIN_M = 3.5;
const PILLAR = { obstacleType: "pillar", lengthM: 0.36, widthM: 0.36, cornerRadiusM: 0.04 };

/** Continues the row of bays to both ends of the hall, with cars and pillars beyond the bounds. */
const addBays = (scenery, { markings, bounds, spot, ceilingHeightM }, pitchM) => {
	const [line] = markings;
	for (const x of getRowPositions(HALL_RANGE, pitchM, line.x1)) {
		addMarking(scenery, { ...line, x1: x, x2: x + line.x2 - line.x1 });
	}
	const getPaintColor = createCycle(scenery.random, CAR_PAINT_COLORS);
	for (const [minX, maxX] of [
		[HALL_RANGE.minX, bounds.minX],
		[bounds.maxX, HALL_RANGE.maxX],
	]) {
		const range = { minX: minX + DECORATION_MARGIN_M, maxX: maxX - DECORATION_MARGIN_M };
		getRowPositions(range, pitchM, spot.x).forEach((x, index) => {
			const placement = { x, y: spot.y, headingRad: spot.headingRad };
			if (index === 1) {
				addObstacles(scenery, [
					{ ...PILLAR, ...placement, y: 0.4 * spot.y, heightM: ceilingHeightM },
				]);
			} else {
				addDecorativeCar(scenery, placement, getPaintColor());
			}
		});
	}
};

const addWalls = (scenery, { curbs, markings, roadSign, ceilingHeightM }, pitchM) => {
	const addWall = (frame, addDetails) =>
		scenery.withFrame(frame, () => {
			addHallWall(scenery, ceilingHeightM);
			addDetails();
		});
	const getCurbFrame = (curb) => ({ y: curb.y, headingRad: curb.roadSign > 0 ? Math.PI : 0 });

	const ownBayX = markings[0].x2 - markings[0].x1;
	addWall(getCurbFrame(curbs[0]), () => {
		for (const x of getRowPositions(HALL_RANGE, pitchM, ownBayX)) {
			addBayNumber(scenery, -roadSign * x, OWN_BAY_NUMBER + Math.round((x - ownBayX) / pitchM));
		}
	});
	addWall(getCurbFrame(curbs[1]), () =>
		addWallFittings(scenery, ceilingHeightM, roadSign > 0 ? "→" : "←"),
	);
	const portalWidthM = Math.min(MAX_PORTAL_WIDTH_M, 0.7 * Math.abs(curbs[1].y));
	for (const x of [HALL_RANGE.minX, HALL_RANGE.maxX]) {
		addWall({ x, y: curbs[1].y / 2, headingRad: (-Math.sign(x) * Math.PI) / 2 }, () =>
			addRampPortal(scenery, portalWidthM, ceilingHeightM),
		);
	}
};

/** Adds the closed hall around the bays of `layout`, whose curbs are its long walls. */
export function* addGarage(scenery, layout) {
	const { curbs, markings, roadSign, ceilingHeightM: heightM } = layout;
	const section = { depthM: Math.abs(curbs[0].y), aisleM: Math.abs(curbs[1].y), heightM };
	scenery.withFrame({ ySign: roadSign }, () => {
		addFloor(scenery, section);
		addCeiling(scenery, section);
	});
	const pitchM = markings[1].x1 - markings[0].x1;
	addBays(scenery, layout, pitchM);
	yield;
	addWalls(scenery, layout, pitchM);
}
