export const createRectangle = (x, y, width, height) => ({ x, y, width, height });

export const createRectangleFromEdges = (left, top, right, bottom) =>
	createRectangle(left, top, right - left, bottom - top);

export const getRight = ({ x, width }) => x + width;

export const getBottom = ({ y, height }) => y + height;

/** Returns `rectangle` narrowed to `maxWidth` about its center. */
export const limitWidth = (rectangle, maxWidth) => {
	const width = Math.min(rectangle.width, maxWidth);
	return { ...rectangle, x: rectangle.x + (rectangle.width - width) / 2, width };
};

/** Returns the largest rectangle of `aspect` that is centered in `rectangle`. */
export const fitAspect = (rectangle, aspect) => {
	const { x, width } = limitWidth(rectangle, rectangle.height * aspect);
	return createRectangle(
		x,
		rectangle.y + (rectangle.height - width / aspect) / 2,
		width,
		width / aspect,
	);
};

/** Scales and rounds the edges rather than the size, so adjacent rectangles cannot overlap. */
export const scaleRectangle = (rectangle, scale) =>
	createRectangleFromEdges(
		...[rectangle.x, rectangle.y, getRight(rectangle), getBottom(rectangle)].map((edge) =>
			Math.round(edge * scale),
		),
	);

export const getFrameStyle = ({ x, y, width, height }) => ({
	position: "absolute",
	left: x,
	top: y,
	width,
	height,
});
