import { describeStep } from "../../captions/stepCaptions";
import { scoreRun } from "../../scripts/transfer/scoreRun";
import { simulateLearner } from "../../scripts/transfer/simulateLearner";
import { createLesson, DEFAULT_SEAT } from "../../simulation";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getLayoutDriverView } from "../../simulation/body/driverView";
import { createCar, createScenario } from "../unit/support/cases";
import { createFormat } from "../unit/support/format";

const PICKUP = { ...createCar(5900, 2030), bodyType: "pickup" };
const LONG_VAN = { ...createCar(5910, 2020), bodyType: "van" };
const LOW_SEAT = { ...DEFAULT_SEAT, heightStep: -1 };
const HIGH_SEAT = { ...DEFAULT_SEAT, heightStep: 2 };

describe("where the sill hides the nose of the car behind a gap", () => {
	const scenario = createScenario({ maneuverId: "forwardParallel-right" });
	const { layout, plan } = createLesson(scenario, PICKUP, LOW_SEAT);
	const [approach, turn] = plan.steps;

	test("the first turn is taught from the start of the gap", () => {
		const eye = toWorldPoint(turn.startPose, getLayoutDriverView(layout).eye);

		expect(describeStep(approach, layout, createFormat("en")).caption).toContain(
			"until your shoulder is level with the front of the car beside you",
		);
		expect(approach.gaze).toBe("sideWindowR");
		expect(Math.abs(eye.x)).toBeLessThanOrEqual(0.25);
	});

	test("an imprecise learner passes within 5 points of one who sees that nose, with no collision", () => {
		const simulateRuns = (seat) => {
			const lesson = createLesson(scenario, PICKUP, seat);
			return Array.from({ length: 200 }, (_, seed) =>
				scoreRun(simulateLearner({ scenario, car: PICKUP, seat, seed }), lesson.plan),
			);
		};
		const getPassRate = (runs) => runs.filter(({ passed }) => passed).length / runs.length;
		const runs = simulateRuns(LOW_SEAT);

		expect(createLesson(scenario, PICKUP, HIGH_SEAT).plan.steps[0].cue.cueType).toBe("landmark");
		expect(runs.filter(({ collided }) => collided)).toEqual([]);
		expect(getPassRate(runs)).toBeGreaterThanOrEqual(getPassRate(simulateRuns(HIGH_SEAT)) - 0.05);
	});
});

test("a long van stops past a bay at a line, not after a distance from an arbitrary start", () => {
	const scenario = createScenario({ maneuverId: "perpendicular-left-reverse" });
	const [approach] = createLesson(scenario, LONG_VAN, DEFAULT_SEAT).plan.steps;

	expect(approach.cue.featureId).toMatch(/^line4/);
});
