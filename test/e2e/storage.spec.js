import { finishAttempt, moveOff, openSimulator } from "./support/driving";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/page";

test("on a full disk, Finish tells the user and still opens the review", async ({ page }) => {
	await openSimulator(page, { level: "test" });
	await moveOff(page);
	await page.evaluate(() => {
		IDBObjectStore.prototype.put = () => {
			throw new DOMException("The quota has been exceeded.", "QuotaExceededError");
		};
	});

	// The message is transient, so the wait for it starts before the tap.
	await Promise.all([page.getByText(/^Could not save/).waitFor(), finishAttempt(page)]);

	await expect(getButton(page, "Retry")).toBeVisible();
});
