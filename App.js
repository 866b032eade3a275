import { useFonts } from "expo-font";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { ErrorFallback } from "./components/ErrorFallback";
import { RootErrorFallback } from "./components/RootErrorFallback";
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

	const resetNavigation = () => setNavigationState(undefined);

	return (
		<ServicesContext value={services}>
			<ErrorBoundary Fallback={RootErrorFallback} onReset={resetNavigation}>
				<GestureHandlerRootView>
					<SafeAreaProvider>
						<StoreProvider>
							<LanguageProvider>
								<PaletteProvider>
									{(areFontsLoaded || fontError) && (
										<SnackbarHost>
											<SplashScreenDismisser />
											<StorageFaultNotifier />
											<ErrorBoundary Fallback={ErrorFallback} onReset={resetNavigation}>
												<AppNavigator initialState={navigationState} />
											</ErrorBoundary>
										</SnackbarHost>
									)}
								</PaletteProvider>
							</LanguageProvider>
						</StoreProvider>
					</SafeAreaProvider>
				</GestureHandlerRootView>
			</ErrorBoundary>
		</ServicesContext>
	);
};
