import path from "node:path";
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

const OUTPUT_DIRECTORY = path.join(__dirname, "../../docs/images");
const JPEG_QUALITY = 85;

const saveScreenshot = (page, baseName) =>
	page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${baseName}.jpg`), quality: JPEG_QUALITY });

test("Home and the review of a late turn", async ({ page }) => {
	// With reduced motion, the replay stays on its last frame.
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, { seed: "history" });
	// The diagrams are planned one after another, and this one is the last.
	await getButton(page, /^Angled/)
		.locator("path[stroke-dasharray]")
		.last()
		.waitFor();
	await saveScreenshot(page, "home");

	await page.emulateMedia({ colorScheme: "dark" });
	await openApp(page, { screen: "Review", params: { attemptId: "seed-19" } });
	await page.getByText("Turn timing").waitFor();
	await saveScreenshot(page, "review");
});

test("a Guided step just before its reference point", async ({ page }) => {
	await openSimulator(page, { scenario: { setting: "seaside", aid: "guidelines" } });
	await followCoach(page, /Step 4 of[^]*until/i);
	await holdThrottleFor(page, 1250);
	await waitForStandstill(page);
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
