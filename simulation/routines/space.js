import { getDriverView } from "../body";
import { OBSTACLE_TYPES } from "../layout/obstacleTypes";
import { createSweepTargets } from "../physics/sweep";
import { collectFeatures } from "../referencePoints/features";
import { createOccluders } from "../referencePoints/occlusion";
import { getSightLines } from "../referencePoints/sightLines";
import { createVisibilityCache } from "../referencePoints/visibilityCache";

/** Returns what the driver sees in each gear. The door mirrors tilt in reverse. */
export const createSights = ({ vehicle, seat, maneuver }) => {
	const createSight = (isCurbMirrorTilted) => {
		const view = getDriverView(vehicle, { ...seat, isCurbMirrorTilted }, maneuver);
		return {
			view,
			getSightLines: (gazes) => getSightLines(view, gazes),
			isPointVisible: createVisibilityCache(view),
		};
	};
	return { drive: createSight(false), reverse: createSight(true) };
};

/** Returns the sweep targets that a gap cue can name. */
const createTargetGroups = (layout) => {
	const all = createSweepTargets(layout);
	const selectObstacles = (isIncluded) => ({
		...all,
		shapes: all.shapes.filter(
			({ box }) => !OBSTACLE_TYPES[box.obstacleType].isRoadside && isIncluded(box),
		),
		curbProbes: [],
	});
	const selectCurb = (curbIndex) => ({
		...all,
		shapes: [],
		curbProbes: [all.curbProbes[curbIndex]],
	});
	return {
		all,
		front: selectObstacles(({ x }) => x > layout.spot.x),
		rear: selectObstacles(({ x }) => x <= layout.spot.x),
		neighbors: selectObstacles(() => true),
		curb: selectCurb(0),
		oppositeCurb: selectCurb(1),
	};
};

/** Prepares `layout`, whose spot must be on the right, for fitting and following a routine. */
export const createSpace = (layout, sights) => ({
	layout,
	vehicle: layout.vehicle,
	sights,
	features: collectFeatures(layout),
	occluders: createOccluders(layout.obstacles),
	targets: createTargetGroups(layout),
});
