import { useDeferredValue, useMemo } from "react";
import { useSelector } from "react-redux";
import { createLesson } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";

/**
 * Returns the lesson of a memoized `scenario` for the active car and seat. Planning runs in a
 * background render, so the result is null at first and lags one render behind a change.
 */
export const useDeferredLesson = (scenario) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const inputs = useMemo(() => scenario && [scenario, car, seat], [scenario, car, seat]);
	const deferredInputs = useDeferredValue(inputs, null);

	return useMemo(() => deferredInputs && createLesson(...deferredInputs), [deferredInputs]);
};
