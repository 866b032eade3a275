import { createBeeper } from "./beeper";
import { createClock } from "./clock";
import { createHaptics } from "./haptics";
import { createSignalTone } from "./signalTone";

export const createDrivingServices = () => ({
	clock: createClock(),
	haptics: createHaptics(),
	beeper: createBeeper(),
	signalTone: createSignalTone(),
	// React Native reports hardware keys only to a focused text field.
	keyboard: null,
});
