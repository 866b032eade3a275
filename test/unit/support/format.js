import { createI18n } from "../../../locales";
import { createUnitFormat } from "../../../utils/unitFormat";

export const createFormat = (language, units = "metric") => {
	const { t } = createI18n(language);
	return { t, ...createUnitFormat(t, units) };
};
