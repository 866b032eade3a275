import { toDegrees } from "../geometry/angles";
import { roundToDigits } from "../geometry/scalars";
import { CRITERIA } from "../rules/criteria";
import { countDrivenMoves } from "../rules/moves";
import { areChecksPassed, checkDrive, findCheck } from "../rules/passChecks";
import { measurePose } from "../rules/passLimits";
import { listSafetyChecks } from "../safety/safetyChecks";
import { findMinimum } from "../search";
import { diagnoseAttempt } from "./diagnosis";
import { matchTurns, ON_TIME_LIMIT_M, TURN_TIMING_CAUSES } from "./turnTimings";

/** @typedef {{ t: number, x: number, y: number, headingDeg: number }} PathPoint */

/**
 * @typedef {object} Result All that a review shows, as JSON. The store adds an id and the start time.
 * @property {object} scenario
 * @property {"guided" | "cues" | "test"} level
 * @property {boolean} isPractice The attempt began part of the way through the maneuver.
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
 * @property {{ stepIndex: number, deltaM: ?number, pathIndex: ?number }[]} turnTimings
 * @property {{ cause: string, stepIndex: ?number, amount: ?number, outcome: ?string }} diagnosis
 * @property {?{ stepIndex: number }} resumePoint Where "Retry from here" starts.
 * @property {string} carId
 * @property {object} car With `seat`, `layout` and `plan`, the lesson as it was driven.
 * @property {object} seat
 * @property {object} layout
 * @property {object} plan
 */

/** These go wrong on the approach, which a plain retry repeats. */
const START_CAUSES = ["startWide", "startClose", "startSkewed"];

const toPathPoint = ({ timeS, x, y, headingRad }) => ({
	t: roundToDigits(timeS, 2),
	x: roundToDigits(x, 3),
	y: roundToDigits(y, 3),
	headingDeg: roundToDigits(toDegrees(headingRad), 2),
});

/** Returns the timing of the turn that `diagnosis` blames, else of the worst one, or null. */
export const findMistimedTurn = ({ diagnosis, turnTimings }) =>
	TURN_TIMING_CAUSES.includes(diagnosis.cause)
		? turnTimings.find(({ stepIndex }) => stepIndex === diagnosis.stepIndex)
		: findMinimum(turnTimings, ({ deltaM }) =>
				Math.abs(deltaM) > ON_TIME_LIMIT_M ? -Math.abs(deltaM) : Infinity,
			);

const findResumePoint = (diagnosis, turnTimings) => {
	const faultStepIndex = START_CAUSES.includes(diagnosis.cause) ? null : diagnosis.stepIndex;
	const stepIndex = faultStepIndex ?? findMistimedTurn({ diagnosis, turnTimings })?.stepIndex;
	return stepIndex === undefined ? null : { stepIndex };
};

/**
 * Scores an ended `drive` that began at step `firstStepIndex` of the lesson's plan.
 * @returns {Result}
 */
export const scoreAttempt = ({
	lesson,
	level,
	drive,
	roadUserTracks,
	firstStepIndex,
	isPractice,
}) => {
	const { scenario, car, seat, plan } = lesson;
	const { referenceSites, ...layout } = lesson.layout;
	const { trace, events } = drive;
	const filterEvents = (type) => events.filter(({ eventType }) => eventType === type);
	const contacts = filterEvents("contact");
	const [firstRecovery = null] = filterEvents("replanned");
	const checks = checkDrive(drive);
	const score = { checks, contacts, passed: areChecksPassed(checks) };
	const turns = matchTurns(lesson, trace, firstStepIndex, firstRecovery);
	const turnTimings = turns.map(({ step, run, deltaM }) => ({
		stepIndex: step.index,
		deltaM,
		pathIndex: run?.startIndex ?? null,
	}));
	const diagnosis = diagnoseAttempt(lesson, trace, turns, {
		...score,
		hasRecovered: firstRecovery !== null,
	});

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
		turnTimings,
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
		resumePoint: findResumePoint(diagnosis, turnTimings),
	};
};
