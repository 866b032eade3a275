import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { createLesson } from "../../simulation";
import { lessonOpened } from "../../store/profileSlice";
import { selectActiveCar, selectSeat } from "../../store/selectors";

/**
 * Returns the lesson of a driving route's parameters and records it for Home's Continue card. A
 * `practice` run repeats a stored attempt, so it has that attempt's car and seat.
 */
export const useOpenedLesson = ({ scenario, level, practice }) => {
	const dispatch = useDispatch();
	const activeCar = useSelector(selectActiveCar);
	const activeSeat = useSelector(selectSeat);
	const [lesson] = useState(() =>
		createLesson(scenario, practice?.car ?? activeCar, practice?.seat ?? activeSeat),
	);

	useEffect(() => {
		if (!practice) dispatch(lessonOpened({ scenario, level }));
	}, [dispatch, scenario, level, practice]);

	return lesson;
};
