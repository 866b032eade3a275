import { MIN_TOUCH_SIZE } from "../../../theme/metrics";
import {
	createRectangle,
	createRectangleFromEdges,
	getBottom,
	getRight,
	limitWidth,
} from "./rectangles";
import {
	BUTTON_GAP,
	BUTTON_GROUP_LENGTH,
	getBarButtonFrames,
	getDoorMirrorFrames,
	getInsetFrames,
	getInteriorMirrorFrame,
	MAX_CAPTION_WIDTH,
	MIN_MAIN_HEIGHT,
} from "./sharedFrames";

const STATUS_HEIGHT = 28;
const MIN_CAPTION_HEIGHT = 56;

/** Returns the controls of the two thumbs; the Demo puts its own in the same positions. */
const getControlFrames = ({ wheel, wheelRow, rightColumn }, { gap, isCompact, isDemo }) => {
	if (isDemo) return { wheel, gearSelector: wheelRow, playback: rightColumn };
	const gearSelector = { ...rightColumn, width: isCompact ? 46 : 54 };
	const throttleLeft = getRight(gearSelector) + gap;
	const throttle = { ...rightColumn, x: throttleLeft, width: getRight(rightColumn) - throttleLeft };
	return { wheel, wheelButtons: wheelRow, gearSelector, throttle };
};

/** The street fills the window, with a column of mirror and controls under each thumb. */
export const getLandscapeLayout = (options) => {
	const { area, gap, mirrorAspects, insetNames, hasCaption, captionHeight } = options;
	const bottom = getBottom(area);
	const wheelSize = Math.min(210, 0.41 * area.height, 0.25 * area.width);
	const columnSize = Math.max(BUTTON_GROUP_LENGTH, wheelSize);
	const wheelRow = createRectangle(area.x, bottom - MIN_TOUCH_SIZE, columnSize, MIN_TOUCH_SIZE);
	const wheel = {
		...limitWidth(wheelRow, wheelSize),
		y: wheelRow.y - BUTTON_GAP - wheelSize,
		height: wheelSize,
	};
	const rightColumn = createRectangleFromEdges(
		getRight(area) - Math.min(columnSize + gap, 0.22 * area.width),
		bottom - columnSize,
		getRight(area),
		bottom,
	);

	const mirrorRow = { ...area, height: Math.min(200, wheel.y - area.y - STATUS_HEIGHT - 2 * gap) };
	const { mirrorL, mirrorR } = getDoorMirrorFrames(mirrorRow, 0.39 * area.width, mirrorAspects);
	const bar = createRectangleFromEdges(
		getRight(mirrorL) + gap,
		area.y,
		mirrorR.x - gap,
		area.y + MIN_TOUCH_SIZE,
	);
	const buttons = getBarButtonFrames(bar, options);
	const buttonsWidth = getRight(buttons.lookButton) + gap - bar.x;
	const interior = getInteriorMirrorFrame(
		mirrorRow,
		bar.x + buttonsWidth,
		getRight(bar) - buttonsWidth,
		mirrorAspects.interior,
	);
	const status = createRectangle(
		area.x,
		getBottom(mirrorL) + gap,
		Math.max(columnSize, mirrorL.width),
		STATUS_HEIGHT,
	);

	const insetTop = Math.max(getBottom(mirrorR), getBottom(interior)) + gap;
	const insetFrames = getInsetFrames(insetNames, {
		right: getRight(area),
		top: insetTop,
		height: Math.min(rightColumn.y - gap - insetTop, 0.115 * area.width),
		gap,
	});

	const mainTop = Math.max(getBottom(bar), getBottom(interior)) + gap;
	const mainRight =
		Math.min(...[mirrorR, rightColumn, ...Object.values(insetFrames)].map(({ x }) => x)) - gap;
	const upperFrameBottoms = [status, mirrorR, ...Object.values(insetFrames)].map(getBottom);
	const maxCaptionHeight = bottom - Math.max(mainTop + MIN_MAIN_HEIGHT, ...upperFrameBottoms) - gap;
	const captionTop =
		bottom - Math.max(MIN_CAPTION_HEIGHT, Math.min(maxCaptionHeight, captionHeight));
	const caption = createRectangleFromEdges(
		getRight(wheelRow) + gap,
		captionTop,
		rightColumn.x - gap,
		bottom,
	);
	const mainBottom = hasCaption ? captionTop - gap : bottom;

	return {
		sceneHeight: options.windowHeight,
		deckTop: options.windowHeight,
		frames: {
			...buttons,
			status,
			mirrorL,
			interior,
			mirrorR,
			main: createRectangleFromEdges(getRight(status) + gap, mainTop, mainRight, mainBottom),
			...insetFrames,
			...(hasCaption && { caption: limitWidth(caption, MAX_CAPTION_WIDTH) }),
			...getControlFrames({ wheel, wheelRow, rightColumn }, options),
		},
	};
};
