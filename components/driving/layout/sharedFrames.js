import { MIN_TOUCH_SIZE } from "../../../theme/metrics";
import { createRectangle, getRight, limitWidth } from "./rectangles";

export const BUTTON_GAP = 4;
/** The length of three touch targets in a row or a column. */
export const BUTTON_GROUP_LENGTH = 3 * MIN_TOUCH_SIZE + 2 * BUTTON_GAP;
/** A caption scrolls rather than reduce the uncovered view below this height. */
export const MIN_MAIN_HEIGHT = 72;
/** Android's back gesture takes a sideways drag that starts within 30 dp of the window's edge. */
export const MIN_WHEEL_X = 30;
export const MAX_CAPTION_WIDTH = 680;
export const INSET_ASPECTS = { topDown: 1.3, sensors: 0.7, camera: 1.5 };

export const SIGNAL_BUTTONS_LENGTH = 2 * MIN_TOUCH_SIZE + BUTTON_GAP;
export const STATUS_HEIGHT = 24;
export const TWO_LINE_STATUS_HEIGHT = 34;
export const TWO_LINE_STATUS_WIDTH = 104;

const FINISH_BUTTON_WIDTH = 88;

/** Returns the buttons at the two ends of `bar`. */
export const getBarButtonFrames = (bar, { gap, isDemo }, finishWidth = FINISH_BUTTON_WIDTH) => ({
	menuButton: { ...bar, width: MIN_TOUCH_SIZE },
	lookButton: { ...bar, x: bar.x + MIN_TOUCH_SIZE + gap, width: MIN_TOUCH_SIZE },
	...(!isDemo && {
		finishButton: { ...bar, x: getRight(bar) - finishWidth, width: finishWidth },
	}),
});

/** Returns the largest door mirrors of equal height that fit in the top corners of `row`. */
export const getDoorMirrorFrames = (row, maxTotalWidth, { mirrorL, mirrorR }) => {
	const height = Math.min(row.height, maxTotalWidth / (mirrorL + mirrorR));
	return {
		mirrorL: createRectangle(row.x, row.y, height * mirrorL, height),
		mirrorR: createRectangle(getRight(row) - height * mirrorR, row.y, height * mirrorR, height),
	};
};

/** Returns the interior mirror at the top of `row`, centered between `left` and `right`. */
export const getInteriorMirrorFrame = (row, left, right, aspect) => {
	const frame = limitWidth({ ...row, x: left, width: right - left }, 0.5 * row.height * aspect);
	return { ...frame, height: frame.width / aspect };
};

/** Returns the width of a row of the insets in `insetNames`, with `gap` after each. */
export const getInsetsWidth = (insetNames, height, gap) =>
	insetNames.reduce((width, name) => width + height * INSET_ASPECTS[name] + gap, 0);

/** Returns the height at which a row of the insets in `insetNames` fills `width`. */
export const getMaxInsetHeight = (insetNames, width, gap) =>
	(width - (insetNames.length - 1) * gap) / getInsetsWidth(insetNames, 1, 0);

/** Returns a row of the insets in `insetNames` that runs leftward from `right`. */
export const getInsetFrames = (insetNames, { right, top, height, gap }) => {
	const frames = {};
	let edge = right;
	for (const insetName of insetNames) {
		const width = height * INSET_ASPECTS[insetName];
		frames[insetName] = createRectangle(edge - width, top, width, height);
		edge -= width + gap;
	}
	return frames;
};
