import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getGuidedMessage } from "../components/driving/coachMessages";
import { useSimulationEvent } from "./useSimulationEvent";
import { useStepDescription } from "./useStepDescription";

/** Returns the coach's `message` and the `shownStep` for an attempt; both are null outside Guided. */
export const useGuidance = (simulation, snapshot) => {
	const { t } = useTranslation();
	const { instruction, step, needsGear, needsWheel } = snapshot;
	// The preparation also names a gear or a wheel that the learner has changed against the plan.
	const describedStep = instruction &&
		step && {
			...step,
			changesGear: step.changesGear || Boolean(needsGear),
			changesWheel: step.changesWheel || Boolean(needsWheel),
		};
	const description = useStepDescription(describedStep, simulation.lesson.layout);
	const [reachedStep, setReachedStep] = useState(null);

	useSimulationEvent(simulation, "stepReached", (event) => setReachedStep(event.step));

	if (reachedStep && instruction !== "release") setReachedStep(null);
	if (!instruction) return { message: null, shownStep: null };

	// The lined-up reference point stays in view until the learner lets go of the throttle.
	const isAtReferencePoint = reachedStep !== null && !snapshot.recovery;
	return {
		message: getGuidedMessage(t, snapshot, description, isAtReferencePoint),
		shownStep: isAtReferencePoint ? reachedStep : step,
	};
};
