import { mirrorName } from "../simulation/maneuvers";
import { joinSentences } from "../utils/text";
import { describeAngle, describeCondition, describeDistance, getTargetKey } from "./cueText";

const getCaptionKey = ({ cue, textKey }) => {
	if (cue.isLit) return "untilWithGap";
	const statesAngle = cue.cueType === "bearing" || (Boolean(cue.partId) && textKey === "swingIn");
	return statesAngle ? "untilWithAngle" : "until";
};

const writeCaption = (step, format) => {
	const { t, formatDistance } = format;
	const { cue, gear, wheel, textKey } = step;
	if (cue.cueType === "distance")
		return t(`lesson.caption.${gear}`, { distance: formatDistance(cue.distanceM) });
	if (cue.cueType === "roll") return t([`lesson.roll.${textKey}`, `lesson.roll.${gear}`]);
	return t(`lesson.caption.${getCaptionKey(step)}`, {
		motion: t(`lesson.motion.${wheel === "unwind" ? wheel : gear}`),
		condition: describeCondition(cue, step, format),
		angle: describeAngle(cue.angleDeg),
		distance: cue.isLit && describeDistance(cue.gapM, format),
	});
};

/** Names all the gaps in one clause, because the learner has to watch them at once. */
const writeStopRule = (step, format) => {
	const { t } = format;
	const joinAlternatives = (texts) =>
		texts.length > 1
			? t("lesson.stopRule.or", { first: texts.slice(0, -1).join(", "), second: texts.at(-1) })
			: texts[0];
	const gapCues = step.stopCues.filter(({ cueType, isLit }) => cueType === "gap" && !isLit);
	const targetKeys = new Set(
		gapCues.map((cue) => getTargetKey({ obstacleType: cue.obstacleType })),
	);
	const conditions = step.stopCues
		.filter((cue) => !gapCues.includes(cue))
		.map((cue) => describeCondition(cue, step, format));
	if (targetKeys.size > 0) {
		conditions.push(
			t("lesson.stopRule.close", {
				targets: joinAlternatives([...targetKeys].map((key) => t(`lesson.stopRule.target.${key}`))),
			}),
		);
	}
	return conditions.length > 0
		? t("lesson.stopRule.sentence", { condition: joinAlternatives(conditions) })
		: null;
};

const getPreparationKey = ({ sideGapM, gear, wheel, changesGear, changesWheel }, { siteType }) => {
	if (sideGapM) return siteType;
	if (!changesWheel && wheel === "straight")
		return changesGear ? `${gear}Straight` : "keepStraight";
	return changesGear ? gear : "sameGear";
};

const getNextActionKey = ({ isLast, wheel, wheelTarget }, { maneuver }) => {
	if (isLast) return maneuver.goalRegion === "lane" ? "driveOff" : "parked";
	return wheelTarget === wheel ? "stop" : "steer";
};

/** The explanations of these steps are about their reference point, and are false if a gap ends them first. */
const COMPLETION_TEXT_KEYS = ["swingOut", "straighten"];

const getExplanationKey = ({ cue, gear, textKey }) => {
	if (cue.isLit) return `${gear}Light`;
	return cue.cueType === "gap" && COMPLETION_TEXT_KEYS.includes(textKey) ? "correct" : textKey;
};

const getSideNames = ({ maneuver }, t) => ({
	spotSide: t(`lesson.side.${maneuver.side}`),
	trafficSide: t(`lesson.side.${mirrorName(maneuver.side)}`),
});

export const describeObservation = (observation, layout, t) =>
	t(`lesson.observation.${observation}`, getSideNames(layout, t));

/** Returns the words of `step`. `format` is the result of createUnitFormat together with its `t`. */
export const describeStep = (step, layout, format) => {
	const { t } = format;
	const spokenFormat = { ...format, formatDistance: format.formatSpokenDistance };
	const sides = getSideNames(layout, t);
	const passedEndType = layout.ends?.[layout.maneuver.passedEnd] ?? "car";
	const context = passedEndType === "car" ? undefined : "noCar";
	const writePreparation = (distanceFormat) =>
		t(`lesson.preparation.${getPreparationKey(step, layout)}`, {
			wheelAction: t(`lesson.wheelAction.${step.wheel}`, sides),
			context: passedEndType,
			distance: step.sideGapM && describeDistance(step.sideGapM, distanceFormat),
		});
	const observation = joinSentences(
		step.startsFix && t(`lesson.fix.${step.fixId}.reason`, { context }),
		step.observation && describeObservation(step.observation, layout, t),
	);
	const stopRule = writeStopRule(step, format);
	const spokenPreparation = joinSentences(observation, writePreparation(spokenFormat));
	const spokenCaption = joinSentences(
		t(`lesson.look.${step.gaze}`),
		writeCaption(step, spokenFormat),
	);

	return {
		title: t(`lesson.stepTitle.${step.textKey}`),
		gazeLabel: t(`lesson.gaze.${step.gaze}`),
		observation,
		preparation: writePreparation(format),
		caption: writeCaption(step, format),
		stopRule,
		cameraHint:
			step.cameraCue &&
			t("lesson.cameraHint", { condition: describeCondition(step.cameraCue, step, format) }),
		lightHint: [step.cue, ...step.stopCues].some(({ isLit }) => isLit)
			? t("lesson.light.hint")
			: null,
		nextAction: t(`lesson.nextAction.${getNextActionKey(step, layout)}`, {
			wheelAction: t(`lesson.wheelAction.${step.wheelTarget}`, sides),
		}),
		explanation: t(`lesson.explanation.${getExplanationKey(step)}`, { context }),
		spokenPreparation,
		spokenCaption,
		spokenText: joinSentences(spokenPreparation, spokenCaption, stopRule),
	};
};
