import { Color } from "three";
import { MIRROR_GAZES } from "../simulation/body";
import { DRIVING_PALETTE } from "../theme/driving";
import { createHeadAimer } from "./cameras/createHeadAimer";
import { createHeadTurner } from "./cameras/createHeadTurner";
import { getPlanRegion } from "./cameras/overheadCameras";
import { createRenderPipeline } from "./passes/createRenderPipeline";
import { createResolutionGovernor } from "./passes/createResolutionGovernor";
import { createRenderView, getPixelsPerPoint, SUPERSAMPLING_FACTOR } from "./passes/renderViews";

/** The fraction of the uncovered view that a mirror or a window fills at a reference point. */
const GLASS_FRACTION = 0.75;

const getMagnifiedGaze = ({ mainViewName, headTarget, gaze, step }) => {
	if (mainViewName !== "seat" || headTarget === "free" || headTarget === "actor") return null;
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
	const backgroundColor = new Color(DRIVING_PALETTE.pageBackground);

	/** The values that the views' sizes and positions depend on. */
	const parameters = { resolutionScale: 1 };
	let isArrangementStale = true;
	let mainView;
	let seatView;

	const setParameter = (name, value) => {
		isArrangementStale ||= parameters[name] !== value;
		parameters[name] = value;
	};

	const arrangeViews = () => {
		const { canvasSize, viewports, mainViewName, magnifiedGaze: gaze, isReversing } = parameters;
		const pixelsPerPoint = parameters.resolutionScale * getPixelsPerPoint(renderer, canvasSize);
		const insetsByName = {
			topDown: viewports.topDown,
			camera: isReversing && viewports.camera,
			view360: viewports.view360,
		};
		// The seat view takes the inset of the main view. The camera is flipped and has a fixed field
		// of view, so it stays in the atlas when it is enlarged.
		const insetViews = Object.entries({
			...insetsByName,
			seat: insetsByName[mainViewName],
			[mainViewName]: mainViewName === "camera" && viewports.enlargedCamera,
		})
			.filter(([, inset]) => inset)
			.map(([name, inset]) => createRenderView(name, inset, { inset, pixelsPerPoint, planRegion }));
		const hasSideInsets = viewports.mirrorR?.x >= viewports.main.x + viewports.main.width;
		const mainOptions = { focus: viewports.main, hasInsets: true, hasSideInsets, planRegion };
		mainView = createRenderView(mainViewName, canvasSize, mainOptions);
		seatView = insetViews.find(({ name }) => name === "seat") ?? mainView;

		const glassWidthsPt = gaze ? { [gaze]: headAimer.getGlassWidthPt(gaze, seatView) } : {};
		mirrors.arrangeViews({ insets: viewports, glassWidthsPt, pixelsPerPoint, canvasSize });
		insets.arrangeViews(insetViews, canvasSize);
		isArrangementStale = false;
	};

	/** Advances `simulation` by `deltaS` and draws it. Returns true while anything still moves. */
	const drawFrame = (simulation, viewState, viewports, canvasSize, deltaS) => {
		const { state } = simulation;
		if (!viewState.isPaused) simulation.advance(deltaS);

		setParameter("canvasSize", canvasSize);
		setParameter("viewports", viewports);
		setParameter("mainViewName", viewState.mainViewName);
		setParameter("magnifiedGaze", getMagnifiedGaze(viewState));
		setParameter("isReversing", state.gear === "reverse");
		if (isArrangementStale) arrangeViews();

		const isHeadTurning = turnHead(viewState, state, seatView, deltaS);
		const isAnimating =
			isHeadTurning || (!viewState.isPaused && (isRainAnimated || !simulation.isIdle()));

		governor.recordFrame(deltaS);
		// The last frame stays on the screen, so its mirrors are supersampled whatever it costs.
		setParameter("resolutionScale", isAnimating ? governor.getScale() : SUPERSAMPLING_FACTOR);
		if (isArrangementStale) arrangeViews();

		sceneGraph.update(state, viewState);
		mirrors.drawViews(state, viewState);
		insets.drawViews(state, viewState);
		if (mainView.name === "camera") {
			passes.drawInsets(backgroundColor);
		} else {
			passes.clearTarget(null);
			passes.drawView(mainView, state, viewState);
		}
		return isAnimating;
	};

	return { scene: sceneGraph.scene, drawFrame, dispose };
};
