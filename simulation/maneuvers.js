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

const getManeuverId = ({ family, method }, side) =>
	[family, side, method].filter(Boolean).join("-");

/** A maneuver's steps depend on the car, so they are in its plan. */
export const MANEUVERS = FAMILIES.flatMap((family) => {
	const { methods, ...familyFields } = FAMILY_RECORDS[family];
	return methods.flatMap((methodFields) => {
		const { method = null, moves = "n/a", exit, ...fields } = { ...familyFields, ...methodFields };
		return ["right", "left"].map((side) => ({
			id: getManeuverId({ family, method }, side),
			exitManeuverId: exit ? getManeuverId(exit, side) : null,
			family,
			side,
			method,
			moves,
			...fields,
		}));
	});
});

export const getManeuver = (maneuverId) => {
	const maneuver = MANEUVERS.find(({ id }) => id === maneuverId);
	if (!maneuver) throw new RangeError(`maneuverId (${maneuverId}) is not in MANEUVERS`);
	return maneuver;
};
