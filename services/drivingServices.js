import { createBeeper } from "./beeper";
import { createClock } from "./clock";
import { createHaptics } from "./haptics";

export const createDrivingServices = () => ({
	clock: createClock(),
	haptics: createHaptics(),
	beeper: createBeeper(),
	// React Native reports hardware keys only to a focused text field.
	keyboard: null,
});
