import { installUpdateCounters } from "../../scripts/bench/installUpdateCounters";
import { expect, openApp, test } from "./support/fixtures";
import { createTouchscreen, getCenter } from "./support/touch";

const MOVE_COUNT = 8;

const dragFinger = async (finger, start, deltaX, deltaY) => {
	for (let index = 1; index <= MOVE_COUNT; index++) {
		const fraction = index / MOVE_COUNT;
		await finger.moveTo({ x: start.x + deltaX * fraction, y: start.y + deltaY * fraction });
	}
	return { x: start.x + deltaX, y: start.y + deltaY };
};

const getPivot = (page) => getCenter(page.getByRole("img", { name: "Rear-axle pivot" }));

const expectSteering = (page, text) =>
	expect(page.getByRole("slider", { name: "Steering" })).toHaveAttribute("aria-valuetext", text);

test.beforeEach(async ({ page }) => {
	await page.addInitScript(installUpdateCounters);
	await openApp(page, {
		seed: "accepted",
		screen: "ToyCar",
		params: { maneuverId: "parallel-right-three", spotSize: "roomy" },
	});
});

test("one finger pushes the toy car and a second steers it, without a commit per move", async ({
	page,
}) => {
	const touchscreen = await createTouchscreen(page);
	const start = await getPivot(page);
	const pushFinger = await touchscreen.press(start);
	let pushPoint = await dragFinger(pushFinger, start, -60, 50);
	await expect
		.poll(() => getPivot(page))
		.toEqual({ x: expect.closeTo(start.x, 0), y: expect.closeTo(start.y + 50, 0) });

	const steeringPoint = { x: 330, y: 200 };
	const steeringFinger = await touchscreen.press(steeringPoint);
	await dragFinger(steeringFinger, steeringPoint, -90, 0);
	await expectSteering(page, "Full left");
	expect((await getPivot(page)).y).toBeCloseTo(start.y + 50, 0);

	const commitCount = await page.evaluate(() => window.updateCounts.commitCount);
	expect(commitCount).toBeGreaterThan(0);
	pushPoint = await dragFinger(pushFinger, pushPoint, 0, -100);
	await expect.poll(async () => (await getPivot(page)).x).toBeLessThan(start.x - 15);
	expect(await page.evaluate(() => window.updateCounts.commitCount)).toBe(commitCount);

	// After a cancelled gesture, the next finger must push and not steer.
	await touchscreen.cancelTouches();
	await dragFinger(await touchscreen.press(pushPoint), pushPoint, 60, 60);
	await expect.poll(async () => (await getPivot(page)).x).toBeGreaterThan(start.x - 10);
	await expectSteering(page, "Full left");
});

test("a mouse and the keyboard steer the toy car with the slider", async ({ page }) => {
	const slider = page.getByRole("slider", { name: "Steering" });
	const start = await getPivot(page);

	await slider.press("ArrowRight");
	await expectSteering(page, "Right");
	await slider.click({ position: { x: 2, y: 22 } });
	await expectSteering(page, "Full left");

	await page.mouse.move(start.x, start.y);
	await page.mouse.down();
	await page.mouse.move(start.x, start.y - 100, { steps: MOVE_COUNT });
	await page.mouse.up();
	await expect.poll(async () => (await getPivot(page)).x).toBeLessThan(start.x - 15);

	await page.getByRole("button", { name: "Start again" }).click();
	await expect.poll(() => getPivot(page)).toEqual(start);
});
