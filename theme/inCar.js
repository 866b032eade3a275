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
	{ minWidthPx: 600, minHeightPx: 700, styles: createCardTextStyles(40, 24) },
	{ minWidthPx: 360, minHeightPx: 700, styles: createCardTextStyles(26, 18) },
	{ minWidthPx: 740, minHeightPx: 360, styles: createCardTextStyles(24, 16) },
	{ minWidthPx: 0, minHeightPx: 0, styles: createCardTextStyles(22, 16) },
];

/** Returns the text styles of a step card, which is read from a mount at arm's length. */
export const getCardTextStyles = ({ width, height }) =>
	CARD_TEXT_STYLES.find((size) => width >= size.minWidthPx && height >= size.minHeightPx).styles;
