import { useMemo } from "react";
import { useSelector } from "react-redux";
import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import { selectFirstManeuverId, selectLastLesson } from "../../store/selectors";

/** Returns the scenario that Home's main card opens: that of the last lesson, or of the first Demo. */
export const useNextScenario = () => {
	const lastScenario = useSelector((state) => selectLastLesson(state)?.scenario);
	const maneuverId = useSelector(selectFirstManeuverId);

	return useMemo(
		() => lastScenario ?? { ...DEFAULT_SCENARIO, maneuverId },
		[lastScenario, maneuverId],
	);
};
