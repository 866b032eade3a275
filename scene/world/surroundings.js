import { STREET_LAMP_SPACING_M } from "../materials";
import { BEACH_FRONTAGE } from "./frontages/beach";
import { HOUSE_FRONTAGE, MARKET_FRONTAGE } from "./frontages/houses";
import { SHOP_FRONTAGE } from "./frontages/shops";
import { VILLA_FRONTAGE } from "./frontages/villas";
import {
	addCurb,
	addCurbStripes,
	addGroundStrips,
	addMarking,
	addRoadway,
	addManholes,
	addStreetMarkings,
	CURB_WIDTH_M,
} from "./ground";
import { addOuterRow, addRowEnds, OUTER_ROW_DEPTH_M } from "./parkingRows";
import { addParkingSign, addStreetLamp } from "./props/furniture";
import { getRowPositions, isInDetailRange } from "./scenery";

/*
 * A frontage is what stands behind one curb: { lampColor, strips, addBuildings, addTree,
 * addFurniture?, isOpen? }. It is built in a frame whose origin is on top of the curb, level with the
 * middle of the scenery, and whose y axis points away from the road.
 */

const HALF_LENGTH_M = 64;
/** A cross street separates the frontages from the buildings that close the view. */
const END_DISTANCE_M = 74;
const END_OVERLAP_M = 12;

/** The frontages behind curbs[0] and curbs[1]. A parking lot continues behind `outerRowIndex`. */
const SETTINGS = {
	downtown: { frontages: [SHOP_FRONTAGE, SHOP_FRONTAGE], outerRowIndex: 1 },
	residential: {
		frontages: [HOUSE_FRONTAGE, HOUSE_FRONTAGE],
		outerRowIndex: 1,
		outerRowFrontage: MARKET_FRONTAGE,
	},
	seaside: { frontages: [VILLA_FRONTAGE, BEACH_FRONTAGE], outerRowIndex: 0 },
};

const getCenterX = ({ bounds }) => (bounds.minX + bounds.maxX) / 2;

/** A lamp stands at the spot, and the lamps across the road are between those on its side. */
const getLampPhaseM = (curbIndex) => (curbIndex * STREET_LAMP_SPACING_M) / 2;

/** Returns the x and y of the center of one pool of light in each row of street lamps. */
export const getStreetLampRows = (layout) =>
	layout.curbs.flatMap((curb, index) => [getCenterX(layout) + getLampPhaseM(index), curb.y]);

const addSide = (scenery, layout, curbIndex) => {
	const { frontages, outerRowIndex, outerRowFrontage } = SETTINGS[layout.scenario.setting];
	const curb = layout.curbs[curbIndex];
	const hasOuterRow = layout.siteType === "lot" && curbIndex === outerRowIndex;
	const frontage = (hasOuterRow && outerRowFrontage) || frontages[curbIndex];
	const range = { minX: -HALF_LENGTH_M, maxX: HALF_LENGTH_M, aheadSign: -curb.roadSign };
	const lampPhaseM = getLampPhaseM(curbIndex);
	const addFrontage = (startY) => {
		addGroundStrips(scenery, startY, frontage.strips);
		frontage.addBuildings(scenery, range);
	};
	const frame = {
		x: getCenterX(layout),
		y: curb.y,
		z: curb.heightM,
		headingRad: curb.roadSign > 0 ? Math.PI : 0,
	};

	scenery.withFrame(frame, () => {
		addCurb(scenery, curb.heightM);
		if (curbIndex === 0 && curb.isHigh) addCurbStripes(scenery, curb.heightM);
		if (hasOuterRow) {
			addOuterRow(scenery, frontage);
			scenery.withFrame({ y: OUTER_ROW_DEPTH_M }, () => addFrontage(0));
		} else {
			addFrontage(CURB_WIDTH_M);
			frontage.addFurniture?.(scenery, range, lampPhaseM);
		}
		for (const x of getRowPositions(range, STREET_LAMP_SPACING_M, lampPhaseM)) {
			addStreetLamp(scenery, x, frontage.lampColor, isInDetailRange(x));
		}
		if (curbIndex === 0) addParkingSign(scenery, 14.7 * range.aheadSign);
	});
};

/** Closes the view along the road in `direction`, except toward an open frontage. */
const addEnd = (scenery, layout, direction) => {
	const { frontages } = SETTINGS[layout.scenario.setting];
	const { curbs, roadSign, siteType } = layout;
	const overlapM = END_OVERLAP_M + (siteType === "lot" ? OUTER_ROW_DEPTH_M : 0);
	const endXs = [
		curbs[0].y - roadSign * overlapM,
		curbs[1].y + (frontages[1].isOpen ? 0 : roadSign * overlapM),
	].map((y) => -direction * y);
	const frame = {
		x: getCenterX(layout) + direction * END_DISTANCE_M,
		headingRad: (-direction * Math.PI) / 2,
	};
	scenery.withFrame(frame, () =>
		frontages[0].addBuildings(scenery, {
			minX: Math.min(...endXs),
			maxX: Math.max(...endXs),
			isDistant: true,
		}),
	);
};

/** Adds the road with its markings and everything behind its curbs and beyond its bounds. */
export function* addSurroundings(scenery, layout) {
	const curbYs = layout.curbs.map((curb) => curb.y);
	addRoadway(scenery, Math.min(...curbYs), Math.max(...curbYs));
	addManholes(scenery, layout);
	layout.markings.forEach((marking) => addMarking(scenery, marking));
	if (layout.siteType === "street") {
		addStreetMarkings(scenery, layout, { minX: -HALF_LENGTH_M, maxX: HALF_LENGTH_M });
	} else {
		addRowEnds(scenery, layout, SETTINGS[layout.scenario.setting].frontages[0]);
	}
	for (const curbIndex of layout.curbs.keys()) {
		yield;
		addSide(scenery, layout, curbIndex);
	}
	yield;
	for (const direction of [-1, 1]) addEnd(scenery, layout, direction);
}
