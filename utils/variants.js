import { MANEUVERS } from "../simulation/maneuvers";

export const getVariants = (family) => MANEUVERS.filter((maneuver) => maneuver.family === family);

export const getFirstVariant = (family, side) =>
	getVariants(family).find((variant) => variant.side === side);
