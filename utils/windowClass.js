const MIN_REGULAR_WIDTH = 260;
const MIN_TABLET_SIZE = 600;
const MIN_TALL_HEIGHT = 700;

/** Classifies the window for menu layouts. `scaledWidth` shrinks as the user's text size grows. */
export const classifyWindow = ({ width, height, fontScale }) => {
	const textScale = Math.max(1, fontScale);

	return {
		scaledWidth: width / textScale,
		// Only large text makes a phone this narrow; decoration then gives its width to the text.
		// In landscape, each of two columns is about as wide as the window is high.
		isNarrow: textScale > 1 && Math.min(width, height) / textScale < MIN_REGULAR_WIDTH,
		isWide: width / textScale >= MIN_TABLET_SIZE,
		isShort: height / textScale < MIN_TALL_HEIGHT,
		isLandscapePhone: width > height && height < MIN_TABLET_SIZE,
	};
};
