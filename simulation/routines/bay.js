// Perpendicular and angled bays, by one of three entries:
//   "line"    backing in: the turn pauses while the outer line comes up to the door handle in the
//             mirror, which centers the car wherever the turn began.
//   "arc"     one arc onto the bay's axis.
//   "shuffle" where the aisle is too narrow for that: a later turn, then moves back and forth.
import { toRadians } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";
import { createRange, roundToMultiple } from "../geometry/scalars";
import { getTurnCenter } from "../kinematics";
import { memoize } from "../memoize";
import { MEASURES_M } from "../referencePoints/measures";
import { getEntryDirection } from "../rules/moves";
import { getSweepRadiusM } from "../vehicle";
import { createFurtherRule, createStarts } from "./approach";
import { getBayRules } from "./bayRules";
import { followRoutine } from "./followRoutine";
import { createAngleCue, createRule, createStop, FULL_RIGHT, PARALLEL_CUE } from "./rules";

const { handWidth, handLength, shoeLength } = MEASURES_M;

/**
 * The room left to the far side of the aisle, and the gap to the neighbors. With less room than a
 * driver misjudges the side gap by, a correction is the better plan.
 */
const MARGINS = [
	{ aisleMarginM: 0.45, gapM: shoeLength },
	{ aisleMarginM: 0.3, gapM: handLength },
	{ aisleMarginM: 0.12, gapM: handWidth, extraCost: 1.2 },
];
/** Near this angle to the bay, the line's cue does not depend on the exact angle. */
const PAUSE_RAD = toRadians(25);
/** The "line" entry turns this much early, which is the error that it can take out. */
const LINE_SLACK_M = 0.35;
/** Nose first, a late turn takes a correction, but an early one wedges the car at the inside corner. */
const NOSE_FIRST_DELAY_M = 0.06;
/** The first arc of a shuffle covers this fraction of the turn at most. */
const SHUFFLE_FRACTIONS = [0.5, 0.67, 0.83];
const SHUFFLE_DELAYS_M = createRange(0.3, 2.4, 0.35);
const SHUFFLE_REFINEMENT_COUNT = 3;
const SIDE_GAP_INCREMENT_M = 0.1;
const STOP_OFFSET_M = 1.5;
/** Stopping short leaves the car in the aisle, while a little too deep does no harm. */
const EXTRA_DEPTH_M = 0.13;
const APPROACH_M = 4;

const getMaxSideGapM = ({ layout, vehicle }, clearanceM) => {
	const swingingEnd = layout.maneuver.entry === "reverse" ? "front" : "rear";
	const sweptWidthM = getSweepRadiusM(vehicle, swingingEnd) - vehicle.turningRadiusM;
	const gapM = layout.roadWidthM - clearanceM - sweptWidthM - vehicle.widthM / 2;
	return Math.floor(gapM / SIDE_GAP_INCREMENT_M) * SIDE_GAP_INCREMENT_M;
};

/** Returns how far to the left of the bay's axis a right-lock arc from `pose` ends. */
const getAxisOffsetM = ({ targetPose }, pose, radiusM) =>
	toLocalPoint(targetPose, getTurnCenter(pose, -radiusM)).y + radiusM;

/** Returns the straight from `pose` after which that arc ends on the axis. */
const getDistanceToArcM = ({ layout, vehicle }, pose) =>
	getAxisOffsetM(layout, pose, vehicle.turningRadiusM) /
	Math.sin(layout.targetPose.headingRad - pose.headingRad);

const getRules = memoize((space, entryType, gapM, turnFraction) => {
	const { maneuver, targetPose } = space.layout;
	const direction = getEntryDirection(maneuver);
	const bayRules = getBayRules(space, direction, gapM);
	const entry = { signal: "right", isTurn: true };
	const turnEnds = {
		line: { next: "approachLine" },
		arc: { cue: PARALLEL_CUE, next: "enterBay" },
		shuffle: {
			cue: createAngleCue((turnFraction - 1) * targetPose.headingRad),
			isTurn: false,
			next: "correct",
		},
	};
	return {
		passBay: createRule("passBay", 1, 0, {
			signal: "right",
			observation: "approach",
			next: "findTurn",
		}),
		findTurn: createRule(direction < 0 ? "reverseToBayTurn" : "approachBay", direction, 0, {
			...entry,
			observation: direction < 0 ? "allAround" : "approach",
			onPassed: direction < 0 ? "pullFurther" : undefined,
			next: "turnIntoBay",
		}),
		pullFurther: createFurtherRule("findTurn"),
		turnIntoBay: createRule("turnIntoBay", direction, FULL_RIGHT, {
			...entry,
			observation: direction < 0 ? "noseSwing" : "blindSpot",
			stops: bayRules.finishTurn.stops,
			...turnEnds[entryType],
		}),
		approachLine: createRule("approachLine", direction, 0, {
			...entry,
			stops: [createStop("neighbors", handWidth, "finishTurn")],
			next: "finishTurn",
		}),
		...bayRules,
	};
});

/** Returns how much later than a single arc the shuffle has to turn to end on the bay's axis. */
const findShuffleDelayM = (space, rules, startPose) => {
	const { maneuver, targetPose } = space.layout;
	const direction = getEntryDirection(maneuver);
	const arcX = startPose.x + getDistanceToArcM(space, startPose);
	const turnRules = { ...rules, enterBay: { getNext: () => null } };
	const tryDelay = (delayM) => {
		const { outcome, pose, legs } = followRoutine(space, {
			rules: turnRules,
			firstRuleId: "turnIntoBay",
			startPose: { ...startPose, x: arcX + direction * delayM },
		});
		const missM = (direction * toLocalPoint(targetPose, pose).y) / Math.sin(targetPose.headingRad);
		return {
			delayM,
			missM,
			cost: outcome === "finished" ? Math.abs(missM) + 0.05 * legs.length : Infinity,
		};
	};
	const pickBetter = (first, second) => (second.cost < first.cost ? second : first);
	let best = SHUFFLE_DELAYS_M.map(tryDelay).reduce(pickBetter);
	for (let count = 0; count < SHUFFLE_REFINEMENT_COUNT && Math.abs(best.missM) > 0.01; count++) {
		best = pickBetter(best, tryDelay(best.delayM + best.missM / (count + 1)));
	}
	return best.delayM;
};

const createLineStages = (space) => {
	const { vehicle, layout } = space;
	return [
		{
			ruleId: "turnIntoBay",
			featureIds: ["road"],
			gazes: ["sideWindowR"],
			fixedOptions: [{ cue: createAngleCue(-PAUSE_RAD), cost: 1 }],
			toleranceM: vehicle.turningRadiusM * toRadians(5),
			maxChainCount: 150,
			getDistanceM: ({ headingRad }) =>
				vehicle.turningRadiusM * (headingRad + PAUSE_RAD - layout.targetPose.headingRad),
		},
		{
			ruleId: "approachLine",
			featureIds: ["line-1"],
			gazes: ["mirrorL"],
			toleranceM: 0.4,
			minLengthM: 0.45,
			getDistanceM: (pose) => getDistanceToArcM(space, pose),
			measureErrors: (pose, radiusM) => [getAxisOffsetM(layout, pose, radiusM) / 0.1],
		},
	];
};

/** The "line" entry takes out the error of its first turn, so every second gap will do for it. */
const listSideGapsM = (entryType, maxGapM) => {
	const minGapM = Math.max(SIDE_GAP_INCREMENT_M, maxGapM - (entryType === "shuffle" ? 0.2 : 0.8));
	const gapsM = createRange(minGapM, maxGapM, SIDE_GAP_INCREMENT_M);
	return entryType === "line"
		? gapsM.filter((_, index) => (gapsM.length - index) % 2 === 1)
		: gapsM;
};

const createTemplate = (space, { entryType, aisleMarginM, gapM, turnFraction }) => {
	const { layout, vehicle } = space;
	const direction = getEntryDirection(layout.maneuver);
	const rules = getRules(space, entryType, gapM, turnFraction);
	const maxGapM = Math.min(
		getMaxSideGapM(space, aisleMarginM),
		(direction < 0 ? 0.65 : 1.35) * vehicle.turningRadiusM,
	);
	const nominalGapM = roundToMultiple(maxGapM, SIDE_GAP_INCREMENT_M);
	const sideGapsM = listSideGapsM(entryType, nominalGapM);
	const getAtGap = (x) => createStarts(space, { x, edgeY: 0 }, sideGapsM, nominalGapM, 0.5);
	const linePose = getAtGap(0).getStartPose(nominalGapM);
	const arcDelayM = layout.maneuver.aisleType === "forward" ? NOSE_FIRST_DELAY_M : 0;
	let delayM = { line: -LINE_SLACK_M, arc: arcDelayM }[entryType];
	const getDelayM = () => (delayM ??= findShuffleDelayM(space, rules, linePose));
	const getTurnDistanceM = (pose) => getDistanceToArcM(space, pose) + direction * getDelayM();
	const lineIds =
		direction < 0 ? ["line1", "line2", "line3"] : ["line-1", "line1", "line-2", "line2"];

	return {
		...getAtGap(direction < 0 ? -APPROACH_M : getDistanceToArcM(space, linePose) - APPROACH_M),
		firstRuleId: direction < 0 ? "passBay" : "findTurn",
		rules,
		stages: [
			{
				ruleId: "findTurn",
				featureIds: [
					"farFixture.innerEdge",
					"nearFixture.innerEdge",
					...lineIds.flatMap((id) => [id, `${id}.aisleEnd`]),
					direction < 0 ? "farNeighbor.outerCorner" : "nearNeighbor.outerCorner",
				],
				gazes: ["sideWindowR", "shoulderR", "windshield"],
				toleranceM: entryType === "line" ? 0.2 : 0.3,
				getDistanceM: getTurnDistanceM,
				measureErrors: (pose, radiusM) => [
					(getAxisOffsetM(layout, pose, radiusM) +
						direction * getDelayM() * Math.sin(layout.targetPose.headingRad)) /
						(entryType === "line" ? 0.15 : 0.1),
				],
			},
			...(entryType === "line" ? createLineStages(space) : []),
		],
		stopStages: [
			{
				ruleId: "passBay",
				isApproach: true,
				featureIds: ["line3", "line3.aisleEnd", "line2", "line4", "line4.aisleEnd"],
				gazes: ["sideWindowR", "windshield"],
				toleranceM: 1,
				errorScaleM: 1,
				getDistanceM: (pose) => getTurnDistanceM(pose) + STOP_OFFSET_M,
			},
			{
				ruleId: "enterBay",
				featureIds: [
					"curb",
					"nearNeighbor.endCorner",
					"farNeighbor.endCorner",
					"nearNeighbor.middle",
					"farNeighbor.middle",
					...(direction < 0
						? ["line2.aisleEnd", "line-2.aisleEnd"]
						: ["line2.curbEnd", "line-2.curbEnd", "line3.curbEnd"]),
				],
				gazes: ["mirrorL", "mirrorR", "sideWindowL", "sideWindowR", "windshield"],
				toleranceM: 0.2,
				errorScaleM: 0.4,
				getDistanceM: (pose) => direction * EXTRA_DEPTH_M - toLocalPoint(layout.targetPose, pose).x,
			},
		].filter(({ ruleId }) => !rules[ruleId].cue),
	};
};

export const BAY_TEMPLATE = {
	maxEndOffsetM: 0.12,
	createTemplate,
	listParameters: (space) => {
		const margins = MARGINS.filter(({ aisleMarginM }) => getMaxSideGapM(space, aisleMarginM) > 0);
		const entries = [
			...(space.layout.maneuver.entry === "reverse" ? [{ entryType: "line" }] : []),
			{ entryType: "arc" },
			...SHUFFLE_FRACTIONS.map((turnFraction) => ({
				entryType: "shuffle",
				turnFraction,
				minCorrectionCount: 1,
			})),
		];
		return entries.flatMap((entry) => margins.map((margin) => ({ ...entry, ...margin })));
	},
};
