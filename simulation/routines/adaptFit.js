import { clamp } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { applyFit, TRIMS_M } from "./applyFit";
import { getCueDistanceM, getTaughtCue, isCueVisible } from "./cues";
import { createTrialMeter, getMaxLegCount, getPassingCost } from "./cueTrials";
import { fitStops } from "./fitCues";
import { createTemplate, listParameters } from "./templates";

/** Another spot keeps the cues, but may need the car closer to its neighbors or to the row. */
const SIDE_GAP_CHANGES_M = [0, 0.1, -0.1, 0.2, -0.2];
/** A route is abandoned unless it can cost this much less than the best one. */
const MIN_GAIN = 0.01;

/** A caption with the road's far end also states the angle, so it holds where a van hides the road. */
const isTurnReadable = (space, { rule, cue, startPose, segments: [segment] }) => {
	const taughtCue = getTaughtCue(cue);
	if (!rule.isTurn || !taughtCue.sightLine || taughtCue.cueType === "bearing") return true;
	const distanceM = getCueDistanceM(space, taughtCue, startPose, segment);
	return (
		!Number.isNaN(distanceM) &&
		isCueVisible(
			space,
			taughtCue,
			advancePose(startPose, segment.steerRad, distanceM, space.vehicle.wheelbaseM),
			rule.direction,
		)
	);
};

/** Lists each `{ parameters, template, sideGapM }` with which the site of `nominal` could use `fit`, best first. */
function* listAdaptations(fit, nominal) {
	const isSameEntry = nominal.parameters.entryType === fit.parameters.entryType;
	const mainParameters = isSameEntry ? [nominal.parameters, fit.parameters] : [fit.parameters];
	const stopGapsM = new Set(listParameters(nominal.space).map(({ gapM }) => gapM));
	const otherParameters = [...stopGapsM].map((gapM) => ({ ...fit.parameters, gapM }));
	const templates = new Map([[JSON.stringify(nominal.parameters), nominal.template]]);
	const listedKeys = new Set();
	for (const changeM of fit.sideGapM ? SIDE_GAP_CHANGES_M : [0]) {
		for (const parameters of [...mainParameters, ...(changeM === 0 ? otherParameters : [])]) {
			const key = JSON.stringify(parameters);
			if (!templates.has(key)) templates.set(key, createTemplate(nominal.space, parameters));
			const template = templates.get(key);
			const gapsM = template.sideGaps.map((sideGap) => sideGap.sideGapM);
			const sideGapM =
				fit.sideGapM && clamp(fit.sideGapM + changeM, Math.min(...gapsM), Math.max(...gapsM));
			if (!listedKeys.has(key + sideGapM)) yield { parameters, template, sideGapM };
			listedKeys.add(key + sideGapM);
		}
	}
}

/**
 * A task that returns `{ fit, cost, needsFix }` for a `fit` from another site, with the same turn cues. It
 * `needsFix` if its ideal path has one, or avoids it only by the largest trim. A cost above `costLimit`
 * may be given as Infinity.
 * @param {import("./templates").Nominal} nominal That of the new site.
 */
export function* adaptFit(fit, nominal, costLimit) {
	const { space } = nominal;
	const passingCost = getPassingCost(nominal);
	const measureTrial = createTrialMeter(nominal, Math.max(costLimit, passingCost));
	let best = { cost: Infinity };
	for (const { parameters, template, sideGapM } of listAdaptations(fit, nominal)) {
		yield;
		const cues = Object.fromEntries(
			template.stages.map(({ ruleId }) => [ruleId, fit.cues[ruleId]]),
		);
		const trialCost = measureTrial(template, sideGapM, cues);
		// Without a trim the route is that of the trial, and a trim may only polish cues that pass.
		// Once there is a route, only the largest trim is likely to beat it.
		const trimsM = (best.route ? [0, TRIMS_M.at(-1)] : TRIMS_M).filter((trimM) =>
			trimM === 0 ? trialCost <= costLimit && trialCost < best.cost : trialCost <= passingCost,
		);
		const result = applyFit(space, { parameters, sideGapM, cues }, template, nominal.cost, {
			trimsM,
			costLimit: Math.min(costLimit, best.cost - MIN_GAIN),
			maxLegCount: getMaxLegCount(nominal),
		});
		if (result.cost < best.cost && result.route.legs.every((leg) => isTurnReadable(space, leg)))
			best = result;
		if (best.cost <= nominal.cost) break;
	}
	const { cost, template, route, trimM } = best;
	return {
		cost,
		needsFix: trimM === TRIMS_M.at(-1) || route?.legs.some(({ rule }) => rule.fixId),
		fit: route && (yield* fitStops(space, template, route, { ...best.fit, cues: fit.cues })),
	};
}
