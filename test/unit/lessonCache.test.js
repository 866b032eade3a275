import { createLesson, planRecovery } from "../../simulation";
import * as planner from "../../simulation/planner";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createScenario } from "./support/cases";

test("a recovery in a cached lesson does not plan the lesson again", () => {
	const planTemplate = jest.spyOn(planner, "planTemplate");
	createLesson(createScenario(), DEFAULT_CAR);
	expect(planTemplate).toHaveBeenCalled();
	planTemplate.mockClear();

	const { layout, plan } = createLesson(createScenario({ night: true }), DEFAULT_CAR);

	expect(planRecovery(layout, plan.steps[2].triggerPose).steps.length).toBeGreaterThan(0);
	expect(planTemplate).not.toHaveBeenCalled();
});
