import { createSensors } from "../aids/sensors";
import { clamp } from "../geometry/scalars";
import { advancePose } from "../kinematics";
import { createTraffic } from "../traffic";
import {
	GEAR_DIRECTIONS,
	getGear,
	MAX_WHEEL_RAD,
	toSteerRad,
	WHEEL_RATE_RAD_PER_S,
} from "../vehicle";
import {
	createBodyCollider,
	createContact,
	createStaticColliders,
	getClearanceM,
} from "../physics/colliders";
import { getNextSpeedMps, getThrottleSpeedMps } from "../physics/controls";
import { blendPoses, copyPose } from "../geometry/poses";
import { stepToward, TIME_STEP_S } from "../physics/timeStep";

const MAX_CATCH_UP_S = 0.25;
/** Absorbs the rounding of summed frame times, so that every frame rate runs the same steps. */
const TIME_TOLERANCE_S = 1e-9;
const CONTACT_TOLERANCE_M = 0.0005;
/** Below the range from which colliders report Infinity. */
const MAX_CLEARANCE_BOUND_M = 0.5;
const EASE_DECELERATION_MPS2 = 1;

/**
 * Returns the fixed-step physics that an attempt and the demo share. In each step,
 * `controller.beforeMove(limits)` may lower `limits.stopDistanceM` (the car eases to a stop exactly
 * there) and `limits.speedMps`; then `controller.afterMove(distanceM, contact)` gets the outcome.
 */
export const createEngine = ({ layout, plan }, startPose, input) => {
	const { vehicle } = layout;
	const traffic = createTraffic(layout, startPose);
	const sensors = createSensors(layout, traffic.bodies);
	const staticColliders = createStaticColliders(layout);
	const bodyColliders = traffic.bodies.map(createBodyCollider);
	const colliders = [...staticColliders, ...bodyColliders];
	const state = {
		timeS: 0,
		pose: copyPose(startPose),
		renderPose: copyPose(startPose),
		wheelRad: input.wheelRad,
		steerRad: toSteerRad(input.wheelRad),
		speedMps: 0,
		travelledM: 0,
		gear: input.gear,
		isBraking: true,
		signal: null,
		signalTimeS: 0,
		gaze: null,
		gazeDurationS: 0,
		actors: traffic.actors,
		sensors: sensors.readings,
		plan,
		step: null,
		remainingM: Infinity,
		targetWheelRad: null,
		cueIntensity: 0,
	};
	const previousPose = copyPose(startPose);
	const trialPose = copyPose(startPose);
	const appliedInput = { ...input };
	const limits = { stopDistanceM: Infinity, speedMps: Infinity };
	const { lengthM, widthM, turningRadiusM } = vehicle;
	/** No point of the car moves faster than this multiple of the rear axle's speed. */
	const maxSpeedRatio = Math.hypot(turningRadiusM + widthM / 2, lengthM) / turningRadiusM;
	let clearanceBoundM = 0;
	let accumulatorS = 0;
	let holdDurationS = 0;
	let isSettled = true;

	const moveTrialPose = (distanceM) =>
		advancePose(state.pose, state.steerRad, distanceM, vehicle.wheelbaseM, trialPose);

	const getClearanceAfterM = (distanceM, testedColliders) =>
		getClearanceM(testedColliders, vehicle, moveTrialPose(distanceM));

	/** Measures the static colliders again only when the car may have used up its last clearance. */
	const isStepClear = (distanceM) => {
		clearanceBoundM -= maxSpeedRatio * Math.abs(distanceM);
		if (bodyColliders.length > 0 && getClearanceAfterM(distanceM, bodyColliders) < 0) return false;
		if (clearanceBoundM < 0) {
			const clearanceM = getClearanceAfterM(distanceM, staticColliders);
			clearanceBoundM = Math.min(clearanceM, MAX_CLEARANCE_BOUND_M);
		}
		return clearanceBoundM >= 0;
	};

	const zeroSpeed = () => {
		state.speedMps = 0;
		state.isBraking = true;
		holdDurationS = 0;
	};

	const getTargetWheelRad = () => clamp(input.wheelRad, -MAX_WHEEL_RAD, MAX_WHEEL_RAD);

	/** Returns true while the wheel is short of its input. */
	const turnWheel = () => {
		const targetWheelRad = getTargetWheelRad();
		state.wheelRad = stepToward(state.wheelRad, targetWheelRad, WHEEL_RATE_RAD_PER_S);
		state.steerRad = toSteerRad(state.wheelRad);
		return state.wheelRad !== targetWheelRad;
	};

	const updateSpeed = () => {
		const maxSpeedMps = Math.min(
			input.isThrottlePressed ? getThrottleSpeedMps(state.gear, holdDurationS) : 0,
			limits.speedMps,
			Math.sqrt(2 * EASE_DECELERATION_MPS2 * limits.stopDistanceM),
		);
		const direction = GEAR_DIRECTIONS[state.gear];
		state.isBraking = maxSpeedMps === 0 || direction * state.speedMps < 0;
		holdDurationS = state.isBraking ? 0 : holdDurationS + TIME_STEP_S;
		state.speedMps = getNextSpeedMps(state.speedMps, state.isBraking ? 0 : direction * maxSpeedMps);
	};

	// No point of the car moves more than 7 cm in a step, which is less than its corner radius, so
	// an overlap test at the end of each step cannot miss an obstacle.
	const findObstruction = (distanceM) => {
		const bodyIndex = traffic.findBodyInPath(Math.sign(distanceM));
		if (bodyIndex >= 0) return { clearM: 0, colliderIndex: staticColliders.length + bodyIndex };
		if (isStepClear(distanceM)) return null;

		let clearM = 0;
		let blockedM = distanceM;
		while (Math.abs(blockedM - clearM) > CONTACT_TOLERANCE_M) {
			const middleM = (clearM + blockedM) / 2;
			if (getClearanceAfterM(middleM, colliders) >= 0) clearM = middleM;
			else blockedM = middleM;
		}
		moveTrialPose(blockedM);
		const isOverlapping = (collider) => getClearanceM([collider], vehicle, trialPose) < 0;
		return { clearM, colliderIndex: colliders.findIndex(isOverlapping) };
	};

	const runStep = (controller) => {
		const previousWheelRad = state.wheelRad;
		copyPose(state.pose, previousPose);
		state.timeS += TIME_STEP_S;
		state.gear = input.gear;
		traffic.update(state, toSteerRad(getTargetWheelRad()));
		traffic.updateHazard();

		limits.stopDistanceM = Infinity;
		limits.speedMps = Infinity;
		controller.beforeMove(limits);
		if (turnWheel() && state.speedMps === 0) limits.speedMps = 0;
		updateSpeed();

		const { stopDistanceM } = limits;
		const freeDistanceM = clamp(state.speedMps * TIME_STEP_S, -stopDistanceM, stopDistanceM);
		const obstruction = freeDistanceM === 0 ? null : findObstruction(freeDistanceM);
		const distanceM = obstruction ? obstruction.clearM : freeDistanceM;
		if (distanceM !== 0) copyPose(moveTrialPose(distanceM), state.pose);
		state.travelledM += distanceM;
		const { speedMps } = state;
		if (obstruction || Math.abs(distanceM) === stopDistanceM) zeroSpeed();

		isSettled = distanceM === 0 && state.wheelRad === previousWheelRad;
		Object.assign(appliedInput, input);
		controller.afterMove(
			distanceM,
			obstruction && {
				...createContact(colliders, obstruction.colliderIndex, vehicle, state.pose, speedMps),
				backOffGear: getGear(-freeDistanceM),
			},
		);
	};

	const updateOutputs = () => {
		const fraction = clamp(accumulatorS / TIME_STEP_S, 0, 1);
		blendPoses(previousPose, state.pose, fraction, state.renderPose);
		traffic.blendActors(fraction);
		sensors.update(state);
	};

	const advance = (deltaS, controller) => {
		if (deltaS > 0) accumulatorS += Math.min(deltaS, MAX_CATCH_UP_S);
		while (accumulatorS >= TIME_STEP_S - TIME_TOLERANCE_S) {
			accumulatorS -= TIME_STEP_S;
			runStep(controller);
		}
		state.gear = input.gear;
		updateOutputs();
	};

	const isIdle = () =>
		isSettled &&
		traffic.bodies.length === 0 &&
		input.wheelRad === appliedInput.wheelRad &&
		input.gear === appliedInput.gear &&
		input.isThrottlePressed === appliedInput.isThrottlePressed;

	const stop = () => {
		input.isThrottlePressed = false;
		zeroSpeed();
	};

	/** Moves the standing car to `pose`, with the wheel and the gear of `input`. */
	const resetPose = (pose) => {
		stop();
		copyPose(pose, state.pose);
		copyPose(pose, previousPose);
		clearanceBoundM = 0;
		state.wheelRad = input.wheelRad;
		state.steerRad = toSteerRad(input.wheelRad);
		state.gear = input.gear;
		traffic.reset(pose);
		updateOutputs();
	};

	updateOutputs();
	return {
		state,
		traffic,
		staticColliders,
		advance,
		isIdle,
		zeroSpeed,
		stop,
		resetPose,
	};
};
