import { useFonts } from "expo-font";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { SnackbarHost } from "./components/SnackbarHost";
import { SplashScreenDismisser } from "./components/SplashScreenDismisser";
import { StorageFaultNotifier } from "./components/StorageFaultNotifier";
import { LanguageProvider } from "./context/LanguageProvider";
import { PaletteProvider } from "./context/PaletteContext";
import { ServicesContext } from "./context/ServicesContext";
import { StoreProvider } from "./context/StoreProvider";
import { AppNavigator } from "./navigation/AppNavigator";
import { FONT_ASSETS } from "./theme/typography";

export const App = ({ services, initialNavigationState }) => {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const [navigationState, setNavigationState] = useState(initialNavigationState);

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<StoreProvider>
						<LanguageProvider>
							<PaletteProvider>
								{(areFontsLoaded || fontError) && (
									<SnackbarHost>
										<SplashScreenDismisser />
										<StorageFaultNotifier />
										<ErrorBoundary onReset={() => setNavigationState(undefined)}>
											<AppNavigator initialState={navigationState} />
										</ErrorBoundary>
									</SnackbarHost>
								)}
							</PaletteProvider>
						</LanguageProvider>
					</StoreProvider>
				</ServicesContext>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
};
