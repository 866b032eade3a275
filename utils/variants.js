import { MANEUVERS } from "../simulation/maneuvers";

export const getVariants = (family) => MANEUVERS.filter((maneuver) => maneuver.family === family);

export const getFirstVariant = (family, side) =>
	getVariants(family).find((variant) => variant.side === side);

/** Returns what tells `maneuver` from the other variants on its side, or null when there are none. */
export const getMethod = ({ family, moves, entry }) =>
	({ parallel: moves, perpendicular: entry })[family] ?? null;
