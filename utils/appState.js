import { AppState } from "react-native";

/** Calls `listener(appState)` on each change, and returns the unsubscribe function. */
export const subscribeToAppState = (listener) => {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription.remove();
};

/** `AppState.currentState` can be null or "unknown" at launch, when the app is in front. */
export const isAppActive = () => !["background", "inactive"].includes(AppState.currentState);
