import { useMemo, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { OVERLAY_STYLE } from "../../theme/driving";
import { Icon } from "../Icon";
import { GestureButton } from "./GestureButton";
import { getFrameStyle } from "./layout/rectangles";

const MIN_DRAG_DISTANCE = 8;

/** Covers the 3D view: a drag turns the head and a tap calls `onTap`. */
export const LookSurface = ({ view, onTap }) => {
	const { t } = useTranslation();
	const gesture = useMemo(
		() =>
			Gesture.Race(
				Gesture.Pan()
					.runOnJS(true)
					.minDistance(MIN_DRAG_DISTANCE)
					.onChange(({ changeX, changeY }) => view.lookBy(changeX, changeY)),
				Gesture.Tap()
					.runOnJS(true)
					.onStart(() => onTap()),
			),
		[view, onTap],
	);

	return (
		<GestureDetector gesture={gesture}>
			<View
				accessible
				role="img"
				aria-label={t("driving.look.surface")}
				style={StyleSheet.absoluteFill}
			/>
		</GestureDetector>
	);
};

/** Looks ahead; from there it returns to the reference point of `step`, or looks back without one. */
export const LookButton = ({ drivingModel: { view }, step, frame, onLook }) => {
	const { t } = useTranslation();
	const isLookingAhead = useSyncExternalStore(view.subscribe, view.isLookingAhead);

	const getAction = () => {
		if (!isLookingAhead) return { name: "ahead", onPress: view.lookAhead };
		if (step) return { name: "referencePoint", onPress: () => view.showStep(step) };
		return { name: "back", onPress: () => view.lookAtGaze("rearWindow") };
	};
	const { name, onPress } = getAction();

	return (
		<GestureButton
			label={t(`driving.look.${name}`)}
			onPress={() => {
				onLook();
				onPress();
			}}
			style={[getFrameStyle(frame), OVERLAY_STYLE]}
		>
			{name === "ahead" && <Icon name="caret-up" size={12} />}
			<View style={styles.eye}>
				<Icon name="eye" size={22} color={name === "referencePoint" ? "warningColor" : undefined} />
			</View>
			{name === "back" && <Icon name="caret-down" size={12} />}
		</GestureButton>
	);
};

const styles = StyleSheet.create({
	eye: { marginVertical: -3 },
});
