import { useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { useSelector } from "react-redux";
import { createI18n } from "../locales";
import { selectLanguage } from "../store/selectors";
import { HyphenationProvider } from "./HyphenationContext";

export const LanguageProvider = ({ children }) => {
	const language = useSelector(selectLanguage);
	const i18n = useMemo(() => createI18n(language), [language]);

	return (
		<I18nextProvider i18n={i18n}>
			<HyphenationProvider>{children}</HyphenationProvider>
		</I18nextProvider>
	);
};
