const joinSentences = (...sentences) => sentences.filter(Boolean).join(" ");

const createMessage = (message) => ({ spokenText: message.text, ...message });

const getStepHeading = (t, { stepNumber, stepCount }, subject) =>
	t("driving.coach.stepHeading", { stepNumber, stepCount, subject });

const getFixedMessage = (t, key, icon, tone) =>
	createMessage({
		icon,
		tone,
		heading: t(`driving.coach.${key}Heading`),
		text: t(`driving.coach.${key}`),
	});

const getWaitMessage = (t, hazard) =>
	createMessage({
		icon: "hand-left",
		tone: "error",
		heading: t("driving.coach.waitHeading"),
		text: t(`driving.coach.wait.${hazard}`),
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

const getPreparationMessage = (t, snapshot, description) => {
	const recovery = snapshot.recovery && t(`driving.coach.recovery.${snapshot.recovery}`);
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
	unwind: (t, snapshot, description) => {
		const followMark = t("driving.coach.followMark");
		return getCaptionMessage(t, snapshot, description, {
			intro: description.preparation,
			detail: followMark,
			spokenText: joinSentences(description.spokenText, followMark),
		});
	},
	reached: (t) => getFixedMessage(t, "reached", "checkmark-circle-outline", "success"),
	release: (t) => getFixedMessage(t, "stop", "hand-left", "warning"),
	wait: (t, { hazard }) => getWaitMessage(t, hazard),
	backOff: (t, { needsGear, gear }) =>
		createMessage({
			icon: "swap-vertical",
			tone: "warning",
			heading: t("driving.coach.backOffHeading"),
			text: t(`driving.coach.backOff.${needsGear ?? gear}`),
		}),
	finish: (t) => getFixedMessage(t, "finish", "flag", "success"),
};

const getGuidedMessageType = ({ instruction, step, needsGear }, isAtReferencePoint) => {
	if (isAtReferencePoint) return "reached";
	// The target mark moves during an unwind, so these two instructions would keep alternating.
	const isUnwinding = ["prepare", "drive"].includes(instruction) && step.wheel === "unwind";
	return isUnwinding && !needsGear ? "unwind" : instruction;
};

/** Returns the CoachCaption message for a Guided snapshot; `description` is that of its step. */
export const getGuidedMessage = (t, snapshot, description, isAtReferencePoint) => {
	const messageType = getGuidedMessageType(snapshot, isAtReferencePoint);
	return GUIDED_MESSAGE_FACTORIES[messageType](t, snapshot, description);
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
