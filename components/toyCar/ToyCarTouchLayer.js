import { useEffect, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { unprojectPoint } from "../diagrams/projection";
import { useProjection } from "../diagrams/ProjectionContext";
import { FingerWheel } from "./FingerWheel";

/** The sideways travel of the steering finger from straight to full lock. */
const FULL_LOCK_TRAVEL_PT = 70;

/** The first finger pushes and the second steers. Each keeps its role until it lifts. */
const createTouchTracker = (toyCar, steeringPoint) => {
	let pushTouch = null;
	let steeringTouch = null;

	const setSteeringTouch = (touch) => {
		steeringTouch = touch;
		steeringPoint.set(touch && { x: touch.x, y: touch.y });
	};

	const addTouch = (touch) => {
		if (!pushTouch) pushTouch = touch;
		else if (!steeringTouch) setSteeringTouch(touch);
	};

	const moveTouch = (touch, projection) => {
		if (touch.id === pushTouch?.id) {
			toyCar.push(unprojectPoint(projection, pushTouch), unprojectPoint(projection, touch));
			pushTouch = touch;
		} else if (touch.id === steeringTouch?.id) {
			toyCar.steerBy(((steeringTouch.x - touch.x) / FULL_LOCK_TRAVEL_PT) * MAX_STEER_RAD);
			setSteeringTouch(touch);
		}
	};

	const removeTouch = ({ id }) => {
		if (id === pushTouch?.id) pushTouch = null;
		else if (id === steeringTouch?.id) setSteeringTouch(null);
	};

	const clearTouches = () => {
		pushTouch = null;
		setSteeringTouch(null);
	};

	return { addTouch, moveTouch, removeTouch, clearTouches };
};

export const ToyCarTouchLayer = ({ toyCar, pose }) => {
	const projection = useProjection();
	const steeringPoint = useSharedValue(null);
	const { addTouch, moveTouch, removeTouch, clearTouches } = useMemo(
		() => createTouchTracker(toyCar, steeringPoint),
		[toyCar, steeringPoint],
	);

	useEffect(() => toyCar.confineTo(projection.visibleRegion), [toyCar, projection]);

	// Touch events arrive before activation too. With an activation criterion such as minDistance,
	// iOS would raise the recognizer's minimum touch count when the second finger lands.
	const gesture = Gesture.Pan()
		.runOnJS(true)
		.onTouchesDown(({ changedTouches }) => changedTouches.forEach(addTouch))
		.onTouchesMove(({ changedTouches }) => {
			for (const touch of changedTouches) moveTouch(touch, projection);
		})
		.onTouchesUp(({ changedTouches }) => changedTouches.forEach(removeTouch))
		.onFinalize(clearTouches);

	return (
		<GestureDetector gesture={gesture}>
			<View style={[StyleSheet.absoluteFill, styles.layer]}>
				<FingerWheel point={steeringPoint} pose={pose} />
			</View>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	layer: { cursor: "pointer" },
});
