import { clamp } from "../geometry/scalars";
import { getStoppingDistanceM } from "../physics/controls";
import { createCueMeter } from "../planner/cueMeter";
import { findMinimum } from "../search";
import { GEAR_DIRECTIONS, MAX_STEER_RAD } from "../vehicle";
import { measureStepProgress, trackStep } from "../planner/stepProgress";

// The cost of a match between the car and a step is in meters.
const HEADING_COST_PER_RAD = 3;
const FULL_LOCK_MISMATCH_COST = 0.8;
const OUT_OF_ORDER_COST = 0.5;
const MAX_MATCH_COST = 3;
const MATCH_SPACING_M = 0.05;
const REACTION_TIME_S = 0.3;
/** The pulse builds up over this time, or over the distance if that is longer. */
const BUILD_UP_S = 0.8;
const BUILD_UP_M = 0.4;
/** The pulse ends this far beyond a reference point. */
const PULSE_OVERRUN_M = 0.3;

/**
 * Returns the coach of the Cues level. It never brakes or plans again: it finds the step that best
 * matches what the learner is doing, even after a restart, and flashes early enough for a
 * learner who then lets go to stop on its reference point.
 */
export const createCueCoach = ({ layout, firstStep, engine: { state }, queueEvent }) => {
	const { wheelbaseM } = layout.vehicle;
	const progress = {};
	const { getDistanceToEndM } = createCueMeter(layout);
	let endTravelledM = 0;
	let matchTravelledM = Infinity;
	let isMatched = true;
	let isApproaching = true;

	const getMatchCost = (step) => {
		if (GEAR_DIRECTIONS[step.gear] * state.speedMps <= 0) return Infinity;
		measureStepProgress(step, state.pose, wheelbaseM, progress);
		const { remainingM, deviationM, headingErrorRad, steerRad } = progress;
		const indexOffset = step.index - state.step.index;
		const cost =
			deviationM +
			Math.max(0, -remainingM, remainingM - Math.abs(step.distanceM)) +
			HEADING_COST_PER_RAD * Math.abs(headingErrorRad) +
			(FULL_LOCK_MISMATCH_COST * Math.abs(steerRad - state.steerRad)) / MAX_STEER_RAD +
			(indexOffset === 0 || indexOffset === 1 ? 0 : OUT_OF_ORDER_COST);
		return cost > MAX_MATCH_COST ? Infinity : cost;
	};

	const matchStep = () => {
		const step = findMinimum(state.plan.steps, getMatchCost);
		matchTravelledM = state.travelledM;
		isMatched = step !== null;
		if (step) {
			const remainingM = getDistanceToEndM(
				step,
				state.pose,
				step.wheel === "unwind" ? state.steerRad : step.steerRad,
			);
			endTravelledM = state.travelledM + Math.sign(step.distanceM) * remainingM;
			if (step !== state.step) isApproaching = true;
		}
		return step ?? state.step;
	};

	const afterMove = (distanceM) => {
		if (distanceM === 0) {
			matchTravelledM = Infinity;
			return;
		}
		const isMatchDue = Math.abs(state.travelledM - matchTravelledM) > MATCH_SPACING_M;
		trackStep(state, isMatchDue ? matchStep() : state.step, wheelbaseM, progress);
		const remainingM = Math.sign(state.step.distanceM) * (endTravelledM - state.travelledM);
		const flashM = remainingM - getStoppingDistanceM(state, REACTION_TIME_S);
		const buildUpM = Math.max(BUILD_UP_M, BUILD_UP_S * Math.abs(state.speedMps));
		state.cueIntensity = clamp(1 - flashM / buildUpM, 0, 1);

		if (!isMatched || remainingM < -PULSE_OVERRUN_M) {
			state.cueIntensity = 0;
		} else if (flashM > BUILD_UP_M) {
			isApproaching = true;
		} else if (isApproaching && flashM <= 0) {
			isApproaching = false;
			queueEvent({ eventType: "stepReached", step: state.step });
		}
	};

	trackStep(state, firstStep, wheelbaseM, progress);
	return { afterMove };
};
