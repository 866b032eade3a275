import { clamp } from "../geometry/scalars";

export const TIME_STEP_S = 1 / 60;

/** Returns `value` after one time step toward `targetValue` at `ratePerS`. */
export const stepToward = (value, targetValue, ratePerS) =>
	clamp(targetValue, value - ratePerS * TIME_STEP_S, value + ratePerS * TIME_STEP_S);
