import { createAttemptSimulation } from "../../../simulation/attempt";
import { TIME_STEP_S } from "../../../simulation/physics/timeStep";
import { toWheelRad } from "../../../simulation/vehicle";

/** The scene gives the first frame after a standstill one time step without reading the clock. */
const UNCLOCKED_STEP_COUNT = 1;

const measurePressDistanceM = (lesson, step, timeStepCount) => {
	const simulation = createAttemptSimulation({
		lesson: { ...lesson, plan: { ...lesson.plan, startPose: step.startPose } },
		level: "test",
	});
	const { input, state, advance, isIdle } = simulation;
	Object.assign(input, { gear: step.gear, wheelRad: toWheelRad(step.steerRad) });
	while (!isIdle()) advance(TIME_STEP_S);
	input.isThrottlePressed = true;
	for (let index = 0; index < timeStepCount; index++) advance(TIME_STEP_S);
	input.isThrottlePressed = false;
	while (!isIdle()) advance(TIME_STEP_S);
	return Math.abs(state.travelledM);
};

/** Returns how long to hold the throttle so that the car stops `distanceM` into `step`. */
export const findPressDurationMs = (lesson, step, distanceM) => {
	let shortCount = 0;
	let longCount = 1024;
	while (longCount - shortCount > 1) {
		const middleCount = (shortCount + longCount) / 2;
		if (measurePressDistanceM(lesson, step, middleCount) < distanceM) shortCount = middleCount;
		else longCount = middleCount;
	}
	const getErrorM = (count) => Math.abs(measurePressDistanceM(lesson, step, count) - distanceM);
	const bestCount = getErrorM(shortCount) < getErrorM(longCount) ? shortCount : longCount;
	return (bestCount - UNCLOCKED_STEP_COUNT) * TIME_STEP_S * 1000;
};
