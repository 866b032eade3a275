// The way from any pose back to a line along the road. Each round tries the closed-form connections
// from a set of paths, and the next round extends those paths by one move. A path is { pose, segments }.
import { normalizeAngle, toRadians } from "../geometry/angles";
import { getBoxBounds } from "../geometry/boxes";
import { advancePose } from "../kinematics";
import { sweepSegment } from "../physics/sweep";
import { findFirstResult } from "../search";
import { getVehicleBox } from "../vehicle";
import { connectToLine } from "./connections";
import { FULL_LEFT, FULL_RIGHT } from "./rules";

/** The later values are for a car that is wedged in closer than a plan would go. */
const CLEARANCES_M = [0.2, 0.1, 0.03];
const MAX_CURB_CLEARANCE_M = 0.03;
const ROUND_COUNT = 5;
const MAX_PATHS_PER_ROUND = 20;
const SHORT_MOVES_M = [0.5, 1.5];
const LONG_MOVE_M = 3;
const MIN_MOVE_M = 0.12;
/** A segment below this length is left out; the routine absorbs the difference. */
const NEGLIGIBLE_SEGMENT_M = 0.02;
const MAX_ARC_RAD = toRadians(110);
const MAX_STRAIGHT_M = 25;
const EXIT_ANGLES_RAD = [35, 50].map(toRadians);
const MAX_EXIT_MOVE_COUNT = 14;
/** Relative to the cost of one segment. */
const COST_PER_METER = 0.15;
const GEAR_CHANGE_COST = 1.5;

const getCost = (segments) =>
	segments.reduce(
		(cost, { distanceM }, index) =>
			cost +
			1 +
			COST_PER_METER * Math.abs(distanceM) +
			(distanceM * segments[index - 1]?.distanceM < 0 ? GEAR_CHANGE_COST : 0),
		0,
	);

const getLastLengthM = ({ segments }) => Math.abs(segments.at(-1).distanceM);

/** Appends as much of `segment` as is clear. `isComplete` says that all of it was. */
const extendPath = ({ targets, vehicle, layout }, path, segment, clearanceM) => {
	const curbClearanceM =
		layout.siteType === "lot" ? clearanceM : Math.min(clearanceM / 3, MAX_CURB_CLEARANCE_M);
	const { distanceM, limit } = sweepSegment(
		targets.all,
		path.pose,
		segment,
		clearanceM,
		curbClearanceM,
	);
	const pose = advancePose(path.pose, segment.steerRad, distanceM, vehicle.wheelbaseM);
	const { minX, maxX } = getBoxBounds(getVehicleBox(vehicle, pose));
	const isInBounds = minX > layout.bounds.minX && maxX < layout.bounds.maxX;
	return {
		pose,
		segments: [...path.segments, { ...segment, distanceM }],
		isInBounds,
		isComplete: !limit && isInBounds,
	};
};

const extendByOneMove = (space, path, clearanceM) =>
	[1, -1].flatMap((direction) =>
		[FULL_LEFT, 0, FULL_RIGHT].flatMap((steerRad) => {
			if (path.segments.at(-1)?.steerRad === steerRad) return [];
			const move = (lengthM) =>
				extendPath(space, path, { steerRad, distanceM: direction * lengthM }, clearanceM);
			const longest = move(LONG_MOVE_M);
			const freeM = getLastLengthM(longest);
			const shorter = SHORT_MOVES_M.filter((lengthM) => lengthM < freeM - MIN_MOVE_M).map(move);
			return freeM < MIN_MOVE_M ? [] : [...shorter, longest].filter(({ isInBounds }) => isInBounds);
		}),
	);

/** Leaving a tight gap takes more moves than the rounds would reach, so it is offered whole. */
const findGapExit = (space, startPath, exitRad, clearanceM) => {
	let path = startPath;
	for (let index = 0; index < MAX_EXIT_MOVE_COUNT && path.pose.headingRad < exitRad; index++) {
		const direction = index % 2 === 0 ? 1 : -1;
		const distanceM = direction * space.vehicle.turningRadiusM * (exitRad - path.pose.headingRad);
		const extended = extendPath(
			space,
			path,
			{ steerRad: direction * FULL_LEFT, distanceM },
			clearanceM,
		);
		if (direction > 0 && extended.isComplete) return extended;
		if (getLastLengthM(extended) >= MIN_MOVE_M) path = extended;
		// With a tire at the curb, only a straight reverse makes room.
		else if (direction < 0)
			path = extendPath(space, path, { steerRad: 0, distanceM: -LONG_MOVE_M }, clearanceM);
	}
	return null;
};

const connectPaths = (space, paths, linePose, clearanceM) => {
	const isPlausible = ({ steerRad, distanceM }) =>
		Math.abs(distanceM) <= (steerRad ? MAX_ARC_RAD * space.vehicle.turningRadiusM : MAX_STRAIGHT_M);
	const options = paths.flatMap((path) =>
		connectToLine(space.vehicle, path.pose, linePose)
			.filter((pair) => pair.every(isPlausible))
			.map((pair) => pair.filter(({ distanceM }) => Math.abs(distanceM) >= NEGLIGIBLE_SEGMENT_M))
			.map((segments) => ({ path, segments, cost: getCost([...path.segments, ...segments]) })),
	);
	return findFirstResult(
		options.sort((first, second) => first.cost - second.cost),
		({ path, segments }) =>
			segments.reduce((current, segment) => {
				const extended = current && extendPath(space, current, segment, clearanceM);
				return extended?.isComplete ? extended : null;
			}, path),
	);
};

const searchPath = (space, startPath, linePose, clearanceM) => {
	const { siteType, lane } = space.layout;
	const isInGap = siteType === "street" && startPath.pose.y < lane.minY;
	let paths = [startPath];
	for (let round = 0; round < ROUND_COUNT; round++) {
		const connected = connectPaths(space, paths, linePose, clearanceM);
		if (connected) return connected;
		paths = [
			...(round === 0 && isInGap
				? EXIT_ANGLES_RAD.flatMap(
						(exitRad) => findGapExit(space, startPath, exitRad, clearanceM) ?? [],
					)
				: []),
			...paths
				.flatMap((path) => extendByOneMove(space, path, clearanceM))
				// A long move ends in open space, where a connection is most likely to fit.
				.sort((first, second) => getLastLengthM(second) - getLastLengthM(first)),
		].slice(0, MAX_PATHS_PER_ROUND);
	}
	return null;
};

/** Joins neighboring segments that have the same steering, and drops those that go nowhere. */
const mergeSegments = (segments) =>
	segments.reduce((merged, { steerRad, distanceM }) => {
		const totalM = distanceM + (merged.at(-1)?.steerRad === steerRad ? merged.pop().distanceM : 0);
		return Math.abs(totalM) < 0.002 ? merged : [...merged, { steerRad, distanceM: totalM }];
	}, []);

/** Returns the segments from `pose` onto the line through `linePose`, or null. */
export const findPathToLine = (space, pose, linePose) => {
	const startPath = {
		pose: { ...pose, headingRad: normalizeAngle(pose.headingRad) },
		segments: [],
	};
	const path = findFirstResult(CLEARANCES_M, (clearanceM) =>
		searchPath(space, startPath, linePose, clearanceM),
	);
	return path && mergeSegments(path.segments);
};
