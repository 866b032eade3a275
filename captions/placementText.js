import { roundToMultiple } from "../simulation/geometry/scalars";
import { joinSentences } from "../utils/text";

const PACE_M = 0.75;

/** Returns `distanceM` in walking paces, to the nearest half, or null for less than half a pace. */
export const describePaces = (distanceM, { t }) => {
	const count = roundToMultiple(Math.abs(distanceM) / PACE_M, 0.5);
	return count > 0 ? t("findPoints.paces", { count }) : null;
};

/** Returns the `origin` of a Position and its two `runs` of the tape, each with its `text` and `paces`. */
export const describePosition = ({ tire, forwardM, outwardM }, format) => {
	const { t, formatLength } = format;
	const describeRun = (distanceM, directionNames) => ({
		text: t(`findPoints.run.${directionNames[Math.sign(distanceM) + 1]}`, {
			distance: formatLength(distanceM),
		}),
		paces: describePaces(distanceM, format),
	});
	return {
		origin: t(`findPoints.tire.${tire.x > 0 ? "front" : "rear"}${tire.y > 0 ? "L" : "R"}`),
		runs: [
			describeRun(forwardM, ["back", "level", "forward"]),
			describeRun(outwardM, ["inward", "inLine", "outward"]),
		],
	};
};

/** Returns where the object of `placement` stands, in one sentence for each position. */
export const summarizePlacement = ({ positions }, format) =>
	joinSentences(
		...positions
			.map((position) => describePosition(position, format))
			.map(({ origin, runs: [along, across] }) =>
				format.t("findPoints.summary", { origin, along: along.text, across: across.text }),
			),
	);
