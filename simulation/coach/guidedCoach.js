import { toRadians } from "../geometry/angles";
import { clamp } from "../geometry/scalars";
import { planRecovery } from "../planner";
import { ARRIVAL_TOLERANCE_M, guideStep } from "../planner/stepProgress";
import { CRITERIA } from "../rules/criteria";
import { isParked } from "../rules/passChecks";
import { GEAR_DIRECTIONS, getGear } from "../vehicle";
import { createDualBrake, WHEEL_TOLERANCE_RAD } from "./dualBrake";

/** On an unwind, the car slows as the wheel error grows from the first angle to the second. */
const UNWIND_TOLERANCE_RAD = toRadians(30);
const UNWIND_STOP_RAD = toRadians(60);
const UNWIND_SPEED_MPS = 0.8;
const MIN_UNWIND_SPEED_MPS = 0.1;
/** A learner who stops this close to a reference point has reached it. */
const STOP_TOLERANCE_M = 0.03;
/** Beyond these, the rest of the routine is worked out again from where the car stands. */
const MAX_DEVIATION_M = 0.005;
const MAX_HEADING_ERROR_RAD = toRadians(0.1);

/**
 * Returns the instructor of the Guided level. It writes the current step to `engine.state` and its
 * advice to the snapshot `draft`. Without a `firstStep` it begins wherever the car stands.
 */
export const createGuidedCoach = ({
	layout,
	firstStep,
	engine,
	input,
	draft,
	queueEvent,
	getChecks,
}) => {
	const { state, traffic } = engine;
	const brake = createDualBrake(layout, state, input);
	const progress = {};
	/** The coach's brake holds until the learner releases the throttle. */
	let isBrakeHeld = false;
	let hasMovedSinceCheck = false;
	let hasStartedStep = false;
	let backOffGear = null;

	const setStep = (step) => guideStep(state, step ?? null, layout.vehicle.wheelbaseM, progress);

	const getNeededWheel = () => {
		const errorRad = state.targetWheelRad - input.wheelRad;
		const unwindToleranceRad = draft.needsWheel ? UNWIND_TOLERANCE_RAD : UNWIND_STOP_RAD;
		const toleranceRad = state.step.wheel === "unwind" ? unwindToleranceRad : WHEEL_TOLERANCE_RAD;
		if (Math.abs(errorRad) < toleranceRad) return null;
		return errorRad > 0 ? "left" : "right";
	};

	const getInstruction = () => {
		const isDone = !state.step && !backOffGear;
		if (draft.hazard && !isDone) return "wait";
		if (isBrakeHeld) return draft.reachedStep ? "reached" : "release";
		if (isDone) return "finish";
		if (backOffGear) return "backOff";
		// The target mark moves during an unwind, so "prepare" and "drive" would keep alternating.
		const isBehindMark = hasStartedStep && state.step.wheel === "unwind";
		return draft.needsGear || (draft.needsWheel && !isBehindMark) ? "prepare" : "drive";
	};

	const updateAdvice = () => {
		const stepGear = state.step?.gear ?? state.gear;
		draft.needsGear = backOffGear ?? (stepGear === state.gear ? null : stepGear);
		draft.needsWheel = state.step && getNeededWheel();
		draft.hazard = traffic.getHazard();
		draft.instruction = getInstruction();
	};

	const getRemainingSteps = () => (state.step ? state.plan.steps.slice(state.step.index) : []);

	const replan = () => {
		const doneSteps = state.plan.steps.slice(0, state.step?.index);
		const plan = planRecovery(layout, state.pose, {
			ruleId: state.step?.ruleId,
			firstIndex: doneSteps.length,
		});
		state.plan = { ...state.plan, steps: [...doneSteps, ...(plan?.steps ?? [])] };
		setStep(plan?.steps[0]);
	};

	const isOnPlan = () =>
		state.step
			? progress.deviationM <= MAX_DEVIATION_M &&
				Math.abs(progress.headingErrorRad) <= MAX_HEADING_ERROR_RAD &&
				!draft.contact
			: isParked(layout, state.pose);

	/** Returns the first check that no further driving can pass. The moves include those still to come. */
	const findFailure = () =>
		getChecks(getRemainingSteps().flatMap(({ segments }) => segments))
			.filter(({ id, passed }) => !passed && CRITERIA[id].isFinal)
			.at(-1)?.id ?? null;

	const checkStandingCar = () => {
		if (!isOnPlan()) replan();
		const isClear = state.step || (!draft.contact && isParked(layout, state.pose));
		backOffGear = isClear
			? null
			: (draft.contact?.backOffGear ?? getGear(-GEAR_DIRECTIONS[state.gear]));
		draft.failure = findFailure();
		hasMovedSinceCheck = false;
	};

	const completeStep = () => {
		engine.zeroSpeed();
		queueEvent({ eventType: "stepReached", step: state.step });
		draft.reachedStep = state.step;
		isBrakeHeld = true;
		hasStartedStep = false;
		setStep(state.plan.steps[state.step.index + 1]);
	};

	const getUnwindSpeedMps = () => {
		const slackRad = UNWIND_STOP_RAD - Math.abs(state.targetWheelRad - state.wheelRad);
		if (slackRad <= 0) return 0;
		const speedMps = (UNWIND_SPEED_MPS * slackRad) / (UNWIND_STOP_RAD - UNWIND_TOLERANCE_RAD);
		return clamp(speedMps, MIN_UNWIND_SPEED_MPS, UNWIND_SPEED_MPS);
	};

	/** After a contact, any wheel position will do for getting clear. */
	const isBackingOff = () => state.gear === (backOffGear ?? draft.contact?.backOffGear);

	const beforeMove = (limits) => {
		const { step } = state;
		const direction = Math.sign(state.speedMps) || GEAR_DIRECTIONS[state.gear];
		limits.stopDistanceM = brake.getStopDistanceM(isBackingOff());
		if (step && direction === GEAR_DIRECTIONS[step.gear]) {
			limits.stopDistanceM = Math.min(
				limits.stopDistanceM,
				Math.max(state.remainingM, ARRIVAL_TOLERANCE_M),
			);
			if (step.wheel === "unwind") limits.speedMps = getUnwindSpeedMps();
		}
		if (isBrakeHeld || traffic.getHazard()) limits.speedMps = 0;
	};

	const findMistake = () => {
		const { step } = state;
		if (!step) return null;
		if (state.gear !== step.gear) return "wrongGear";
		if (step.wheel === "unwind" || !getNeededWheel()) return null;
		if (step.wheel === "straight") return "notStraight";
		return state.wheelRad * state.targetWheelRad < 0 ? "wrongWay" : "partialLock";
	};

	const afterMove = (distanceM, contact) => {
		if (distanceM !== 0 || contact) {
			hasMovedSinceCheck = true;
			hasStartedStep = true;
			brake.recordMove(distanceM);
			setStep(state.step);
			if (!isBrakeHeld) Object.assign(draft, { mistake: null, nearTarget: null });
		}
		if (!isBrakeHeld && (contact || brake.isDue(isBackingOff()))) {
			Object.assign(draft, {
				mistake: findMistake(),
				nearTarget: contact ? null : brake.intervene(),
			});
			isBrakeHeld = true;
			hasMovedSinceCheck = true;
		}
		if (hasMovedSinceCheck) {
			const toleranceM = state.speedMps === 0 ? STOP_TOLERANCE_M : ARRIVAL_TOLERANCE_M;
			if (state.remainingM <= toleranceM) completeStep();
			if (state.speedMps === 0) checkStandingCar();
		}
		if (isBrakeHeld && !input.isThrottlePressed && state.speedMps === 0) {
			isBrakeHeld = false;
			draft.reachedStep = null;
			brake.resetAllowance();
		}
		updateAdvice();
	};

	if (!firstStep) state.plan = { ...state.plan, steps: [] };
	setStep(firstStep);
	checkStandingCar();
	updateAdvice();
	return { beforeMove, afterMove };
};
