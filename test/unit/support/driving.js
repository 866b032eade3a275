// Scripted drivers. They touch a simulation only as the driving screen does: `input`, `advance`,
// `stop`, and what `state` and the snapshot show.
import { createAttemptSimulation } from "../../../simulation/attempt";
import { TIME_STEP_S } from "../../../simulation/physics/timeStep";
import { getPointClearanceM } from "../../../simulation/geometry/boxes";
import { getGear, getVehicleBox, toWheelRad } from "../../../simulation/vehicle";

const DISTANCE_TOLERANCE_M = 0.0004;
const MAX_STEP_COUNT = 600 / TIME_STEP_S;
const YIELD_DISTANCE_M = 3.6;
const MOVE_OFF_TIMEOUT_S = 1.2;

const isEnded = (simulation) => simulation.getSnapshot().status === "ended";

/** Advances by single time steps until `isDone()`; throws after ten simulated minutes. */
export const advanceUntil = (simulation, isDone) => {
	for (let stepCount = 0; !isDone(); stepCount++) {
		if (stepCount > MAX_STEP_COUNT) {
			throw new Error(`isDone stayed false for MAX_STEP_COUNT (${MAX_STEP_COUNT}) time steps`);
		}
		simulation.advance(TIME_STEP_S);
	}
};

export const advanceFor = (simulation, durationS, frameS = TIME_STEP_S) => {
	for (let index = 0; index < Math.round(durationS / frameS); index++) simulation.advance(frameS);
};

const isWaitingInGarageBay = ({ ceilingHeightM, roadSign }, { y }) =>
	Boolean(ceilingHeightM) && roadSign * y < -2;

const isRoadUserNear = ({ lesson: { layout }, state }) =>
	state.actors.some(
		(actor) =>
			actor.isActive &&
			actor.actorType !== "car" &&
			!isWaitingInGarageBay(layout, actor) &&
			layout.curbs.every((curb) => curb.roadSign * (actor.y - curb.y) > -0.5) &&
			getPointClearanceM(getVehicleBox(layout.vehicle, state.pose), actor) < YIELD_DISTANCE_M,
	);

/** Holds the throttle until `isDone()` or a contact, and stops wherever `shouldStop()`. */
const holdThrottle = (simulation, { gear, steerRad }, isDone, shouldStop) => {
	const { input, state } = simulation;
	let pressedTravelledM = null;
	simulation.stop();
	Object.assign(input, { gear, wheelRad: toWheelRad(steerRad) });
	simulation.advance(TIME_STEP_S);

	advanceUntil(simulation, () => {
		const isBlocked = pressedTravelledM === state.travelledM;
		if (isDone() || isBlocked || isEnded(simulation)) return true;
		const mustWait =
			Math.abs(state.wheelRad - input.wheelRad) > 1e-6 ||
			isRoadUserNear(simulation) ||
			["reached", "release", "wait"].includes(simulation.getSnapshot().instruction);
		if (mustWait || shouldStop()) simulation.stop();
		input.isThrottlePressed = !mustWait;
		pressedTravelledM = mustWait ? null : state.travelledM;
		return false;
	});
	simulation.stop();
	simulation.advance(TIME_STEP_S);
};

/** Drives one segment to within 1 mm, or up to a contact. It yields to traffic. */
export const driveDistance = (simulation, { distanceM, steerRad }) => {
	const { state } = simulation;
	const endM = state.travelledM + distanceM;
	const getRemainingM = () => Math.sign(distanceM) * (endM - state.travelledM);

	holdThrottle(
		simulation,
		{ gear: getGear(distanceM), steerRad },
		() => getRemainingM() < DISTANCE_TOLERANCE_M / 2,
		() => getRemainingM() < Math.abs(state.speedMps) * TIME_STEP_S + DISTANCE_TOLERANCE_M,
	);
};

export const driveSegments = (simulation, segments) =>
	segments.forEach((segment) => driveDistance(simulation, segment));

/** Returns the result of a Test attempt that drives `segments`. */
export const drivePlan = (lesson, segments = lesson.plan.segments) => {
	const simulation = createAttemptSimulation({ lesson, level: "test" });
	driveSegments(simulation, segments);
	return simulation.finish();
};

/** Sets the controls as the Guided snapshot says, for the next time step. */
export const obeyInstruction = ({ input, state, getSnapshot }) => {
	const { instruction, needsGear } = getSnapshot();
	input.gear = needsGear ?? input.gear;
	input.wheelRad = state.targetWheelRad ?? input.wheelRad;
	input.isThrottlePressed = instruction === "drive" || instruction === "backOff";
};

/** Turns `errorM` after the current step's reference point, and drives on until the coach brakes. */
const mistimeTurn = (simulation, errorM) => {
	const { input, state } = simulation;
	const { step, plan } = state;
	const nextStep = plan.steps[step.index + 1];
	const distanceM = Math.sign(step.distanceM) * Math.max(0, state.remainingM + errorM);
	driveDistance(simulation, { distanceM, steerRad: step.steerRad });

	const endM = state.travelledM + nextStep.distanceM;
	input.gear = nextStep.gear;
	input.wheelRad = toWheelRad(nextStep.steerRad);
	input.isThrottlePressed = true;
	const moveOffTimeS = state.timeS + MOVE_OFF_TIMEOUT_S;
	advanceUntil(
		simulation,
		() =>
			(state.speedMps === 0 && state.timeS > moveOffTimeS) ||
			["reached", "release", "finish"].includes(simulation.getSnapshot().instruction) ||
			Math.sign(nextStep.distanceM) * (endM - state.travelledM) <= 0,
	);
	input.isThrottlePressed = false;
	advanceUntil(simulation, () => state.speedMps === 0);
};

/**
 * Does what the Guided coach says until it says to finish. `getTurnErrorM(turnIndex)` mistimes that
 * many turns as the lesson's plan has (positive is late), including those of recovery plans.
 */
export const followCoach = (simulation, { getTurnErrorM } = {}) => {
	const { lesson, state } = simulation;
	const turnCount = getTurnErrorM ? getTurnSteps(lesson).length : 0;
	const visitedSteps = new Set();

	advanceUntil(simulation, () => {
		const { step } = state;
		if (step?.isTurn && visitedSteps.size < turnCount && !visitedSteps.has(step)) {
			const errorM = getTurnErrorM(visitedSteps.size);
			visitedSteps.add(step);
			if (errorM !== 0) mistimeTurn(simulation, errorM);
		}
		obeyInstruction(simulation);
		return simulation.getSnapshot().instruction === "finish" && state.speedMps === 0;
	});
};

export const getTurnSteps = ({ plan }) => plan.steps.filter(({ isTurn }) => isTurn);
