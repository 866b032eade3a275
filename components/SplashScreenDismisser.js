import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";

/** Hides the splash screen on mount, so it must mount together with the first screen. */
export const SplashScreenDismisser = () => {
	const { splashScreen } = useServices();

	useEffect(() => {
		splashScreen.hide();
	}, [splashScreen]);

	return null;
};
