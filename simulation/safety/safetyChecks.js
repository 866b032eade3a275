import { roundToDigits } from "../geometry/scalars";
import { listCheckActions, SAFETY_CHECKS } from "./checkRecords";
import { listDueChecks } from "./dueChecks";

/**
 * @typedef {object} SafetyCheck A signal or a look that a drive called for. An id can recur.
 * @property {string} id A key of SAFETY_CHECKS.
 * @property {boolean} isMade
 * @property {number} timeS When it was due.
 * @property {number} pathIndex Where it was due.
 * @property {number | null} [leadS] For how long the signal had been on by then; null if it was not.
 */

/** An older look says nothing about the traffic now. In Guided, the coach's talk takes that long. */
const MAX_LOOK_AGE_S = 15;
const OPEN_END = { timeS: Infinity, pathIndex: Infinity };

/** Returns the looks that lasted long enough, each with the event at which it `end`ed. */
const listLooks = (events) =>
	events
		.filter(({ eventType }) => eventType === "lookCounted" || eventType === "gazeChanged")
		.map((event, index, gazeEvents) => ({ ...event, end: gazeEvents[index + 1] ?? OPEN_END }))
		.filter(({ eventType }) => eventType === "lookCounted");

const getSignalLeadS = (events, signal, dueTimeS) => {
	const change = events.findLast(
		({ eventType, timeS }) => eventType === "signalChanged" && timeS <= dueTimeS,
	);
	return change?.signal === signal ? roundToDigits(dueTimeS - change.timeS, 1) : null;
};

/** Returns the first CheckAction of `dueCheck` that `drive` lacks, or undefined. */
export const findMissingAction = ({ layout, level, trace, events }, dueCheck) => {
	const { isUntimed } = SAFETY_CHECKS[dueCheck.id];
	const dueTimeS = trace[dueCheck.lastIndex].timeS;
	const earliestTimeS = isUntimed || level === "guided" ? 0 : dueTimeS - MAX_LOOK_AGE_S;
	const gazes = listLooks(events)
		.filter(({ timeS }) => timeS <= dueTimeS)
		.filter(({ end }) => end.pathIndex >= dueCheck.firstIndex && end.timeS >= earliestTimeS)
		.map(({ gaze }) => gaze);

	return listCheckActions(dueCheck.id, layout).find(({ gaze, signal }) =>
		gaze
			? !gazes.includes(gaze)
			: (getSignalLeadS(events, signal, dueTimeS) ?? -1) < (layout.minSignalLeadS ?? 0),
	);
};

/**
 * @param {import("../rules/criteria").Drive} drive Its layout may have a `minSignalLeadS`.
 * @returns {SafetyCheck[]} In the order of their moments.
 */
export const listSafetyChecks = (drive) =>
	listDueChecks(drive.layout, drive.trace).map((dueCheck) => {
		const { id, pathIndex } = dueCheck;
		const { timeS } = drive.trace[pathIndex];
		const [{ signal }] = listCheckActions(id, drive.layout);
		return {
			id,
			isMade: !findMissingAction(drive, dueCheck),
			timeS: roundToDigits(timeS, 2),
			pathIndex,
			...(signal && { leadS: getSignalLeadS(drive.events, signal, timeS) }),
		};
	});
