import { clamp } from "../geometry/scalars";
import { stepToward } from "./timeStep";

const MAX_SPEEDS_MPS = { drive: 8 / 3.6, neutral: 0, reverse: 5 / 3.6 };
export const BRAKE_DECELERATION_MPS2 = 4;

const CREEP_SPEED_MPS = 1 / 3.6;
const CREEP_DURATION_S = 0.5;
/** With the brake's deceleration, this keeps a press of 0.25 s within 5 cm. */
const LAUNCH_ACCELERATION_MPS2 = 1.2;
const RAMP_ACCELERATION_MPS2 = 0.4;

/** Returns the unsigned speed that a throttle held for `holdDurationS` asks for. */
export const getThrottleSpeedMps = (gear, holdDurationS) =>
	clamp(
		CREEP_SPEED_MPS + RAMP_ACCELERATION_MPS2 * (holdDurationS - CREEP_DURATION_S),
		CREEP_SPEED_MPS,
		MAX_SPEEDS_MPS[gear],
	);

/** Returns the signed speed after one time step. The car stops before it changes direction. */
export const getNextSpeedMps = (speedMps, targetSpeedMps) => {
	if (speedMps * targetSpeedMps < 0) return stepToward(speedMps, 0, BRAKE_DECELERATION_MPS2);
	const isSlowing = Math.abs(targetSpeedMps) < Math.abs(speedMps);
	const rateMps2 = isSlowing ? BRAKE_DECELERATION_MPS2 : LAUNCH_ACCELERATION_MPS2;
	return stepToward(speedMps, targetSpeedMps, rateMps2);
};

/** Returns how far the car goes if the throttle stays pressed for `reactionTimeS` more. */
export const getStoppingDistanceM = ({ speedMps, gear }, reactionTimeS) => {
	const startSpeedMps = Math.abs(speedMps);
	const rampedSpeedMps = Math.max(
		CREEP_SPEED_MPS,
		startSpeedMps + RAMP_ACCELERATION_MPS2 * reactionTimeS,
	);
	const endSpeedMps = Math.min(rampedSpeedMps, MAX_SPEEDS_MPS[gear]);
	return (
		((startSpeedMps + endSpeedMps) / 2) * reactionTimeS +
		endSpeedMps ** 2 / (2 * BRAKE_DECELERATION_MPS2)
	);
};
