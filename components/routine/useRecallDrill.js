import { useCallback, useMemo, useState } from "react";
import { createRecallRun } from "../../simulation/recallRun";

const FIRST_STATE = { phase: "waiting", turnIndex: 0, results: [] };

/**
 * Takes each turn of the lesson through the phases "waiting", "moving", "asking" and "answered", and
 * ends in "finished". `results` has `{ step, deltaM, wheel }` for each turn that has been timed.
 */
export const useRecallDrill = ({ layout, plan }) => {
	const [state, setState] = useState(FIRST_STATE);
	const { phase, turnIndex, results } = state;
	const turns = plan.steps.filter(({ isTurn }) => isTurn);
	const step = turns[turnIndex];
	const isLastTurn = turnIndex === turns.length - 1;
	const { startPose } = useMemo(() => createRecallRun(step, layout.vehicle), [step, layout]);
	const update = (fields) => setState({ ...state, ...fields });

	const stop = useCallback(() => {
		const result = { step, deltaM: state.run.getDeltaM() };
		setState({ ...state, phase: "asking", results: [...state.results, result] });
	}, [state, step]);

	const advanceRun = useCallback(
		(deltaS) => {
			const pose = state.run.advance(deltaS);
			if (state.run.getDeltaM() === null) stop();
			return pose;
		},
		[state, stop],
	);

	return {
		phase,
		step,
		results,
		isLastTurn,
		viewProps: {
			pose: phase === "waiting" ? startPose : step.triggerPose,
			getPose: phase === "moving" ? advanceRun : undefined,
			isHighlightHidden: phase === "waiting" || phase === "moving",
		},
		start: () => update({ phase: "moving", run: createRecallRun(step, layout.vehicle) }),
		stop,
		answer: (wheel) =>
			update({
				phase: "answered",
				results: [...results.slice(0, -1), { ...results.at(-1), wheel }],
			}),
		goToNextTurn: () =>
			update(isLastTurn ? { phase: "finished" } : { phase: "waiting", turnIndex: turnIndex + 1 }),
		restart: () => setState(FIRST_STATE),
	};
};
