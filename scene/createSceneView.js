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
		/** The gaze of the latest look if that is a glance, which `endLook` ends. */
		glanceGaze: null,
		step: null,
		actorType: null,
		/** The drag that the next frame turns into a head rotation. */
		dragXPt: 0,
		dragYPt: 0,
		/** What the dragged head looks at, which the seat camera writes. */
		draggedGaze: null,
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

	const lookAtGaze = (gaze) => changeState({ headTarget: "gaze", gaze, glanceGaze: null });

	const isGlancing = () => state.headTarget === "gaze" && state.glanceGaze !== null;

	return {
		state,
		requestFrame,
		subscribe,
		isLookingAhead: () =>
			state.headTarget === "step"
				? state.step.gaze === "windshield"
				: state.headTarget === "gaze" && state.gaze === "windshield",
		/** Returns the mirror, shoulder or rear window that the driver has chosen to look at, or null. */
		getChosenGaze: () => {
			if (state.mainViewName !== "seat") return null;
			if (state.headTarget === "free") return state.draggedGaze;
			return state.headTarget === "gaze" && state.gaze !== "windshield" ? state.gaze : null;
		},
		lookBy: (deltaXPt, deltaYPt) => {
			state.headTarget = "free";
			state.dragXPt += deltaXPt;
			state.dragYPt += deltaYPt;
			requestFrame();
		},
		lookAtGaze,
		isGlancing,
		glanceAt: (gaze) => changeState({ headTarget: "gaze", gaze, glanceGaze: gaze }),
		lookAhead: () => lookAtGaze("windshield"),
		/** Turns the head back to the cue that is shown, or else ahead. */
		endLook: () => (state.step ? changeState({ headTarget: "step" }) : lookAtGaze("windshield")),
		/** Makes the head follow the road user of `actorType`. */
		lookAtActor: (actorType) => changeState({ headTarget: "actor", actorType }),
		/** Highlights the cue of `step` and turns to it, after any glance; null removes the highlight. */
		showStep: (step) => {
			if (isGlancing()) changeState({ step });
			else if (step) changeState({ step, headTarget: "step" });
			else changeState({ step, headTarget: state.headTarget === "gaze" ? "gaze" : "free" });
		},
		setMainView: (mainViewName) => changeState({ mainViewName }),
		setPathVisible: (isPathVisible) => changeState({ isPathVisible }),
		setMirrorTiltEnabled: (isMirrorTiltEnabled) => changeState({ isMirrorTiltEnabled }),
		setPaused: (isPaused) => changeState({ isPaused }),
	};
};
