import { useTranslation } from "react-i18next";
import { useStepDescription } from "../../hooks/useStepDescription";
import { BriefingCard } from "./BriefingCard";

/** Names the step that "Retry from here" starts in, where to look and its reference point. */
export const ResumedStep = ({ lesson: { layout, plan }, step, frame }) => {
	const { t } = useTranslation();
	const { gazeLabel, caption } = useStepDescription(step, layout);
	const values = { stepNumber: step.index + 1, stepCount: plan.steps.length, subject: gazeLabel };

	return <BriefingCard heading={t("coach.stepHeading", values)} text={caption} frame={frame} />;
};
