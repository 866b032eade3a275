/**
 * Returns the number in `lessonSteps` of the last of `coachedSteps`, or null for a step that the lesson
 * lacks. A step of a recovery plan has the number of the lesson's step with its text: the next one,
 * or else the latest, so a learner who has to line up again is back at step 1.
 */
export const findLessonStepNumber = (lessonSteps, coachedSteps) => {
	let reachedIndex = 0;
	let lessonStep = null;
	for (const step of coachedSteps) {
		const ruleSteps = lessonSteps.includes(step)
			? [step]
			: lessonSteps.filter(
					({ textKey, fixId }) => textKey === step.textKey && fixId === step.fixId,
				);
		lessonStep = ruleSteps.find(({ index }) => index >= reachedIndex) ?? ruleSteps.at(-1);
		reachedIndex = lessonStep?.index ?? reachedIndex;
	}
	return lessonStep ? lessonStep.index + 1 : null;
};
