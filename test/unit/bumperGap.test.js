import { PerspectiveCamera } from "three";
import { describeStep } from "../../captions/stepCaptions";
import { getLayerMask } from "../../scene/renderLayers";
import { createWorld } from "../../scene/world";
import { getCarBody } from "../../simulation/body";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { advancePose } from "../../simulation/kinematics";
import { observeBumperGap, UNLIT_GAP_M } from "../../simulation/routines/bumperGap";
import { getCueDistanceM } from "../../simulation/routines/cues";
import { createLayoutSpace } from "../../simulation/routines/layoutSpace";
import { runTask } from "../../simulation/search";
import { GEAR_DIRECTIONS } from "../../simulation/vehicle";
import { createSampleLesson } from "./support/cases";
import { createFormat } from "./support/format";

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed);

/** Returns the observation, and the `pose`, where a car that goes straight at `headingRad` reaches `gapM`. */
const observeStraight = (layout, { direction, headingRad, gapM }) => {
	const space = createLayoutSpace(layout);
	const cue = { cueType: "gap", targetId: direction > 0 ? "front" : "rear", gapM };
	const startPose = { ...layout.targetPose, headingRad };
	const distanceM = getCueDistanceM(space, cue, startPose, {
		steerRad: 0,
		distanceM: 2 * direction,
	});
	const pose = advancePose(startPose, 0, distanceM, layout.vehicle.wheelbaseM);
	return { pose, ...observeBumperGap(space, cue, pose, direction) };
};

const listGapSteps = (scenario) =>
	createSampleLesson(scenario).plan.steps.filter(({ cue }) => cue.cueType === "gap");

test("the rim of a headlight's spot is lower at a smaller gapM, and is equally high on every car in front", () => {
	const layouts = SEEDS.map((seed) => createSampleLesson({ seed }).layout);
	const listRimHeightsM = (gapM) =>
		layouts.map(
			(layout) =>
				observeStraight(layout, { direction: 1, headingRad: 0.1, gapM }).lightSubject.point.z,
		);
	const [nearHeightsM, farHeightsM] = [0.1, 0.3].map(listRimHeightsM);

	expect(Math.max(...nearHeightsM) - Math.min(...nearHeightsM)).toBeLessThan(0.01);
	expect(Math.min(...farHeightsM) - Math.max(...nearHeightsM)).toBeGreaterThan(0.08);
});

test.each([
	[0.25, "mirrorL"],
	[0, undefined],
])(
	"at headingRad %s, the light on an equally wide car behind shows in %s",
	(headingRad, expectedGaze) => {
		const { lightSubject } = observeStraight(createSampleLesson().layout, {
			direction: -1,
			headingRad,
			gapM: 0.1,
		});

		expect(lightSubject?.gaze).toBe(expectedGaze);
	},
);

test("without an aid, each stop at a bumper in a very tight spot names the light and has its featurePoint at that bumper", () => {
	const scenario = { spotSize: "veryTight", aid: "none" };
	const { layout } = createSampleLesson(scenario);
	const { frontX, rearX } = getCarBody(layout.vehicle);
	const steps = listGapSteps(scenario);

	expect(steps.map(({ gaze }) => gaze)).toEqual(["mirrorL", "windshield", "mirrorL", "windshield"]);
	for (const step of steps) {
		const { x } = toLocalPoint(step.triggerPose, step.cue.featurePoint);
		expect(describeStep(step, layout, createFormat("en")).caption).toMatch(
			/your light on the car (behind shrinks to a bright strip beside your car|in front shrinks to a small, bright spot). That leaves a hand's width.$/,
		);
		expect(Math.max(x - frontX, rearX - x)).toBeLessThan(0.25);
	}
});

test.each([
	["pullOut-right", "none", /whole side clears/],
	["pullOut-right", "cones", /whole side clears/],
	["parallel-right-three", "none", /last arc/],
])(
	"in %s beside %s, no step that a gap ends is explained with %s",
	(maneuverId, obstacle, pattern) => {
		const scenario = { maneuverId, obstacle, spotSize: "veryTight" };
		const { layout } = createSampleLesson(scenario);
		const explanations = listGapSteps(scenario).map(
			(step) => describeStep(step, layout, createFormat("en")).explanation,
		);

		expect(explanations.length).toBeGreaterThan(0);
		expect(explanations.join()).not.toMatch(pattern);
	},
);

test("with a camera, the gap behind is read on it and only the gap ahead from the light", () => {
	const steps = listGapSteps({ spotSize: "tight", aid: "camera" });

	expect(steps.map(({ gaze, cue }) => [gaze, Boolean(cue.isLit)])).toEqual([
		["camera", false],
		["windshield", true],
	]);
});

test.each(["roomy", "medium", "tight", "veryTight"])(
	"pulling out of a %s spot comes nearer than UNLIT_GAP_M only by the light",
	(spotSize) => {
		const steps = listGapSteps({ maneuverId: "pullOut-right", spotSize, aid: "none" });

		expect(steps.length).toBeGreaterThan(0);
		expect(steps.filter(({ cue }) => !cue.isLit && cue.gapM < UNLIT_GAP_M)).toEqual([]);
	},
);

test("the lamp spots are drawn only near a bumper, with at most 2,000 triangles", () => {
	const scenario = { spotSize: "tight", aid: "none" };
	const { layout, plan } = createSampleLesson(scenario);
	const world = runTask(createWorld(layout));
	const mesh = world.group.getObjectByName("lampSpots");
	const isDrawn = (renderPose, gear) => {
		world.update({ timeS: 0, renderPose, gear, actors: [] });
		const camera = new PerspectiveCamera();
		camera.layers.mask = getLayerMask("world", "overhead");
		camera.lookAt(GEAR_DIRECTIONS[gear], 0, 0);
		camera.updateMatrixWorld();
		world.setCamera(camera);
		return mesh.visible;
	};

	expect(isDrawn(plan.startPose, "drive")).toBe(false);
	expect(listGapSteps(scenario).map(({ triggerPose, gear }) => isDrawn(triggerPose, gear))).toEqual(
		[true, true],
	);
	expect(mesh.geometry.index.count / 3).toBeGreaterThan(100);
	expect(mesh.geometry.index.count / 3).toBeLessThanOrEqual(2000);
});
