import { CRITERIA } from "../../../simulation/rules/criteria";

/** Version 1 gave these the index of the step before the one that was steered. */
const STEERING_CAUSES = ["turnWrongWay", "partialLock", "slowSteering", "unevenUnwind"];
const START_CAUSES = ["startWide", "startClose", "startSkewed"];
/** These presume that the right stretch of the path was taken for each turn. */
const MATCHED_CAUSES = ["turnEarly", "turnLate", "turnMissed", ...START_CAUSES];
const ON_TIME_LIMIT_M = 0.3;

/**
 * Version 1 took a turn that was far off for a missing one, and then measured the others in the wrong
 * place. It also blamed turns that were on time for collisions that came after the car had parked.
 */
const isUnreliable = ({ diagnosis: { cause, amount, outcome }, turnTimings }, maneuver) => {
	if (!MATCHED_CAUSES.includes(cause)) return false;
	const isFirstTurnLost = maneuver.hasApproach
		? turnTimings[0]?.deltaM === null
		: turnTimings.some(({ deltaM }) => deltaM === null);
	return isFirstTurnLost || (outcome === "collision" && amount <= ON_TIME_LIMIT_M);
};

/** Returns the diagnosis of a version 1 `attempt`; one that may be false becomes its failed check. */
export const migrateDiagnosis = (attempt, maneuver, checks) => {
	const { diagnosis } = attempt;
	if (isUnreliable(attempt, maneuver)) {
		const failedChecks = checks.filter(({ passed }) => !passed);
		const check = failedChecks.find(({ id }) => id === "collision") ?? failedChecks[0];
		const cause = check ? CRITERIA[check.id].getCause(check, { maneuver }) : "none";
		return { cause, stepIndex: null, amount: null, outcome: null };
	}
	if (START_CAUSES.includes(diagnosis.cause)) return { ...diagnosis, stepIndex: null };
	return STEERING_CAUSES.includes(diagnosis.cause)
		? { ...diagnosis, stepIndex: diagnosis.stepIndex + 1 }
		: diagnosis;
};
