import * as fc from "fast-check";
import { LEVELS, SITUATIONS } from "../../simulation";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getTirePoints } from "../../simulation/vehicle";
import { startAttempt } from "../unit/support/attempts";
import { MANEUVER_IDS } from "../unit/support/cases";
import { getObstacleClearanceM, runScript } from "../unit/support/inputScripts";

test("random input gives no overlap, only finite numbers and the same result twice", () => {
	const commandArbitrary = fc.record({
		gear: fc.constantFrom("drive", "reverse", "reverse", "neutral"),
		wheelRad: fc.integer({ min: -12, max: 12 }),
		isThrottlePressed: fc.constantFrom(true, true, false),
		durationS: fc.constantFrom(0.25, 1, 3, 5),
	});
	const scenarioArbitrary = fc.record({
		maneuverId: fc.constantFrom(...MANEUVER_IDS),
		obstacle: fc.constantFrom(...SITUATIONS),
		aid: fc.constant("beeps"),
	});
	const expectNoOverlap = (simulation) => {
		const { vehicle, curbs } = simulation.lesson.layout;
		const tireGapsM = getTirePoints(vehicle).flatMap((tire) =>
			curbs.map((curb) => curb.roadSign * (toWorldPoint(simulation.state.pose, tire).y - curb.y)),
		);
		expect(Math.min(getObstacleClearanceM(simulation), ...tireGapsM)).toBeGreaterThanOrEqual(0);
	};

	fc.assert(
		fc.property(
			scenarioArbitrary,
			fc.constantFrom(...LEVELS),
			fc.array(commandArbitrary, { minLength: 8, maxLength: 16 }),
			(scenario, level, script) => {
				const result = runScript(startAttempt(level, scenario), script, 0.25, expectNoOverlap);
				const { layout, plan, ...measured } = result;

				expect(JSON.parse(JSON.stringify(measured))).toEqual(measured);
				expect(runScript(startAttempt(level, scenario), script, 0.05)).toEqual(result);
			},
		),
		{ numRuns: 60, seed: 11 },
	);
});
