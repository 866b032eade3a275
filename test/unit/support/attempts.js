import { createAttemptSimulation } from "../../../simulation/attempt";
import { createSampleLesson } from "./cases";
import { advanceFor } from "./driving";

/** Returns an array that receives every later event of `eventType`. */
export const recordEvents = (simulation, eventType) => {
	const events = [];
	simulation.subscribe((event) => event.eventType === eventType && events.push(event));
	return events;
};

export const startAttempt = (level, scenarioOverrides) =>
	createAttemptSimulation({ lesson: createSampleLesson(scenarioOverrides), level });

/** Starts an attempt at `lesson` with the car at `startPose`. */
export const startAttemptAt = (lesson, startPose, level = "test") =>
	createAttemptSimulation({ lesson: { ...lesson, plan: { ...lesson.plan, startPose } }, level });

/** Holds the throttle in `gear` for `durationS` and leaves it pressed. */
export const holdThrottleFor = (simulation, gear, durationS) => {
	Object.assign(simulation.input, { gear, isThrottlePressed: true });
	advanceFor(simulation, durationS);
};

export const releaseThrottle = (simulation) => {
	simulation.input.isThrottlePressed = false;
	advanceFor(simulation, 1);
};
