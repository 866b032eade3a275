/** Groups the checks that agree in `field`. A group's `moment` is its first miss, or else its first check. */
export const groupSafetyChecks = (safetyChecks, field) =>
	[...new Set(safetyChecks.map((check) => check[field]))].map((value) => {
		const checks = safetyChecks.filter((check) => check[field] === value);
		return {
			moment: checks.find(({ isMade }) => !isMade) ?? checks[0],
			madeCount: checks.filter(({ isMade }) => isMade).length,
			dueCount: checks.length,
		};
	});

const MADE_MARKER = { label: "✓", color: "idealPath", legendKey: "safety.review.madeMarker" };
const MISSED_MARKER = { label: "×", color: "pivot", legendKey: "safety.review.missedMarker" };

/** Returns one ReplayMarker for each moment. A miss comes first, in case there are too many to show. */
export const getSafetyMarkers = ({ safetyChecks }) =>
	groupSafetyChecks(safetyChecks, "pathIndex")
		.map(({ moment }) => moment)
		.sort((first, second) => first.isMade - second.isMade)
		.map(({ pathIndex, isMade }) => ({ pathIndex, ...(isMade ? MADE_MARKER : MISSED_MARKER) }));
