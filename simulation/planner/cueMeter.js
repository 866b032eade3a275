import { mirrorPose } from "../geometry/frames";
import { MEASURES_M } from "../referencePoints/measures";
import { getCueDistanceM, getTaughtCue } from "../routines/cues";
import { RESTART } from "../routines/rules";
import { solveLayout } from "../routines/solveLayout";
import { measureStepProgress } from "./stepProgress";

/** These cues come true wherever the car is. The others are a position on the plan. */
const OBSERVED_CUE_TYPES = ["landmark", "edge", "bearing", "parallel", "angle", "geometric"];
const STOP_LOOKAHEAD_M = 3;

/**
 * Returns functions of `(step, pose, steerRad)` for the steps of the plan of `layout`. Each gives how
 * far the car has yet to go on its own path, and is negative once it has gone too far.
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
		const isObserved = OBSERVED_CUE_TYPES.includes(cue.cueType) && step.wheel !== "unwind";
		const distanceM = isObserved ? measureCue(cue, step, pose, steerRad) : NaN;
		return Number.isFinite(distanceM)
			? distanceM
			: measureStepProgress(step, pose, layout.vehicle.wheelbaseM).remainingM;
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
		/** To where the reference point that the learner was taught comes true. */
		getDistanceToCueM: (step, pose, steerRad = step.steerRad) =>
			measureEnd(getTaughtCue(routine.rules[step.ruleId].cue), step, pose, steerRad),
		/** To where the ideal driver would end the step, which a stop rule may bring forward. */
		getDistanceToEndM: (step, pose, steerRad = step.steerRad) => {
			const { cue, stops } = routine.rules[step.ruleId];
			return stops.reduce(
				(minM, stop) => {
					const distanceM = measureCue(getBindingCue(stop, step), step, pose, steerRad);
					return distanceM < minM ? distanceM : minM;
				},
				measureEnd(cue, step, pose, steerRad),
			);
		},
	};
};
