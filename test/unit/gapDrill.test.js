import { describeGapRule } from "../../captions/gapText";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { DEFAULT_CAR } from "../../catalog/cars";
import { LANGUAGES } from "../../locales";
import { createLesson, DEFAULT_SEAT, MANEUVERS } from "../../simulation";
import { getLayoutDriverView, getViewpoint } from "../../simulation/body";
import { createGapRoll } from "../../simulation/gapDrill/gapRoll";
import { createGapStreet } from "../../simulation/gapDrill/gapStreet";
import { toLocalPoint, toWorldPoint } from "../../simulation/geometry/frames";
import { OBSTACLE_TYPES } from "../../simulation/layout/obstacleTypes";
import { createRandom } from "../../simulation/random";
import { EXTREME_SEATS } from "./support/carBodies";
import { CORNER_CARS, createScenario } from "./support/cases";
import { createFormat } from "./support/format";

const random = createRandom(11);
const DRILL_MANEUVERS = MANEUVERS.filter(({ hasGapDrill }) => hasGapDrill);
const CASES = [
	DEFAULT_CAR,
	...CORNER_CARS,
	...Array.from({ length: 5 }, () => random.getItem(CAR_MODELS)),
].map((car, index) => ({
	scenario: createScenario({ maneuverId: DRILL_MANEUVERS[index % DRILL_MANEUVERS.length].id }),
	car,
	seat: { ...DEFAULT_SEAT, ...(index > 0 && random.getItem(EXTREME_SEATS)) },
	seed: index,
}));

/** Returns how far ahead of the part of `step` the driver sees the road-side corner of `obstacle`. */
const getLeadRad = (layout, { gaze, cue, triggerPose }, obstacle, endSign) => {
	const eye = getViewpoint(getLayoutDriverView(layout), gaze);
	const getBearingRad = ({ x, y }) => Math.abs(Math.atan2(y - eye.y, x - eye.x));
	const { point } = OBSTACLE_TYPES.car
		.getFeatures(obstacle)
		.find(
			({ name, normal }) =>
				name === "corner" && normal.x * endSign > 0 && normal.y * layout.roadSign > 0,
		);
	return (
		getBearingRad(cue.partPoint) -
		getBearingRad(toLocalPoint(triggerPose, toWorldPoint(obstacle, point)))
	);
};

describe.each(CASES)("$car.id, $scenario.maneuverId", (options) => {
	const { scenario, car, seat } = options;
	const street = createGapStreet(options);
	const { layout, gaps, minLengthM } = street;

	test("a gap fits exactly when the planner parks in it, and is 35 cm or more from the limit", () => {
		gaps.forEach(({ lengthM, fits }, index) => {
			const [rearCar, frontCar] = layout.obstacles.slice(index + 1);
			const customSpot = { lengthMm: Math.round(1000 * lengthM) };

			expect(frontCar.x - rearCar.x - (frontCar.lengthM + rearCar.lengthM) / 2).toBeCloseTo(
				lengthM,
			);
			expect(Boolean(createLesson({ ...scenario, customSpot }, car, seat).plan)).toBe(fits);
			expect(Math.abs(lengthM - minLengthM)).toBeGreaterThanOrEqual(0.35);
		});
	});

	test("the car stops on the rule's first line-up, and the second one gives every answer", () => {
		gaps.forEach(({ startStep, endStep, fits }, index) => {
			const [rearCar, frontCar] = layout.obstacles.slice(index + 1);

			expect(Math.abs(getLeadRad(layout, startStep, rearCar, 1))).toBeLessThan(0.03);
			expect(getLeadRad(layout, endStep, frontCar, -1) > 0).toBe(fits);
		});
	});

	test("the rule has words in every language", () => {
		for (const language of Object.keys(LANGUAGES)) {
			const { start, end } = describeGapRule(street, createFormat(language));
			expect(start + end).not.toMatch(/(lesson|gapDrill)\.\w|[{}]|undefined/);
		}
	});
});

test("a seed gives the same street again, with both answers at least twice in a varying order", () => {
	const orders = Array.from({ length: 12 }, (_, seed) =>
		createGapStreet({ ...CASES[0], seed })
			.gaps.map(({ fits }) => Number(fits))
			.join(""),
	);

	expect(createGapStreet(CASES[0])).toEqual(createGapStreet(CASES[0]));
	expect(orders.filter((order) => !/0.*0/.test(order) || !/1.*1/.test(order))).toEqual([]);
	expect(new Set(orders).size).toBeGreaterThan(6);
});

test("the rolls take half of a minute in all, and each ends on its stop", () => {
	const { exampleGap, gaps } = createGapStreet(CASES[0]);
	let pose = exampleGap.endStep.triggerPose;
	let durationS = 0;
	for (const { endStep } of gaps) {
		const roll = createGapRoll(pose, endStep.triggerPose);
		for (; !roll.hasArrived(); durationS += 0.1) pose = roll.advance(0.1);
		expect(pose.x).toBeCloseTo(endStep.triggerPose.x);
	}

	expect(durationS).toBeGreaterThan(25);
	expect(durationS).toBeLessThan(35);
});
