/** Android allows 300 ms between the two taps of a double tap; a hesitant finger needs more. */
export const TAP_GUARD_DURATION_MS = 400;
/** The side of the guarded square: it covers a finger's drift and spares the neighboring controls. */
export const TAP_GUARD_SIZE = 72;

const listeners = new Set();
let lastTouchPoint = null;
let guardedPoint = null;
let timeoutId = null;

const setGuardedPoint = (point) => {
	guardedPoint = point;
	listeners.forEach((listener) => listener());
};

/** Returns `{ x, y }` in the window, as a new object for each touch. */
export const getLastTouchPoint = () => lastTouchPoint;

export const recordTouchPoint = (x, y) => {
	lastTouchPoint = { x, y };
};

/** Blocks touches around the last one for TAP_GUARD_DURATION_MS. */
export const guardLastTouchPoint = () => {
	if (!lastTouchPoint) return;
	clearTimeout(timeoutId);
	timeoutId = setTimeout(() => setGuardedPoint(null), TAP_GUARD_DURATION_MS);
	setGuardedPoint(lastTouchPoint);
};

/** Returns true if the last touch began inside the square that an earlier touch is guarding. */
export const isLastTouchGuarded = () =>
	guardedPoint !== null &&
	guardedPoint !== lastTouchPoint &&
	["x", "y"].every(
		(axis) => Math.abs(lastTouchPoint[axis] - guardedPoint[axis]) < TAP_GUARD_SIZE / 2,
	);

export const getGuardedPoint = () => guardedPoint;

export const subscribeToGuardedPoint = (listener) => {
	listeners.add(listener);
	return () => listeners.delete(listener);
};
