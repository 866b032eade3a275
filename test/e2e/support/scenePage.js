import { build } from "esbuild";
import { installGlProbe } from "../../../scripts/bench/installGlProbe";

let harnessBundle;

/**
 * Loads the real scene modules into `page` without the app, and returns the functions of
 * sceneHarness.js as asynchronous calls.
 */
export const openScenePage = async (page) => {
	harnessBundle ??= await build({
		entryPoints: [require.resolve("./sceneHarness")],
		bundle: true,
		write: false,
	});
	await page.addInitScript(installGlProbe);
	await page.goto("data:text/html,<body></body>");
	await page.addScriptTag({ content: harnessBundle.outputFiles[0].text });

	const bindFunction = (functionName) => (parameter) =>
		page.evaluate(
			([name, value]) => globalThis.sceneHarness[name](value),
			[functionName, parameter],
		);

	return {
		openLesson: bindFunction("openLesson"),
		closeLesson: bindFunction("closeLesson"),
		drawFrame: bindFunction("drawFrame"),
		getLuminance: bindFunction("getLuminance"),
		findColor: (colorName, viewportName) => bindFunction("findColor")({ colorName, viewportName }),
	};
};

/** Returns what installGlProbe has recorded in `page`. */
export const getGlProbe = (page) => page.evaluate(() => globalThis.glProbe);
