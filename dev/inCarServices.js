import { preload } from "expo-audio";
import { createCamera } from "../services/camera";
import { createLeadInTone, LEAD_IN_SOURCE } from "../services/leadInTone";
import { createMotion } from "../services/motion";
import { createNetwork } from "../services/network";
import { createSpeech } from "../services/speech";
import { createVoiceInput } from "../services/voiceInput";
import { createSimulatedMotionSensors } from "./motionSensors";
import { getParameter } from "./urlParameters";
import { requireUserActivation } from "./userActivation";

/** Calls `callback` in a later task, as a device would, and returns the function that cancels it. */
const deferCallback = (callback) => {
	const timeoutId = setTimeout(callback);
	return () => clearTimeout(timeoutId);
};

const createBrowserCamera = (permission) => ({
	...createCamera(),
	...(permission && {
		getPermission: async () => permission,
		requestPermission: async () => permission,
	}),
});

const createBrowserLeadInTone = () => {
	// A phone has the file in its bundle, whereas a browser must fetch it before it goes offline.
	preload(LEAD_IN_SOURCE);
	const { acquire, play } = createLeadInTone();
	return { acquire, play: requireUserActivation(play) };
};

const DENIED_VOICE_INPUT = {
	requestPermission: async () => {},
	listen: ({ onError }) => deferCallback(() => onError("refused")),
};

const OFFLINE_NETWORK = { watch: (onChange) => deferCallback(() => onChange(false)) };

export const createBrowserInCarServices = () => ({
	// React already logs a caught error to the console.
	crashReporter: { report: () => {} },
	speech: createSpeech(),
	leadInTone: createBrowserLeadInTone(),
	voiceInput: getParameter("microphone") === "denied" ? DENIED_VOICE_INPUT : createVoiceInput(),
	motion: createMotion(createSimulatedMotionSensors(getParameter("speed") ?? "0")),
	camera: createBrowserCamera(getParameter("camera")),
	systemSettings: { open: async () => false },
	keepAwake: { acquire: () => () => {} },
	network: getParameter("network") === "offline" ? OFFLINE_NETWORK : createNetwork(),
});
