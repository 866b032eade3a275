import { expect, openApp, test } from "./support/fixtures";
import { getButton, getField, SMALL_SCREEN } from "./support/page";

const NOTE = "Just behind the sticker";

test.use({ ...SMALL_SCREEN, permissions: ["camera"] });

const openSecondCard = async (page, parameters) => {
	await openApp(page, {
		screen: "InCar",
		params: { maneuverId: "parallel-right-three" },
		...parameters,
	});
	await getButton(page, "Next").tap();
	await expect(page.getByRole("img", { name: "Your photo with your mark" })).toBeVisible();
};

test("a found point is marked where it was tapped, and leads on its card until the car changes", async ({
	page,
}) => {
	await openApp(page);
	await getButton(page, "Accept").tap();
	await getButton(page, "In-car").tap();
	await page.getByRole("radio", { name: "Find my points" }).tap();
	await page.getByRole("checkbox").tap();
	for (const name of ["Start", "Find the first point", "I am in my seat"])
		await getButton(page, name).tap();
	await expect(page.getByRole("img", { name: "from the driver's seat" })).toBeVisible();
	await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
	await getButton(page, "Take photo").tap();

	await expect(getButton(page, "Move the mark up")).toBeEnabled();
	const photo = page.getByRole("img", { name: "Your photo" });
	const frame = await photo.boundingBox();
	const position = { x: 90, y: frame.height / 2 + 30 };
	await photo.tap({ position });
	const ring = await photo.locator("svg").boundingBox();
	expect(
		Math.hypot(
			ring.x + ring.width / 2 - frame.x - position.x,
			ring.y + ring.height / 2 - frame.y - position.y,
		),
	).toBeLessThan(2);
	await getButton(page, "My words").tap();
	await getField(page, "How will you remember").fill(NOTE);
	await getButton(page.getByRole("dialog"), "Save").tap();
	await expect(page.getByRole("dialog")).toBeHidden();
	await getButton(page, "Save").tap();
	await expect(page.getByText("Points found: 1 of")).toBeVisible();

	await openSecondCard(page);
	await expect(page.getByText("is at your mark")).toBeVisible();
	await expect(page.getByText(NOTE)).toBeVisible();

	await openSecondCard(page, { car: { lengthMm: 4600 } });
	await expect(page.getByText("Another car")).toBeVisible();
	await expect(page.getByText("is at your mark")).toBeHidden();
});
