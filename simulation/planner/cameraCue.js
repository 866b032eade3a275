import { getGuidelines } from "../aids/guidelines";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { interpolate } from "../geometry/scalars";
import { findMinimum } from "../search";

/** The points of a guideline's bar that a caption can name, from its left end, easiest first. */
const BAR_POSITIONS = {
	barMiddle: 0.5,
	barEndL: 0,
	barEndR: 1,
	barThirdL: 1 / 3,
	barThirdR: 2 / 3,
};
/** An easier position wins where it is this much less exact. */
const POSITION_COST_M = 0.004;
/** Beyond the first distance the caption says "just before" or "just past". */
const MAX_EXACT_ERROR_M = 0.08;
const MAX_ERROR_M = 0.3;

/** Returns the point of the backup camera's guidelines that `line` reaches when `leg` ends, or null. */
export const findCameraCue = (vehicle, line, { rule, endPose }) => {
	const { left, right, marks } = getGuidelines(vehicle, rule.steerRad);
	const options = marks.flatMap(({ pointIndex }, barIndex) =>
		Object.entries(BAR_POSITIONS).map(([partId, fraction], rank) => {
			const getCoordinate = (axis) =>
				interpolate(left[pointIndex][axis], right[pointIndex][axis], fraction);
			const partPoint = { x: getCoordinate("x"), y: getCoordinate("y"), z: 0 };
			return {
				partId,
				barIndex,
				partPoint,
				rank,
				onLine: toLocalPoint(line, toWorldPoint(endPose, partPoint)),
			};
		}),
	);
	const { partId, barIndex, partPoint, onLine } = findMinimum(
		options,
		(option) => Math.abs(option.onLine.y) + POSITION_COST_M * option.rank,
	);
	if (Math.abs(onLine.y) > MAX_ERROR_M) return null;
	const isShort = onLine.y * toLocalPoint(line, endPose).y > 0;
	const timing = (Math.abs(onLine.y) <= MAX_EXACT_ERROR_M && "at") || (isShort ? "before" : "past");
	return {
		cueType: "guideline",
		timing,
		partId,
		barIndex,
		partPoint,
		featurePoint: toWorldPoint(line, { x: onLine.x, y: 0 }),
	};
};
