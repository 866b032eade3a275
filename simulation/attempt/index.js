export { getGuidelines } from "../aids/guidelines";
export {
	CONTINUOUS_TONE_M,
	getBeepIntervalS,
	SENSOR_RANGE_M,
	SENSOR_SECTOR_COUNT,
} from "../aids/sensors";
export { createDemoSimulation } from "../coach/demoSimulation";
export { ON_TIME_LIMIT_M } from "../scoring/turnTimings";
export { ACTOR_SIZES } from "../traffic/bodies";
export { createAttemptSimulation } from "./attemptSimulation";
