import { useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { preventEmulatedClick } from "./preventEmulatedClick";
import { getGuardedPoint, subscribeToGuardedPoint, TAP_GUARD_SIZE } from "./tapGuardStore";

/** The invisible square that takes the touches around the guarded point. */
export const TapGuardOverlay = () => {
	// A touch that began on the overlay keeps it, so that its end cannot press the control below.
	const [heldPoint, setHeldPoint] = useState(null);
	const point = useSyncExternalStore(subscribeToGuardedPoint, getGuardedPoint) ?? heldPoint;

	const handleTouchEnd = (event) => {
		preventEmulatedClick(event);
		setHeldPoint(null);
	};

	if (!point) return null;
	return (
		// On Android, gesture-handler passes through a transparent view that has no gesture.
		<GestureDetector gesture={Gesture.Tap()}>
			<View
				aria-hidden
				onTouchStart={() => setHeldPoint(point)}
				onTouchEnd={handleTouchEnd}
				onTouchCancel={handleTouchEnd}
				style={[styles.overlay, { left: point.x, top: point.y }]}
			/>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	overlay: {
		position: "absolute",
		width: TAP_GUARD_SIZE,
		height: TAP_GUARD_SIZE,
		margin: -TAP_GUARD_SIZE / 2,
	},
});
