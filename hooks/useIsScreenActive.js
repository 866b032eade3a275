import { useIsFocused } from "@react-navigation/native";
import { useIsAppActive } from "./useIsAppActive";

/** Returns true while the screen has the navigation focus and the app is in the foreground. */
export const useIsScreenActive = () => {
	const isFocused = useIsFocused();
	return useIsAppActive() && isFocused;
};
