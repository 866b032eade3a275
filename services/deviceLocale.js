import { getLocales } from "expo-localization";

export const createDeviceLocale = () => ({
	/** `languageCodes` is in the user's order of preference; the other fields can be null. */
	getLocale: () => {
		const locales = getLocales();
		return {
			languageCodes: locales.map(({ languageCode }) => languageCode),
			regionCode: locales[0].regionCode,
			measurementSystem: locales[0].measurementSystem,
		};
	},
});
