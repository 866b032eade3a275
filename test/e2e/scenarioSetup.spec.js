import {
	DRIVING_PARAMETERS,
	finishAttempt,
	followCoach,
	waitForSimulator,
} from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getField, getHeading, SMALL_SCREEN } from "./support/page";

const getChoice = (page, name) => page.getByRole("radio", { name: RegExp(`^${name}(,|$)`) });

const openSetup = async (page, familyName) => {
	await page.getByRole("button", { name: RegExp(`^${familyName},`) }).tap();
	await getButton(page, "Take the Wheel").tap();
};

test.use({ ...SMALL_SCREEN, contextOptions: { reducedMotion: "reduce" } });

test("Scenario setup previews the chosen size and remembers every choice", async ({ page }) => {
	const choiceNames = ["Tight", "Night"];
	const rowChoices = Object.entries({
		Situation: "Marked spot",
		Setting: "Seaside",
		"Parking aid": "Beeps",
	});
	await openApp(page, { seed: "accepted" });
	await openSetup(page, "Parallel");
	await expect(getButton(page, "Parking aid, Camera with guidelines")).toBeVisible();

	for (const name of choiceNames) await getChoice(page, name).tap();
	for (const [title, name] of rowChoices) {
		await getButton(page, RegExp(`^${title},`)).tap();
		await getChoice(page, name).tap();
	}
	await page.getByRole("switch", { name: "Rain" }).check();
	await expect(page.getByText("Spot 5.18 m").last()).toBeVisible();
	await expect(page.getByText("4 moves").last()).toBeVisible();

	await page.reload();
	await openSetup(page, "Parallel");
	for (const name of choiceNames) await expect(getChoice(page, name)).toBeChecked();
	for (const [title, name] of rowChoices)
		await expect(getButton(page, `${title}, ${name}`)).toBeVisible();
	await expect(page.getByRole("switch", { name: "Rain" })).toBeChecked();
});

test("My spot validates, refuses a gap that is too small, and can be edited and deleted", async ({
	page,
}) => {
	const lengthField = getField(page, "Gap length");
	await openApp(page, { seed: "accepted" });
	await openSetup(page, "Parallel");
	await getButton(page, "Add my spot").tap();

	await lengthField.fill("quite long");
	await getButton(page, "Save").tap();
	await expect(page.getByRole("alert")).toHaveText([/between 2.5\sm and 25\sm/, /a name/]);
	await getButton(page, "Close").tap();
	await getButton(page, "Cancel").tap();
	await expect(lengthField).toHaveValue("quite long");

	await lengthField.fill("4,4 m");
	await getField(page, "Name").fill("Bakery");
	await expect(page.getByRole("alert")).toHaveText(/too small for your car/);
	await getButton(page, "Save").tap();
	await expect(getButton(page, "Start driving")).toBeDisabled();
	await expect(getButton(page, "Demo")).toBeDisabled();
	const [, smallestLength] = (await page.getByRole("alert").innerText()).match(/at least (.+)\./);

	await getButton(page, "Edit Bakery").tap();
	await lengthField.fill(smallestLength);
	await expect(page.getByText(/^Your car fits, in \d+ moves/)).toBeVisible();
	await getButton(page, "Save").tap();
	await expect(getButton(page, "Start driving")).toBeEnabled();

	await getButton(page, "Edit Bakery").tap();
	await expect(page.getByRole("dialog").getByText(/^Your car fits/)).toBeVisible();
	await getButton(page, "Delete").tap();
	await getButton(page.getByRole("dialog", { name: "Delete Bakery?" }), "Delete").tap();
	await expect(getChoice(page, "Bakery")).toHaveCount(0);
	await expect(getChoice(page, "Roomy")).toBeChecked();
});

test("My spot runs in the Demo and the simulator, enters the history and unlocks nothing", async ({
	page,
}) => {
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted" });
	await openSetup(page, "Angled");
	await getButton(page, "Add my spot").tap();
	await getField(page, "Bay width").fill("295 cm");
	await getField(page, "Aisle width").fill("5 m");
	await getField(page, "Name").fill("Office");
	await expect(page.getByText("Your car fits, in 1 move.")).toBeVisible();
	await getButton(page, "Save").tap();

	await getButton(page, "Demo").tap();
	await expect(page.getByRole("heading", { name: "Demo · Bay 2.95 m" })).toBeVisible();
	await getButton(page, "Take the Wheel").tap();
	await waitForSimulator(page);
	await expect(page.getByRole("heading", { name: "Guided · Bay 2.95 m" })).toBeVisible();
	await followCoach(page);
	await finishAttempt(page);
	await expect(getHeading(page, "Passed")).toBeVisible();

	await page.reload();
	await getButton(page, "Progress").tap();
	await expect(
		page.getByRole("button", { name: "Guided · Office, Compact hatchback, Passed, My spot" }),
	).toBeVisible();
	await expect(page.getByRole("heading", { name: "Best results" })).toHaveCount(0);
	await getButton(page, "Back").tap();
	await getButton(page, "Angled, 0 of 3 levels").tap();
	await expect(getChoice(page, "Cues")).toBeDisabled();
});

test("a garage bay between a pillar and a wall is parked in and left by touch", async ({
	page,
}) => {
	const chooseSide = (side, name) =>
		getChoice(page.getByRole("radiogroup", { name: `On the ${side}` }), name).tap();
	const driveToPass = async () => {
		await waitForSimulator(page);
		const instructions = await followCoach(page);
		await finishAttempt(page);
		await expect(getHeading(page, "Passed")).toBeVisible();
		return instructions.join(" ");
	};
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted" });
	await openSetup(page, "Perpendicular");
	await getButton(page, "Add my spot").tap();
	await getField(page, "Bay width").fill("2,3");
	await getField(page, "Bay length").fill("5");
	await getField(page, "Aisle width").fill("5 m 50");
	await chooseSide("left", "Pillar");
	await getField(page, "Distance to the left pillar").fill("80");
	await chooseSide("right", "Wall");
	await getChoice(page.getByRole("dialog"), "Garage").tap();
	await getField(page, "Name").fill("Home");
	await expect(page.getByText(/^Your car fits.*Your door has only 2[56]\scm/)).toBeVisible();
	await getButton(page, "Save").tap();

	await getButton(page, "Start driving").tap();
	expect(await driveToPass()).toMatch(/the inner edge of the pillar.*the gap to the wall/);
	await getButton(page, "Drive out").tap();
	await driveToPass();
});
