import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";

/** Returns the `format` parameter of captions/roadTestText.js. */
export const useTextFormat = () => ({ ...useUnitFormat(), t: useTranslation().t });
