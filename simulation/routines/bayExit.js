// Leaving a bay: creep out straight until the aisle can be seen, go on until the turn clears the
// neighbors, then turn into the aisle. Backing out of a perpendicular bay, the turn is finished forward.
import { toRadians } from "../geometry/angles";
import { createRange } from "../geometry/scalars";
import { MEASURES_M } from "../referencePoints/measures";
import { getEntryDirection } from "../rules/moves";
import { getSweepRadiusM } from "../vehicle";
import { createBayExitRules } from "./bayExitRules";
import { retraceEntry } from "./retraceEntry";
import { createAngleCue } from "./rules";

const GAPS_M = [MEASURES_M.shoeLength, MEASURES_M.handLength, MEASURES_M.handWidth];
/** How far the nose may have swung, or the flank cut in, where it passes the end of the row. */
const SWING_M = 0.4;
const CUT_IN_M = 0.12;
/** The angle to the aisle at which backing out of a perpendicular bay ends. */
const PAUSE_RAD = toRadians(45);
/** Backing out of an angled bay ends this fraction of the turning radius from the row. */
const ROW_GAP_FRACTION = 0.42;
/** Other turning points, for a spot in which the nominal one does not work; nearest first. */
const TURN_DELAYS_M = [0, ...createRange(0.15, 1.8, 0.15).flatMap((delayM) => [delayM, -delayM])];
/** Its stated angles are hard to follow, so it costs more than any number of corrections. */
const RETRACE = { entryType: "retrace", gapM: MEASURES_M.handWidth, turnDelayM: 0, extraCost: 20 };
/** The car stops to look at least this far before its turning point. */
const MIN_LOOK_LEAD_M = 0.85;

const LINE_END_IDS = [2, -2, 3, -3].map((lineNumber) => `line${lineNumber}.aisleEnd`);
const CORNER_IDS = ["farNeighbor.aisleCorner", "nearNeighbor.aisleCorner"];
/** No neighbor reaches past the ends of the lines, so a turn on them suits any neighbor. */
const PERPENDICULAR_TURN = { featureIds: [...LINE_END_IDS, ...CORNER_IDS], toleranceM: 0.3 };
/** Deep in an angled bay, whatever stands on the inside of the turn can hide that side's features. */
const ANGLED_TURN = {
	featureIds: [
		"line2.aisleEnd",
		CORNER_IDS[0],
		"line3.aisleEnd",
		"line-2.aisleEnd",
		CORNER_IDS[1],
		"line-3.aisleEnd",
	],
	featureRankCost: 3,
	toleranceM: 0.6,
};
const GAZES = ["sideWindowL", "sideWindowR", "shoulderR", "shoulderL", "windshield"];

/** Returns the `y` of the rear axle at the turning point that suits every bay of the usual sizes. */
const getNominalTurnY = ({ layout: { maneuver, startPose }, vehicle }, hasPause) => {
	const { turningRadiusM, widthM } = vehicle;
	const getHalfChordM = (radiusM, offsetM) => Math.sqrt(radiusM ** 2 - offsetM ** 2);
	if (maneuver.entry === "forward") {
		const innerRadiusM = turningRadiusM - widthM / 2;
		return -getHalfChordM(innerRadiusM, innerRadiusM - CUT_IN_M);
	}
	return hasPause
		? getHalfChordM(getSweepRadiusM(vehicle, "front"), turningRadiusM + widthM / 2 + SWING_M)
		: widthM / 2 + turningRadiusM * (ROW_GAP_FRACTION - 1 + Math.cos(startPose.headingRad));
};

const createTemplate = (space, parameters) => {
	const { layout, vehicle, sights } = space;
	const { hasLookStop, hasPause, turnDelayM } = parameters;
	const direction = getEntryDirection(layout.maneuver);
	const getDistanceToYM = (pose, y) => (y - pose.y) / Math.sin(pose.headingRad);
	const turnY = getNominalTurnY(space, hasPause);
	const getTurnDistanceM = (pose) => getDistanceToYM(pose, turnY) + direction * turnDelayM;
	/** Until the driver's eye is level with the ends of the bays. */
	const getLookDistanceM = (pose) =>
		direction *
		Math.min(
			direction * (getDistanceToYM(pose, 0) - sights.drive.view.eye.x),
			direction * getTurnDistanceM(pose) - MIN_LOOK_LEAD_M,
		);
	const getPauseDistanceM = ({ headingRad }) => vehicle.turningRadiusM * (headingRad + PAUSE_RAD);
	const pauseStage = {
		ruleId: "turnOut",
		featureIds: ["road"],
		gazes: ["sideWindowL", "windshield"],
		fixedOptions: [{ cue: createAngleCue(-PAUSE_RAD), cost: 1 }],
		toleranceM: vehicle.turningRadiusM * toRadians(8),
		getDistanceM: getPauseDistanceM,
		measureErrors: (pose) => [getPauseDistanceM(pose)],
	};

	return {
		getStartPose: () => layout.startPose,
		sideGaps: [{ sideGapM: null, cost: 0 }],
		firstRuleId: hasLookStop ? "creepOut" : "findTurn",
		rules: createBayExitRules(direction, parameters),
		stages: [
			{
				ruleId: "findTurn",
				...(hasLookStop ? PERPENDICULAR_TURN : ANGLED_TURN),
				gazes: GAZES,
				getDistanceM: getTurnDistanceM,
				measureErrors: (pose) => [getTurnDistanceM(pose) / 0.3],
			},
			...(hasPause ? [pauseStage] : []),
		],
		stopStages: [
			{
				ruleId: "creepOut",
				isApproach: true,
				// The neighbor on the inside of the turn hides the part of the aisle that the car enters.
				featureIds: [...(direction > 0 ? CORNER_IDS : [...CORNER_IDS].reverse()), ...LINE_END_IDS],
				featureRankCost: 0.4,
				gazes: GAZES,
				toleranceM: 0.3,
				errorScaleM: 0.6,
				getDistanceM: getLookDistanceM,
			},
		],
	};
};

export const BAY_EXIT_TEMPLATE = {
	maxEndOffsetM: Infinity,
	createTemplate: (space, parameters, findTemplate) => {
		const template = createTemplate(space, parameters);
		return parameters.entryType === RETRACE.entryType
			? retraceEntry(space, template, findTemplate)
			: template;
	},
	listParameters: ({ layout: { maneuver } }) => {
		// In an angled bay the turn begins before the driver is level with the ends of the neighbors.
		const hasLookStop = maneuver.bayAngleDeg === 90;
		const hasPause = hasLookStop && maneuver.entry === "reverse";
		return [
			...TURN_DELAYS_M.flatMap((turnDelayM) => GAPS_M.map((gapM) => ({ gapM, turnDelayM }))),
			RETRACE,
		].map((parameters) => ({ ...parameters, hasLookStop, hasPause }));
	},
};
