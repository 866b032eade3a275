import { FAMILY_RECORDS } from "./families";

const OPPOSITE_NAMES = {
	left: "right",
	right: "left",
	fullLeft: "fullRight",
	fullRight: "fullLeft",
};

/** Swaps the side in a side, a wheel target, or a gaze, part or feature id that ends in L or R. */
export const mirrorName = (name) =>
	OPPOSITE_NAMES[name] ?? name.replace(/[LR]$/, (letter) => (letter === "L" ? "R" : "L"));

export const FAMILIES = Object.keys(FAMILY_RECORDS);

/** A maneuver's steps depend on the car, so they are in its plan. */
export const MANEUVERS = FAMILIES.flatMap((family) => {
	const { methods, ...familyFields } = FAMILY_RECORDS[family];
	return methods.flatMap(({ method = null, moves = "n/a", ...methodFields }) =>
		["right", "left"].map((side) => ({
			id: [family, side, method].filter(Boolean).join("-"),
			family,
			side,
			method,
			moves,
			...familyFields,
			...methodFields,
		})),
	);
});

export const getManeuver = (maneuverId) => {
	const maneuver = MANEUVERS.find(({ id }) => id === maneuverId);
	if (!maneuver) throw new RangeError(`maneuverId (${maneuverId}) is not in MANEUVERS`);
	return maneuver;
};
