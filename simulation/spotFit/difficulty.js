import { buildVehicleLayout } from "../layout";
import { hasFixture } from "../layout/parkingLot";

/**
 * "easy" promises that the simulated learner meets the goal of a roomy spot. "spacious" has as much
 * room without that promise: a very wide bay is hard to center in, and a post or a sign is a weaker
 * reference point than a car.
 */
export const DIFFICULTY_RANKS = { easy: 0, spacious: 0, moderate: 1, hard: 2 };

const MAX_MODERATE_CORRECTION_COUNT = 1;
const MIN_MODERATE_CLEARANCE_M = 0.095;
/** The margins of an easy bay, beyond the car's width and length. */
const EASY_BAY_MARGINS_M = { minWidth: 0.7, minWidthAtFixture: 0.85, maxWidth: 1, minLength: 0.6 };

const buildLessonLayout = ({ scenario, vehicle, seat }, spotSize) =>
	buildVehicleLayout({ ...scenario, customSpot: null, spotSize }, vehicle, seat);

const SITE_RATINGS = {
	street: {
		isSpacious: (layout) => layout.spot.lengthM >= buildLessonLayout(layout, "roomy").spot.lengthM,
		// Without the diagonal of three moves, the learner only just reaches the goal.
		isEasy: ({ ends, maneuver }) =>
			maneuver.moves !== "two" && Object.values(ends).every((endType) => endType === "car"),
	},
	lot: {
		isSpacious: (layout) => {
			const { scenario, spot, vehicle, roadWidthM } = layout;
			const { minWidth, minWidthAtFixture, minLength } = EASY_BAY_MARGINS_M;
			return (
				spot.widthM - vehicle.widthM >=
					(hasFixture(scenario.customSpot) ? minWidthAtFixture : minWidth) &&
				spot.lengthM - vehicle.lengthM >= minLength &&
				roadWidthM >= buildLessonLayout(layout, "medium").roadWidthM
			);
		},
		isEasy: ({ spot, vehicle }) => spot.widthM - vehicle.widthM <= EASY_BAY_MARGINS_M.maxWidth,
	},
};

/** Returns a key of DIFFICULTY_RANKS for the measured spot of `layout`. */
export const rateDifficulty = (layout, { correctionCount, clearanceM, areMirrorsFolded }) => {
	if (areMirrorsFolded || correctionCount > MAX_MODERATE_CORRECTION_COUNT) return "hard";
	const { isSpacious, isEasy } = SITE_RATINGS[layout.siteType];
	if (isSpacious(layout))
		return layout.maneuver.hasApproach && isEasy(layout) ? "easy" : "spacious";
	return clearanceM < MIN_MODERATE_CLEARANCE_M ? "hard" : "moderate";
};
