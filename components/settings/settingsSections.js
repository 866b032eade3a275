import { LANGUAGES } from "../../locales";
import { APPEARANCES } from "../../theme/palettes";
import { UNIT_SYSTEMS } from "../../utils/units";

const getTranslatedOptions = (name, values) => (t) =>
	values.map((value) => ({ value, label: t(`settings.${name}.${value}`) }));

const getLanguageOptions = (t) => [
	{ value: null, label: t("settings.language.device") },
	...Object.keys(LANGUAGES).map((lng) => ({
		value: lng,
		label: t("common.languageName", { lng }),
	})),
];

/**
 * The rows of Settings by section. `name` is the row's key under `settings` in the translations;
 * for a "choice" or a "switch" it is also the profile field.
 */
export const SETTINGS_SECTIONS = {
	general: [
		{
			name: "language",
			rowType: "choice",
			icon: "language-outline",
			getOptions: getLanguageOptions,
		},
		{
			name: "units",
			rowType: "choice",
			icon: "resize-outline",
			getOptions: getTranslatedOptions("units", UNIT_SYSTEMS),
		},
		{
			name: "appearance",
			rowType: "choice",
			icon: "contrast-outline",
			getOptions: getTranslatedOptions("appearance", APPEARANCES),
		},
	],
	voice: [
		{ name: "voiceOn", rowType: "switch", icon: "volume-high-outline", tone: "success" },
		{
			name: "voiceCommandsOn",
			rowType: "switch",
			icon: "mic-outline",
			tone: "success",
			hasFootnote: true,
		},
	],
	about: [
		{ name: "disclaimer", rowType: "link", icon: "shield-checkmark-outline", tone: "warning" },
		{
			name: "credits",
			rowType: "link",
			icon: "library-outline",
			tone: "warning",
			route: "Credits",
		},
	],
	data: [
		{ name: "privacyPolicy", rowType: "link", icon: "lock-closed-outline", route: "Privacy" },
		{
			name: "erase",
			rowType: "link",
			icon: "trash-outline",
			tone: "error",
			titleColor: "errorColor",
		},
	],
};
