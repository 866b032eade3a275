import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";
import { useIdleTask } from "../hooks/useIdleTask";
import { assessSpot, createLesson } from "../simulation";
import { resolveLessonInputs } from "../store/lessonInputs";
import { useScenePreload } from "./useScenePreload";

function* planLesson({ scenario, car, seat }, setLesson) {
	// The assessment leaves its search in a cache, without which planning a small spot would block.
	if (scenario.customSpot) yield* assessSpot(scenario, car, seat);
	setLesson(createLesson(scenario, car, seat));
	return () => setLesson(null);
}

/**
 * Plans and preloads, in idle periods, the lesson that a driving route with the memoized parameters
 * `scenario` and `practice` would open. It takes the typical street where the route would draw one.
 */
export const LessonPreload = ({ scenario, practice }) => {
	const dispatch = useDispatch();
	const [lesson, setLesson] = useState(null);

	useIdleTask(
		useCallback(
			() =>
				planLesson(dispatch(resolveLessonInputs({ scenario, practice, seed: null })), setLesson),
			[dispatch, scenario, practice],
		),
	);
	useScenePreload(lesson);

	return null;
};
