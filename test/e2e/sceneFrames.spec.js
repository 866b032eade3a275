import { PNG } from "pngjs";
import { installGlProbe } from "../../scripts/bench/installGlProbe";
import {
	DRIVING_PARAMETERS,
	finishAttempt,
	holdThrottleFor,
	moveOff,
	openSimulator,
	selectGear,
	turnWheel,
	waitForSimulator,
	waitForStandstill,
} from "./support/driving";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, setVisibility } from "./support/page";
import { getGlProbe } from "./support/scenePage";

const IDLE_FRAME_COUNT = 20;

test.use({ viewport: { width: 568, height: 320 } });
test.beforeEach(({ page }) => page.addInitScript(installGlProbe));

/** Returns how many of the next IDLE_FRAME_COUNT animation frames draw anything. */
const countDrawnFrames = (page) =>
	page.evaluate(async (frameCount) => {
		const { frames } = globalThis.glProbe;
		const initialCount = frames.length;
		for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
		return frames.length - initialCount;
	}, IDLE_FRAME_COUNT);

const expectNewFrame = async (page, performAction) => {
	const getFrameCount = () => page.evaluate(() => globalThis.glProbe.frames.length);
	const initialCount = await getFrameCount();
	await performAction();
	await expect.poll(getFrameCount).toBeGreaterThan(initialCount);
};

/** The warm-up links a program every few frames, so a count that has stopped rising is final. */
const waitForPreloadedPrograms = async (page) => {
	let previousCount = 0;
	const isCountFinal = async () => {
		const { programLinkCount } = await getGlProbe(page);
		const isFinal = programLinkCount > 0 && programLinkCount === previousCount;
		previousCount = programLinkCount;
		return isFinal;
	};
	await expect.poll(isCountFinal, { intervals: [2000] }).toBe(true);
};

/** Uses every pass, and checks that no frame exceeds `maxDrawCallCount` or links a program. */
const expectFrameBudget = async (page, maxDrawCallCount) => {
	const initialProbe = await getGlProbe(page);
	await selectGear(page, "R");
	await turnWheel(page, "fullRight");
	await holdThrottleFor(page, 500);
	await expectNewFrame(page, () => getButton(page, "Right mirror").tap());

	const { frames, programLinkCount } = await getGlProbe(page);
	expect(Math.max(...frames.map((frame) => frame.drawCallCount))).toBeLessThanOrEqual(
		maxDrawCallCount,
	);
	expect(programLinkCount).toBe(initialProbe.programLinkCount);
};

test("a lesson draws at most 40 calls a frame, no late shader, and nothing while idle", async ({
	page,
}) => {
	await openSimulator(page, { scenario: { aid: "guidelines" } });
	await expectFrameBudget(page, 40);
	await waitForStandstill(page);
	expect(await countDrawnFrames(page)).toBe(0);
});

test("the heaviest scenario draws at most 57 calls a frame, and nothing while hidden", async ({
	page,
}) => {
	await openSimulator(page, {
		scenario: { setting: "downtown", night: true, rain: true, obstacle: "traffic", aid: "view360" },
	});
	await expectFrameBudget(page, 57);
	await setVisibility(page, "hidden");
	expect(await countDrawnFrames(page)).toBe(0);
	await expectNewFrame(page, () => setVisibility(page, "visible"));
});

test("the scene survives a lost context and a rotation, and releases its context for In-car mode", async ({
	page,
}) => {
	const expectNewContext = async (performAction) => {
		await waitForStandstill(page);
		const canvas = await page.locator("canvas").elementHandle();
		await performAction(canvas);
		await canvas.waitForElementState("hidden");
		await page.locator("canvas").waitFor();
		await expectNewFrame(page, () => getButton(page, "Left mirror").tap());
		await expect.poll(async () => (await getGlProbe(page)).liveResourceCounts).toHaveLength(1);
	};

	await openSimulator(page);
	await expectNewContext((canvas) =>
		canvas.evaluate((element) =>
			element.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
		),
	);
	await expectNewContext(() => page.setViewportSize({ width: 320, height: 568 }));

	await getButton(page, "Finish").tap();
	await getButton(page, "In-car").tap();
	await expect.poll(async () => (await getGlProbe(page)).liveResourceCounts).toEqual([]);
});

test.describe(() => {
	// In portrait, the Demo and the Simulator have scenes of different heights.
	test.use({ viewport: { width: 320, height: 568 } });

	/** A cover or an opaque screen over the canvas would leave one color in the middle of the view. */
	const expectVisibleScene = async (page) => {
		const clip = { x: 100, y: 180, width: 120, height: 40 };
		const { data } = PNG.sync.read(await page.screenshot({ clip }));
		expect(new Set(new Uint32Array(new Uint8Array(data).buffer)).size).toBeGreaterThan(50);
	};

	test("the Demo, Take the Wheel and Retry share one context and its programs", async ({
		page,
	}) => {
		await openApp(page, {
			...DRIVING_PARAMETERS,
			seed: "unlocked",
			screen: "ScenarioSetup",
			params: { ...DEFAULT_SCENARIO, level: "test" },
		});
		await expect.poll(async () => (await getGlProbe(page)).programLinkCount).toBeGreaterThan(0);
		expect((await getGlProbe(page)).frames).toEqual([]);

		await getButton(page, "Demo").tap();
		await getButton(page, "Take the Wheel").waitFor();
		await expectVisibleScene(page);
		const { programLinkCount } = await getGlProbe(page);

		await getButton(page, "Take the Wheel").tap();
		await moveOff(page);
		await finishAttempt(page);
		await getButton(page, "Retry").waitFor();
		expect(await countDrawnFrames(page)).toBe(0);

		await getButton(page, "Retry").tap();
		await waitForSimulator(page);
		await expectVisibleScene(page);
		expect(await getGlProbe(page)).toMatchObject({
			programLinkCount,
			liveResourceCounts: [expect.any(Number)],
		});
	});

	/** Checks that the screen preloads without a frame, so that `buttonName` links no program. */
	const expectPreloadedLesson = async (page, buttonName, readyButtonName) => {
		const { frames } = await getGlProbe(page);
		await waitForPreloadedPrograms(page);
		const { programLinkCount, frames: preloadFrames } = await getGlProbe(page);
		expect(preloadFrames).toHaveLength(frames.length);

		await getButton(page, buttonName).tap();
		await getButton(page, readyButtonName).waitFor();
		await expectVisibleScene(page);
		expect(await getGlProbe(page)).toMatchObject({ programLinkCount });
	};

	test("the first Demo is preloaded from the disclaimer on", async ({ page }) => {
		await openApp(page);
		await expect.poll(async () => (await getGlProbe(page)).programLinkCount).toBeGreaterThan(0);
		await getButton(page, "Accept").tap();
		await expectPreloadedLesson(page, /^Start/, "Take the Wheel");
	});

	test("Home preloads the lesson of Continue", async ({ page }) => {
		const lastLesson = { scenario: { ...DEFAULT_SCENARIO, night: true }, level: "cues" };
		await openApp(page, { seed: "unlocked", profile: { lastLesson } });
		await getButton(page, /^Continue/).waitFor();
		await expectPreloadedLesson(page, /^Continue/, "Finish");
	});

	test("a review from the history preloads its lesson after its seat views", async ({ page }) => {
		const params = { attemptId: "seed-3" };
		await openApp(page, { seed: "history", count: 4, screen: "Review", params });
		await expect.poll(async () => (await getGlProbe(page)).liveResourceCounts).toHaveLength(2);
		expect((await getGlProbe(page)).frames[0].contextIndex).toBe(0);
		await expectPreloadedLesson(page, "Fix this park", "Finish");
	});
});

test.describe(() => {
	test.use({ expectedErrorPattern: /Error creating WebGL context/ });

	test("without WebGL the set-up screen works, the scene shows a message, and Retry starts it", async ({
		page,
	}) => {
		await page.addInitScript(() => {
			const { getContext } = HTMLCanvasElement.prototype;
			HTMLCanvasElement.prototype.getContext = () => null;
			globalThis.enableWebGl = () => {
				HTMLCanvasElement.prototype.getContext = getContext;
			};
		});
		const preloadFailure = page.waitForEvent("console", (message) => message.type() === "error");
		await openApp(page, {
			screen: "ScenarioSetup",
			params: { ...DEFAULT_SCENARIO, level: "guided" },
			profile: { disclaimerAccepted: true, controlsHelpSeen: true },
		});
		await preloadFailure;
		await getButton(page, "Start driving").tap();
		await expect(page.getByRole("alert")).toContainText("The 3D view could not start");

		await page.evaluate(() => globalThis.enableWebGl());
		await getButton(page, "Retry").tap();
		await waitForSimulator(page);
	});
});
