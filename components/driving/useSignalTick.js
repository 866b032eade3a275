import { useEffect } from "react";
import { useServices } from "../../context/ServicesContext";
import { isSignalLit } from "../../simulation/safety/turnSignal";
import { useFrameChange } from "./useFrameChange";

/** Ticks with each flash of the turn signal. A paused simulation does not flash, so it is silent. */
export const useSignalTick = (drivingModel) => {
	const { signalTone } = useServices();

	useEffect(() => signalTone.acquire(), [signalTone]);
	useFrameChange(drivingModel, isSignalLit, (isLit) => isLit && signalTone.play());
};
