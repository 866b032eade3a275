import { PNG } from "pngjs";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { DRIVING_PARAMETERS, waitForSimulator } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getField } from "./support/page";

const openMyCar = (page, parameters) =>
	openApp(page, { seed: "accepted", screen: "MyCar", ...parameters });

const submitCustomCar = async (page, lengthText, widthText) => {
	await getButton(page, /^Enter a custom car/).tap();
	await getField(page, "Length").fill(lengthText);
	await getField(page, "Width").fill(widthText);
	await getButton(page, "Save and use").tap();
};

test("acceptance check 5: a custom car of 4200 × 1800 mm gets a tight spot of 5.1 m", async ({
	page,
}) => {
	await openMyCar(page, DRIVING_PARAMETERS);
	await submitCustomCar(page, "4200", "1800");
	await getButton(page, "Back").tap();

	await getButton(page, /^Parallel/).tap();
	await page.getByRole("radio", { name: "Tight", exact: true }).tap();
	await getButton(page, "Take the Wheel").tap();
	await getButton(page, "Start driving").tap();

	await expect(page.getByRole("heading", { name: "Guided" }).getByText("Spot 5.1 m")).toBeVisible();
});

test("acceptance check 6: a width of 2500 mm is rejected with the range", async ({ page }) => {
	await openMyCar(page);
	await submitCustomCar(page, "4,2 m", "2500");
	await expect(page.getByRole("alert")).toHaveText("Must be between 1.5 m and 2.2 m.");

	await test.step("the typed text stays until the user discards it", async () => {
		await getButton(page, "Close").tap();
		await getButton(page, "Cancel").tap();
		await expect(getField(page, "Width")).toHaveValue("2500");

		await getButton(page, "Close").tap();
		await getButton(page, "Discard").tap();
		await expect(page.getByRole("dialog")).toHaveCount(0);
		await expect(page.getByText("Compact hatchback", { exact: true })).toBeVisible();
	});
});

test("a car that is found, corrected and chosen is still active after a reload", async ({
	page,
}) => {
	await openMyCar(page);
	await page.getByRole("searchbox").pressSequentially("2021 mazda cx30");
	await getButton(page, /^Mazda CX-30/).tap();
	await expect(getField(page, "Length")).toHaveValue("4400 mm");
	await expect(page.getByRole("switch", { name: "Backup camera" })).toBeChecked();

	await getField(page, "Length").fill("445 cm");
	await page.getByText("Backup camera").tap();
	await getButton(page, "Save and use").tap();
	await page.waitForFunction(() => localStorage.getItem("profile").includes("CX-30"));
	await page.reload();

	await getButton(page, "Edit").tap();
	await expect(page.getByRole("heading", { name: "Mazda CX-30" })).toBeVisible();
	await expect(getField(page, "Length")).toHaveValue("4450 mm");
	await expect(page.getByRole("switch", { name: "Backup camera" })).not.toBeChecked();

	await test.step("deleting it returns to the default car", async () => {
		await getButton(page, "Delete").tap();
		await getButton(page.getByRole("dialog", { name: "Delete Mazda CX-30?" }), "Delete").tap();
		await expect(page.getByText("Compact hatchback", { exact: true })).toBeVisible();
	});
});

test("a search without a match offers the custom form, which takes feet and inches", async ({
	page,
}) => {
	await openMyCar(page, { profile: { units: "imperial" } });
	await page.getByRole("searchbox").fill("batmobile");
	await expect(page.getByText("No car found")).toBeVisible();

	await submitCustomCar(page, `13' 9"`, "wide");
	await expect(page.getByRole("alert")).toHaveText(`Enter a measurement between 4' 11" and 7' 3".`);
	await getField(page, "Width").fill("70.5 in");
	await getButton(page, "Save and use").tap();

	await expect(page.getByText(`13' 9"`, { exact: true })).toBeVisible();
});

test("My seat changes the view from the driver's seat in the next lesson", async ({ page }) => {
	const captureLesson = async () => {
		await getButton(page, /^Continue/).tap();
		await waitForSimulator(page);
		return PNG.sync.read(await page.screenshot()).data;
	};
	const lastLesson = { scenario: DEFAULT_SCENARIO, level: "guided" };
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted", profile: { lastLesson } });
	const defaultPixels = await captureLesson();

	await page.reload();
	await getButton(page, "My Car").tap();
	await getButton(page, /^My seat/).tap();
	for (const name of ["Right", "Tall", "Far forward"]) {
		await page.getByRole("radio", { name, exact: true }).tap();
	}
	await getButton(page, "Back").tap();
	await expect(page.getByText("Steering wheel on the right")).toBeVisible();
	await getButton(page, "Back").tap();
	const adjustedPixels = await captureLesson();

	const changedValues = adjustedPixels.filter(
		(value, index) => Math.abs(value - defaultPixels[index]) > 24,
	);
	expect(changedValues.length / defaultPixels.length).toBeGreaterThan(0.05);
});
