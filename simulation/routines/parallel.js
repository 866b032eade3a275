// Reverse parallel parking. The entry ends on a left-lock circle, and all that follows depends only on
// that circle's center: its x sets how the nose clears the car in front, its y the curb distance.
import { toRadians } from "../geometry/angles";
import { createRange } from "../geometry/scalars";
import { getTurnCenter } from "../kinematics";
import { memoize } from "../memoize";
import { ARC_CURB_DISTANCE_M, NOMINAL_SIDE_GAPS_M } from "../parallelEntry";
import { MEASURES_M } from "../referencePoints/measures";
import { getSweepRadiusM } from "../vehicle";
import { createFurtherRule, createStarts, getPassedCorner, isLongSpot } from "./approach";
import { createLateCurbCue, createMirrorCue } from "./cueOptions";
import { createCurbStop } from "./curbFixes";
import { getCurbRules } from "./curbRules";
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

const { threeFingers, handWidth, wideHand, handLength, shoeLength } = MEASURES_M;

/** Pairs of the nose's clearance and the gap to the neighbors, with the most room for error first. */
const MARGINS_M = [
	[0.22, handWidth],
	[0.16, handWidth],
	[0.11, handWidth],
	[0.3, handLength],
	[0.45, handLength],
	[0.6, shoeLength],
];
const ARC_CURB_DISTANCES_M = [0.05, 0, -0.03, -0.06, -0.1, -0.14, 0.1, -0.2].map(
	(offsetM) => ARC_CURB_DISTANCE_M + offsetM,
);
/** Where the side gap sets the angle of the entry, it needs fine steps. Where a cue does, fewer will do. */
const SIDE_GAPS_M = {
	two: createRange(0.55, 0.95, 0.05),
	three: [0.75, 0.9, 1, 1.1, 1.25],
	threeWide: [0.75, 0.9, 1, ...createRange(1.1, 1.25, 0.05)],
};
const MIN_STRAIGHT_M = 0.3;
/** How far the stop alongside is past the first turn, and the start before that stop. */
const STOP_OFFSET_M = 1.5;
const APPROACH_M = 5;
/** A pole has no body ahead of it, so it shows in the windshield only from further back. */
const MARKER_APPROACH_M = 11;
const STATED_ANGLES_RAD = [40, 45, 50, 55].map(toRadians);
const STATED_ANGLE_COST = 0.4;
/** Past a pole nothing ahead lines up, and nobody should drive forward while looking back. */
const PAST_SPOT_CUE = { cueType: "pastSpot", gapM: 1.5 };

const getRules = memoize((space, gapM) => {
	const hasStraight = space.layout.maneuver.moves === "three";
	const entry = { signal: "right", isTurn: true };
	return {
		pullAlongside: createRule("pullAlongside", 1, 0, {
			signal: "right",
			observation: "approach",
			next: "reverseToTurn",
		}),
		reverseToTurn: createRule("reverseToTurn", -1, 0, {
			...entry,
			observation: "allAround",
			onPassed: "pullFurther",
			next: "swingIn",
		}),
		pullFurther: createFurtherRule("reverseToTurn"),
		swingIn: createRule("swingIn", -1, FULL_RIGHT, {
			...entry,
			observation: "noseSwing",
			stops: [createStop("front", handWidth, RESTART)],
			next: hasStraight ? "reverseDiagonally" : "counterSteer",
		}),
		reverseDiagonally: createRule("reverseDiagonally", -1, 0, {
			...entry,
			cue: createMirrorCue(space, "R", "curb"),
			stops: [createStop("front", handWidth, RESTART)],
			next: "counterSteer",
		}),
		counterSteer: createRule("counterSteer", -1, FULL_LEFT, {
			signal: "right",
			cue: PARALLEL_CUE,
			stops: [
				createCurbStop(space, wideHand, "straighten"),
				createStop("rear", gapM, "straighten"),
				createStop("front", handWidth, "clearNose"),
			],
			onCurb: "straighten",
			next: "checkCurb",
		}),
		clearNose: createRule("clearNose", -1, 0, {
			fixId: "noseBlocked",
			maxCount: 6,
			cue: createRollCue(handLength),
			stops: [
				createCurbStop(space, handWidth, RESTART),
				createStop("rear", gapM, RESTART),
				// After too early a turn, going straight takes the door mirror into the corner.
				createStop("front", threeFingers, RESTART),
			],
			next: "counterSteer",
		}),
		...getCurbRules(space, gapM),
	};
});

/** The nose sweeps a circle about the center, which has to pass the corner at `clearanceM`. */
const getEntryCenter = ({ vehicle }, corner, clearanceM, curbDistanceM) => {
	const y = vehicle.turningRadiusM + vehicle.widthM / 2 + curbDistanceM;
	const reachM = getSweepRadiusM(vehicle, "front") + corner.radiusM + clearanceM;
	return { x: corner.x - Math.sqrt(reachM ** 2 - (y - corner.y) ** 2), y };
};

/**
 * Returns the angle at which the curb reaches the door handle just as the last arc has to begin. With
 * the road behind the handle at (a, b), that is the steeper root of a sin θ + (b + R) cos θ = center.y.
 */
const getHandleAngleRad = (space, center) => {
	const { x, y } = createMirrorCue(space, "R", "curb").sightLine.groundPoint;
	const sideM = space.vehicle.turningRadiusM - y;
	return Math.atan2(-x, sideM) + Math.acos(Math.min(1, center.y / Math.hypot(x, sideM)));
};

/**
 * With R the turning radius, an arc to the angle θ, a straight s and the last circle's center are
 *   center.y = y − R + 2R cos θ − s sin θ
 *   center.x = x − 2R sin θ − s cos θ
 * from a first turn at (x, y). The two-move method has s = 0, so there the side gap sets θ.
 */
const createStages = (space, center, measureErrors) => {
	const { vehicle, layout } = space;
	const radiusM = vehicle.turningRadiusM;
	const hasStraight = layout.maneuver.moves === "three";
	const nominalRad = getHandleAngleRad(space, center);
	const getAngleRad = (pose) => {
		const straightShiftM = hasStraight ? MIN_STRAIGHT_M : 0;
		const angleRad = Math.acos(
			(center.y - getTurnCenter(pose, -radiusM).y + straightShiftM) / (2 * radiusM),
		);
		return hasStraight ? Math.min(nominalRad, angleRad) : angleRad;
	};
	const getTurnX = (pose) => {
		const angleRad = getAngleRad(pose);
		const straightM =
			(pose.y - radiusM + 2 * radiusM * Math.cos(angleRad) - center.y) / Math.sin(angleRad);
		return center.x + 2 * radiusM * Math.sin(angleRad) + straightM * Math.cos(angleRad);
	};
	const curbStage = {
		fixedOptions: [{ cue: createMirrorCue(space, "R", "curb"), cost: 0 }],
		toleranceM: Infinity,
		measureErrors,
	};
	const swingStage = {
		ruleId: "swingIn",
		getDistanceM: (pose) => -radiusM * (getAngleRad(pose) - pose.headingRad),
	};

	return [
		{
			ruleId: "reverseToTurn",
			featureIds: ["frontNeighbor.rearCorner", "roadsideMarker"],
			gazes: ["shoulderR", "sideWindowR"],
			// On the driver's side a pillar can hide the sign at an open end.
			fixedOptions: space.features.has("frontNeighbor.rearCorner")
				? []
				: [{ cue: { ...PAST_SPOT_CUE, gapM: 0 }, cost: JUDGED_CUE_COST }],
			toleranceM: 0.35,
			getDistanceM: (pose) => getTurnX(pose) - pose.x,
		},
		...(hasStraight
			? [
					{
						...swingStage,
						featureIds: ["frontNeighbor.rearCorner", "road"],
						gazes: ["sideWindowR", "shoulderR", "windshield"],
						fixedOptions: STATED_ANGLES_RAD.map((angleRad) => ({
							cue: createAngleCue(angleRad),
							cost: STATED_ANGLE_COST,
						})),
						toleranceM: radiusM * toRadians(4),
					},
					{
						...curbStage,
						ruleId: "reverseDiagonally",
						minLengthM: MIN_STRAIGHT_M,
						getDistanceM: (pose) =>
							(center.y - getTurnCenter(pose, radiusM).y) / Math.sin(pose.headingRad),
					},
				]
			: [{ ...swingStage, ...curbStage }]),
	];
};

/**
 * In two moves a wider start ends nearer the curb. A long spot has the room to tuck in from too far out,
 * while too deep an entry wedges the car in any spot, so there the start is no wider than it has to be.
 */
const listSideGapsM = (layout, nominalGapM) => {
	if (layout.maneuver.moves === "three")
		return nominalGapM > NOMINAL_SIDE_GAPS_M.three ? SIDE_GAPS_M.threeWide : SIDE_GAPS_M.three;
	if (!isLongSpot(layout)) return SIDE_GAPS_M.two;
	return SIDE_GAPS_M.two.filter((gapM, index) => index === 0 || gapM <= nominalGapM);
};

const createTemplate = (space, { clearanceM, gapM, curbDistanceM }) => {
	const { moves } = space.layout.maneuver;
	const corner = getPassedCorner(space);
	const center = getEntryCenter(space, corner, clearanceM, curbDistanceM);
	const measureErrors = (pose, radiusM) => {
		const { x, y } = getTurnCenter(pose, radiusM);
		const curbErrorM = y - radiusM - space.vehicle.widthM / 2 - curbDistanceM;
		const sweepRadiusM = getSweepRadiusM(space.vehicle, "front", radiusM);
		const noseErrorM =
			Math.hypot(corner.x - x, corner.y - y) - corner.radiusM - sweepRadiusM - clearanceM;
		return [(curbErrorM + 0.85 * noseErrorM) / 0.1, noseErrorM / 0.2, curbErrorM / 0.15];
	};
	const stages = createStages(space, center, measureErrors);
	const arcsShiftM =
		2 * space.vehicle.turningRadiusM * (1 - Math.cos(getHandleAngleRad(space, center)));
	const arcsGapM = arcsShiftM + curbDistanceM - corner.y - corner.radiusM;
	const approachM = space.features.has("frontNeighbor.frontCorner")
		? APPROACH_M
		: MARKER_APPROACH_M;
	const nominalGapM =
		moves === "two" ? arcsGapM : Math.max(NOMINAL_SIDE_GAPS_M.three, arcsGapM + MIN_STRAIGHT_M);
	return {
		...createStarts(
			space,
			{ x: corner.x + STOP_OFFSET_M - approachM, edgeY: corner.y + corner.radiusM },
			listSideGapsM(space.layout, nominalGapM),
			nominalGapM,
		),
		firstRuleId: "pullAlongside",
		rules: getRules(space, gapM),
		stages,
		// A long car in a very tight spot has to go deeper.
		shiftedCues: { [stages.at(-1).ruleId]: createLateCurbCue(space) },
		stopStages: [
			{
				ruleId: "pullAlongside",
				isApproach: true,
				featureIds: ["frontNeighbor.frontCorner", "frontNeighbor.windshield"],
				gazes: ["sideWindowR"],
				fixedOptions: [{ cue: PAST_SPOT_CUE, cost: JUDGED_CUE_COST }],
				toleranceM: 1.25,
				errorScaleM: 0.7,
				getDistanceM: (pose) => stages[0].getDistanceM(pose) + STOP_OFFSET_M,
			},
		],
	};
};

export const PARALLEL_TEMPLATE = {
	maxEndOffsetM: 0.03,
	createTemplate,
	listParameters: ({ layout }) => {
		// A spot that takes corrections has no room for wide gaps, and they leave the car further out than the arc.
		const isTight = layout.correctionCounts?.min > 0;
		return MARGINS_M.flatMap(([clearanceM, gapM]) =>
			ARC_CURB_DISTANCES_M.map((curbDistanceM) => ({ clearanceM, gapM, curbDistanceM })),
		).filter(
			({ gapM, curbDistanceM }) =>
				!isTight || (gapM === handWidth && curbDistanceM < ARC_CURB_DISTANCE_M),
		);
	},
};
