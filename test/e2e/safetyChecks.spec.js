import {
	advanceClock,
	finishAttempt,
	getTouchscreen,
	openSimulator,
	pressThrottle,
	selectGear,
	stopClockAfter,
	holdThrottleFor,
} from "./support/driving";
import { expect, test } from "./support/fixtures";
import { getButton, SMALL_SCREEN } from "./support/page";

test.use(SMALL_SCREEN);

test("a signal, mirror taps, glances and a drag reach the review as checks", async ({ page }) => {
	await openSimulator(page, { level: "cues" });
	const touchscreen = await getTouchscreen(page);
	const tapButtons = async (names) => {
		for (const name of names) {
			await touchscreen.tap(getButton(page, name));
			await advanceClock(page, 1000);
		}
	};

	await selectGear(page, "D");
	await stopClockAfter(page, 0);
	const pedalFinger = await pressThrottle(page);
	await tapButtons(["Signal right", "Interior mirror", "Right mirror"]);
	await pedalFinger.release();
	await expect(getButton(page, "Cancel the right signal")).toBeVisible();

	await selectGear(page, "R");
	await tapButtons(["Glance over your left shoulder", "Glance over your right shoulder"]);
	const lookingFinger = await touchscreen.press({ x: 280, y: 250 });
	for (const x of [240, 40]) await lookingFinger.moveTo({ x, y: 250 });
	await lookingFinger.release();
	await advanceClock(page, 1000);
	await tapButtons(["Look ahead"]);
	await holdThrottleFor(page, 4000);
	await finishAttempt(page);

	await expect(page.getByRole("button", { name: /: (Done|Missed)$/ })).toContainText([
		/Mirrors on the approachDone/,
		/Signal on the approachDone/,
		/All-around look before reversingDone/,
		/Looking back while reversingMissed/,
	]);
});
