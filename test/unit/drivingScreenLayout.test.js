import * as fc from "fast-check";
import { getScreenLayout } from "../../components/driving/layout/getScreenLayout";
import { listSceneSizes } from "../../components/driving/layout/listSceneSizes";
import { getBottom, getRight } from "../../components/driving/layout/rectangles";
import { MIN_TOUCH_SIZE } from "../../theme/metrics";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const WINDOWS = [
	{ width: 320, height: 568, safeInsets: { ...NO_INSETS, top: 20 } },
	{ width: 390, height: 844, safeInsets: { ...NO_INSETS, top: 47, bottom: 34 } },
	{ width: 568, height: 320, safeInsets: NO_INSETS },
	{ width: 844, height: 390, safeInsets: { top: 0, right: 47, bottom: 21, left: 47 } },
	{ width: 1280, height: 800, safeInsets: NO_INSETS },
];
const GUIDED_CONTENT = {
	mirrorAspects: { mirrorL: 1.4, mirrorR: 1.3, interior: 3.4 },
	insetNames: ["topDown", "sensors", "camera"],
	hasCaption: true,
	captionHeight: 130,
	isDemo: false,
};

const findOverlappingPairs = (frames) =>
	Object.entries(frames).flatMap(([name, frame], index, entries) =>
		entries
			.slice(index + 1)
			.filter(
				([, other]) =>
					frame.x < getRight(other) &&
					other.x < getRight(frame) &&
					frame.y < getBottom(other) &&
					other.y < getBottom(frame),
			)
			.map(([otherName]) => [name, otherName]),
	);

test("getScreenLayout keeps all frames disjoint and inside the safe area of any window", () => {
	const safeInset = fc.integer({ min: 0, max: 60 });
	const createAspect = (min, max) => fc.double({ min, max, noNaN: true });
	const optionsArbitrary = fc.record({
		width: fc.integer({ min: 320, max: 2000 }),
		height: fc.integer({ min: 320, max: 1400 }),
		safeInsets: fc.record({ top: safeInset, right: safeInset, bottom: safeInset, left: safeInset }),
		mirrorAspects: fc.record({
			mirrorL: createAspect(1.1, 1.8),
			mirrorR: createAspect(1.1, 1.8),
			interior: createAspect(2.6, 4),
		}),
		insetNames: fc.subarray(GUIDED_CONTENT.insetNames),
		hasCaption: fc.boolean(),
		captionHeight: fc.integer({ min: 0, max: 600 }),
		isDemo: fc.boolean(),
	});

	fc.assert(
		fc.property(optionsArbitrary, (options) => {
			const { width, height, safeInsets } = options;
			const { frames, sceneHeight, controlPanelTop } = getScreenLayout(options);
			const invalidFrames = Object.entries(frames).filter(
				([, frame]) =>
					Math.min(frame.width, frame.height) <= 0 ||
					frame.x < safeInsets.left ||
					frame.y < safeInsets.top ||
					getRight(frame) > width - safeInsets.right ||
					getBottom(frame) > height - safeInsets.bottom,
			);
			expect([...findOverlappingPairs(frames), ...invalidFrames]).toEqual([]);
			expect(sceneHeight).toBeGreaterThanOrEqual(controlPanelTop);
			// The Demo always has a caption.
			if (options.isDemo && !options.hasCaption) return;
			expect(listSceneSizes(options)).toContainEqual({ width, height: sceneHeight });
		}),
		{ seed: 1, numRuns: 2000 },
	);
});

describe.each(WINDOWS)("getScreenLayout at $width x $height", (window) => {
	const getLayout = (content) => getScreenLayout({ ...window, ...GUIDED_CONTENT, ...content });

	test("gives every control a full touch target", () => {
		const { frames } = getLayout();
		for (const name of [
			"menuButton",
			"lookButton",
			"finishButton",
			"wheel",
			"throttle",
			"signalButtons",
		]) {
			expect(Math.min(frames[name].width, frames[name].height)).toBeGreaterThanOrEqual(
				MIN_TOUCH_SIZE,
			);
		}
		expect(
			Math.max(frames.signalButtons.width, frames.signalButtons.height),
		).toBeGreaterThanOrEqual(2 * MIN_TOUCH_SIZE);
		for (const { width, height } of [
			frames.wheelButtons,
			frames.gearSelector,
			frames.glanceButtons,
		]) {
			expect(Math.min(width, height)).toBeGreaterThanOrEqual(MIN_TOUCH_SIZE);
			expect(Math.max(width, height)).toBeGreaterThanOrEqual(3 * MIN_TOUCH_SIZE);
		}
	});

	test("fits a caption of six lines without resizing the scene", () => {
		const layout = getLayout();
		expect(layout.frames.caption.height).toBe(GUIDED_CONTENT.captionHeight);
		expect(layout.sceneHeight).toBe(getLayout({ captionHeight: 0 }).sceneHeight);
	});

	test("fits a Demo caption and explanation of seven lines", () => {
		const { caption } = getLayout({
			isDemo: true,
			insetNames: ["topDown"],
			captionHeight: 165,
		}).frames;
		expect(caption.height).toBe(165);
	});

	test("keeps the wheel out of Android's back gesture zone of 30 dp", () => {
		expect(getLayout().frames.wheel.x).toBeGreaterThanOrEqual(30);
	});

	test("does not narrow the street for the insets", () => {
		expect(getLayout().frames.main.width).toBeGreaterThanOrEqual(
			getLayout({ insetNames: [] }).frames.main.width,
		);
	});

	test("enlarges the camera to at least 1.5 times the width of its inset", () => {
		const { frames, enlargedCamera } = getLayout({ captionHeight: 90 });
		expect(enlargedCamera.width).toBeGreaterThan(1.5 * frames.camera.width);
		expect(findOverlappingPairs({ ...frames, main: enlargedCamera })).toEqual([]);
	});

	test("keeps the aspect of each mirror", () => {
		const { frames } = getLayout();
		for (const [name, aspect] of Object.entries(GUIDED_CONTENT.mirrorAspects)) {
			expect(Math.abs(frames[name].width / aspect - frames[name].height)).toBeLessThan(1.5);
		}
	});

	test("gives the space of the caption and the insets to the street when there are none", () => {
		const { main } = getLayout({ hasCaption: false, insetNames: [] }).frames;
		expect(main.width * main.height).toBeGreaterThan(0.35 * window.width * window.height);
	});
});
