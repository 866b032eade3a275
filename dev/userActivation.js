/** Chromium reports an error for sound or vibration before the first tap on the page. */
export const requireUserActivation =
	(action) =>
	(...args) =>
		navigator.userActivation.hasBeenActive ? action(...args) : undefined;
