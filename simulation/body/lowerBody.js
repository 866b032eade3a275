import { clamp, interpolate } from "../geometry/scalars";
import { CORNER_RADIUS_M } from "../vehicle";
import { TOP_INSETS_M } from "./proportions";
import { createPoint } from "../geometry/vectors";

/** The height of the middle of the hood above its edges, at the base of the windshield. */
export const COWL_CROWN_M = 0.03;

/** The distances of the lamps' edges below the top edge of the lower body. */
export const LAMP_DEPTHS_M = { top: 0.055, bottom: 0.185 };

const getHoodFraction = (body, x) =>
	clamp((x - body.cowlX) / (body.frontX - CORNER_RADIUS_M - body.cowlX), 0, 1);

/** Returns the height of the top edge of the lower body: the beltline, falling along the hood. */
export const getTopEdgeZ = (body, x) => {
	const fraction = getHoodFraction(body, x);
	return interpolate(body.beltZ, body.noseZ, fraction * (0.3 + 0.7 * fraction));
};

export const getHoodZ = (body, x, y) => {
	const fraction = getHoodFraction(body, x);
	const crownM = COWL_CROWN_M * (1 + 1.5 * fraction) * (1 - fraction ** 5);
	return getTopEdgeZ(body, x) + crownM * (1 - (y / body.cabinHalfWidthM) ** 2);
};

/** Returns the wall's cross-section from the sill up to `topZ`, as insets from the plan outline. */
export const getWallProfile = (body, topZ) => [
	{ z: body.sillZ, front: 0.07, side: 0.04, rear: 0.08 },
	{ z: body.sillZ + 0.1, front: 0, side: 0, rear: 0 },
	{ z: body.bumperZ, front: 0, side: 0, rear: 0 },
	{ z: body.bumperZ + 0.025, front: 0.02, side: 0, rear: 0.08 },
	{ z: topZ - LAMP_DEPTHS_M.bottom, front: 0.03, side: 0, rear: 0.08 },
	{ z: topZ - LAMP_DEPTHS_M.top, front: 0.08, side: 0.025, rear: 0.09 },
	{ z: topZ, ...TOP_INSETS_M },
];

export const getWallLevel = (profile, z) => {
	let index = 1;
	while (index < profile.length - 1 && profile[index].z < z) index++;
	const lower = profile[index - 1];
	const upper = profile[index];
	const fraction = (z - lower.z) / (upper.z - lower.z);
	return {
		z,
		front: interpolate(lower.front, upper.front, fraction),
		side: interpolate(lower.side, upper.side, fraction),
		rear: interpolate(lower.rear, upper.rear, fraction),
	};
};

/** Returns the level of the wall profile at height `z` for the `end` ("front" or "rear"). */
export const getEndLevel = (body, end, z) =>
	getWallLevel(getWallProfile(body, end === "front" ? body.noseZ : body.beltZ), z);

/** Returns the point of the left flank at `x` and `z`. */
export const getFlankPoint = (body, x, z) => {
	const level = getWallLevel(getWallProfile(body, getTopEdgeZ(body, x)), z);
	return createPoint(x, body.halfWidthM - level.side, z);
};

/** Returns a point of the left corner; `angleRad` is 0 on the end face and π/2 on the flank. */
export const getCornerPoint = (body, end, angleRad, level) => {
	const depthM = CORNER_RADIUS_M - (CORNER_RADIUS_M - level[end]) * Math.cos(angleRad);
	return createPoint(
		end === "front" ? body.frontX - depthM : body.rearX + depthM,
		body.halfWidthM - CORNER_RADIUS_M + (CORNER_RADIUS_M - level.side) * Math.sin(angleRad),
		level.z,
	);
};
