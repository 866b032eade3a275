import { DEFAULT_CAR } from "../../../catalog/cars";
import { createLesson, DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../../simulation";
import { createAttemptSimulation } from "../../../simulation/attempt";
import { getRoadTest, listRoadTestManeuvers } from "../../../simulation/roadTests";
import { driveWithChecks } from "./safetyChecks";

// The dev seeds import this file, so ./cases would add fast-check to the web bundle.

/** Returns the lesson of a road test, by default of its first maneuver, from the local driver's seat. */
export const createRoadTestLesson = (roadTestId, scenario) => {
	const roadTest = getRoadTest(roadTestId);
	return createLesson(
		{
			...DEFAULT_SCENARIO,
			maneuverId: listRoadTestManeuvers(roadTest)[0].id,
			roadTestId,
			...scenario,
		},
		DEFAULT_CAR,
		{ ...DEFAULT_SEAT, wheelSide: roadTest.trafficSide === "left" ? "right" : "left" },
	);
};

/**
 * Returns the result of driving the plan, or only its `steps`, with every check but those
 * for which `isOmitted(action)`, and then `driveOn(simulation)`.
 */
export const driveRoadTest = (lesson, { steps = lesson.plan.steps, isOmitted, driveOn } = {}) => {
	const simulation = createAttemptSimulation({ lesson, level: "test" });
	const plan = { ...lesson.plan, steps };
	driveWithChecks({ ...simulation, lesson: { ...lesson, plan } }, isOmitted);
	driveOn?.(simulation);
	return simulation.finish();
};
