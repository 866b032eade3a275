import { SAFETY_CHECKS } from "../simulation/safety/checkRecords";
import { joinSentences } from "../utils/text";
import { describeObservation } from "./stepCaptions";

const createMessage = (message) => ({ spokenText: message.text, ...message });

const getStepHeading = (t, { stepNumber, stepCount }, subject) =>
	t(stepNumber ? "coach.stepHeading" : "coach.extraStepHeading", {
		stepNumber,
		stepCount,
		subject,
	});

const getFixedMessage = (t, key, icon, tone) =>
	createMessage({
		icon,
		tone,
		heading: t(`coach.${key}Heading`),
		text: t(`coach.${key}`),
	});

const getWaitMessage = (t, hazard) =>
	createMessage({
		icon: "hand-left",
		tone: "error",
		heading: t("coach.waitHeading"),
		text: t(`coach.wait.${hazard}`),
	});

const getCaptionMessage = (t, snapshot, description, overrides) =>
	createMessage({
		icon: "eye-outline",
		tone: "warning",
		heading: getStepHeading(t, snapshot, description.gazeLabel),
		text: description.caption,
		spokenText: description.spokenCaption,
		...overrides,
	});

const describeMistake = (t, { mistake, nearTarget }) =>
	joinSentences(
		mistake && t(`coach.mistake.${mistake}`),
		nearTarget && t("coach.nearTarget", { target: t(`coach.target.${nearTarget}`) }),
	);

const getReleaseMessage = (t, snapshot) => {
	const intro = describeMistake(t, snapshot);
	const message = getFixedMessage(t, "stop", "hand-left", "warning");
	return { ...message, intro, spokenText: joinSentences(intro, message.text) };
};

const getPreparationMessage = (t, snapshot, description, checkText) => {
	const mistake = describeMistake(t, snapshot);
	return {
		icon: "navigate-outline",
		tone: "action",
		heading: getStepHeading(t, snapshot, description.title),
		intro: joinSentences(mistake, checkText, description.observation),
		text: description.preparation,
		spokenText: joinSentences(mistake, checkText, description.spokenPreparation),
	};
};

const describeAction = (t, { gaze, signal }) =>
	t(gaze ? `lesson.look.${gaze}` : `safety.signal.${signal}.instruction`);

const getCheckMessage = (t, snapshot) => {
	const { checkId, signal } = snapshot.checkAction;
	const { checkType, observation } = SAFETY_CHECKS[checkId];
	return createMessage({
		icon: signal ? "swap-horizontal" : "eye-outline",
		tone: "warning",
		heading: getStepHeading(t, snapshot, t(`safety.heading.${observation}`)),
		text: describeAction(t, snapshot.checkAction),
		detail: t(`safety.hint.${checkType}`),
	});
};

const GUIDED_MESSAGE_FACTORIES = {
	prepare: getPreparationMessage,
	drive: (t, snapshot, description) =>
		snapshot.checkAction
			? getCheckMessage(t, snapshot)
			: getCaptionMessage(t, snapshot, description, {
					hint: description.cameraHint ?? description.stopRule,
				}),
	reached: (t, snapshot) =>
		snapshot.reachedStep.cue.featurePoint && !snapshot.mistake && !snapshot.contact
			? getFixedMessage(t, "reached", "checkmark-circle-outline", "success")
			: getReleaseMessage(t, snapshot),
	release: getReleaseMessage,
	wait: (t, { hazard }) => getWaitMessage(t, hazard),
	backOff: (t, { needsGear, gear }) =>
		createMessage({
			icon: "swap-vertical",
			tone: "warning",
			heading: t("coach.backOffHeading"),
			text: t(`coach.backOff.${needsGear ?? gear}`),
		}),
	finish: (t, { failure }) =>
		failure
			? getFixedMessage(t, "practiceOver", "flag", "warning")
			: getFixedMessage(t, "finish", "flag", "success"),
};

/** Returns the CoachCaption message for a Guided snapshot; `description` is that of its step. */
export const getGuidedMessage = (t, snapshot, description) => {
	const { instruction, step, needsWheel } = snapshot;
	const message = GUIDED_MESSAGE_FACTORIES[instruction](t, snapshot, description);
	if (!["prepare", "drive"].includes(instruction) || step.wheel !== "unwind") return message;

	// No button sets the wheel for an unwind.
	const detail = t(`coach.targetMark.${instruction}`);
	// The direction changes too often to be spoken.
	const correction = needsWheel && t(`coach.targetMark.${needsWheel}`);
	return {
		...message,
		detail: correction ?? detail,
		spokenText: joinSentences(message.spokenText, detail),
	};
};

const describeChecks = (t, checkIds, layout) => {
	const observations = new Set(checkIds.map((checkId) => SAFETY_CHECKS[checkId].observation));
	return joinSentences(...[...observations].map((name) => describeObservation(name, layout, t)));
};

/**
 * Returns the CoachCaption message for a Demo snapshot; `description` is that of its step. A pause
 * repeats what was said before the car moved, unless it `isBrief`.
 */
export const getDemoMessage = (t, snapshot, description, { layout, isBrief }) => {
	if (snapshot.hazard) return getWaitMessage(t, snapshot.hazard);
	const { caption, spokenCaption, nextAction, stopRule, cameraHint, explanation } = description;
	const checkText = describeChecks(t, snapshot.checkIds, layout);
	const opening = getPreparationMessage(t, snapshot, description, checkText);
	if (snapshot.status === "playing") return { ...opening, detail: stopRule };

	return getCaptionMessage(t, snapshot, description, {
		intro: isBrief ? null : joinSentences(opening.intro, opening.text),
		text: joinSentences(caption, nextAction),
		detail: isBrief ? (cameraHint ?? explanation) : joinSentences(cameraHint, explanation),
		spokenText: joinSentences(spokenCaption, cameraHint, stopRule, nextAction, explanation),
	});
};
