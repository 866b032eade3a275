// Ranks sets of cues by the expected squared error of where they put the car: the error that they
// have without any mistake, plus the variance that each of a driver's errors adds by itself.
import { advancePose } from "../kinematics";
import { DRIVER_ERRORS } from "../referencePoints/driverErrors";
import { enlargeOccluders } from "../referencePoints/occlusion";
import { MAX_STEER_RAD } from "../vehicle";
import { getCueDistanceM, getCueErrorLimits, isCueVisible } from "./cues";
import { createPriorityQueue } from "./priorityQueue";

/** The squared error that stands for a cue that does not come true at all. */
const MISSED_CUE_COST = 30;
const HIDING_COST = 1;
const LOW_NEIGHBOR_M = 0.04;
const UNIFORM_VARIANCE = 1 / 3;

/** Each is one error at its limit, and first moves the turn at `turnIndex`. */
function* listDisturbances(space, turns) {
	yield { startY: DRIVER_ERRORS.sideGapM };
	yield { startRad: DRIVER_ERRORS.headingRad };
	yield { lockScale: 1 + DRIVER_ERRORS.fullLockRad / MAX_STEER_RAD };
	for (let turnIndex = 0; turnIndex < turns.length; turnIndex++) {
		const { cue } = turns[turnIndex];
		const spread = space.features.get(cue.featureId)?.spread;
		yield { turnIndex, cueError: Math.hypot(...getCueErrorLimits(cue)) };
		yield { turnIndex, overrunM: DRIVER_ERRORS.stopM };
		if (spread?.x) yield { turnIndex, featureX: spread.x };
		if (spread?.y) yield { turnIndex, featureY: spread.y };
	}
}

const sumSquaredDifferences = (values, offsets) =>
	values.reduce((sum, value, index) => sum + (value - offsets[index]) ** 2, 0);

/** Returns the sum of the squared changes that `disturbance` makes to the errors of `turns`. */
const measureDisturbance = (space, turns, disturbance) => {
	const { wheelbaseM } = space.vehicle;
	const { turnIndex = 0, startY = 0, startRad = 0, lockScale = 1 } = disturbance;
	let { cueError = 0, overrunM = 0, featureX = 0, featureY = 0 } = disturbance;
	const radiusM = wheelbaseM / Math.tan(MAX_STEER_RAD * lockScale);
	const { x, y, headingRad } = turns[Math.max(0, turnIndex - 1)].pose;
	let pose = { x, y: y + startY, headingRad: headingRad + startRad };
	let squaredError = 0;
	for (let index = turnIndex; index < turns.length; index++) {
		const { stage, rule, cue, errors } = turns[index];
		const segment = { steerRad: rule.steerRad * lockScale, distanceM: rule.direction };
		// Moving the feature one way looks the same as moving the car the other way.
		const apparentPose =
			featureX || featureY ? { ...pose, x: pose.x - featureX, y: pose.y - featureY } : pose;
		const distanceM = getCueDistanceM(space, cue, apparentPose, segment, cueError);
		pose = advancePose(pose, segment.steerRad, distanceM + overrunM, wheelbaseM);
		if (errors) squaredError += sumSquaredDifferences(stage.measureErrors(pose, radiusM), errors);
		cueError = overrunM = featureX = featureY = 0;
	}
	return Number.isNaN(squaredError) ? MISSED_CUE_COST : squaredError;
};

/** Lists the variance of each error, then the cost of each cue that a larger or a lower neighbor would hide. */
function* listExtraCosts(space, crowdedSpace, turns) {
	for (const disturbance of listDisturbances(space, turns))
		yield UNIFORM_VARIANCE * measureDisturbance(space, turns, disturbance);
	for (const { cue, pose, rule } of turns) {
		if (cue.sightLine && !isCueVisible(crowdedSpace, cue, pose, rule.direction, -LOW_NEIGHBOR_M))
			yield HIDING_COST;
	}
}

/** Adds extra costs to the `priority` of `entry` while that is at most `limit`. Tells whether all were added. */
const addExtraCosts = (entry, limit) => {
	do {
		const { done, value } = entry.extraCosts.next();
		if (done) return true;
		entry.priority += value;
	} while (entry.priority <= limit);
	return false;
};

/**
 * Yields `chains` with their whole `cost`, best first. No extra cost is negative, so a chain's costs are
 * added up only while it is the cheapest.
 * @param {import("./cueChains").Chain[]} chains
 */
export function* rankCues(space, chains) {
	const crowdedSpace = { ...space, occluders: enlargeOccluders(space.occluders) };
	const queue = createPriorityQueue();
	for (const chain of chains) {
		const extraCosts = listExtraCosts(space, crowdedSpace, chain.turns);
		queue.push({ chain, extraCosts, priority: chain.cost });
	}
	while (queue.peek()) {
		const best = queue.pop();
		if (addExtraCosts(best, queue.peek()?.priority ?? Infinity))
			yield { ...best.chain, cost: best.priority };
		else queue.push(best);
	}
}
