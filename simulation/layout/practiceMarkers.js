import { toWorldPoint } from "../geometry/frames";
import { ROW_WIDTH_M } from "../parallelEntry";

const CORNER_SIGNS = [
	[-1, -1],
	[1, -1],
	[1, 1],
	[-1, 1],
];

/** At a curb without a painted box, the outer markers stand for the corners of the parked cars. */
const getMarkerBox = ({ siteType, spot, markings, roadSign }) =>
	siteType === "street" && !markings.some(({ role }) => role === "spotSideLine")
		? { ...spot, y: (roadSign * ROW_WIDTH_M) / 2, widthM: ROW_WIDTH_M }
		: spot;

/**
 * Returns the `box` that four markers make of the spot of `layout` in an empty lot, and their `points`.
 * The first two are a length apart, and the second and third a width.
 */
export const getPracticeMarkers = (layout) => {
	const box = getMarkerBox(layout);
	const points = CORNER_SIGNS.map(([xSign, ySign]) =>
		toWorldPoint(box, { x: (xSign * box.lengthM) / 2, y: (ySign * box.widthM) / 2 }),
	);
	return { box, points };
};
