/**
 * @typedef {object} AttemptEvent Also has the fields of its type.
 * @property {string} eventType docs/attempts.md lists them.
 * @property {number} timeS Simulation time.
 * @property {number} pathIndex The sample of the trace at which the car was.
 */
import { roundToDigits } from "../geometry/scalars";

/** A change of one of these fields of `input` is logged as `<field>Changed`, with the new value. */
const LOGGED_INPUT_FIELDS = ["gear", "gaze", "signal"];

/** Returns the log of an attempt's discrete events. Unlike `trace`, it also grows at a standstill. */
export const createEventLog = (state, trace, input) => {
	/** @type {AttemptEvent[]} */
	const events = [];
	const loggedInput = { ...input };

	const logEvent = (eventType, fields) => {
		const timeS = roundToDigits(state.timeS, 2);
		events.push({ eventType, timeS, pathIndex: trace.length - 1, ...fields });
		return events.at(-1);
	};

	const logInputChange = (field) => {
		if (input[field] === loggedInput[field]) return;
		loggedInput[field] = input[field];
		logEvent(`${field}Changed`, { [field]: input[field] });
	};

	return { events, logEvent, logInputChanges: () => LOGGED_INPUT_FIELDS.forEach(logInputChange) };
};
