import { createAttemptSimulation } from "../../../simulation/attempt";
import { advancePose } from "../../../simulation/kinematics";
import { createCueMeter, isObservedStep } from "../../../simulation/planner/cueMeter";
import { isParked } from "../../../simulation/rules/passChecks";
import { driveSegments } from "./driving";

const SIDESTEP_RADIUS_M = 25;
/** One press of this length stays below the speed at which a curb touch is a collision. */
const MAX_PRESS_M = 0.5;
const MIN_PRESS_M = 0.001;
const MAX_STEP_M = 15;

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

/** Drives `segments` in presses so short that touching a curb is no collision. */
export const creepSegments = (simulation, segments) =>
	segments.forEach(({ distanceM, steerRad }) => {
		const pressCount =
			Math.abs(distanceM) < MIN_PRESS_M ? 0 : Math.ceil(Math.abs(distanceM) / MAX_PRESS_M);
		driveSegments(
			simulation,
			Array(pressCount).fill({ distanceM: distanceM / pressCount, steerRad }),
		);
	});

/**
 * Returns the result of an attempt with injected mistakes. By step index: `errorsM` (positive is
 * late, from the nearer of the cue and the ideal turn), `lockFractions` (negative is the wrong way) and
 * `directions`. `startOffsetM` is positive away from the spot, and `stepCount` ends the drive early.
 * With `isAiming` each step runs to its cue, or in a shuffle or with `obeysStops` to an earlier
 * stop rule; otherwise it has the planned length, so errors add up.
 */
export const driveWithMistakes = (
	lesson,
	{
		level = "test",
		errorsM = {},
		lockFractions = {},
		directions = {},
		startOffsetM = 0,
		stepCount,
		isAiming = true,
		obeysStops = false,
		extraSegments = [],
	},
) => {
	const { vehicle, roadSign } = lesson.layout;
	const lastTurnIndex = lesson.plan.steps.findLastIndex(({ isTurn }) => isTurn);
	const meter = createCueMeter(lesson.layout);
	const simulation = createAttemptSimulation({ lesson, level });
	if (startOffsetM) driveSegments(simulation, createSidestep(vehicle, roadSign * startOffsetM));

	const getLengthM = (step, steerRad) => {
		const { pose } = simulation.state;
		const errorM = errorsM[step.index] ?? 0;
		const getDistanceM =
			isObservedStep(step) && !obeysStops && step.index <= lastTurnIndex + 1
				? meter.getDistanceToIdealTurnM
				: meter.getDistanceToEndM;
		const lengthM =
			isAiming && (steerRad * step.steerRad > 0 || step.steerRad === 0)
				? getDistanceM(step, pose, steerRad)
				: Math.abs(step.distanceM);
		const endPose = isAiming
			? advancePose(pose, steerRad, Math.sign(step.distanceM) * lengthM, vehicle.wheelbaseM)
			: step.triggerPose;
		const cueOffsetM = step.isTurn ? meter.getDistanceToCueM(step, endPose, steerRad) : 0;
		return Math.max(0, lengthM + errorM + (cueOffsetM * errorM > 0 ? cueOffsetM : 0));
	};

	for (const step of lesson.plan.steps.slice(0, stepCount)) {
		// The routine has no further shuffles for a car that is parked.
		if (step.wheel !== "straight" && isParked(lesson.layout, simulation.state.pose)) break;
		const steerRad = step.steerRad * (lockFractions[step.index] ?? 1);
		const direction = directions[step.index] ?? Math.sign(step.distanceM);
		creepSegments(
			simulation,
			step.wheel === "unwind"
				? step.segments
				: [{ distanceM: direction * Math.min(MAX_STEP_M, getLengthM(step, steerRad)), steerRad }],
		);
	}
	creepSegments(simulation, extraSegments);
	return simulation.finish();
};
