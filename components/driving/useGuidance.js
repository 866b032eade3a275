import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getGuidedMessage } from "../../captions/coachMessages";
import { useSimulationEvent } from "./useSimulationEvent";
import { useStepDescription } from "../../hooks/useStepDescription";

/** Returns the coach's `message` and the `shownStep` for an attempt; both are null outside Guided. */
export const useGuidance = (simulation, snapshot) => {
	const { t } = useTranslation();
	const { instruction, step, needsGear, needsWheel } = snapshot;
	// The preparation follows the controls as the learner has set them, not as the plan leaves them.
	const describedStep = instruction &&
		step && {
			...step,
			changesGear: Boolean(needsGear),
			changesWheel: Boolean(needsWheel),
			sideGapM: needsWheel ? null : step.sideGapM,
		};
	const description = useStepDescription(describedStep, simulation.lesson.layout);
	const [reachedStep, setReachedStep] = useState(null);
	const [startedStep, setStartedStep] = useState(null);

	useSimulationEvent(simulation, "stepReached", (event) => setReachedStep(event.step));

	if (reachedStep && instruction !== "release") setReachedStep(null);
	if (instruction === "drive" && startedStep !== step) setStartedStep(step);
	if (!instruction) return { message: null, shownStep: null };

	const getGuidance = (shownInstruction, shownStep) => ({
		message: getGuidedMessage(t, { ...snapshot, instruction: shownInstruction }, description),
		shownStep,
	});

	// The lined-up reference point stays in view until the learner lets go of the throttle.
	if (reachedStep && !snapshot.recovery) {
		return getGuidance(reachedStep.cue.cueType === "distance" ? "release" : "reached", reachedStep);
	}
	// The target mark moves during an unwind, so "prepare" and "drive" would keep alternating.
	const isBehindMark =
		instruction === "prepare" && step === startedStep && step.wheel === "unwind" && !needsGear;
	return getGuidance(isBehindMark ? "drive" : instruction, step);
};
