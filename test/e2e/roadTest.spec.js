import { DEFAULT_CAR } from "../../catalog/cars";
import englishStrings from "../../locales/en";
import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { listCheckActions } from "../../simulation/safety/checkRecords";
import { planChecks } from "../../simulation/safety/plannedChecks";
import {
	advanceClock,
	finishAttempt,
	holdThrottleUntil,
	openSimulator,
	selectGear,
	stopClockAfter,
	turnWheel,
} from "./support/driving";
import { expect, test } from "./support/fixtures";
import { getButton, getHeading, SMALL_SCREEN } from "./support/page";
import { findPressDurationMs } from "./support/throttlePresses";

/** Long enough for a look to count, for the wheel to turn from lock to lock and for the car to stop. */
const SETTLING_MS = 1250;

const getCheckButtonName = ({ gaze, signal }) => {
	const { lesson, safety } = englishStrings;
	return signal ? safety.signal[signal].start : (safety.glance[gaze]?.label ?? lesson.gaze[gaze]);
};

/** Rain keeps the scene drawing, so that the clock can be advanced at a standstill. */
const openRoadTest = async (page, roadTestId) => {
	const scenario = { ...DEFAULT_SCENARIO, roadTestId, rain: true };
	await openSimulator(page, { scenario, level: "test", stopClockAfterMs: 0 });
	return createLesson(scenario, DEFAULT_CAR);
};

const driveWithChecks = async (page, lesson) => {
	const { layout, plan } = lesson;
	const { dueChecks } = planChecks(layout, [plan.startPose], plan.steps);
	for (const step of plan.steps) {
		await selectGear(page, step.gear === "drive" ? "D" : "R");
		await turnWheel(page, step.wheel);
		await advanceClock(page, SETTLING_MS);
		const stepChecks = dueChecks.filter((dueCheck) => dueCheck.step === step);
		for (const action of stepChecks.flatMap(({ id }) => listCheckActions(id, layout))) {
			await getButton(page, getCheckButtonName(action)).tap();
			await advanceClock(page, SETTLING_MS);
		}
		const durationMs = findPressDurationMs(lesson, step, Math.abs(step.distanceM));
		await holdThrottleUntil(page, () => advanceClock(page, durationMs));
		await advanceClock(page, SETTLING_MS);
	}
};

test.use(SMALL_SCREEN);

for (const [roadTestId, viewport] of [
	["cones", { width: 390, height: 844 }],
	["de", { width: 844, height: 390 }],
]) {
	test(`passes the road test ${roadTestId} by touch at a width of ${viewport.width}`, async ({
		page,
	}) => {
		await page.setViewportSize(viewport);
		await driveWithChecks(page, await openRoadTest(page, roadTestId));
		await finishAttempt(page);

		await expect(getHeading(page, "Passed")).toBeVisible();
		await expect(page.getByText(/^No faults/)).toBeVisible();
	});
}

test("the clock of a timed test runs at a standstill, but not in Pause", async ({ page }) => {
	await openSimulator(page, { scenario: { roadTestId: "es" }, level: "test", stopClockAfterMs: 0 });
	await selectGear(page, "D");
	await advanceClock(page, 3500);
	await expect(page.getByRole("timer")).toContainText("0:03 / 2:00");

	await getButton(page, "Pause").tap();
	await expect(getButton(page, "Resume")).toBeVisible();
	await stopClockAfter(page, Infinity);
	await page.waitForTimeout(1000);
	await stopClockAfter(page, 0);
	await getButton(page, "Resume").tap();
	await advanceClock(page, 1000);
	await expect(page.getByRole("timer")).toContainText("0:04 / 2:00");
});
