import { buildScenarioLayout, MANEUVERS, planManeuver } from "../../simulation";
import { BODY_STYLES } from "../../simulation/body";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { createSizedScenarios } from "../unit/support/cases";

const SIZE_MEASURES = [
	({ lengthMm }) => lengthMm,
	({ widthMm }) => widthMm,
	({ wheelbaseMm }) => wheelbaseMm,
	({ lengthMm, wheelbaseMm }) => lengthMm - wheelbaseMm,
	({ lengthMm, wheelbaseMm }) => wheelbaseMm / lengthMm,
	({ lengthMm, widthMm }) => widthMm / lengthMm,
];

const findExtremes = (cars, measure) => {
	const sortedCars = [...cars].sort((first, second) => measure(first) - measure(second));
	return [sortedCars[0], sortedCars.at(-1)];
};

/** The extremes of every measure, and the shortest and longest car of every body style. */
const EXTREME_CARS = new Set([
	...SIZE_MEASURES.flatMap((measure) => findExtremes(CAR_MODELS, measure)),
	...BODY_STYLES.flatMap((bodyStyle) =>
		findExtremes(
			CAR_MODELS.filter((car) => car.bodyStyle === bodyStyle),
			SIZE_MEASURES[0],
		),
	),
]);

// A left-side plan is the mirror image of the right-side one.
test.each([...EXTREME_CARS])("$id has a plan for every maneuver and spot size", (car) => {
	const scenarios = MANEUVERS.filter(({ side }) => side === "right").flatMap(({ id }) =>
		createSizedScenarios({ maneuverId: id }),
	);
	const impossibleNames = scenarios
		.filter((scenario) => !planManeuver(buildScenarioLayout(scenario, car)))
		.map(({ maneuverId, spotSize }) => `${maneuverId} ${spotSize}`);

	expect(impossibleNames).toEqual([]);
});
