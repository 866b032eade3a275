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
	TWO_LINE_STATUS_HEIGHT,
	TWO_LINE_STATUS_WIDTH,
} from "./sharedFrames";

const MIN_CAPTION_HEIGHT = 72;
const MAX_GLANCE_BUTTONS_WIDTH = 180;
/** A narrower bar needs smaller gaps and a narrower Finish button to hold the glances. */
const MIN_REGULAR_BAR_WIDTH = 340;
const NARROW_BAR_GAP = 3;
const NARROW_FINISH_WIDTH = 74;

const getWheelFrame = (area, size) => createRectangle(area.x, getBottom(area) - size, size, size);

const getDemoControlFrames = ({ area, gap, isCompact }) => {
	const controlPanel = limitWidth(area, MAX_CAPTION_WIDTH);
	const wheel = getWheelFrame(controlPanel, isCompact ? 96 : 116);
	const gearSelector = { ...wheel, x: getRight(wheel) + gap, width: isCompact ? 26 : 34 };
	const playbackLeft = getRight(gearSelector) + gap;
	return {
		wheel,
		gearSelector,
		playback: createRectangleFromEdges(
			playbackLeft,
			wheel.y,
			getRight(controlPanel),
			getBottom(controlPanel),
		),
	};
};

/** One row: the wheel, its buttons above the gears, and the throttle. */
const getCompactControlFrames = (area, gap) => {
	const freeWidth = area.width - BUTTON_GROUP_LENGTH - 2 * gap;
	const wheel = getWheelFrame(area, Math.min(132, 0.61 * freeWidth, 0.2 * area.height));
	const throttleWidth = Math.min(110, freeWidth - wheel.width);
	const height = Math.max(wheel.height, 2 * MIN_TOUCH_SIZE + gap);
	const top = getBottom(area) - height;
	const throttle = createRectangle(getRight(area) - throttleWidth, top, throttleWidth, height);
	const rowHeight = (height - gap) / 2;
	const wheelButtons = createRectangleFromEdges(
		getRight(wheel) + gap,
		top,
		throttle.x - gap,
		top + rowHeight,
	);
	const gearSelector = { ...wheelButtons, y: getBottom(area) - rowHeight };
	return { wheel, wheelButtons, gearSelector, throttle };
};

const getRegularControlFrames = (area, gap) => {
	const size = Math.max(152, Math.min(220, 0.43 * area.width, 0.19 * area.height));
	const wheelButtons = createRectangle(
		area.x,
		getBottom(area) - MIN_TOUCH_SIZE,
		size,
		MIN_TOUCH_SIZE,
	);
	const wheel = createRectangle(wheelButtons.x, wheelButtons.y - BUTTON_GAP - size, size, size);
	const throttleLeft =
		getRight(area) - Math.min(130, area.width - size - 56 - 2 * gap, 0.32 * area.width);
	const throttle = createRectangleFromEdges(
		throttleLeft,
		wheel.y + 2 * gap,
		getRight(area),
		getBottom(area),
	);
	const gearSelector = { ...throttle, x: throttle.x - gap - 56, width: 56 };
	return { wheel, wheelButtons, gearSelector, throttle };
};

const getControlFrames = (options) => {
	if (options.isDemo) return getDemoControlFrames(options);
	const { area, gap, minWheelX, isCompact } = options;
	const left = Math.max(area.x, minWheelX);
	const controlArea = { ...area, x: left, width: getRight(area) - left };
	return (isCompact ? getCompactControlFrames : getRegularControlFrames)(controlArea, gap);
};

/** Returns the buttons of `bar`, and the `middle` that they leave. */
const getBarFrames = (bar, options) => {
	const isNarrow = bar.width < MIN_REGULAR_BAR_WIDTH;
	const gap = isNarrow ? NARROW_BAR_GAP : options.gap;
	const buttons = getBarButtonFrames(
		bar,
		{ ...options, gap },
		isNarrow ? NARROW_FINISH_WIDTH : undefined,
	);
	const right = buttons.finishButton ? buttons.finishButton.x - gap : getRight(bar);
	const left = getRight(buttons.lookButton) + gap;
	return { buttons, middle: createRectangleFromEdges(left, bar.y, right, getBottom(bar)) };
};

/**
 * From the top: the button bar with the glances, the mirrors, the street, the signals and the insets,
 * the caption, the controls. The Demo has neither glances nor signals.
 */
export const getPortraitLayout = (options) => {
	const { area, gap, mirrorAspects, insetNames, hasCaption, captionHeight, isDemo } = options;
	const bar = { ...area, height: MIN_TOUCH_SIZE };
	const { buttons, middle } = getBarFrames(bar, options);

	const mirrorRow = { ...area, y: getBottom(bar) + gap, height: 0.14 * area.height };
	const { mirrorL, mirrorR } = getDoorMirrorFrames(mirrorRow, 0.62 * area.width, mirrorAspects);
	const interior = getInteriorMirrorFrame(
		mirrorRow,
		getRight(mirrorL) + gap,
		mirrorR.x - gap,
		mirrorAspects.interior,
	);
	const status = isDemo
		? { ...middle, x: getRight(middle) - TWO_LINE_STATUS_WIDTH, width: TWO_LINE_STATUS_WIDTH }
		: { ...interior, y: getBottom(interior) + BUTTON_GAP, height: TWO_LINE_STATUS_HEIGHT };
	const mainTop = Math.max(getBottom(mirrorL), getBottom(status)) + gap;

	const controlPanel = getControlFrames(options);
	const insetsLeft = isDemo ? area.x : area.x + SIGNAL_BUTTONS_LENGTH + gap;
	const insetHeight = Math.min(
		0.12 * area.height,
		0.26 * area.width,
		getMaxInsetHeight(insetNames, getRight(area) - insetsLeft, gap),
	);
	const insetRowHeight = Math.max(
		insetNames.length > 0 ? insetHeight + gap : 0,
		isDemo ? 0 : MIN_TOUCH_SIZE + gap,
	);
	const captionBottom = Math.min(...Object.values(controlPanel).map(({ y }) => y)) - gap;
	const freeWidth = getRight(area) - insetsLeft - getInsetsWidth(insetNames, insetHeight, gap);
	// Where a long caption leaves too little above the insets, the main view moves beside them.
	const minStreetHeight =
		freeWidth >= area.width / 2
			? Math.max(MIN_MAIN_HEIGHT, insetHeight)
			: MIN_MAIN_HEIGHT + insetRowHeight;
	const maxCaptionHeight = Math.floor(captionBottom - mainTop - minStreetHeight - 2 * gap);
	const captionTop =
		captionBottom - Math.max(MIN_CAPTION_HEIGHT, Math.min(maxCaptionHeight, captionHeight));
	const caption = createRectangleFromEdges(area.x, captionTop, getRight(area), captionBottom);
	const controlPanelTop = hasCaption ? captionTop - gap : captionBottom;

	const insetTop = controlPanelTop - gap - insetHeight;
	const insetFrames = getInsetFrames(insetNames, {
		right: getRight(area),
		top: insetTop,
		height: insetHeight,
		gap,
	});
	const street = createRectangleFromEdges(area.x, mainTop, getRight(area), controlPanelTop - gap);
	const main =
		street.height - insetRowHeight >= MIN_MAIN_HEIGHT
			? { ...street, height: street.height - insetRowHeight }
			: { ...street, x: insetsLeft, width: freeWidth };
	const signalsTop = getBottom(street) - MIN_TOUCH_SIZE;

	return {
		// A taller caption covers the scene instead of resizing it, so that the view stays still.
		sceneHeight: hasCaption ? captionBottom - MIN_CAPTION_HEIGHT - gap : captionBottom,
		controlPanelTop,
		frames: {
			...buttons,
			status,
			mirrorL,
			interior,
			mirrorR,
			main,
			...insetFrames,
			...(!isDemo && {
				glanceButtons: limitWidth(middle, MAX_GLANCE_BUTTONS_WIDTH),
				signalButtons: createRectangle(area.x, signalsTop, SIGNAL_BUTTONS_LENGTH, MIN_TOUCH_SIZE),
			}),
			...(hasCaption && { caption: limitWidth(caption, MAX_CAPTION_WIDTH) }),
			...controlPanel,
		},
	};
};
