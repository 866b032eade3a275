import * as fc from "fast-check";
import { createDrivingControls } from "../../components/driving/createDrivingControls";
import { createDrivingModel } from "../../components/driving/createDrivingModel";
import { TIME_STEP_S } from "../../simulation/physics/timeStep";
import { MAX_WHEEL_RAD } from "../../simulation/vehicle";
import { startAttempt } from "./support/attempts";

/** Covers the minimum press, braking from top speed, and a turn from lock to lock. */
const SETTLE_DURATION_MS = 1500;

/** Like the scene, `runFrames` advances only after a request or while the simulation is not idle. */
const createFrameLoop = (frameMs, level, scenario) => {
	const drivingModel = createDrivingModel(startAttempt(level, scenario));
	const { simulation, view } = drivingModel;
	const controls = createDrivingControls(drivingModel);
	let isFrameRequested = true;
	let isContinuous = false;
	const requestFrame = () => {
		isFrameRequested = true;
	};
	simulation.subscribe(requestFrame);
	view.subscribe(requestFrame);

	const runFrames = (durationMs) => {
		for (let timeMs = frameMs; timeMs <= durationMs && isFrameRequested; timeMs += frameMs) {
			isFrameRequested = false;
			simulation.advance(isContinuous ? frameMs / 1000 : TIME_STEP_S);
			if (!simulation.isIdle()) requestFrame();
			controls.updateHeldInputs();
			isContinuous = isFrameRequested;
		}
	};

	const holdThrottle = (durationMs) => {
		controls.pressThrottle();
		runFrames(durationMs);
		controls.releaseThrottle();
	};

	return { simulation, view, controls, runFrames, holdThrottle };
};

const ACTIONS = {
	throttle: ({ holdThrottle }, { durationMs }) => holdThrottle(durationMs),
	gear: ({ controls }, { sign }) => controls.selectGear(["reverse", "neutral", "drive"][sign + 1]),
	wheelButton: ({ controls }, { sign }) => controls.setWheel(sign * MAX_WHEEL_RAD),
	wheelKey: ({ controls, runFrames }, { sign, durationMs }) => {
		controls.startTurning(sign || 1);
		runFrames(durationMs);
		controls.stopTurning(sign || 1);
	},
	pause: ({ controls }) => controls.releaseAll(),
};

const durationArbitrary = fc.oneof(fc.nat(200), fc.nat(4000));
const actionArbitrary = fc.record({
	name: fc.constantFrom("throttle", ...Object.keys(ACTIONS)),
	sign: fc.constantFrom(-1, 0, 1),
	durationMs: durationArbitrary,
	delayMs: durationArbitrary,
});

describe.each([8, 17, 33])("createDrivingControls with frames of %i ms", (frameMs) => {
	test.each([0, 60])("releases a throttle tap of %i ms in neutral", (durationMs) => {
		const { simulation, runFrames, holdThrottle } = createFrameLoop(frameMs, "guided");
		holdThrottle(durationMs);
		runFrames(SETTLE_DURATION_MS);

		expect(simulation.input.isThrottlePressed).toBe(false);
	});

	test("moves the car by 1 to 5 cm on a throttle tap between two frames", () => {
		const { simulation, controls, runFrames, holdThrottle } = createFrameLoop(frameMs, "test");
		controls.selectGear("drive");
		runFrames(frameMs);
		holdThrottle(0);
		runFrames(SETTLE_DURATION_MS);

		expect(simulation.state.travelledM).toBeGreaterThan(0.01);
		expect(simulation.state.travelledM).toBeLessThan(0.05);
	});

	const getCountedGazes = ({ events }) =>
		events.filter(({ eventType }) => eventType === "lookCounted").map(({ gaze }) => gaze);

	test("counts a double-tapped glance at a standstill once, and then looks ahead", () => {
		const { simulation, view, controls, runFrames } = createFrameLoop(frameMs, "test");
		for (const [gaze, durationMs] of [
			["shoulderR", 300],
			["shoulderL", 150],
			["shoulderL", 5000],
		]) {
			controls.glanceAt(gaze);
			runFrames(durationMs);
		}

		expect(getCountedGazes(simulation)).toEqual(["shoulderL"]);
		expect(view.isLookingAhead()).toBe(true);
		expect(simulation.state.timeS).toBeLessThan(2);
	});

	test.each([
		["a second tap", (controls) => controls.glanceAt("rearWindow")],
		["D", (controls) => controls.selectGear("drive")],
	])("keeps the rear window in view in reverse until %s", (_, endLook) => {
		const { simulation, view, controls, runFrames, holdThrottle } = createFrameLoop(
			frameMs,
			"cues",
		);
		controls.selectGear("reverse");
		controls.glanceAt("rearWindow");
		holdThrottle(3000);
		expect(simulation.state.gaze).toBe("rearWindow");

		endLook(controls);
		runFrames(SETTLE_DURATION_MS);
		expect(view.isLookingAhead()).toBe(true);
	});

	test("counts a mirror that the coach asks for, but not one that the coach turns to", () => {
		const { simulation, view, controls, runFrames } = createFrameLoop(frameMs, "guided");
		view.showStep(simulation.lesson.plan.steps.find(({ gaze }) => gaze === "mirrorR"));
		controls.selectGear("drive");
		controls.toggleSignal("right");
		runFrames(2000);
		view.lookAtGaze("interior");
		runFrames(2000);

		expect(getCountedGazes(simulation)).toEqual(["interior"]);
		expect(view.state.headTarget).toBe("step");
		expect(simulation.getSnapshot().checkAction.gaze).toBe("mirrorR");
	});

	test("lets a glance finish before the head turns to a new step", () => {
		const { simulation, view, controls, runFrames } = createFrameLoop(frameMs, "guided");
		controls.glanceAt("shoulderL");
		runFrames(200);
		view.showStep(simulation.state.step);
		runFrames(SETTLE_DURATION_MS);

		expect(getCountedGazes(simulation)).toEqual(["shoulderL"]);
		expect(view.state.headTarget).toBe("step");
	});

	test("holds no input after its touch has ended", () => {
		const property = fc.property(
			fc.constantFrom("guided", "cues", "test"),
			fc.constantFrom({}, { maneuverId: "pullOut-right" }, { obstacle: "traffic" }),
			fc.array(actionArbitrary, { minLength: 1, maxLength: 12, size: "max" }),
			(level, scenario, actions) => {
				const frameLoop = createFrameLoop(frameMs, level, scenario);
				const { input, state } = frameLoop.simulation;
				for (const action of actions) {
					frameLoop.runFrames(action.delayMs);
					ACTIONS[action.name](frameLoop, action);
				}
				const { wheelRad } = input;
				frameLoop.runFrames(SETTLE_DURATION_MS);

				expect(input).toMatchObject({ isThrottlePressed: false, wheelRad });
				expect(state.speedMps).toBe(0);
			},
		);
		fc.assert(property, { seed: frameMs, numRuns: 60 });
	});
});
