/* Draws the app icon, the adaptive icon layers, the splash image and the favicon into assets/. */
const path = require("node:path");
const { chromium } = require("@playwright/test");
const { getChromiumLaunchOptions } = require("./chromium");

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets");
const WHITE = "#FFFFFF";
const AMBER = "#FFC53D";

/** A launcher may crop an adaptive icon to a circle of 66/108 of its width. */
const ADAPTIVE_SCALE = 0.68;

/** The letter P, whose bowl is a steering wheel with an amber hub, in a 1024-unit square. */
const drawMark = (scale, hubColor) => `
	<g transform="translate(512 512) scale(${scale}) translate(14 -78)" fill="${WHITE}">
		<circle r="212" fill="none" stroke="${WHITE}" stroke-width="92" />
		<rect x="-258" width="92" height="414" rx="46" />
		<rect x="-258" width="92" height="100" />
		<path fill-rule="evenodd" d="
			M-190 -34 Q-130 -34 -92 -52 Q0 -92 92 -52 Q130 -34 190 -34 V30
			Q46 36 34 190 H-34 Q-46 36 -190 30 Z
			M-40 4 a40 40 0 1 0 80 0 a40 40 0 1 0 -80 0" />
		<circle cy="4" r="41" fill="${hubColor}" />
	</g>`;

const drawTile = (cornerRadius) => `
	<linearGradient id="blue" x2="0" y2="1">
		<stop stop-color="#3585FF" />
		<stop offset="1" stop-color="#0F52DC" />
	</linearGradient>
	<rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#blue)" />`;

const IMAGES = [
	// The App Store rejects an icon with an alpha channel.
	{ fileName: "icon.png", content: drawTile(0) + drawMark(1, AMBER), isOpaque: true },
	{ fileName: "adaptive-icon.png", content: drawMark(ADAPTIVE_SCALE, AMBER) },
	{ fileName: "adaptive-icon-monochrome.png", content: drawMark(ADAPTIVE_SCALE, "none") },
	// Android 12 and later crop the splash image to a circle, which the tile must fit inside.
	{
		fileName: "splash-icon.png",
		content: `<g transform="translate(102.4 102.4) scale(0.8)">${drawTile(240)}${drawMark(1, AMBER)}</g>`,
	},
	{ fileName: "favicon.png", content: drawTile(220) + drawMark(1.2, AMBER), sizePx: 64 },
];

const generateIcons = async () => {
	const browser = await chromium.launch(getChromiumLaunchOptions());
	try {
		const page = await browser.newPage();
		for (const { fileName, content, sizePx = 1024, isOpaque = false } of IMAGES) {
			await page.setViewportSize({ width: sizePx, height: sizePx });
			await page.setContent(
				`<body style="margin: 0"><svg viewBox="0 0 1024 1024" style="display: block">${content}</svg>`,
			);
			await page.screenshot({
				path: path.join(OUTPUT_DIRECTORY, fileName),
				omitBackground: !isOpaque,
			});
		}
	} finally {
		await browser.close();
	}
};

generateIcons();
