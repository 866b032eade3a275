export { advancePose, sampleSegments } from "./kinematics";
export { buildScenarioLayout } from "./layout";
export { FAMILIES, getManeuver, MANEUVERS } from "./maneuvers";
export { createLesson, searchLesson } from "./lesson";
export { planManeuver, planRecovery } from "./planner";
export { ROAD_TESTS } from "./roadTests";
export * from "./scenario";
export { assessSpot, findSmallestSpot } from "./spotFit";
export { createVehicle } from "./vehicle";
