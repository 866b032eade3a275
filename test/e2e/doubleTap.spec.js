import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { DRIVING_PARAMETERS, getCaption, getTouchscreen } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getField, getHeading, SMALL_SCREEN } from "./support/page";
import { getCenter } from "./support/touch";

const TAP_INTERVAL_MS = 250;
const FINGER_DRIFT_PX = 8;
const { maneuverId, spotSize } = DEFAULT_SCENARIO;

// The page's clock times the two taps, so a busy machine cannot stretch the interval.
test.beforeEach(({ page }) => page.clock.install());

/** Taps twice on `locator`, at an offset from its center that lies over the next control. */
const doubleTap = async (page, locator, offsetXPx = 0, offsetYPx = 0) => {
	const touchscreen = await getTouchscreen(page);
	await locator.hover();
	const { x, y } = await getCenter(locator);
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
	await touchscreen.tap({ x: x + offsetXPx, y: y + offsetYPx });
	await page.clock.runFor(TAP_INTERVAL_MS);
	await touchscreen.tap({ x: x + offsetXPx + FINGER_DRIFT_PX, y: y + offsetYPx });
	await page.clock.runFor(TAP_INTERVAL_MS);
	await page.clock.resume();
};

test("a double tap on Accept opens only Home", async ({ page }) => {
	await openApp(page);
	await doubleTap(page, getButton(page, "Accept"), 0, -20);

	await expect(getButton(page, "Settings")).toBeVisible();
});

test("a double tap on Erase all data leaves its question open", async ({ page }) => {
	await page.setViewportSize({ width: 844, height: 390 });
	await openApp(page, { seed: "accepted", screen: "Settings" });
	await page.getByText("No account.").scrollIntoViewIfNeeded();
	await doubleTap(page, page.getByRole("button", { name: "Erase all data" }), 100, -18);

	await getButton(page, "Cancel").tap();
	await expect(getHeading(page, "Settings")).toBeVisible();
});

test("a double tap on a sheet's Save does not press the button behind it", async ({ page }) => {
	const params = { maneuverId, spotSize, level: "guided" };
	await openApp(page, { seed: "accepted", screen: "ScenarioSetup", params });
	await getButton(page, "Add my spot").tap();
	await getField(page, "Gap length").fill("7 m");
	await getField(page, "Name").fill("Bakery");
	await doubleTap(page, getButton(page, "Save"), 60);

	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(getButton(page, "Start driving")).toBeVisible();
});

test("in In-car mode, a double tap counts once on Start and the shutter and twice on Next", async ({
	page,
	context,
}) => {
	await context.grantPermissions(["camera"]);
	await openApp(page, { seed: "accepted", screen: "InCarSetup" });
	await page.getByRole("checkbox").tap();
	await doubleTap(page, getButton(page, "Start"));
	await expect(page.getByRole("heading", { name: "Step 1 of" })).toBeVisible();

	await getButton(page, "Photo").tap();
	await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
	await doubleTap(page, getButton(page, "Take photo"));
	await expect(page.getByRole("heading", { name: "Step 1 of" })).toBeVisible();

	await doubleTap(page, getButton(page, "Next"));
	await expect(page.getByRole("heading", { name: "Step 3 of" })).toBeVisible();
});

test.describe(() => {
	test.use(SMALL_SCREEN);

	test("one touch on the Demo's Back goes back one screen", async ({ page }) => {
		const route = { screen: "ManeuverDetail", params: { family: "parallel" } };
		await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted", ...route });
		await getButton(page, "Demo").tap();
		await getCaption(page).waitFor();
		await getButton(page, "Back").tap();

		await getButton(page, "Toy Car").tap();
		await expect(page.getByRole("slider")).toBeVisible();
	});
});
