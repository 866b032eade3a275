import * as fc from "fast-check";
import { createLesson, SITUATIONS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { createRandom } from "../../simulation/random";
import { isParked } from "../../simulation/rules/passChecks";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { holdThrottleFor } from "../unit/support/attempts";
import {
	createScenario,
	createSizedScenarios,
	MANEUVER_IDS,
	sampleCars,
} from "../unit/support/cases";
import { advanceFor, advanceUntil, followCoach, obeyInstruction } from "../unit/support/driving";

const SLIP_COUNT = 5;
const MAX_OBEDIENT_FRAME_COUNT = 500;

/** Obeys the coach, but five times holds the throttle for 0.5–3 s with a random gear and wheel. */
const driveWithSlips = (simulation, random) => {
	for (let slipIndex = 0; slipIndex < SLIP_COUNT; slipIndex++) {
		let frameCount = random.getNumber(0, MAX_OBEDIENT_FRAME_COUNT);
		advanceUntil(simulation, () => {
			obeyInstruction(simulation);
			return frameCount-- <= 0;
		});
		simulation.input.isThrottlePressed = false;
		advanceFor(simulation, random.getItem([0, 0.5]));
		simulation.input.wheelRad = random.getItem([-1, 0, 1]) * MAX_WHEEL_RAD;
		holdThrottleFor(simulation, random.getItem(["drive", "reverse"]), random.getNumber(0.5, 3));
	}
	followCoach(simulation);
	return { failure: simulation.getSnapshot().failure, ...simulation.finish() };
};

test("with five slips, 90% of the attempts pass, none collides and the coach knows which", () => {
	const random = createRandom(12);
	const results = sampleCars(6 * MANEUVER_IDS.length, 12).map((car, index) => {
		const scenario = createScenario({ maneuverId: MANEUVER_IDS[index % MANEUVER_IDS.length] });
		const lesson = createLesson(scenario, car);
		return driveWithSlips(createAttemptSimulation({ lesson, level: "guided" }), random);
	});

	expect(results.filter(({ passed }) => passed).length / results.length).toBeGreaterThanOrEqual(
		0.9,
	);
	expect(results.filter(({ collided }) => collided)).toHaveLength(0);
	expect(results.filter(({ passed, failure }) => passed === Boolean(failure))).toHaveLength(0);
});

test("a driver with errors of up to ±0.5 m on each entry turn ends parked in 95% of runs", () => {
	const scenarios = MANEUVER_IDS.flatMap((maneuverId) => createSizedScenarios({ maneuverId }));
	const cars = sampleCars(3 * scenarios.length, 5);
	const errorsCm = fc.sample(fc.noBias(fc.integer({ min: -50, max: 50 })), {
		numRuns: 5 * cars.length,
		seed: 6,
	});
	const parkedCars = cars.filter((car, index) => {
		const obstacle = SITUATIONS[(index + Math.floor(index / scenarios.length)) % SITUATIONS.length];
		const lesson = createLesson({ ...scenarios[index % scenarios.length], obstacle }, car);
		const simulation = createAttemptSimulation({ lesson, level: "guided" });
		followCoach(simulation, { getTurnErrorM: () => errorsCm.pop() / 100 });
		return isParked(lesson.layout, simulation.state.pose);
	});

	expect(parkedCars.length / cars.length).toBeGreaterThanOrEqual(0.95);
});
