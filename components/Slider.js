import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { usePalette } from "../context/PaletteContext";
import { clamp } from "../simulation/geometry/scalars";
import { MIN_TOUCH_SIZE } from "../theme/metrics";
import { getAdjustableProps } from "./adjustableProps";

const THUMB_SIZE = 26;
const TRACK_HEIGHT = 6;
const KEY_DIRECTIONS = { ArrowRight: 1, ArrowLeft: -1 };

/**
 * A slider whose thumb follows `fraction`, a shared value from 0 to 1, so a drag needs no React
 * commit. A drag calls `onChange(fraction)`; a screen reader or an arrow key calls `onStep(±1)`.
 * The track fills from `originFraction`. The caller passes the `aria-*` label and values.
 */
export const Slider = ({ fraction, originFraction = 0, onChange, onStep, ...ariaProps }) => {
	const palette = usePalette();
	const [travelPt, setTravelPt] = useState(1);

	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: fraction.get() * travelPt }],
	}));
	const fillStyle = useAnimatedStyle(() => ({
		transform: [
			{ translateX: ((fraction.get() + originFraction - 1) / 2) * travelPt },
			{ scaleX: Math.abs(fraction.get() - originFraction) },
		],
	}));

	const handleDrag = ({ x }) => onChange(clamp((x - THUMB_SIZE / 2) / travelPt, 0, 1));
	const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(handleDrag).onUpdate(handleDrag);

	const handleKeyDown = ({ nativeEvent: { key } }) => {
		if (key in KEY_DIRECTIONS) onStep(KEY_DIRECTIONS[key]);
	};

	return (
		<GestureDetector gesture={pan}>
			<View
				{...getAdjustableProps(onStep)}
				onKeyDown={handleKeyDown}
				onLayout={({ nativeEvent }) =>
					setTravelPt(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))
				}
				style={styles.slider}
				{...ariaProps}
			>
				<View style={[styles.track, { backgroundColor: palette.trackColor }]}>
					<Animated.View
						style={[styles.fill, { backgroundColor: palette.actionText }, fillStyle]}
					/>
				</View>
				<Animated.View
					style={[
						styles.thumb,
						{ backgroundColor: palette.actionForeground, borderColor: palette.actionBackground },
						thumbStyle,
					]}
				/>
			</View>
		</GestureDetector>
	);
};

const styles = StyleSheet.create({
	slider: { flexGrow: 1, height: MIN_TOUCH_SIZE, justifyContent: "center", cursor: "pointer" },
	track: { marginHorizontal: THUMB_SIZE / 2, borderRadius: TRACK_HEIGHT / 2, overflow: "hidden" },
	fill: { height: TRACK_HEIGHT },
	thumb: {
		position: "absolute",
		left: 0,
		width: THUMB_SIZE,
		height: THUMB_SIZE,
		borderRadius: THUMB_SIZE / 2,
		borderWidth: 7,
	},
});
