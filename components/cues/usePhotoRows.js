import { useEffect, useMemo, useState } from "react";
import { useSpotPlanner } from "../../hooks/useSpotLesson";
import { getLessonKey, groupCuePhotos } from "../../utils/cuePhotos";

/**
 * Returns the rows of groupCuePhotos for the active car and seat, which must not change while the
 * caller is mounted. Lessons are planned after the first render, one per task from the top of the
 * list, so that the list opens at once.
 */
export const usePhotoRows = (photos) => {
	const planLesson = useSpotPlanner();
	const [lessons, setLessons] = useState({});
	const rows = useMemo(() => groupCuePhotos(photos, lessons), [photos, lessons]);

	useEffect(() => {
		const photo = rows.find((row) => !lessons[getLessonKey(row.photo)])?.photo;
		if (!photo) return undefined;
		const timeoutId = setTimeout(() =>
			setLessons({ ...lessons, [getLessonKey(photo)]: planLesson(photo) }),
		);
		return () => clearTimeout(timeoutId);
	}, [rows, lessons, planLesson]);

	return rows;
};
