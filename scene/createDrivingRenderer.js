import { MIRROR_GAZES } from "../simulation/body";
import { createHeadAimer } from "./cameras/createHeadAimer";
import { createHeadTurner } from "./cameras/createHeadTurner";
import { getPlanRegion } from "./cameras/overheadCameras";
import { createRenderPipeline } from "./passes/createRenderPipeline";
import { createResolutionGovernor } from "./passes/createResolutionGovernor";
import { createPicture, getPixelsPerPoint, SUPERSAMPLING_FACTOR } from "./passes/pictures";

/** The share of the uncovered picture that a mirror or a window fills at a reference point. */
const GLASS_FRACTION = 0.75;

const getMagnifiedGaze = ({ mainView, headTarget, gaze, step }) => {
	if (mainView !== "seat" || headTarget === "free") return null;
	const targetGaze = headTarget === "step" ? step.gaze : gaze;
	return MIRROR_GAZES.includes(targetGaze) ? targetGaze : null;
};

/** Returns the renderer of the Simulator's and the Demo's frames for `lesson`. */
export const createDrivingRenderer = (renderer, { layout, plan }, isMotionReduced) => {
	const { sceneGraph, passes, mirrors, insets, dispose } = createRenderPipeline(renderer, layout);
	const headAimer = createHeadAimer(sceneGraph.driverView, GLASS_FRACTION);
	const turnHead = createHeadTurner(sceneGraph.driverView, headAimer, isMotionReduced);
	const governor = createResolutionGovernor();
	const planRegion = getPlanRegion(layout, plan);
	const isRainAnimated = layout.scenario.rain && !isMotionReduced;

	/** The values that the pictures' sizes and positions depend on. */
	const parameters = { resolutionScale: 1 };
	let isArrangementStale = true;
	let mainPicture;
	let seatPicture;

	const setParameter = (name, value) => {
		isArrangementStale ||= parameters[name] !== value;
		parameters[name] = value;
	};

	const arrangePictures = () => {
		const { canvasSize, viewports, mainView, magnifiedGaze: gaze, isReversing } = parameters;
		const pixelsPerPoint = parameters.resolutionScale * getPixelsPerPoint(renderer, canvasSize);
		const insetPictures = [
			[mainView === "seat" ? "topDown" : "seat", viewports.topDown],
			["camera", isReversing && viewports.camera],
			["view360", viewports.view360],
		]
			.filter(([, inset]) => inset)
			.map(([name, inset]) => createPicture(name, inset, { inset, pixelsPerPoint, planRegion }));
		const mainOptions = { focus: viewports.main, hasInsets: true, planRegion };
		mainPicture = createPicture(mainView, canvasSize, mainOptions);
		seatPicture = insetPictures.find(({ name }) => name === "seat") ?? mainPicture;

		const glassWidthsPt = gaze ? { [gaze]: headAimer.getGlassWidthPt(gaze, seatPicture) } : {};
		mirrors.arrangePictures({ insets: viewports, glassWidthsPt, pixelsPerPoint, canvasSize });
		insets.arrangePictures(insetPictures, canvasSize);
		isArrangementStale = false;
	};

	/** Advances `simulation` by `deltaS` and draws it. Returns true while anything still moves. */
	const drawFrame = (simulation, viewState, viewports, canvasSize, deltaS) => {
		const { state } = simulation;
		if (!viewState.isPaused) simulation.advance(deltaS);

		setParameter("canvasSize", canvasSize);
		setParameter("viewports", viewports);
		setParameter("mainView", viewState.mainView);
		setParameter("magnifiedGaze", getMagnifiedGaze(viewState));
		setParameter("isReversing", state.gear === "reverse");
		if (isArrangementStale) arrangePictures();

		const isHeadTurning = turnHead(viewState, state.renderPose, seatPicture, deltaS);
		const isAnimating =
			isHeadTurning || (!viewState.isPaused && (isRainAnimated || !simulation.isIdle()));

		governor.recordFrame(deltaS);
		// The last frame stays on the screen, so its mirrors are supersampled whatever it costs.
		setParameter("resolutionScale", isAnimating ? governor.getScale() : SUPERSAMPLING_FACTOR);
		if (isArrangementStale) arrangePictures();

		sceneGraph.update(state, viewState);
		mirrors.drawPictures(state, viewState);
		insets.drawPictures(state, viewState);
		passes.clearTarget(null);
		passes.drawPicture(mainPicture, state, viewState);
		return isAnimating;
	};

	return { drawFrame, dispose };
};
