// Two sight lines meet the row of parked cars a fixed distance apart, so at a known side gap they
// measure a length.
import { getLayoutDriverView, isPointVisible } from "../body";
import { createRange } from "../geometry/scalars";
import { MEASURES_M } from "../referencePoints/measures";
import { getSightLines } from "../referencePoints/sightLines";
import { findMinimum } from "../search";
import { CORNER_RADIUS_M } from "../vehicle";

/**
 * @typedef {object} GapRule A gap that begins on the `start` mark fits if it reaches the `end` mark.
 * @property {GapMark} start
 * @property {GapMark} end
 * @property {number} sideGapM From the parked cars.
 * @property {number} lengthM The gap that ends exactly on the `end` mark.
 *
 * @typedef {object} GapMark
 * @property {string} featureId
 * @property {object} sightLine
 * @property {{ x, y, z }} corner Where the parked car's corner is on `sightLine`, in the car frame.
 */

/** The middle of a rounded corner is this far inside a car's end and its side. */
export const CORNER_INSET_M = CORNER_RADIUS_M * (1 - Math.SQRT1_2);

const START = {
	featureId: "rearNeighbor.frontCorner",
	z: 0.7,
	gazePattern: /^(shoulder|sideWindow)/,
};
const END = { featureId: "frontNeighbor.rearCorner", z: 0.88, gazePattern: /^windshield/ };
/** The rule's length exceeds the planner's minimum by about this much, and is never below it. */
const IDEAL_RESERVE_M = 0.15;
const SIDE_GAPS_M = createRange(0.6, 1.3, 0.1);
const SIDE_GAP_COST = 0.7;
const OFFSET_COST = 0.3;
/** The sills of a tall car hide a low corner, but not the part of the body above it. */
const UPPER_BODY_M = 0.4;
const UPPER_BODY_COST = 0.6;

/** @returns {GapRule} The rule for the car and the seat of `layout`. */
export const findGapRule = (layout, minLengthM) => {
	const { roadSign, vehicle } = layout;
	const view = getLayoutDriverView(layout);
	const sightLines = getSightLines(view).filter(
		({ onlyCueType, directionY }) => !onlyCueType && roadSign * directionY < 0,
	);
	const listMarks = ({ featureId, z, gazePattern }, sideGapM) =>
		sightLines.flatMap((sightLine) => {
			const { gaze, origin, directionX, directionY } = sightLine;
			const y = -roadSign * (vehicle.widthM / 2 + sideGapM + CORNER_INSET_M);
			const x = origin.x + ((y - origin.y) * directionX) / directionY;
			const corner = [
				{ x, y, z },
				{ x, y, z: z + UPPER_BODY_M },
			].find((point) => gazePattern.test(gaze) && isPointVisible(view, gaze, point));
			if (!corner) return [];
			const cost = (sightLine.offsetM ? OFFSET_COST : 0) + (corner.z > z ? UPPER_BODY_COST : 0);
			return { featureId, sightLine, corner, cost };
		});
	const rules = SIDE_GAPS_M.flatMap((sideGapM) => {
		const starts = listMarks(START, sideGapM);
		return listMarks(END, sideGapM).flatMap((end) =>
			starts.map((start) => ({
				start,
				end,
				sideGapM,
				lengthM: end.corner.x - start.corner.x - 2 * CORNER_INSET_M,
			})),
		);
	});

	return findMinimum(rules, ({ start, end, sideGapM, lengthM }) =>
		lengthM < minLengthM
			? Infinity
			: Math.abs(lengthM - minLengthM - IDEAL_RESERVE_M) +
				SIDE_GAP_COST * Math.abs(sideGapM - MEASURES_M.doorWidth) +
				start.cost +
				end.cost,
	);
};
