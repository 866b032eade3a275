import { useTranslation } from "react-i18next";
import { getGuidedMessage } from "../../captions/coachMessages";
import { useStepDescription } from "../../hooks/useStepDescription";
import { omitCheckObservation } from "../../simulation/safety/checkRecords";

/** Returns the coach's `message` and the `shownStep` for an attempt; both are null outside Guided. */
export const useGuidance = (layout, snapshot) => {
	const { t } = useTranslation();
	const { instruction, step, reachedStep, needsGear, needsWheel } = snapshot;
	// The preparation follows the controls as the learner has set them, not as the plan leaves them.
	const describedStep = instruction &&
		step && {
			...omitCheckObservation(step),
			changesGear: Boolean(needsGear),
			changesWheel: Boolean(needsWheel),
			sideGapM: needsWheel ? null : step.sideGapM,
		};
	const description = useStepDescription(describedStep, layout);

	if (!instruction) return { message: null, shownStep: null };
	// During a check, the reference point would be a second thing to look at.
	const shownStep = snapshot.checkAction ? null : (reachedStep ?? step);
	return { message: getGuidedMessage(t, snapshot, description), shownStep };
};
