import { LANGUAGES } from "../../locales";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { DRIVING_PARAMETERS } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { SMALL_SCREEN } from "./support/page";
import { createRandomActions, performAction } from "./support/randomActions";
import { recordSpeech, simulateMicrophone } from "./support/speech";

const SEED = Number(process.env.RANDOM_SEED ?? 1);
const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 10);

const ERROR_BOUNDARY_PATTERN = RegExp(
	Object.values(LANGUAGES)
		.map(({ translation }) => translation.errorBoundary.title)
		.join("|"),
);

const { maneuverId, spotSize } = DEFAULT_SCENARIO;
const LESSON = { scenario: { ...DEFAULT_SCENARIO, aid: "guidelines" }, level: "guided" };

/** The dev entry's parameters for each start screen, with a `text` that shows that it has opened. */
const START_SCREENS = [
	{ screen: "ManeuverDetail", params: { family: "perpendicular" }, text: "Take the Wheel" },
	{ screen: "ScenarioSetup", params: { maneuverId, spotSize, level: "guided" }, text: "Situation" },
	{ screen: "Demo", params: LESSON, text: "Step 1 of" },
	{ screen: "Simulator", params: LESSON, text: "Hold to drive" },
	{ screen: "ToyCar", params: { maneuverId, spotSize }, text: "Rear-axle pivot" },
	{ screen: "Review", params: { attemptId: "seed-0" }, seed: "history", text: "Turn timing" },
	{ screen: "GapDrill", params: { maneuverId }, text: "First, stop alongside" },
	{ screen: "MyRoutine", params: { maneuverId, spotSize }, text: "If it goes wrong" },
	{ screen: "RecallDrill", params: { maneuverId, spotSize }, text: "Start moving" },
	{ screen: "RoadTests", text: "Where is your test?" },
	{ screen: "RoadTest", params: { roadTestId: "cones" }, text: "Mock road test" },
	{ screen: "Progress", seed: "history", text: "Best results" },
	{ screen: "MyCar", text: "Enter a custom car" },
	{ screen: "MySeat", text: "Your height" },
	{ screen: "InCarSetup", text: "My car is parked" },
	{ screen: "InCar", params: { maneuverId }, text: "Step 1 of" },
	{ screen: "FindPoints", params: { maneuverId }, text: "Get ready" },
	{ screen: "PointPlacement", params: { maneuverId, pointIndex: 0 }, text: "Point 1 of" },
	{ screen: "PracticeLayout", params: { maneuverId }, text: "Lay it out" },
	{ screen: "MyCues", seed: "photos", text: "2 photos" },
	{ screen: "Settings", text: "Coach voice" },
	{ screen: "Privacy", text: "Crash reports" },
];

test.use({ ...SMALL_SCREEN, permissions: ["camera"] });

START_SCREENS.forEach(({ text, ...parameters }, screenIndex) => {
	test(`random input from ${parameters.screen} causes no error (seed ${SEED})`, async ({
		page,
	}) => {
		await simulateMicrophone(page);
		await recordSpeech(page);
		// The links in Credits must not leave the app.
		await page.addInitScript(() => {
			window.open = () => null;
		});
		await openApp(page, { ...DRIVING_PARAMETERS, seed: "accepted", count: 2, ...parameters });
		// A horizontal drag would otherwise navigate in Chromium's history.
		await page.addStyleTag({ content: "html { overscroll-behavior: none; }" });
		await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

		const screenSeed = SEED * START_SCREENS.length + screenIndex;
		for (const action of createRandomActions(screenSeed, ACTION_COUNT)) {
			await performAction(page, action);
			const errorBoundaryCount = await page.getByText(ERROR_BOUNDARY_PATTERN).count();
			expect(errorBoundaryCount, `error boundaries after ${JSON.stringify(action)}`).toBe(0);
		}
	});
});
