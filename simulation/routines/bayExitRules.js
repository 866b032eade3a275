import { toRadians } from "../geometry/angles";
import { MEASURES_M } from "../referencePoints/measures";
import {
	createAngleCue,
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	PARALLEL_CUE,
} from "./rules";

const { handWidth, shoeLength, doorWidth } = MEASURES_M;

export const MIN_ROW_GAP_M = MEASURES_M.handLength;
const SIDESTEP_RAD = toRadians(25);

/** Moves a car that is parallel, but close to the ends of the bays' lines, out into the aisle. */
const createSidestepRules = (gapM) => {
	const fix = { fixId: "closeToBays" };
	return {
		checkAisle: {
			getNext: ({ vehicle }, pose, { estimateM }) =>
				estimateM(pose.y - vehicle.widthM / 2) < MIN_ROW_GAP_M ? "leaveRow" : "driveOn",
		},
		leaveRow: createRule("leaveRow", 1, FULL_LEFT, {
			...fix,
			cue: createAngleCue(SIDESTEP_RAD),
			stops: [createStop("oppositeCurb", doorWidth, "rejoinAisle")],
			next: "rejoinAisle",
		}),
		rejoinAisle: createRule("straighten", 1, FULL_RIGHT, {
			...fix,
			cue: PARALLEL_CUE,
			stops: [createStop("oppositeCurb", gapM, "checkAisle")],
			next: "checkAisle",
		}),
	};
};

/**
 * Returns the rules for leaving a bay in `direction`. With `hasLookStop`, the car stops once before its
 * turning point. With `hasPause`, the first arc ends on its own cue and the other gear finishes the turn.
 */
export const createBayExitRules = (direction, { gapM, hasLookStop, hasPause }) => {
	const signal = "right";
	const isReversing = direction < 0;
	const turnPointKey = isReversing ? "freeNose" : "freeFlank";
	const turnStops = [
		createStop("neighbors", Math.min(gapM, MEASURES_M.handLength), "clearNeighbor"),
		createStop("oppositeCurb", gapM, "changeLock"),
	];
	const straightStops = [createStop("oppositeCurb", gapM, "changeLock")];
	return {
		creepOut: createRule("creepOut", direction, 0, {
			signal,
			observation: "leaveBay",
			next: "findTurn",
		}),
		findTurn: createRule(hasLookStop ? turnPointKey : "creepToTurn", direction, 0, {
			signal,
			isTurn: true,
			observation: hasLookStop ? "crossTraffic" : "leaveBay",
			stops: straightStops,
			next: "turnOut",
		}),
		turnOut: createRule(isReversing ? "swingTailOut" : "turnIntoAisle", direction, FULL_RIGHT, {
			signal,
			isTurn: true,
			observation: isReversing ? "noseAtNeighbor" : "flankAtNeighbor",
			cue: PARALLEL_CUE,
			stops: turnStops,
			next: hasPause ? "changeLock" : "checkAisle",
		}),
		changeLock: createRule(isReversing ? "joinAisle" : "correct", -direction, FULL_LEFT, {
			// Reversing until parallel would bring the car back against the row.
			...(isReversing
				? { cue: PARALLEL_CUE, next: "checkAisle" }
				: { cue: createRollCue(doorWidth), next: "resumeTurn" }),
			stops: [
				createStop("neighbors", gapM, "resumeTurn"),
				createStop("oppositeCurb", handWidth, "resumeTurn"),
			],
		}),
		resumeTurn: createRule(isReversing ? "correct" : "straighten", direction, FULL_RIGHT, {
			cue: PARALLEL_CUE,
			stops: turnStops,
			next: "checkAisle",
		}),
		clearNeighbor: createRule("clearNeighbor", direction, 0, {
			fixId: "neighborClose",
			cue: createRollCue(shoeLength),
			stops: [...straightStops, createStop("neighbors", MEASURES_M.threeFingers, "changeLock")],
			next: "turnOut",
		}),
		...createSidestepRules(gapM),
		driveOn: createRule("followAisle", 1, 0, { cue: createRollCue(1) }),
	};
};
