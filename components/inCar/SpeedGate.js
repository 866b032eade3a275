import { useSpeedCheck } from "./SpeedCheckProvider";
import { SpeedWarning } from "./SpeedWarning";

/** Replaces `children` while the speed check has a warning. */
export const SpeedGate = ({ onResume, children }) => {
	const { status, hasWarning, dismissWarning } = useSpeedCheck();

	const handleResume = () => {
		dismissWarning();
		onResume?.();
	};

	return hasWarning ? <SpeedWarning status={status} onResume={handleResume} /> : children;
};
