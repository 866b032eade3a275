import { getLandscapeLayout } from "./landscapeLayout";
import { getPortraitLayout } from "./portraitLayout";
import { createRectangle, fitAspect, scaleRectangle } from "./rectangles";
import { INSET_ASPECTS, MIN_WHEEL_X } from "./sharedFrames";

/** The smallest safe area that holds each arrangement with full-size touch targets. */
const MIN_PORTRAIT_SIZE = { width: 320, height: 500 };
const MIN_LANDSCAPE_SIZE = { width: 560, height: 296 };

/**
 * Arranges a driving screen. Every length is in points from the top left of the window.
 *
 * `insetNames` is a subset of ["topDown", "sensors", "camera"], and `captionHeight` is the measured
 * height of the caption's text. Returns `frames`, disjoint rectangles inside the safe area, of which
 * `main` is the uncovered part of the 3D view; the `sceneHeight` of that view; and `controlPanelTop`,
 * below which the controls have an opaque background. `enlargedCamera` lies inside `main`. With
 * `isCaptionBrief`, a full caption would hide the street.
 */
export const getScreenLayout = ({ width, height, safeInsets, captionHeight, ...content }) => {
	const safeWidth = width - safeInsets.left - safeInsets.right;
	const safeHeight = height - safeInsets.top - safeInsets.bottom;
	const isLandscape = safeWidth > safeHeight;
	const minSize = isLandscape ? MIN_LANDSCAPE_SIZE : MIN_PORTRAIT_SIZE;
	// A smaller window, such as one half of a split screen, gets a scaled copy of the minimum.
	const scale = Math.min(1, safeWidth / minSize.width, safeHeight / minSize.height);
	const isCompact = (isLandscape ? safeWidth : safeHeight) < 700;
	const gap = isCompact ? 6 : 8;

	const { frames, sceneHeight, controlPanelTop } = (
		isLandscape ? getLandscapeLayout : getPortraitLayout
	)({
		...content,
		area: createRectangle(
			safeInsets.left / scale + gap,
			safeInsets.top / scale + gap,
			safeWidth / scale - 2 * gap,
			safeHeight / scale - 2 * gap,
		),
		minWheelX: MIN_WHEEL_X / scale,
		windowHeight: height / scale,
		captionHeight: captionHeight / scale,
		gap,
		isCompact,
	});

	return {
		isLandscape,
		isCaptionBrief: isLandscape || isCompact,
		sceneHeight: Math.round(sceneHeight * scale),
		controlPanelTop: Math.round(controlPanelTop * scale),
		enlargedCamera: scaleRectangle(fitAspect(frames.main, INSET_ASPECTS.camera), scale),
		frames: Object.fromEntries(
			Object.entries(frames).map(([name, frame]) => [name, scaleRectangle(frame, scale)]),
		),
	};
};
