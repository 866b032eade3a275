import { MANEUVERS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { toWheelRad } from "../../simulation/vehicle";
import { recordEvents, releaseThrottle, startAttempt } from "../unit/support/attempts";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import {
	advanceFor,
	advanceUntil,
	followCoach,
	getTurnSteps,
	obeyInstruction,
} from "../unit/support/driving";
import { driveWithMistakes } from "../unit/support/mistakes";
import { getMissedIds, performAction } from "../unit/support/safetyChecks";

const REACTION_TIME_S = 0.3;
const STEERING_TIME_S = 1.2;
const MIN_UNWIND_STEER_RAD = 0.06;

/** Holds the throttle on each step, and lets go one reaction time after the flash. */
const driveByFlashes = (simulation) => {
	const { input, state, lesson } = simulation;
	const flashes = recordEvents(simulation, "stepReached");
	for (const { index, gear, wheel, steerRad } of lesson.plan.steps) {
		Object.assign(input, { gear, wheelRad: toWheelRad(steerRad) });
		advanceFor(simulation, STEERING_TIME_S);
		input.isThrottlePressed = true;
		advanceUntil(simulation, () => {
			if (wheel === "unwind") {
				const angleRad = Math.max(MIN_UNWIND_STEER_RAD, Math.abs(state.pose.headingRad));
				input.wheelRad = toWheelRad(Math.sign(steerRad) * angleRad);
			}
			return flashes.length > index;
		});
		advanceFor(simulation, REACTION_TIME_S);
		releaseThrottle(simulation);
	}
	return flashes;
};

const PARKING_IDS = MANEUVERS.filter(({ goalRegion }) => goalRegion !== "lane").map(({ id }) => id);

test.each(MANEUVER_IDS)(
	"letting go 0.3 s after each flash passes %s on three streets",
	(maneuverId) => {
		for (const seed of [1, 2, 3]) {
			const simulation = startAttempt("cues", { maneuverId, seed });

			expect(driveByFlashes(simulation)).toHaveLength(simulation.lesson.plan.steps.length);
			expect(simulation.finish()).toMatchObject({
				passed: true,
				contacts: [],
				diagnosis: { cause: "none" },
			});
		}
	},
);

test.each(MANEUVER_IDS)(
	"%s is driven without contact by a learner who steers only until the coach is satisfied",
	(maneuverId) => {
		for (const obstacle of ["none", "post", "highCurb"]) {
			const simulation = startAttempt("guided", { maneuverId, obstacle, spotSize: "veryTight" });
			const { input } = simulation;
			advanceUntil(simulation, () => {
				const { instruction, needsWheel } = simulation.getSnapshot();
				const { wheelRad } = input;
				obeyInstruction(simulation);
				input.wheelRad = wheelRad + toRadians({ left: 1.9, right: -1.9 }[needsWheel] ?? 0);
				return instruction === "finish";
			});

			expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
		}
	},
);

test.each(PARKING_IDS)("every fix that a failed %s offers is coached to a pass", (maneuverId) => {
	const lesson = createSampleLesson({ maneuverId, seed: 5 });
	const fixPoses = getTurnSteps(lesson)
		.flatMap(({ index }) =>
			[-0.6, 0.6].map((errorM) => driveWithMistakes(lesson, { errorsM: { [index]: errorM } })),
		)
		.flatMap(({ fixPose }) => fixPose ?? []);

	expect(fixPoses.length).toBeGreaterThan(0);
	for (const pose of fixPoses) {
		const simulation = createAttemptSimulation({ lesson, level: "guided", resumePoint: { pose } });
		followCoach(simulation);
		const result = simulation.finish();

		expect(result).toMatchObject({
			passed: true,
			isPractice: true,
			isFix: true,
			turnTimings: [],
			diagnosis: { cause: "none" },
			plan: { startPose: pose },
		});
		expect(result.checks.map(({ id }) => id)).not.toContain("moves");
	}
});

test.each(MANEUVER_IDS.flatMap((id) => ["roomy", "veryTight"].map((size) => [id, size])))(
	"%s, %s: a learner who does what the Guided coach asks misses no check",
	(maneuverId, spotSize) => {
		const simulation = startAttempt("guided", { maneuverId, spotSize });
		advanceUntil(simulation, () => {
			const { checkAction, instruction } = simulation.getSnapshot();
			if (checkAction) performAction(simulation, checkAction, 6);
			else obeyInstruction(simulation);
			return instruction === "finish";
		});
		expect(simulation.finish().safetyChecks.length).toBeGreaterThan(1);
		expect(getMissedIds(simulation)).toEqual([]);
	},
);
