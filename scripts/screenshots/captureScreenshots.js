import path from "node:path";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import {
	advanceClock,
	followCoach,
	holdThrottleFor,
	openSimulator,
	selectGear,
	turnWheel,
	waitForStandstill,
} from "../../test/e2e/support/driving";
import { openApp, test } from "../../test/e2e/support/fixtures";
import { getButton } from "../../test/e2e/support/page";
import { recordSpeech } from "../../test/e2e/support/speech";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/images");
const JPEG_QUALITY = 85;
/** The page has no element that shows when the seat views of My routine are drawn. */
const FIRST_FRAME_DELAY_MS = 3000;

const saveScreenshot = (page, baseName) =>
	page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${baseName}.jpg`), quality: JPEG_QUALITY });

// Without a speech engine, the driving screen shows a notice about the missing voice.
test.beforeEach(({ page }) => recordSpeech(page));

test("Home and the review of a late turn", async ({ page }) => {
	// With reduced motion, the replay stays on its last frame.
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, {
		seed: "history",
		profile: { lastLesson: { scenario: DEFAULT_SCENARIO, level: "guided", isDemo: false } },
	});
	// The diagrams are planned one after another, and this one is the last.
	await getButton(page, /^Leaving a bay/)
		.locator("path[stroke-dasharray]")
		.last()
		.waitFor();
	await saveScreenshot(page, "home");

	await page.emulateMedia({ colorScheme: "dark" });
	await openApp(page, { screen: "Review", params: { attemptId: "seed-21" } });
	await page.getByText("Turn timing").waitFor();
	await saveScreenshot(page, "review");
});

test("My routine", async ({ page }) => {
	const { maneuverId, spotSize } = DEFAULT_SCENARIO;
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, { seed: "accepted", screen: "MyRoutine", params: { maneuverId, spotSize } });
	await page.locator("canvas").waitFor();
	await page.waitForTimeout(FIRST_FRAME_DELAY_MS);
	await saveScreenshot(page, "routine");
});

test("a Guided step just before its reference point", async ({ page }) => {
	await openSimulator(page, { scenario: { setting: "seaside", aid: "guidelines" } });
	await followCoach(page, /Step 2 of[^]*Reverse until/i);
	await holdThrottleFor(page, 2000);
	// The turn signal keeps the scene drawing, so waitForStandstill would not return.
	await advanceClock(page, 1000);
	await saveScreenshot(page, "guided");
});

test.describe("in landscape", () => {
	test.use({ viewport: { width: 892, height: 412 } });

	test("the seaside by day", async ({ page }) => {
		await openSimulator(page, {
			scenario: { maneuverId: "angled-right", setting: "seaside" },
			level: "cues",
		});
		await selectGear(page, "D");
		await waitForStandstill(page);
		await saveScreenshot(page, "seaside");
	});

	test("downtown at night in rain", async ({ page }) => {
		await openSimulator(page, {
			scenario: { setting: "downtown", night: true, rain: true, aid: "view360" },
			level: "test",
			stopClockAfterMs: 0,
		});
		await selectGear(page, "R");
		await turnWheel(page, "fullRight");
		await advanceClock(page, 2000);
		await saveScreenshot(page, "night-rain");
	});
});
