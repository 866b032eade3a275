import { useMemo, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { getFrameStyle } from "./layout/rectangles";
import { OverlayButton } from "./OverlayButton";

const MIN_DRAG_DISTANCE = 8;

/** Covers the 3D picture: a drag turns the head and a tap looks ahead. */
export const LookSurface = ({ view }) => {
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
					.onStart(() => view.lookAhead()),
			),
		[view],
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
export const LookButton = ({ session: { simulation, view }, step, frame }) => {
	const { t } = useTranslation();
	const isLookingAhead = useSyncExternalStore(view.subscribe, view.isLookingAhead);
	const shoulderGaze = simulation.lesson.seat.wheelSide === "left" ? "shoulderR" : "shoulderL";

	const getAction = () => {
		if (!isLookingAhead) return { name: "ahead", icon: "scan-outline", onPress: view.lookAhead };
		if (step) return { name: "referencePoint", icon: "eye", onPress: () => view.showStep(step) };
		return { name: "back", icon: "eye", onPress: () => view.lookAtGaze(shoulderGaze) };
	};
	const { name, ...buttonProps } = getAction();

	return (
		<OverlayButton
			label={t(`driving.look.${name}`)}
			style={getFrameStyle(frame)}
			{...buttonProps}
		/>
	);
};
