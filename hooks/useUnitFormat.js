import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { selectUnits } from "../store/selectors";
import { createUnitFormat } from "../utils/unitFormat";

/** Returns the formatters of createUnitFormat for the user's units and language. */
export const useUnitFormat = () => {
	const { t } = useTranslation();
	const units = useSelector(selectUnits);

	return useMemo(() => createUnitFormat(t, units), [t, units]);
};
