import { useEffect, useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { useIsScreenActive } from "../../hooks/useIsScreenActive";

/**
 * Returns the camera's permission `status` (null until known), read again on each return to the
 * screen, as from the system settings. `shouldRequest` shows the system's prompt once, on mount.
 */
export const useCameraPermission = ({ shouldRequest = false } = {}) => {
	const { camera } = useServices();
	const isActive = useIsScreenActive();
	const [status, setStatus] = useState(null);
	const isPromptOpen = shouldRequest && status === null;

	const requestPermission = async () => {
		const nextStatus = await camera.requestPermission();
		setStatus(nextStatus);
		return nextStatus;
	};

	useEffect(() => {
		if (shouldRequest) camera.requestPermission().then(setStatus);
	}, [shouldRequest, camera]);

	useEffect(() => {
		if (isActive && !isPromptOpen) camera.getPermission().then(setStatus);
	}, [isActive, isPromptOpen, camera]);

	return { status, requestPermission };
};
