export const getCenter = async (locator) => {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
};

/** Multi-touch input through the DevTools protocol; Playwright's own touchscreen can only tap. */
export const createTouchscreen = async (page) => {
	const session = await page.context().newCDPSession(page);
	const activePoints = new Map();

	const dispatchTouchEvent = (type, touchPoints) =>
		session.send("Input.dispatchTouchEvent", { type, touchPoints });

	/** Puts a finger on `target`, a locator or a point, and returns that finger. */
	const press = async (target) => {
		// Like a real touchscreen, this reuses the id of a lifted finger.
		let id = 0;
		while (activePoints.has(id)) id++;
		const setPoint = (type, { x, y }) => {
			activePoints.set(id, { id, x, y });
			return dispatchTouchEvent(type, [...activePoints.values()]);
		};
		await setPoint("touchStart", "x" in target ? target : await getCenter(target));

		return {
			moveTo: (point) => setPoint("touchMove", point),
			release: async () => {
				await dispatchTouchEvent("touchEnd", [activePoints.get(id)]);
				activePoints.delete(id);
			},
		};
	};

	return {
		press,
		tap: async (target) => (await press(target)).release(),
		cancelTouches: () => {
			activePoints.clear();
			return dispatchTouchEvent("touchCancel", []);
		},
	};
};
