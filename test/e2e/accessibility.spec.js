import { AxeBuilder } from "@axe-core/playwright";
import { DRIVING_PARAMETERS } from "./support/driving";
import { expect, openApp, test } from "./support/fixtures";
import { SMALL_SCREEN } from "./support/page";

const SERIOUS_IMPACTS = ["serious", "critical"];

/** Tapping the controls whose labels start with `labels` opens the screen that shows `text`. */
const SCREEN_SEQUENCE = [
	{ labels: [], text: "Before you start" },
	{ labels: ["Accept"], text: "Maneuvers" },
	{ labels: ["Settings"], text: "Coach voice" },
	{ labels: ["Units"], text: "Imperial" },
	{ labels: ["Close", "Erase all data"], text: "Erase all data?" },
	{ labels: ["Cancel", "Privacy policy"], text: "Crash reports" },
	{ labels: ["Back", "Credits"], text: "Car dimensions" },
	{ labels: ["Back", "Back", "My Car"], text: "Enter a custom car" },
	{ labels: ["Enter a custom car", "Save and use"], text: "Width without mirrors" },
	{ labels: ["Close", "My seat"], text: "Your height" },
	{ labels: ["Back", "Back", "My Cues"], text: "2 photos" },
	{ labels: ["Your photo"], text: "Rename" },
	{ labels: ["Mark"], text: "Tap the reference point" },
	{ labels: ["Back", "Retake"], text: "Hold the phone" },
	{ labels: ["Back", "Back", "Back", "In-car"], text: "My car is parked" },
	{ labels: ["Maneuver,"], text: "Side and method" },
	{ labels: ["Voice,"], text: "Voice settings" },
	{ labels: ["Close", "My car is parked", "Start"], text: "Step 1 of" },
	{ labels: ["Back", "Find my points", "My car is parked", "Start"], text: "Get ready" },
	{ labels: ["Find the first point"], text: "Point 1 of" },
	{
		labels: ["Back$", "Back$", "Practice layout", "My car is parked", "Start"],
		text: "Lay it out",
	},
	{ labels: ["Back$", "My routine", "My car is parked", "Start"], text: "If it goes wrong" },
	{ labels: ["Recall drill", "Start moving"], text: "What comes next?" },
	{ labels: ["Back$", "Back$", "Back$", "Progress"], text: "Best results" },
	{ labels: [".*Cues.*Not passed"], text: "Turn timing" },
	{ labels: ["Back", "Back", "Parallel"], text: "Take the Wheel" },
	{ labels: ["Will it fit"], text: "First, stop alongside" },
	{ labels: ["Next", "Start", "It fits"], text: "Next gap" },
	{
		labels: [...Array(5).fill(["Next gap", "It fits"]).flat(), "See the result"],
		text: "of 6 correct",
	},
	{ labels: ["Done", "Toy Car"], text: "Rear-axle pivot" },
	{ labels: ["Back", "Take the Wheel", "Add my spot", "Save"], text: "Give this spot a name" },
	{ labels: ["Close", "Parking aid", "360"], text: "Set up your drive" },
	{ labels: ["Demo"], text: "Step 1 of" },
	{ labels: ["Take the Wheel", "R, reverse"], text: "Hold to drive" },
	{ labels: ["Pause"], text: "Resume" },
];

const ROAD_TEST_SEQUENCE = [
	{ labels: [], text: "Score sheet" },
	{ labels: ["Back", "Road test"], text: "Where is your test?" },
	{ labels: ["Next"], text: "Mock road test" },
	{ labels: ["My test center"], text: "Moves allowed" },
	{ labels: ["Close", "Back", "Spain", "Next", "Start the test"], text: "Please reverse" },
];

test.use({ ...SMALL_SCREEN, permissions: ["camera"] });

const findSeriousViolations = async (page, colorScheme, axeOptions) => {
	await page.emulateMedia({ colorScheme });
	await page.evaluate(() => new Promise(requestAnimationFrame));
	// The legacy mode runs in `page` itself instead of opening a second page for every analysis.
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ["violations"], ...axeOptions })
		.setLegacyMode()
		.analyze();
	return violations
		.filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
};

/** Audits the screen or dialog that shows `text`. The dark scheme changes only colors. */
const expectAccessible = async (page, text) => {
	await page.getByText(text).filter({ visible: true }).first().waitFor();
	const violations = [
		...(await findSeriousViolations(page, "dark", { runOnly: ["color-contrast"] })),
		...(await findSeriousViolations(page, "light")),
	];
	expect.soft(violations, `axe violations on the screen with "${text}"`).toEqual([]);
};

const auditScreens = async (page, sequence) => {
	for (const { labels, text } of sequence) {
		for (const label of labels) {
			await page
				.getByLabel(RegExp(`^${label}`))
				.filter({ visible: true })
				.last()
				.tap();
		}
		await expectAccessible(page, text);
	}
};

test("no screen has a serious axe violation, in light or dark", async ({ page }) => {
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, {
		...DRIVING_PARAMETERS,
		seed: "history,photos",
		count: 2,
		profile: { disclaimerAccepted: false },
	});

	await auditScreens(page, SCREEN_SEQUENCE);
});

test("no screen of a road test has a serious axe violation", async ({ page }) => {
	await page.emulateMedia({ reducedMotion: "reduce" });
	await openApp(page, { seed: "roadTests", screen: "Review", params: { attemptId: "seed-cones" } });

	await auditScreens(page, ROAD_TEST_SEQUENCE);
});
