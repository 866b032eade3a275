/** Returns the counterclockwise [x, y] points of an axis-aligned ellipse. */
export const getEllipseOutline = (centerX, centerY, radiusX, radiusY, pointCount) =>
	Array.from({ length: pointCount }, (_, index) => {
		const angleRad = (2 * Math.PI * index) / pointCount;
		return [centerX + radiusX * Math.cos(angleRad), centerY + radiusY * Math.sin(angleRad)];
	});

export const getRectangleOutline = (minX, minY, maxX, maxY) => [
	[minX, minY],
	[maxX, minY],
	[maxX, maxY],
	[minX, maxY],
];

/** Returns the counterclockwise [x, y] points of a rounded `box`, `arcPointCount` per corner. */
export const getBoxOutline = (box, arcPointCount) => {
	const { x, y, headingRad, lengthM, widthM, cornerRadiusM } = box;
	const cos = Math.cos(headingRad);
	const sin = Math.sin(headingRad);
	return Array.from({ length: 4 * arcPointCount }, (_, index) => {
		const corner = Math.floor(index / arcPointCount);
		const angleRad = (Math.PI / 2) * (corner + (index % arcPointCount) / (arcPointCount - 1));
		const signX = corner === 0 || corner === 3 ? 1 : -1;
		const signY = corner < 2 ? 1 : -1;
		const localX = signX * (lengthM / 2 - cornerRadiusM) + cornerRadiusM * Math.cos(angleRad);
		const localY = signY * (widthM / 2 - cornerRadiusM) + cornerRadiusM * Math.sin(angleRad);
		return [x + localX * cos - localY * sin, y + localX * sin + localY * cos];
	});
};

/** Returns the [x, y, z] points of `outline` at the height `z`. */
export const getRing = (outline, z) => outline.map((point) => [point[0], point[1], z]);
