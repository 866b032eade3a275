import { createAttemptSimulation } from "../../../simulation/attempt";
import { measureStepProgress } from "../../../simulation/planner/stepProgress";
import { driveSegments } from "./driving";

const SIDESTEP_RADIUS_M = 25;
/** One press of this length stays below the speed at which a curb touch is a collision. */
const MAX_PRESS_M = 0.5;

/** Returns a shallow S-curve that moves the car only sideways, by `offsetM` (positive is left). */
const createSidestep = ({ wheelbaseM }, offsetM) => {
	const angleRad = Math.acos(1 - Math.abs(offsetM) / (2 * SIDESTEP_RADIUS_M));
	const steerRad = Math.sign(offsetM) * Math.atan(wheelbaseM / SIDESTEP_RADIUS_M);
	return [
		{ distanceM: 2 * SIDESTEP_RADIUS_M * Math.sin(angleRad), steerRad: 0 },
		{ distanceM: -SIDESTEP_RADIUS_M * angleRad, steerRad },
		{ distanceM: -SIDESTEP_RADIUS_M * angleRad, steerRad: -steerRad },
	];
};

/**
 * Returns the result of a Test attempt with injected mistakes: `errorsM` (positive is late) and
 * `lockFractions` by step index, and `startOffsetM` (positive is away from the spot). With `isAiming`
 * each step runs to its reference point; otherwise it has the planned length, so errors add up.
 */
export const driveWithMistakes = (
	lesson,
	{ errorsM = {}, lockFractions = {}, startOffsetM = 0, isAiming = true },
) => {
	const { vehicle, roadSign } = lesson.layout;
	const simulation = createAttemptSimulation({ lesson, level: "test" });
	if (startOffsetM) driveSegments(simulation, createSidestep(vehicle, roadSign * startOffsetM));

	for (const step of lesson.plan.steps) {
		if (step.wheel === "unwind") {
			driveSegments(simulation, step.segments);
			continue;
		}
		const steerRad = step.steerRad * (lockFractions[step.index] ?? 1);
		const lengthScale = steerRad === 0 ? 1 : Math.tan(step.steerRad) / Math.tan(steerRad);
		const { remainingM } = measureStepProgress(step, simulation.state.pose, vehicle.wheelbaseM);
		const lengthM = isAiming ? remainingM * lengthScale : Math.abs(step.distanceM);
		const drivenM = Math.max(0, lengthM + (errorsM[step.index] ?? 0));
		const pressCount = Math.ceil(drivenM / MAX_PRESS_M);
		const press = { distanceM: (Math.sign(step.distanceM) * drivenM) / pressCount, steerRad };
		driveSegments(simulation, Array(pressCount).fill(press));
	}
	return simulation.finish();
};
