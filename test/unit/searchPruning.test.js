import { buildScenarioLayout, MANEUVERS } from "../../simulation";
import { listCueOptions, selectNearOptions } from "../../simulation/routines/cueOptions";
import { getCueDistanceM } from "../../simulation/routines/cues";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import { findTemplate, listTemplateTrials } from "../../simulation/routines/templates";
import { findMinimum, runTask } from "../../simulation/search";
import { createScenario, sampleCars } from "./support/cases";

describe.each(MANEUVERS.filter(({ side }) => side === "right"))("in $id", ({ id }) => {
	const spaces = sampleCars(3, 19).map((car) =>
		createLayoutSpace(
			buildScenarioLayout(createScenario({ maneuverId: id, spotSize: "veryTight" }), car),
		),
	);

	test("findTemplate chooses the trial that is cheapest when each is driven to its end", () => {
		for (const space of spaces) {
			const expected = findMinimum(
				listTemplateTrials(space).map(({ run }) => runTask(run())),
				({ cost, parameters }) => cost + (parameters.extraCost ?? 0),
			);

			expect(findTemplate(space).parameters).toEqual(expected.parameters);
		}
	});

	test("selectNearOptions keeps the cues that solving each one finds near its turn", () => {
		for (const space of spaces) {
			const { template, route } = findTemplate(space);
			for (const { ruleId, rule, startPose } of route.legs) {
				const stage = template.stages.find((candidate) => candidate.ruleId === ruleId);
				if (!stage?.featureIds) continue;
				const featureOptions = listCueOptions(space, stage, rule);
				const { getDistanceM, toleranceM } = stage;
				const isNear = (cue) =>
					Math.abs(getCueDistanceM(space, cue, startPose, rule) - getDistanceM(startPose)) <=
					toleranceM;
				const getCues = (options) => options.map(({ cue }) => cue);

				expect(
					getCues(
						selectNearOptions(space, featureOptions, { getDistanceM, toleranceM }, rule, startPose),
					),
				).toEqual(getCues(featureOptions.flatMap(({ options }) => options)).filter(isNear));
			}
		}
		expect.hasAssertions();
	});
});
