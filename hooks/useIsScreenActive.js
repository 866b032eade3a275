import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribeToAppState = (listener) => {
	const subscription = AppState.addEventListener("change", listener);
	return () => subscription.remove();
};

/** `AppState.currentState` can be null or "unknown" at launch, when the app is in front. */
export const isAppActive = () => !["background", "inactive"].includes(AppState.currentState);

/** Returns true while the screen has the navigation focus and the app is in the foreground. */
export const useIsScreenActive = () => {
	const isFocused = useIsFocused();
	return useSyncExternalStore(subscribeToAppState, isAppActive) && isFocused;
};
