import { createLesson, DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation";
import { toRadians } from "../../simulation/geometry/angles";
import { DEFAULT_CAR } from "../../catalog/cars";
import {
	advanceClock,
	dismissControlsHelp,
	DRIVING_PARAMETERS,
	finishAttempt,
	followCoach,
	getCaption,
	getTouchscreen,
	holdThrottleFor,
	holdThrottleUntil,
	openSimulator,
	selectGear,
	stopClockAfter,
	turnWheel,
	waitForStandstill,
} from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { getButton, getHeading, SMALL_SCREEN } from "./support/page";
import { findPressDurationMs } from "./support/throttlePresses";
import { getCenter } from "./support/touch";

test.use(SMALL_SCREEN);

test("acceptance check 3: a newcomer passes Guided by following the screen, which unlocks Cues for that variant only", async ({
	page,
}) => {
	const parallelCard = getButton(page, /^Parallel,/);
	const cuesLevel = page.getByRole("radio", { name: /^Cues/ });

	await openApp(page, DRIVING_PARAMETERS);
	await getButton(page, "Accept").tap();
	await parallelCard.tap();
	await expect(cuesLevel).toBeDisabled();
	await getButton(page, "Take the Wheel").tap();
	await getButton(page, "Start driving").tap();
	await dismissControlsHelp(page);
	await followCoach(page);
	await finishAttempt(page);
	await expect(getHeading(page, "Passed")).toBeVisible();

	await page.reload();
	await getButton(page, "Progress").tap();
	await getButton(page, /^Parallel, right, three moves, Guided.*Passed/).tap();
	await expect(getHeading(page, "Passed")).toBeVisible();
	await getButton(page, "Back").first().tap();
	await getButton(page, "Back").tap();
	await parallelCard.tap();
	await expect(cuesLevel).toBeEnabled();
	await expect(page.getByRole("radio", { name: /^Test/ })).toBeDisabled();
	await page.getByRole("radio", { name: "Left" }).tap();
	await expect(cuesLevel).toBeDisabled();
});

test("finishing early fails, and a double tap on Finish saves one attempt", async ({ page }) => {
	await openSimulator(page);
	await selectGear(page, "D");
	await holdThrottleFor(page, 1000);
	const touchscreen = await getTouchscreen(page);
	const finishPoint = await getCenter(getButton(page, "Finish"));
	await touchscreen.tap(finishPoint);
	await touchscreen.tap(finishPoint);
	await expect(getHeading(page, "Not passed yet")).toBeVisible();

	await getButton(page, "Back").first().tap();
	await getButton(page, "Progress").tap();
	await expect(page.getByRole("group", { name: "Attempt: 1", exact: true })).toBeVisible();
});

test("acceptance check 4: a Test finished at 5° fails with the angle in red", async ({ page }) => {
	const lesson = createLesson(DEFAULT_SCENARIO, DEFAULT_CAR, DEFAULT_SEAT);
	const lastTurningStep = lesson.plan.steps.findLast(({ wheel }) => wheel !== "straight");
	const shortfallM = toRadians(5) * lesson.layout.vehicle.turningRadiusM;

	await openSimulator(page, { level: "test" });
	await expect(getCaption(page)).toHaveCount(0);
	for (const step of lesson.plan.steps) {
		const distanceM = Math.abs(step.distanceM) - (step === lastTurningStep ? shortfallM : 0);
		await selectGear(page, step.gear === "drive" ? "D" : "R");
		await turnWheel(page, step.wheel);
		await waitForStandstill(page);
		await holdThrottleFor(page, findPressDurationMs(lesson, step, distanceM));
		await waitForStandstill(page);
	}
	await finishAttempt(page);

	await expect(getHeading(page, "Not passed yet")).toBeVisible();
	const angleTile = page.getByRole("group", { name: /^Angle/ });
	await expect(angleTile).toHaveAccessibleName(/^Angle: (4\.[5-9]|5\.[0-4])°.*, Fail$/);
	await expect(angleTile.getByText(/^\d\.\d°$/)).toHaveCSS("color", "rgb(191, 36, 25)");
	await expect(page.getByRole("group", { name: /^Moves/ })).toHaveAccessibleName(/, Pass$/);
});

test("acceptance check 7: reversing while the pedestrian crosses ends a Test with a collision", async ({
	page,
}) => {
	// The cyclist has passed by then, and the pedestrian is about to step off the curb.
	const pedestrianTimeMs = 12_000;

	await openSimulator(page, {
		scenario: { obstacle: "traffic" },
		level: "test",
		stopClockAfterMs: 0,
	});
	await selectGear(page, "R");
	await advanceClock(page, pedestrianTimeMs);
	await holdThrottleUntil(page, async () => {
		await stopClockAfter(page, Infinity);
		await expect(getHeading(page, "Not passed yet")).toBeVisible();
	});

	await expect(
		page.getByText("You moved while the pedestrian was in your path.").first(),
	).toBeVisible();
});

test("a learner who waits for the pedestrian passes", async ({ page }) => {
	await openSimulator(page, { scenario: { obstacle: "traffic" }, stopClockAfterMs: 0 });
	// The pedestrian crosses on a timer, which a drive without stops meets.
	const instructions = await followCoach(page, /Press Finish/, { skipsChecks: true });
	await finishAttempt(page);

	expect(instructions).toContain("Stop and wait for the pedestrian.");
	await expect(getHeading(page, "Passed")).toBeVisible();
});
