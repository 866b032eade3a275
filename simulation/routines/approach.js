import { getInnerCorners } from "../geometry/boxes";
import { getEndGapM } from "../rules/passLimits";
import { findMinimum } from "../search";
import { createRollCue, createRule } from "./rules";

/** The cost of a side gap that is 1 m from the one that is easiest to state. */
const SIDE_GAP_COST = 4;
/** Between the gaps at each end of a medium and a roomy spot. */
const MIN_LONG_END_GAP_M = 0.8;

export const isLongSpot = (layout) => getEndGapM(layout) >= MIN_LONG_END_GAP_M;

/** Returns the center and the radius of the rounded corner that a path on a street goes around. */
export const getPassedCorner = ({ layout: { maneuver, spot }, features }) => {
	const endSign = maneuver.passedEnd === "front" ? 1 : -1;
	const { obstacle } =
		features.get(endSign > 0 ? "frontNeighbor.rearCorner" : "rearNeighbor.frontCorner") ?? {};
	// At an open end the path goes around the corner of the spot itself.
	if (!obstacle) {
		return {
			x: spot.x + (endSign * spot.lengthM) / 2,
			y: spot.widthM,
			radiusM: 0,
		};
	}
	const { x, y } = findMinimum(
		getInnerCorners(obstacle),
		(corner) => endSign * corner.x - corner.y,
	);
	return { x, y, radiusM: obstacle.cornerRadiusM };
};

/** Returns the start fields of a template whose approach begins at `x` and runs along `edgeY`. */
export const createStarts = (
	{ vehicle },
	{ x, edgeY },
	sideGapsM,
	nominalGapM,
	gapCost = SIDE_GAP_COST,
) => ({
	getStartPose: (sideGapM) => ({ x, y: edgeY + sideGapM + vehicle.widthM / 2, headingRad: 0 }),
	sideGaps: sideGapsM
		.map((sideGapM) => ({ sideGapM, cost: gapCost * (sideGapM - nominalGapM) ** 2 }))
		.sort((first, second) => first.cost - second.cost),
});

/** Returns the rule for a driver who has stopped short of the point that they should reverse to. */
export const createFurtherRule = (next) =>
	createRule("pullFurther", 1, 0, { fixId: "shortStop", cue: createRollCue(1), next });
