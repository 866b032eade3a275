// Where no template parks in a measured spot itself, its ideal path is that of its witness.
import { MEASURES_M } from "../referencePoints/measures";
import { findMinimum } from "../search";
import { getCueDistanceM } from "./cues";
import { fitCues } from "./fitCues";
import { createSpace } from "./space";
import { createRoutine, createTemplate, searchTemplates } from "./templates";

/** A cue is still taught if it comes true within this distance of the end of its leg. */
const MAX_CUE_ERROR_M = 0.3;

const shiftAlongRoad = (position, offsetM) => ({ ...position, x: position.x + offsetM });

/** The end of the spot that the path goes around keeps its position relative to the path. */
const getWitnessOffsetM = ({ layout }, { layout: witness }) =>
	layout.maneuver.passedEnd === "front" ? layout.spot.lengthM - witness.spot.lengthM : 0;

/** Returns a `route` of `witnessSpace` in the coordinates of the larger `space`. */
export const moveWitnessRoute = (space, witnessSpace, route) => {
	const shift = (pose) => shiftAlongRoad(pose, getWitnessOffsetM(space, witnessSpace));
	return {
		...route,
		pose: shift(route.pose),
		legs: route.legs.map((leg) => ({
			...leg,
			startPose: shift(leg.startPose),
			endPose: shift(leg.endPose),
		})),
	};
};

/** Returns the gap that ends `leg` in the larger `space`, or a cue that states the distance to drive. */
const remeasureGap = (space, { cue, startPose, segments: [{ steerRad, distanceM }] }) => {
	const segment = { steerRad, distanceM: distanceM + Math.sign(distanceM) * MAX_CUE_ERROR_M };
	const getErrorM = (gapCue) => {
		const errorM = Math.abs(getCueDistanceM(space, gapCue, startPose, segment) - distanceM);
		return errorM <= MAX_CUE_ERROR_M ? errorM : Infinity;
	};
	return (
		findMinimum(
			Object.values(MEASURES_M).map((gapM) => ({ ...cue, gapM })),
			getErrorM,
		) ?? { cueType: "geometric" }
	);
};

/** A task that returns the witness's path as a Solution, with cues that hold in `space`. */
export function* adoptWitness(space, witnessSpace) {
	const { layout, sights } = space;
	const nominal = yield* searchTemplates(witnessSpace);
	const shiftBack = (box) => shiftAlongRoad(box, -getWitnessOffsetM(space, witnessSpace));
	const { features, occluders } = createSpace(
		{ ...layout, spot: shiftBack(layout.spot), obstacles: layout.obstacles.map(shiftBack) },
		sights,
	);
	const fit = yield* fitCues({
		...nominal,
		space: { ...witnessSpace, features, occluders },
		template: { ...nominal.template, sideGaps: nominal.template.sideGaps.slice(0, 1) },
	});
	const teachLeg = (leg) => {
		const { cue, rule, ruleId } = leg;
		const taughtCue = cue.cueType === "gap" ? remeasureGap(space, leg) : fit.cues[ruleId];
		const ownCue = { ...cue, taughtCue };
		const stops = rule.stops.filter((stop) => stop.cue !== cue);
		return {
			...leg,
			cue: ownCue,
			rule: { ...rule, stops, cue: rule.cue === cue ? ownCue : rule.cue },
		};
	};
	const route = moveWitnessRoute(space, witnessSpace, nominal.route);
	const template = createTemplate(space, fit.parameters);
	// A template that derives its rules from a route has other rules in another spot.
	const hasEveryRule = route.legs.every(({ ruleId }) => template.rules[ruleId]);
	const routine = createRoutine(hasEveryRule ? template : nominal.template, fit.sideGapM, fit.cues);

	return {
		space,
		fit,
		routine: { ...routine, startPose: route.legs[0].startPose },
		route: { ...route, legs: route.legs.map(teachLeg) },
	};
}
