import { mirrorPose } from "../geometry/frames";
import { mirrorName } from "../maneuvers";
import { getGear } from "../vehicle";
import { createStepCues } from "./stepCues";

/**
 * One Leg as the learner is told it.
 * @typedef {object} Step
 * @property {number} index
 * @property {string | null} ruleId Null on the way back to the start.
 * @property {string} textKey
 * @property {string | null} fixId The fault that it corrects.
 * @property {boolean} startsFix
 * @property {"drive" | "reverse"} gear
 * @property {"fullLeft" | "straight" | "fullRight" | "unwind"} wheel
 * @property {string} wheelTarget The `wheel` after its reference point.
 * @property {number} steerRad That of its first segment.
 * @property {{ distanceM: number, steerRad: number }[]} segments
 * @property {number} distanceM Negative in reverse.
 * @property {import("../layout").Pose} startPose
 * @property {import("../layout").Pose} triggerPose At its reference point.
 * @property {boolean} isTurn The review times the wheel change at its end.
 * @property {boolean} changesGear
 * @property {boolean} changesWheel
 * @property {boolean} isLast
 * @property {string} siteType That of the layout; in a lot, its captions call the road an aisle.
 * @property {boolean} leavesBay Its captions name things as seen from inside the bay.
 * @property {number | null} sideGapM On the approach, the distance to keep from the row.
 * @property {string | null} observation
 * @property {"left" | "right" | null} signal
 * @property {string} gaze
 * @property {import("./stepCues").StepCue} cue What ends it on this path.
 * @property {import("./stepCues").StepCue[]} stopCues What could end it sooner on another.
 * @property {import("./stepCues").StepCue | null} cameraCue `cue` on the backup camera's guidelines.
 */

const getWheel = (leg) => {
	if (!leg || leg.rule.steerRad === 0) return "straight";
	if (leg.rule.getSegments) return "unwind";
	return leg.rule.steerRad > 0 ? "fullLeft" : "fullRight";
};

const mirrorPoint = (point) => point && { ...point, y: 0 - point.y };

const mirrorCue = (cue) =>
	cue && {
		...cue,
		partId: cue.partId && mirrorName(cue.partId),
		partPoint: mirrorPoint(cue.partPoint),
		featurePoint: mirrorPoint(cue.featurePoint),
	};

export const mirrorSegment = ({ distanceM, steerRad }) => ({ distanceM, steerRad: 0 - steerRad });

const mirrorStep = (step) => ({
	...step,
	wheel: mirrorName(step.wheel),
	wheelTarget: mirrorName(step.wheelTarget),
	steerRad: 0 - step.steerRad,
	segments: step.segments.map(mirrorSegment),
	startPose: mirrorPose(step.startPose),
	triggerPose: mirrorPose(step.triggerPose),
	signal: step.signal && mirrorName(step.signal),
	gaze: mirrorName(step.gaze),
	cue: mirrorCue(step.cue),
	stopCues: step.stopCues.map(mirrorCue),
	cameraCue: mirrorCue(step.cameraCue),
});

/** @returns {Step[]} The steps of `legs` on the side of `layout`, numbered from `firstIndex`. */
export const createSteps = (layout, { space, routine }, legs, firstIndex = 0) =>
	legs.map((leg, legIndex) => {
		const { ruleId, rule, segments } = leg;
		const previousRule = legs[legIndex - 1]?.rule;
		const step = {
			index: firstIndex + legIndex,
			ruleId,
			textKey: rule.textKey,
			fixId: rule.fixId ?? null,
			startsFix: Boolean(rule.fixId) && rule.fixId !== previousRule?.fixId,
			gear: getGear(rule.direction),
			wheel: getWheel(leg),
			wheelTarget: getWheel(legs[legIndex + 1]),
			steerRad: segments[0].steerRad,
			segments,
			distanceM: segments.reduce((sumM, { distanceM }) => sumM + distanceM, 0),
			startPose: leg.startPose,
			triggerPose: leg.endPose,
			isTurn: Boolean(rule.isTurn) && leg.cue === rule.cue && legIndex < legs.length - 1,
			changesGear: rule.direction !== previousRule?.direction,
			changesWheel: rule.steerRad !== (previousRule?.steerRad ?? 0),
			isLast: legIndex === legs.length - 1,
			siteType: layout.siteType,
			leavesBay: Boolean(layout.maneuver.parkingEntry),
			sideGapM: ruleId === routine.firstRuleId ? routine.sideGapM : null,
			observation:
				rule.observation ?? (rule.direction < 0 && previousRule?.direction > 0 ? "behind" : null),
			signal: rule.signal ?? null,
			...createStepCues(space, leg, layout.aid),
		};
		return layout.roadSign < 0 ? mirrorStep(step) : step;
	});
