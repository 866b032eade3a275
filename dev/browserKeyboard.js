export const createBrowserKeyboard = () => ({
	/**
	 * Calls `listener(key, isPressed)` for the lowercase KeyboardEvent.key values in `keys`, without
	 * auto-repeat, and releases every key when the window loses focus. Returns the unsubscribe function.
	 */
	subscribe: (keys, listener) => {
		const controller = new AbortController();
		const pressedKeys = new Set();

		const releaseKey = (key) => {
			if (pressedKeys.delete(key)) listener(key, false);
		};

		const handleKeyDown = (event) => {
			const key = event.key.toLowerCase();
			if (!keys.includes(key) || event.ctrlKey || event.metaKey || event.altKey) return;
			event.preventDefault();
			if (event.repeat) return;
			pressedKeys.add(key);
			listener(key, true);
		};

		const options = { signal: controller.signal };
		window.addEventListener("keydown", handleKeyDown, options);
		window.addEventListener("keyup", (event) => releaseKey(event.key.toLowerCase()), options);
		window.addEventListener("blur", () => pressedKeys.forEach(releaseKey), options);
		return () => controller.abort();
	},
});
