import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { TapGuardOverlay } from "./TapGuardOverlay";
import { guardLastTouchPoint, recordTouchPoint } from "./tapGuardStore";

const observeTouchStart = ({ nativeEvent: { pageX, pageY } }) => {
	recordTouchPoint(pageX, pageY);
	return false;
};

/**
 * Keeps the second tap of a double tap from reaching what the first one put under the finger. It
 * fills the window, around the navigator and inside each modal; `contentKey` names what it shows.
 */
export const TapGuardRoot = ({ contentKey, children }) => {
	// A layout effect puts the overlay into the same frame as the new content.
	useLayoutEffect(() => {
		guardLastTouchPoint();
		return guardLastTouchPoint;
	}, [contentKey]);

	return (
		<View
			collapsable={false}
			onStartShouldSetResponderCapture={observeTouchStart}
			style={styles.root}
		>
			{children}
			<TapGuardOverlay />
		</View>
	);
};

const styles = StyleSheet.create({
	root: { flex: 1, overflow: "hidden" },
});
