import { TEXT_STYLES } from "./typography";

const scaleTextStyle = (style, fontSize, lineHeightRatio) => ({
	...style,
	fontSize,
	lineHeight: Math.round(fontSize * lineHeightRatio),
});

const CARD_TEXT_SIZES = [
	{ minWidthPt: 600, minHeightPt: 700, captionSize: 40, detailSize: 24 },
	{ minWidthPt: 360, minHeightPt: 700, captionSize: 26, detailSize: 18 },
	{ minWidthPt: 740, minHeightPt: 360, captionSize: 24, detailSize: 16 },
	{ minWidthPt: 0, minHeightPt: 0, captionSize: 22, detailSize: 16 },
];

/** Returns the text styles of a step card, which is read from a mount at arm's length. */
export const getCardTextStyles = ({ width, height }, textScale = 1) => {
	const { captionSize, detailSize } = CARD_TEXT_SIZES.find(
		(size) => width >= size.minWidthPt && height >= size.minHeightPt,
	);
	return {
		caption: scaleTextStyle(TEXT_STYLES.header, textScale * captionSize, 1.2),
		detail: scaleTextStyle(TEXT_STYLES.button, textScale * detailSize, 1.3),
	};
};

/** A photo looks the same in both color schemes. */
export const PHOTO_MARK_COLORS = { ring: "#FFB000", outline: "#1B1916" };
