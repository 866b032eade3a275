import englishStrings from "../../../locales/en";
import { DEFAULT_SCENARIO } from "../../../simulation/scenario";
import { expect, openApp } from "./fixtures";
import { getButton } from "./page";
import { createTouchscreen, getCenter } from "./touch";

const { lesson, safety } = englishStrings;

/** Each frame advances the simulation by its largest catch-up step, whatever the frame rate. */
export const DRIVING_PARAMETERS = { frameStepMs: 250 };

const WHEEL_BUTTON_NAMES = {
	fullLeft: "Turn the wheel full left",
	straight: "Straighten the wheel",
	fullRight: "Turn the wheel full right",
};
/** The control for each sentence with which the coach asks for a signal or a look. */
const CHECK_BUTTON_NAMES = {
	...Object.fromEntries(
		Object.entries(lesson.look).map(([gaze, sentence]) => [
			sentence,
			safety.glance[gaze]?.label ?? lesson.gaze[gaze],
		]),
	),
	...Object.fromEntries(
		Object.values(safety.signal).map(({ instruction, start }) => [instruction, start]),
	),
};
const THUMB_SLIDE_PX = 25;
const MAX_INSTRUCTION_COUNT = 100;

const touchscreensByPage = new WeakMap();

export const getTouchscreen = (page) => {
	if (!touchscreensByPage.has(page)) touchscreensByPage.set(page, createTouchscreen(page));
	return touchscreensByPage.get(page);
};

export const getThrottle = (page) => getButton(page, "Hold to drive");
export const getWheel = (page) => page.getByRole("slider", { name: "Steering wheel" });
export const getGear = (page, letter) => page.getByRole("radio", { name: RegExp(`^${letter},`) });
export const getCaption = (page) => page.getByRole("status", { name: "Coach" });

const openDrivingScreen = (page, screen, { scenario, level = "guided", profile, ...parameters }) =>
	openApp(page, {
		...DRIVING_PARAMETERS,
		screen,
		params: { scenario: { ...DEFAULT_SCENARIO, ...scenario }, level, seed: null },
		profile: {
			disclaimerAccepted: true,
			controlsHelpSeen: true,
			cuePulseHelpSeen: true,
			...profile,
		},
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
	const { x, y } = await getCenter(getThrottle(page));
	const finger = await (await getTouchscreen(page)).press({ x, y });
	// Chromium turns a motionless emulated touch of any duration into a click on whatever is below it.
	await finger.moveTo({ x, y: y - THUMB_SLIDE_PX });
	return finger;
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

/** Waits until the scene stops drawing, which rain and traffic prevent. */
export const waitForStandstill = async (page) => {
	do {
		await stopClockAfter(page, DRIVING_PARAMETERS.frameStepMs);
		await waitForFrames(page);
	} while (await page.evaluate(() => window.steppedClock.isStopped()));
	await stopClockAfter(page, Infinity);
};

export const holdThrottleFor = async (page, durationMs) => {
	await stopClockAfter(page, 0);
	await holdThrottleUntil(page, () => advanceClock(page, durationMs));
	await stopClockAfter(page, Infinity);
};

/** Moves the car a few centimeters, without which Finish saves no attempt. */
export const moveOff = async (page) => {
	await selectGear(page, "D");
	await holdThrottleFor(page, 500);
};

/** Runs in the page. The clock stops on the change, so the test's reaction takes no simulated time. */
const runUntilTextChanges = (element, oldText) =>
	new Promise((resolve) => {
		const resolveIfChanged = () => {
			if (element.innerText === oldText) return;
			window.steppedClock.stopAfter(0);
			observer.disconnect();
			resolve(element.innerText);
		};
		const observer = new MutationObserver(resolveIfChanged);
		observer.observe(element, { subtree: true, childList: true, characterData: true });
		window.steppedClock.stopAfter(Infinity);
		resolveIfChanged();
	});

/**
 * Does only what the English Guided captions say, until one matches `endPattern`, and returns them.
 * With `skipsChecks`, it drives on instead of signaling or looking.
 */
export const followCoach = async (
	page,
	endPattern = /Press Finish/,
	{ skipsChecks = false } = {},
) => {
	const instructions = [];
	let text = await getCaption(page).innerText();

	while (!endPattern.test(text)) {
		const instruction = text
			.split("\n")
			.findLast((line) => !/^(Stop sooner|On the camera)/.test(line));
		if (instructions.push(instruction) > MAX_INSTRUCTION_COUNT) {
			throw new Error(`The coach did not finish:\n${instructions.join("\n")}`);
		}
		const gearLetter = instruction.match(/Select ([DR])/)?.[1];
		const wheel = Object.keys(WHEEL_BUTTON_NAMES).find((key) =>
			instruction.includes(WHEEL_BUTTON_NAMES[key].toLowerCase()),
		);
		const checkButtonName = text
			.split("\n")
			.map((line) => CHECK_BUTTON_NAMES[line])
			.find(Boolean);
		if (checkButtonName && !skipsChecks) await getButton(page, checkButtonName).tap();
		if (gearLetter) await selectGear(page, gearLetter);
		if (wheel) await turnWheel(page, wheel);
		const finger =
			(checkButtonName && skipsChecks) ||
			/\b(drive (forward|on)|roll (forward|back)|go straight|reverse)\b/i.test(instruction)
				? await pressThrottle(page)
				: null;
		text = await getCaption(page).evaluate(runUntilTextChanges, text);
		await finger?.release();
	}
	await stopClockAfter(page, Infinity);
	return instructions;
};
