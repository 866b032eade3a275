import { DEFAULT_CAR } from "../../catalog/cars";
import { LEARNER_CARS } from "../../scripts/transfer/measureRates";
import { createLesson, DEFAULT_SEAT, SITUATIONS } from "../../simulation";
import { getLayoutDriverView, getParts, getViewpoint, isPointVisible } from "../../simulation/body";
import { normalizeAngle } from "../../simulation/geometry/angles";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { getLength, subtractPoints } from "../../simulation/geometry/vectors";
import { advancePose } from "../../simulation/kinematics";
import { mirrorSegment } from "../../simulation/planner/steps";
import { createRandom } from "../../simulation/random";
import { NEAR_MISS_CLEARANCES } from "../../simulation/routines/cueTrials";
import { followRoutine, getRouteSegments } from "../../simulation/routines/followRoutine";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { FORWARD_GAZES } from "../../simulation/routines/subjects";
import { createRoutine, createTemplate } from "../../simulation/routines/templates";
import { EXTREME_SEATS } from "../unit/support/carBodies";
import {
	CORNER_CARS,
	createCar,
	createScenario,
	createSizedScenarios,
	getLessonLabel,
	MANEUVER_IDS,
	sampleCars,
} from "../unit/support/cases";
import { drivePlan, getTurnSteps } from "../unit/support/driving";

const random = createRandom(3);
const sampleCatalogCars = (carCount) =>
	Array.from({ length: carCount }, () => random.getItem(LEARNER_CARS));

const CARS = [DEFAULT_CAR, ...sampleCatalogCars(19)];
const CUSTOM_CARS = [...CORNER_CARS, ...sampleCars(6, 3)];
const SCENARIOS = MANEUVER_IDS.flatMap((maneuverId) => createSizedScenarios({ maneuverId }));
const SEATS = [{ wheelSide: "right" }, ...EXTREME_SEATS].map((seat) => ({
	...DEFAULT_SEAT,
	...seat,
}));
const PARALLEL_IDS = MANEUVER_IDS.filter((id) => id.startsWith("parallel"));
const MAX_TRIM_M = 0.26;
const CUE_KEY_FIELDS = ["featureId", "angleRad", "sightLine", "partId", "offsetM"];

/** Returns the segments of a driver who makes no errors and turns exactly on the taught `cues`. */
const followCues = ({ layout }, cues) => {
	const { space, fit } = solveLayout(layout);
	const routine = createRoutine(
		createTemplate(space, fit.parameters),
		fit.sideGapM,
		cues ?? fit.cues,
	);
	const segments = getRouteSegments(
		followRoutine(space, { ...routine, clearances: NEAR_MISS_CLEARANCES }),
	);
	return layout.roadSign < 0 ? segments.map(mirrorSegment) : segments;
};

const createCase = (scenario, car, seat) => {
	const lesson = createLesson(scenario, car, seat);
	return { ...lesson, cueSegments: followCues(lesson) };
};

const lessons = CARS.flatMap((car) => SCENARIOS.map((scenario) => createCase(scenario, car)));

const getFailedLabels = (candidates) =>
	candidates.filter((lesson) => !drivePlan(lesson, lesson.cueSegments).passed).map(getLessonLabel);

const getStepLabels = (isUnexpected) =>
	lessons.flatMap((lesson) =>
		lesson.plan.steps
			.filter((step) => isUnexpected(step, lesson))
			.map(({ textKey }) => `${getLessonLabel(lesson)} ${textKey}`),
	);

const getTurnCues = (lesson) =>
	getTurnSteps(lesson)
		.filter(({ cue }) => cue.partId)
		.map(({ cue }) => `${cue.partId} ${cue.offsetM} ${cue.featureId}`)
		.join();

test.each([
	["roomy", 1],
	["medium", 1],
	// Neighbors can hide every line-up near a turn, and the longest cars can need a move too many.
	["tight", 0.995],
	["veryTight", 0.995],
])(
	"in a %s spot, the cues pass for a fraction of %d of catalog cars, custom cars and seats",
	(spotSize, minRate) => {
		const hasSize = (scenario) => scenario.spotSize === spotSize;
		const sizedLessons = [
			...lessons.filter(({ scenario }) => hasSize(scenario)),
			...SCENARIOS.filter(hasSize).flatMap((scenario) => [
				...CUSTOM_CARS.map((car) => createCase(scenario, car)),
				...SEATS.map((seat) => createCase(scenario, random.getItem(LEARNER_CARS), seat)),
			]),
		];
		const maxFailureCount = Math.floor((1 - minRate) * sizedLessons.length);
		expect(getFailedLabels(sizedLessons).slice(maxFailureCount)).toEqual([]);
	},
);

test("a named landmark crosses the named part, in sight, where its step ends", () => {
	const isFalse = ({ cue, gaze, gear, steerRad, triggerPose }, { layout }) => {
		if (cue.cueType !== "landmark") return false;
		const view = getLayoutDriverView({
			...layout,
			seat: { ...layout.seat, isCurbMirrorTilted: gear === "reverse" },
		});
		const viewpoint = getViewpoint(view, gaze);
		const getBearingRad = ({ x, y }) => Math.atan2(y - viewpoint.y, x - viewpoint.x);
		const [before, at, after] = [-MAX_TRIM_M, 0, MAX_TRIM_M].map((distanceM) =>
			toLocalPoint(
				advancePose(triggerPose, steerRad, distanceM, layout.vehicle.wheelbaseM),
				cue.featurePoint,
			),
		);
		const getOffsetRad = (point) =>
			normalizeAngle(getBearingRad(point) - getBearingRad(cue.partPoint));
		const part = getParts(view).find(({ id }) => id === cue.partId);
		return (
			Math.abs(getLength(subtractPoints(part.point, cue.partPoint)) - cue.offsetM) > 0.001 ||
			getOffsetRad(before) * getOffsetRad(after) > 0 ||
			![before, at, after].some((point) => isPointVisible(view, gaze, point))
		);
	};
	expect(getStepLabels(isFalse)).toEqual([]);
});

test("a turn depends only on a neighbor's corner, the curb, the road or the lines", () => {
	const pattern = /^((front|rear|near|far)Neighbor\.\w+Corner|curb|road|bayLines|line-?\d.*)$/;
	expect(
		getStepLabels(({ isTurn, cue }) => isTurn && cue.partId && !pattern.test(cue.featureId)),
	).toEqual([]);
});

test("no step drives forward while looking back", () => {
	expect(
		getStepLabels(({ gear, gaze }) => gear === "drive" && !FORWARD_GAZES.includes(gaze)),
	).toEqual([]);
});

test("every routine ends with a straight wheel", () => {
	expect(getStepLabels(({ isLast, wheel }) => isLast && wheel !== "straight")).toEqual([]);
});

test("at least 95% of the entry turns that are not a straightening have a line-up", () => {
	const cues = lessons
		.flatMap((lesson) => getTurnSteps(lesson).map(({ cue }) => cue))
		.filter(({ cueType }) => cueType !== "parallel");
	expect(cues.filter(({ partId }) => partId).length / cues.length).toBeGreaterThanOrEqual(0.95);
});

describe.each(PARALLEL_IDS)("%s", (maneuverId) => {
	const getLessons = (spotSize) =>
		lessons.filter(
			({ scenario }) => scenario.maneuverId === maneuverId && scenario.spotSize === spotSize,
		);

	test("a roomy and a medium spot share their cues for at least 95% of the cars", () => {
		const roomyCues = getLessons("roomy").map(getTurnCues);
		const sharedLessons = getLessons("medium").filter(
			(lesson, index) => getTurnCues(lesson) === roomyCues[index],
		);
		expect(sharedLessons.length / CARS.length).toBeGreaterThanOrEqual(0.95);
	});

	test.each(["tight", "veryTight"])(
		"a %s spot shifts at most one cue of the roomy one",
		(spotSize) => {
			const listCueKeys = ({ layout }) => {
				const { template, fit } = solveLayout(layout);
				return template.stages.map(({ ruleId }) =>
					JSON.stringify(fit.cues[ruleId], CUE_KEY_FIELDS),
				);
			};
			const roomyKeys = getLessons("roomy").map(listCueKeys);
			const shiftCounts = getLessons(spotSize).map(
				(lesson, index) =>
					listCueKeys(lesson).filter((key) => !roomyKeys[index].includes(key)).length,
			);

			expect(Math.max(...shiftCounts)).toBeLessThanOrEqual(1);
		},
	);

	const countRoutines = (car, situations) =>
		new Set(
			situations
				.flatMap((obstacle) => createSizedScenarios({ maneuverId, obstacle }))
				.map((scenario) => getTurnCues(createLesson(scenario, car))),
		).size;

	test("a car has at most three routines over all sizes, the default one in all situations too", () => {
		expect(Math.max(...CARS.map((car) => countRoutines(car, ["none"])))).toBeLessThanOrEqual(3);
		expect(countRoutines(DEFAULT_CAR, SITUATIONS)).toBeLessThanOrEqual(3);
	});

	test("the last turn is read from the curb in the mirror, and on the camera's guidelines", () => {
		for (const car of CARS) {
			const lesson = createLesson(createScenario({ maneuverId, aid: "guidelines" }), car);
			expect(lesson.plan.steps.findLast(({ isTurn, cue }) => isTurn && cue.partId)).toMatchObject({
				gaze: maneuverId.includes("left") ? "mirrorL" : "mirrorR",
				cue: { featureId: "curb" },
				cameraCue: { cueType: "guideline", featureId: "curb" },
			});
		}
	});
});

test("the reference points of one car do not park a much longer one", () => {
	const { fit } = solveLayout(createLesson(createScenario(), DEFAULT_CAR).layout);
	const longLesson = createLesson(createScenario(), createCar(5900, 1790));
	expect(drivePlan(longLesson, followCues(longLesson, fit.cues)).passed).toBe(false);
});
