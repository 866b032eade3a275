import { getEndPose } from "../kinematics";
import { getManeuver } from "../maneuvers";
import { countCorrections, countMoves } from "../rules/moves";
import { getLegSegments } from "../planner/routes";
import { getGear } from "../vehicle";
import { createCue } from "./cues";

const CORRECTION_TEXT_KEYS = ["correct", "workOut", "reposition"];

const getWheel = (leg, roadSign) => {
	if (!leg || leg.steerRad === 0) return "straight";
	if (leg.segments) return "unwind";
	return roadSign * leg.steerRad > 0 ? "fullLeft" : "fullRight";
};

/** Converts a path in the planner's frame to a plan with steps in the real frame. */
export const createPlan = (sight, path) => {
	const { maneuver, vehicle, roadSign } = sight.layout;
	const maneuverSteps = getManeuver(maneuver.id).steps;
	const startPose = sight.orientPose(path.startPose);
	const steps = [];

	path.legs.forEach((leg, index) => {
		const { textKey, distanceM } = leg;
		const segments = getLegSegments(leg).map((segment) => ({
			distanceM: segment.distanceM,
			steerRad: roadSign > 0 ? segment.steerRad : 0 - segment.steerRad,
		}));
		const previousStep = steps.at(-1);
		const stepStartPose = previousStep?.triggerPose ?? startPose;
		const triggerPose = getEndPose(stepStartPose, segments, vehicle.wheelbaseM);
		const maneuverStep = maneuverSteps.find((step) => step.textKey === textKey);
		const gear = getGear(distanceM);
		const startsReversing = gear === "reverse" && previousStep?.gear === "drive";
		steps.push({
			index,
			textKey,
			gear,
			wheel: getWheel(leg, roadSign),
			steerRad: segments[0].steerRad,
			segments,
			distanceM,
			startPose: stepStartPose,
			triggerPose,
			wheelTarget: getWheel(path.legs[index + 1], roadSign),
			isTurn: Boolean(leg.isTurn) && index < path.legs.length - 1,
			isCorrection: CORRECTION_TEXT_KEYS.includes(textKey),
			changesGear: gear !== previousStep?.gear,
			changesWheel: segments[0].steerRad !== (previousStep?.steerRad ?? path.startSteerRad),
			isLast: index === path.legs.length - 1,
			sideGapM: leg.sideGapM ?? null,
			observation: maneuverStep?.observation ?? (startsReversing ? "behind" : null),
			signal: maneuverStep?.signal ?? null,
			...createCue(sight, leg, triggerPose),
		});
	});

	const segments = steps.flatMap((step) => step.segments);
	return {
		startPose,
		segments,
		moveCount: countMoves(maneuver, segments),
		correctionCount: countCorrections(maneuver, segments),
		steps,
	};
};
