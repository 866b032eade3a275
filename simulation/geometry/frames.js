/** Converts `point` from the local frame of `frame` (a pose or a box) to the world. */
export const toWorldPoint = (frame, point, outputPoint = { x: 0, y: 0, z: 0 }) => {
	const cos = Math.cos(frame.headingRad);
	const sin = Math.sin(frame.headingRad);
	const { x, y } = point;
	outputPoint.x = frame.x + x * cos - y * sin;
	outputPoint.y = frame.y + x * sin + y * cos;
	outputPoint.z = point.z ?? 0;
	return outputPoint;
};

/** Converts the world `point` to the local frame of `frame` (a pose or a box). */
export const toLocalPoint = (frame, point, outputPoint = { x: 0, y: 0, z: 0 }) => {
	const cos = Math.cos(frame.headingRad);
	const sin = Math.sin(frame.headingRad);
	const deltaX = point.x - frame.x;
	const deltaY = point.y - frame.y;
	outputPoint.x = deltaX * cos + deltaY * sin;
	outputPoint.y = deltaY * cos - deltaX * sin;
	outputPoint.z = point.z ?? 0;
	return outputPoint;
};

/** Reflects a pose or a box across the line y = 0. */
export const mirrorPose = (pose) => ({ ...pose, y: 0 - pose.y, headingRad: 0 - pose.headingRad });
