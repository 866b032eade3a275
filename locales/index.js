import "intl-pluralrules";
import { de as deDateLocale } from "date-fns/locale/de";
import { enUS as enDateLocale } from "date-fns/locale/en-US";
import { es as esDateLocale } from "date-fns/locale/es";
import { createInstance } from "i18next";
import de from "./de";
import en from "./en";
import es from "./es";

export const DEFAULT_LANGUAGE = "en";

/** The language registry. A new language is its directory and one entry here. */
export const LANGUAGES = {
	en: { translation: en, dateLocale: enDateLocale },
	es: { translation: es, dateLocale: esDateLocale },
	de: { translation: de, dateLocale: deDateLocale },
};

export const createI18n = (language) => {
	const i18n = createInstance();
	i18n.init({
		lng: language,
		fallbackLng: DEFAULT_LANGUAGE,
		resources: Object.fromEntries(
			Object.entries(LANGUAGES).map(([code, { translation }]) => [code, { translation }]),
		),
		initAsync: false,
		// React renders strings as text, so HTML escaping would show entities.
		interpolation: { escapeValue: false },
	});
	return i18n;
};
