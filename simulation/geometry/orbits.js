// While the steering is constant, every point of the car orbits one center, and in the car's frame
// every point of the world orbits that center the other way. These functions return the exact
// rotation after which such a point comes within `marginM` of a shape, or Infinity.
// An orbit is { centerX, centerY, turnSign, toleranceRad }; turnSign is 1 for counterclockwise.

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

/** For an axis-aligned rectangle at the origin. Rotations above `maxRad` may give Infinity. */
export const getRectangleEntryRad = (orbit, pointX, pointY, halfX, halfY, marginM, maxRad) => {
	const { centerX, centerY, turnSign } = orbit;
	const fromX = pointX - centerX;
	const fromY = pointY - centerY;
	const radiusM = sqrt(fromX * fromX + fromY * fromY);
	const outsideX = max(0, abs(pointX) - halfX);
	const outsideY = max(0, abs(pointY) - halfY);
	const distanceM = sqrt(outsideX * outsideX + outsideY * outsideY);
	if (distanceM - marginM > radiusM * maxRad) return Infinity;

	// A point that is already inside the margin may leave but not come closer.
	const offsetM = min(marginM, distanceM);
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
