export const createPoint = (x, y, z) => ({ x, y, z });

export const subtractPoints = (a, b) => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });

export const addScaled = (point, vector, scale) => ({
	x: point.x + vector.x * scale,
	y: point.y + vector.y * scale,
	z: point.z + vector.z * scale,
});

export const getDotProduct = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

export const getLength = (vector) => Math.sqrt(getDotProduct(vector, vector));

export const normalizeVector = (vector) => {
	const length = getLength(vector);
	return createPoint(vector.x / length, vector.y / length, vector.z / length);
};

export const getAngleRad = (a, b) =>
	Math.acos(Math.min(1, getDotProduct(a, b) / (getLength(a) * getLength(b))));

/** Returns the unit vector at `yawRad` (positive is left) and `pitchRad` (positive is up). */
export const createDirection = (yawRad, pitchRad) =>
	createPoint(
		Math.cos(yawRad) * Math.cos(pitchRad),
		Math.sin(yawRad) * Math.cos(pitchRad),
		Math.sin(pitchRad),
	);

export const getHorizontalDistanceM = (a, b) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** Returns where the line from `origin` through the lower `point` meets the plane z = 0. */
export const getGroundCrossing = (origin, point) =>
	addScaled(origin, subtractPoints(point, origin), origin.z / (origin.z - point.z));
