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

/** A restart is always announced; an adjustment only when no single control explains it. */
const describeRecovery = (t, { mistake, recovery }) => {
	if (mistake && recovery !== "restart") return t(`coach.mistake.${mistake}`);
	return recovery && t(`coach.recovery.${recovery}`);
};

const getPreparationMessage = (t, snapshot, description) => {
	const recovery = describeRecovery(t, snapshot);
	return {
		icon: "navigate-outline",
		tone: "action",
		heading: getStepHeading(t, snapshot, description.title),
		intro: joinSentences(recovery, description.observation),
		text: description.preparation,
		spokenText: joinSentences(recovery, description.spokenPreparation),
	};
};

const GUIDED_MESSAGE_FACTORIES = {
	prepare: getPreparationMessage,
	drive: getCaptionMessage,
	reached: (t) => getFixedMessage(t, "reached", "checkmark-circle-outline", "success"),
	release: (t, { mistake }) => ({
		...getFixedMessage(t, "stop", "hand-left", "warning"),
		intro: describeRecovery(t, { mistake }),
	}),
	wait: (t, { hazard }) => getWaitMessage(t, hazard),
	backOff: (t, { needsGear, gear }) =>
		createMessage({
			icon: "swap-vertical",
			tone: "warning",
			heading: t("coach.backOffHeading"),
			text: t(`coach.backOff.${needsGear ?? gear}`),
		}),
	finish: (t) => getFixedMessage(t, "finish", "flag", "success"),
};

/**
 * Returns the CoachCaption message for a Guided snapshot, whose instruction may also be "reached";
 * `description` is that of its step.
 */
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
	const { caption, spokenCaption, nextAction, explanation } = description;

	return getCaptionMessage(t, snapshot, description, {
		text: joinSentences(caption, nextAction),
		detail: explanation,
		spokenText: joinSentences(spokenCaption, nextAction, explanation),
	});
};
