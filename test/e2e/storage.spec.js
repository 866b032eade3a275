import { finishAttempt, moveOff, openSimulator } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getHeading, setVisibility } from "./support/page";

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

test("data of a later version asks for an update and stays as it is", async ({ page }) => {
	const storedText = '{"formatVersion":99,"unknownField":true}';
	await page.addInitScript((text) => localStorage.setItem("profile", text), storedText);
	await openApp(page);

	await expect(getHeading(page, "Update ParkMentor")).toBeVisible();
	await getButton(page, "Continue without saving").tap();
	await getButton(page, "Accept").tap();
	await expect(getHeading(page, "Maneuvers")).toBeVisible();
	// The app flushes its state when it leaves the foreground.
	await setVisibility(page, "hidden");

	expect(await page.evaluate(() => localStorage.getItem("profile"))).toBe(storedText);
});
