import { ACTOR_SIZES } from "../../simulation/attempt";
import { getBoxClearanceM } from "../../simulation/geometry/boxes";
import { isInPathZone } from "../../simulation/traffic/pathZone";
import { getGear, getVehicleBox, MAX_STEER_RAD, toWheelRad } from "../../simulation/vehicle";
import { startAttempt, startAttemptAt, waitInGear } from "../unit/support/attempts";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import { advanceFor, advanceUntil, driveSegments, followCoach } from "../unit/support/driving";

const TRAFFIC = { obstacle: "traffic" };
const OBSERVATION_DURATION_S = 70;
const SAMPLE_INTERVAL_S = 0.1;

/** Drives the plan with the throttle held throughout, up to the first contact. */
const driveWithoutYielding = (simulation) => {
	const { input, state, lesson } = simulation;
	let endM = 0;
	for (const { distanceM, steerRad } of lesson.plan.segments) {
		endM += distanceM;
		simulation.stop();
		Object.assign(input, {
			gear: getGear(distanceM),
			wheelRad: toWheelRad(steerRad),
			isThrottlePressed: true,
		});
		advanceUntil(
			simulation,
			() =>
				simulation.getSnapshot().contact || Math.sign(distanceM) * (endM - state.travelledM) <= 0,
		);
	}
};

/** Watches the traffic around a car that stands at `pose`, and returns the extremes. */
const observeTraffic = (lesson, pose, gear) => {
	const { vehicle, obstacles, curbs } = lesson.layout;
	const simulation = startAttemptAt(lesson, pose, "guided");
	const { state } = simulation;
	const learner = { vehicle, pose, box: getVehicleBox(vehicle, pose) };
	const hiddenTimesS = state.actors.map(() => 0);
	const extremes = { minGapM: Infinity, minNoticeS: Infinity, maxWaitS: 0 };
	let clearTimeS = 0;
	simulation.input.gear = gear;

	while (state.timeS < OBSERVATION_DURATION_S) {
		simulation.advance(SAMPLE_INTERVAL_S);
		const boxes = [learner.box, ...obstacles];
		state.actors.forEach((actor, index) => {
			if (!actor.isActive) {
				hiddenTimesS[index] = state.timeS;
				return;
			}
			const body = { ...actor, ...ACTOR_SIZES[actor.actorType], cornerRadiusM: 0.25, speedMps: 0 };
			extremes.minGapM = Math.min(
				extremes.minGapM,
				...boxes.map((box) => getBoxClearanceM(body, box)),
			);
			boxes.push(body);
			const isInZoneAt = (steerRad) =>
				[1, -1].some((direction) => isInPathZone(body, { ...learner, steerRad }, direction, curbs));
			if ([-MAX_STEER_RAD, 0, MAX_STEER_RAD].some(isInZoneAt)) {
				extremes.minNoticeS = Math.min(extremes.minNoticeS, state.timeS - hiddenTimesS[index]);
			}
		});
		if (!simulation.getSnapshot().hazard) clearTimeS = state.timeS;
		extremes.maxWaitS = Math.max(extremes.maxWaitS, state.timeS - clearTimeS);
	}
	return extremes;
};

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	test.each([
		["test", (simulation) => driveSegments(simulation, simulation.lesson.plan.segments)],
		["guided", (simulation) => followCoach(simulation)],
	])("a yielding driver passes at %s level after any start delay", (level, drive) => {
		for (const delayS of [0, 5, 11]) {
			const simulation = startAttempt(level, { ...TRAFFIC, maneuverId });
			waitInGear(simulation, delayS);
			drive(simulation);

			expect(simulation.finish()).toMatchObject({ passed: true, contacts: [] });
		}
	});

	test("a driver that does not yield fails after any delay in neutral", () => {
		for (const delayS of [0, 9]) {
			const simulation = startAttempt("test", { ...TRAFFIC, maneuverId });
			advanceFor(simulation, delayS);
			driveWithoutYielding(simulation);

			expect(simulation.finish()).toMatchObject({ passed: false, diagnosis: { cause: "traffic" } });
		}
	});

	test("road users appear 3 s before the path zone, overlap nothing and block for under 12 s", () => {
		const lesson = createSampleLesson({ ...TRAFFIC, maneuverId, spotSize: "veryTight" });
		for (const { triggerPose, gear } of lesson.plan.steps) {
			const { minGapM, minNoticeS, maxWaitS } = observeTraffic(lesson, triggerPose, gear);

			expect(minGapM).toBeGreaterThan(0);
			expect(minNoticeS).toBeGreaterThanOrEqual(3);
			expect(maxWaitS).toBeLessThan(12);
		}
	});
});
