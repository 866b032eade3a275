import { toRadians } from "../geometry/angles";

const FLASH_PERIOD_S = 0.8;
/** A wheel that has passed the first angle to the signal's side cancels it on returning to the second. */
const LATCH_WHEEL_RAD = toRadians(120);
const CANCEL_WHEEL_RAD = toRadians(30);
const WHEEL_SIGNS = { left: 1, right: -1 };

/** True in the half of each flash in which the lamps are on. */
export const isSignalLit = ({ signal, timeS, signalTimeS = 0 }) =>
	Boolean(signal) && (timeS - signalTimeS) % FLASH_PERIOD_S < FLASH_PERIOD_S / 2;

/** Sets `state.signal`, which starts with the lamps on. */
export const applySignal = (state, signal) => {
	if (signal !== state.signal) state.signalTimeS = state.timeS;
	state.signal = signal;
};

/** Returns the self-cancelling switch between `input.signal`, which it resets, and `state.signal`. */
export const createTurnSignal = (state, input) => {
	let isLatched = false;

	return {
		update: () => {
			if (input.signal !== state.signal) isLatched = false;
			if (input.signal) {
				const wheelRad = WHEEL_SIGNS[input.signal] * state.wheelRad;
				isLatched ||= wheelRad > LATCH_WHEEL_RAD;
				if (isLatched && wheelRad < CANCEL_WHEEL_RAD) input.signal = null;
			}
			applySignal(state, input.signal);
		},
		isIdle: () => !input.signal && !state.signal,
	};
};
