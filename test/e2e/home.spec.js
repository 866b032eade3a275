import { FAMILIES } from "../../simulation/maneuvers";
import { PHOTO_SUBJECT } from "../unit/support/cases";
import { DRIVING_PARAMETERS, waitForSimulator } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getHeading, SMALL_SCREEN } from "./support/page";

test.use(SMALL_SCREEN);

test("acceptance check 1: a fresh install shows the disclaimer, and Home once it is accepted", async ({
	page,
}) => {
	const maneuversHeading = page.getByRole("heading", { name: "Maneuvers" });
	await openApp(page);
	await expect(page.getByText("does not replace a driving instructor")).toBeVisible();
	await expect(maneuversHeading).toHaveCount(0);

	await getButton(page, "Accept").tap();
	await expect(maneuversHeading).toBeVisible();
	await expect(getButton(page, /, 0 of 3 levels$/)).toHaveCount(FAMILIES.length);

	await page.reload();
	await expect(maneuversHeading).toBeVisible();
	await expect(getButton(page, "Accept")).toHaveCount(0);
});

test("the start card opens a Demo, and Continue reopens the last Demo or drive after a restart", async ({
	page,
}) => {
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted" });
	await getButton(page, /^Start here/).tap();
	await expect(page.getByText(/Step 1 of/i)).toBeVisible();

	await page.reload();
	await getButton(page, "Continue: Parallel, right, three moves, Demo · Roomy spot").tap();
	await getButton(page, "Take the Wheel").tap();
	await waitForSimulator(page);

	await page.reload();
	await getButton(page, "Continue: Parallel, right, three moves, Guided · Roomy spot").tap();
	await waitForSimulator(page);
	await expect(page.getByRole("heading", { name: "Guided · Spot 6.08 m" })).toBeVisible();
});

test("the Demo's last step leads to the fixes, and Home then suggests Guided", async ({ page }) => {
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted", profile: { voiceOn: false } });
	await getButton(page, /^Start here/).tap();
	await expect(async () => {
		await getButton(page, /^(Next|Fixes)$/).tap();
		await expect(getHeading(page, "My routine")).toBeVisible({ timeout: 500 });
	}).toPass({ intervals: [0] });
	await expect(getHeading(page, "If it goes wrong")).toBeInViewport();

	await page.reload();
	await getButton(page, /^Up next: Guided level/).tap();
	await waitForSimulator(page);
});

test("a snackbar covers neither the title nor Back", async ({ page }) => {
	await openApp(page, {
		seed: "accepted",
		screen: "CueCapture",
		params: { subject: PHOTO_SUBJECT },
		camera: "blocked",
	});
	await getButton(page, /settings/i).tap();
	const snackbarBox = await page.getByRole("alert").last().boundingBox();

	for (const element of [getButton(page, "Back"), page.getByText(/three moves$/).last()]) {
		const { y, height } = await element.boundingBox();
		expect(snackbarBox.y).toBeGreaterThan(y + height);
	}
});
