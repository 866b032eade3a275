// Pulling out: make room, swing the nose out, pass the corner on a straight and steer into the lane.
import { toRadians } from "../geometry/angles";
import { MEASURES_M } from "../referencePoints/measures";
import { MIN_ENGAGEMENT_M } from "../rules/moves";
import { getEndGapM } from "../rules/passLimits";
import { isLongSpot } from "./approach";
import { UNLIT_GAP_M } from "./bumperGap";
import { createCurbStop } from "./curbFixes";
import {
	createAngleCue,
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	JUDGED_CUE_COST,
	PARALLEL_CUE,
} from "./rules";

const GAPS_M = [MEASURES_M.shoeLength, MEASURES_M.handLength, MEASURES_M.handWidth];
/** A short, wide car needs a steep angle for its side to clear the corner. */
const EXIT_ANGLES_RAD = [45, 40, 35, 55, 65].map(toRadians);
/** The two arcs leave at least this much of the sideways travel to the straight. */
const MIN_STRAIGHT_SHIFT_M = 0.5;
const MAX_REVERSE_M = 1.5;
/** From any further back, the corner lines up so late that the car swings into the far lane. */
const LONG_SPOT_WORK_OUT_M = MEASURES_M.armLength;
const DRIVE_ON_M = 1;

const createRules = (space, gapM) => {
	const exit = { signal: "left", isTurn: true, stops: [createStop("front", gapM, "workOut")] };
	const backUp = { onCurb: "swingOut", next: "swingOut" };
	return {
		makeRoom: createRule("makeRoom", -1, 0, {
			...backUp,
			cue: createRollCue(MAX_REVERSE_M),
			observation: "allAround",
			// Straight behind, a car is hidden from both door mirrors, and so is the light on it.
			stops: [createStop("rear", UNLIT_GAP_M, "swingOut")],
		}),
		workOut: createRule("workOut", -1, FULL_RIGHT, {
			...backUp,
			cue: createRollCue(isLongSpot(space.layout) ? LONG_SPOT_WORK_OUT_M : MAX_REVERSE_M),
			stops: [
				createStop("rear", gapM, "swingOut"),
				createCurbStop(space, MEASURES_M.threeFingers, "swingOut"),
			],
		}),
		swingOut: createRule("swingOut", 1, FULL_LEFT, {
			...exit,
			observation: "moveOff",
			next: "passCorner",
		}),
		passCorner: createRule("passCorner", 1, 0, { ...exit, next: "joinLane" }),
		joinLane: createRule("joinLane", 1, FULL_RIGHT, {
			cue: PARALLEL_CUE,
			stops: exit.stops,
			next: "driveOn",
		}),
		driveOn: createRule("driveOn", 1, 0, { cue: createRollCue(DRIVE_ON_M) }),
	};
};

const createTemplate = (space, { gapM, exitRad }) => {
	const { layout, vehicle } = space;
	/** The last arc, from the heading θ, moves the car R(1 − cos θ) further out. */
	const getLaneOffsetM = ({ y, headingRad }, radiusM) =>
		y + radiusM * (1 - Math.cos(headingRad)) - layout.targetPose.y;
	const stage = {
		featureIds: ["frontNeighbor.rearCorner"],
		gazes: ["windshield", "sideWindowR"],
	};
	return {
		getStartPose: () => layout.startPose,
		sideGaps: [{ sideGapM: null, cost: 0 }],
		firstRuleId: getEndGapM(layout) - UNLIT_GAP_M < MIN_ENGAGEMENT_M ? "swingOut" : "makeRoom",
		rules: createRules(space, gapM),
		stages: [
			{
				...stage,
				ruleId: "swingOut",
				featureIds: ["road"],
				fixedOptions: EXIT_ANGLES_RAD.map((angleRad) => ({
					cue: createAngleCue(angleRad),
					cost: 0.4,
				})),
				toleranceM: vehicle.turningRadiusM * toRadians(10),
				getDistanceM: ({ headingRad }) => vehicle.turningRadiusM * (exitRad - headingRad),
			},
			{
				...stage,
				ruleId: "passCorner",
				fixedOptions: [{ cue: { cueType: "midLane" }, cost: JUDGED_CUE_COST }],
				toleranceM: 1.2,
				minLengthM: 0.7,
				getDistanceM: (pose) =>
					-getLaneOffsetM(pose, vehicle.turningRadiusM) / Math.sin(pose.headingRad),
				measureErrors: (pose, radiusM) => [getLaneOffsetM(pose, radiusM) / 0.5],
			},
		],
		stopStages: [],
	};
};

export const PULL_OUT_TEMPLATE = {
	maxEndOffsetM: 0.6,
	createTemplate,
	listParameters: ({ layout, vehicle }) => {
		const shiftM = layout.targetPose.y - layout.startPose.y - MIN_STRAIGHT_SHIFT_M;
		const anglesRad = EXIT_ANGLES_RAD.filter(
			(angleRad) => 2 * vehicle.turningRadiusM * (1 - Math.cos(angleRad)) < shiftM,
		);
		return GAPS_M.flatMap((gapM) => anglesRad.map((exitRad) => ({ gapM, exitRad })));
	},
};
