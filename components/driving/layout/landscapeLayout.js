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
	getInsetsWidth,
	getInteriorMirrorFrame,
	MAX_CAPTION_WIDTH,
	MIN_MAIN_HEIGHT,
} from "./sharedFrames";

const STATUS_HEIGHT = 24;
const STATUS_WIDTH = 156;
const GEAR_INDICATOR_HEIGHT = 32;
const MIN_INSET_HEIGHT = 64;
const MIN_CAPTION_HEIGHT = 56;

/** Returns the columns in the two bottom corners. The Demo's wheel is only an indicator. */
const getColumnFrames = ({ area, gap, isDemo, minWheelX }) => {
	const bottom = getBottom(area);
	const controlSize = Math.min(210, 0.38 * area.height, 0.25 * area.width);
	const columnSize = Math.max(BUTTON_GROUP_LENGTH, controlSize);
	const wheelSize = isDemo ? 0.75 * controlSize : controlSize;
	const rowHeight = isDemo ? GEAR_INDICATOR_HEIGHT : MIN_TOUCH_SIZE;
	const wheelRow = createRectangle(
		isDemo ? area.x : Math.max(area.x, minWheelX - (columnSize - wheelSize) / 2),
		bottom - rowHeight,
		isDemo ? wheelSize : columnSize,
		rowHeight,
	);
	const rightWidth = Math.min(1.25 * columnSize, 0.22 * area.width);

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

/** Returns the insets in `insetNames` as a row in `slot`, against the window's edge on `side`. */
const getSlotFrames = (insetNames, slot, side, gap) => {
	const maxHeight = (slot.width - (insetNames.length - 1) * gap) / getInsetsWidth(insetNames, 1, 0);
	const height = Math.min(slot.height, maxHeight);
	const right =
		side === "right" ? getRight(slot) : slot.x + getInsetsWidth(insetNames, height, gap) - gap;
	return getInsetFrames(insetNames, { right, top: slot.y, height, gap });
};

/**
 * The street fills the window, with a column of mirror, insets and controls under each thumb.
 * Nothing reaches out of a column, where it would hide the parked cars.
 */
export const getLandscapeLayout = (options) => {
	const { area, gap, mirrorAspects, insetNames, hasCaption, captionHeight } = options;
	const bottom = getBottom(area);
	const columns = getColumnFrames(options);
	const { wheel, wheelRow, rightColumn } = columns;
	// The left column has less room, so it takes only what does not fit beside the camera.
	const hasLeftInset = insetNames.includes("camera") && insetNames.includes("topDown");
	const rightInsetNames = insetNames.filter((name) => !hasLeftInset || name !== "topDown");

	const controlsTop = Math.min(hasLeftInset ? wheel.y : Infinity, rightColumn.y);
	const mirrorRow = {
		...area,
		height: Math.min(
			200,
			0.32 * area.height,
			controlsTop - area.y - MIN_INSET_HEIGHT - 2 * gap,
			wheel.y - area.y - STATUS_HEIGHT - 2 * gap,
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
	// An interior mirror that is taller than the bar leaves room for the status beside it.
	const interiorMargin = Math.max(
		buttonsWidth,
		Math.min(STATUS_WIDTH + gap, (bar.width - bar.height * mirrorAspects.interior) / 2),
	);
	const interior = getInteriorMirrorFrame(
		mirrorRow,
		bar.x + interiorMargin,
		getRight(bar) - interiorMargin,
		mirrorAspects.interior,
	);

	const insetTop = getBottom(mirrorR) + gap;
	const status = hasLeftInset
		? createRectangle(bar.x, getBottom(bar) + BUTTON_GAP, STATUS_WIDTH, STATUS_HEIGHT)
		: createRectangle(area.x, insetTop, Math.max(STATUS_WIDTH, mirrorL.width), STATUS_HEIGHT);
	const leftEdge = Math.max(getRight(hasLeftInset ? mirrorL : status), getRight(wheelRow));
	const rightEdge = Math.min(mirrorR.x, rightColumn.x);
	const leftSlot = createRectangleFromEdges(area.x, insetTop, getRight(mirrorL), wheel.y - gap);
	const rightSlot = createRectangleFromEdges(
		rightEdge,
		insetTop,
		getRight(area),
		rightColumn.y - gap,
	);
	const insetFrames = {
		...(hasLeftInset && getSlotFrames(["topDown"], leftSlot, "left", gap)),
		...getSlotFrames(rightInsetNames, rightSlot, "right", gap),
	};

	const mainTop =
		Math.max(getBottom(hasLeftInset ? status : bar), getBottom(interior)) + BUTTON_GAP;
	const upperFrameBottoms = [status, mirrorL, mirrorR, ...Object.values(insetFrames)]
		.filter((frame) => getRight(frame) > getRight(wheelRow) + gap && frame.x < rightColumn.x - gap)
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
			main: createRectangleFromEdges(leftEdge + gap, mainTop, rightEdge - gap, mainBottom),
			...insetFrames,
			...(hasCaption && { caption: limitWidth(caption, MAX_CAPTION_WIDTH) }),
			...getControlFrames(columns, options),
		},
	};
};
