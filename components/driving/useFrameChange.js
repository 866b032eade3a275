import { useEffect, useEffectEvent } from "react";

/**
 * Calls `onChange(value, previousValue)` after each frame in which `selectValue(simulation.state)`
 * has changed. `selectValue` must be a stable function.
 */
export const useFrameChange = ({ simulation, subscribeToFrames }, selectValue, onChange) => {
	const handleChange = useEffectEvent(onChange);

	useEffect(() => {
		let previousValue;
		const compareValue = () => {
			const value = selectValue(simulation.state);
			if (value !== previousValue) handleChange(value, previousValue);
			previousValue = value;
		};
		compareValue();
		return subscribeToFrames(compareValue);
	}, [simulation, subscribeToFrames, selectValue]);
};
