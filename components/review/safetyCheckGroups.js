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

const MISSED_MARKER = { label: "×", color: "pivot", legendKey: "safety.review.missedMarker" };

/** Returns one ReplayMarker for each moment with a missed check. */
export const getSafetyMarkers = ({ safetyChecks }) =>
	groupSafetyChecks(safetyChecks, "pathIndex")
		.filter(({ moment }) => !moment.isMade)
		.map(({ moment }) => ({ pathIndex: moment.pathIndex, ...MISSED_MARKER }));
