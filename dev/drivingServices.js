import { createDrivingServices } from "../services/drivingServices";
import { createBrowserKeyboard } from "./browserKeyboard";
import { createSteppedClock } from "./steppedClock";
import { getParameter } from "./urlParameters";
import { requireUserActivation } from "./userActivation";

/** expo-audio drops the promise of HTMLMediaElement.play(), which rejects on an early pause(). */
const ignoreInterruptedPlayback = (event) => {
	if (event.reason?.name !== "AbortError" || !event.reason.message.includes("play()")) return;
	event.preventDefault();
	event.stopImmediatePropagation();
};

export const createBrowserDrivingServices = () => {
	const { clock, haptics, beeper, signalTone } = createDrivingServices();
	const frameStepMs = Number(getParameter("frameStepMs"));
	const stopTimeMs = Number(getParameter("stopClockAfterMs") ?? Infinity);
	if (frameStepMs > 0) window.steppedClock = createSteppedClock(frameStepMs, stopTimeMs);
	window.addEventListener("unhandledrejection", ignoreInterruptedPlayback, { capture: true });

	return {
		clock: window.steppedClock ?? clock,
		haptics: { playEffect: requireUserActivation(haptics.playEffect) },
		beeper: { ...beeper, start: requireUserActivation(beeper.start) },
		signalTone: { ...signalTone, play: requireUserActivation(signalTone.play) },
		keyboard: createBrowserKeyboard(),
	};
};
