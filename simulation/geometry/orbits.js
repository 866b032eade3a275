// While the steering is constant, every point of the car orbits one center, and in the car's frame
// every point of the world orbits that center the other way. These functions return the exact
// rotation after which such a point comes within `marginM` of a shape, or Infinity.

/**
 * @typedef {object} Orbit
 * @property {number} centerX
 * @property {number} centerY
 * @property {number} turnSign 1 for counterclockwise.
 * @property {number} toleranceRad
 * @property {number} cos Of the whole signed rotation.
 * @property {number} sin
 * @property {boolean} isOverHalfTurn
 * @property {number} maxRadiusM No point of the car is further from the center.
 */

const { abs, atan2, max, min, sqrt, PI } = Math;

/** Returns the rotation from one radius vector to another, in the direction of the orbit. */
const getRotationRad = (orbit, fromX, fromY, toX, toY) => {
	const angleRad = atan2(orbit.turnSign * (fromX * toY - fromY * toX), fromX * toX + fromY * toY);
	return angleRad < -orbit.toleranceRad ? angleRad + 2 * PI : max(0, angleRad);
};

/** For the line y = `lineY`, approached from the side `sideSign`. */
export const getLineEntryRad = (orbit, pointX, pointY, lineY, sideSign) => {
	const fromX = pointX - orbit.centerX;
	const fromY = pointY - orbit.centerY;
	// A point that is already past the line may leave but not go deeper.
	const toY = (sideSign * (pointY - lineY) < 0 ? pointY : lineY) - orbit.centerY;
	const squaredX = fromX * fromX + (fromY - toY) * (fromY + toY);
	if (squaredX <= 0) return Infinity;
	return getRotationRad(orbit, fromX, fromY, -orbit.turnSign * sideSign * sqrt(squaredX), toY);
};

/** For the radius vector (`fromX`, `fromY`) and an axis-aligned rectangle at the origin. */
const getRectangleEntryRad = (orbit, fromX, fromY, radiusM, halfX, halfY, offsetM) => {
	const { centerX, centerY, turnSign } = orbit;
	let entryRad = Infinity;
	for (let sign = -1; sign <= 1; sign += 2) {
		const edgeX = sign * (halfX + offsetM) - centerX;
		if (abs(edgeX) < radiusM) {
			const toY = turnSign * sign * sqrt((radiusM - edgeX) * (radiusM + edgeX));
			if (abs(centerY + toY) <= halfY) {
				entryRad = min(entryRad, getRotationRad(orbit, fromX, fromY, edgeX, toY));
			}
		}
		const edgeY = sign * (halfY + offsetM) - centerY;
		if (abs(edgeY) < radiusM) {
			const toX = -turnSign * sign * sqrt((radiusM - edgeY) * (radiusM + edgeY));
			if (abs(centerX + toX) <= halfX) {
				entryRad = min(entryRad, getRotationRad(orbit, fromX, fromY, toX, edgeY));
			}
		}
		for (let otherSign = -1; otherSign <= 1; otherSign += 2) {
			const cornerX = sign * halfX - centerX;
			const cornerY = otherSign * halfY - centerY;
			const cornerRadiusM = sqrt(cornerX * cornerX + cornerY * cornerY);
			const radialGapM = cornerRadiusM - radiusM;
			if (abs(radialGapM) >= offsetM) continue;
			// Intersection of the orbit with the circle of radius offsetM around the corner.
			const sagittaM = (offsetM * offsetM - radialGapM * radialGapM) / (2 * cornerRadiusM);
			const alongM = radiusM - sagittaM;
			const acrossM = turnSign * sqrt(max(0, sagittaM * (radiusM + alongM)));
			const toX = alongM * cornerX + acrossM * cornerY;
			const toY = alongM * cornerY - acrossM * cornerX;
			entryRad = min(entryRad, getRotationRad(orbit, fromX, fromY, toX, toY));
		}
	}
	return entryRad;
};

/**
 * For the first of `points` and the rectangle `{ x, y, cos, sin, halfX, halfY }`. The points go along
 * `orbit` if `direction` is 1, and against it if -1. The result is at most `maxRad`.
 */
export const getShapeEntryRad = (orbit, direction, points, shape, marginM, maxRad) => {
	const { x, y, cos, sin, halfX, halfY } = shape;
	const centerX = (orbit.centerX - x) * cos + (orbit.centerY - y) * sin;
	const centerY = (orbit.centerY - y) * cos - (orbit.centerX - x) * sin;
	const { toleranceRad, cos: turnCos } = orbit;
	const turnSin = direction * orbit.sin;
	const turnSign = direction * orbit.turnSign;
	const reachX = halfX + marginM + (orbit.maxRadiusM + marginM) * maxRad;
	// Only an orbit between these radii comes within the margin.
	const nearX = max(0, abs(centerX) - halfX - marginM);
	const nearY = max(0, abs(centerY) - halfY - marginM);
	const farX = abs(centerX) + halfX + marginM;
	const farY = abs(centerY) + halfY + marginM;
	const minSquaredRadius = nearX * nearX + nearY * nearY;
	const maxSquaredRadius = farX * farX + farY * farY;
	let entryRad = maxRad;
	for (let index = 0; index < points.length; index++) {
		const point = points[index];
		const deltaX = point.x - x;
		const deltaY = point.y - y;
		const startX = deltaX * cos + deltaY * sin;
		if (startX > reachX || -startX > reachX) continue;
		const startY = deltaY * cos - deltaX * sin;
		const fromX = startX - centerX;
		const fromY = startY - centerY;
		const squaredRadius = fromX * fromX + fromY * fromY;
		if (squaredRadius < minSquaredRadius || squaredRadius > maxSquaredRadius) continue;
		const radiusM = sqrt(squaredRadius);
		const gapX = startX > halfX ? startX - halfX : -startX > halfX ? startX + halfX : 0;
		const gapY = startY > halfY ? startY - halfY : -startY > halfY ? startY + halfY : 0;
		const distanceM = sqrt(gapX * gapX + gapY * gapY);
		if (distanceM - marginM > radiusM * entryRad) continue;
		// A point that is already inside the margin may leave but not come closer.
		const offsetM = distanceM < marginM ? distanceM : marginM;

		// Along the gap, the point's position is a sinusoid. Unless that has a minimum on the way, its ends bound it.
		const alongGap = fromX * gapX + fromY * gapY;
		const acrossGap = fromX * gapY - fromY * gapX;
		const hasMinimum =
			orbit.isOverHalfTurn ||
			(turnSign * acrossGap <= 0 && turnSign * (acrossGap * turnCos - alongGap * turnSin) >= 0);
		const endChange = alongGap * (turnCos - 1) + acrossGap * turnSin;
		if (!hasMinimum && endChange > (offsetM - distanceM) * distanceM) continue;

		const localOrbit = { centerX, centerY, turnSign, toleranceRad };
		entryRad = min(
			entryRad,
			getRectangleEntryRad(localOrbit, fromX, fromY, radiusM, halfX, halfY, offsetM),
		);
	}
	return entryRad;
};
