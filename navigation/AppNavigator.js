import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useSelector } from "react-redux";
import { SpeedCheckProvider } from "../components/inCar/SpeedCheckProvider";
import { SceneHost } from "../components/sceneHost/SceneHost";
import { TapGuardRoot } from "../components/tapGuard/TapGuardRoot";
import { usePalette } from "../context/PaletteContext";
import { DisclaimerScreen } from "../screens/DisclaimerScreen";
import { selectProfile } from "../store/selectors";

const Stack = createNativeStackNavigator();

// A screen's module is evaluated on first use, so Home waits for neither three nor the car catalog.
const SCREEN_LOADERS = {
	Home: () => require("../screens/HomeScreen").HomeScreen,
	ManeuverDetail: () => require("../screens/ManeuverDetailScreen").ManeuverDetailScreen,
	ScenarioSetup: () => require("../screens/ScenarioSetupScreen").ScenarioSetupScreen,
	Simulator: () => require("../screens/SimulatorScreen").SimulatorScreen,
	Demo: () => require("../screens/DemoScreen").DemoScreen,
	ToyCar: () => require("../screens/ToyCarScreen").ToyCarScreen,
	GapDrill: () => require("../screens/GapDrillScreen").GapDrillScreen,
	Review: () => require("../screens/ReviewScreen").ReviewScreen,
	RoadTests: () => require("../screens/RoadTestsScreen").RoadTestsScreen,
	RoadTest: () => require("../screens/RoadTestScreen").RoadTestScreen,
	MyCar: () => require("../screens/MyCarScreen").MyCarScreen,
	MySeat: () => require("../screens/MySeatScreen").MySeatScreen,
	InCarSetup: () => require("../screens/InCarSetupScreen").InCarSetupScreen,
	InCar: () => require("../screens/InCarScreen").InCarScreen,
	FindPoints: () => require("../screens/FindPointsScreen").FindPointsScreen,
	PointPlacement: () => require("../screens/PointPlacementScreen").PointPlacementScreen,
	PracticeLayout: () => require("../screens/PracticeLayoutScreen").PracticeLayoutScreen,
	CueCapture: () => require("../screens/CueCaptureScreen").CueCaptureScreen,
	CueMark: () => require("../screens/CueMarkScreen").CueMarkScreen,
	CuePhoto: () => require("../screens/CuePhotoScreen").CuePhotoScreen,
	MyCues: () => require("../screens/MyCuesScreen").MyCuesScreen,
	MyRoutine: () => require("../screens/MyRoutineScreen").MyRoutineScreen,
	RecallDrill: () => require("../screens/RecallDrillScreen").RecallDrillScreen,
	Progress: () => require("../screens/ProgressScreen").ProgressScreen,
	Settings: () => require("../screens/SettingsScreen").SettingsScreen,
	Privacy: () => require("../screens/PrivacyScreen").PrivacyScreen,
	Credits: () => require("../screens/CreditsScreen").CreditsScreen,
};

// A drag on these screens steers or looks around, so it must not start the back gesture.
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

// SceneHost's canvas shows through these screens, and would not move with them in a transition.
const DRIVING_SCREEN_OPTIONS = {
	...DRAG_SCREEN_OPTIONS,
	animation: "none",
	contentStyle: { backgroundColor: "transparent" },
};

const OPTIONS_BY_SCREEN_NAME = {
	Simulator: DRIVING_SCREEN_OPTIONS,
	Demo: DRIVING_SCREEN_OPTIONS,
	ToyCar: DRAG_SCREEN_OPTIONS,
};

// iOS 26 starts the back swipe anywhere on a screen by default, which takes the drags of a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// These screens lead to no lesson, but to long stays and the camera, so they release the GL context.
const SCREENS_WITHOUT_SCENE_HOST = ["InCarSetup", "MyCues"];

const renderLayout = ({ state, children }) => {
	const { key, name } = state.routes[state.index];
	return (
		<TapGuardRoot contentKey={key}>
			<SceneHost isEnabled={!SCREENS_WITHOUT_SCENE_HOST.includes(name)}>{children}</SceneHost>
		</TapGuardRoot>
	);
};

export const AppNavigator = ({ initialState }) => {
	const palette = usePalette();
	const disclaimerAccepted = useSelector((state) => selectProfile(state).disclaimerAccepted);
	const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;

	return (
		<NavigationContainer
			initialState={initialState}
			documentTitle={{ enabled: false }}
			theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: "transparent" } }}
		>
			<StatusBar style={palette.isDark ? "light" : "dark"} />
			<SpeedCheckProvider>
				<Stack.Navigator
					layout={renderLayout}
					screenOptions={{
						...SCREEN_OPTIONS,
						contentStyle: { backgroundColor: palette.pageBackground },
					}}
				>
					{disclaimerAccepted ? (
						Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
							<Stack.Screen
								key={name}
								name={name}
								getComponent={loadScreen}
								options={OPTIONS_BY_SCREEN_NAME[name]}
							/>
						))
					) : (
						<Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
					)}
				</Stack.Navigator>
			</SpeedCheckProvider>
		</NavigationContainer>
	);
};
