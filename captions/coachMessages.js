import { joinSentences } from "../utils/text";

const createMessage = (message) => ({ spokenText: message.text, ...message });

const getStepHeading = (t, { stepNumber, stepCount }, subject) =>
	t("coach.stepHeading", { stepNumber, stepCount, subject });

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

const getPreparationMessage = (t, snapshot, description) => {
	const mistake = describeMistake(t, snapshot);
	return {
		icon: "navigate-outline",
		tone: "action",
		heading: getStepHeading(t, snapshot, description.title),
		intro: joinSentences(mistake, description.observation),
		text: description.preparation,
		spokenText: joinSentences(mistake, description.spokenPreparation),
	};
};

const GUIDED_MESSAGE_FACTORIES = {
	prepare: getPreparationMessage,
	drive: (t, snapshot, description) =>
		getCaptionMessage(t, snapshot, description, {
			detail: description.cameraHint ?? description.stopRule,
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

/** Returns the CoachCaption message for a Demo snapshot; `description` is that of its step. */
export const getDemoMessage = (t, snapshot, description) => {
	if (snapshot.hazard) return getWaitMessage(t, snapshot.hazard);
	if (snapshot.status === "playing") return getPreparationMessage(t, snapshot, description);
	const { caption, spokenCaption, nextAction, stopRule, cameraHint, explanation } = description;

	return getCaptionMessage(t, snapshot, description, {
		text: joinSentences(caption, nextAction),
		detail: joinSentences(cameraHint, stopRule, explanation),
		spokenText: joinSentences(spokenCaption, cameraHint, stopRule, nextAction, explanation),
	});
};
