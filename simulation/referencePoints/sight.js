import { getLayoutDriverView } from "../body";
import { getViewpoint } from "../body/driverView";
import { mirrorPose, toWorldPoint } from "../geometry/frames";
import { mirrorName } from "../maneuvers";
import { collectFeatures } from "./features";

const createSightLine = (view, part) => {
	const origin = getViewpoint(view, part.gaze);
	const lengthM = Math.hypot(part.point.x - origin.x, part.point.y - origin.y);
	const directionX = (part.point.x - origin.x) / lengthM;
	const directionY = (part.point.y - origin.y) / lengthM;
	const offsetM = directionX * origin.y - directionY * origin.x;
	return { part, origin, directionX, directionY, offsetM };
};

/** Returns what the driver of `layout` can line up. `baseSight` shares its view of the same car. */
export const createSight = (layout, baseSight) => {
	const view = baseSight?.view ?? getLayoutDriverView(layout);
	const isMirrored = layout.roadSign < 0;
	return {
		layout,
		view,
		...collectFeatures(layout),
		sightLines:
			baseSight?.sightLines ??
			new Map(view.parts.map((part) => [part.id, createSightLine(view, part)])),
		orientName: isMirrored ? mirrorName : (name) => name,
		orientPose: isMirrored ? mirrorPose : (pose) => pose,
	};
};

/** Returns where the sight line of `gaze` enters the world: at the glass for a mirror. */
export const getWorldViewpoint = (view, gaze, pose) =>
	toWorldPoint(pose, view.mirrors[gaze]?.center ?? getViewpoint(view, gaze));
