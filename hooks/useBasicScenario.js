import { useMemo } from "react";
import { useSelector } from "react-redux";
import { DEFAULT_SCENARIO } from "../simulation/scenario";
import { selectScenarioDefaults } from "../store/selectors";

/** Returns the scenario of a variant and size with the user's aid, on a dry day with no situation. */
export const useBasicScenario = ({ maneuverId, spotSize }) => {
	const aid = useSelector((state) => selectScenarioDefaults(state).aid);

	return useMemo(
		() => ({ ...DEFAULT_SCENARIO, maneuverId, spotSize, aid }),
		[maneuverId, spotSize, aid],
	);
};
