// Forward parallel parking. At full lock the front tire would reach the curb, so the car enters on a
// diagonal, points its front wheels along the curb and unwinds while the tail follows them in.
import { toRadians } from "../geometry/angles";
import { clamp, createRange, interpolate } from "../geometry/scalars";
import { getEndPose } from "../kinematics";
import { memoize } from "../memoize";
import { MEASURES_M } from "../referencePoints/measures";
import { getNoseLeadM } from "../vehicle";
import { createStarts, getPassedCorner } from "./approach";
import { getCurbRules } from "./curbRules";
import { EXACT_DRIVER } from "./followRoutine";
import {
	createAngleCue,
	createRollCue,
	createRule,
	createStop,
	FULL_LEFT,
	FULL_RIGHT,
	JUDGED_CUE_COST,
	PARALLEL_CUE,
	RESTART,
} from "./rules";

const SIDE_GAPS_M = createRange(0.8, 1.2, 0.1);
const ENTRY_ANGLES_RAD = [30, 25, 35].map(toRadians);
const CORNER_CLEARANCES_M = [0.7, 0.4, 0.15];
/**
 * The hood hides the curb for some 4 m ahead of the tire, so 1° of the entry angle moves the tire by
 * 8 cm. The entry therefore stays wide, and a short reverse by the mirror closes the gap.
 */
const ENTRY_CURB_DISTANCE_M = 0.58;
/** A larger drift ends the unwind sooner, but has to take the front tire closer to the curb first. */
const DRIFTS_M = [0.08, 0.17];
/** Of the lead. The curvature falls by the same fraction from one segment to the next. */
const UNWIND_SEGMENT_FRACTION = 0.14;
const MAX_UNWIND_SEGMENT_COUNT = 60;
/** Hundreds of candidate headings need the unwind's sideways travel. Between samples it is within 0.2 mm. */
const SHIFT_SAMPLE_RAD = toRadians(1);
const APPROACH_M = 5;

/**
 * Returns the segments that straighten the car while the point `leadM` ahead of the rear axle runs
 * along the curb: at the angle θ to it, the curvature is tan θ / leadM. That alone would never end,
 * so a minimum curvature finishes it, which moves that point `driftM` away from the curb.
 */
const createUnwindSegments = (
	{ wheelbaseM, turningRadiusM },
	{ leadM, driftM },
	headingRad,
	driver,
) => {
	const minCurvature = Math.tan((2 * driftM) / leadM) / leadM;
	// The driver judges twice what is parallel: the front wheels, and at the end the car.
	const wheelErrorRad = driver.drawError(PARALLEL_CUE);
	const endRad = driver.drawError(PARALLEL_CUE);
	const segments = [];
	let angleRad = -headingRad;
	while (angleRad - endRad > 1e-9 && segments.length < MAX_UNWIND_SEGMENT_COUNT) {
		const curvature = clamp(
			Math.tan(angleRad + wheelErrorRad) / leadM,
			minCurvature,
			1 / turningRadiusM,
		);
		const remainingM = (angleRad - endRad) / curvature;
		const distanceM =
			curvature > minCurvature ? Math.min(UNWIND_SEGMENT_FRACTION * leadM, remainingM) : remainingM;
		segments.push({ distanceM, steerRad: Math.atan(curvature * wheelbaseM) });
		angleRad -= curvature * distanceM;
	}
	return segments;
};

/** Returns the `getSegments` of the unwind's rule, and `getShiftM(headingRad)`, its sideways travel. */
const getUnwind = memoize((vehicle, leadM, driftM) => {
	const getSegments = ({ headingRad }, driver) =>
		createUnwindSegments(vehicle, { leadM, driftM }, headingRad, driver);
	const sampledShiftsM = [];
	const getSampledShiftM = (index) => {
		const pose = { x: 0, y: 0, headingRad: -index * SHIFT_SAMPLE_RAD };
		sampledShiftsM[index] = getEndPose(pose, getSegments(pose, EXACT_DRIVER), vehicle.wheelbaseM).y;
		return sampledShiftsM[index];
	};
	const getShiftM = (headingRad) => {
		const position = -headingRad / SHIFT_SAMPLE_RAD;
		const index = Math.floor(position);
		return interpolate(
			sampledShiftsM[index] ?? getSampledShiftM(index),
			sampledShiftsM[index + 1] ?? getSampledShiftM(index + 1),
			position - index,
		);
	};
	return { getSegments, getShiftM };
});

/** Past a high curb or a post the nose leads, because it may not overhang. */
const getLeadM = ({ layout, vehicle }) =>
	layout.blocksOverhang ? getNoseLeadM(vehicle) : vehicle.wheelbaseM;

const getRules = memoize((space, gapM, driftM) => {
	const { getSegments } = getUnwind(space.vehicle, getLeadM(space), driftM);
	const entry = { signal: "right", isTurn: true };
	const curbRules = getCurbRules(space, gapM);
	const stops = [createStop("neighbors", MEASURES_M.handWidth, RESTART)];
	return {
		approachGap: createRule("approachGap", 1, 0, {
			...entry,
			observation: "approach",
			next: "steerIn",
		}),
		steerIn: createRule("steerIn", 1, FULL_RIGHT, {
			...entry,
			observation: "blindSpot",
			stops,
			next: "approachCurb",
		}),
		approachCurb: createRule("approachCurb", 1, 0, {
			...entry,
			stops,
			onCurb: "backOff",
			next: "unwind",
		}),
		backOff: createRule("backOff", -1, 0, {
			fixId: "tireAtCurb",
			cue: createRollCue(MEASURES_M.armLength),
			next: "unwind",
		}),
		unwind: createRule("unwind", 1, FULL_LEFT, {
			getSegments,
			cue: PARALLEL_CUE,
			stops: [createStop("front", gapM, "bringTailIn")],
			onCurb: "bringNoseOut",
			next: "checkCurb",
		}),
		...curbRules,
		// Here the reverse is part of the routine.
		reverseToCurb: { ...curbRules.reverseToCurb, fixId: undefined },
	};
});

const createTemplate = (space, { gapM, entryRad, clearanceM, driftM }) => {
	const { vehicle } = space;
	const radiusM = vehicle.turningRadiusM;
	const corner = getPassedCorner(space);
	const { getShiftM } = getUnwind(vehicle, getLeadM(space), driftM);
	const getCurbErrorM = ({ y, headingRad }) =>
		y + getShiftM(headingRad) - vehicle.widthM / 2 - ENTRY_CURB_DISTANCE_M;
	/** The diagonal passes the corner at `clearanceM`. */
	const getTurnDistanceM = ({ x, y }) => {
		const diagonalY = y - radiusM * (1 - Math.cos(entryRad));
		const passingM = vehicle.widthM / 2 + corner.radiusM + clearanceM;
		return (
			corner.x -
			x -
			radiusM * Math.sin(entryRad) +
			(passingM - (diagonalY - corner.y) * Math.cos(entryRad)) / Math.sin(entryRad)
		);
	};

	return {
		...createStarts(
			space,
			{ x: corner.x - APPROACH_M - 1, edgeY: corner.y + corner.radiusM },
			SIDE_GAPS_M,
			MEASURES_M.doorWidth,
		),
		firstRuleId: "approachGap",
		rules: getRules(space, gapM, driftM),
		stages: [
			{
				ruleId: "approachGap",
				featureIds: ["rearNeighbor.frontCorner", "roadsideMarker"],
				gazes: ["sideWindowR", "windshield"],
				// In a tall car, the sill can hide the nose of the car behind the gap.
				fallbackOptions: [{ cue: { cueType: "gapStart" }, cost: JUDGED_CUE_COST }],
				toleranceM: 0.5,
				getDistanceM: getTurnDistanceM,
				measureErrors: (pose) => [getTurnDistanceM(pose)],
				// This turn has no effect on the curb distance, so more of them only repeat the later cues.
				maxChainCount: 12,
			},
			{
				ruleId: "steerIn",
				featureIds: ["frontNeighbor.rearCorner", "road"],
				gazes: ["windshield", "sideWindowL"],
				fixedOptions: [{ cue: createAngleCue(-entryRad), cost: 3 }],
				toleranceM: radiusM * toRadians(9),
				maxChainCount: 250,
				getDistanceM: ({ headingRad }) => radiusM * (entryRad + headingRad),
			},
			{
				ruleId: "approachCurb",
				featureIds: ["curb"],
				gazes: ["windshield"],
				toleranceM: 0.35,
				minLengthM: 0.3,
				getDistanceM: (pose) => getCurbErrorM(pose) / Math.sin(-pose.headingRad),
				measureErrors: (pose) => [getCurbErrorM(pose) / 0.1],
			},
		],
		biasWeight: 0.3,
		stopStages: [],
	};
};

export const FORWARD_PARALLEL_TEMPLATE = {
	maxEndOffsetM: 0.08,
	createTemplate,
	listParameters: () =>
		DRIFTS_M.flatMap((driftM) =>
			CORNER_CLEARANCES_M.flatMap((clearanceM) =>
				ENTRY_ANGLES_RAD.map((entryRad) => ({
					driftM,
					clearanceM,
					entryRad,
					gapM: MEASURES_M.handLength,
				})),
			),
		),
};
