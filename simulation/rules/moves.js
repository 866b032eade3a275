/** A run in one direction that is shorter than this is not a move. */
export const MIN_ENGAGEMENT_M = 0.1;

const BASE_MOVE_COUNTS = { three: 3, two: 2 };

const getBaseMoveCount = (maneuver) => BASE_MOVE_COUNTS[maneuver.moves] ?? 1;

/** Returns 1 for a maneuver that enters forward and -1 for one that enters in reverse. */
export const getEntryDirection = (maneuver) => (maneuver.entry === "reverse" ? -1 : 1);

/** Returns the signed length of each run of `segments` in one direction. */
const getEngagementsM = (segments) => {
	const engagementsM = [];
	for (const { distanceM } of segments) {
		if (engagementsM.at(-1) * distanceM > 0) engagementsM[engagementsM.length - 1] += distanceM;
		else if (distanceM !== 0) engagementsM.push(distanceM);
	}
	return engagementsM;
};

/** Counts the returns to the entry direction after the first entry. */
export const countCorrections = (maneuver, segments) => {
	const entryDirection = getEntryDirection(maneuver);
	const directions = getEngagementsM(segments)
		.filter((distanceM) => Math.abs(distanceM) >= MIN_ENGAGEMENT_M)
		.map(Math.sign);
	const entryCount = directions.filter(
		(direction, index) => direction === entryDirection && directions[index - 1] !== direction,
	).length;
	return Math.max(0, entryCount - 1);
};

export const countMoves = (maneuver, segments) =>
	getBaseMoveCount(maneuver) + countCorrections(maneuver, segments);
