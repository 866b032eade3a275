import { buildScenarioLayout } from "./layout";
import { getManeuver } from "./maneuvers";
import { createLayoutSpace } from "./routines/solveLayout";
import { findTemplate } from "./routines/templates";
import { CUSTOM_SPOT_LIMITS } from "./scenario";

const RESOLUTION_MM = 50;

/** Bisects to a multiple of RESOLUTION_MM that `isPossible` accepts; it must accept `maxMm`. */
const findThresholdMm = (minMm, maxMm, isPossible) => {
	if (isPossible(minMm)) return minMm;
	let low = Math.floor(minMm / RESOLUTION_MM);
	let high = maxMm / RESOLUTION_MM;
	while (high - low > 1) {
		const middle = Math.floor((low + high) / 2);
		if (isPossible(middle * RESOLUTION_MM)) high = middle;
		else low = middle;
	}
	return high * RESOLUTION_MM;
};

/**
 * Returns the smallest spot that `car` can use: { lengthMm }, or for a bay { widthMm, aisleMm }.
 * A bay grows from `scenario.customSpot`: to the width that any aisle needs, then the aisle.
 */
export const findSmallestSpot = (scenario, car) => {
	const isPossible = (customSpot) =>
		Boolean(findTemplate(createLayoutSpace(buildScenarioLayout({ ...scenario, customSpot }, car))));
	const { lengthMm: lengths, widthMm: widths, aisleMm: aisles } = CUSTOM_SPOT_LIMITS;

	if (getManeuver(scenario.maneuverId).siteType === "street") {
		return {
			lengthMm: findThresholdMm(car.lengthMm, lengths.max, (lengthMm) => isPossible({ lengthMm })),
		};
	}
	const widthMm = findThresholdMm(scenario.customSpot?.widthMm ?? widths.min, widths.max, (value) =>
		isPossible({ widthMm: value, aisleMm: aisles.max }),
	);
	const aisleMm = findThresholdMm(scenario.customSpot?.aisleMm ?? aisles.min, aisles.max, (value) =>
		isPossible({ widthMm, aisleMm: value }),
	);
	return { widthMm, aisleMm };
};
