import { toRadians } from "../../simulation/geometry/angles";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { findDraggedGaze } from "./draggedGaze";
import { createHeadPose, moveEye } from "./headPose";
import { getFocalLengthPt } from "./perspectiveCameras";

/** Above 1, so that one swipe across a phone reaches a shoulder. */
const DRAG_GAIN = 1.7;
const MAX_YAW_RAD = toRadians(175);
const MIN_PITCH_RAD = toRadians(-45);
const MAX_PITCH_RAD = toRadians(25);

const TURN_RATE_PER_S = 11;
const EASE_IN_S = 0.25;
/** A turn ends when every field of the head pose is this close to its target. */
const SETTLED_ERROR = 0.0005;
/** The view narrows onto a mirror only over the last part of the turn. */
const MAGNIFICATION_RANGE_RAD = 0.5;

const POSE_FIELDS = Object.keys(createHeadPose());

const findActor = (actors, actorType) => {
	let index = 0;
	while (actors[index].actorType !== actorType) index++;
	return actors[index];
};

/** Moves `head` by `fraction` of the way to `target`, and returns the largest remaining error. */
const approachTarget = (head, target, fraction) => {
	const turnRad = Math.abs(target.yawRad - head.yawRad);
	const fieldScale = Math.min(
		Math.max(1, target.fieldScale),
		target.fieldScale + turnRad / MAGNIFICATION_RANGE_RAD,
	);
	let maxError = 0;
	for (let index = 0; index < POSE_FIELDS.length; index++) {
		const field = POSE_FIELDS[index];
		const targetValue = field === "fieldScale" ? fieldScale : target[field];
		head[field] = interpolate(head[field], targetValue, fraction);
		maxError = Math.max(maxError, Math.abs(target[field] - head[field]));
	}
	return maxError;
};

/**
 * Returns `turnHead(viewState, state, view, deltaS)`, which advances `viewState.head` and returns
 * true while it is still turning. With `isMotionReduced`, the head cuts to its target.
 */
export const createHeadTurner = (driverView, headAimer, isMotionReduced) => {
	const target = createHeadPose();
	let isTargetFree = false;
	let turnTimeS = 0;

	const applyDrag = ({ head, dragXPt, dragYPt }, renderView) => {
		const radiansPerPoint = DRAG_GAIN / getFocalLengthPt(renderView);
		head.yawRad = clamp(head.yawRad + dragXPt * radiansPerPoint, -MAX_YAW_RAD, MAX_YAW_RAD);
		head.pitchRad = clamp(head.pitchRad + dragYPt * radiansPerPoint, MIN_PITCH_RAD, MAX_PITCH_RAD);
		Object.assign(target, head);
		moveEye(target, driverView.getEyeAtYaw(head.yawRad));
		headAimer.frameWindow(target, renderView);
	};

	return (viewState, { renderPose, actors }, renderView, deltaS) => {
		const isFirstFrame = !viewState.head;
		if (isFirstFrame) {
			viewState.head = createHeadPose();
			headAimer.aimAtGaze(viewState.head, "windshield", renderView);
		}

		const { headTarget, step, gaze, actorType } = viewState;
		const isDragging = viewState.dragXPt !== 0 || viewState.dragYPt !== 0;
		if (headTarget === "step") headAimer.aimAtStep(target, step, renderPose, renderView);
		else if (headTarget === "gaze") headAimer.aimAtGaze(target, gaze, renderView);
		else if (headTarget === "actor") {
			headAimer.aimAtActor(target, findActor(actors, actorType), renderPose, renderView);
		} else if (isDragging || !isTargetFree) applyDrag(viewState, renderView);
		isTargetFree = headTarget === "free";
		viewState.draggedGaze = isTargetFree ? findDraggedGaze(driverView, target, renderView) : null;
		viewState.dragXPt = 0;
		viewState.dragYPt = 0;

		turnTimeS += deltaS;
		const ratePerS = TURN_RATE_PER_S * Math.min(1, turnTimeS / EASE_IN_S);
		const error = approachTarget(viewState.head, target, 1 - Math.exp(-ratePerS * deltaS));
		if (error > SETTLED_ERROR && !isMotionReduced && !isFirstFrame) return true;

		Object.assign(viewState.head, target);
		turnTimeS = 0;
		return isDragging;
	};
};
