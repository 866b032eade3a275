import { memo } from "react";
import { useTranslation } from "react-i18next";
import { describeAssessment } from "../../captions/spotFitText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { DIFFICULTY_STYLES } from "../../theme/spotFit";
import { Notice } from "../Notice";

/** Says how well the car fits a measured spot, or the smallest size that works. */
export const SpotFitNotice = memo(function SpotFitNotice({ assessment, ...textProps }) {
	const { t } = useTranslation();
	const unitFormat = useUnitFormat();
	if (!assessment) return null;

	return (
		<Notice
			tone={DIFFICULTY_STYLES[assessment.fit?.difficulty]?.tone ?? "error"}
			message={describeAssessment(assessment, { t, ...unitFormat })}
			{...textProps}
		/>
	);
});
