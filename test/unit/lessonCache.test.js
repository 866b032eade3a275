import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson, planRecovery } from "../../simulation";
import * as ranking from "../../simulation/routines/rankCues";
import { createScenario } from "./support/cases";

test("the cues are ranked once for all conditions, aids, streets and recoveries", () => {
	const rankCues = jest.spyOn(ranking, "rankCues");
	createLesson(createScenario(), DEFAULT_CAR);
	expect(rankCues).toHaveBeenCalled();
	rankCues.mockClear();

	const scenario = createScenario({ night: true, aid: "guidelines", seed: 7 });
	const { layout, plan } = createLesson(scenario, DEFAULT_CAR);

	expect(planRecovery(layout, plan.steps[2].triggerPose).steps.length).toBeGreaterThan(0);
	expect(rankCues).not.toHaveBeenCalled();
});
