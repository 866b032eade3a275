import * as fc from "fast-check";
import { DEFAULT_CAR } from "../../catalog/cars";
import { buildScenarioLayout, DEFAULT_SEAT, SITUATIONS } from "../../simulation";
import { createRange } from "../../simulation/geometry/scalars";
import { advancePose } from "../../simulation/kinematics";
import { createStaticColliders, getClearanceM } from "../../simulation/physics/colliders";
import { createSweepTargets, sweepSegment } from "../../simulation/physics/sweep";
import { MAX_STEER_RAD } from "../../simulation/vehicle";
import { createScenario, MANEUVER_IDS } from "./support/cases";

const segmentArbitrary = fc.record({
	steerRad: fc.integer({ min: -4, max: 4 }).map((index) => (index * MAX_STEER_RAD) / 4),
	distanceM: fc.constantFrom(-12, -3, -0.4, 0.4, 3, 12),
});

test("a chain of sweeps through any site passes through nothing, and ends early only at a contact", () => {
	fc.assert(
		fc.property(
			fc.constantFrom(...MANEUVER_IDS),
			fc.constantFrom(...SITUATIONS),
			fc.array(segmentArbitrary, { minLength: 6, maxLength: 6 }),
			(maneuverId, obstacle, segments) => {
				const scenario = createScenario({ maneuverId, obstacle });
				const layout = buildScenarioLayout(scenario, DEFAULT_CAR, DEFAULT_SEAT);
				const { vehicle } = layout;
				const targets = createSweepTargets(layout);
				const colliders = createStaticColliders(layout).filter(({ target }) => target !== "bounds");
				let pose = layout.targetPose;
				for (const segment of segments) {
					const { distanceM, limit } = sweepSegment(targets, pose, segment, 0);
					const poses = createRange(0, 1, 0.025).map((fraction) =>
						advancePose(pose, segment.steerRad, fraction * distanceM, vehicle.wheelbaseM),
					);
					const clearancesM = poses.map((sample) => getClearanceM(colliders, vehicle, sample));

					expect(Math.min(...clearancesM)).toBeGreaterThanOrEqual(0);
					if (limit) expect(clearancesM.at(-1)).toBeLessThan(0.003);
					pose = poses.at(-5);
				}
			},
		),
		{ seed: 1, numRuns: 150 },
	);
});

test("a sweep has the same result after other sweeps from its pose", () => {
	fc.assert(
		fc.property(
			fc.constantFrom(...MANEUVER_IDS),
			segmentArbitrary,
			fc.array(fc.tuple(fc.constantFrom(-1, 0.2, 0.6, 1), fc.constantFrom(0, 0.1, 0.3)), {
				minLength: 5,
			}),
			(maneuverId, { steerRad, distanceM }, variants) => {
				const layout = buildScenarioLayout(createScenario({ maneuverId }), DEFAULT_CAR);
				const usedTargets = createSweepTargets(layout);
				for (const [lengthFactor, clearanceM] of variants) {
					const segment = { steerRad, distanceM: lengthFactor * distanceM };
					const [result, expected] = [usedTargets, createSweepTargets(layout)].map((targets) =>
						sweepSegment(targets, layout.targetPose, segment, clearanceM),
					);

					expect(result).toEqual(expected);
				}
			},
		),
		{ seed: 2, numRuns: 150 },
	);
});
