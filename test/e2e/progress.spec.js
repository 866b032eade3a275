import { expect, openApp, test } from "./support/fixtures";
import { getButton, getHeading } from "./support/page";

/** More than the one page of attempts that is in memory at start-up. */
const ATTEMPT_COUNT = 72;

test("Progress without attempts says so and leads back to the maneuvers", async ({ page }) => {
	await openApp(page, { seed: "accepted", screen: "Progress" });
	await expect(page.getByText("No attempts yet")).toBeVisible();

	await getButton(page, "Choose a maneuver").tap();
	await expect(page.getByRole("heading", { name: "Maneuvers" })).toBeVisible();
});

test("Progress shows best results and a paged history whose entries open their reviews", async ({
	page,
}) => {
	const attemptCards = getButton(page, /, \d{4}, \d+:\d+ [AP]M$/);
	const failedCards = attemptCards.filter({ hasText: "Not passed" });
	await openApp(page, { seed: "history", count: ATTEMPT_COUNT, screen: "Progress" });

	await expect(page.getByRole("group", { name: `Attempts: ${ATTEMPT_COUNT}` })).toBeVisible();
	await expect(page.getByText(/^\d of the last 5 passed$/).first()).toBeVisible();
	await expect(page.getByRole("img", { name: /^Trend chart/ })).toBeVisible();
	expect(await attemptCards.count()).toBeLessThan(ATTEMPT_COUNT / 2);
	const passedCount = parseInt(await page.getByRole("group", { name: /^Passed:/ }).innerText(), 10);

	await getButton(page, "Show all 4 variants").tap();
	await page
		.getByRole("group", { name: "Angled, left" })
		.getByRole("button", { name: /^Guided · Roomy spot, Passed, .*3 of the last 3 passed$/ })
		.tap();
	await expect(page.getByText("Guided · Roomy spot · Compact hatchback")).toBeVisible();
	await getButton(page, "Back").first().tap();

	await page.getByRole("radio", { name: "Not passed" }).tap();
	const failedLabels = new Set();
	await expect
		.poll(async () => {
			const labels = await failedCards.evaluateAll((cards) => {
				cards.at(-1)?.scrollIntoView();
				return cards.map((card) => card.ariaLabel);
			});
			for (const label of labels) failedLabels.add(label);
			return failedLabels.size;
		})
		.toBe(ATTEMPT_COUNT - passedCount);
	await expect(attemptCards.filter({ hasNotText: "Not passed" })).toHaveCount(0);

	await failedCards.last().tap();
	await expect(getHeading(page, /^Not passed/)).toBeVisible();
});
