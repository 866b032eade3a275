import { toDegrees } from "../geometry/angles";
import { roundToDigits } from "../geometry/scalars";
import { planRecovery } from "../planner";
import { CRITERIA } from "../rules/criteria";
import { countDrivenMoves } from "../rules/moves";
import { areChecksPassed, checkDrive, findCheck } from "../rules/passChecks";
import { measurePose } from "../rules/passLimits";
import { listSafetyChecks } from "../safety/safetyChecks";
import { analyzeDrive } from "./analyzeDrive";
import { diagnoseAttempt } from "./diagnosis";
import { findFixPose, findResumePoint } from "./practiceStarts";
import { createTurnTimings } from "./turnTimings";

/** @typedef {{ t: number, x: number, y: number, headingDeg: number }} PathPoint */

/**
 * @typedef {object} Result All that a review shows, as JSON. The store adds an id and the start time.
 * @property {object} scenario
 * @property {"guided" | "cues" | "test"} level
 * @property {boolean} isPractice The attempt began part of the way through the maneuver.
 * @property {boolean} isFix It began where a failed attempt had ended, and `plan` is the correction.
 * @property {import("../rules/passChecks").Check[]} checks
 * @property {boolean} passed Every check has passed.
 * @property {import("../safety/safetyChecks").SafetyCheck[]} safetyChecks The signals and looks.
 * @property {boolean} collided
 * @property {number} finalAngleDeg To the axis of the spot.
 * @property {number | null} curbDistanceCm Null where the rule set has no curb distance.
 * @property {number} moves
 * @property {number} durationS Simulation time.
 * @property {PathPoint[]} path Of the rear axle. Every `pathIndex` refers to it.
 * @property {import("../attempt/eventLog").AttemptEvent[]} events
 * @property {object[]} contacts The "contact" events.
 * @property {{ actorType: string, path: PathPoint[] }[]} roadUserTracks
 * @property {import("./turnTimings").TurnTiming[]} turnTimings
 * @property {import("./diagnosis").Diagnosis} diagnosis
 * @property {?{ stepIndex: number }} resumePoint Where "Retry from here" starts.
 * @property {?import("../layout").Pose} fixPose Where "Fix this park" starts.
 * @property {string} carId
 * @property {object} car With `seat`, `layout` and `plan`, the lesson as it was driven.
 * @property {object} seat
 * @property {object} layout
 * @property {object} plan
 */

const toPathPoint = ({ timeS, x, y, headingRad }) => ({
	t: roundToDigits(timeS, 2),
	x: roundToDigits(x, 3),
	y: roundToDigits(y, 3),
	headingDeg: roundToDigits(toDegrees(headingRad), 2),
});

/**
 * Scores an ended `drive` that began at step `firstStepIndex` of the lesson's plan. A coach was at that
 * plan's `coachedStep` when it ended.
 * @returns {Result}
 */
export const scoreAttempt = ({
	lesson,
	level,
	drive,
	roadUserTracks,
	firstStepIndex,
	coachedStep,
	isPractice,
}) => {
	const { scenario, car, seat } = lesson;
	const { fitting, ...layout } = lesson.layout;
	const { trace, events } = drive;
	const filterEvents = (type) => events.filter(({ eventType }) => eventType === type);
	const contacts = filterEvents("contact");
	const steps = lesson.plan.steps.slice(firstStepIndex);
	const isFix = steps.length === 0;
	const plan = (isFix && planRecovery(lesson.layout, trace[0])) || lesson.plan;
	const checks = checkDrive(drive).filter(({ id }) => !isFix || id !== "moves");
	const score = { checks, contacts, passed: areChecksPassed(checks) };
	const analysis = analyzeDrive(lesson, drive, steps, coachedStep);
	const diagnosis = diagnoseAttempt(analysis, score);

	return {
		...score,
		scenario,
		level,
		carId: car.id,
		durationS: roundToDigits(filterEvents("ended")[0].timeS, 1),
		finalAngleDeg: CRITERIA.angle.measureFinalPose(measurePose(layout, trace.at(-1))),
		curbDistanceCm: findCheck(checks, "curb")?.value ?? null,
		moves: countDrivenMoves(drive),
		collided: contacts.some(({ isCollision }) => isCollision),
		isPractice,
		safetyChecks: listSafetyChecks(drive),
		isFix,
		turnTimings: createTurnTimings(steps, analysis.legs),
		path: trace.map(toPathPoint),
		events,
		roadUserTracks: roadUserTracks.map(({ actorType, samples }) => ({
			actorType,
			path: samples.map(toPathPoint),
		})),
		car,
		seat,
		layout,
		plan: { startPose: plan.startPose, segments: plan.segments, steps: plan.steps },
		diagnosis,
		resumePoint: findResumePoint(diagnosis),
		fixPose: score.passed ? null : findFixPose(lesson.layout, trace.at(-1), diagnosis),
	};
};
