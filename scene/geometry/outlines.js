/** Returns the counterclockwise [x, y] points of an axis-aligned ellipse. */
export const getEllipseOutline = (centerX, centerY, radiusX, radiusY, pointCount) =>
	Array.from({ length: pointCount }, (_, index) => {
		const angleRad = (2 * Math.PI * index) / pointCount;
		return [centerX + radiusX * Math.cos(angleRad), centerY + radiusY * Math.sin(angleRad)];
	});

export const getCircleOutline = (radiusM, pointCount) =>
	getEllipseOutline(0, 0, radiusM, radiusM, pointCount);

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

/** Returns the counterclockwise 2D corners of a rectangle centered on (`u`, `v`). */
export const getCenteredRectangle = (u, v, widthM, heightM) =>
	getRectangleOutline(u - widthM / 2, v - heightM / 2, u + widthM / 2, v + heightM / 2);

/** Replaces each corner of the 2D polygon `corners` with a curve that starts `cutM` before it. */
export const roundCorners = (corners, cutM, segmentCount = 2) =>
	corners.flatMap((corner, index) => {
		const getTangent = (neighbor) => {
			const lengthM = Math.hypot(neighbor[0] - corner[0], neighbor[1] - corner[1]);
			const fraction = Math.min(0.48, cutM / lengthM);
			return [(neighbor[0] - corner[0]) * fraction, (neighbor[1] - corner[1]) * fraction];
		};
		const before = getTangent(corners[(index + corners.length - 1) % corners.length]);
		const after = getTangent(corners[(index + 1) % corners.length]);
		const points = [];
		for (let step = 0; step <= segmentCount; step++) {
			const afterWeight = (step / segmentCount) ** 2;
			const beforeWeight = (1 - step / segmentCount) ** 2;
			points.push([
				corner[0] + before[0] * beforeWeight + after[0] * afterWeight,
				corner[1] + before[1] * beforeWeight + after[1] * afterWeight,
			]);
		}
		return points;
	});

export const getPolarPoint = (radiusM, angleRad) => [
	radiusM * Math.cos(angleRad),
	radiusM * Math.sin(angleRad),
];
