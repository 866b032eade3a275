import { use, useCallback } from "react";
import { useDispatch } from "react-redux";
import { useIdleTask } from "../../hooks/useIdleTask";
import { SceneHostContext } from "../../scene/sceneHostContexts";
import { prepareLesson } from "../../simulation/attempt/prepareLesson";
import { resolveLessonInputs } from "../../store/lessonInputs";
import { loadDrivingScene } from "./preloadTasks";

/**
 * Plans and preloads, in idle periods, the lesson and the street that a driving route with these
 * parameters opens next. `scenario` must be memoized; null preloads nothing.
 */
export const useLessonPreload = ({ scenario, level, isDemo }) => {
	const dispatch = useDispatch();
	const sceneHost = use(SceneHostContext);

	useIdleTask(
		useCallback(
			function* (signal) {
				if (!scenario) return;
				const inputs = dispatch(resolveLessonInputs({ scenario, level, isDemo, isPreload: true }));
				const { layout, plan } = yield* prepareLesson(inputs);
				if (plan) yield* loadDrivingScene(layout, sceneHost, signal);
			},
			[dispatch, sceneHost, scenario, level, isDemo],
		),
	);
};
