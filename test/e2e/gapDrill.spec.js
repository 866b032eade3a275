import { DRIVING_PARAMETERS, stopClockAfter } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, setVisibility, SMALL_SCREEN } from "./support/page";

/** For the default car, no gap of the drill is near this length. */
const DECISIVE_LENGTH_M = 4.9;

test.use(SMALL_SCREEN);

test("the gap drill stands while the app is left, keeps one canvas and can be answered from its labels", async ({
	page,
}) => {
	await openApp(page, {
		...DRIVING_PARAMETERS,
		seed: "accepted",
		screen: "ManeuverDetail",
		params: { family: "parallel" },
	});
	await page.getByLabel(/^Will it fit/).tap();
	await getButton(page, "Next").tap();
	const canvas = await page.locator("canvas").elementHandle();
	await stopClockAfter(page, 0);
	await getButton(page, "Start").tap();

	await setVisibility(page, "hidden");
	await stopClockAfter(page, DRIVING_PARAMETERS.frameStepMs);
	await page.waitForTimeout(500);
	expect(await page.evaluate(() => window.steppedClock.isStopped())).toBe(false);
	await expect(getButton(page, "It fits")).toBeDisabled();
	await setVisibility(page, "visible");
	await stopClockAfter(page, Infinity);

	for (let gapNumber = 1; gapNumber <= 6; gapNumber++) {
		await page.getByText(`Gap ${gapNumber} of 6: can you park here?`).waitFor();
		const label = await page.getByRole("img", { name: /^A gap of/ }).getAttribute("aria-label");
		const fits = parseFloat(label.match(/[\d.]+/)) > DECISIVE_LENGTH_M;
		const isCorrect = gapNumber !== 2;
		await getButton(page, fits === isCorrect ? "It fits" : "Too short").tap();
		await expect(page.getByText(isCorrect ? /^Correct\./ : /^Not quite\./)).toBeVisible();
		await expect(page.getByRole("img", { name: /^The gap from above/ })).toBeVisible();
		expect(await canvas.evaluate((element) => element.isConnected)).toBe(true);
		await getButton(page, gapNumber < 6 ? "Next gap" : "See the result").tap();
	}

	await expect(page.getByText("5 of 6 correct")).toBeVisible();
});
