// Find my points, as a driver does it: measure, place the object, sit down and mark where it appears.
import { getParts, getViewpoint, isPointVisible, MIRROR_GAZES } from "../../simulation/body";
import { normalizeAngle, toRadians } from "../../simulation/geometry/angles";
import { createRange } from "../../simulation/geometry/scalars";
import {
	addScaled,
	createDirection,
	getAngleRad,
	getHorizontalDistanceM,
	subtractPoints,
} from "../../simulation/geometry/vectors";
import { getPositionPoint, listCuePlacements } from "../../simulation/planner/cuePlacements";
import { DRIVER_ERRORS } from "../../simulation/referencePoints/driverErrors";
import { createSightLine } from "../../simulation/referencePoints/sightLines";
import { findCheapEnough } from "../../simulation/routines/applyFit";
import { getTaughtCue } from "../../simulation/routines/cues";
import { solveLayout } from "../../simulation/routines/solveLayout";
import { findFirstResult } from "../../simulation/search";
import { createRealCarAdapter, createRealSights } from "./realCar";

/**
 * The limits of the uniform errors of each measured distance, and of its direction. They are assumptions.
 * A tape that lies along both tires lines up two edges; the right angle from it is judged by eye.
 */
export const MEASURING_ERRORS = {
	tape: { fixedM: 0.03, fraction: 0.01, alongRad: DRIVER_ERRORS.edgeRad, squareRad: toRadians(2) },
	paces: { fixedM: 0.1, fraction: 0.1, alongRad: toRadians(4), squareRad: toRadians(4) },
};

const WINDOW_GAZES = ["windshield", "sideWindowL", "sideWindowR", "shoulderL", "shoulderR"];
const TALL_OBJECT_HEIGHTS_M = createRange(0, 1.2, 0.15);
/** The angles from a hidden object at which the nearest edge of what hides it is sought. */
const SEARCH_ANGLES_RAD = createRange(0, 20, 1).flatMap((deg) => [deg, -deg].map(toRadians));
const LOW_OBJECT_RADIUS_M = 0.1;
const ROPE_FRACTIONS = createRange(0, 1, 0.005);

/** Returns where the object of `position` ends up. Neither run of the tape is quite in its direction. */
const placeObject = (
	random,
	{ fixedM, fraction, alongRad, squareRad },
	{ tire, forwardM, outwardM },
) => {
	const measure = (distanceM, otherM, directionRad) =>
		distanceM * (1 + random.getError(fraction)) +
		random.getError(fixedM) +
		otherM * random.getError(directionRad);
	return getPositionPoint({
		tire,
		forwardM: measure(forwardM, outwardM, squareRad),
		outwardM: measure(outwardM, forwardM, alongRad),
	});
};

/** A real car can show a point in another window than the taught one. */
const findGaze = (view, taughtGaze, points) =>
	[taughtGaze, ...(WINDOW_GAZES.includes(taughtGaze) ? WINDOW_GAZES : [])].find((gaze) =>
		points.some((point) => isPointVisible(view, gaze, point)),
	);

const getBearingRad = (origin, point) => Math.atan2(point.y - origin.y, point.x - origin.x);

const getOuterSide = (point) => ({
	...point,
	y: point.y + Math.sign(point.y) * LOW_OBJECT_RADIUS_M,
});

/** Each returns the `gaze` and the `point` of the ground that the driver marks, or null if none shows. */
const OBSERVERS = {
	low: (view, gaze, [point]) =>
		isPointVisible(view, gaze, getOuterSide(point)) ? { gaze, point } : null,
	tall: (view, taughtGaze, [objectPoint]) => {
		const origin = { ...getViewpoint(view, taughtGaze), z: 0 };
		return findFirstResult(SEARCH_ANGLES_RAD, (angleRad) => {
			const direction = createDirection(getBearingRad(origin, objectPoint) + angleRad, 0);
			const point = addScaled(origin, direction, getHorizontalDistanceM(origin, objectPoint));
			const gaze = findGaze(
				view,
				taughtGaze,
				TALL_OBJECT_HEIGHTS_M.map((z) => ({ ...point, z })),
			);
			return gaze && { gaze, point };
		});
	},
	rope: (view, taughtGaze, [nearEnd, farEnd]) =>
		findFirstResult(ROPE_FRACTIONS, (fraction) => {
			const point = addScaled(nearEnd, subtractPoints(farEnd, nearEnd), fraction);
			const gaze = findGaze(view, taughtGaze, [point]);
			return gaze && { gaze, point };
		}),
};

/** In a window only the bearing counts, because a mark there is a position along the sill or the hood. */
const getSeparationRad = ({ gaze, origin, point }, otherPoint) => {
	if (!MIRROR_GAZES.includes(gaze)) {
		return Math.abs(
			normalizeAngle(getBearingRad(origin, point) - getBearingRad(origin, otherPoint)),
		);
	}
	return getAngleRad(subtractPoints(point, origin), subtractPoints(otherPoint, origin));
};

/**
 * The mark is on the photo, not on the glass. The driver remembers it as a distance from the nearest
 * visible edge, with the errors of an edge and of a stated distance, or else as an unmarked position.
 */
const getEdgeErrors = (view, line) => {
	const edges = getParts(view, [line.gaze]).filter(({ isEdge }) => isEdge);
	const offsetErrorRad =
		DRIVER_ERRORS.statedDistanceFraction *
		Math.min(...edges.map(({ point }) => getSeparationRad(line, point)));
	return DRIVER_ERRORS.edgeRad + offsetErrorRad < DRIVER_ERRORS.unmarkedRad
		? { partErrorRad: DRIVER_ERRORS.edgeRad, offsetErrorRad }
		: null;
};

/** A sticker is an edge, and it is put on with the error of lining up two edges. */
const STICKER_ERRORS = {
	partErrorRad: DRIVER_ERRORS.edgeRad,
	offsetErrorRad: DRIVER_ERRORS.edgeRad,
};

/** Each returns the errors of a mark's sight line, or null for those of an unmarked position. */
const MARK_ERRORS = {
	nearestEdge: getEdgeErrors,
	sticker: (view, line) => {
		const errors = getEdgeErrors(view, line);
		const isBesideEdge = errors?.offsetErrorRad < STICKER_ERRORS.offsetErrorRad;
		return WINDOW_GAZES.includes(line.gaze) && !isBesideEdge ? STICKER_ERRORS : errors;
	},
	unmarked: () => null,
};

/**
 * The app has the driver raise a tilted mirror until it shows the foot of the object, and set one whose
 * cue is the top of the glass so that the foot only just shows.
 */
const listMirrorRaisesRad = (placements) =>
	createRange(placements.some(({ isAtMirrorTop }) => isAtMirrorTop) ? -4 : 0, 6, 0.5).map(
		toRadians,
	);

const createMarkLine = (view, { partId, offsetM, onlyCueType }, { gaze, point }, markType) => {
	const line = createSightLine(view, { id: partId, gaze, point });
	return {
		...line,
		...MARK_ERRORS[markType](view, line),
		offsetM,
		onlyCueType,
		groundPoint: point,
	};
};

/**
 * Returns the `adaptRoutine` of a driver who has found the points of `lesson` in a car with `deviations`,
 * with one of MEASURING_ERRORS. A point that they cannot see keeps its taught words.
 * `markType` is a key of MARK_ERRORS.
 */
export const createOwnMarksAdapter = (lesson, deviations, { random, errors, markType }) => {
	const demo = solveLayout(lesson.layout);
	const placements = listCuePlacements(lesson).map(({ positions, ...placement }) => ({
		...placement,
		points: positions
			.map((position) => placeObject(random, errors, position))
			.map((point) => ({ ...point, y: lesson.layout.roadSign * point.y })),
	}));

	const findMarks = (sights) =>
		placements.flatMap(({ step: { index, ruleId, gear }, objectType, points }) => {
			const { view } = sights[gear];
			const { sightLine } = getTaughtCue(demo.route.legs[index].cue);
			const observation = OBSERVERS[objectType](view, sightLine.gaze, points);
			return observation
				? { ruleId, sightLine: createMarkLine(view, sightLine, observation, markType) }
				: [];
		});

	const { sights, marks } = findCheapEnough(
		listMirrorRaisesRad(placements),
		(raiseRad) => {
			const raisedSights = createRealSights(demo, {
				...deviations,
				mirrorTiltRad: deviations.mirrorTiltRad + raiseRad,
			});
			const foundMarks = findMarks(raisedSights);
			return {
				sights: raisedSights,
				marks: foundMarks,
				cost: placements.length - foundMarks.length,
			};
		},
		0,
	);
	return createRealCarAdapter(demo, sights, marks);
};
