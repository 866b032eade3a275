/** The smallest supported phone, with few pixels: software rendering dominates a long flow. */
export const SMALL_SCREEN = { viewport: { width: 320, height: 568 }, deviceScaleFactor: 0.5 };

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

export const getField = (page, name) => page.getByRole("textbox", { name });

export const setVisibility = (page, visibilityState) =>
	page.evaluate((value) => {
		Object.defineProperty(document, "visibilityState", { value, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, visibilityState);
