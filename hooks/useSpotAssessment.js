import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { assessSpot } from "../simulation";
import { selectActiveCar, selectSeat } from "../store/selectors";
import { startTask } from "../utils/taskSlices";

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
	const [result, setResult] = useState({ inputs: null, assessment: null });

	useEffect(() => {
		if (!inputs) return undefined;
		return startTask(assessSpot(...inputs), (assessment) => setResult({ inputs, assessment }));
	}, [inputs]);

	return {
		assessment: inputs && result.assessment,
		isPending: Boolean(inputs) && inputs !== result.inputs,
	};
};
