import { useMemo } from "react";
import { useSelector } from "react-redux";
import { assessSpot } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";
import { useTaskResult } from "./useTaskResult";

/**
 * Assesses the memoized `customSpot` for the active car and seat, in time slices. `assessment` is
 * null without a spot, and while `isPending` it is that of the previous one.
 */
export const useSpotAssessment = ({ maneuverId, customSpot }) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const inputs = useMemo(
		() => (customSpot ? [{ maneuverId, customSpot }, car, seat] : null),
		[maneuverId, customSpot, car, seat],
	);
	const { value, isPending } = useTaskResult(assessSpot, inputs);

	return { assessment: value, isPending };
};
