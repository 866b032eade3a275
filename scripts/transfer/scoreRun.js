import { sampleSegments } from "../../simulation/kinematics";
import { createStaticColliders, getClearanceM } from "../../simulation/physics/colliders";
import { areChecksPassed, checkDrive, isParked } from "../../simulation/rules/passChecks";
import { getRuleSet } from "../../simulation/rules/ruleSets";

const SAMPLE_SPACING_M = 0.05;

/** Scores a result of simulateLearner with the colliders and the pass checks of an attempt. */
export const scoreRun = ({ layout, startPose, segments, curbTouchCount }, plan) => {
	const { vehicle } = layout;
	const trace = [{ ...startPose, distanceM: 0 }];
	for (const segment of segments) {
		const poses = sampleSegments(
			trace.at(-1),
			[segment],
			vehicle.wheelbaseM,
			SAMPLE_SPACING_M,
		).slice(1);
		trace.push(
			...poses.map((pose) => ({
				...pose,
				steerRad: segment.steerRad,
				distanceM: segment.distanceM / poses.length,
			})),
		);
	}
	const colliders = createStaticColliders(layout).filter(
		({ target }) => target !== "curb" && target !== "bounds",
	);
	const collided = trace.some((pose) => getClearanceM(colliders, vehicle, pose) < 0);
	// The learner model has no signals, looks or clock.
	const { signals, observation, time, ...ruleSet } = getRuleSet(layout);
	const events = Array(curbTouchCount).fill({ eventType: "contact", target: "curb" });

	return {
		passed:
			!collided &&
			areChecksPassed(
				checkDrive({ layout: { ...layout, ruleSet }, plan, startPose, segments, trace, events }),
			),
		parked: !collided && isParked(layout, trace.at(-1)),
		collided,
		touchedCurb: curbTouchCount > 0,
	};
};
