import { createBrakeFault, findControlFaults } from "./controlFaults";
import { measureLegFaults } from "./faults";
import { matchDrive } from "./matchDrive";
import { getLengthM, hasControls, splitIntoRuns } from "./runs";
import { createStepTimer } from "./stepTimer";

/**
 * @typedef {object} Analysis
 * @property {{ layout, plan, trace, timer }} context
 * @property {import("./matchDrive").DrivenLeg[]} legs
 * @property {import("./faults").Fault[]} faults In driving order.
 * @property {import("../planner/steps").Step} [unfinishedStep] The drive followed the steps and ended
 *   in this one, with a turn still to come.
 */

/** A learner who drives this far after the coach's brake, with the same controls, has overridden it. */
const MIN_OVERRIDE_M = 0.1;

/** The steps stop applying at a collision, and where the coach replaces them after a mistake. */
const findLastIndex = (trace, events) => {
	const brakeIndex = events.find(({ eventType }) => eventType === "coachBraked")?.pathIndex;
	const lastEvent = events.find(
		({ eventType, pathIndex, isCollision }) =>
			isCollision || (eventType === "replanned" && pathIndex >= brakeIndex),
	);
	return lastEvent?.pathIndex ?? trace.length - 1;
};

const isBrakeOverridden = (trace, { pathIndex }) => {
	const [{ distanceM, steerRad }, ...samples] = trace.slice(pathIndex);
	const changeIndex = samples.findIndex(
		(sample) => sample.distanceM * distanceM <= 0 || sample.steerRad !== steerRad,
	);
	return getLengthM(changeIndex < 0 ? samples : samples.slice(0, changeIndex)) > MIN_OVERRIDE_M;
};

/** The learner heeded it and drove on, or came to a later step all the same. */
const isBrakeResolved = (trace, event, lastStep) =>
	event.stepIndex < lastStep.index ||
	(!isBrakeOverridden(trace, event) &&
		getLengthM(trace.slice(event.pathIndex + 1)) > MIN_OVERRIDE_M);

/** Returns the first sample at which a fault counts. A resolved brake does not explain a drive left in `abandonedStep`. */
const findFirstOpenIndex = (trace, brakeEvents, abandonedStep) => {
	const resolved =
		abandonedStep && brakeEvents.findLast((event) => isBrakeResolved(trace, event, abandonedStep));
	return resolved ? resolved.pathIndex + 1 : 0;
};

/** Returns the same for a wrong control. A heeded brake does not explain what follows an overridden one. */
const findFirstBlamedIndex = (trace, brakeEvents, openIndex) =>
	brakeEvents.find((event) => event.pathIndex >= openIndex && isBrakeOverridden(trace, event))
		?.pathIndex ?? openIndex;

const findLastDrivenStep = (steps, { setupRuns, legs, laterRuns }) =>
	laterRuns.length > 0
		? undefined
		: (legs.at(-1)?.step ?? steps.find((step) => hasControls(setupRuns.at(-1), step)));

const hasTurnAhead = (steps, step) =>
	steps.some(({ index, isTurn }) => isTurn && index >= step?.index);

/**
 * Compares a drive with `steps`, the part of the lesson's plan that it had to follow. Where the coach
 * has replaced them, its `coachedStep` tells how far the drive came.
 * @returns {Analysis}
 */
export const analyzeDrive = ({ layout, plan }, { trace, events }, steps, coachedStep) => {
	const context = { layout, plan, trace, timer: createStepTimer(layout) };
	const filterEvents = (type) => events.filter(({ eventType }) => eventType === type);
	const lastIndex = findLastIndex(trace, events);
	const contactIndexes = filterEvents("contact").map(({ pathIndex }) => pathIndex);
	const match = matchDrive(context, steps, splitIntoRuns(trace, lastIndex, contactIndexes));
	const legFaults = measureLegFaults(context, match);
	// After a new plan the coach chose the controls, so only its brake shows a mistake.
	const replanIndex = filterEvents("replanned")[0]?.pathIndex ?? Infinity;
	const hasCollided = events.some(({ isCollision }) => isCollision);
	const lastStep =
		lastIndex === trace.length - 1 ? findLastDrivenStep(steps, match) : !hasCollided && coachedStep;
	const unfinishedStep = hasTurnAhead(steps, lastStep) ? lastStep : undefined;
	const brakeEvents = filterEvents("coachBraked");
	// A wrong gear can match another step's controls, so only the coach knows how far the learner came.
	const abandonedStep = unfinishedStep && contactIndexes.length === 0 ? coachedStep : undefined;
	const openIndex = findFirstOpenIndex(trace, brakeEvents, abandonedStep);
	const blamedIndex = findFirstBlamedIndex(trace, brakeEvents, openIndex);
	const controlFaults = findControlFaults(context, steps, match).filter(
		({ endIndex }) => endIndex >= blamedIndex,
	);
	const faults = [
		...[...legFaults.filter(({ endIndex }) => endIndex >= openIndex), ...controlFaults].filter(
			({ startIndex }) => startIndex < replanIndex,
		),
		...brakeEvents
			.filter(({ pathIndex }) => pathIndex >= blamedIndex)
			.map((event) => createBrakeFault(context, steps, legFaults, event)),
	];

	return {
		context,
		legs: match.legs,
		faults: faults.sort((first, second) => first.endIndex - second.endIndex),
		unfinishedStep,
	};
};
