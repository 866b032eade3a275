import { toRadians } from "../../simulation/geometry/angles";
import { clamp } from "../../simulation/geometry/scalars";
import { GLANCE_S } from "../../simulation/safety/looks";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";

/** The shortest press moves the car by about 2 cm. */
const MIN_PRESS_DURATION_S = 0.15;
const KEY_STEP_RAD = toRadians(15);
const KEY_TURN_RATE_RAD_PER_S = toRadians(420);

/** The only writer of `simulation.input`, shared by touch, the keyboard and screen readers. */
export const createDrivingControls = ({ simulation, view }) => {
	const { input, state } = simulation;
	let minReleaseTimeS = 0;
	let isReleasePending = false;
	let turnDirection = 0;
	let turnTimeS = 0;

	const setWheel = (wheelRad) => {
		input.wheelRad = clamp(wheelRad, -MAX_WHEEL_RAD, MAX_WHEEL_RAD);
		view.requestFrame();
	};

	/** Stops at the center, which a key could not otherwise hit exactly. */
	const turnWheelBy = (deltaRad) => {
		const wheelRad = input.wheelRad + deltaRad;
		const reachesCenter = input.wheelRad !== 0 && wheelRad * input.wheelRad <= 0;
		if (reachesCenter) turnDirection = 0;
		setWheel(reachesCenter ? 0 : wheelRad);
	};

	const applyPendingRelease = () => {
		if (!isReleasePending) return;
		// An idle simulation gets no more frames, so its time would never reach minReleaseTimeS.
		if (state.timeS <= minReleaseTimeS && !simulation.isIdle()) return;
		isReleasePending = false;
		input.isThrottlePressed = false;
		view.requestFrame();
	};

	const hasGlanceElapsed = (gaze) => state.gaze === gaze && state.gazeDurationS >= GLANCE_S;

	const updateGaze = () => {
		const gaze = view.getChosenGaze();
		const isRequested = gaze === simulation.getSnapshot().checkAction?.gaze;
		// A mirror that the coach asks for is a glance too, so the head comes back by itself.
		if (isRequested && view.state.headTarget === "gaze" && !view.isGlancing()) view.glanceAt(gaze);
		const isHeld = gaze === "rearWindow" && input.gear === "reverse" && !view.state.step;
		if (view.isGlancing() && hasGlanceElapsed(gaze) && !isHeld) view.endLook();
		if (input.gaze === gaze) return;
		input.gaze = gaze;
		view.requestFrame();
	};

	return {
		setWheel,
		turnWheelBy,

		/** Turns the wheel steadily until `stopTurning`; `direction` is 1 for left and -1 for right. */
		startTurning: (direction) => {
			turnDirection = direction;
			turnTimeS = state.timeS;
			turnWheelBy(direction * KEY_STEP_RAD);
		},

		stopTurning: (direction) => {
			if (turnDirection === direction) turnDirection = 0;
		},

		selectGear: (gear) => {
			input.gear = gear;
			// Publishes the gear without waiting for a frame.
			simulation.advance(0);
		},

		toggleSignal: (side) => {
			input.signal = input.signal === side ? null : side;
			simulation.advance(0);
		},

		/**
		 * Looks at `gaze` and returns. Without a coach, the rear window stays in view in reverse, until
		 * the next call.
		 */
		glanceAt: (gaze) => {
			if (hasGlanceElapsed(gaze)) view.endLook();
			else view.glanceAt(gaze);
		},

		/**
		 * A press that moves the car outlasts `minDurationS` even when it is released sooner, so a
		 * tap that falls between two frames still moves the car.
		 */
		pressThrottle: (minDurationS = MIN_PRESS_DURATION_S) => {
			minReleaseTimeS = state.timeS + minDurationS;
			isReleasePending = false;
			input.isThrottlePressed = true;
			view.requestFrame();
		},

		releaseThrottle: () => {
			isReleasePending = true;
			applyPendingRelease();
		},

		/** Stops the car and drops every held input; a finger that is still down must press again. */
		releaseAll: () => {
			turnDirection = 0;
			simulation.stop();
			view.requestFrame();
		},

		/** Must run after every frame. */
		updateHeldInputs: () => {
			applyPendingRelease();
			updateGaze();
			if (turnDirection === 0) return;
			turnWheelBy(turnDirection * KEY_TURN_RATE_RAD_PER_S * (state.timeS - turnTimeS));
			turnTimeS = state.timeS;
		},
	};
};
