import { MIRROR_GAZES } from "../../simulation/body";
import { getDotProduct, normalizeVector, subtractPoints } from "../../simulation/geometry/vectors";
import { getDriverViewWithTilt } from "./mirrorTilt";

/** Returns the size in meters of the glass of `mirror`, foreshortened as `eye` sees it. */
export const getApparentGlassSize = (mirror, eye) => {
	const direction = normalizeVector(subtractPoints(mirror.center, eye));
	const getForeshortening = (axis) => Math.sqrt(1 - getDotProduct(axis, direction) ** 2);
	return {
		widthM: mirror.widthM * getForeshortening(mirror.right),
		heightM: mirror.heightM * getForeshortening(mirror.up),
	};
};

/** Returns the ratio of width to height at which each mirror's view is undistorted, by gaze. */
export const getMirrorAspects = (layout) => {
	const { mirrors, eye } = getDriverViewWithTilt(layout, false);
	return Object.fromEntries(
		MIRROR_GAZES.map((gaze) => {
			const { widthM, heightM } = getApparentGlassSize(mirrors[gaze], eye);
			return [gaze, widthM / heightM];
		}),
	);
};
