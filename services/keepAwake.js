import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const KEEP_AWAKE_TAG = "inCarMode";

/** `acquire` keeps the screen on and returns the function that releases it. */
export const createKeepAwake = () => ({
	acquire: () => {
		// Android rejects both calls while it has no activity, when the screen is not the app's.
		activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => {});
		return () => {
			deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => {});
		};
	},
});
