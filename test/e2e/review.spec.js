import { PNG } from "pngjs";
import {
	DRIVING_PARAMETERS,
	finishAttempt,
	followCoach,
	getGear,
	holdThrottleFor,
	openSimulator,
} from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getHeading, SMALL_SCREEN } from "./support/page";

/** In the history seed, this attempt backs into a bay at Cues level and turns 70 cm late. */
const LATE_TURN_REVIEW = {
	...DRIVING_PARAMETERS,
	seed: "history",
	count: 2,
	screen: "Review",
	params: { attemptId: "seed-1" },
};
const VIEWPORT_GAP = 8;

test.use(SMALL_SCREEN);

/** Returns the number of colors in each view, and the fraction of pixels in which they differ. */
const compareSeatViews = async (locator) => {
	const { width, height, data } = PNG.sync.read(await locator.screenshot({ scale: "css" }));
	const viewportWidth = Math.floor((width - VIEWPORT_GAP) / 2);
	const [actualPixels, expectedPixels] = [0, width - viewportWidth].map((left) =>
		Array.from({ length: viewportWidth * height }, (_, index) =>
			data.readUInt32BE(
				4 * (Math.floor(index / viewportWidth) * width + left + (index % viewportWidth)),
			),
		),
	);
	const changedPixels = actualPixels.filter((pixel, index) => pixel !== expectedPixels[index]);
	return {
		colorCount: Math.min(new Set(actualPixels).size, new Set(expectedPixels).size),
		changedFraction: changedPixels.length / actualPixels.length,
	};
};

test("the review names a late turn, replays it, shows it from the seat and retries from there", async ({
	page,
}) => {
	// With reduced motion the replay waits for the user.
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, LATE_TURN_REVIEW);
	await expect(getHeading(page, "Step 2: turn sooner")).toBeVisible();
	await expect(page.getByText(/^You turned full right 70\scm late\./)).toBeVisible();
	const turnRow = getButton(page, /^Step 2, then full right: 70\scm late$/);

	await test.step("replay controls", async () => {
		const scrubber = page.getByRole("slider", { name: "Replay position" });
		const diagram = page.getByRole("img", { name: /^Top-down replay/ });
		const endScreenshot = await diagram.screenshot();

		await scrubber.tap();
		await expect(scrubber).toHaveAttribute("aria-valuenow", "50");
		await expect.poll(async () => endScreenshot.equals(await diagram.screenshot())).toBe(false);
		await scrubber.press("ArrowRight");
		await expect(scrubber).toHaveAttribute("aria-valuenow", "55");

		await getButton(page, "Play the replay").tap();
		await expect(scrubber).toHaveAttribute("aria-valuenow", "100");
		await expect(getButton(page, "Play the replay")).toBeVisible();

		await turnRow.tap();
		await expect(scrubber).not.toHaveAttribute("aria-valuenow", "100");
		await expect(diagram).toBeInViewport({ ratio: 1 });
	});

	await test.step("seat comparison", async () => {
		const seatViews = page.getByRole("img", { name: /^The view from your seat/ });

		await expect
			.poll(async () => (await compareSeatViews(seatViews)).colorCount)
			.toBeGreaterThan(100);
		expect((await compareSeatViews(seatViews)).changedFraction).toBeGreaterThan(0.05);
	});

	await test.step("Retry from here", async () => {
		await getButton(page, "Retry from here").tap();
		await expect(getGear(page, "R")).toBeChecked();
		await holdThrottleFor(page, 1000);
		await finishAttempt(page);

		await expect(page.getByText(/^This was practice\./)).toBeVisible();
		await expect(page.getByText("You finished before step 3.")).toBeVisible();
	});
});

test("Fix this park coaches the car from where it stood into the bay", async ({ page }) => {
	// This Test attempt straightens too early and ends at an angle.
	await openApp(page, { ...LATE_TURN_REVIEW, count: 4, params: { attemptId: "seed-3" } });
	await getButton(page, "Fix this park").tap();
	await followCoach(page);
	await finishAttempt(page);

	await expect(getHeading(page, "Passed")).toBeVisible();
	await expect(page.getByText(/^You can recover the same way in a real car\./)).toBeVisible();
	await expect(page.getByText("Turn timing")).toBeHidden();

	await getButton(page, "Retry").tap();
	await expect(page.getByRole("heading", { name: /^Test · Bay/ })).toBeVisible();
});

test("acceptance check 12: the rating prompt appears on the review after the fifth pass, and never again", async ({
	page,
}) => {
	const countRatingRequests = () =>
		page.evaluate(() => JSON.parse(localStorage.getItem("dev:ratingRequests") ?? "[]").length);

	await openSimulator(page, {
		scenario: { maneuverId: "angled-right" },
		profile: { successfulParks: 4 },
	});
	await followCoach(page);
	expect(await countRatingRequests()).toBe(0);
	await finishAttempt(page);
	await expect(getHeading(page, "Passed")).toBeVisible();
	await expect.poll(countRatingRequests).toBe(1);

	await getButton(page, "Back").first().tap();
	await getButton(page, "Progress").tap();
	await getButton(page, /^Angled.*Guided.*Passed/)
		.first()
		.tap();
	await expect(getButton(page, "Next level: Cues")).toBeVisible();
	await getButton(page, "Back").first().tap();
	expect(await countRatingRequests()).toBe(1);
});
