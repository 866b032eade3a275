import { DRIVING_PALETTE } from "../theme/driving";
import { isAppActive } from "../utils/appState";

/** The time between two steps, in which the driver links a program and the app handles touches. */
const STEP_INTERVAL_MS = 16;
/** A screen that preloads no lesson may be compiling its own still views, which go first. */
const UNREQUESTED_DELAY_MS = 1500;

/**
 * Prepares the covered `surface` for the next lesson: erases the last frame, and compiles one program
 * in each step. They are the programs of `layout`, or without it those of the last scene. Returns the
 * function that stops it.
 */
export const startWarmUp = (surface, layout) => {
	const { renderer, programCache } = surface;
	const context = renderer.getContext();
	let timeoutId;

	const scheduleStep = (runStep, delayMs = STEP_INTERVAL_MS) => {
		timeoutId = setTimeout(() => {
			// A GL query blocks for as long as iOS is inactive.
			if (!isAppActive()) return;
			runStep();
			renderer.setClearColor(DRIVING_PALETTE.pageBackground);
			renderer.clear(true, true, false);
			context.flush();
			// This is the only call that sends expo-gl's queue to the GL thread without waiting for it.
			context.endFrameEXP?.();
		}, delayMs);
	};

	const compileNextProgram = () => {
		if (programCache.compileNext(renderer)) scheduleStep(compileNextProgram);
	};

	scheduleStep(() => {
		if (layout) programCache.setLayout(renderer, layout);
		scheduleStep(compileNextProgram, layout ? 0 : UNREQUESTED_DELAY_MS);
	});
	return () => clearTimeout(timeoutId);
};
