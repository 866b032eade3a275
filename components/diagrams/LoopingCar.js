import { useEffect } from "react";
import {
	cancelAnimation,
	Easing,
	useDerivedValue,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";
import { MovingCar } from "./MovingCar";
import { POSE_SPACING_M } from "./planPoses";
import { interpolatePose } from "./poses";

const SPEED_MPS = 1.9;
const POSE_DURATION_MS = (1000 * POSE_SPACING_M) / SPEED_MPS;
/** The index overshoots each end by this many poses, during which the car stands. */
const PAUSE_POSE_COUNT = 12;
const LOOP_COUNT = 3;

/** Drives the car through `poses` LOOP_COUNT times, starting over when the screen returns. */
export const LoopingCar = ({ vehicle, poses }) => {
	const isScreenActive = useIsScreenActive();
	const poseIndex = useSharedValue(0);
	const pose = useDerivedValue(() => interpolatePose(poses, poseIndex.get()));

	useEffect(() => {
		if (!isScreenActive) return undefined;
		const endIndex = poses.length + PAUSE_POSE_COUNT;
		const duration = (endIndex + PAUSE_POSE_COUNT) * POSE_DURATION_MS;
		poseIndex.set(-PAUSE_POSE_COUNT);
		poseIndex.set(
			withRepeat(withTiming(endIndex, { duration, easing: Easing.linear }), LOOP_COUNT),
		);
		return () => cancelAnimation(poseIndex);
	}, [isScreenActive, poseIndex, poses]);

	return <MovingCar vehicle={vehicle} pose={pose} />;
};
