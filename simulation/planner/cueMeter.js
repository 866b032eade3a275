import { mirrorPose } from "../geometry/frames";
import { DRIVER_ERRORS } from "../referencePoints/driverErrors";
import { MEASURES_M } from "../referencePoints/measures";
import { getCueDistanceM, getTaughtCue } from "../routines/cues";
import { RESTART } from "../routines/rules";
import { solveLayout } from "../routines/solveLayout";
import { measureStepProgress } from "./stepProgress";

/** These cues come true wherever the car is. The others are a position on the plan. */
const OBSERVED_CUE_TYPES = ["landmark", "edge", "bearing", "parallel", "angle", "geometric"];
const STOP_LOOKAHEAD_M = 3;

/** True when `cue` ends `step` at a point that the driver sees, not at a judged gap or distance. */
export const isObservedStep = (step, cue = step.cue) =>
	OBSERVED_CUE_TYPES.includes(cue.cueType) && step.wheel !== "unwind";

/**
 * Returns functions of `(step, pose, steerRad)` for the steps of the plan of `layout`. A distance is
 * how far the car has yet to go on its own path, and is negative once it has gone too far.
 */
export const createCueMeter = (layout) => {
	const { space, routine } = solveLayout(layout);
	const measureCue = (cue, step, pose, steerRad) => {
		const direction = Math.sign(step.distanceM);
		const segment = {
			steerRad: layout.roadSign * steerRad,
			distanceM: direction * STOP_LOOKAHEAD_M,
		};
		return (
			direction *
			getCueDistanceM(space, cue, layout.roadSign < 0 ? mirrorPose(pose) : pose, segment)
		);
	};
	const measureEnd = (cue, step, pose, steerRad) => {
		const distanceM = isObservedStep(step, cue) ? measureCue(cue, step, pose, steerRad) : NaN;
		return Number.isFinite(distanceM)
			? distanceM
			: measureStepProgress(step, pose, layout.vehicle.wheelbaseM).remainingM;
	};

	const measureStops = (getStopCue, step, pose, steerRad) =>
		routine.rules[step.ruleId].stops.reduce((minM, stop) => {
			const distanceM = measureCue(getStopCue(stop, step), step, pose, steerRad);
			return distanceM < minM ? distanceM : minM;
		}, Infinity);

	const getCautiousCue = ({ cue }) => ({
		...cue,
		gapM: cue.gapM * (1 + DRIVER_ERRORS.statedDistanceFraction),
	});

	/** A trimmed cue assumes the step's own steering, so another lock shifts it like the taught one. */
	const getDistanceToIdealTurnM = (step, pose, steerRad = step.steerRad) => {
		const { cue } = routine.rules[step.ruleId];
		if (!cue.taughtCue || steerRad === step.steerRad) return measureEnd(cue, step, pose, steerRad);
		return (
			measureEnd(cue, step, pose, step.steerRad) +
			measureEnd(cue.taughtCue, step, pose, steerRad) -
			measureEnd(cue.taughtCue, step, pose, step.steerRad)
		);
	};

	/** A stop that the plan does not reach counts only at a gap that has to be kept in any case. */
	const getBindingCue = ({ cue, next }, step) => {
		if (step.cue.gapM === cue.gapM && [cue.targetId, "neighbors"].includes(step.cue.featureId))
			return cue;
		const needsFix = next === RESTART || routine.rules[next].fixId;
		return {
			...cue,
			gapM: Math.min(cue.gapM, needsFix ? MEASURES_M.twoFingers : MEASURES_M.wideHand),
		};
	};

	return {
		/** True when the routine has a rule between the two steps that has no length on this plan. */
		hasOmittedRule: (step, nextStep) => routine.rules[step.ruleId].next !== nextStep.ruleId,
		/** False when the taught reference point comes true nowhere on the car's path. */
		isCueReachable: (step, pose, steerRad = step.steerRad) =>
			Number.isFinite(
				measureCue(getTaughtCue(routine.rules[step.ruleId].cue), step, pose, steerRad),
			),
		/** To where the reference point that the learner was taught comes true. */
		getDistanceToCueM: (step, pose, steerRad = step.steerRad) =>
			measureEnd(getTaughtCue(routine.rules[step.ruleId].cue), step, pose, steerRad),
		/** To where the ideal driver would turn, which can be a little off that reference point. */
		getDistanceToIdealTurnM,
		/** To where the ideal driver would end the step, which a stop rule may bring forward. */
		getDistanceToEndM: (step, pose, steerRad = step.steerRad) =>
			Math.min(
				getDistanceToIdealTurnM(step, pose, steerRad),
				measureStops(getBindingCue, step, pose, steerRad),
			),
		/** To where a driver who underestimates gaps would obey a stop rule, or Infinity. */
		getDistanceToStopM: (step, pose, steerRad = step.steerRad) =>
			measureStops(getCautiousCue, step, pose, steerRad),
	};
};
