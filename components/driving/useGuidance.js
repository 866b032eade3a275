import { useTranslation } from "react-i18next";
import { getGuidedMessage } from "../../captions/coachMessages";
import { useStepDescription } from "../../hooks/useStepDescription";

/** Returns the coach's `message` and the `shownStep` for an attempt; both are null outside Guided. */
export const useGuidance = (layout, snapshot) => {
	const { t } = useTranslation();
	const { instruction, step, reachedStep, needsGear, needsWheel } = snapshot;
	// The preparation follows the controls as the learner has set them, not as the plan leaves them.
	// The checks have messages of their own.
	const describedStep = instruction &&
		step && {
			...step,
			observation: null,
			changesGear: Boolean(needsGear),
			changesWheel: Boolean(needsWheel),
			sideGapM: needsWheel ? null : step.sideGapM,
		};
	const description = useStepDescription(describedStep, layout);

	if (!instruction) return { message: null, shownStep: null };
	return { message: getGuidedMessage(t, snapshot, description), shownStep: reachedStep ?? step };
};
