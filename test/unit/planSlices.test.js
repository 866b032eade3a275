import { searchLesson } from "../../simulation";
import { createCar, createScenario } from "./support/cases";

const CAR = createCar(5810, 2030);
const INPUTS = [
	{ maneuverId: "parallel-right-three", spotSize: "veryTight", obstacle: "highCurb" },
	{ maneuverId: "parallel-right-three", spotSize: "medium", obstacle: "van" },
	{ maneuverId: "forwardParallel-left", obstacle: "post" },
	{ maneuverId: "perpendicular-right-reverse", spotSize: "tight" },
].map((overrides) => [createScenario(overrides), CAR]);

test("lessons that are planned in alternating steps, beside abandoned ones, equal those planned alone", () => {
	let expectedPlans;
	jest.isolateModules(() => {
		const { createLesson } = require("../../simulation");
		expectedPlans = INPUTS.map((inputs) => createLesson(...inputs).plan);
	});

	const runs = INPUTS.map((inputs) => ({ task: searchLesson(...inputs) }));
	for (const inputs of INPUTS) {
		const abandonedTask = searchLesson(...inputs);
		for (let count = 0; count < 15; count++) expect(abandonedTask.next().done).toBe(false);
	}
	while (runs.some((run) => !run.step?.done)) {
		for (const run of runs.filter(({ step }) => !step?.done)) run.step = run.task.next();
	}

	expect(runs.map(({ step }) => step.value.plan)).toEqual(expectedPlans);
});
