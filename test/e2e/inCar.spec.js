import { expect, openApp, test } from "./support/fixtures";
import { getButton, setVisibility, SMALL_SCREEN } from "./support/page";
import { recordSpeech, simulateMicrophone } from "./support/speech";

const EMPTY_MESSAGE = "No photos yet — take them in In-car mode";

const expectHeading = (page, name) => expect(page.getByRole("heading", { name })).toBeVisible();

const openCards = (page, parameters) =>
	openApp(page, {
		seed: "accepted",
		screen: "InCar",
		params: { maneuverId: "parallel-right-three" },
		...parameters,
	});

test("acceptance check 8: a denied camera shows a permission prompt and creates no record", async ({
	page,
	context,
}) => {
	await context.grantPermissions([]);
	await openCards(page);
	await getButton(page, "Photo").tap();
	await expect(page.getByRole("alert")).toContainText("Camera access is off");
	await expect(getButton(page, "Take photo")).toBeHidden();

	await getButton(page, "Back").tap();
	await expectHeading(page, "Step 1 of");
	await getButton(page, "Back").tap();
	await getButton(page, "My Cues").tap();
	await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
	await expect(getButton(page, "Open settings")).toBeVisible();

	await context.grantPermissions(["camera"]);
	await getButton(page, "Try again").tap();
	await expect(getButton(page, "Open settings")).toBeHidden();
});

test("acceptance check 9: a cue photo appears in My Cues, and deleting it empties the list", async ({
	page,
	context,
}) => {
	await context.grantPermissions(["camera"]);
	await openCards(page);
	await getButton(page, "Photo").tap();
	// In a browser, expo-camera reports that it is ready before the video has a frame.
	await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
	await getButton(page, "Take photo").tap();
	await expect(getButton(page, "Open your photo")).toBeVisible();

	await openApp(page, { screen: "MyCues", seed: "accepted" });
	await expectHeading(page, "Parallel, right, three moves");
	await page.getByRole("img", { name: "Your photo" }).tap();
	await getButton(page, "Delete").tap();
	await getButton(page.getByRole("dialog"), "Delete").tap();

	await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test("acceptance check 11: offline, In-car mode shows a notice and the taps work", async ({
	page,
	context,
}) => {
	const sayTranscript = await simulateMicrophone(page);
	await recordSpeech(page);
	await openApp(page, { seed: "accepted", profile: { voiceCommandsOn: true } });
	await getButton(page, "In-car").tap();
	await page.getByRole("checkbox").tap();
	// A phone has its assets in the bundle. With a route, Playwright also drops the favicon request,
	// which a busy Chromium sends late.
	await page.route("**/assets/**", async (route) =>
		route.fulfill({ response: await route.fetch() }),
	);
	await context.setOffline(true);
	await getButton(page, "Start").tap();

	await expect(page.getByRole("status")).toContainText("Voice commands need a connection");
	await getButton(page, "Next").tap();
	await expectHeading(page, "Step 2 of");

	await context.setOffline(false);
	await sayTranscript("next");
	await expectHeading(page, "Step 3 of");
	await expect(page.getByRole("status")).toBeHidden();
});

test("In-car mode speaks and understands Spanish", async ({ page }) => {
	const sayTranscript = await simulateMicrophone(page);
	const getUtterances = await recordSpeech(page);
	await openCards(page, { profile: { language: "es", voiceCommandsOn: true } });

	await sayTranscript("Siguiente");
	await sayTranscript("repite, por favor");

	await expectHeading(page, "Paso 2 de");
	await expect.poll(getUtterances).toHaveLength(3);
	const [, secondUtterance, repeatedUtterance] = await getUtterances();
	expect(repeatedUtterance).toEqual({ text: secondUtterance.text, language: "es" });
});

test("above walking speed, a warning replaces the cards, also after an app switch", async ({
	page,
}) => {
	const getUtterances = await recordSpeech(page);
	await openCards(page, { speed: 50 });

	await expect(page.getByRole("alert")).toHaveText("Stop and park before using this mode");
	await expect(getButton(page, "Next")).toBeHidden();
	await expect(getButton(page, "I am parked")).toBeDisabled();

	await setVisibility(page, "hidden");
	await expect(page.getByText("Checking that the car has stopped")).toBeVisible();
	await setVisibility(page, "visible");
	await expect(page.getByText("The car is moving")).toBeVisible();
	await expect(getButton(page, "I am parked")).toBeDisabled();
	expect(await getUtterances()).toEqual([]);
});

test.describe("on the smallest phone", () => {
	test.use(SMALL_SCREEN);

	test("a long German card shows its stop rule without scrolling", async ({ page }) => {
		await openCards(page, { profile: { language: "de" } });
		await getButton(page, "Weiter").tap();
		await expectHeading(page, "Schritt 2 von");
		await getButton(page, "Weiter").tap();
		await expectHeading(page, "Schritt 3 von");

		await expect(page.getByText(/^Halte früher an/)).toBeInViewport({ ratio: 1 });
	});
});
