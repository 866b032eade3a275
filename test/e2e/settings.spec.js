import { expect, openApp, test } from "./support/fixtures";
import { getButton } from "./support/page";

const chooseSetting = async (page, rowPattern, optionName) => {
	await getButton(page, rowPattern).tap();
	await page.getByRole("radio", { name: optionName }).tap();
};

const countStoredFiles = async (page) => {
	const { origins } = await page.context().storageState({ indexedDB: true });
	return origins[0].indexedDB[0].stores[0].records.length;
};

/** Runs in the page. Measures the sheet that `button` opens before its first frame. */
const openAndMeasureSheet = (button) =>
	new Promise((resolve) => {
		const getTop = (selector) => document.querySelector(selector)?.getBoundingClientRect().top;
		new MutationObserver(() => {
			const titleTop = getTop("[aria-modal] [role=heading]");
			if (titleTop) resolve({ titleTop, backdropTop: getTop("[aria-modal]") });
		}).observe(document.body, { subtree: true, childList: true });
		button.click();
	});

test("the units and the language apply at once and survive a reload", async ({ page }) => {
	await openApp(page, { seed: "accepted" });
	await expect(page.getByText("Compact hatchback · 4.28 m")).toBeVisible();

	await getButton(page, "Settings").tap();
	await chooseSetting(page, /^Units/, "Imperial");
	await chooseSetting(page, /^Language/, "Deutsch");
	await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
	await page.waitForFunction(() => JSON.parse(localStorage.getItem("profile")).language === "de");
	await page.reload();

	await expect(page.getByText(`Kompaktwagen · 14' 1"`)).toBeVisible();
});

test("after Erase all data and a restart, nothing remains and the disclaimer shows", async ({
	page,
}) => {
	const parameters = { seed: "history,photos", count: 2, car: { model: "Bertha" } };
	await openApp(page, { ...parameters, screen: "Settings" });
	await getButton(page, /^Erase all data/).tap();
	await getButton(page, "Cancel").tap();
	expect(await countStoredFiles(page)).toBeGreaterThanOrEqual(4);

	await getButton(page, /^Erase all data/).tap();
	await getButton(page, "Erase").tap();
	await expect(getButton(page, "Accept")).toBeVisible();
	await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
	expect(await countStoredFiles(page)).toBe(0);

	await openApp(page);
	await getButton(page, "Accept").tap();
	await expect(page.getByText("Compact hatchback · 4.28 m")).toBeVisible();
	await getButton(page, "Progress").tap();
	await expect(page.getByText("No attempts yet")).toBeVisible();
});

test("a sheet slides over a motionless backdrop, and a tap above it closes it", async ({
	page,
}) => {
	await openApp(page, { seed: "accepted", screen: "Settings" });

	const { backdropTop, titleTop } = await getButton(page, /^Units/).evaluate(openAndMeasureSheet);
	expect(backdropTop).toBe(0);
	expect(titleTop).toBeGreaterThan(page.viewportSize().height);

	await expect(page.getByRole("radio").last()).toBeInViewport({ ratio: 1 });
	await page.touchscreen.tap(200, 100);
	await expect(page.getByRole("radio")).toHaveCount(0);
});
