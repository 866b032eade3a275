import { getBoxBounds } from "../geometry/boxes";

const SIDE_GAP_COST_PER_METER = 4;

export const getObstacle = (space, role) =>
	space.layout.obstacles.find((obstacle) => obstacle.role === role);

/**
 * Returns a start of the entry: the pose at x = 0 on the line that passes `edgeY` at `sideGapM`.
 * The first stage of the entry chooses the x of the first turn on this line.
 */
export const createApproach = (space, edgeY, sideGapM, preferredGapM) => ({
	sideGapM,
	cost: SIDE_GAP_COST_PER_METER * Math.abs(sideGapM - preferredGapM),
	pose: { x: 0, y: edgeY + sideGapM + space.vehicle.widthM / 2, headingRad: 0 },
	legs: [],
});

/** Returns the room at each end of a car that is centered in the spot. */
export const getFreeLengthM = ({ layout, vehicle }) => (layout.spot.lengthM - vehicle.lengthM) / 2;

export const getLaneEdgeY = (space, role) => getBoxBounds(getObstacle(space, role)).maxY;

/** Returns the range of a stage between two signed distances, with its nominal distance. */
export const createStageRange = (firstM, secondM, nominalM = (firstM + secondM) / 2) => ({
	minM: Math.min(firstM, secondM),
	maxM: Math.max(firstM, secondM),
	nominalM,
});
