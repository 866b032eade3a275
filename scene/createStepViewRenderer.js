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
 * `poses` into the rectangle of `viewports` with the same index.
 */
export const createStepViewRenderer = (renderer, layout) => {
	const { sceneGraph, passes, mirrors, insets, dispose } = createRenderPipeline(renderer, layout);
	const headAimer = createHeadAimer(sceneGraph.driverView, GLASS_FRACTION);

	const drawFrame = (
		{ step, poses, viewports, backgroundColor, isHighlightHidden },
		canvasSize,
	) => {
		const { gaze } = step;
		const pixelsPerPoint = SUPERSAMPLING_FACTOR * getPixelsPerPoint(renderer, canvasSize);
		const [renderView] = insets.arrangeViews(
			viewports.map((inset) =>
				createRenderView(gaze === "camera" ? "camera" : "seat", inset, { inset, pixelsPerPoint }),
			),
			canvasSize,
		);
		const glassWidthsPt = MIRROR_GAZES.includes(gaze)
			? { [gaze]: headAimer.getGlassWidthPt(gaze, renderView) }
			: {};
		mirrors.arrangeViews({ insets: {}, glassWidthsPt, pixelsPerPoint, canvasSize });

		// With one head pose, the cabin is the same in every view and only the street differs.
		const viewState = {
			head: createHeadPose(),
			step,
			isPathVisible: false,
			isMirrorTiltEnabled: layout.seat.isCurbMirrorTilted,
		};
		headAimer.aimAtAlignment(viewState.head, step, poses[0], renderView);

		poses.forEach((pose, index) => {
			const state = createStillState(pose, step);
			sceneGraph.update(state, viewState);
			sceneGraph.cue.mesh.visible &&= !isHighlightHidden;
			mirrors.drawViews(state, viewState);
			insets.drawView(index, state, viewState);
		});
		passes.drawInsets(backgroundColor);
	};

	return { drawFrame, dispose };
};
