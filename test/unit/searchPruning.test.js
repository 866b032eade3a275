import { buildScenarioLayout, MANEUVERS } from "../../simulation";
import { EPSILON_M } from "../../simulation/geometry/scalars";
import { advancePose } from "../../simulation/kinematics";
import { findCueChains } from "../../simulation/routines/cueChains";
import {
	createOptionCursors,
	listCueGroups,
	takeNearOption,
} from "../../simulation/routines/cueOptions";
import { getCueDistanceM, isCueVisible } from "../../simulation/routines/cues";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import { rankCues } from "../../simulation/routines/rankCues";
import {
	findTemplate,
	listParameters,
	measureTrialCost,
} from "../../simulation/routines/templates";
import { findMinimum, runTask } from "../../simulation/search";
import { createScenario, sampleCars } from "./support/cases";

const listNearOptions = (space, ...parameters) =>
	createOptionCursors(space, ...parameters).flatMap((cursor) => {
		const options = [];
		for (let option; (option = takeNearOption(space, cursor));) options.push(option);
		return options;
	});

/** Returns every visible chain as `{ cues, cost, errorCost }`. */
const listAllChains = (space, { rules, stages, biasWeight = 1 }, start) =>
	stages.reduce(
		(chains, stage) => {
			const rule = rules[stage.ruleId];
			const groups = listCueGroups(space, stage, rule);
			const { wheelbaseM, turningRadiusM } = space.vehicle;
			const extendChain = (chain, { cue, cost, errorCost, distanceM }) => {
				const pose = advancePose(chain.pose, rule.steerRad, distanceM, wheelbaseM);
				if (cue.sightLine && !isCueVisible(space, cue, pose, rule.direction)) return [];
				const error = Math.hypot(...(stage.measureErrors?.(pose, turningRadiusM) ?? []));
				return {
					pose,
					cues: [...chain.cues, cue],
					cost: chain.cost + cost + biasWeight * error ** 2,
					errorCost: chain.errorCost + errorCost,
				};
			};
			return chains.flatMap((chain) =>
				listNearOptions(space, groups, stage, rule, chain.pose).flatMap((option) =>
					extendChain(chain, option),
				),
			);
		},
		[{ ...start, cues: [], errorCost: 0 }],
	);

/** Returns the nominal `template` of `space` without its limits on chains, and the `start` of its stages. */
const prepareSearch = (space) => {
	const { template, route } = findTemplate(space);
	const stages = template.stages.map((stage) => ({ ...stage, maxChainCount: Infinity }));
	const { startPose } = route.legs.findLast(({ ruleId }) => ruleId === stages[0].ruleId);
	return { template: { ...template, stages }, start: { pose: startPose, cost: 0 } };
};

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

	test("takeNearOption gives the cues that solving each one finds near its turn", () => {
		for (const space of spaces) {
			const { template, route } = findTemplate(space);
			for (const { ruleId, rule, startPose } of route.legs) {
				const stage = template.stages.find((candidate) => candidate.ruleId === ruleId);
				if (!stage?.featureIds) continue;
				const groups = listCueGroups(space, stage, rule);
				const { getDistanceM, toleranceM } = stage;
				const isNear = (cue) =>
					Math.abs(getCueDistanceM(space, cue, startPose, rule) - getDistanceM(startPose)) <=
					toleranceM + EPSILON_M;
				const getCues = (options) => options.map(({ cue }) => cue);

				expect(
					getCues(listNearOptions(space, groups, { getDistanceM, toleranceM }, rule, startPose)),
				).toEqual(getCues(groups.flatMap(({ options }) => options)).filter(isNear));
			}
		}
		expect.hasAssertions();
	});

	test("findCueChains returns the cheapest of all visible chains", () => {
		for (const space of spaces) {
			const { template, start } = prepareSearch(space);
			const expectedCosts = listAllChains(space, template, start)
				.map(({ cost, errorCost }) => cost + errorCost)
				.sort((first, second) => first - second)
				.slice(0, 24);

			expect(
				runTask(findCueChains(space, template, [start])).map(
					({ cost, turns }) => cost + turns.at(-1).errorCost,
				),
			).toEqual(expectedCosts.map((cost) => expect.closeTo(cost, 9)));
		}
	});

	test("rankCues orders chains by the cost that each has when it is ranked alone", () => {
		for (const space of spaces) {
			const { template, start } = prepareSearch(space);
			const chains = runTask(findCueChains(space, template, [start]));
			const listCosts = (someChains) => [...rankCues(space, someChains)].map(({ cost }) => cost);

			expect(listCosts(chains)).toEqual(
				chains.flatMap((chain) => listCosts([chain])).sort((first, second) => first - second),
			);
		}
	});
});
