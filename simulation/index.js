export { advancePose, sampleSegments } from "./kinematics";
export { buildScenarioLayout } from "./layout";
export { FAMILIES, getManeuver, getSiteType, MANEUVERS } from "./maneuvers";
export { createLesson } from "./lesson";
export { planManeuver, planRecovery } from "./plans";
export * from "./scenario";
export { findSmallestSpot } from "./smallestSpot";
export { createVehicle } from "./vehicle";
