import { toRadians } from "../geometry/angles";
import { getTargetType } from "../layout/elements";
import { createSweepTargets, sweepSegment } from "../physics/sweep";
import { GEAR_DIRECTIONS, MAX_WHEEL_RAD } from "../vehicle";

/** Every control reaches straight and full lock exactly. */
export const WHEEL_TOLERANCE_RAD = toRadians(1);

/** How far the car gets in the wrong gear, or with the wheel one full lock off. It is less than a move. */
const FIRST_ALLOWANCE_M = 0.06;
/** The same for a learner who presses again with the same controls. */
const REPEAT_ALLOWANCE_M = 0.7;
const OBSTACLE_CLEARANCE_M = 0.04;
const CURB_CLEARANCE_M = 0.008;
const LOOKAHEAD_M = 2.5;
const ARRIVAL_M = 0.001;

/**
 * Returns the instructor's brake. It stops the car when the controls do not fit the step, and before
 * a contact. A learner who was warned of an obstacle and presses again may touch it.
 */
export const createDualBrake = (layout, state, input) => {
	const targets = createSweepTargets(layout);
	let wrongM = 0;
	/** The controls of the last intervention, and whether it named an obstacle. */
	let lastWarning = null;

	const getDirection = () => Math.sign(state.speedMps) || GEAR_DIRECTIONS[state.gear];

	/** Returns 0 for the right controls and 1 for the wrong gear or a wheel that is a full lock off. */
	const getErrorRate = () => {
		const { step } = state;
		if (!step || getDirection() !== GEAR_DIRECTIONS[step.gear]) return 1;
		const errorRad = Math.abs(state.targetWheelRad - state.wheelRad);
		return step.wheel === "unwind" || errorRad < WHEEL_TOLERANCE_RAD ? 0 : errorRad / MAX_WHEEL_RAD;
	};

	const sweepAhead = (lengthM) =>
		sweepSegment(
			targets,
			state.pose,
			{ steerRad: state.steerRad, distanceM: getDirection() * lengthM },
			OBSTACLE_CLEARANCE_M,
			CURB_CLEARANCE_M,
		);

	/** A step's own path is known to be clear, but an unwind only follows it roughly. */
	const getStopDistanceM = (isMoveAsked) => {
		if (lastWarning?.gear !== state.gear || lastWarning.wheelRad !== input.wheelRad)
			lastWarning = null;
		const errorRate = getErrorRate();
		if (getDirection() === 0 || (errorRate === 0 && state.step.wheel !== "unwind")) return Infinity;
		const allowanceM = lastWarning || isMoveAsked ? REPEAT_ALLOWANCE_M : FIRST_ALLOWANCE_M;
		const { distanceM, limit } = sweepAhead(LOOKAHEAD_M);
		return Math.min(
			Math.max(0, allowanceM - wrongM) / errorRate || 0,
			limit && !lastWarning?.target ? Math.abs(distanceM) : Infinity,
		);
	};

	return {
		getStopDistanceM,
		recordMove: (distanceM) => {
			const errorRate = getErrorRate();
			wrongM += errorRate * Math.abs(distanceM);
			if (errorRate === 0 && distanceM !== 0) lastWarning = null;
		},
		isDue: (isMoveAsked) =>
			input.isThrottlePressed &&
			state.speedMps === 0 &&
			state.wheelRad === input.wheelRad &&
			getStopDistanceM(isMoveAsked) < ARRIVAL_M,
		/** Returns what the car was about to touch, as the `target` of a contact, or null. */
		intervene: () => {
			const { limit } = sweepAhead(REPEAT_ALLOWANCE_M - 2 * OBSTACLE_CLEARANCE_M);
			const target = limit && getTargetType(limit);
			lastWarning = { gear: state.gear, wheelRad: input.wheelRad, target };
			return target;
		},
		resetAllowance: () => {
			wrongM = 0;
		},
	};
};
