import { createAttemptSimulation } from "../../../simulation/attempt";
import { toRadians } from "../../../simulation/geometry/angles";
import { toWorldPoint } from "../../../simulation/geometry/frames";
import { getCenterOffsetM } from "../../../simulation/vehicle";
import { createSampleLesson } from "./cases";
import { advanceFor, advanceUntil, obeyInstruction } from "./driving";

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

/** Returns the pose of a car whose center is offset from the ideal one, in the ideal car's frame. */
export const getOffsetPose = ({ targetPose, vehicle }, { x = 0, y = 0, angleDeg = 0 }) => {
	const centerOffsetM = getCenterOffsetM(vehicle);
	const headingRad = targetPose.headingRad + toRadians(angleDeg);
	const center = { ...toWorldPoint(targetPose, { x: centerOffsetM + x, y }), headingRad };
	return { ...toWorldPoint(center, { x: -centerOffsetM, y: 0 }), headingRad };
};

/** Returns the result of a car that stands at `offset` from the ideal pose. */
export const finishWithOffset = (scenarioOverrides, offset) => {
	const lesson = createSampleLesson(scenarioOverrides);
	return startAttemptAt(lesson, getOffsetPose(lesson.layout, offset)).finish();
};

/** Holds the throttle in `gear` for `durationS` and leaves it pressed. */
export const holdThrottleFor = (simulation, gear, durationS) => {
	Object.assign(simulation.input, { gear, isThrottlePressed: true });
	advanceFor(simulation, durationS);
};

export const releaseThrottle = (simulation) => {
	simulation.input.isThrottlePressed = false;
	advanceFor(simulation, 1);
};

export const waitInGear = (simulation, durationS) => {
	simulation.input.gear = "drive";
	advanceFor(simulation, durationS);
};

export const followCoachUntil = (simulation, isExpectedStep) => {
	advanceUntil(simulation, () => {
		if (isExpectedStep(simulation.state.step)) return true;
		obeyInstruction(simulation);
		return false;
	});
	releaseThrottle(simulation);
};
