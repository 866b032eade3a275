import { mirrorName } from "../simulation/maneuvers";
import { MEASURES_M } from "../simulation/referencePoints/measures";
import { joinSentences } from "../utils/text";
import { describeCondition, describeDistance } from "./cueText";
import { describeStep } from "./stepCaptions";

const WHEEL_SIDES = { fullLeft: "left", fullRight: "right" };

/** Returns the gear and the wheel of `step`: "R · Full right". */
export const describeControls = ({ gear, wheel }, t) =>
	t(`routine.controls.${gear}`, { wheel: t(`lesson.wheel.${wheel}`) });

/** Returns `{ controls, gazeLabel, text }`: the step with `description` in a line. */
export const describeRoutineStep = (
	step,
	layout,
	format,
	description = describeStep(step, layout, format),
) => {
	const { t } = format;
	const { gazeLabel, caption } = description;
	return {
		controls: describeControls(step, t),
		gazeLabel,
		text: step.sideGapM
			? t(`routine.sideGap.${layout.siteType}`, {
					distance: describeDistance(step.sideGapM, format),
					caption,
				})
			: caption,
	};
};

/** Unlike the coach, the page cannot say when to stop, so it states each length and gap. */
const writeFixStep = (step, layout, format) => {
	const { t } = format;
	const { cue, stopCues, gear, textKey, distanceM } = step;
	// A run-up is longer than the room between two near cars, so their stop is what ends it.
	if (cue.cueType === "roll" && distanceM > MEASURES_M.doorWidth && stopCues[0]?.isLit)
		return describeStep({ ...step, cue: stopCues[0], stopCues: [] }, layout, format).caption;
	const { caption, stopRule } = describeStep(step, layout, format);
	return joinSentences(
		cue.cueType === "roll"
			? t([`lesson.roll.${textKey}`, `routine.roll.${gear}`], {
					distance: describeDistance(distanceM, format),
				})
			: caption,
		stopCues.length === 1
			? t("lesson.stopRule.sentence", { condition: describeCondition(stopCues[0], step, format) })
			: stopRule,
	);
};

const writeStepRange = (stepIndexes, t) =>
	stepIndexes.length > 1
		? t("routine.stepRange", { first: stepIndexes[0] + 1, last: stepIndexes.at(-1) + 1 })
		: t("routine.step", { stepNumber: stepIndexes[0] + 1 });

/**
 * Returns `{ title, stepLabel, condition, moves, ending }`, where `moves` are `{ controls, text }`.
 * @param {import("../simulation/planner/fixes").Fix} fix
 */
export const describeFix = (fix, layout, format) => {
	const { fixId, limitM, stepIndexes, steps, resumeStepIndex } = fix;
	const { t, formatDistance } = format;
	const steeredSide = steps.map(({ wheel }) => WHEEL_SIDES[wheel]).find(Boolean) ?? "left";
	const values = {
		steeredSide: t(`lesson.side.${steeredSide}`),
		otherSide: t(`lesson.side.${mirrorName(steeredSide)}`),
		measure: limitM && describeDistance(limitM, format),
		limit: limitM && formatDistance(limitM),
	};
	const key = `routine.fix.${fixId}`;
	const resumeText =
		resumeStepIndex === null ? null : t("routine.resume", { stepNumber: resumeStepIndex + 1 });
	const repeatText = fix.usesSpareMove ? t("routine.repeatWhenSure") : null;

	return {
		title: t(`${key}.title`, values),
		stepLabel: stepIndexes.length > 0 ? writeStepRange(stepIndexes, t) : null,
		condition: t(limitM ? `${key}.whenWithin` : `${key}.when`, values),
		moves: steps.map((step) => ({
			controls: describeControls(step, t),
			text: writeFixStep(step, layout, format),
		})),
		ending: steps.length > 0 ? (resumeText ?? repeatText) : t(`${key}.action`),
	};
};
