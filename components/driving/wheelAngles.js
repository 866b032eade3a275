import { toRadians } from "../../simulation/geometry/angles";
import { clamp } from "../../simulation/geometry/scalars";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";

export const QUARTER_TURN_RAD = Math.PI / 2;
export const MAX_QUARTER_TURNS = Math.round(MAX_WHEEL_RAD / QUARTER_TURN_RAD);
/** The radius of the hub as a fraction of the wheel's size. */
const HUB_RADIUS_RATIO = 0.25;

const CENTER_DETENT_RAD = toRadians(20);
const LOCK_DETENT_RAD = toRadians(40);

/** Returns the signed number of quarter turns; 0 and the maximum only when they are exact. */
export const countQuarterTurns = (wheelRad) => {
	if (wheelRad === 0) return 0;
	const maxCount = Math.abs(wheelRad) < MAX_WHEEL_RAD - 1e-6 ? MAX_QUARTER_TURNS - 1 : Infinity;
	return (
		Math.sign(wheelRad) * clamp(Math.round(Math.abs(wheelRad) / QUARTER_TURN_RAD), 1, maxCount)
	);
};

/** Snaps a dragged wheel to straight and to full lock, which a thumb cannot hit exactly. */
export const applyDetents = (wheelRad) => {
	"worklet";
	if (Math.abs(wheelRad) > MAX_WHEEL_RAD - LOCK_DETENT_RAD) {
		return Math.sign(wheelRad) * MAX_WHEEL_RAD;
	}
	return Math.abs(wheelRad) < CENTER_DETENT_RAD ? 0 : wheelRad;
};

/** `x` and `y` run from the wheel's center in units of its size, with y downward. */
export const startWheelDrag = (wheelRad, x, y) => {
	"worklet";
	return { wheelRad, x, y, isLinear: Math.hypot(x, y) < HUB_RADIUS_RATIO };
};

/**
 * Returns `drag` after the finger has moved to `x`, `y`. A drag from the rim follows the finger's
 * angle. That angle is unstable near the center, so a drag from the hub steers by sideways motion.
 */
export const moveWheelDrag = (drag, x, y) => {
	"worklet";
	const clockwiseRad = drag.isLinear
		? (x - drag.x) * 2 * MAX_WHEEL_RAD
		: Math.atan2(drag.x * y - drag.y * x, drag.x * x + drag.y * y);
	const wheelRad = Math.max(-MAX_WHEEL_RAD, Math.min(MAX_WHEEL_RAD, drag.wheelRad - clockwiseRad));
	return { wheelRad, x, y, isLinear: drag.isLinear };
};
