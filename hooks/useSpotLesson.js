import { useCallback, useMemo } from "react";
import { useSelector } from "react-redux";
import { createLesson, DEFAULT_SCENARIO } from "../simulation";
import { selectActiveCar, selectCustomSpots, selectSeat } from "../store/selectors";
import { useBasicScenario } from "./useBasicScenario";

/**
 * Returns the function that plans `{ maneuverId, spotSize, customSpotId }` for the active car and seat.
 * A saved spot that was deleted, or that this car does not fit, gives way to `spotSize`.
 */
export const useSpotPlanner = () => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const customSpots = useSelector(selectCustomSpots);
	const basicScenario = useBasicScenario(DEFAULT_SCENARIO);

	return useCallback(
		({ maneuverId, spotSize = DEFAULT_SCENARIO.spotSize, customSpotId }) => {
			const scenario = { ...basicScenario, maneuverId, spotSize };
			const customSpot = customSpots.find(({ id }) => id === customSpotId);
			const spotLesson = customSpot && createLesson({ ...scenario, customSpot }, car, seat);
			return spotLesson?.plan ? spotLesson : createLesson(scenario, car, seat);
		},
		[basicScenario, customSpots, car, seat],
	);
};

export const useSpotLesson = ({ maneuverId, spotSize, customSpotId }) => {
	const planLesson = useSpotPlanner();
	return useMemo(
		() => planLesson({ maneuverId, spotSize, customSpotId }),
		[planLesson, maneuverId, spotSize, customSpotId],
	);
};
