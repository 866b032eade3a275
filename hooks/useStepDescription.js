import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { describeStep } from "../captions/stepCaptions";
import { useUnitFormat } from "./useUnitFormat";

/** Returns the words of `step` in the user's language and units, or null without a step. */
export const useStepDescription = (step, layout) => {
	const { t } = useTranslation();
	const unitFormat = useUnitFormat();

	return useMemo(
		() => (step ? describeStep(step, layout, { t, ...unitFormat }) : null),
		[step, layout, t, unitFormat],
	);
};
