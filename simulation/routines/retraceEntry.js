// Where no exit routine works, the entry is driven backward: whatever can be entered can be left.
import { MEASURES_M } from "../referencePoints/measures";
import { createAngleCue, createRollCue, createRule, createStop, PARALLEL_CUE } from "./rules";

/** The ideal path can move a turn by more than this, so it reaches the exact point. */
const TURN_TOLERANCE_M = 0.2;

const toEntrySpace = ({ layout, ...space }) => ({
	...space,
	layout: {
		...layout,
		targetPose: layout.startPose,
		maneuver: {
			...layout.maneuver,
			entry: layout.maneuver.parkingEntry,
			templateId: "bay",
			goalRegion: "bay",
			hasApproach: true,
		},
	},
});

const createReversedRule = ({ rule: { direction, steerRad }, startPose, segments }, next) => {
	const arcCue = startPose.headingRad ? createAngleCue(startPose.headingRad) : PARALLEL_CUE;
	return createRule(steerRad ? "correct" : "clearNeighbor", -direction, steerRad, {
		cue: steerRad ? arcCue : createRollCue(Math.abs(segments[0].distanceM)),
		stops: ["neighbors", "oppositeCurb"].map((targetId) =>
			createStop(targetId, MEASURES_M.threeFingers, next),
		),
		next,
	});
};

/** Returns the exit `template` with the reversed entry as its rules, or unchanged without an entry. */
export const retraceEntry = (space, template, findTemplate) => {
	const route = findTemplate(toEntrySpace(space))?.route;
	if (!route) return template;
	const [straightLeg, ...legs] = route.legs
		.slice(route.legs.findIndex(({ rule }) => rule.steerRad))
		.reverse();
	const getRuleId = (index) => (index < legs.length ? `retrace${index}` : "driveOn");
	const { creepOut, findTurn, driveOn } = template.rules;

	const getDistanceM = (pose) => (straightLeg.startPose.y - pose.y) / Math.sin(pose.headingRad);
	return {
		...template,
		getStartPose: () => route.pose,
		firstRuleId: "findTurn",
		rules: {
			findTurn: { ...findTurn, observation: creepOut.observation, stops: [], next: getRuleId(0) },
			...Object.fromEntries(
				legs.map((leg, index) => [getRuleId(index), createReversedRule(leg, getRuleId(index + 1))]),
			),
			driveOn,
		},
		stages: [
			{
				...template.stages[0],
				toleranceM: TURN_TOLERANCE_M,
				getDistanceM,
				measureErrors: (pose) => [getDistanceM(pose) / TURN_TOLERANCE_M],
			},
		],
		stopStages: [],
	};
};
