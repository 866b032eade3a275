import RIGHT_SIDE_METHODS from "../assets/data/maneuvers.json";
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

const createManeuver = (method, side) => {
	const orientName = side === "left" ? mirrorName : (name) => name;
	return {
		...FAMILY_RECORDS[method.family],
		...method,
		id: method.id.replace("{side}", side),
		side,
		steps: method.steps.map((step, index) => ({
			...step,
			index,
			gaze: orientName(step.gaze),
			wheelTarget: orientName(step.wheelTarget),
			observation: step.observation ?? null,
			signal: step.signal ? orientName(step.signal) : null,
		})),
	};
};

export const MANEUVERS = RIGHT_SIDE_METHODS.flatMap((method) =>
	["right", "left"].map((side) => createManeuver(method, side)),
);

export const FAMILIES = [...new Set(MANEUVERS.map(({ family }) => family))];

export const getManeuver = (maneuverId) => {
	const maneuver = MANEUVERS.find(({ id }) => id === maneuverId);
	if (!maneuver) throw new RangeError(`maneuverId (${maneuverId}) is not in MANEUVERS`);
	return maneuver;
};

/** Returns "lot" for the families that park in a bay, else "street". */
export const getSiteType = ({ family }) =>
	family === "perpendicular" || family === "angled" ? "lot" : "street";
