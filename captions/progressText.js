import { RECENT_ATTEMPT_COUNT } from "../utils/progress";
import { READY_PASS_COUNT } from "../utils/readiness";
import { joinSentences } from "../utils/text";

export const READINESS_RULE = { passCount: READY_PASS_COUNT, attemptCount: RECENT_ATTEMPT_COUNT };

/** A cause without a sentence of its own is named by the advice that its review gave. */
export const describeMistake = (t, { cause, stepIndex, mistakeCount, attemptCount }) => {
	const stepNumber = stepIndex + 1;
	return t([`readiness.mistake.${cause}`, "readiness.mistake.other"], {
		stepNumber,
		advice: t(`review.cause.${cause}.title`, { stepNumber }),
		attempts: t("readiness.attempts", { mistakeCount, count: attemptCount }),
	});
};

export const describeReadiness = (t, { attemptCount, passedCount, streetCount }) =>
	attemptCount === 0
		? t("readiness.noTests")
		: joinSentences(
				t("readiness.tests", { passedCount, count: attemptCount }),
				streetCount < passedCount &&
					t("readiness.sameStreet", { count: passedCount - streetCount }),
			);

const REASON_WRITERS = {
	newLevel: (t, { level }) => t(`suggestion.newLevel.${level}`),
	newRoadTest: (t) => t("suggestion.newRoadTest"),
	mistake: describeMistake,
	notPassed: (t, { level, attemptCount }) =>
		t("suggestion.notPassed", { level: t(`names.level.${level}`), count: attemptCount }),
	notReady: (t, readiness) =>
		joinSentences(describeReadiness(t, readiness), t("suggestion.goal", READINESS_RULE)),
	ready: (t, { name }) => t("suggestion.ready", { name }),
};

/** `name` is that of the variant or the road test that `reason` is about. */
export const describeReason = (t, reason, name) =>
	REASON_WRITERS[reason.reasonType](t, { ...reason, name });
