import {
	describeFault,
	describeRule,
	describeSite,
	describeTask,
} from "../../captions/roadTestText";
import { LANGUAGES } from "../../locales";
import { planRecovery, SITUATIONS } from "../../simulation";
import { listRoadTestManeuvers, ROAD_TESTS } from "../../simulation/roadTests";
import { getScoreSheet } from "../../simulation/roadTests/scoreSheet";
import { getUnresolvedTexts } from "../unit/support/captions";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import { createFormat } from "../unit/support/format";
import { createRoadTestLesson, driveRoadTest } from "../unit/support/roadTests";

describe("in every language", () => {
	test.each(MANEUVER_IDS)("every step of %s and of its recovery has words", (maneuverId) => {
		for (const obstacle of SITUATIONS) {
			const lesson = createSampleLesson({ maneuverId, obstacle, spotSize: "veryTight" });
			const { triggerPose } = lesson.plan.steps[0];
			const recovery = planRecovery(lesson.layout, { ...triggerPose, x: triggerPose.x + 0.2 });
			expect(getUnresolvedTexts([...lesson.plan.steps, ...recovery.steps], lesson.layout)).toEqual(
				[],
			);
		}
	});
});

test.each(Object.keys(LANGUAGES))("every rule, task and fault has words in %s", (language) => {
	const format = createFormat(language);
	const texts = ROAD_TESTS.flatMap((roadTest) =>
		listRoadTestManeuvers(roadTest).flatMap(({ id: maneuverId }) => {
			const lesson = createRoadTestLesson(roadTest.id, { maneuverId });
			const { layout, plan } = lesson;
			const result = driveRoadTest(lesson, {
				steps: plan.steps.slice(0, 2),
				isOmitted: () => true,
			});
			return [
				...["name", "summary", "note"].map((key) => format.t(`roadTest.${key}.${roadTest.id}`)),
				describeTask(layout, format.t),
				describeSite(layout, format).text,
				...Object.entries(layout.ruleSet).flatMap(([id, limit]) => [
					...Object.values(describeRule(id, limit, format)),
					format.t(`roadTest.criterion.${id}.advice`),
				]),
				...getScoreSheet(result).faults.map((fault) => describeFault(fault, format)),
			];
		}),
	);

	expect(
		texts.filter((text) => /(roadTest|safety|units)\.|\{\{|\$t|undefined|null|NaN/.test(text)),
	).toEqual([]);
});
