import { createCamera } from "./camera";
import { createCrashReporter } from "./crashReporter";
import { createKeepAwake } from "./keepAwake";
import { createLeadInTone } from "./leadInTone";
import { createMotion } from "./motion";
import { createMotionSensors } from "./motionSensors";
import { createNetwork } from "./network";
import { createSpeech } from "./speech";
import { createSystemSettings } from "./systemSettings";
import { createVoiceInput } from "./voiceInput";

export const createInCarServices = () => ({
	crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
	speech: createSpeech(),
	leadInTone: createLeadInTone(),
	voiceInput: createVoiceInput(),
	motion: createMotion(createMotionSensors()),
	camera: createCamera(),
	systemSettings: createSystemSettings(),
	keepAwake: createKeepAwake(),
	network: createNetwork(),
});
