import { useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { createGapRoll } from "../../simulation/gapDrill/gapRoll";

/**
 * Teaches the rule in the phases "exampleStart" and "exampleEnd", takes each gap of the GapStreet
 * through "rolling", "asking" and "answered", and ends in "finished". `answers` has the learner's
 * `fits` for each gap so far.
 */
export const useGapDrill = ({ exampleGap, gaps }) => {
	const isMotionReduced = useReducedMotion();
	const [state, setState] = useState({
		phase: "exampleStart",
		gapIndex: -1,
		answers: [],
		roll: null,
	});
	const { phase, gapIndex, answers, roll } = state;
	const gap = gaps[gapIndex] ?? exampleGap;
	const nextGap = gaps[gapIndex + 1];

	// The car moves only in drawn frames, so it stands while the app or the screen is inactive.
	const getPose = useMemo(() => {
		if (phase !== "rolling") return undefined;
		return (deltaS) => {
			const pose = roll.advance(deltaS);
			if (roll.hasArrived()) setState((current) => ({ ...current, phase: "asking" }));
			return pose;
		};
	}, [phase, roll]);

	const goToNextGap = () =>
		setState(
			nextGap
				? {
						phase: isMotionReduced ? "asking" : "rolling",
						gapIndex: gapIndex + 1,
						answers,
						roll: createGapRoll(gap.endStep.triggerPose, nextGap.endStep.triggerPose),
					}
				: { ...state, phase: "finished" },
		);

	return {
		phase,
		gap,
		gapIndex,
		answers,
		isLastGap: !nextGap,
		getPose,
		showExampleEnd: () => setState({ ...state, phase: "exampleEnd" }),
		goToNextGap,
		answer: (fits) => setState({ ...state, phase: "answered", answers: [...answers, fits] }),
	};
};
