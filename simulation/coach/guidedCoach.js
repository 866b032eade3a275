import { GEAR_DIRECTIONS, getGear } from "../vehicle";
import { planRecovery } from "..";
import { toRadians } from "../geometry/angles";
import { clamp } from "../geometry/scalars";
import { isParked } from "../rules/passChecks";
import { canCompleteSteps, isOffPath, MAX_BACKTRACK_M } from "./planCheck";
import { ARRIVAL_TOLERANCE_M, guideStep } from "../planner/stepProgress";

/** The dry run assumes exact steering, and every control reaches straight and full lock exactly. */
const WHEEL_TOLERANCE_RAD = toRadians(1);
/** On an unwind, the car slows as the wheel error grows from the first angle to the second. */
const UNWIND_TOLERANCE_RAD = toRadians(30);
const UNWIND_STOP_RAD = toRadians(60);
const UNWIND_SPEED_MPS = 0.9;
const MIN_UNWIND_SPEED_MPS = 0.1;
/** A learner who stops this close to a reference point has reached it. */
const STOP_TOLERANCE_M = 0.03;
/** Without a step, the coach brakes and plans again after this distance. */
const UNPLANNED_DISTANCE_M = 0.4;

/**
 * Returns the instructor of the Guided level. It writes the current step to `engine.state` and its
 * advice to the snapshot `draft`, and has a brake of its own.
 */
export const createGuidedCoach = ({ layout, firstStep, engine, input, draft, queueEvent }) => {
	const { state, traffic, siteColliders } = engine;
	const progress = {};
	/** The coach's brake holds until the learner releases the throttle. */
	let isBrakeHeld = false;
	let isPlanVerified = true;
	let verifiedTravelledM = 0;
	let backOffGear = null;

	const setStep = (step) => guideStep(state, step ?? null, layout.vehicle.wheelbaseM, progress);

	const getWheelErrorRad = () => state.targetWheelRad - state.wheelRad;

	const getNeededWheel = () => {
		const errorRad = state.targetWheelRad - input.wheelRad;
		const unwindToleranceRad = draft.needsWheel ? UNWIND_TOLERANCE_RAD : UNWIND_STOP_RAD;
		const toleranceRad = state.step.wheel === "unwind" ? unwindToleranceRad : WHEEL_TOLERANCE_RAD;
		if (Math.abs(errorRad) < toleranceRad) return null;
		return errorRad > 0 ? "left" : "right";
	};

	const getInstruction = () => {
		if (!state.step && !backOffGear && isPlanVerified) return "finish";
		if (draft.hazard) return "wait";
		if (isBrakeHeld) return "release";
		if (backOffGear) return "backOff";
		if (!state.step) return "finish";
		return draft.needsGear || draft.needsWheel ? "prepare" : "drive";
	};

	const updateAdvice = () => {
		const stepGear = state.step?.gear ?? state.gear;
		draft.needsGear = backOffGear ?? (stepGear === state.gear ? null : stepGear);
		draft.needsWheel = state.step && getNeededWheel();
		draft.hazard = traffic.getHazard();
		draft.instruction = getInstruction();
	};

	/** `isBlocked` says that the car has just met something in the selected gear. */
	const replan = (isBlocked) => {
		const plan = planRecovery(layout, { ...state.pose });
		const hasSteps = plan?.steps.length > 0;
		draft.recovery = hasSteps ? plan.strategy : null;
		if (hasSteps) {
			state.plan = plan;
			queueEvent({ eventType: "replanned", strategy: plan.strategy });
		}
		setStep(plan?.steps[0]);

		if (hasSteps || isParked(layout, state.pose)) backOffGear = null;
		else if (isBlocked || !backOffGear) backOffGear = getGear(-GEAR_DIRECTIONS[state.gear]);
	};

	const verifyPlan = (isBlocked) => {
		const steps = state.step ? state.plan.steps.slice(state.step.index) : [];
		if (canCompleteSteps(layout, siteColliders, steps, state.pose)) backOffGear = null;
		else replan(isBlocked);
		isPlanVerified = true;
		verifiedTravelledM = state.travelledM;
	};

	const completeStep = () => {
		engine.halt();
		queueEvent({ eventType: "stepReached", step: state.step });
		draft.recovery = null;
		setStep(state.plan.steps[state.step.index + 1]);
	};

	const getUnwindSpeedMps = () => {
		const slackRad = UNWIND_STOP_RAD - Math.abs(getWheelErrorRad());
		if (slackRad <= 0) return 0;
		const speedMps = (UNWIND_SPEED_MPS * slackRad) / (UNWIND_STOP_RAD - UNWIND_TOLERANCE_RAD);
		return clamp(speedMps, MIN_UNWIND_SPEED_MPS, UNWIND_SPEED_MPS);
	};

	const beforeMove = (limits) => {
		const { step } = state;
		const direction = Math.sign(state.speedMps) || GEAR_DIRECTIONS[state.gear];
		if (step && direction === GEAR_DIRECTIONS[step.gear]) {
			limits.stopDistanceM = Math.max(state.remainingM, ARRIVAL_TOLERANCE_M);
			if (step.wheel === "unwind") limits.speedMps = getUnwindSpeedMps();
		}
		if (isBrakeHeld || traffic.getHazard()) limits.speedMps = 0;
	};

	const hasLeftPlan = () => {
		const { step } = state;
		const drivenM = state.travelledM - verifiedTravelledM;
		if (!step) return Math.abs(drivenM) > UNPLANNED_DISTANCE_M;
		return GEAR_DIRECTIONS[step.gear] * drivenM < -MAX_BACKTRACK_M || isOffPath(step, progress);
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
			isPlanVerified = false;
			setStep(state.step);
			if (!isBrakeHeld) {
				isBrakeHeld = Boolean(contact) || hasLeftPlan();
				draft.mistake = isBrakeHeld ? findMistake() : null;
			}
		}
		if (!isPlanVerified) {
			const toleranceM = state.speedMps === 0 ? STOP_TOLERANCE_M : ARRIVAL_TOLERANCE_M;
			if (state.remainingM <= toleranceM) {
				completeStep();
				isBrakeHeld = true;
			}
			if (state.speedMps === 0) {
				const { step } = state;
				verifyPlan(contact !== null);
				if (state.step !== step) isBrakeHeld = true;
			}
		}
		if (!input.isThrottlePressed && state.speedMps === 0) isBrakeHeld = false;
		updateAdvice();
	};

	setStep(firstStep);
	updateAdvice();
	return { beforeMove, afterMove };
};
