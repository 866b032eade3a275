import { MIRROR_GAZES } from "../simulation/body";
import { toWheelRad } from "../simulation/vehicle";
import { createHeadAimer } from "./cameras/createHeadAimer";
import { createHeadPose } from "./cameras/headPose";
import { createRenderPipeline } from "./passes/createRenderPipeline";
import { createRenderView, getPixelsPerPoint, SUPERSAMPLING_FACTOR } from "./passes/renderViews";

/** The views are small, so they show less of the cabin than the driving view does. */
const GLASS_FRACTION = 0.88;

const createStillState = (pose, { steerRad, gear }) => ({
	timeS: 0,
	pose,
	renderPose: pose,
	steerRad,
	wheelRad: toWheelRad(steerRad),
	speedMps: 0,
	travelledM: 0,
	gear,
	isBraking: false,
	signal: null,
	actors: [],
	cueIntensity: 0,
});

/**
 * Returns the renderer of the driver's view of the cue of `step`. A frame draws the view from each of
 * `poses` into the rectangle of `viewports` with the same index. `steps` gives each view its own step.
 */
export const createStepViewRenderer = (renderer, layout) => {
	const { sceneGraph, passes, mirrors, insets, dispose } = createRenderPipeline(renderer, layout);
	const headAimer = createHeadAimer(sceneGraph.driverView, GLASS_FRACTION);

	const drawFrame = (
		{ step, poses, steps = poses.map(() => step), viewports, backgroundColor, isHighlightHidden },
		canvasSize,
	) => {
		const pixelsPerPoint = SUPERSAMPLING_FACTOR * getPixelsPerPoint(renderer, canvasSize);
		const renderViews = insets.arrangeViews(
			viewports.map((inset, index) =>
				createRenderView(steps[index].gaze === "camera" ? "camera" : "seat", inset, {
					inset,
					pixelsPerPoint,
				}),
			),
			canvasSize,
		);
		const glassWidthsPt = {};
		steps.forEach(({ gaze }, index) => {
			if (MIRROR_GAZES.includes(gaze))
				glassWidthsPt[gaze] = headAimer.getGlassWidthPt(gaze, renderViews[index]);
		});
		mirrors.arrangeViews({ insets: {}, glassWidthsPt, pixelsPerPoint, canvasSize });

		const viewState = {
			head: createHeadPose(),
			step: null,
			isPathVisible: false,
			isMirrorTiltEnabled: layout.seat.isCurbMirrorTilted,
		};
		poses.forEach((pose, index) => {
			// With one head pose for a step, the cabin is the same in its views and only the street differs.
			if (viewState.step !== steps[index]) {
				viewState.step = steps[index];
				headAimer.aimAtAlignment(viewState.head, viewState.step, pose, renderViews[index]);
			}
			const state = createStillState(pose, viewState.step);
			sceneGraph.update(state, viewState);
			sceneGraph.cue.mesh.visible &&= !isHighlightHidden;
			mirrors.drawViews(state, viewState);
			insets.drawView(index, state, viewState);
		});
		passes.drawInsets(backgroundColor);
	};

	return { drawFrame, dispose };
};
