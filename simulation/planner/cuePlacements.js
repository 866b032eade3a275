// A reference point is a position on the ground relative to the car. An object at that position shows
// a driver where the point appears in a real car, whatever its windows, mirrors and seat.
import { MIRROR_GAZES } from "../body";
import { toLocalPoint } from "../geometry/frames";
import { roundToDigits, roundToMultiple } from "../geometry/scalars";
import { addScaled, createDirection, getHorizontalDistanceM } from "../geometry/vectors";
import { getCuePoint, getTaughtCue } from "../routines/cues";
import { solveLayout } from "../routines/solveLayout";
import { findMinimum } from "../search";
import { getTirePoints } from "../vehicle";

/**
 * @typedef {object} Placement
 * @property {import("./steps").Step} step For a point on the backup camera, the result of toCameraStep.
 * @property {"tall" | "low" | "rope"} objectType A rope runs between two positions.
 * @property {Position[]} positions
 * @property {boolean} [isAtMirrorTop] The mirror is to be tilted until the object is at the top of its glass.
 *
 * @typedef {object} Position As it is measured with a tape.
 * @property {{ x: number, y: number }} tire The outer contact point of the nearest tire, in the car frame.
 * @property {number} forwardM Along the car's side; negative toward the rear.
 * @property {number} outwardM Square to that side; negative toward the car's axis.
 */

/** A farther point gives only a direction. At this range, 10 cm of eye position is under 1°. */
const MAX_RANGE_M = 7;
/** Hoods and sills differ, so the road can come into view this much nearer or farther. */
const ROPE_END_OFFSETS_M = [-1.5, 3];
const TAPE_INCREMENT_M = 0.05;

export const getPositionPoint = ({ tire, forwardM, outwardM }) => ({
	x: tire.x + forwardM,
	y: tire.y + Math.sign(tire.y) * outwardM,
	z: 0,
});

const readTape = (distanceM) => roundToDigits(roundToMultiple(distanceM, TAPE_INCREMENT_M), 2);

const measurePosition = (vehicle, point) => {
	const tire = findMinimum(getTirePoints(vehicle), (other) => getHorizontalDistanceM(other, point));
	return {
		tire,
		forwardM: readTape(point.x - tire.x),
		outwardM: readTape(Math.sign(tire.y) * (point.y - tire.y)),
	};
};

const locateLineCue = ({ features, vehicle }, { featureId, sightLine }, pose) => {
	const { gaze, groundPoint, directionX, directionY } = sightLine;
	const direction = createDirection(features.get(featureId).line.headingRad - pose.headingRad, 0);
	if (MIRROR_GAZES.includes(gaze)) {
		// The road behind a door handle is hidden by the car, but where the line leaves the flank it shows.
		const insetM = (Math.sign(groundPoint.y) * vehicle.widthM) / 2 - groundPoint.y;
		return { objectType: "low", points: [addScaled(groundPoint, direction, insetM / direction.y)] };
	}
	const awaySign = Math.sign(direction.x * directionX + direction.y * directionY);
	return {
		objectType: "rope",
		points: ROPE_END_OFFSETS_M.map((offsetM) =>
			addScaled(groundPoint, direction, awaySign * offsetM),
		),
	};
};

/** Uses the taught sight line, not the ideal path's trim, so that one point serves every spot with that cue. */
const locatePointCue = (space, cue, pose) => {
	const { origin, directionX: x, directionY: y } = cue.sightLine;
	const rangeM = getHorizontalDistanceM(origin, toLocalPoint(pose, getCuePoint(space, cue, pose)));
	return {
		objectType: "tall",
		points: [addScaled(origin, { x, y, z: 0 }, Math.min(MAX_RANGE_M, rangeM))],
	};
};

const isAtMirrorTop = ({ partId, offsetM }) => partId.startsWith("mirrorTop") && offsetM === 0;

/** Returns `step` as a driver reads it on the backup camera. It must have a `cameraCue`. */
export const toCameraStep = (step) => ({
	...step,
	gaze: "camera",
	cue: { ...step.cameraCue, angleDeg: step.cue.angleDeg },
});

/** @returns {Placement[]} Those of a `lesson`'s line-ups, but for the stop before the first turn. */
export const listCuePlacements = ({ layout, plan }) => {
	const { space, route } = solveLayout(layout);
	const { vehicle, roadSign } = layout;

	return plan.steps.flatMap((step) => {
		const leg = route.legs[step.index];
		const cue = getTaughtCue(leg.cue);
		const isLineUp = cue.sightLine && space.features.has(cue.featureId);
		if (!isLineUp || (step.index === 0 && !step.isTurn)) return [];

		const locateCue = cue.cueType === "edge" ? locateLineCue : locatePointCue;
		const { objectType, points } = locateCue(space, cue, leg.endPose);
		const positions = points.map(({ x, y }) => measurePosition(vehicle, { x, y: roadSign * y }));
		const cameraPoint =
			step.cameraCue && toLocalPoint(step.triggerPose, step.cameraCue.featurePoint);
		return [
			{ step, objectType, positions, isAtMirrorTop: isAtMirrorTop(cue.sightLine) },
			cameraPoint && {
				step: toCameraStep(step),
				objectType: "low",
				positions: [measurePosition(vehicle, cameraPoint)],
			},
		].filter(Boolean);
	});
};
