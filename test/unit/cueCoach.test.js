import { toWheelRad } from "../../simulation/vehicle";
import { recordEvents, releaseThrottle, startAttempt } from "./support/attempts";
import { MANEUVER_IDS } from "./support/cases";
import { advanceFor, advanceUntil, driveDistance, driveSegments } from "./support/driving";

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

test("the pulse builds up to the flash and then ends, and nothing brakes", () => {
	const simulation = startAttempt("cues");
	const { state, input } = simulation;
	const [step] = simulation.lesson.plan.steps;
	const intensities = [];
	Object.assign(input, { gear: "drive", isThrottlePressed: true });
	advanceUntil(simulation, () => {
		if (state.cueIntensity !== intensities.at(-1)) intensities.push(state.cueIntensity);
		return state.travelledM > step.distanceM + 0.6;
	});
	const buildUp = intensities.slice(0, -1);

	expect(buildUp.length).toBeGreaterThan(20);
	expect(buildUp).toEqual([...buildUp].sort((first, second) => first - second));
	expect([buildUp[0], ...intensities.slice(-2)]).toEqual([0, 1, 0]);
	expect(simulation.getSnapshot().instruction).toBeNull();
	expect(state.targetWheelRad).toBeNull();
});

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
	"%s flashes once at each reference point of a very tight spot",
	(maneuverId) => {
		const simulation = startAttempt("cues", { maneuverId, spotSize: "veryTight" });
		const { steps, segments } = simulation.lesson.plan;
		const reachedEvents = recordEvents(simulation, "stepReached");
		driveSegments(simulation, segments);

		expect(reachedEvents.map(({ step }) => step.index)).toEqual(steps.map(({ index }) => index));
	},
);

test("the flashes come again after the learner pulls out and starts over", () => {
	const simulation = startAttempt("cues");
	const [approach, reverse, swing] = simulation.lesson.plan.steps;
	const retrace = (step) => ({ ...step, distanceM: -step.distanceM });
	driveSegments(simulation, [approach, reverse, swing, retrace(swing), retrace(reverse)]);
	const reachedEvents = recordEvents(simulation, "stepReached");
	driveSegments(simulation, [{ ...reverse, distanceM: reverse.distanceM - 0.4 }, swing]);

	expect(reachedEvents.map(({ step }) => step.index)).toEqual([reverse.index, swing.index]);
});

test("Test level shows no step, mark or pulse", () => {
	const simulation = startAttempt("test");
	driveDistance(simulation, simulation.lesson.plan.steps[0]);

	expect(simulation.state).toMatchObject({ step: null, targetWheelRad: null, cueIntensity: 0 });
});
