import { findBlamedTiming, ON_TIME_LIMIT_M } from "../simulation/scoring/turnTimings";
import { joinSentences } from "../utils/text";

/** The fix for these causes is the reference point that ends their step. */
const CUE_CAUSES = ["turnEarly", "turnLate", "turnMissed", "stopEarly", "stopLate", "unfinished"];
/** The fix for these causes is the gear and the wheel that begin their step. */
const PREPARATION_CAUSES = ["wrongGear", "turnWrongWay", "notSteered"];

/** Only an attempt that unlocks the next level names it. */
const getNextGoalKey = ({ level, isPractice, isFix, scenario }) => {
	if (isPractice) return isFix ? "fix" : "practice";
	return scenario.customSpot ? "mySpot" : level;
};

const describeFix = (t, attempt, stepDescription) => {
	const { cause } = attempt.diagnosis;
	if (cause === "none") return t(`review.nextGoal.${getNextGoalKey(attempt)}`);
	if (PREPARATION_CAUSES.includes(cause)) return stepDescription.preparation;
	if (!CUE_CAUSES.includes(cause)) return t(`review.cause.${cause}.fix`);
	return joinSentences(stepDescription.caption, stepDescription.nextAction);
};

/** Returns `{ title, message, fix }` for the diagnosis of `attempt`. */
export const describeDiagnosis = (t, { formatDistance, formatAngle }, attempt, stepDescription) => {
	const { cause, stepIndex, amount, outcome } = attempt.diagnosis;
	const step = attempt.plan.steps[stepIndex];
	const values = {
		stepNumber: stepIndex + 1,
		nextStepNumber: stepIndex + 2,
		action: step && t(`review.action.${step.wheelTarget}`),
		gear: step && t(`review.gear.${step.gear}`),
		otherGear: step && t(`review.gear.${step.gear === "drive" ? "reverse" : "drive"}`),
		distance: formatDistance(amount),
		angle: formatAngle(amount),
		percent: Math.round(100 * amount),
	};
	const isSmallError =
		findBlamedTiming(attempt) &&
		amount <= ON_TIME_LIMIT_M &&
		![null, "passed", "addedUp"].includes(outcome);
	const hasOnlyMissedChecks =
		cause === "none" && attempt.safetyChecks.some(({ isMade }) => !isMade);
	const message = joinSentences(
		t(hasOnlyMissedChecks ? "review.onlyChecksMissed" : `review.cause.${cause}.message`, values),
		outcome && t(`review.outcome.${outcome}`),
		isSmallError && t("review.smallError"),
	);

	return {
		title: t(`review.cause.${cause}.title`, values),
		message,
		fix: describeFix(t, attempt, stepDescription),
	};
};
