import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { createLesson } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";

/**
 * Returns the lesson of a memoized `scenario` for the active car and seat. Planning runs in a
 * background render, so the result is null at first and lags one render behind a change. A covered
 * screen does not plan until it returns.
 */
export const useDeferredLesson = (scenario) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const inputs = useMemo(() => scenario && [scenario, car, seat], [scenario, car, seat]);
	const isFocused = useIsFocused();
	const [focusedInputs, setFocusedInputs] = useState(null);
	if (isFocused && focusedInputs !== inputs) setFocusedInputs(inputs);
	const deferredInputs = useDeferredValue(focusedInputs, null);

	return useMemo(() => deferredInputs && createLesson(...deferredInputs), [deferredInputs]);
};
