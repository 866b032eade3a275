import { collectFeatures } from "../../simulation/referencePoints/features";
import { getSightLines } from "../../simulation/referencePoints/sightLines";
import { describeStep } from "../../captions/stepCaptions";
import { getUnresolvedTexts } from "./support/captions";
import { createSampleView, SAMPLE_VEHICLES } from "./support/carBodies";
import { createSampleLesson } from "./support/cases";
import { createFormat } from "./support/format";

const { layout, plan } = createSampleLesson();

const createStep = (cue) => ({ ...plan.steps[3], gaze: "mirrorL", cue: { angleDeg: 45, ...cue } });

test.each([
	["en", "Reverse until the front corner of the car behind is in the middle of your left mirror."],
	[
		"es",
		"Retrocede hasta que la esquina delantera del coche de detrás quede en el centro de tu retrovisor izquierdo.",
	],
	[
		"de",
		"Fahr rückwärts, bis die vordere Ecke des hinteren Autos in der Mitte deines linken Spiegels steht.",
	],
])("a landmark caption in %s is one sentence", (language, expectedCaption) => {
	const step = createStep({
		cueType: "landmark",
		partId: "mirrorMiddleL",
		featureId: "rearNeighbor.frontCorner",
	});
	expect(describeStep(step, layout, createFormat(language)).caption).toBe(expectedCaption);
});

test.each(["metric", "imperial"])(
	"the first lesson states no %s figure but a round angle",
	(units) => {
		const texts = plan.steps.map(
			(step) => describeStep(step, layout, createFormat("en", units)).spokenText,
		);

		expect(texts[0]).toContain("a door's width from the parked cars");
		expect(texts.join().match(/\d+\S?/g)).toEqual([expect.stringMatching(/^\d[05]°$/)]);
	},
);

test.each([
	["parallel-right-three", "road"],
	["perpendicular-right-reverse", "aisle"],
])("a bearing cue of %s names the far end of the %s", (maneuverId, expectedName) => {
	const lesson = createSampleLesson({ maneuverId });
	const step = lesson.plan.steps.find(({ cue }) => cue.cueType === "bearing");

	expect(describeStep(step, lesson.layout, createFormat("en")).caption).toContain(
		`the far end of the ${expectedName}`,
	);
});

test("a caption is spoken after where to look, and before its stop rule", () => {
	const { spokenText } = describeStep(plan.steps[3], layout, createFormat("en"));

	expect(spokenText).toMatch(
		/Look in the right mirror\. Reverse until the foot of the curb .*\. Stop sooner if /,
	);
});

describe("in every language", () => {
	test("every part of a car and every feature of a site has words", () => {
		const sightLines = ["left", "right"].flatMap((wheelSide) =>
			SAMPLE_VEHICLES.flatMap((vehicle) => getSightLines(createSampleView(vehicle, { wheelSide }))),
		);
		const featureIds = ["parallel-right-three", "angled-right"].flatMap((maneuverId) => [
			...collectFeatures(createSampleLesson({ maneuverId }).layout).keys(),
		]);
		const steps = [
			...sightLines.map(({ partId, offsetM }) => ({ partId, offsetM })),
			...featureIds.map((featureId) => ({ featureId })),
		].map((cue) => createStep({ ...plan.steps[3].cue, ...cue }));
		expect([...new Set(getUnresolvedTexts(steps, layout))]).toEqual([]);
	});
});
