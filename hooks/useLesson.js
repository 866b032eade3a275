import { useMemo } from "react";
import { useSelector } from "react-redux";
import { createLesson } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";

/** Returns the lesson of a memoized `scenario` for the active car and seat. */
export const useLesson = (scenario) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	return useMemo(() => createLesson(scenario, car, seat), [scenario, car, seat]);
};
