export { advancePose, sampleSegments } from "./kinematics";
export { buildScenarioLayout } from "./layout";
export { FAMILIES, getManeuver, getSiteType, MANEUVERS } from "./maneuvers";
export * from "./scenario";
export { createVehicle } from "./vehicle";
