import { useEffect, useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { useBasicScenario } from "../../hooks/useBasicScenario";
import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { selectActiveCar, selectSeat } from "../../store/selectors";
import { findPhotoLesson, groupCuePhotos } from "../../utils/cuePhotos";

/**
 * Returns the rows of groupCuePhotos for the active car and seat, which must not change while the
 * caller is mounted. Lessons are planned after the first render, one per task from the top of the
 * list, so that the list opens at once.
 */
export const usePhotoRows = (photos) => {
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const basicScenario = useBasicScenario(DEFAULT_SCENARIO);
	const [lessons, setLessons] = useState([]);
	const rows = useMemo(() => groupCuePhotos(photos, lessons), [photos, lessons]);

	useEffect(() => {
		const pendingRow = rows.find(({ photo }) => !findPhotoLesson(lessons, photo));
		if (!pendingRow) return undefined;
		const { maneuverId, spotSize } = pendingRow.photo;
		const scenario = { ...basicScenario, maneuverId, spotSize };
		const timeoutId = setTimeout(() => setLessons([...lessons, createLesson(scenario, car, seat)]));
		return () => clearTimeout(timeoutId);
	}, [rows, lessons, basicScenario, car, seat]);

	return rows;
};
