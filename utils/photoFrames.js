import { clamp } from "../simulation/geometry/scalars";

/** Centers the point at `fraction` of the photo as far as the photo still covers the frame. */
const getOffset = (frameLength, photoLength, fraction) =>
	photoLength > frameLength
		? clamp(frameLength / 2 - fraction * photoLength, frameLength - photoLength, 0)
		: (frameLength - photoLength) / 2;

/** Returns the rectangle of a photo in `frameSize`. The `resizeMode` "cover" crops around the mark. */
export const getPhotoRectangle = (
	frameSize,
	{ aspectRatio, xFraction = 0.5, yFraction = 0.5 },
	resizeMode,
) => {
	const selectHeight = resizeMode === "cover" ? Math.max : Math.min;
	const height = selectHeight(frameSize.height, frameSize.width / aspectRatio);
	const width = height * aspectRatio;
	return {
		left: getOffset(frameSize.width, width, xFraction),
		top: getOffset(frameSize.height, height, yFraction),
		width,
		height,
	};
};

/** Returns the position of `mark` in the frame of the photo `rectangle`. */
export const getMarkPoint = ({ left, top, width, height }, { xFraction, yFraction }) => ({
	x: left + xFraction * width,
	y: top + yFraction * height,
});

/** The inverse of getMarkPoint. A point outside the photo marks its edge. */
export const createMark = ({ left, top, width, height }, { x, y }) => ({
	xFraction: clamp((x - left) / width, 0, 1),
	yFraction: clamp((y - top) / height, 0, 1),
	aspectRatio: width / height,
});
