import { describePosition } from "../../captions/placementText";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson, DEFAULT_SEAT, MANEUVERS } from "../../simulation";
import { getPointClearanceM } from "../../simulation/geometry/boxes";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getHorizontalDistanceM } from "../../simulation/geometry/vectors";
import { getPositionPoint, listCuePlacements } from "../../simulation/planner/cuePlacements";
import { getTirePoints, getVehicleBox } from "../../simulation/vehicle";
import { createScenario } from "./support/cases";
import { createFormat } from "./support/format";

const ORIGIN_POSE = { x: 0, y: 0, headingRad: 0 };
/** The ideal path may turn 25 cm from a cue, and a tape is read to 5 cm. */
const ON_TIME_M = 0.3;

const planLesson = (maneuverId, seat) =>
	createLesson(createScenario({ maneuverId, aid: "guidelines" }), DEFAULT_CAR, seat);

const getWorldPoints = ({ step, positions }) =>
	positions.map((position) => toWorldPoint(step.triggerPose, getPositionPoint(position)));

test.each(MANEUVERS.map(({ id }) => id))(
	"each turn of %s that lines something up has an object outside the car, measured from the nearest tire",
	(maneuverId) => {
		const lesson = planLesson(maneuverId);
		const { vehicle } = lesson.layout;
		const placements = listCuePlacements(lesson);

		expect(placements.map(({ step }) => step)).toEqual(
			expect.arrayContaining(lesson.plan.steps.filter(({ isTurn, cue }) => isTurn && cue.partId)),
		);
		for (const position of placements.flatMap(({ positions }) => positions)) {
			const point = getPositionPoint(position);
			const distancesM = getTirePoints(vehicle).map((tire) => getHorizontalDistanceM(tire, point));
			expect(getPointClearanceM(getVehicleBox(vehicle, ORIGIN_POSE), point)).toBeGreaterThan(0.05);
			expect(getHorizontalDistanceM(position.tire, point) - Math.min(...distancesM)).toBeLessThan(
				0.05,
			);
		}
	},
);

test("the objects of a parallel park stand at the neighbor's corner, along the road and on the curb", () => {
	const [corner, road, mirror, camera] = listCuePlacements(planLesson("parallel-right-three"));

	expect([corner, road, mirror, camera].map(({ objectType }) => objectType)).toEqual([
		"tall",
		"tall",
		"low",
		"low",
	]);
	expect(
		getHorizontalDistanceM(getWorldPoints(corner)[0], corner.step.cue.featurePoint),
	).toBeLessThan(ON_TIME_M);
	expect(getWorldPoints(road)[0].y).toBeCloseTo(road.step.cue.featurePoint.y, 0);
	expect([mirror.step.gaze, camera.step.gaze]).toEqual(["mirrorR", "camera"]);
	for (const placement of [mirror, camera])
		expect(Math.abs(getWorldPoints(placement)[0].y)).toBeLessThan(ON_TIME_M);
});

test("a curb that is seen over the hood becomes a rope along that curb", () => {
	const rope = listCuePlacements(planLesson("forwardParallel-right")).find(
		({ objectType }) => objectType === "rope",
	);
	const [nearEnd, farEnd] = getWorldPoints(rope);

	expect(farEnd.x - nearEnd.x).toBeCloseTo(4.5, 0);
	expect(Math.max(Math.abs(nearEnd.y), Math.abs(farEnd.y))).toBeLessThan(ON_TIME_M);
});

test("a spot on the left, from the other seat, has the same measures from the left tires", () => {
	const listPositions = (lesson) => listCuePlacements(lesson).flatMap(({ positions }) => positions);

	expect(
		listPositions(planLesson("parallel-left-three", { ...DEFAULT_SEAT, wheelSide: "right" })),
	).toEqual(
		listPositions(planLesson("parallel-right-three")).map((position) => ({
			...position,
			tire: { ...position.tire, y: -position.tire.y },
		})),
	);
});

test.each([
	[
		"metric",
		-2.15,
		0,
		"2.15\u00a0m straight back",
		"About 3 paces",
		"in line with the side of the car",
		null,
	],
	[
		"imperial",
		0.75,
		-1.1,
		`2' 6" straight ahead`,
		"About 1 pace",
		`then 3' 7" toward the car's other side`,
		"About 1.5 paces",
	],
])(
	"describePosition words a position in %s units",
	(units, forwardM, outwardM, ...expectedTexts) => {
		const { origin, runs } = describePosition(
			{ tire: { x: 0, y: -0.9 }, forwardM, outwardM },
			createFormat("en", units),
		);

		expect(origin).toBe("From the rear right tire");
		expect(runs.flatMap(({ text, paces }) => [text, paces])).toEqual(expectedTexts);
	},
);
