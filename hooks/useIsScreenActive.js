import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { isAppActive, subscribeToAppState } from "../utils/appState";

/** Returns true while the screen has the navigation focus and the app is in the foreground. */
export const useIsScreenActive = () => {
	const isFocused = useIsFocused();
	return useSyncExternalStore(subscribeToAppState, isAppActive) && isFocused;
};
