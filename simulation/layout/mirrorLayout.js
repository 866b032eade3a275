import { mirrorPose } from "../geometry/frames";

/** Reflects the site of `layout` across y = 0. The maneuver, the seat and the vehicle are kept. */
export const mirrorLayout = (layout) => ({
	...layout,
	roadSign: -layout.roadSign,
	spot: mirrorPose(layout.spot),
	obstacles: layout.obstacles.map(mirrorPose),
	curbs: layout.curbs.map((curb) => ({ ...curb, y: 0 - curb.y, roadSign: -curb.roadSign })),
	markings: layout.markings.map((line) => ({ ...line, y1: 0 - line.y1, y2: 0 - line.y2 })),
	lane: { minY: 0 - layout.lane.maxY, maxY: 0 - layout.lane.minY },
	startPose: mirrorPose(layout.startPose),
	startOffset: mirrorPose(layout.startOffset),
	targetPose: mirrorPose(layout.targetPose),
});
