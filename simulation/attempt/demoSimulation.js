import { createDemoChecks } from "./demoChecks";
import { createEngine } from "./engine";
import { createSnapshotStore } from "./snapshotStore";
import { stepToward } from "../physics/timeStep";
import { toRadians } from "../geometry/angles";
import { toWheelRad } from "../vehicle";
import { ARRIVAL_TOLERANCE_M, guideStep } from "../planner/stepProgress";

const HAND_RATE_RAD_PER_S = toRadians(480);
/** The head turns to the step's gaze before the car moves. */
const LOOK_DURATION_S = 0.7;
const MAX_SPEED_MPS = 1.2;

/**
 * Returns the simulation of `lesson` with scripted input, pausing at every reference point. With
 * `isNarrated`, each step and each hazard sets `isHeld`, and the car stands until `releaseHold()`.
 */
export const createDemoSimulation = (lesson, { isNarrated = false } = {}) => {
	const { layout, plan } = lesson;
	const { steps } = plan;
	const input = { wheelRad: 0, gear: steps[0].gear, isThrottlePressed: false };
	const engine = createEngine(lesson, plan.startPose, input);
	const { state, traffic } = engine;
	const draft = {
		status: "playing",
		gear: input.gear,
		plan,
		step: steps[0],
		stepNumber: 1,
		stepCount: steps.length,
		checkIds: [],
		checkAction: null,
		signal: null,
		hazard: null,
		isHeld: false,
	};
	const { publish, queueEvent, subscribe, getSnapshot } = createSnapshotStore(draft);
	const checks = createDemoChecks(lesson, state, draft);
	const progress = {};
	let moveOffTimeS = 0;

	const setStep = (step) => guideStep(state, step, layout.vehicle.wheelbaseM, progress);

	const isPlaying = () => draft.status === "playing";

	/** A held instruction is never replaced, so no sentence is cut off by the next road user. */
	const updateHazard = () => {
		if (draft.isHeld) return;
		const hazard = isPlaying() && state.timeS >= moveOffTimeS ? traffic.getHazard() : null;
		draft.isHeld = isNarrated && hazard !== null && hazard !== draft.hazard;
		draft.hazard = hazard;
	};

	const publishState = () => {
		draft.gear = input.gear;
		draft.step = state.step;
		draft.stepNumber = state.step.index + 1;
		checks.update(isPlaying());
		updateHazard();
		publish();
	};

	const pauseDemo = () => {
		engine.stop();
		draft.isHeld = false;
		draft.status = state.step === steps.at(-1) ? "finished" : "paused";
		queueEvent({ eventType: "stepReached", step: state.step });
	};

	const controller = {
		beforeMove: (limits) => {
			if (!isPlaying()) return;
			input.wheelRad = stepToward(input.wheelRad, state.targetWheelRad, HAND_RATE_RAD_PER_S);
			const isWheelSet = state.speedMps !== 0 || input.wheelRad === state.targetWheelRad;
			input.isThrottlePressed =
				isWheelSet && state.timeS >= moveOffTimeS && !draft.isHeld && !traffic.getHazard();
			limits.stopDistanceM = state.remainingM;
			limits.speedMps = MAX_SPEED_MPS;
		},
		afterMove: () => {
			if (!isPlaying()) return;
			setStep(state.step);
			if (state.remainingM <= ARRIVAL_TOLERANCE_M) pauseDemo();
		},
	};

	const playStep = (step) => {
		draft.status = "playing";
		draft.isHeld = isNarrated;
		draft.hazard = null;
		input.gear = step.gear;
		moveOffTimeS = state.timeS + checks.start(step) + LOOK_DURATION_S;
		setStep(step);
		publishState();
	};

	const getEndWheelRad = (step) => (step ? toWheelRad(step.segments.at(-1).steerRad) : 0);

	const rewindToStep = (stepIndex) => {
		input.wheelRad = getEndWheelRad(steps[stepIndex - 1]);
		engine.resetPose(steps[stepIndex].startPose);
		playStep(steps[stepIndex]);
	};

	const skipToReferencePoint = () => {
		input.wheelRad = getEndWheelRad(state.step);
		engine.resetPose(state.step.triggerPose);
		setStep(state.step);
		pauseDemo();
		publishState();
	};

	const releaseHold = () => {
		draft.isHeld = false;
		publishState();
	};

	const isWaiting = () =>
		!isPlaying() ||
		(draft.isHeld && state.timeS >= moveOffTimeS && input.wheelRad === state.targetWheelRad);

	playStep(steps[0]);
	return {
		lesson,
		input,
		state,
		subscribe,
		getSnapshot,
		stop: engine.stop,
		releaseHold,
		isIdle: () => isWaiting() && engine.isIdle(),
		advance: (deltaS) => {
			engine.advance(deltaS, controller);
			publishState();
		},
		goToNextStep: () => {
			if (isPlaying()) skipToReferencePoint();
			else if (draft.status === "paused") playStep(steps[state.step.index + 1]);
		},
		goToPreviousStep: () => rewindToStep(Math.max(0, state.step.index - 1)),
		replayStep: () => rewindToStep(state.step.index),
		restart: () => rewindToStep(0),
	};
};
