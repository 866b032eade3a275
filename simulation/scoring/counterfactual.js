import { getEndPose, sampleSegments, truncateSegments } from "../kinematics";
import { isObservedStep } from "../planner/cueMeter";
import { measureStepProgress } from "../planner/stepProgress";
import { getControls, getLengthM, getSamples } from "./runs";

const REPLAY_SPACING_M = 0.1;
/** A replay that would have to change a step by more than this is no longer the learner's drive. */
const MAX_LENGTH_CHANGE_M = 8;

const resizeSegments = (segments, step, changeM) =>
	changeM < 0
		? truncateSegments(segments, getLengthM(segments) + changeM)
		: [
				...segments,
				{
					steerRad: step.steerRad,
					distanceM: Math.sign(step.distanceM) * Math.min(changeM, MAX_LENGTH_CHANGE_M),
				},
			];

/**
 * Returns the poses of the learner's own drive from `correction.leg` up to `symptom`, with the changes
 * of `correction`. With `isAiming` each step ends as far from its cue as it did, or at its stop rule;
 * otherwise it keeps its length. A step that a contact interrupted goes on to its end.
 */
const replayDrive = ({ layout, trace, timer }, legs, correction, symptom, isAiming) => {
	const { wheelbaseM } = layout.vehicle;
	const poses = [correction.startPose ?? trace[correction.leg.startIndex]];
	const appendSegments = (segments) =>
		poses.push(...sampleSegments(poses.pop(), segments, wheelbaseM, REPLAY_SPACING_M));
	const measureDeltaM = (step, segments) => {
		const pose = getEndPose(poses.at(-1), segments, wheelbaseM);
		return isObservedStep(step)
			? timer.measureDeltaM(step, pose)
			: -measureStepProgress(step, pose, wheelbaseM).remainingM;
	};

	for (const leg of legs.slice(legs.indexOf(correction.leg))) {
		const { step, timing } = leg;
		const ownDeltaM = correction.correctsAllTurns && step.isTurn ? 0 : timing?.deltaM;
		const { segments = getSamples(trace, leg), deltaM = ownDeltaM } =
			leg === correction.leg ? correction : {};
		if (symptom.isContact && leg.endIndex >= symptom.pathIndex) {
			const changeM = step.wheel === "unwind" ? 0 : -measureDeltaM(step, segments);
			appendSegments(resizeSegments(segments, step, changeM));
			return poses;
		}
		if (isAiming && leg.isExcused && !step.isTurn) {
			appendSegments(resizeSegments([], step, timer.getDistanceToEndM(step, poses.at(-1))));
			continue;
		}
		const changeM = timing
			? deltaM - (isAiming ? measureDeltaM(step, segments) : timing.deltaM)
			: 0;
		appendSegments(resizeSegments(segments, step, changeM));
	}
	appendSegments(
		getSamples(trace, { startIndex: legs.at(-1).endIndex, endIndex: symptom.pathIndex }),
	);
	return poses;
};

/**
 * True when `symptom` arose while the car was being driven wrongly, or when the learner's own drive
 * shows it with `fault` and does not without.
 */
export const isCauseOf = (context, legs, fault, symptom) => {
	const { startIndex, endIndex, correction } = fault;
	const { pathIndex, isContact, isShownBy } = symptom;
	if (!isShownBy || startIndex > pathIndex || (isContact && startIndex === pathIndex)) return false;
	if (endIndex >= pathIndex && !isShownBy([context.trace[startIndex]])) return true;
	// What the learner drove after the steps answered where they stood, so it cannot be replayed from
	// elsewhere. Only a straight can, and not into a contact, which any shift of the path would avoid.
	const laterSamples = getSamples(context.trace, {
		startIndex: legs.at(-1)?.endIndex,
		endIndex: pathIndex,
	});
	if (
		!correction ||
		laterSamples.some((sample) => isContact || getControls(sample).steerSign !== 0)
	)
		return false;

	return [true, false].some((isAiming) => {
		const showsSymptom = (changes) =>
			isShownBy(replayDrive(context, legs, changes, symptom, isAiming));
		return !showsSymptom(correction) && showsSymptom({ leg: correction.leg });
	});
};
