import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { getRandomValues, randomUUID } from "expo-crypto";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { createDeviceLocale } from "./deviceLocale";
import { createFileStore } from "./fileStore";
import { createRatingPrompt } from "./ratingPrompt";

/** Keeps the splash screen visible until `hide()`. */
const createSplashScreen = () => {
	preventAutoHideAsync();
	return { hide };
};

export const createStorageServices = () => ({
	keyValueStorage: AsyncStorage,
	fileStore: createFileStore(),
	ids: { createId: randomUUID },
	random: { createSeed: () => getRandomValues(new Uint32Array(1))[0] },
	deviceLocale: createDeviceLocale(),
	ratingPrompt: createRatingPrompt(),
	splashScreen: createSplashScreen(),
	appInfo: { version: Constants.expoConfig?.version },
});
