import { toRadians } from "../geometry/angles";
import { EPSILON_M } from "../geometry/scalars";
import { advancePose, getEndPose, truncateSegments } from "../kinematics";
import { sweepSegment } from "../physics/sweep";
import { countCorrections } from "../rules/moves";
import { runTask } from "../search";
import { getCueDistanceM } from "./cues";
import { RESTART } from "./rules";

/**
 * @typedef {object} Leg One use of a driving rule.
 * @property {string} ruleId
 * @property {import("./rules").DrivingRule} rule
 * @property {import("./cues").Cue} cue The rule's cue or stop that ended it.
 * @property {{ distanceM: number, steerRad: number }[]} segments
 * @property {import("../layout").Pose} startPose
 * @property {import("../layout").Pose} endPose
 *
 * @typedef {object} Route
 * @property {Leg[]} legs
 * @property {import("../layout").Pose} pose Where it ends.
 * @property {"finished" | "restart" | "blocked"} outcome
 */

/** The ideal path keeps these distances. */
export const PLAN_CLEARANCES = { obstacleM: 0.0995, curbM: 0.03 };

const MAX_STRAIGHT_M = 30;
const MAX_ARC_RAD = toRadians(110);
const DEFAULT_MAX_COUNT = 8;
/** Nobody changes gear or lock to move less than this. */
const MIN_LEG_M = 0.045;
/** When this many rules in a row cannot move the car, it is wedged in. */
const MAX_IDLE_RULE_COUNT = 4;

/** A driver who makes no errors. */
export const EXACT_DRIVER = {
	lockScale: 1,
	drawError: () => 0,
	drawOverrunM: () => 0,
	findCueDistanceM: getCueDistanceM,
	findStopDistanceM: getCueDistanceM,
	estimateM: (distanceM) => distanceM,
	uncertaintyFraction: 0,
};

const getLengthM = (segments) =>
	segments.reduce((sumM, { distanceM }) => sumM + Math.abs(distanceM), 0);

/** Returns the length along `segments` at which `findDistanceM(pose, segment)` is a number. */
const findLengthAlong = ({ vehicle }, startPose, segments, findDistanceM) => {
	let pose = startPose;
	let lengthM = 0;
	for (let index = 0; index < segments.length; index++) {
		const segment = segments[index];
		const distanceM = findDistanceM(pose, segment);
		if (!Number.isNaN(distanceM)) return lengthM + Math.abs(distanceM);
		if (index === segments.length - 1) break;
		lengthM += Math.abs(segment.distanceM);
		pose = advancePose(pose, segment.steerRad, segment.distanceM, vehicle.wheelbaseM);
	}
	return Infinity;
};

const getSegmentsToCue = (space, rule, pose, driver) => {
	const { cue, direction } = rule;
	if (rule.getSegments) return rule.getSegments(pose, driver);
	const steerRad = rule.steerRad * driver.lockScale;
	const maxM = steerRad ? MAX_ARC_RAD * space.vehicle.turningRadiusM : MAX_STRAIGHT_M;
	const longestSegment = { steerRad, distanceM: direction * maxM };
	const cueM =
		direction * driver.findCueDistanceM(space, cue, pose, longestSegment, driver.drawError(cue));
	const lengthM = Number.isNaN(cueM) ? maxM : Math.min(maxM, cueM + driver.drawOverrunM());
	return lengthM > EPSILON_M ? [{ steerRad, distanceM: direction * lengthM }] : [];
};

/** Returns the `segments` that `rule` drives from `pose`, the `cue` that ends them and what is `next`. */
const driveRule = (space, rule, pose, driver, clearances) => {
	let segments = getSegmentsToCue(space, rule, pose, driver);
	if (segments.length === 0) return { segments, next: rule.onPassed ?? rule.next };
	let ending = rule;
	for (let index = 0; index < rule.stops.length; index++) {
		const stop = rule.stops[index];
		const error = driver.drawError(stop.cue);
		const lengthM = findLengthAlong(space, pose, segments, (segmentPose, segment) =>
			driver.findStopDistanceM(space, stop.cue, segmentPose, segment, error),
		);
		if (lengthM === Infinity) continue;
		// A driver who is already too close does not move off.
		segments =
			lengthM < MIN_LEG_M ? [] : truncateSegments(segments, lengthM + driver.drawOverrunM());
		ending = stop;
	}

	let limit = null;
	const freeM = findLengthAlong(space, pose, segments, (segmentPose, segment) => {
		const sweep = sweepSegment(
			space.targets.all,
			segmentPose,
			segment,
			clearances.obstacleM,
			clearances.curbM,
		);
		({ limit } = sweep);
		return limit ? sweep.distanceM : NaN;
	});
	if (!limit) return { segments, cue: ending.cue, next: ending.next };
	const isCurbTouch = limit.isHigh === false && clearances.curbM === 0;
	return {
		segments: truncateSegments(segments, freeM),
		cue: ending.cue,
		next: rule.onCurb ?? RESTART,
		isBlocked: !isCurbTouch,
		isCurbTouch,
	};
};

/**
 * A task that drives by `rules` from `startPose` and returns the Route. It yields the legs so far between
 * them, so a search can drop a route that it has no use for. The ideal path, a Guided recovery and the
 * simulated learner differ only in their start, their `driver` and their `clearances`.
 */
export function* driveRoutine(
	space,
	{ rules, firstRuleId, startPose, driver = EXACT_DRIVER, clearances = PLAN_CLEARANCES },
) {
	const legs = [];
	const useCounts = {};
	let pose = startPose;
	let ruleId = firstRuleId;
	let idleCount = 0;

	while (ruleId) {
		const rule = rules[ruleId];
		useCounts[ruleId] = (useCounts[ruleId] ?? 0) + 1;
		if (
			ruleId === RESTART ||
			idleCount === MAX_IDLE_RULE_COUNT ||
			useCounts[ruleId] > (rule.maxCount ?? DEFAULT_MAX_COUNT)
		) {
			return { legs, pose, outcome: "restart" };
		}
		if (rule.getNext) {
			ruleId = rule.getNext(space, pose, driver, useCounts);
			continue;
		}
		const { segments, cue, next, isBlocked, isCurbTouch } = driveRule(
			space,
			rule,
			pose,
			driver,
			clearances,
		);
		idleCount += 1;
		if (getLengthM(segments) >= MIN_LEG_M || isBlocked) {
			const endPose = getEndPose(pose, segments, space.vehicle.wheelbaseM);
			legs.push({ segments, cue, isCurbTouch, ruleId, rule, startPose: pose, endPose });
			pose = endPose;
			idleCount = 0;
			if (next) yield legs;
		}
		if (isBlocked) return { legs, pose, outcome: "blocked" };
		ruleId = next;
	}
	return { legs, pose, outcome: "finished" };
}

/** @returns {Route} */
export const followRoutine = (space, routine) => runTask(driveRoutine(space, routine));

export const getRouteSegments = ({ legs }) => [].concat(...legs.map(({ segments }) => segments));

/** The straight that ends a route is free. */
export const countRouteCorrections = (maneuver, { legs }) =>
	countCorrections(
		maneuver,
		getRouteSegments({ legs: legs.at(-1)?.rule.steerRad === 0 ? legs.slice(0, -1) : legs }),
	);
