import { buildScenarioLayout, MANEUVERS } from "../../simulation";
import { listCueGroups, listNearOptions } from "../../simulation/routines/cueOptions";
import { getCueDistanceM } from "../../simulation/routines/cues";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import {
	findTemplate,
	listParameters,
	measureTrialCost,
} from "../../simulation/routines/templates";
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
				listParameters(space),
				(parameters) => runTask(measureTrialCost(space, parameters)) + (parameters.extraCost ?? 0),
			);

			expect(findTemplate(space).parameters).toEqual(expected);
		}
	});

	test("listNearOptions keeps the cues that solving each one finds near its turn", () => {
		for (const space of spaces) {
			const { template, route } = findTemplate(space);
			for (const { ruleId, rule, startPose } of route.legs) {
				const stage = template.stages.find((candidate) => candidate.ruleId === ruleId);
				if (!stage?.featureIds) continue;
				const groups = listCueGroups(space, stage, rule);
				const { getDistanceM, toleranceM } = stage;
				const isNear = (cue) =>
					Math.abs(getCueDistanceM(space, cue, startPose, rule) - getDistanceM(startPose)) <=
					toleranceM;
				const getCues = (options) => options.map(({ cue }) => cue);

				expect(
					getCues(
						listNearOptions(space, groups, { getDistanceM, toleranceM }, rule, startPose).flatMap(
							(options) => [...options],
						),
					),
				).toEqual(getCues(groups.flatMap(({ options }) => options)).filter(isNear));
			}
		}
		expect.hasAssertions();
	});
});
