import { recordEvents, startAttempt } from "./support/attempts";
import { MANEUVER_IDS } from "./support/cases";
import { advanceUntil, driveDistance, driveSegments } from "./support/driving";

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
