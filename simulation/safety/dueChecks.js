// Finds the moments that call for a check from the path alone. A run is a stretch of the trace in one
// direction: the car stands at `startIndex`, has moved off at `moveOffIndex` and stops at `endIndex`.
import { normalizeAngle, toRadians } from "../geometry/angles";
import { findMinimum } from "../search";
import { MAX_STEER_RAD } from "../vehicle";

/**
 * @typedef {object} DueCheck
 * @property {string} id A key of SAFETY_CHECKS.
 * @property {number} pathIndex Its moment.
 * @property {number} firstIndex A look that ended before this sample was too early.
 * @property {number} lastIndex A look or a signal after this sample is too late.
 * @property {boolean} [isApproach]
 */

const MOVE_OFF_M = 0.1;
/** Changing the side gap takes less than this angle to the road. */
const ENTRY_HEADING_RAD = toRadians(20);
/** By this angle the nose has swung out by about 20 cm. */
const TURN_HEADING_RAD = toRadians(3);
const TURN_STEER_RAD = 0.4 * MAX_STEER_RAD;
/** A run that takes the car this far from the curb pulls out. */
const EXIT_OFFSET_M = 1;
/** How far the car may travel between a look and the moment that it is for. */
const LOOK_RANGES_M = { allAround: 1, bayExitLook: 1, noseSwing: 1.2, blindSpot: 3 };
/** A shorter reverse needs no look back of its own, and after a look all round a longer one does. */
const MIN_LOOK_BACK_RUN_M = 0.25;
const ALL_AROUND_RUN_M = 2;

const listRuns = (trace) => {
	const runs = [];
	let stretch = { direction: 0 };
	for (let index = 1; index < trace.length; index++) {
		const { distanceM } = trace[index];
		const direction = Math.sign(distanceM);
		if (direction !== stretch.direction) {
			const isResumed = runs.at(-1)?.direction === direction;
			stretch = isResumed
				? runs.at(-1)
				: { direction, startIndex: runs.at(-1)?.endIndex ?? 0, lengthM: 0 };
		}
		stretch.lengthM += Math.abs(distanceM);
		stretch.endIndex = index;
		if (stretch.lengthM >= MOVE_OFF_M && stretch !== runs.at(-1))
			runs.push(Object.assign(stretch, { moveOffIndex: index }));
	}
	return runs;
};

const createDueCheck = (id, firstIndex, lastIndex, pathIndex = lastIndex) => ({
	id,
	firstIndex,
	lastIndex,
	pathIndex,
});

const createLookCheck = (id, trace, pathIndex) => {
	let firstIndex = pathIndex;
	for (let rangeM = 0; firstIndex > 0 && rangeM < LOOK_RANGES_M[id]; firstIndex--)
		rangeM += Math.abs(trace[firstIndex].distanceM);
	return createDueCheck(id, firstIndex, pathIndex);
};

const getTurnRad = (from, to) => Math.abs(normalizeAngle(to.headingRad - from.headingRad));

const isInParkingRow = ({ roadSign, spot }, { y }) => roadSign * (y - spot.y) < spot.widthM / 2;

/** Returns the `run` in which the car leaves the approach with the `turnIndex` at which it steers in. */
const findEntry = (layout, trace, runs) => {
	const entryIndex = trace.findIndex(
		(pose) =>
			Math.abs(normalizeAngle(pose.headingRad)) > ENTRY_HEADING_RAD || isInParkingRow(layout, pose),
	);
	const run = runs.findLast(({ startIndex }) => startIndex < entryIndex);
	if (!run) return { approachRuns: entryIndex < 0 ? runs.slice(0, -1) : [] };

	let index = entryIndex;
	while (getTurnRad(trace[run.startIndex], trace[index - 1]) > TURN_HEADING_RAD) index--;
	// A car that has drifted off its line turns in only when the wheel does.
	const offset = trace
		.slice(index, entryIndex)
		.findIndex(({ steerRad }) => Math.abs(steerRad) > TURN_STEER_RAD);
	const approachRuns = runs.slice(0, runs.indexOf(run));
	return { approachRuns, run, turnIndex: index + Math.max(0, offset) };
};

/** The approach ends where the car turns in nose first, or else stops in order to reverse. */
const listEntryChecks = (trace, { approachRuns, run, turnIndex }) => {
	const isNoseFirst = run?.direction > 0;
	const longestRun = findMinimum(approachRuns, ({ direction, lengthM }) =>
		direction > 0 ? -lengthM : Infinity,
	);
	const endIndex = isNoseFirst ? turnIndex : longestRun?.endIndex;
	const approachIds = endIndex ? ["approachMirrors", "approachSignal"] : [];
	return [
		...approachIds.map((id) => ({ ...createDueCheck(id, 0, endIndex), isApproach: true })),
		...(run ? [createLookCheck(isNoseFirst ? "blindSpot" : "noseSwing", trace, turnIndex)] : []),
	];
};

const listReversingChecks = (trace, runs, entryRun, bayExitRun) =>
	runs
		.filter(({ direction }) => direction < 0)
		.flatMap((run, runIndex) => {
			const { startIndex, moveOffIndex, endIndex, lengthM } = run;
			const middleIndex = Math.ceil((startIndex + endIndex) / 2);
			const listLookBack = (minRunM, firstIndex) =>
				lengthM > minRunM ? [createDueCheck("lookBack", firstIndex, endIndex, middleIndex)] : [];
			if (runIndex > 0 && run !== entryRun) return listLookBack(MIN_LOOK_BACK_RUN_M, startIndex);
			// A correction is one step, so its look back is taught, and counts, before the car moves.
			const isCorrection = startIndex >= (entryRun ?? bayExitRun)?.endIndex;
			return [
				...(run === bayExitRun ? [] : [createLookCheck("allAround", trace, moveOffIndex)]),
				...listLookBack(ALL_AROUND_RUN_M, isCorrection ? startIndex : moveOffIndex + 1),
			];
		});

/** Working out of a tight spot calls for them twice: as the nose first swings, and on leaving. */
const listExitChecks = (layout, trace, runs) => {
	if (layout.siteType !== "street") return [];
	const forwardRuns = runs.filter(
		({ direction, startIndex }) => direction > 0 && isInParkingRow(layout, trace[startIndex]),
	);
	const isSwing = ({ startIndex, endIndex }) =>
		getTurnRad(trace[startIndex], trace[endIndex]) > TURN_HEADING_RAD;
	const isExit = ({ startIndex, endIndex }) =>
		layout.roadSign * (trace[endIndex].y - trace[startIndex].y) > EXIT_OFFSET_M;
	const firstSwing = layout.maneuver.hasApproach ? null : forwardRuns.find(isSwing);

	return forwardRuns
		.filter((run) => run === firstSwing || isExit(run))
		.flatMap(({ startIndex, moveOffIndex }) =>
			["exitMirrors", "exitSignal", "exitShoulder"].map((id) =>
				createDueCheck(id, startIndex, moveOffIndex),
			),
		);
};

const listBayExitChecks = (trace, { startIndex, moveOffIndex }) => [
	createLookCheck("bayExitLook", trace, moveOffIndex),
	createDueCheck("bayExitSignal", startIndex, moveOffIndex),
];

/** @returns {DueCheck[]} The checks that driving `trace` calls for, in the order of their moments. */
export const listDueChecks = (layout, trace) => {
	const runs = listRuns(trace);
	const entry = layout.maneuver.hasApproach ? findEntry(layout, trace, runs) : null;
	const bayExitRun = !entry && layout.siteType === "lot" ? runs[0] : null;
	return [
		...(bayExitRun ? listBayExitChecks(trace, bayExitRun) : []),
		...(entry ? listEntryChecks(trace, entry) : []),
		...listReversingChecks(trace, runs, entry?.run, bayExitRun),
		...listExitChecks(layout, trace, runs),
	].sort((first, second) => first.pathIndex - second.pathIndex);
};
