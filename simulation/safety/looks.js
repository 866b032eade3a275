/** A look counts after this time, about half of which the head takes to turn. */
export const MIN_LOOK_S = 0.6;
/** A glance returns after this time. */
export const GLANCE_S = 1.3;

export const GLANCE_GAZES = ["shoulderL", "rearWindow", "shoulderR"];

/** Times `input.gaze` in `state.gaze` and `state.gazeDurationS`, and calls `onCounted(gaze)` once a look. */
export const createLookTimer = (state, input, onCounted) => {
	let startTimeS = 0;

	return {
		update: () => {
			const wasCounted = state.gazeDurationS >= MIN_LOOK_S;
			if (input.gaze !== state.gaze) startTimeS = state.timeS;
			state.gaze = input.gaze;
			state.gazeDurationS = state.gaze ? state.timeS - startTimeS : 0;
			if (!wasCounted && state.gazeDurationS >= MIN_LOOK_S) onCounted(state.gaze);
		},
		isIdle: () => input.gaze === state.gaze && (!state.gaze || state.gazeDurationS >= GLANCE_S),
	};
};
