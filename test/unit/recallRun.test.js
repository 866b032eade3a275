import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson, MANEUVERS, SPOT_SIZES } from "../../simulation";
import { createRecallRun } from "../../simulation/recallRun";
import { classifyDelta } from "../../simulation/scoring/turnTimings";
import { createSampleLesson, createScenario } from "./support/cases";

const FRAME_S = 1 / 60;

describe.each(MANEUVERS.map(({ id }) => id))("%s", (maneuverId) => {
	test.each(SPOT_SIZES)(
		"each turn in a %s spot is on time within 0.3 m of its pose",
		(spotSize) => {
			const { layout, plan } = createLesson(createScenario({ maneuverId, spotSize }), DEFAULT_CAR);
			const turns = plan.steps.filter(({ isTurn }) => isTurn);
			expect(turns.length).toBeGreaterThan(0);

			for (const step of turns) {
				const run = createRecallRun(step, layout.vehicle);
				const distancesM = { early: [], onTime: [], late: [], missed: [] };
				while (run.getDeltaM() !== null) {
					const { x, y } = run.advance(FRAME_S);
					const distanceM = Math.hypot(x - step.triggerPose.x, y - step.triggerPose.y);
					distancesM[classifyDelta(run.getDeltaM())].push(distanceM);
				}

				expect(Math.min(...distancesM.onTime)).toBeLessThan(0.01);
				expect(Math.max(...distancesM.onTime)).toBeLessThan(0.301);
				expect(Math.min(...distancesM.early, ...distancesM.late)).toBeCloseTo(0.3, 1);
				expect(distancesM.missed).toHaveLength(1);
			}
		},
	);
});

test("one slow frame moves the car less than the limit for a turn on time", () => {
	const { layout, plan } = createSampleLesson();
	const run = createRecallRun(plan.steps[2], layout.vehicle);
	const startDeltaM = run.getDeltaM();
	run.advance(30);

	expect(run.getDeltaM() - startDeltaM).toBeCloseTo(0.1);
});
