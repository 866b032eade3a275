import { test as baseTest, expect } from "@playwright/test";
import unimplementedMethodNames from "./expoGlUnimplemented.json";

const disableGlMethods = (methodNames) => {
	for (const methodName of methodNames) {
		WebGL2RenderingContext.prototype[methodName] = () => {
			throw new Error(`expo-gl does not implement ${methodName}`);
		};
	}
};

/**
 * Playwright's `test` with the limits of a phone. The WebGL methods that expo-gl lacks throw, and a
 * test fails on any console error, uncaught exception or request to another origin.
 */
export const test = baseTest.extend({
	/** Matches the console errors that a test provokes on purpose. */
	expectedErrorPattern: [null, { option: true }],

	page: async ({ page, baseURL, expectedErrorPattern }, runTest) => {
		const errorMessages = [];
		const externalUrls = [];
		page.on("console", (message) => {
			if (message.type() === "error") errorMessages.push(message.text());
		});
		page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
		page.on("request", (request) => {
			const { protocol, origin } = new URL(request.url());
			if (protocol !== "data:" && origin !== baseURL) externalUrls.push(request.url());
		});
		// Metro's hot reload would restart the app in the middle of a test.
		await page.routeWebSocket(/\/(hot|message)/, () => {});
		await page.addInitScript(disableGlMethods, unimplementedMethodNames);

		await runTest(page);

		expect(errorMessages.filter((message) => !expectedErrorPattern?.test(message))).toEqual([]);
		expect(externalUrls).toEqual([]);
	},
});

/** Opens the dev entry with the URL `parameters` of dev/README.md; objects are sent as JSON. */
export const openApp = (page, parameters = {}) => {
	const entries = Object.entries(parameters).map(([name, value]) => [
		name,
		typeof value === "object" ? JSON.stringify(value) : value,
	]);
	return page.goto(`/?${new URLSearchParams(entries)}`);
};

export { expect };
