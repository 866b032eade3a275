import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { getSchemePalette, PaletteContext } from "../context/PaletteContext";
import { useServices } from "../context/ServicesContext";
import { createI18n } from "../locales";
import { getDefaultLanguage } from "../utils/localeDefaults";
import { ErrorFallback } from "./ErrorFallback";
import { SplashScreenDismisser } from "./SplashScreenDismisser";

/** The fallback for a failed provider. Without the store, it has the device's language and scheme. */
export const RootErrorFallback = ({ onReset }) => {
	const { deviceLocale } = useServices();
	const palette = getSchemePalette(useColorScheme());
	const [i18n] = useState(() => createI18n(getDefaultLanguage(deviceLocale.getLocale())));

	return (
		<SafeAreaProvider>
			<I18nextProvider i18n={i18n}>
				<PaletteContext value={palette}>
					<StatusBar />
					<SplashScreenDismisser />
					<ErrorFallback onReset={onReset} />
				</PaletteContext>
			</I18nextProvider>
		</SafeAreaProvider>
	);
};
