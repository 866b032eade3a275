import { createContext, use, useCallback, useEffect, useMemo, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useIsAppActive } from "../../hooks/useIsAppActive";
import { usePermissionPrompt } from "./usePermissionPrompt";

const SpeedCheckContext = createContext(null);

/**
 * Runs one speed check, and keeps the screen on, while any screen that requires it is in the stack.
 * A warning therefore outlasts a change of screen and a switch to another app.
 */
export const SpeedCheckProvider = ({ children }) => {
	const { keepAwake, motion } = useServices();
	const [screenCount, setScreenCount] = useState(0);
	const [status, setStatus] = useState("checking");
	const [hasWarning, setHasWarning] = useState(false);
	const isRequired = screenCount > 0;
	const isPromptAnswered = usePermissionPrompt(motion, isRequired);
	const isWatching = useIsAppActive() && isPromptAnswered;

	if (hasWarning && !isRequired) setHasWarning(false);

	useEffect(() => {
		if (!isWatching) return undefined;
		const releaseKeepAwake = keepAwake.acquire();
		const stopWatching = motion.watch((nextStatus) => {
			setStatus(nextStatus);
			if (nextStatus === "moving") setHasWarning(true);
		});
		return () => {
			stopWatching();
			releaseKeepAwake();
			setStatus("checking");
		};
	}, [isWatching, keepAwake, motion]);

	const registerScreen = useCallback(() => {
		setScreenCount((count) => count + 1);
		return () => setScreenCount((count) => count - 1);
	}, []);

	const speedCheck = useMemo(
		() => ({
			status,
			hasWarning,
			isClear: !hasWarning && status !== "checking",
			isPromptAnswered,
			dismissWarning: () => setHasWarning(false),
			registerScreen,
		}),
		[status, hasWarning, isPromptAnswered, registerScreen],
	);

	return <SpeedCheckContext value={speedCheck}>{children}</SpeedCheckContext>;
};

/**
 * Returns the state of the speed check. `status` is "checking" until the motion service reports,
 * also after each return to the app. The coach speaks and the shutter works only while `isClear`.
 */
export const useSpeedCheck = () => use(SpeedCheckContext);

/** Runs the speed check while the calling screen is mounted, and returns its state. */
export const useRequiredSpeedCheck = () => {
	const speedCheck = useSpeedCheck();
	const { registerScreen } = speedCheck;
	useEffect(() => registerScreen(), [registerScreen]);
	return speedCheck;
};
