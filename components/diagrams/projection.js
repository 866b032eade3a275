/**
 * Returns the mapping from world meters to view points that centers `region` in a view of `size`.
 * World x points right, or up when `isUpright`. `scale` is in points per meter, and `visibleRegion`
 * is the part of the world that the whole view shows.
 */
export const createProjection = (region, { width, height }, isUpright = false) => {
	const [extentXPt, extentYPt] = isUpright ? [height, width] : [width, height];
	const scale = Math.min(
		extentXPt / (region.maxX - region.minX),
		extentYPt / (region.maxY - region.minY),
	);
	const centerX = (region.minX + region.maxX) / 2;
	const centerY = (region.minY + region.maxY) / 2;
	const visibleRegion = {
		minX: centerX - extentXPt / scale / 2,
		maxX: centerX + extentXPt / scale / 2,
		minY: centerY - extentYPt / scale / 2,
		maxY: centerY + extentYPt / scale / 2,
	};
	const matrix = isUpright
		? [0, -scale, -scale, 0, visibleRegion.maxY * scale, visibleRegion.maxX * scale]
		: [scale, 0, 0, -scale, -visibleRegion.minX * scale, visibleRegion.maxY * scale];

	return { scale, matrix, rotationRad: isUpright ? Math.PI / 2 : 0, visibleRegion };
};

/** Returns the view position, in points, of a world point. */
export const projectPoint = ({ matrix }, { x, y }) => {
	"worklet";
	return {
		x: matrix[0] * x + matrix[2] * y + matrix[4],
		y: matrix[1] * x + matrix[3] * y + matrix[5],
	};
};

/** The inverse of projectPoint. The linear part is a reflection times `scale`, so it inverts itself. */
export const unprojectPoint = ({ matrix, scale }, viewPoint) => {
	const x = (viewPoint.x - matrix[4]) / scale ** 2;
	const y = (viewPoint.y - matrix[5]) / scale ** 2;
	return { x: matrix[0] * x + matrix[2] * y, y: matrix[1] * x + matrix[3] * y };
};
