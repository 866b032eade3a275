import { useRequiredSpeedCheck } from "../inCar/SpeedCheckProvider";
import { SpeedGate } from "../inCar/SpeedGate";

const RequiredSpeedGate = ({ children }) => {
	useRequiredSpeedCheck();
	return <SpeedGate>{children}</SpeedGate>;
};

/** Runs the speed check around `children` on a screen that was opened from In-car mode. */
export const InCarGate = ({ isInCar, children }) =>
	isInCar ? <RequiredSpeedGate>{children}</RequiredSpeedGate> : children;
