import { createLesson, DEFAULT_SEAT } from "../../simulation";
import { DEFAULT_CAR } from "../../catalog/cars";
import { driveByCaptions } from "./support/captionDriver";
import { EXTREME_SEATS } from "./support/carBodies";
import {
	CORNER_CARS,
	createCar,
	createScenario,
	createSizedScenarios,
	getLessonLabel,
	MANEUVER_IDS,
	sampleCars,
} from "./support/cases";
import { getTurnSteps } from "./support/driving";

const CARS = [DEFAULT_CAR, ...CORNER_CARS, ...sampleCars(25, 3)];
const SCENARIOS = MANEUVER_IDS.flatMap((maneuverId) => createSizedScenarios({ maneuverId }));
const SEATS = [
	{ ...DEFAULT_SEAT, wheelSide: "right" },
	...EXTREME_SEATS.map((seat) => ({
		...seat,
		isCurbMirrorTilted: seat.heightStep === seat.positionStep,
	})),
];

const lessons = SCENARIOS.flatMap((scenario) => CARS.map((car) => createLesson(scenario, car)));

const getFailedLabels = (candidateLessons) =>
	candidateLessons
		.filter((lesson) => {
			const { result, hiddenFeatureIds } = driveByCaptions(lesson);
			return !result.passed || hiddenFeatureIds.length > 0;
		})
		.map(getLessonLabel);

const getTurnCues = (lesson) =>
	getTurnSteps(lesson)
		.map(({ cue }) => `${cue.partId} ${cue.featureId}`)
		.join();

test.each(MANEUVER_IDS)(
	"the caption-only driver passes %s at every size in 30 cars",
	(maneuverId) => {
		expect(
			getFailedLabels(lessons.filter(({ scenario }) => scenario.maneuverId === maneuverId)),
		).toEqual([]);
	},
);

test.each(SEATS)(
	"the caption-only driver passes every variant and size from the seat %j",
	(seat) => {
		const cars = sampleCars(SCENARIOS.length, SEATS.indexOf(seat));
		const seatLessons = SCENARIOS.map((scenario, index) =>
			createLesson(scenario, cars[index], seat),
		);
		expect(getFailedLabels(seatLessons)).toEqual([]);
	},
);

test("at least 95% of the entry turns that are not a straightening have a landmark", () => {
	const cueTypes = lessons
		.flatMap((lesson) => getTurnSteps(lesson).map(({ cue }) => cue.cueType))
		.filter((cueType) => cueType !== "parallel");
	const landmarkCount = cueTypes.filter((cueType) => cueType === "landmark").length;
	expect(landmarkCount / cueTypes.length).toBeGreaterThanOrEqual(0.95);
});

test("a roomy and a medium parallel spot share their cues for at least 95% of the cars", () => {
	const getCues = (spotSize) =>
		lessons
			.filter(
				({ scenario, layout }) =>
					layout.maneuver.family === "parallel" && scenario.spotSize === spotSize,
			)
			.map(getTurnCues);
	const roomyCues = getCues("roomy");
	const sharedCount = getCues("medium").filter((cues, index) => cues === roomyCues[index]).length;
	expect(sharedCount / roomyCues.length).toBeGreaterThanOrEqual(0.95);
});

test("the reference points of one car do not park a much longer one", () => {
	const { plan } = createLesson(createScenario(), DEFAULT_CAR);
	const longLesson = createLesson(createScenario(), createCar(5300, 1790));
	const { result } = driveByCaptions({
		...longLesson,
		plan: { ...longLesson.plan, steps: plan.steps },
	});
	expect(result.passed).toBe(false);
});

test.each([
	["a pair lines up twice on one arc", "parallel-left-three", "van", createCar(3000, 2145)],
	["the tail only grazes a high curb", "parallel-left-two", "highCurb", createCar(6000, 2200)],
])("the captions are unambiguous where %s", (_, maneuverId, obstacle, car) => {
	const lesson = createLesson(createScenario({ maneuverId, obstacle, spotSize: "medium" }), car);
	expect(getFailedLabels([lesson])).toEqual([]);
});
