import { roundToDigits } from "../geometry/scalars";
import { sampleSegments } from "../kinematics";
import { countDrivenMoves, hasWrongEntry } from "./moves";
import { isCenterInSpot, measurePose, toOverhangCm } from "./passLimits";
import { ROAD_TEST_CRITERIA } from "./roadTestCriteria";

/**
 * @typedef {object} Drive What an attempt has recorded so far.
 * @property {object} layout
 * @property {object} plan The ideal path.
 * @property {object} startPose Where `segments` begin.
 * @property {object[]} segments Includes the part of the plan that a resumed attempt skipped.
 * @property {object[]} trace The driven poses, each with the segment that led to it.
 * @property {object[]} events The event log.
 * @property {string} level
 *
 * @typedef {object} Occurrence One moment that a criterion counts.
 * @property {number} pathIndex
 * @property {string} [safetyCheckId] The signal or look that was missed.
 * @property {object} [contact] The "contact" event.
 */

/**
 * @typedef {object} Criterion Its strings are `check.<id>` and `review.cause.<cause>`.
 * @property {(measurement: object, layout: object, pose: object) => number} [measureFinalPose] The
 *   value, if the final pose decides it. It is rounded as shown, so a figure agrees with its result.
 * @property {(drive: Drive) => number} [measureDrive] The value otherwise.
 * @property {(drive: Drive) => Occurrence[]} [listOccurrences] Replaces both; the value is their count.
 * @property {boolean} [isFaultPerOccurrence] Each one beyond the limit is a fault of its own.
 * @property {(drive: Drive) => number} [measureIdeal] The plan's value, for `maxOverIdeal` limits.
 * @property {"figure" | "yesNo" | "failure"} [display] The review shows the value, or whether it
 *   passed, or a notice only if it failed.
 * @property {string} [unit] Of a figure: "degree", "centimeter" or another key of `units.short`.
 * @property {number} scale The difference in value that weighs 1 when attempts are ranked.
 * @property {(check: object, layout: object) => string} getCause The diagnosis of a failure.
 * @property {boolean} [isFinal] Once it has failed, no further driving can pass it.
 * @property {boolean} [isRootCause] No fault in following the plan explains a failure.
 */

const PLAN_SPACING_M = 0.1;

const measureFarLaneCm = (layout, poses) =>
	poses.reduce(
		(maxCm, pose) => Math.max(maxCm, toOverhangCm(measurePose(layout, pose).farLaneOverhangM)),
		0,
	);

const isFacingBackward = ({ angleDeg, isInsideLane }, layout, pose) =>
	Math.abs(angleDeg) > 90 &&
	(layout.maneuver.goalRegion === "lane" ? isInsideLane : isCenterInSpot(layout, pose));

/** @type {Record<string, Criterion>} */
export const CRITERIA = {
	angle: {
		measureFinalPose: ({ angleDeg }) => roundToDigits(90 - Math.abs(90 - Math.abs(angleDeg)), 1),
		display: "figure",
		unit: "degree",
		scale: 3,
		getCause: () => "angle",
	},
	curb: {
		measureFinalPose: ({ curbDistanceM }) => Math.max(0, Math.round(100 * curbDistanceM)),
		display: "figure",
		unit: "centimeter",
		scale: 10,
		getCause: ({ value, limit }) => (value > limit.max ? "curbFar" : "curbClose"),
	},
	center: {
		measureFinalPose: ({ centerOffsetM }) => Math.round(100 * Math.abs(centerOffsetM)),
		display: "figure",
		unit: "centimeter",
		scale: 10,
		getCause: () => "offCenter",
	},
	insideSpot: {
		measureFinalPose: ({ endOverhangM }) => toOverhangCm(endOverhangM),
		display: "failure",
		unit: "centimeter",
		scale: 20,
		getCause: () => "outsideSpot",
	},
	insideBay: {
		measureFinalPose: ({ bayEntranceOverhangM }) => toOverhangCm(bayEntranceOverhangM),
		display: "failure",
		unit: "centimeter",
		scale: 20,
		getCause: () => "outsideSpot",
	},
	insideLane: {
		measureFinalPose: ({ laneOverhangM }) => toOverhangCm(laneOverhangM),
		display: "yesNo",
		scale: 20,
		getCause: () => "outsideLane",
	},
	facing: {
		measureFinalPose: (...parameters) => Number(isFacingBackward(...parameters)),
		display: "failure",
		scale: 0.2,
		getCause: (_, { maneuver }) =>
			maneuver.goalRegion === "bay" ? `${maneuver.entry}EntryExpected` : "againstTraffic",
		isRootCause: true,
	},
	entry: {
		measureDrive: (drive) => Number(hasWrongEntry(drive)),
		display: "failure",
		scale: 0.2,
		getCause: (_, { maneuver }) => `${maneuver.entry}EntryExpected`,
		isRootCause: true,
	},
	farLane: {
		measureDrive: ({ layout, trace }) => measureFarLaneCm(layout, trace),
		measureIdeal: ({ layout, plan }) =>
			measureFarLaneCm(
				layout,
				sampleSegments(plan.startPose, plan.segments, layout.vehicle.wheelbaseM, PLAN_SPACING_M),
			),
		display: "failure",
		scale: 50,
		getCause: () => "farLane",
		isFinal: true,
	},
	moves: {
		measureDrive: countDrivenMoves,
		measureIdeal: ({ plan }) => plan.moveCount,
		display: "figure",
		unit: "count",
		scale: 1,
		getCause: () => "extraMoves",
		isFinal: true,
	},
	collision: {
		measureDrive: ({ events }) => events.filter(({ isCollision }) => isCollision).length,
		display: "failure",
		scale: 1,
		getCause: () => "collision",
		isFinal: true,
	},
	...ROAD_TEST_CRITERIA,
};
