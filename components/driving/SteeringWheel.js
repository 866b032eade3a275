import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useFrameValue } from "./useFrameValue";
import { useWheelPosition } from "./useWheelPosition";
import { DRIVING_PALETTE } from "../../theme/driving";
import { getAdjustableProps } from "../adjustableProps";
import { getFrameStyle } from "./layout/rectangles";
import {
	applyDetents,
	MAX_QUARTER_TURNS,
	moveWheelDrag,
	QUARTER_TURN_RAD,
	startWheelDrag,
} from "./wheelAngles";
import { WheelDial } from "./WheelDial";

const QUARTER_TURN_DEG = 90;

const selectTargetWheelRad = (state) => state.targetWheelRad ?? 0;

export const SteeringWheel = ({ drivingModel, controls, frame, hasTarget, isHighlighted }) => {
	const { t } = useTranslation();
	const { wheelRad, quarterTurnCount, shortText, text } = useWheelPosition(
		drivingModel,
		() => drivingModel.simulation.input.wheelRad,
	);
	const targetWheelRad = useFrameValue(drivingModel, selectTargetWheelRad);
	const drag = useSharedValue(null);
	// Under a finger, the graphic follows on the UI thread and does not wait for the simulation.
	const displayedWheelRad = useDerivedValue(() =>
		drag.get() ? applyDetents(drag.get().wheelRad) : wheelRad.get(),
	);
	const { setWheel, turnWheelBy } = controls;
	const size = frame.width;

	const pan = useMemo(
		() =>
			Gesture.Pan()
				.minDistance(0)
				.maxPointers(1)
				.onBegin(({ x, y }) => {
					drag.set(startWheelDrag(wheelRad.get(), x / size - 0.5, y / size - 0.5));
				})
				.onUpdate(({ x, y }) => {
					drag.set(moveWheelDrag(drag.get(), x / size - 0.5, y / size - 0.5));
					scheduleOnRN(setWheel, applyDetents(drag.get().wheelRad));
				})
				.onFinalize(() => {
					drag.set(null);
				}),
		[drag, wheelRad, size, setWheel],
	);

	return (
		<GestureDetector gesture={pan}>
			<View
				{...getAdjustableProps((direction) => turnWheelBy(-direction * QUARTER_TURN_RAD))}
				aria-label={t("driving.wheel.label")}
				aria-valuemin={-MAX_QUARTER_TURNS * QUARTER_TURN_DEG}
				aria-valuemax={MAX_QUARTER_TURNS * QUARTER_TURN_DEG}
				aria-valuenow={-quarterTurnCount * QUARTER_TURN_DEG}
				aria-valuetext={text}
				style={[
					getFrameStyle(frame),
					{ borderRadius: size / 2 },
					isHighlighted && { boxShadow: DRIVING_PALETTE.highlightGlow },
				]}
			>
				<WheelDial
					size={size}
					wheelRad={displayedWheelRad}
					targetWheelRad={hasTarget ? targetWheelRad : undefined}
					positionText={shortText}
				/>
			</View>
		</GestureDetector>
	);
};
