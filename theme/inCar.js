import { TEXT_STYLES } from "./typography";

const scaleTextStyle = (style, fontSize, lineHeightRatio) => ({
	...style,
	fontSize,
	lineHeight: Math.round(fontSize * lineHeightRatio),
});

const createCardTextStyles = (captionSize, detailSize) => ({
	caption: scaleTextStyle(TEXT_STYLES.header, captionSize, 1.2),
	detail: scaleTextStyle(TEXT_STYLES.button, detailSize, 1.3),
});

const CARD_TEXT_STYLES = [
	{ minWidthPt: 600, minHeightPt: 700, styles: createCardTextStyles(40, 24) },
	{ minWidthPt: 360, minHeightPt: 700, styles: createCardTextStyles(26, 18) },
	{ minWidthPt: 740, minHeightPt: 360, styles: createCardTextStyles(24, 16) },
	{ minWidthPt: 0, minHeightPt: 0, styles: createCardTextStyles(22, 16) },
];

/** Returns the text styles of a step card, which is read from a mount at arm's length. */
export const getCardTextStyles = ({ width, height }) =>
	CARD_TEXT_STYLES.find((size) => width >= size.minWidthPt && height >= size.minHeightPt).styles;

/** A photo looks the same in both color schemes. */
export const PHOTO_MARK_COLORS = { ring: "#FFB000", outline: "#1B1916" };
