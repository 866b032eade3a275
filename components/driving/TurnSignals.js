import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { isSignalLit } from "../../simulation/safety/turnSignal";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE, OVERLAY_STYLE } from "../../theme/driving";
import { ButtonGroup, GROUP_ITEM_STYLE } from "./ButtonGroup";
import { GestureButton } from "./GestureButton";
import { createRectangle, getFrameStyle, getRight } from "./layout/rectangles";
import { useFrameValue } from "./useFrameValue";

const ARROW_PATHS = { left: "M2 12L12 3V8H22V16H12V21Z", right: "M22 12L12 3V8H2V16H12V21Z" };
const UNLIT_OPACITY = 0.35;
const INDICATOR_SIZE = 26;

const Arrow = ({ side, size, fill = "none" }) => (
	<Svg width={size} height={size} viewBox="0 0 24 24">
		<Path
			d={ARROW_PATHS[side]}
			fill={fill}
			stroke={DRIVING_PALETTE.successColor}
			strokeWidth={2}
			strokeLinejoin="round"
		/>
	</Svg>
);

/** The dashboard's arrow, which flashes with the lamps while `isOn`. */
const SignalArrow = ({ drivingModel, isOn, ...arrowProps }) => {
	const isLit = useFrameValue(drivingModel, isSignalLit);
	const flashStyle = useAnimatedStyle(() => ({ opacity: isLit.get() ? 1 : UNLIT_OPACITY }));

	return (
		<View aria-hidden>
			<Arrow {...arrowProps} />
			{isOn && (
				<Animated.View style={[StyleSheet.absoluteFill, flashStyle]}>
					<Arrow {...arrowProps} fill={DRIVING_PALETTE.successColor} />
				</Animated.View>
			)}
		</View>
	);
};

/** A button's label changes with its state, so the tap guard keeps a double tap from undoing itself. */
export const SignalButtons = ({ drivingModel, frame, signal, highlightedSignal, onToggle }) => {
	const { t } = useTranslation();

	return (
		<ButtonGroup frame={frame}>
			{Object.keys(ARROW_PATHS).map((side) => (
				<GestureButton
					key={side}
					label={t(`safety.signal.${side}.${side === signal ? "cancel" : "start"}`)}
					aria-current={side === highlightedSignal}
					onPress={() => onToggle(side)}
					style={[
						GROUP_ITEM_STYLE,
						side === signal && styles.activeButton,
						side === highlightedSignal && HIGHLIGHT_STYLE,
					]}
				>
					<SignalArrow drivingModel={drivingModel} side={side} size={24} isOn={side === signal} />
				</GestureButton>
			))}
		</ButtonGroup>
	);
};

/** The Demo's `signal`, in that top corner of the wheel. */
export const SignalIndicator = ({ drivingModel, wheelFrame, signal }) => {
	const { t } = useTranslation();
	const x = signal === "left" ? wheelFrame.x : getRight(wheelFrame) - INDICATOR_SIZE;
	const frame = createRectangle(x, wheelFrame.y, INDICATOR_SIZE, INDICATOR_SIZE);

	return (
		<View
			accessible
			role="img"
			aria-label={t(`safety.signal.${signal}.on`)}
			style={[getFrameStyle(frame), styles.indicator]}
		>
			<SignalArrow drivingModel={drivingModel} side={signal} size={16} isOn />
		</View>
	);
};

const styles = StyleSheet.create({
	activeButton: {
		backgroundColor: DRIVING_PALETTE.successTint,
		borderWidth: 1,
		borderColor: DRIVING_PALETTE.successColor,
	},
	indicator: { ...OVERLAY_STYLE, alignItems: "center", justifyContent: "center" },
});
