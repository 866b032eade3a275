import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { searchLesson } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";
import { useTaskResult } from "./useTaskResult";

/**
 * Returns the lesson of a memoized `scenario` for the active car and seat. It is planned in time slices,
 * so the result is null at first and lags behind a change. A covered screen does not plan until it returns.
 */
export const useDeferredLesson = (scenario) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const inputs = useMemo(() => scenario && [scenario, car, seat], [scenario, car, seat]);
	const isFocused = useIsFocused();

	return useTaskResult(searchLesson, inputs, !isFocused).value;
};
