export const toRadians = (angleDeg) => (angleDeg * Math.PI) / 180;

export const toDegrees = (angleRad) => (angleRad * 180) / Math.PI;

/** Returns the equivalent of `angleRad` in [-π, π). */
export const normalizeAngle = (angleRad) =>
	angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));
