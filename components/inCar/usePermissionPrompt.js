import { useEffect, useState } from "react";

/**
 * Calls `service.requestPermission()` when `isRequired` turns true, and returns true from the answer
 * on. A prompt deactivates the app, so `isRequired` must not depend on the app state.
 */
export const usePermissionPrompt = (service, isRequired) => {
	const [isAnswered, setIsAnswered] = useState(false);

	useEffect(() => {
		if (!isRequired) return undefined;
		let isCurrent = true;
		service.requestPermission().then(() => {
			if (isCurrent) setIsAnswered(true);
		});
		return () => {
			isCurrent = false;
			setIsAnswered(false);
		};
	}, [service, isRequired]);

	return isAnswered;
};
