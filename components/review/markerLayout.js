const POSITIONS_PER_RING = 8;
const MAX_RING_COUNT = 6;

/** Returns `point`, then the positions on rings around it, nearest first. */
const listPositions = (point, spacingM) => {
	const positions = [point];
	for (let ringIndex = 1; ringIndex <= MAX_RING_COUNT; ringIndex++) {
		const positionCount = POSITIONS_PER_RING * ringIndex;
		for (let index = 0; index < positionCount; index++) {
			const angleRad = (2 * Math.PI * index) / positionCount;
			positions.push({
				x: point.x - ringIndex * spacingM * Math.sin(angleRad),
				y: point.y + ringIndex * spacingM * Math.cos(angleRad),
			});
		}
	}
	return positions;
};

/** Returns a position in `region` near each of `points`, at least `spacingM` from the others. */
export const separatePoints = (points, spacingM, { minX, maxX, minY, maxY }) => {
	const marginM = spacingM / 2;
	const positions = [];
	const isAvailable = ({ x, y }) =>
		Math.min(x - minX, maxX - x, y - minY, maxY - y) >= marginM &&
		positions.every((other) => Math.hypot(other.x - x, other.y - y) >= 0.999 * spacingM);
	for (const point of points) {
		positions.push(listPositions(point, spacingM).find(isAvailable) ?? point);
	}
	return positions;
};
