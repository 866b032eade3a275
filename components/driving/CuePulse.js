import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useDerivedValue,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { useServices } from "../../context/ServicesContext";
import { useFrameChange } from "./useFrameChange";
import { useFrameValue } from "./useFrameValue";
import { useSimulationEvent } from "./useSimulationEvent";
import { DRIVING_PALETTE, HIGHLIGHT_STYLE } from "../../theme/driving";
import { PANEL_RADIUS } from "../../theme/metrics";
import { getFrameStyle } from "./layout/rectangles";

const BUILD_UP_EFFECTS = ["selection", "lightImpact", "mediumImpact"];
// A fade is not motion, and without it the pulse would vanish at the moment that it marks.
const FADE_CONFIG = { duration: 700, reduceMotion: ReduceMotion.Never };

const selectIntensity = (state) => state.cueIntensity;
const selectEffectCount = (state) => Math.ceil(state.cueIntensity * BUILD_UP_EFFECTS.length);

/** The only help at Cues level: a frame that grows, with stronger haptics, up to a reference point. */
export const CuePulse = ({ drivingModel, frame }) => {
	const { t } = useTranslation();
	const { haptics } = useServices();
	const isMotionReduced = useReducedMotion();
	const cueIntensity = useFrameValue(drivingModel, selectIntensity);
	const flashIntensity = useSharedValue(0);
	const intensity = useDerivedValue(() => Math.max(cueIntensity.get(), flashIntensity.get()));

	useFrameChange(drivingModel, selectEffectCount, (effectCount, previousCount) => {
		if (effectCount > previousCount) haptics.playEffect(BUILD_UP_EFFECTS[effectCount - 1]);
	});

	useSimulationEvent(drivingModel.simulation, "stepReached", () => {
		haptics.playEffect("heavyImpact");
		AccessibilityInfo.announceForAccessibility(t("coach.reachedHeading"));
		flashIntensity.set(1);
		flashIntensity.set(withTiming(0, FADE_CONFIG));
	});

	const outlineStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
	const flashStyle = useAnimatedStyle(() => ({ opacity: flashIntensity.get() }));
	const growingStyle = useAnimatedStyle(() => ({
		opacity: Math.min(1, 3 * cueIntensity.get()),
		transform: [{ scale: isMotionReduced ? 1 : 0.6 + 0.4 * cueIntensity.get() }],
	}));

	return (
		<View aria-hidden style={[getFrameStyle(frame), styles.pulse]}>
			<Animated.View style={[StyleSheet.absoluteFill, styles.flash, flashStyle]} />
			<Animated.View style={[StyleSheet.absoluteFill, styles.outline, outlineStyle]} />
			<Animated.View style={[StyleSheet.absoluteFill, styles.outline, growingStyle]} />
		</View>
	);
};

const styles = StyleSheet.create({
	pulse: { pointerEvents: "none" },
	outline: { ...HIGHLIGHT_STYLE, borderRadius: PANEL_RADIUS },
	flash: { backgroundColor: DRIVING_PALETTE.cuePulseTint, borderRadius: PANEL_RADIUS },
});
