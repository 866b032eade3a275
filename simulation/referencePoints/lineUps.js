// Closed-form distances to a line-up. `curvature` is 1 / radius, positive when steering left. Each
// result is the signed distance of the rear axle, negative in reverse, or NaN when there is none. A
// circle meets a line twice, and the nearer solution is the one that a driver sees.
import { normalizeAngle } from "../geometry/angles";
import { toLocalPoint } from "../geometry/frames";

const { abs, asin, atan2, cos, hypot, sin, sqrt, PI } = Math;

const MIN_CURVATURE = 1e-4;

const localPoint = { x: 0, y: 0, z: 0 };

/** Until the world `point` lies in the vertical plane of the car-frame `sightLine`. */
export const getPointLineUpM = ({ origin, directionX, directionY }, point, pose, curvature) => {
	const { x, y } = toLocalPoint(pose, point, localPoint);
	if (abs(curvature) < MIN_CURVATURE) {
		const rangeM = (y - origin.y) / directionY;
		return rangeM > 0 ? x - origin.x - rangeM * directionX : NaN;
	}

	// In the car frame the point orbits the turn center (0, R). Intersect that circle with the line.
	const radiusM = 1 / curvature;
	const pointY = y - radiusM;
	const originY = origin.y - radiusM;
	const nearestM = -(origin.x * directionX + originY * directionY);
	const halfChordM = sqrt(
		nearestM * nearestM + x * x + pointY * pointY - origin.x * origin.x - originY * originY,
	);
	let resultM = NaN;
	for (let sign = -1; sign <= 1; sign += 2) {
		const rangeM = nearestM + sign * halfChordM;
		if (!(rangeM > 0)) continue;
		const crossingX = origin.x + rangeM * directionX;
		const crossingY = originY + rangeM * directionY;
		const distanceM =
			radiusM * atan2(crossingX * pointY - crossingY * x, crossingX * x + crossingY * pointY);
		if (!(abs(resultM) < abs(distanceM))) resultM = distanceM;
	}
	return resultM;
};

/** Until the car-frame `groundPoint` is `offsetM` to the left of the world `line`. */
export const getLineCrossingM = (groundPoint, line, offsetM, pose, curvature) => {
	const headingRad = pose.headingRad - line.headingRad;
	const axleY = toLocalPoint(line, pose, localPoint).y - offsetM;
	if (abs(curvature) < MIN_CURVATURE) {
		return -(axleY + groundPoint.y * cos(headingRad)) / sin(headingRad) - groundPoint.x;
	}

	// The point orbits the turn center: y = centerY + orbitM sin(heading + phase).
	const radiusM = 1 / curvature;
	const centerY = axleY + radiusM * cos(headingRad);
	const phaseRad = headingRad + atan2(groundPoint.y - radiusM, groundPoint.x);
	const crossingRad = asin(-centerY / hypot(groundPoint.x, groundPoint.y - radiusM));
	const firstRad = normalizeAngle(crossingRad - phaseRad);
	const secondRad = normalizeAngle(PI - crossingRad - phaseRad);
	return radiusM * (abs(firstRad) < abs(secondRad) ? firstRad : secondRad);
};
