import { createLesson, DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation";
import { DEFAULT_CAR } from "../../catalog/cars";
import englishStrings from "../../locales/en";
import {
	DRIVING_PARAMETERS,
	getCaption,
	openDemo,
	stopClockAfter,
	waitForSimulator,
} from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, SMALL_SCREEN } from "./support/page";
import { recordSpeech } from "./support/speech";

test.use(SMALL_SCREEN);

test("acceptance check 2: the Demo pauses at each step with a caption, a highlighted gaze and the top-down inset", async ({
	page,
}) => {
	const { steps } = createLesson(DEFAULT_SCENARIO, DEFAULT_CAR, DEFAULT_SEAT).plan;
	const highlightedInset = page.locator("[aria-current=true]");

	const expectPauseAt = async ({ index, gaze, textKey }) => {
		const gazeLabel = englishStrings.lesson.gaze[gaze];
		await expect(getCaption(page)).toContainText(
			`Step ${index + 1} of ${steps.length} · ${gazeLabel}`,
		);
		await expect(getCaption(page)).toContainText(/(Reverse|Drive forward) (until|about)/);
		await expect(getCaption(page)).toContainText(englishStrings.lesson.explanation[textKey]);
		if (/mirror/.test(gazeLabel)) await expect(highlightedInset).toHaveAccessibleName(gazeLabel);
		else await expect(highlightedInset).toHaveCount(0);
	};

	await recordSpeech(page);
	await openDemo(page);
	for (const step of steps) {
		if (step.index > 0) await getButton(page, "Next").tap();
		await expectPauseAt(step);
	}

	await getButton(page, "Previous step").tap();
	await expectPauseAt(steps.at(-2));
	await expect(page.getByRole("img", { name: "Steering wheel: Full left" })).toBeVisible();
	await expect(page.getByRole("img", { name: "R, reverse" })).toBeVisible();

	await stopClockAfter(page, 0);
	await getButton(page, "Replay this step").tap();
	await expect(getCaption(page)).toContainText("turn the wheel full left");
	await getButton(page, "Next").tap();
	await expectPauseAt(steps.at(-2));

	await getButton(page, "Enlarge the top-down view").tap();
	await expect(getButton(page, "Enlarge the driver's view")).toBeVisible();

	await getButton(page, "Take the Wheel").tap();
	await waitForSimulator(page);
});

test("acceptance check 10: in German, the Demo's captions and voice are German", async ({
	page,
}) => {
	const getUtterances = await recordSpeech(page);
	await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted", screen: "Settings" });
	await getButton(page, /^Language/).tap();
	await page.getByRole("radio", { name: "Deutsch" }).tap();
	await getButton(page, "Zurück").tap();
	await getButton(page, /Demo/).tap();

	const caption = getCaption(page).getByText(/^Fahre? .*, bis /);
	await expect(caption).toBeVisible();
	await expect(getCaption(page)).toContainText("Schritt 1 von");
	await expect
		.poll(getUtterances)
		.toContainEqual({ language: "de", text: expect.stringContaining(await caption.innerText()) });
});
