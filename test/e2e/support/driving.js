import { DEFAULT_SCENARIO } from "../../../simulation/scenario";
import { expect, openApp } from "./fixtures";
import { createTouchscreen } from "./touch";

/** Each frame advances the simulation by its largest catch-up step, whatever the frame rate. */
export const DRIVING_PARAMETERS = { frameStepMs: 250 };

const WHEEL_BUTTON_NAMES = {
	fullLeft: "Turn the wheel full left",
	straight: "Straighten the wheel",
	fullRight: "Turn the wheel full right",
};
const WHEEL_PATTERNS = { fullLeft: /full left/, fullRight: /full right/, straight: /straight/i };
const MAX_INSTRUCTION_COUNT = 100;

const touchscreensByPage = new WeakMap();

export const getTouchscreen = (page) => {
	if (!touchscreensByPage.has(page)) touchscreensByPage.set(page, createTouchscreen(page));
	return touchscreensByPage.get(page);
};

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });
export const getThrottle = (page) => getButton(page, "Hold to drive");
export const getWheel = (page) => page.getByRole("slider", { name: "Steering wheel" });
export const getGear = (page, letter) => page.getByRole("radio", { name: RegExp(`^${letter},`) });
export const getCaption = (page) => page.getByRole("status", { name: "Coach" });

const openDrivingScreen = (page, screen, { scenario, level = "guided", profile, ...parameters }) =>
	openApp(page, {
		...DRIVING_PARAMETERS,
		screen,
		params: { scenario: { ...DEFAULT_SCENARIO, ...scenario }, level },
		profile: { disclaimerAccepted: true, controlsHelpSeen: true, ...profile },
		...parameters,
	});

/** The controls appear with the first frame. */
export const waitForSimulator = (page) => page.getByRole("slider").waitFor();

export const openSimulator = async (page, options = {}) => {
	await openDrivingScreen(page, "Simulator", options);
	await waitForSimulator(page);
};

export const openDemo = async (page, options = {}) => {
	await openDrivingScreen(page, "Demo", options);
	await page.getByRole("status").waitFor();
};

export const dismissControlsHelp = async (page) => {
	await getButton(page, "Got it").tap();
	await expect(page.getByRole("dialog")).toHaveCount(0);
};

export const selectGear = (page, letter) => getGear(page, letter).tap();

export const turnWheel = (page, wheel) => getButton(page, WHEEL_BUTTON_NAMES[wheel]).tap();

export const finishAttempt = (page) => getButton(page, "Finish").tap();

/** Returns the finger that holds the throttle. */
export const pressThrottle = async (page) => {
	// The trial waits until no closing dialog covers the throttle.
	await getThrottle(page).hover({ trial: true });
	return (await getTouchscreen(page)).press(getThrottle(page));
};

export const holdThrottleUntil = async (page, waitForCondition) => {
	const finger = await pressThrottle(page);
	await waitForCondition();
	await finger.release();
};

const waitForFrames = (page) =>
	page.evaluate(
		() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
	);

/** Stops the simulation's clock after `durationMs` more; Infinity lets it run. */
export const stopClockAfter = (page, durationMs) =>
	page.evaluate((limitMs) => window.steppedClock.stopAfter(limitMs), durationMs);

/** Lets exactly `durationMs` of simulation time pass; the scene must keep drawing meanwhile. */
export const advanceClock = async (page, durationMs) => {
	// The first frame after a standstill has a fixed duration and must not consume `durationMs`.
	await waitForFrames(page);
	await stopClockAfter(page, durationMs);
	await page.waitForFunction(() => window.steppedClock.isStopped());
};

export const holdThrottleFor = async (page, durationMs) => {
	await stopClockAfter(page, 0);
	await holdThrottleUntil(page, () => advanceClock(page, durationMs));
	await stopClockAfter(page, Infinity);
};

/** Does only what the English Guided captions say, until they ask for Finish; returns their texts. */
export const followCoach = async (page) => {
	const caption = await getCaption(page).elementHandle();
	const texts = [];

	while (texts.length < MAX_INSTRUCTION_COUNT) {
		const text = await caption.innerText();
		texts.push(text);
		const instruction = text.split("\n").at(-1);
		const gearLetter = instruction.match(/Select ([DR])/)?.[1];
		const waitForNextText = () =>
			page.waitForFunction(([element, oldText]) => element.innerText !== oldText, [caption, text]);

		if (instruction.includes("Press Finish")) return texts;
		if (/let go of the pedal|Stop and wait/.test(instruction)) {
			await waitForNextText();
		} else if (gearLetter) {
			const wheel = Object.keys(WHEEL_PATTERNS).find((key) =>
				WHEEL_PATTERNS[key].test(instruction),
			);
			await selectGear(page, gearLetter);
			await turnWheel(page, wheel);
			await waitForNextText();
		} else {
			await holdThrottleUntil(page, waitForNextText);
		}
	}
	throw new Error(`The coach did not finish within ${MAX_INSTRUCTION_COUNT} instructions`);
};
