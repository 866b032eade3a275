import * as fc from "fast-check";
import { LANGUAGES } from "../../../locales";
import { interpolate } from "../../../simulation/geometry/scalars";
import { getTouchscreen } from "./driving";

const VIEWPORTS = [
	{ width: 320, height: 568 },
	{ width: 568, height: 320 },
	{ width: 390, height: 844 },
	{ width: 844, height: 390 },
	// A small phone with the keyboard open.
	{ width: 320, height: 315 },
];
const TEXTS = [
	...["", " ", "0", "-1", "1e9", "NaN", "1.2.3", "4,2", "1800", "5.4 m", `13' 9"`],
	...["golf 2019", "(*[\\", "__proto__", "{{name}} $t(common.back)", "<b>", "🚗 موقف"],
	"W".repeat(300),
];
const DRAG_MOVE_COUNT = 3;

const BACK_SELECTOR = Object.values(LANGUAGES)
	.map(({ translation }) => `[aria-label="${translation.common.back}"]`)
	.join();
const TEXT_FIELD_SELECTOR = "input:not([type=checkbox])";
const CONTROL_SELECTOR =
	":is([role=button], [role=radio], [role=checkbox], [role=switch], [role=slider])";

const fractionArbitrary = fc.integer({ min: 1, max: 99 }).map((percent) => percent / 100);
const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });

/** An action has the parameters of every type, because one that does not apply becomes a tap. */
const actionArbitrary = fc.record({
	actionType: fc.oneof(
		...Object.entries({ tap: 9, drag: 3, type: 4, back: 1, resize: 1 }).map(([name, weight]) => ({
			arbitrary: fc.constant(name),
			weight,
		})),
	),
	targetIndex: fc.nat(9999),
	startFractions: pointArbitrary,
	endFractions: pointArbitrary,
	isCancelled: fc.boolean(),
	text: fc.constantFrom(...TEXTS),
	viewport: fc.constantFrom(...VIEWPORTS),
});

export const createRandomActions = (seed, actionCount) =>
	fc.sample(actionArbitrary, { seed, numRuns: actionCount, unbiased: true });

/** Runs in the page. Scrolls to a match of `selector` in the topmost layer and returns its center. */
const revealElement = ({ selector, targetIndex, shouldSelect }) => {
	const layer = document.querySelector("[aria-modal=true]") ?? document;
	const elements = [...layer.querySelectorAll(selector)].filter(
		(element) => element.checkVisibility() && element.ariaDisabled !== "true",
	);
	if (elements.length === 0) return null;

	const element = elements[targetIndex % elements.length];
	element.scrollIntoView({ block: "nearest" });
	if (shouldSelect) element.select();
	const { x, y, width, height } = element.getBoundingClientRect();
	return { x: x + width / 2, y: y + height / 2 };
};

/** Returns false when nothing matches `selector`. */
const tapElement = async (page, selector, targetIndex) => {
	const center = await page.evaluate(revealElement, { selector, targetIndex });
	if (center) await page.touchscreen.tap(center.x, center.y);
	return Boolean(center);
};

const tapControl = (page, { targetIndex }) =>
	tapElement(page, `${CONTROL_SELECTOR}:not(${BACK_SELECTOR})`, targetIndex);

const dragFinger = async (page, { startFractions, endFractions, isCancelled }) => {
	const { width, height } = page.viewportSize();
	const getPoint = (progress) => ({
		x: width * interpolate(startFractions.x, endFractions.x, progress),
		y: height * interpolate(startFractions.y, endFractions.y, progress),
	});
	const touchscreen = await getTouchscreen(page);
	const finger = await touchscreen.press(getPoint(0));
	for (let moveNumber = 1; moveNumber <= DRAG_MOVE_COUNT; moveNumber++) {
		await finger.moveTo(getPoint(moveNumber / DRAG_MOVE_COUNT));
	}
	await (isCancelled ? touchscreen.cancelTouches() : finger.release());
};

const typeText = async (page, action) => {
	const { targetIndex, text } = action;
	const query = { selector: TEXT_FIELD_SELECTOR, targetIndex, shouldSelect: true };
	if (!(await page.evaluate(revealElement, query))) {
		await tapControl(page, action);
		return;
	}
	await page.keyboard.press("Delete");
	await page.keyboard.insertText(text);
	await page.keyboard.press("Enter");
};

/** Escape closes a dialog, as Android's back button does. */
const navigateBack = async (page) => {
	if (!(await tapElement(page, BACK_SELECTOR, 0))) await page.keyboard.press("Escape");
};

const ACTION_HANDLERS = {
	tap: tapControl,
	drag: dragFinger,
	type: typeText,
	back: navigateBack,
	resize: (page, { viewport }) => page.setViewportSize(viewport),
};

/** Applies `action` to whatever `page` shows. It waits for no element, so it cannot time out. */
export const performAction = async (page, action) => {
	await ACTION_HANDLERS[action.actionType](page, action);
	await page.evaluate(() => new Promise(requestAnimationFrame));
};
