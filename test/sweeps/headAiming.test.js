import { PerspectiveCamera, Vector3 } from "three";
import { getBottom } from "../../components/driving/layout/rectangles";
import { createHeadAimer } from "../../scene/cameras/createHeadAimer";
import { createHeadTurner } from "../../scene/cameras/createHeadTurner";
import { getDriverViewWithTilt, isMirrorTilted } from "../../scene/cameras/mirrorTilt";
import { aimSeatCamera } from "../../scene/cameras/perspectiveCameras";
import { createSceneView } from "../../scene/createSceneView";
import { MIRROR_GAZES } from "../../simulation/body";
import { getWindowMiddle } from "../../simulation/body/parts";
import { toLocalPoint } from "../../simulation/geometry/frames";
import { sampleSegments } from "../../simulation/kinematics";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import {
	getSampleRenderView,
	getSampleScreenLayout,
	LANDSCAPE,
	PORTRAIT,
} from "../unit/support/screenLayout";

const ORIGIN = { x: 0, y: 0, headingRad: 0 };

/**
 * Aims the head for the first frame after `directView(view)`. Returns a function that projects a
 * car-frame point to `{ x, y, offset }`, which are ±1 at the edges of the uncovered view.
 */
const aimHead = (lesson, windowSize, state, directView, isGuided = true) => {
	const renderView = getSampleRenderView(lesson, windowSize, isGuided);
	const { focus } = renderView;
	const driverView = getDriverViewWithTilt(lesson.layout, false);
	const view = createSceneView();
	directView(view);
	createHeadTurner(driverView, createHeadAimer(driverView, 0.75), false)(
		view.state,
		state,
		renderView,
		1 / 60,
	);

	const camera = new PerspectiveCamera();
	aimSeatCamera(camera, view.state.head, renderView);
	camera.updateMatrixWorld();
	return (point) => {
		const projected = new Vector3().copy(point).project(camera);
		const x = ((1 + projected.x) * renderView.width - 2 * focus.x) / focus.width - 1;
		const y = ((1 - projected.y) * renderView.height - 2 * focus.y) / focus.height - 1;
		return { x, y, offset: projected.z > 1 ? Infinity : Math.max(Math.abs(x), Math.abs(y)) };
	};
};

const isCueInWindow = ({ gaze, cue }) =>
	cue.featurePoint && ![...MIRROR_GAZES, "camera"].includes(gaze);

describe.each([PORTRAIT, LANDSCAPE])("the head at $width x $height", (windowSize) => {
	const lesson = createSampleLesson({ aid: "view360" });

	test("starts a forward step with the street and the feature in view", () => {
		const cue = { featurePoint: { x: 9, y: -2, z: 0.6 } };
		const step = { gear: "drive", gaze: "sideWindowR", cue, triggerPose: { ...ORIGIN, x: 7.5 } };
		const project = aimHead(lesson, windowSize, { renderPose: ORIGIN }, (view) =>
			view.showStep(step),
		);

		expect(project({ x: 30, y: 0, z: 0 }).offset).toBeLessThan(0.6);
		expect(project(cue.featurePoint).offset).toBeLessThan(0.6);
	});

	test.each(MANEUVER_IDS)("keeps the feature in view along every step of %s", (maneuverId) => {
		const stepLesson = createSampleLesson({ maneuverId });
		const { wheelbaseM } = stepLesson.layout.vehicle;
		const offsets = stepLesson.plan.steps.filter(isCueInWindow).flatMap((step) =>
			sampleSegments(step.startPose, step.segments, wheelbaseM, 0.5).map((renderPose) => {
				const project = aimHead(stepLesson, windowSize, { renderPose }, (view) =>
					view.showStep(step),
				);
				return project(toLocalPoint(renderPose, step.cue.featurePoint)).offset;
			}),
		);
		expect(Math.max(...offsets)).toBeLessThan(0.65);
	});

	test.each([
		[-6, 2],
		[1, 3],
		[-3, -1],
		[6, -2],
	])("centers a road user at x = %d, y = %d", (x, y) => {
		const actors = [
			{ actorType: "pedestrian", x: 20, y: 0 },
			{ actorType: "cyclist", x, y },
		];
		const project = aimHead(lesson, windowSize, { renderPose: ORIGIN, actors }, (view) =>
			view.lookAtActor("cyclist"),
		);
		expect(project({ x, y, z: 1 }).offset).toBeCloseTo(0);
	});

	test.each([true, false])(
		"fills 0.4 of the height with the far side window (Guided: %s)",
		(isGuided) => {
			const { body, eye } = getDriverViewWithTilt(lesson.layout, false);
			const project = aimHead(
				lesson,
				windowSize,
				{},
				(view) => view.lookAtGaze("sideWindowR"),
				isGuided,
			);
			const [bottom, top] = [0, 0.4].map((heightM) =>
				project({ x: eye.x, y: -body.cabinHalfWidthM, z: body.beltZ + heightM }),
			);
			expect((bottom.y - top.y) / 2).toBeGreaterThan(0.4);
		},
	);

	test.each([
		["shoulderR", "rearDoorR"],
		["rearWindow", "rearWindow"],
	])("fills 0.35 of the height with the window of the %s glance", (gaze, windowName) => {
		const { body } = getDriverViewWithTilt(lesson.layout, false);
		const glass = body.windows[windowName];
		const project = aimHead(lesson, windowSize, {}, (view) => view.glanceAt(gaze), false);
		const [bottom, top] = [glass.bottom, glass.top].map(({ z }) =>
			project(getWindowMiddle(glass, z)),
		);

		expect((bottom.y - top.y) / 2).toBeGreaterThan(0.35);
		expect(Math.max(bottom.offset, top.offset)).toBeLessThan(1);
	});
});

test.each([PORTRAIT, LANDSCAPE, { width: 568, height: 320 }])(
	"the head comes to rest after a turn at $width x $height",
	(windowSize) => {
		const lesson = createSampleLesson({ aid: "view360" });
		const driverView = getDriverViewWithTilt(lesson.layout, false);
		const turnHead = createHeadTurner(driverView, createHeadAimer(driverView, 0.75), false);
		const renderView = getSampleRenderView(lesson, windowSize, true);
		const view = createSceneView();

		for (const gaze of ["mirrorR", "shoulderR", "windshield"]) {
			view.lookAtGaze(gaze);
			const results = Array.from({ length: 120 }, () =>
				turnHead(view.state, {}, renderView, 1 / 60),
			);
			expect(results.at(-1)).toBe(false);
		}
	},
);

test.each([
	[8, 1, 0],
	[8, -2, 0],
	[6, -3, 0.6],
	[30, -26, 1.2],
])("no landscape inset covers the cabin's mirror beside a cue at (%d, %d, %d)", (x, y, z) => {
	const lesson = createSampleLesson({ aid: "view360" });
	const { frames } = getSampleScreenLayout(lesson, LANDSCAPE, true);
	const { corners } = getDriverViewWithTilt(lesson.layout, false).mirrors.interior;
	const cue = { featurePoint: { x, y, z } };
	const step = { gear: "drive", gaze: "windshield", cue, triggerPose: ORIGIN };
	const project = aimHead(lesson, LANDSCAPE, { renderPose: ORIGIN }, (view) => view.showStep(step));

	for (const corner of Object.values(corners).map(project)) {
		expect(Math.abs(corner.x)).toBeLessThan(1);
		expect(frames.main.y + (frames.main.height * (1 + corner.y)) / 2).toBeGreaterThan(
			getBottom(frames.interior),
		);
	}
	expect(project(cue.featurePoint).offset).toBeLessThan(0.65);
});

describe.each([
	LANDSCAPE,
	{ width: 740, height: 360 },
	{ width: 667, height: 375 },
	{ width: 568, height: 320 },
])("no inset covers the cabin's mirror at $width x $height", (windowSize) => {
	const expectUncoveredMirror = ({ layout }, project) => {
		const { corners } = getDriverViewWithTilt(layout, false).mirrors.interior;
		for (const corner of Object.values(corners)) expect(project(corner).offset).toBeLessThan(1);
	};

	describe.each(["left", "right"])("with wheelSide %s", (wheelSide) => {
		test.each([true, false])("looking ahead (Guided: %s)", (isGuided) => {
			const lesson = createSampleLesson({ aid: "view360" }, { wheelSide });
			const project = aimHead(lesson, windowSize, {}, (view) => view.lookAhead(), isGuided);
			expectUncoveredMirror(lesson, project);
		});

		test.each(["parallel-left-three", "parallel-right-three"])(
			"at the start of %s",
			(maneuverId) => {
				const lesson = createSampleLesson({ maneuverId, aid: "view360" }, { wheelSide });
				const [step] = lesson.plan.steps;
				const state = { renderPose: step.startPose };
				const project = aimHead(lesson, windowSize, state, (view) => view.showStep(step));

				expectUncoveredMirror(lesson, project);
				expect(project(toLocalPoint(step.startPose, step.cue.featurePoint)).offset).toBeLessThan(
					0.85,
				);
			},
		);
	});
});

test.each([
	["neutral", { gaze: "mirrorR", gear: "reverse" }, true],
	["drive", { gaze: "mirrorR", gear: "drive" }, false],
	["reverse", { gaze: "mirrorL", gear: "reverse" }, false],
])("isMirrorTilted with the setting off, in %s at step %j, is %s", (gear, step, expected) => {
	expect(isMirrorTilted("mirrorR", gear, { step, isMirrorTiltEnabled: false })).toBe(expected);
});

test.each([true, false])(
	"getDriverViewWithTilt ignores a seat setting of %s",
	(isCurbMirrorTilted) => {
		const { layout } = createSampleLesson({}, { isCurbMirrorTilted });
		const getNormalZ = (isTilted) =>
			getDriverViewWithTilt(layout, isTilted).mirrors.mirrorR.normal.z;
		expect(getNormalZ(true)).toBeLessThan(getNormalZ(false));
	},
);
