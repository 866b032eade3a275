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
const MIN_STATUS_WIDTH = 152;
const GEAR_INDICATOR_HEIGHT = 32;
const MIN_INSET_HEIGHT = 56;
const MIN_CAPTION_HEIGHT = 56;

/** Returns the columns in the two bottom corners. The Demo's wheel is only an indicator. */
const getColumnFrames = ({ area, gap, isDemo }) => {
	const bottom = getBottom(area);
	const controlSize = Math.min(210, 0.41 * area.height, 0.25 * area.width);
	const columnSize = Math.max(BUTTON_GROUP_LENGTH, controlSize);
	const wheelSize = isDemo ? 0.75 * controlSize : controlSize;
	const rowHeight = isDemo ? GEAR_INDICATOR_HEIGHT : MIN_TOUCH_SIZE;
	const wheelRow = createRectangle(
		area.x,
		bottom - rowHeight,
		isDemo ? wheelSize : columnSize,
		rowHeight,
	);
	const rightWidth = Math.min(columnSize + gap, 0.22 * area.width);

	return {
		wheel: {
			...limitWidth(wheelRow, wheelSize),
			y: wheelRow.y - BUTTON_GAP - wheelSize,
			height: wheelSize,
		},
		wheelRow,
		rightColumn: createRectangle(
			getRight(area) - rightWidth,
			bottom - columnSize,
			rightWidth,
			columnSize,
		),
	};
};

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
	const columns = getColumnFrames(options);
	const { wheel, wheelRow, rightColumn } = columns;

	const mirrorRow = {
		...area,
		height: Math.min(
			200,
			0.32 * area.height,
			wheel.y - area.y - STATUS_HEIGHT - 2 * gap,
			rightColumn.y - area.y - MIN_INSET_HEIGHT - 2 * gap,
		),
	};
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
		Math.max(MIN_STATUS_WIDTH, wheelRow.width, mirrorL.width),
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
	const upperFrameBottoms = [status, mirrorR, ...Object.values(insetFrames)]
		.filter(({ x }) => x < rightColumn.x - gap)
		.map(getBottom);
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
		controlPanelTop: options.windowHeight,
		frames: {
			...buttons,
			status,
			mirrorL,
			interior,
			mirrorR,
			main: createRectangleFromEdges(getRight(status) + gap, mainTop, mainRight, mainBottom),
			...insetFrames,
			...(hasCaption && { caption: limitWidth(caption, MAX_CAPTION_WIDTH) }),
			...getControlFrames(columns, options),
		},
	};
};
