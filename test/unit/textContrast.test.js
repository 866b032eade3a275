import { DARK_DIAGRAM_COLORS, LIGHT_DIAGRAM_COLORS } from "../../theme/diagram";
import { DRIVING_PALETTE } from "../../theme/driving";
import { DARK_PALETTE, LIGHT_PALETTE, TONES } from "../../theme/palettes";

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_RATIO = 4.5;
const MIN_CONTROL_RATIO = 3;

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const SURFACE_KEYS = ["pageBackground", "panelBackground", "fieldBackground"];
const PLAIN_TEXT_KEYS = ["primaryText", "secondaryText"];
const TEXT_KEYS = ["secondaryText", ...Object.values(TONES).map(({ foreground }) => foreground)];

/** A translucent color is blended over white, the brightest image that an overlay can cover. */
const parseChannels = (color) => {
	if (color.startsWith("#")) return color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
	const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
	return [red, green, blue].map((channel) => alpha * channel + (1 - alpha) * 255);
};

const getLuminance = (color) =>
	parseChannels(color)
		.map((channel) => channel / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
		.reduce((sum, value, index) => sum + value * LUMINANCE_WEIGHTS[index], 0);

const getContrastRatio = (...colors) => {
	const luminances = colors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const createPairs = (foregroundKeys, backgroundKeys) =>
	foregroundKeys.flatMap((foregroundKey) => backgroundKeys.map((key) => [foregroundKey, key]));

const findFailingPairs = (colors, keyPairs, minRatio) =>
	keyPairs
		.map((keys) => ({ keys, ratio: getContrastRatio(...keys.map((key) => colors[key])) }))
		.filter(({ ratio }) => !(ratio >= minRatio));

const TEXT_PAIRS = [
	...createPairs(TEXT_KEYS, SURFACE_KEYS),
	...Object.values(TONES).flatMap(({ foreground, background }) =>
		createPairs([foreground, ...PLAIN_TEXT_KEYS], [background]),
	),
	["actionForeground", "actionBackground"],
	// The label of a disabled button.
	["secondaryText", "trackColor"],
];

test("getContrastRatio returns the ratios that WCAG defines", () => {
	expect(getContrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
	expect(getContrastRatio("#FFFFFF", "#767676")).toBeCloseTo(4.54);
	expect(getContrastRatio("rgba(0, 0, 0, 0.8)", "#333333")).toBeCloseTo(1);
});

describe.each([
	["light", LIGHT_PALETTE],
	["dark", DARK_PALETTE],
	["driving", DRIVING_PALETTE],
])("the %s palette", (_, palette) => {
	test("has a text contrast of 4.5 on every surface and tint", () => {
		expect(findFailingPairs(palette, TEXT_PAIRS, MIN_TEXT_RATIO)).toEqual([]);
	});

	test("has a contrast of 3 for the borders of controls", () => {
		const pairs = createPairs(["controlBorder", "actionBackground"], SURFACE_KEYS);
		expect(findFailingPairs(palette, pairs, MIN_CONTROL_RATIO)).toEqual([]);
	});
});

test("the driving overlays have a text contrast of 4.5 above a white image", () => {
	const pairs = [
		...createPairs(TEXT_KEYS, ["overlayBackground"]),
		["primaryText", "pressedActionBackground"],
	];
	expect(findFailingPairs(DRIVING_PALETTE, pairs, MIN_TEXT_RATIO)).toEqual([]);
});

test.each([
	["light", LIGHT_DIAGRAM_COLORS],
	["dark", DARK_DIAGRAM_COLORS],
])("the %s diagram markers have a text contrast of 4.5", (_, colors) => {
	const pairs = createPairs(["markerText"], ["cue", "contact"]);
	expect(findFailingPairs(colors, pairs, MIN_TEXT_RATIO)).toEqual([]);
});
