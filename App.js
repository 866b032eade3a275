import { useFonts } from "expo-font";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SnackbarHost } from "./components/SnackbarHost";
import { LanguageProvider } from "./context/LanguageProvider";
import { PaletteProvider } from "./context/PaletteContext";
import { ServicesContext } from "./context/ServicesContext";
import { StoreProvider } from "./context/StoreProvider";
import { AppNavigator } from "./navigation/AppNavigator";
import { FONT_ASSETS } from "./theme/typography";

export const App = ({ services, initialNavigationState }) => {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider>
				<ServicesContext value={services}>
					<StoreProvider>
						<LanguageProvider>
							<PaletteProvider>
								{(areFontsLoaded || fontError) && (
									<SnackbarHost>
										<AppNavigator initialState={initialNavigationState} />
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
