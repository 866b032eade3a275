import { describeStep } from "../../captions/stepCaptions";
import { LANGUAGES } from "../../locales";
import {
	createLesson,
	CUSTOM_SPOT_ENDS,
	getManeuver,
	listSituations,
	planManeuver,
	SPOT_SIZES,
	WHEEL_SIDES,
} from "../../simulation";
import { isCueVisible, getTaughtCue } from "../../simulation/routines/cues";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { isParked } from "../../simulation/rules/passChecks";
import { getFrontGapM } from "../../simulation/rules/passLimits";
import {
	CORNER_CARS,
	createSampleLesson,
	createScenario,
	getLessonLabel,
	MANEUVER_IDS,
} from "../unit/support/cases";
import { drivePlan } from "../unit/support/driving";
import { createFormat } from "../unit/support/format";

const FORMATS = Object.keys(LANGUAGES).map((language) => createFormat(language));
const STREET_IDS = MANEUVER_IDS.filter((id) => getManeuver(id).siteType === "street");
const PARALLEL_IDS = STREET_IDS.filter((id) => getManeuver(id).entry === "reverse");

const getText = ({ layout, plan }, format = FORMATS[0]) =>
	plan.steps.flatMap((step) => Object.values(describeStep(step, layout, format))).join("\n");

const listTurnCues = ({ plan }) =>
	plan.steps
		.filter(({ isTurn }) => isTurn)
		.map(({ cue }) => [cue.cueType, cue.featureId, cue.partId, cue.offsetM]);

const isTeachable = ({ gear, gaze, cue }) =>
	cue.cueType !== "distance" && (gear === "reverse" || /^(windshield|sideWindow)/.test(gaze));

const expectTeachablePlan = (lesson) => {
	const { layout, plan } = lesson;
	expect({
		label: getLessonLabel(lesson),
		isParked: isParked(layout, plan.steps.at(-1).triggerPose),
		unteachableSteps: plan.steps.filter((step) => !isTeachable(step)),
	}).toEqual({ label: getLessonLabel(lesson), isParked: true, unteachableSteps: [] });
	for (const format of FORMATS)
		expect(getText(lesson, format)).not.toMatch(/lesson\.|\{\{|undefined/);
};

test("cones and one parked car are offered only where a learner meets them", () => {
	const listFamilies = (situation) => [
		...new Set(
			MANEUVER_IDS.filter((maneuverId) => listSituations({ maneuverId }).includes(situation)).map(
				(id) => getManeuver(id).family,
			),
		),
	];

	expect(listFamilies("cones")).toEqual(["parallel", "pullOut"]);
	expect(listFamilies("singleCar")).toEqual(["parallel"]);
});

describe.each(STREET_IDS)("%s", (maneuverId) => {
	for (const obstacle of listSituations({ maneuverId }).filter((id) =>
		/cones|singleCar/.test(id),
	)) {
		test(`has a plan for every size and car with ${obstacle}, and names no absent car`, () => {
			for (const spotSize of SPOT_SIZES) {
				const scenario = createScenario({ maneuverId, obstacle, spotSize });
				for (const lesson of [
					createSampleLesson(scenario),
					...CORNER_CARS.map((car) => createLesson(scenario, car)),
				]) {
					expectTeachablePlan(lesson);
					expect(getText(lesson)).not.toMatch(
						obstacle === "cones"
							? /parked car|car (in front|behind|beside)|neighbor/
							: /car behind|both ends/,
					);
				}
			}
		});
	}

	test("has a plan for every pair of ends of a custom spot", () => {
		const lengthMm = getManeuver(maneuverId).passedEnd === "rear" ? 15000 : 5800;
		for (const frontEnd of CUSTOM_SPOT_ENDS) {
			for (const rearEnd of CUSTOM_SPOT_ENDS) {
				const lesson = createSampleLesson({
					maneuverId,
					customSpot: { lengthMm, frontEnd, rearEnd },
				});
				expectTeachablePlan(lesson);
				expect(drivePlan(lesson).passed).toBe(true);
			}
		}
	});
});

describe.each(PARALLEL_IDS)("%s", (maneuverId) => {
	const plainLesson = createSampleLesson({ maneuverId });

	test.each([
		{ obstacle: "cones" },
		{ obstacle: "singleCar" },
		{ roadTestId: "cones" },
		{ customSpot: { lengthMm: 12000 } },
	])("keeps its turn cues with %j", (scenario) => {
		expect(listTurnCues(createSampleLesson({ maneuverId, ...scenario }))).toEqual(
			listTurnCues(plainLesson),
		);
	});

	test.each([
		{ obstacle: "singleCar", spotSize: "veryTight" },
		{ customSpot: { lengthMm: 12000 } },
		{ customSpot: { lengthMm: 25000 } },
	])("ends 1.5 m behind the car in front, and says so, with %j", (scenario) => {
		const lesson = createSampleLesson({ maneuverId, ...scenario });

		expect(getFrontGapM(lesson.layout, lesson.plan.steps.at(-1).triggerPose)).toBeCloseTo(1.5, 0.7);
		expect(getText(lesson)).toMatch(/the car in front is about 1\.5\sm\./);
		expect(getText(lesson)).not.toMatch(/car behind|both ends/);
	});

	test.each([
		[
			"only the car in front",
			({ obstacles }) => obstacles.filter(({ role }) => role === "frontCar"),
		],
		["only the car behind", ({ obstacles }) => obstacles.filter(({ role }) => role === "rearCar")],
		[
			"four cones",
			({ spot, roadSign }) =>
				[-0.15, spot.lengthM + 0.15].flatMap((x) =>
					[0.3, 2.1].map((y) => ({
						obstacleType: "cone",
						x,
						y: roadSign * y,
						headingRad: 0,
						lengthM: 0.3,
						widthM: 0.3,
						cornerRadiusM: 0.15,
					})),
				),
		],
	])("planManeuver plans a layout whose obstacles are replaced with %s", (_, getObstacles) => {
		const layout = { ...plainLesson.layout, obstacles: getObstacles(plainLesson.layout) };
		const lesson = { ...plainLesson, layout, plan: planManeuver(layout) };

		expectTeachablePlan(lesson);
		expect(drivePlan(lesson).passed).toBe(true);
	});

	test("drives past the cones by more than a meter, and says so", () => {
		const lesson = createSampleLesson({ maneuverId, obstacle: "cones" });
		const { layout, plan } = lesson;

		expect(
			-getFrontGapM(layout, plan.steps[0].triggerPose) - layout.vehicle.lengthM,
		).toBeGreaterThan(1);
		expect(getText(lesson)).toContain("Drive forward until your whole car is well past the spot.");
	});

	test.each(WHEEL_SIDES)(
		"shows the pole at each turn from the extreme seats on the %s",
		(wheelSide) => {
			for (const heightStep of [-2, 2]) {
				for (const positionStep of [-2, 2]) {
					const { layout } = createSampleLesson(
						{ maneuverId, roadTestId: "cones" },
						{ wheelSide, heightStep, positionStep },
					);
					const { space, route } = solveLayout(layout);
					const visibilities = route.legs
						.filter(({ cue }) => getTaughtCue(cue).cueType === "landmark")
						.map(({ cue, endPose, rule }) =>
							isCueVisible(space, getTaughtCue(cue), endPose, rule.direction),
						);

					expect(new Set(visibilities)).toEqual(new Set([true]));
				}
			}
		},
	);
});
