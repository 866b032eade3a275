import { planBay } from "./bay";
import { planForwardParallel } from "./forwardParallel";
import { planParallel } from "./parallel";
import { planPullOut } from "./pullOut";

const FAMILY_PLANNERS = {
	parallel: planParallel,
	pullOut: planPullOut,
	forwardParallel: planForwardParallel,
	perpendicular: planBay,
	angled: planBay,
};

/** Returns the template with the fewest corrections and then the largest clearance, or null. */
export const planTemplate = (space) => FAMILY_PLANNERS[space.layout.maneuver.family](space);
