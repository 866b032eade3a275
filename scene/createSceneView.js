import { createEmitter } from "../simulation/emitter";

/**
 * Returns the mutable state of the driver's head and of the display, with the actions that change
 * it. It lives outside React and outlasts the GL context; every action requests a frame.
 */
export const createSceneView = () => {
	const { emit: requestFrame, subscribe } = createEmitter();
	const state = {
		/** Where the head turns to: "gaze", the cue of "step", an "actor", or "free" after a drag. */
		headTarget: "gaze",
		gaze: "windshield",
		step: null,
		actorType: null,
		/** The drag that the next frame turns into a head rotation. */
		dragXPt: 0,
		dragYPt: 0,
		/** The current head pose, which the seat camera writes; null before the first frame. */
		head: null,
		mainViewName: "seat",
		isPathVisible: false,
		isMirrorTiltEnabled: false,
		isPaused: false,
	};

	const changeState = (changes) => {
		Object.assign(state, changes);
		requestFrame();
	};

	const lookAtGaze = (gaze) => changeState({ headTarget: "gaze", gaze });

	return {
		state,
		requestFrame,
		subscribe,
		isLookingAhead: () =>
			state.headTarget === "step"
				? state.step.gaze === "windshield"
				: state.headTarget === "gaze" && state.gaze === "windshield",
		lookBy: (deltaXPt, deltaYPt) => {
			state.headTarget = "free";
			state.dragXPt += deltaXPt;
			state.dragYPt += deltaYPt;
			requestFrame();
		},
		lookAtGaze,
		lookAhead: () => lookAtGaze("windshield"),
		/** Makes the head follow the road user of `actorType`. */
		lookAtActor: (actorType) => changeState({ headTarget: "actor", actorType }),
		/** Turns the head to the cue of `step` and highlights it; null only removes the highlight. */
		showStep: (step) => {
			if (step) changeState({ step, headTarget: "step" });
			else changeState({ step, headTarget: state.headTarget === "gaze" ? "gaze" : "free" });
		},
		setMainView: (mainViewName) => changeState({ mainViewName }),
		setPathVisible: (isPathVisible) => changeState({ isPathVisible }),
		setMirrorTiltEnabled: (isMirrorTiltEnabled) => changeState({ isMirrorTiltEnabled }),
		setPaused: (isPaused) => changeState({ isPaused }),
	};
};
