// A cue without a sight line still has something to watch. A subject is the `gaze` that shows it and
// a visible `point` of it, or a null `point` and the gaze in the direction of travel.
import { isPointVisible } from "../body";
import { getBoxClearanceM, getInnerCorners } from "../geometry/boxes";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";
import { interpolate } from "../geometry/scalars";
import { isFeatureVisible } from "../referencePoints/occlusion";
import { findFirstResult, findMinimum } from "../search";
import { getGear, getVehicleBox } from "../vehicle";

/** Nobody should drive forward while looking back. */
export const FORWARD_GAZES = ["windshield", "sideWindowR", "sideWindowL"];
const DOOR_MIRROR_GAZES = ["mirrorR", "mirrorL"];
/** Turned into a gap on the right, the left rear corner is the one nearest to the car behind. */
const OBSTACLE_GAZES = {
	drive: [...FORWARD_GAZES, ...DOOR_MIRROR_GAZES],
	reverse: ["mirrorL", "mirrorR", "interior", ...FORWARD_GAZES, "shoulderR", "shoulderL"],
};
const CURB_OFFSETS_M = [0.4, 0.2, 0.1, 0, 0.8, 1.2, 2, 3, 5, 8, 12, 20];
const MAX_WALL_SUBJECT_Z = 1.1;
const FLANK_MARGIN_M = 0.1;
/** Of the width of a spot, from the curb. */
const NOSE_FRACTIONS = [0.6, 0.45, 0.3, 0.2];
const LINE_FRACTIONS = [0.5, 0.75, 0.95, 0.3];
/** From the nearest point of an obstacle toward its middle: the fraction of the way, and the height. */
const OBSTACLE_SAMPLES = [
	[0, 0.6],
	[0.1, 0.85],
	[0.5, 1.05],
	[0.9, 1.35],
];

/** A door mirror shows only a sliver of an obstacle that is straight behind the car. */
const isBesideFlank = (view, pose, gaze, { point, obstacle }) => {
	if (!obstacle || !DOOR_MIRROR_GAZES.includes(gaze)) return true;
	const { x, y, z } = toLocalPoint(pose, point);
	return isPointVisible(view, gaze, { x, y: y - Math.sign(y) * FLANK_MARGIN_M, z });
};

const findSubject = (space, pose, direction, gazes, features) => {
	const { view } = space.sights[getGear(direction)];
	return (
		findFirstResult(gazes, (gaze) => {
			const feature = features.find(
				(candidate) =>
					isFeatureVisible(view, space.occluders, pose, gaze, candidate) &&
					isBesideFlank(view, pose, gaze, candidate),
			);
			return feature && { gaze, point: feature.point };
		}) ?? { gaze: direction > 0 ? "windshield" : "interior", point: null }
	);
};

const getCurbFeatures = (curb, { x }, signs) =>
	CURB_OFFSETS_M.flatMap((offsetM) =>
		signs.map((sign) => ({
			point: {
				x: x + sign * offsetM,
				y: curb.y,
				z: curb.isHigh ? Math.min(curb.heightM, MAX_WALL_SUBJECT_Z) : 0,
			},
		})),
	);

/** Returns the obstacle of `targetId` that is nearest to the car at `pose`, or null. */
export const findNearestObstacle = ({ targets, vehicle }, targetId, pose) => {
	const vehicleBox = getVehicleBox(vehicle, pose);
	return (
		findMinimum(targets[targetId].shapes, ({ box }) => getBoxClearanceM(box, vehicleBox))?.box ??
		null
	);
};

const getObstacleFeatures = (space, obstacle, pose) => {
	const nearest = {};
	getBoxClearanceM(obstacle, getVehicleBox(space.vehicle, pose), nearest);
	const { heightM } = space.occluders.find((occluder) => occluder.obstacle === obstacle);
	// A pillar of the own car can hide the nearest point, but not also the corners on either side of it.
	return [nearest, ...getInnerCorners(obstacle)].flatMap(({ x, y }) =>
		OBSTACLE_SAMPLES.map(([fraction, z]) => ({
			obstacle,
			point: {
				x: interpolate(x, obstacle.x, fraction),
				y: interpolate(y, obstacle.y, fraction),
				z: Math.min(z, heightM),
			},
		})),
	);
};

/** `firstGazes` are tried before the windows and mirrors. */
export const findGapSubject = (space, { targetId }, pose, direction, firstGazes = []) => {
	const obstacle = findNearestObstacle(space, targetId, pose);
	const gazes = [...firstGazes, ...OBSTACLE_GAZES[getGear(direction)]];
	if (!obstacle) {
		const curbs = space.targets[targetId].curbProbes.map(({ curb }) => curb);
		const isBesideTire = targetId === "curb" && space.layout.siteType === "street";
		return findSubject(
			space,
			pose,
			direction,
			isBesideTire ? ["mirrorR"] : gazes,
			curbs.flatMap((curb) => getCurbFeatures(curb, pose, [-1, 1])),
		);
	}
	// Each cone of a row shows where the whole row is.
	const rowObstacles = space.targets[targetId].shapes
		.map(({ box }) => box)
		.filter((box) => box !== obstacle && box.x === obstacle.x && box.role === obstacle.role);
	const features = [obstacle, ...rowObstacles].flatMap((box) =>
		getObstacleFeatures(space, box, pose),
	);
	return findSubject(space, pose, direction, gazes, features);
};

/** Returns the curb or the bay's line that the car becomes parallel to. A lane has neither. */
export const findAlignmentSubject = (space, pose, direction, firstGazes = []) => {
	const { maneuver, curbs } = space.layout;
	const getFeatures = {
		curb: () => getCurbFeatures(curbs[0], pose, [direction]),
		bay: () =>
			LINE_FRACTIONS.flatMap((fraction) =>
				["line1", "line-1"].map((id) => {
					const { line } = space.features.get(id);
					return { point: toWorldPoint(line, { x: fraction * line.lengthM, y: 0 }) };
				}),
			),
		lane: () => [],
	}[maneuver.goalRegion];
	return findSubject(
		space,
		pose,
		direction,
		direction > 0 ? ["windshield"] : [...firstGazes, ...DOOR_MIRROR_GAZES],
		getFeatures(),
	);
};

/** Returns the nose of the car behind the gap, whose far side shows above the sill where its corner does not. */
export const findGapStartSubject = (space, pose) => {
	const { spot } = space.layout;
	const { obstacle, point } = space.features.get("rearNeighbor.frontCorner") ?? {};
	const features = (point ? NOSE_FRACTIONS : []).map((fraction) => ({
		obstacle,
		point: { ...point, y: fraction * spot.widthM },
	}));
	return { ...findSubject(space, pose, 1, ["sideWindowR"], features), gaze: "sideWindowR" };
};
