// A cue with a sight line comes true when a point lies on a line: a landmark, or the road's far end,
// on the sight line, or the sight line's ground point on an edge. With both in homogeneous coordinates
// of the car frame, their dot product changes sign at that moment.
import { toLocalPoint } from "../geometry/frames";
import { createPoint } from "../geometry/vectors";

/** Returns the coordinates of the part of `cue` that moves with the car. */
export const getSightCoordinates = ({ cueType, sightLine }) => {
	const { origin, directionX, directionY, groundPoint } = sightLine;
	return cueType === "edge"
		? createPoint(groundPoint.x, groundPoint.y, 1)
		: createPoint(-directionY, directionX, directionY * origin.x - directionX * origin.y);
};

/** Returns the coordinates of a feature of the site, as seen from `pose`. */
export const getFeatureCoordinates = ({ point, line }, pose) => {
	if (point) {
		const { x, y } = toLocalPoint(pose, point);
		return createPoint(x, y, 1);
	}
	if (!line) return createPoint(Math.cos(pose.headingRad), -Math.sin(pose.headingRad), 0);
	const angleRad = pose.headingRad - line.headingRad;
	return createPoint(Math.sin(angleRad), Math.cos(angleRad), toLocalPoint(line, pose).y);
};
