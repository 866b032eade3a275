import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader announce `message` whenever it changes to a non-empty value. */
export const useAnnouncement = (message) => {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
};
