/** Further from a lamp than this, its light no longer shows by day. */
export const LAMP_RANGE_M = 1.1;
export const LENS_RADIUS_M = 0.04;

/**
 * Returns the light of the left lamp that leads in `direction`: a cone from `origin` along the car's
 * axis, whose radius is LENS_RADIUS_M plus `slope` times the distance.
 */
export const getLampCone = ({ features }, direction) =>
	direction > 0
		? { origin: features.headlightL, slope: 0.47 }
		: { origin: features.reversingLightL, slope: 0.62 };
