import {
	getTurnNumber,
	ON_TIME_LIMIT_M,
	TURN_TIMING_CAUSES,
} from "../simulation/scoring/turnTimings";
import { joinSentences } from "../utils/text";

/** The fix for these causes is the caption of the step that they name. */
const STEP_CAUSES = [
	...TURN_TIMING_CAUSES,
	"turnMissed",
	"turnWrongWay",
	"stopEarly",
	"stopLate",
	"unfinished",
];

/** Only an attempt that unlocks the next level names it. */
const getNextGoalKey = ({ level, isPractice, scenario }) => {
	if (isPractice) return "practice";
	return scenario.customSpot ? "mySpot" : level;
};

const describeFix = (t, attempt, stepDescription) => {
	const { cause } = attempt.diagnosis;
	if (cause === "none") return t(`review.nextGoal.${getNextGoalKey(attempt)}`);
	if (!STEP_CAUSES.includes(cause)) return t(`review.cause.${cause}.fix`);
	return joinSentences(stepDescription.caption, stepDescription.nextAction);
};

/** Returns `{ title, message, fix }` for the diagnosis of `attempt`. */
export const describeDiagnosis = (t, { formatDistance, formatAngle }, attempt, stepDescription) => {
	const { cause, stepIndex, amount, outcome } = attempt.diagnosis;
	const step = attempt.plan.steps[stepIndex];
	const values = {
		turnNumber: getTurnNumber(attempt.plan, stepIndex),
		previousTurnNumber: getTurnNumber(attempt.plan, stepIndex - 1),
		action: step && t(`review.action.${step.wheelTarget}`),
		distance: formatDistance(amount),
		angle: formatAngle(amount),
		percent: Math.round(100 * amount),
	};
	const isSmallError = TURN_TIMING_CAUSES.includes(cause) && amount <= ON_TIME_LIMIT_M;
	const message = joinSentences(
		t(`review.cause.${cause}.message`, values),
		outcome && t(`review.outcome.${outcome}`),
		isSmallError && t("review.smallError"),
	);

	return {
		title: t(`review.cause.${cause}.title`, values),
		message,
		fix: describeFix(t, attempt, stepDescription),
	};
};
