import { Linking } from "react-native";

/** `open` shows the app's page in the system settings and resolves with whether it could. */
export const createSystemSettings = () => ({
	open: () =>
		Linking.openSettings().then(
			() => true,
			() => false,
		),
});
