import { DEFAULT_CAR } from "../../catalog/cars";
import { createSceneGraph } from "../../scene/createSceneGraph";
import {
	acquireSceneGraph,
	findAcquiredSceneGraph,
	preloadSceneGraph,
	releaseSceneGraph,
} from "../../scene/sceneGraphPool";
import { buildScenarioLayout, createLesson, MANEUVERS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { omitRoadTestRules } from "../../simulation/roadTests";
import { runTask } from "../../simulation/search";
import { parseRecord, serializeRecord } from "../../store/storage/records";
import { CORNER_CARS, createScenario } from "../unit/support/cases";

const FAMILY_MANEUVER_IDS = [...new Map(MANEUVERS.map(({ family, id }) => [family, id])).values()];

const createLayout = (overrides, car = DEFAULT_CAR) =>
	buildScenarioLayout(createScenario(overrides), car);

const acquireAndRelease = (layout) => {
	const sceneGraph = acquireSceneGraph(layout);
	releaseSceneGraph(sceneGraph);
	return sceneGraph;
};

const getWorldBytes = ({ scene }) =>
	Buffer.concat(
		["scenery", "ground", "groundLight", "lampSpots"].flatMap((name) => {
			const { attributes, index } = scene.getObjectByName(name).geometry;
			return [...Object.values(attributes), index].map(({ array }) => Buffer.from(array.buffer));
		}),
	);

test.each(FAMILY_MANEUVER_IDS)(
	"another seed of %s keeps the scene, and gives the meshes of a new one",
	(maneuverId) => {
		const firstGraph = acquireAndRelease(createLayout({ maneuverId }));
		const firstBytes = getWorldBytes(firstGraph);
		const layout = createLayout({ maneuverId, seed: 5 });
		const secondGraph = acquireAndRelease(layout);

		expect(secondGraph.scene.id).toBe(firstGraph.scene.id);
		expect(secondGraph.layout).toBe(layout);
		expect(getWorldBytes(secondGraph).equals(firstBytes)).toBe(false);
		expect(
			getWorldBytes(secondGraph).equals(getWorldBytes(runTask(createSceneGraph(layout)))),
		).toBe(true);
	},
);

test.each([
	["weather", createLayout({ rain: true })],
	["spot size", createLayout({ spotSize: "tight" })],
	["car", createLayout({}, CORNER_CARS[0])],
])("another %s gets a new scene", (_, layout) => {
	const { scene } = acquireAndRelease(createLayout());
	expect(acquireAndRelease(layout).scene.id).not.toBe(scene.id);
});

test("a road test's preloaded scene also serves its practice without the rules", () => {
	const { scene } = acquireAndRelease(createLayout({ roadTestId: "de", testCenter: null }));
	const { layout } = omitRoadTestRules({ layout: createLayout({ roadTestId: "de" }) });
	expect(acquireAndRelease(layout).scene.id).toBe(scene.id);
});

test.each([
	...FAMILY_MANEUVER_IDS.map((maneuverId) => ({ maneuverId })),
	{ maneuverId: "perpendicular-right-reverse", setting: "garage" },
	{ obstacle: "traffic", night: true, rain: true },
	{ customSpot: { id: "spot-1", name: "Home", lengthMm: 6000, frontEnd: "car", rearEnd: "car" } },
	{ roadTestId: "de" },
	{ roadTestId: "cones" },
])("the review of a stored attempt keeps the scene and the obstacles of %j", (choices) => {
	const lesson = createLesson(createScenario({ ...choices, seed: 5 }), DEFAULT_CAR);
	const result = createAttemptSimulation({ lesson, level: "test" }).finish();
	const attempt = { ...result, id: "attempt-1", startedAt: new Date(0).toISOString(), sequence: 0 };
	const { layout } = parseRecord("attempt", serializeRecord(attempt)).fields;

	const getSceneryId = ({ scene }) => scene.getObjectByName("scenery").geometry.id;
	const sceneryId = getSceneryId(acquireAndRelease(lesson.layout));
	expect(getSceneryId(acquireAndRelease(layout))).toBe(sceneryId);
});

test("a preload that stops at any step leaves the same meshes as an uninterrupted build", () => {
	const layout = createLayout({ seed: 5 });
	const expectedBytes = getWorldBytes(runTask(createSceneGraph(layout)));

	for (const previousLayout of [createLayout({ rain: true }), createLayout({ seed: 6 })]) {
		for (let stepCount = 1, isDone = false; !isDone; stepCount++) {
			acquireAndRelease(previousLayout);
			const task = preloadSceneGraph(layout);
			for (let index = 0; index < stepCount; index++) isDone = task.next().done;
			expect(getWorldBytes(acquireAndRelease(layout)).equals(expectedBytes)).toBe(true);
		}
	}
});

test("an abandoned preload of another street leaves nothing in the meshes", () => {
	const layout = createLayout({ seed: 5 });
	const expectedBytes = getWorldBytes(acquireAndRelease(layout));
	preloadSceneGraph(createLayout({ seed: 6 })).next();
	expect(getWorldBytes(acquireAndRelease(layout)).equals(expectedBytes)).toBe(true);
});

test("a preload of another street leaves the meshes that were acquired during its pause", () => {
	const layout = createLayout({ seed: 5 });
	acquireAndRelease(createLayout({ rain: true }));
	preloadSceneGraph(layout).next();
	const task = preloadSceneGraph(createLayout({ seed: 6 }));
	task.next();

	const sceneGraph = acquireSceneGraph(layout);
	const expectedBytes = getWorldBytes(sceneGraph);
	runTask(task);
	expect(getWorldBytes(sceneGraph).equals(expectedBytes)).toBe(true);
	releaseSceneGraph(sceneGraph);
});

test("findAcquiredSceneGraph finds the graph of a site, on any street, until its release", () => {
	const sceneGraph = acquireSceneGraph(createLayout());
	expect(findAcquiredSceneGraph(createLayout({ seed: 5 }))?.scene.id).toBe(sceneGraph.scene.id);
	expect(findAcquiredSceneGraph(createLayout({ rain: true }))).toBeUndefined();

	releaseSceneGraph(sceneGraph);
	expect(findAcquiredSceneGraph(createLayout())).toBeUndefined();
});

test("a scene graph in use is not handed out again", () => {
	acquireAndRelease(createLayout());
	const { scene } = acquireSceneGraph(createLayout());
	expect(acquireSceneGraph(createLayout()).scene.id).not.toBe(scene.id);
});
