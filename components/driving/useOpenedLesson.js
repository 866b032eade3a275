import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { createLesson } from "../../simulation";
import { resolveLessonInputs } from "../../store/lessonInputs";
import { lessonOpened } from "../../store/profileSlice";

/**
 * Returns the lesson of `request`, which is a driving route's parameters and `isDemo`, and records
 * it for Home's Continue card. The lesson stays the same until the component unmounts.
 */
export const useOpenedLesson = (request) => {
	const { level, practice, isDemo = false } = request;
	const dispatch = useDispatch();
	const [lesson] = useState(() => {
		const { scenario, car, seat } = dispatch(resolveLessonInputs(request));
		return createLesson(scenario, car, seat);
	});

	useEffect(() => {
		if (!practice) dispatch(lessonOpened({ scenario: lesson.scenario, level, isDemo }));
	}, [dispatch, lesson, level, practice, isDemo]);

	return lesson;
};
