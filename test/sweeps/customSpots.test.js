import * as fc from "fast-check";
import { DEFAULT_CAR } from "../../catalog/cars";
import {
	buildScenarioLayout,
	createLesson,
	findSmallestSpot,
	sampleSegments,
	SITUATIONS,
} from "../../simulation";
import { createRange } from "../../simulation/geometry/scalars";
import { createStaticColliders, getClearanceM } from "../../simulation/physics/colliders";
import { createSteps } from "../../simulation/planner/steps";
import { adoptWitness } from "../../simulation/routines/adoptWitness";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import { buildWitnessLayout, findWitness } from "../../simulation/routines/witness";
import { isParked } from "../../simulation/rules/passChecks";
import { runTask } from "../../simulation/search";
import {
	carArbitrary,
	createCar,
	createSampleLesson,
	createScenario,
	MANEUVER_IDS,
} from "../unit/support/cases";
import { customSpotArbitrary, GARAGE_BAY } from "../unit/support/customSpots";
import { drivePlan } from "../unit/support/driving";

const CLEAN_PASS = { passed: true, contacts: [] };
const GROWN_FIELDS = ["lengthMm", "widthMm", "depthMm", "aisleMm"];

const scenarioArbitrary = fc
	.noBias(
		fc.record({ maneuverId: fc.constantFrom(...MANEUVER_IDS), customSpot: customSpotArbitrary }),
	)
	.map(createScenario);

const growthArbitrary = fc.noBias(
	fc.tuple(...GROWN_FIELDS.map(() => fc.oneof(fc.constant(0), fc.nat(200), fc.nat(2000)))),
);

const resizeSpot = (scenario, size) => ({
	...scenario,
	customSpot: { ...scenario.customSpot, ...size },
});

test("a spot or the size that its refusal names has a clean path, and so has every larger one", () => {
	fc.assert(
		fc.property(scenarioArbitrary, carArbitrary, growthArbitrary, (entered, car, growthsMm) => {
			const scenario = createLesson(entered, car).plan
				? entered
				: resizeSpot(entered, findSmallestSpot(entered, car));
			const grownSize = Object.fromEntries(
				GROWN_FIELDS.map((field, index) => [field, scenario.customSpot[field] + growthsMm[index]]),
			);
			for (const size of [{}, grownSize])
				expect(drivePlan(createLesson(resizeSpot(scenario, size), car))).toMatchObject(CLEAN_PASS);
		}),
		{ seed: 7, numRuns: 200, endOnFailure: true },
	);
});

test("the path of a witness is clear and parks in the spot that contains it", () => {
	fc.assert(
		fc.property(scenarioArbitrary, carArbitrary, (scenario, car) => {
			const { layout, plan } = createLesson(scenario, car);
			fc.pre(plan !== null);
			const space = createLayoutSpace(layout);
			const witnessLayout = buildWitnessLayout(layout, runTask(findWitness(layout)));
			const solution = runTask(adoptWitness(space, createLayoutSpace(witnessLayout)));
			const segments = createSteps(space.layout, solution, solution.route.legs).flatMap(
				(step) => step.segments,
			);
			const poses = sampleSegments(
				solution.routine.startPose,
				segments,
				space.vehicle.wheelbaseM,
				0.1,
			);
			const colliders = createStaticColliders(space.layout);

			expect(
				Math.min(...poses.map((pose) => getClearanceM(colliders, space.vehicle, pose))),
			).toBeGreaterThan(0);
			expect(isParked(space.layout, poses.at(-1))).toBe(true);
		}),
		{ seed: 11, numRuns: 60, endOnFailure: true },
	);
});

test("an exit that retraces the entry into its witness is scored", () => {
	const customSpot = {
		widthMm: 4543,
		depthMm: 5843,
		aisleMm: 4000,
		leftSide: "pillar",
		leftPillarMm: 2293,
		rightSide: "wall",
	};
	const scenario = createScenario({ maneuverId: "bayExit-left-forward", customSpot });

	expect(drivePlan(createLesson(scenario, createCar(5656, 1733)))).toMatchObject(CLEAN_PASS);
});

test.each(["parallel-right-three", "parallel-left-two", "pullOut-right", "forwardParallel-right"])(
	"%s refuses a gap 1 cm below its smallest one and accepts every longer one",
	(maneuverId) => {
		const { lengthMm } = findSmallestSpot(createScenario({ maneuverId }), DEFAULT_CAR);
		const isAccepted = (extraMm) =>
			Boolean(
				createSampleLesson({ maneuverId, customSpot: { lengthMm: lengthMm + extraMm } }).plan,
			);

		expect(isAccepted(-10)).toBe(false);
		expect(
			[0, 10, 50, 100, 200, 400, 800, 1600, 3200, 9000].filter((extraMm) => !isAccepted(extraMm)),
		).toEqual([]);
	},
);

test.each([
	["parallel-right-three", { lengthMm: 4850 }],
	["forwardParallel-right", { lengthMm: 10550 }],
	["perpendicular-right-reverse", { widthMm: 2000, aisleMm: 3600 }],
	["perpendicular-right-reverse", { widthMm: 2800, aisleMm: 3400 }],
	["perpendicular-right-forward", { widthMm: 2300, aisleMm: 4500 }],
	["angled-right", { widthMm: 2200, aisleMm: 2400 }],
])("%s accepts %j, which format 1 could store as a spot that fits", (maneuverId, customSpot) => {
	expect(drivePlan(createSampleLesson({ maneuverId, customSpot }))).toMatchObject(CLEAN_PASS);
});

test.each([
	["parallel-right-three", { lengthMm: 4500 }],
	["angled-right", { widthMm: 2000, aisleMm: 3400 }],
])("no remembered situation or setting changes the site of %s in %j", (maneuverId, customSpot) => {
	const buildSite = (choices) => {
		const { obstacles, curbs, markings } = buildScenarioLayout(
			createScenario({ maneuverId, customSpot, ...choices }),
			DEFAULT_CAR,
		);
		return { obstacles, curbs, markings };
	};
	for (const obstacle of SITUATIONS)
		expect(buildSite({ obstacle, setting: "garage" })).toEqual(buildSite({}));
});

test("a narrow bay keeps full-size neighbors and has a plan with any seed", () => {
	for (const seed of [undefined, ...createRange(1, 12, 1)]) {
		const { layout, plan } = createSampleLesson({
			maneuverId: "perpendicular-right-reverse",
			customSpot: { widthMm: 2000, aisleMm: 3600 },
			seed,
		});
		expect(plan).not.toBeNull();
		expect(Math.min(...layout.obstacles.map(({ widthM }) => widthM))).toBeGreaterThan(
			seed ? 1.5 : 1.75,
		);
	}
});

test.each([
	["right", 1],
	["left", -1],
])("a bay on the %s has its sides as they are seen from the aisle", (side, leftSign) => {
	const { obstacles, ceilingHeightM, scenario } = createSampleLesson({
		maneuverId: `perpendicular-${side}-reverse`,
		customSpot: GARAGE_BAY,
		rain: true,
	}).layout;
	const findBeside = (type) =>
		obstacles.find(({ obstacleType, x }) => obstacleType === type && Math.abs(x) < 2);

	expect(findBeside("pillar").x).toBeCloseTo(leftSign * (1.15 + 0.18));
	expect(Math.abs(findBeside("pillar").y)).toBeCloseTo(0.8 + 0.18);
	expect(findBeside("wall")).toMatchObject({
		x: expect.closeTo(-leftSign * (1.15 + 0.12)),
		lengthM: expect.closeTo(5),
	});
	expect({ ceilingHeightM, ...scenario }).toMatchObject({
		ceilingHeightM: 2.6,
		setting: "garage",
		rain: false,
	});
});
