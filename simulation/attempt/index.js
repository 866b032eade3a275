export { getGuidelines } from "../aids/guidelines";
export {
	CONTINUOUS_TONE_M,
	getBeepIntervalS,
	SENSOR_RANGE_M,
	SENSOR_SECTOR_COUNT,
} from "../aids/sensors";
export { createDemoSimulation } from "./demoSimulation";
export { ACTOR_SIZES } from "../traffic/bodies";
export { createAttemptSimulation } from "./attemptSimulation";
