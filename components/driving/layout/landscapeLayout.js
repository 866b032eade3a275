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
	getMaxInsetHeight,
	MAX_CAPTION_WIDTH,
	MIN_MAIN_HEIGHT,
	SIGNAL_BUTTONS_LENGTH,
	STATUS_HEIGHT,
	TWO_LINE_STATUS_HEIGHT,
	TWO_LINE_STATUS_WIDTH,
} from "./sharedFrames";

const STATUS_WIDTH = 156;
const GEAR_INDICATOR_HEIGHT = 32;
const MIN_INSET_HEIGHT = 64;
const MIN_INTERIOR_HEIGHT = 36;
const MIN_CAPTION_HEIGHT = 56;

/**
 * Returns the columns in the two bottom corners. The signals are left of the wheel, like a stalk. The
 * Demo's wheel is only an indicator.
 */
const getColumnFrames = ({ area, gap, isDemo, minWheelX }) => {
	const bottom = getBottom(area);
	const controlSize = Math.min(210, 0.38 * area.height, 0.25 * area.width);
	const columnSize = Math.max(BUTTON_GROUP_LENGTH, controlSize);
	const wheelSize = isDemo ? 0.75 * controlSize : controlSize;
	const rowHeight = isDemo ? GEAR_INDICATOR_HEIGHT : MIN_TOUCH_SIZE;
	const wheelX = isDemo ? area.x : Math.max(area.x + MIN_TOUCH_SIZE, minWheelX);
	const wheelRow = createRectangle(
		isDemo ? wheelX : wheelX + wheelSize - columnSize,
		bottom - rowHeight,
		isDemo ? wheelSize : columnSize,
		rowHeight,
	);
	const rightWidth = Math.min(1.25 * columnSize, 0.22 * area.width);

	return {
		wheel: createRectangle(wheelX, wheelRow.y - BUTTON_GAP - wheelSize, wheelSize, wheelSize),
		wheelRow,
		rightColumn: createRectangle(
			getRight(area) - rightWidth,
			bottom - columnSize,
			rightWidth,
			columnSize,
		),
	};
};

const getControlFrames = ({ wheel, wheelRow, rightColumn }, { area, gap, isCompact, isDemo }) => {
	if (isDemo) return { wheel, gearSelector: wheelRow, playback: rightColumn };
	const gearSelector = { ...rightColumn, width: isCompact ? 46 : 54 };
	const throttleLeft = getRight(gearSelector) + gap;
	const throttle = { ...rightColumn, x: throttleLeft, width: getRight(rightColumn) - throttleLeft };
	const signalButtons = createRectangle(area.x, wheel.y, MIN_TOUCH_SIZE, SIGNAL_BUTTONS_LENGTH);
	return { wheel, signalButtons, wheelButtons: wheelRow, gearSelector, throttle };
};

/** Returns the insets in `insetNames` as a row in `slot`, against the window's edge on `side`. */
const getSlotFrames = (insetNames, slot, side, gap) => {
	const height = Math.min(slot.height, getMaxInsetHeight(insetNames, slot.width, gap));
	const right =
		side === "right" ? getRight(slot) : slot.x + getInsetsWidth(insetNames, height, gap) - gap;
	return getInsetFrames(insetNames, { right, top: slot.y, height, gap });
};

/** Puts the glances above the wheel, or in `topRow` when an inset has taken that slot. */
const getGlanceFrame = (freeLeftSlot, topRow) =>
	freeLeftSlot
		? createRectangle(
				freeLeftSlot.x,
				getBottom(freeLeftSlot) - MIN_TOUCH_SIZE,
				Math.max(STATUS_WIDTH, freeLeftSlot.width),
				MIN_TOUCH_SIZE,
			)
		: { ...topRow, width: BUTTON_GROUP_LENGTH };

/** Returns the frame in `topRow`, below `interior`, of a status that fits neither the bar nor a column. */
const getRowStatusFrame = (topRow, interior, glanceButtons, gap) => {
	const minX = glanceButtons?.y === topRow.y ? getRight(glanceButtons) + gap : topRow.x;
	const x = Math.max(minX, interior.x + (interior.width - STATUS_WIDTH) / 2);
	return createRectangle(x, topRow.y, Math.min(STATUS_WIDTH, getRight(topRow) - x), STATUS_HEIGHT);
};

/** Returns the buttons of `bar` with the interior mirror between them, and the status if it fits. */
const getBarFrames = (bar, options) => {
	const { area, gap, isDemo, mirrorAspects } = options;
	const buttons = getBarButtonFrames(bar, options);
	const left = getRight(buttons.lookButton) + gap;
	const right = isDemo ? getRight(bar) : buttons.finishButton.x - gap;
	const statusX = right - TWO_LINE_STATUS_WIDTH;
	const hasStatus = statusX - gap - left >= MIN_INTERIOR_HEIGHT * mirrorAspects.interior;
	const interiorRight = hasStatus ? statusX - gap : right;
	const mirrorRow = { ...bar, height: Math.max(2 * bar.height, 0.25 * area.height) };

	return {
		...buttons,
		interior: getInteriorMirrorFrame(mirrorRow, left, interiorRight, mirrorAspects.interior),
		...(hasStatus && { status: { ...bar, x: statusX, width: TWO_LINE_STATUS_WIDTH } }),
	};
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
			wheel.y - area.y - MIN_TOUCH_SIZE - 2 * gap,
		),
	};
	const { mirrorL, mirrorR } = getDoorMirrorFrames(mirrorRow, 0.39 * area.width, mirrorAspects);
	const bar = createRectangleFromEdges(
		getRight(mirrorL) + gap,
		area.y,
		mirrorR.x - gap,
		area.y + MIN_TOUCH_SIZE,
	);
	const barFrames = getBarFrames(bar, options);

	const insetTop = getBottom(mirrorR) + gap;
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

	const rowTop = Math.max(getBottom(bar), getBottom(barFrames.interior)) + BUTTON_GAP;
	const columnRight = Math.max(getRight(mirrorL), getRight(wheelRow), area.x + STATUS_WIDTH);
	const topRow = createRectangleFromEdges(
		hasLeftInset ? bar.x : columnRight + gap,
		rowTop,
		rightEdge - gap,
		rowTop + MIN_TOUCH_SIZE,
	);
	const glanceButtons = !options.isDemo && getGlanceFrame(!hasLeftInset && leftSlot, topRow);
	const statusSlot = options.isDemo
		? !hasLeftInset && { ...leftSlot, width: STATUS_WIDTH, height: STATUS_HEIGHT }
		: rightInsetNames.length === 0 && { ...rightSlot, height: TWO_LINE_STATUS_HEIGHT };
	const slotFrames = {
		...(glanceButtons && { glanceButtons }),
		...(!barFrames.status && {
			status: statusSlot || getRowStatusFrame(topRow, barFrames.interior, glanceButtons, gap),
		}),
	};
	const mainTop = Math.max(
		rowTop,
		...Object.values(slotFrames)
			.filter(({ y }) => y === rowTop)
			.map((frame) => getBottom(frame) + BUTTON_GAP),
	);
	const upperFrameBottoms = [
		...Object.values(slotFrames),
		mirrorL,
		mirrorR,
		...Object.values(insetFrames),
	]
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
			...barFrames,
			...slotFrames,
			mirrorL,
			mirrorR,
			main: createRectangleFromEdges(columnRight + gap, mainTop, rightEdge - gap, mainBottom),
			...insetFrames,
			...(hasCaption && { caption: limitWidth(caption, MAX_CAPTION_WIDTH) }),
			...getControlFrames(columns, options),
		},
	};
};
