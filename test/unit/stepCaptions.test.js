import LANDMARK_GROUPS from "../../assets/data/landmarks.json";
import { LANGUAGES } from "../../locales";
import { planRecovery, SITUATIONS } from "../../simulation";
import { mirrorName } from "../../simulation/maneuvers";
import { describeStep } from "../../captions/stepCaptions";
import { createSampleLesson, MANEUVER_IDS } from "./support/cases";
import { createFormat } from "./support/format";

const UNRESOLVED_PATTERN = /lesson\.|\{\{|undefined|null|NaN/;

const { layout, plan } = createSampleLesson();

const createStep = (cue) => ({ ...plan.steps[3], gaze: "mirrorL", cue: { angleDeg: 45, ...cue } });

test.each([
	[
		"en",
		"Reverse until the right headlight of the car behind is in the middle of your left mirror.",
	],
	[
		"es",
		"Retrocede hasta que el faro derecho del coche de detrás quede en el centro de tu retrovisor izquierdo.",
	],
	[
		"de",
		"Fahre rückwärts, bis der rechte Scheinwerfer des hinteren Autos in der Mitte deines linken Spiegels steht.",
	],
])("a landmark caption in %s is one sentence", (language, expectedCaption) => {
	const step = createStep({
		cueType: "landmark",
		partId: "mirrorMiddleL",
		featureId: "rearCar.headlightR",
	});
	expect(describeStep(step, layout, createFormat(language)).caption).toBe(expectedCaption);
});

test("a gap is written and spoken in the user's units, after where to look", () => {
	const obstacleIndex = layout.obstacles.findIndex(({ role }) => role === "rearCar");
	const step = createStep({ cueType: "gap", gapM: 0.3, obstacleIndex });
	const { caption, spokenCaption } = describeStep(step, layout, createFormat("en", "imperial"));
	expect(caption).toMatch(/^Reverse until you are about 12\sin from the car behind\.$/);
	expect(spokenCaption).toMatch(
		/^Look in the left mirror\. Reverse until you are about 12\sinches/,
	);
});

describe.each(Object.keys(LANGUAGES))("in %s", (language) => {
	const format = createFormat(language);
	const getUnresolvedTexts = (steps, stepLayout) =>
		steps
			.flatMap((step) => Object.values(describeStep(step, stepLayout, format)))
			.filter((text) => text && UNRESOLVED_PATTERN.test(text));

	test("every part, owner and feature of landmarks.json has words on both sides", () => {
		const groups = [...Object.values(LANDMARK_GROUPS.steps).flat(), LANDMARK_GROUPS.reserve];
		const collectNames = (key) => [
			...new Set(
				groups.flatMap((group) => group[key] ?? []).flatMap((name) => [name, mirrorName(name)]),
			),
		];
		const steps = [
			...collectNames("parts").map((partId) => ({ partId })),
			...collectNames("owners").map((owner) => ({ featureId: `${owner}.rearPlate` })),
			...collectNames("features").map((feature) => ({ featureId: `frontCar.${feature}` })),
		].map((cue) => createStep({ ...plan.steps[3].cue, ...cue }));
		expect(getUnresolvedTexts(steps, layout)).toEqual([]);
	});

	test.each(MANEUVER_IDS)("every step of %s and of its recovery has words", (maneuverId) => {
		for (const obstacle of SITUATIONS) {
			const lesson = createSampleLesson({ maneuverId, obstacle, spotSize: "veryTight" });
			const { triggerPose } = lesson.plan.steps[0];
			const recovery = planRecovery(lesson.layout, { ...triggerPose, x: triggerPose.x + 0.2 });
			expect(getUnresolvedTexts([...lesson.plan.steps, ...recovery.steps], lesson.layout)).toEqual(
				[],
			);
		}
	});
});
