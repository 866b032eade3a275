import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { LANGUAGES } from "../locales";

/** Returns `timestamp` in the date-fns `pattern` and the user's language. */
export const useDateText = (timestamp, pattern) => {
	const { i18n } = useTranslation();
	return format(timestamp, pattern, { locale: LANGUAGES[i18n.language].dateLocale });
};
