import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import {
	followCoachUntil,
	holdThrottleFor,
	releaseThrottle,
	startAttempt,
} from "./support/attempts";
import { advanceFor, followCoach } from "./support/driving";

test.each([
	["pullAlongside", 0],
	["swingIn", MAX_WHEEL_RAD],
])("the review blames an overridden brake, not the heeded one at %s", (textKey, wheelRad) => {
	const simulation = startAttempt("guided");
	followCoachUntil(simulation, (step) => step.textKey === textKey);
	simulation.input.wheelRad = wheelRad;
	holdThrottleFor(simulation, "reverse", 3);
	followCoachUntil(simulation, (step) => step.textKey === "counterSteer");
	const { index: stepIndex } = simulation.state.step;
	for (const durationS of [2, 1]) {
		holdThrottleFor(simulation, "reverse", durationS);
		releaseThrottle(simulation);
	}
	followCoach(simulation);

	expect(simulation.finish().diagnosis).toMatchObject({ cause: "notSteered", stepIndex });
});

describe.each([
	["pullAlongside", 1, 0, "notDriven"],
	["pullAlongside", 2, 0, "wrongGear"],
	["swingIn", 1, MAX_WHEEL_RAD, "turnWrongWay"],
])("after a brake at %s and %i presses of the pedal", (textKey, pressCount, wheelRad, cause) => {
	const startBrakedAttempt = () => {
		const simulation = startAttempt("guided");
		followCoachUntil(simulation, (step) => step.textKey === textKey);
		simulation.input.wheelRad = wheelRad;
		for (let count = 0; count < pressCount; count++) {
			holdThrottleFor(simulation, "reverse", 3);
			releaseThrottle(simulation);
		}
		return simulation;
	};

	test(`the review of a learner who finishes there names ${cause}`, () => {
		expect(startBrakedAttempt().finish().diagnosis.cause).toBe(cause);
	});

	test("the review of a learner who finishes in a later step says to carry on", () => {
		const simulation = startBrakedAttempt();
		followCoachUntil(simulation, (step) => step.textKey === "reverseDiagonally");
		simulation.input.wheelRad = 0;
		advanceFor(simulation, 3);
		holdThrottleFor(simulation, "reverse", 0.8);

		expect(simulation.finish().diagnosis).toMatchObject({ cause: "unfinished", stepIndex: 3 });
	});
});

test("an early turn that the learner took back does not explain finishing before the turn", () => {
	const simulation = startAttempt("guided", { maneuverId: "forwardParallel-right" });
	holdThrottleFor(simulation, "drive", 1.6);
	releaseThrottle(simulation);
	simulation.input.wheelRad = -MAX_WHEEL_RAD;
	advanceFor(simulation, 3);
	holdThrottleFor(simulation, "drive", 0.6);
	releaseThrottle(simulation);
	followCoachUntil(simulation, (step) => step.textKey === "steerIn");

	expect(simulation.finish().diagnosis.cause).toBe("unfinished");
});
