/** The smallest supported phone, which also has the cheapest frames. */
export const SMALL_VIEWPORT = { width: 320, height: 568 };

export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

export const getField = (page, name) => page.getByRole("textbox", { name });

export const setVisibility = (page, visibilityState) =>
	page.evaluate((value) => {
		Object.defineProperty(document, "visibilityState", { value, configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, visibilityState);
