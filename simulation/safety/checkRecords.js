import { mirrorName } from "../maneuvers";

/**
 * @typedef {object} SafetyCheckRecord For a spot on the right. Its name is `safety.check.<id>`.
 * @property {"mirror" | "signal" | "head"} checkType
 * @property {string} observation The key of its sentence in `lesson.observation`.
 * @property {string[]} [gazes] The looks that it takes, in the order in which they are taught.
 * @property {"left" | "right"} [signal]
 * @property {boolean} [isUntimed] A look counts anywhere on the stretch, however long that takes.
 */

const ALL_AROUND_GAZES = ["shoulderL", "shoulderR", "rearWindow"];

/** @type {Record<string, SafetyCheckRecord>} */
export const SAFETY_CHECKS = {
	approachMirrors: {
		checkType: "mirror",
		observation: "approach",
		gazes: ["interior", "mirrorR"],
		isUntimed: true,
	},
	approachSignal: { checkType: "signal", observation: "approach", signal: "right" },
	allAround: { checkType: "head", observation: "allAround", gazes: ALL_AROUND_GAZES },
	noseSwing: { checkType: "head", observation: "noseSwing", gazes: ["shoulderL"] },
	blindSpot: { checkType: "head", observation: "blindSpot", gazes: ["shoulderR"] },
	lookBack: {
		checkType: "head",
		observation: "behind",
		gazes: ["rearWindow"],
		isUntimed: true,
	},
	exitMirrors: { checkType: "mirror", observation: "moveOff", gazes: ["interior", "mirrorL"] },
	exitSignal: { checkType: "signal", observation: "moveOff", signal: "left" },
	exitShoulder: { checkType: "head", observation: "moveOff", gazes: ["shoulderL"] },
	bayExitLook: { checkType: "head", observation: "leaveBay", gazes: ALL_AROUND_GAZES },
	bayExitSignal: { checkType: "signal", observation: "leaveBay", signal: "right" },
};

/** Returns `step` without an observation that a check replaces, for a coach that names the checks. */
export const omitCheckObservation = (step) =>
	Object.values(SAFETY_CHECKS).some(({ observation }) => observation === step.observation)
		? { ...step, observation: null }
		: step;

/** @typedef {{ checkId: string, gaze?: string, signal?: "left" | "right" }} CheckAction */

/** @returns {CheckAction[]} What the driver does for `checkId` on the side of `layout`. */
export const listCheckActions = (checkId, { roadSign }) => {
	const { gazes, signal } = SAFETY_CHECKS[checkId];
	const toSide = (name) => (roadSign < 0 ? mirrorName(name) : name);
	return signal
		? [{ checkId, signal: toSide(signal) }]
		: gazes.map((gaze) => ({ checkId, gaze: toSide(gaze) }));
};
