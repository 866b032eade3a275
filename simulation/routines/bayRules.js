import { toRadians } from "../geometry/angles";
import { memoize } from "../memoize";
import { MEASURES_M } from "../referencePoints/measures";
import { measurePose } from "../rules/passLimits";
import { createMirrorCue } from "./cueOptions";
import {
	createAngleCue,
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	PARALLEL_CUE,
	RESTART,
} from "./rules";

/** Nose first, the hood hides both lines, so a sidestep ends at a stated angle. */
const SIDESTEP_RAD = toRadians(15);
/** How far the car leaves the bay for a sidestep, as a fraction of its length. */
const PULL_OUT_FRACTION = 0.8;
/** The gaps to the two lines look uneven from this difference. */
const MAX_GAP_DIFFERENCE_M = MEASURES_M.shoeLength;
const MAX_FIX_COUNT = 4;

const SIDES = [
	{ side: "L", steerRad: FULL_LEFT },
	{ side: "R", steerRad: FULL_RIGHT },
];

/** Returns the rules that leave the bay, move over toward `side` and return. */
const createSidestepRules = (space, direction, gapM, { side, steerRad }) => {
	const fix = { fixId: "offCenter" };
	const lineId = side === "L" ? "line-1" : "line1";
	return {
		[`leaveBay${side}`]: createRule("leaveBay", -direction, 0, {
			...fix,
			maxCount: MAX_FIX_COUNT,
			cue: createRollCue(PULL_OUT_FRACTION * space.vehicle.lengthM),
			stops: [
				createStop("oppositeCurb", MEASURES_M.armLength, `moveOver${side}`),
				createStop("neighbors", MEASURES_M.handWidth, `moveOver${side}`),
			],
			next: `moveOver${side}`,
		}),
		[`moveOver${side}`]: createRule("moveOver", direction, steerRad, {
			...fix,
			cue:
				direction < 0
					? createMirrorCue(space, side, lineId)
					: createAngleCue(Math.sign(steerRad) * SIDESTEP_RAD),
			stops: [createStop("neighbors", gapM, `realign${side}`)],
			next: `realign${side}`,
		}),
		[`realign${side}`]: createRule("straighten", direction, -steerRad, {
			...fix,
			cue: PARALLEL_CUE,
			stops: [createStop("neighbors", MEASURES_M.handWidth, `realignOut${side}`)],
			next: "enterBay",
		}),
		[`realignOut${side}`]: createRule("correct", -direction, steerRad, {
			...fix,
			cue: PARALLEL_CUE,
			stops: [
				createStop("neighbors", MEASURES_M.handWidth, `realign${side}`),
				createStop("oppositeCurb", gapM, `realign${side}`),
			],
			next: "enterBay",
		}),
	};
};

/** Returns the gaps to the bay's lines as the driver judges them in the mirrors. */
const estimateLineGaps = ({ layout, vehicle }, pose, { estimateM }) => {
	const { centerOffsetM } = measurePose(layout, pose);
	const gapM = (layout.spot.widthM - vehicle.widthM) / 2;
	const [leftM, rightM] = [gapM - centerOffsetM, gapM + centerOffsetM].map(estimateM);
	return {
		isUneven:
			Math.abs(leftM - rightM) > Math.max(MAX_GAP_DIFFERENCE_M, 0.8 * Math.min(leftM, rightM)),
		fixRuleId: leftM > rightM ? "leaveBayL" : "leaveBayR",
	};
};

/** In a garage the gap to the wall ends the maneuver. Outdoors this is undefined, and a cue is fitted. */
const createEndWallCue = ({ layout: { ceilingHeightM, spot }, vehicle }) => {
	if (!ceilingHeightM) return undefined;
	const { shoeLength, handLength } = MEASURES_M;
	const hasRoom = spot.lengthM - vehicle.lengthM >= shoeLength + handLength;
	return createStop("curb", hasRoom ? shoeLength : handLength).cue;
};

/** Returns the rules from the first turn on. The entry rule's own `next` leads into them. */
export const getBayRules = memoize((space, direction, gapM) => {
	const [innerId, outerId] = direction < 0 ? ["front", "rear"] : ["rear", "front"];
	const wallCue = createEndWallCue(space);
	const turnStops = [
		createStop(outerId, gapM, "correct"),
		createStop(innerId, MEASURES_M.handWidth, "clearCorner"),
		createStop("oppositeCurb", MEASURES_M.handWidth, "clearCorner"),
	];
	return {
		finishTurn: createRule("finishTurn", direction, FULL_RIGHT, {
			cue: PARALLEL_CUE,
			isTurn: true,
			stops: turnStops,
			next: "enterBay",
		}),
		correct: createRule("correct", -direction, FULL_LEFT, {
			cue: PARALLEL_CUE,
			stops: [
				createStop("neighbors", MEASURES_M.handWidth, "straighten"),
				createStop("oppositeCurb", gapM, "straighten"),
			],
			next: "enterBay",
		}),
		straighten: createRule("straighten", direction, FULL_RIGHT, {
			cue: PARALLEL_CUE,
			stops: turnStops,
			next: "enterBay",
		}),
		clearCorner: createRule("clearCorner", direction, 0, {
			fixId: "cornerBlocked",
			cue: createRollCue(MEASURES_M.shoeLength),
			stops: [
				createStop(outerId, MEASURES_M.handWidth, "correct"),
				createStop(innerId, MEASURES_M.threeFingers, RESTART),
			],
			next: "straighten",
		}),
		enterBay: createRule("enterBay", direction, 0, {
			cue: wallCue,
			stops: [
				createStop("neighbors", MEASURES_M.handWidth, "checkNeighbors"),
				...(space.layout.curbs[0].isHigh && !wallCue
					? [createStop("curb", MEASURES_M.handLength, "checkLines")]
					: []),
			],
			onCurb: "checkLines",
			next: "checkLines",
		}),
		checkLines: {
			getNext: (...parameters) => {
				const { isUneven, fixRuleId } = estimateLineGaps(...parameters);
				return isUneven ? fixRuleId : null;
			},
		},
		checkNeighbors: { getNext: (...parameters) => estimateLineGaps(...parameters).fixRuleId },
		...Object.assign({}, ...SIDES.map((side) => createSidestepRules(space, direction, gapM, side))),
	};
});
