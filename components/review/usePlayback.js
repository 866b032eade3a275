import { useEffect, useState } from "react";
import {
	cancelAnimation,
	Easing,
	ReduceMotion,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clamp, roundToMultiple } from "../../simulation/geometry/scalars";

const PERCENT_INCREMENT = 5;

/**
 * Plays the shared value `fraction` from 0 to 1 over `durationMs`, without React commits.
 * `percent` is the position at the last pause or seek, for screen readers.
 */
export const usePlayback = (durationMs) => {
	const isAutoPlayed = !useReducedMotion() && durationMs > 0;
	const fraction = useSharedValue(isAutoPlayed ? 0 : 1);
	const [isPlaying, setIsPlaying] = useState(isAutoPlayed);
	const [percent, setPercent] = useState(isAutoPlayed ? 0 : 100);

	useEffect(() => {
		if (!isPlaying) return;
		const handleEnd = () => {
			setIsPlaying(false);
			setPercent(100);
		};
		const config = {
			duration: (1 - fraction.get()) * durationMs,
			easing: Easing.linear,
			// With reduced motion, only the user starts the playback.
			reduceMotion: ReduceMotion.Never,
		};
		fraction.set(
			withTiming(1, config, (isFinished) => {
				if (isFinished) scheduleOnRN(handleEnd);
			}),
		);
	}, [isPlaying, durationMs, fraction]);

	const seekTo = (targetFraction) => {
		const clampedFraction = clamp(targetFraction, 0, 1);
		cancelAnimation(fraction);
		fraction.set(clampedFraction);
		setIsPlaying(false);
		setPercent(roundToMultiple(100 * clampedFraction, PERCENT_INCREMENT));
	};

	const togglePlaying = () => {
		seekTo(!isPlaying && fraction.get() === 1 ? 0 : fraction.get());
		setIsPlaying(!isPlaying);
	};

	const seekByStep = (direction) => seekTo(fraction.get() + (direction * PERCENT_INCREMENT) / 100);

	return { fraction, percent, isPlaying, togglePlaying, seekTo, seekByStep };
};
