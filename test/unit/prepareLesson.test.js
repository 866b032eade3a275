import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { prepareLesson } from "../../simulation/attempt/prepareLesson";
import { omitRoadTestRules } from "../../simulation/roadTests";
import { driveNonStop } from "../../simulation/traffic/nonStopDrive";
import { createScenario } from "./support/cases";

jest.mock("../../simulation/traffic/nonStopDrive", () => ({
	driveNonStop: jest.fn(jest.requireActual("../../simulation/traffic/nonStopDrive").driveNonStop),
}));

test("prepareLesson times the traffic with one dry run in each step, and leaves none to the attempt", () => {
	const maneuverId = "pullOut-right";
	const scenario = createScenario({ maneuverId, obstacle: "traffic", seed: 5 });
	const task = prepareLesson({ scenario, car: DEFAULT_CAR });
	const runCounts = [];
	for (let isDone = false; !isDone; driveNonStop.mockClear()) {
		isDone = task.next().done;
		runCounts.push(driveNonStop.mock.calls.length);
	}
	expect(Math.max(...runCounts)).toBe(1);
	expect(runCounts.filter(Boolean).length).toBeGreaterThan(1);

	const lesson = omitRoadTestRules(createLesson(scenario, DEFAULT_CAR));
	expect(createAttemptSimulation({ lesson, level: "test" }).state.actors).toHaveLength(3);
	expect(driveNonStop).not.toHaveBeenCalled();
});
