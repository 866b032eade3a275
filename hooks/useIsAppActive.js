import { useSyncExternalStore } from "react";
import { isAppActive, subscribeToAppState } from "../utils/appState";

export const useIsAppActive = () => useSyncExternalStore(subscribeToAppState, isAppActive);
