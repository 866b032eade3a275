// Reverse parallel parking. The entry ends on a left-lock circle, and everything after it depends
// only on that circle's center, which is found by planning backwards from the parked pose.
import { toRadians } from "../geometry/angles";
import { getInnerCorners } from "../geometry/boxes";
import { clamp, createRange } from "../geometry/scalars";
import { getTurnCenter } from "../kinematics";
import { countCorrections } from "../rules/moves";
import { measurePose } from "../rules/passLimits";
import { findFirstResult } from "../search";
import { createApproach, getFreeLengthM, getLaneEdgeY, getObstacle } from "./approach";
import { appendAlignment, appendCentering, getTargetCurbDistanceM } from "./parallelFinish";
import { STAGE_FACTORIES } from "./parallelStages";
import {
	appendLegToLimit,
	createArcLeg,
	FULL_LEFT,
	FULL_RIGHT,
	getLastLegLengthM,
	MIN_LEG_M,
	startRoute,
} from "./routes";
import { CLEARANCES_M, MIN_CLEARANCE_M, sweepSegment } from "./space";
import { getFitClearanceM, getSweepRadiusM, verifyTemplate } from "./templates";

const REQUIRED_CORRECTION_COUNTS = { roomy: 0, medium: 0, tight: 1, veryTight: 1 };
const MAX_CORRECTION_COUNT = 6;
const SIDE_GAPS_M = {
	three: {
		preferredM: 1,
		values: createRange(0.76, 1.16, 0.02),
		reserve: createRange(0.6, 1.4, 0.05),
	},
	two: {
		preferredM: 0.7,
		values: createRange(0.45, 1, 0.05),
		reserve: createRange(0.4, 1.1, 0.02),
	},
};
const CURB_SLACK_M = 0.06;
const SHARED_RANGE_M = 0.2;
const MAX_CURB_DISTANCE_M = 0.28;

/** Drives out of the spot in `legCount` full-lock arcs; returns the center of the arc after them. */
const findEntryCenter = (space, { legCount, runFraction }, clearanceM) => {
	const { targetPose } = space.layout;
	const firstDirection = legCount % 2 === 0 ? 1 : -1;
	const freeLengthM = getFreeLengthM(space);
	if (freeLengthM < clearanceM) return null;
	const straight = {
		steerRad: 0,
		distanceM: -firstDirection * runFraction * (freeLengthM - MIN_CLEARANCE_M),
	};
	let route = appendLegToLimit(space, startRoute(targetPose), straight, clearanceM);

	for (let index = legCount; index > 0; index--) {
		const arc = createArcLeg(space, null, index % 2 === 0 ? FULL_LEFT : FULL_RIGHT, toRadians(20));
		route = appendLegToLimit(space, route, arc, clearanceM);
		if (getLastLegLengthM(route) < MIN_LEG_M) return null;
	}
	const exitArc = createArcLeg(space, null, FULL_LEFT, toRadians(30));
	if (sweepSegment(space, route.pose, exitArc, clearanceM).limit) return null;
	return getTurnCenter(route.pose, space.vehicle.turningRadiusM);
};

/** Returns the largest x of an entry circle at `centerY` whose nose clears the car in front. */
const getMaxCenterX = (space, centerY, clearanceM) => {
	const frontCar = getObstacle(space, "frontCar");
	const corner = getInnerCorners(frontCar)[1];
	const reachM = getSweepRadiusM(space.vehicle, "front") + frontCar.cornerRadiusM + clearanceM;
	return corner.x - Math.sqrt(Math.max(0, reachM ** 2 - (centerY - corner.y) ** 2));
};

/** Returns the rectangle in which the fit may move the entry circle's center. */
const getCenterBounds = (space, center, clearanceM, correctionCount) => {
	const fitClearanceM = getFitClearanceM(clearanceM);
	return {
		minX: center.x - 0.04 - (clearanceM - fitClearanceM) * (2 + 2 * correctionCount),
		maxX: clamp(getMaxCenterX(space, center.y, fitClearanceM), center.x, center.x + 0.6),
		minY: center.y - CURB_SLACK_M,
		maxY: center.y + CURB_SLACK_M,
	};
};

/**
 * Returns the center and bounds that also serve any longer spot. There the reverse ends parallel,
 * without the straightening that moves the car away from the curb, so the circle lies higher.
 */
const getSharedRegion = (space, clearanceM) => {
	const minY = space.layout.targetPose.y + space.vehicle.turningRadiusM - CURB_SLACK_M;
	const maxY = minY + 1.5 * CURB_SLACK_M;
	const y = (minY + maxY) / 2;
	const maxX = getMaxCenterX(space, y, getFitClearanceM(clearanceM));
	return [
		{ x: maxX - SHARED_RANGE_M / 2, y },
		{ minX: maxX - SHARED_RANGE_M, maxX, minY, maxY },
	];
};

const finishEntry = (space, route, correctionCount, clearanceM) => {
	const aligned = appendAlignment(space, route, {
		clearanceM,
		minCorrectionCount: correctionCount,
		maxCorrectionCount: correctionCount,
	});
	if (!aligned) return null;
	const { curbDistanceM } = measurePose(space.layout, aligned.pose);
	if (Math.abs(curbDistanceM - getTargetCurbDistanceM(space)) > CURB_SLACK_M) return null;
	if (curbDistanceM > MAX_CURB_DISTANCE_M) return null;
	const centered = appendCentering(space, aligned, MIN_CLEARANCE_M);
	if (!centered) return null;
	return countCorrections(space.layout.maneuver, centered.legs) === correctionCount
		? centered
		: null;
};

const createTemplate = (space, correctionCount, clearanceM, exit) => {
	const center = findEntryCenter(space, exit, clearanceM);
	if (!center) return null;
	const { moves } = space.layout.maneuver;
	const { preferredM, values, reserve } = SIDE_GAPS_M[moves];
	const edgeY = getLaneEdgeY(space, "frontCar");
	const bounds = getCenterBounds(space, center, clearanceM, correctionCount);
	const createStart = (sideGapM) => createApproach(space, edgeY, sideGapM, preferredM);
	const createStages = STAGE_FACTORIES[moves];
	const radiusM = space.vehicle.turningRadiusM;

	return verifyTemplate(space, {
		clearanceM,
		entryCenter: center,
		starts: values.map(createStart),
		reserveStarts: reserve.map(createStart),
		stages: createStages(radiusM, center, bounds),
		createSharedStages: () => createStages(radiusM, ...getSharedRegion(space, clearanceM)),
		finish: (route, minGapM) =>
			findFirstResult(new Set([clearanceM, minGapM]), (gapM) =>
				finishEntry(space, route, correctionCount, gapM),
			),
	});
};

/**
 * Returns the ways out of the spot that have `correctionCount` corrections. `runFraction` is how far
 * off-center the parked pose is; a shorter final straightening keeps the tire further from the curb.
 */
const getExits = (correctionCount) => [
	{ legCount: 2 * correctionCount, runFraction: 1 },
	...(correctionCount === 0 ? [0.2, 0.5, 1] : [1]).map((runFraction) => ({
		legCount: 2 * correctionCount + 1,
		runFraction,
	})),
];

export const planParallel = (space) => {
	const { customSpot, spotSize } = space.layout.scenario;
	const minCount = customSpot ? 0 : REQUIRED_CORRECTION_COUNTS[spotSize];

	return findFirstResult(createRange(minCount, MAX_CORRECTION_COUNT, 1), (count) =>
		findFirstResult(CLEARANCES_M, (clearanceM) =>
			findFirstResult(getExits(count), (exit) => createTemplate(space, count, clearanceM, exit)),
		),
	);
};
