import * as fc from "fast-check";
import { createCueMeter } from "../../simulation/planner/cueMeter";
import { createSampleLesson, MANEUVER_IDS } from "../unit/support/cases";
import { getTurnSteps } from "../unit/support/driving";
import { driveWithMistakes } from "../unit/support/mistakes";

const getTimingCause = (errorM) => (errorM < 0 ? "turnEarly" : "turnLate");

const getEarliestErrorM = ({ layout }, step) =>
	-Math.min(
		Math.abs(step.distanceM),
		createCueMeter(layout).getDistanceToCueM(step, step.startPose),
	);

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	const lessons = ["roomy", "tight"].map((spotSize) =>
		createSampleLesson({ maneuverId, spotSize }),
	);

	const expectDiagnosis = (lesson, mistakes, expectedDiagnosis) => {
		for (const isAiming of [true, false]) {
			const { diagnosis } = driveWithMistakes(lesson, { ...mistakes, isAiming });
			expect(diagnosis).toMatchObject(expectedDiagnosis);
		}
	};

	const forEachTurn = (check) =>
		lessons.forEach((lesson) => getTurnSteps(lesson).forEach((step) => check(lesson, step)));

	test.each([-0.5, 0.5])("the review names each turn that is off by %p m", (errorM) => {
		forEachTurn((lesson, step) => {
			// A step cannot end before it has begun.
			if (getEarliestErrorM(lesson, step) > Math.max(errorM, -0.35)) return;
			expectDiagnosis(
				lesson,
				{ errorsM: { [step.index]: errorM } },
				{ cause: getTimingCause(errorM), stepIndex: step.index },
			);
		});
	});

	test("the review names each turn that was not at full lock", () => {
		forEachTurn((lesson, { index, wheelTarget }) => {
			if (!wheelTarget.startsWith("full")) return;
			expectDiagnosis(
				lesson,
				{ lockFractions: { [index + 1]: 0.7 } },
				{ cause: "partialLock", stepIndex: index + 1, amount: 0.7 },
			);
		});
	});
});

test("a failure with every turn within ±0.3 m is traced to one of those turns", () => {
	const errorsCm = fc.sample(fc.noBias(fc.integer({ min: -29, max: 29 })), {
		numRuns: 600,
		seed: 3,
	});
	const failures = MANEUVER_IDS.flatMap((maneuverId) => Array(8).fill(maneuverId))
		.map((maneuverId) => {
			const lesson = createSampleLesson({ maneuverId, spotSize: "medium" });
			const errorsM = Object.fromEntries(
				getTurnSteps(lesson).map(({ index }) => [index, errorsCm.pop() / 100]),
			);
			const onCueErrorsM = Object.fromEntries(
				Object.entries(errorsM).map(([index, errorM]) => [index, errorM / 1000]),
			);
			// A driver who is within 10 cm of every cue, or who also fails on them, is told the fix instead.
			const isTimingAtFault =
				Object.values(errorsM).some((errorM) => Math.abs(errorM) > 0.1) &&
				driveWithMistakes(lesson, { errorsM: onCueErrorsM }).passed;
			return { errorsM, isTimingAtFault, ...driveWithMistakes(lesson, { errorsM }) };
		})
		.filter(({ passed, isTimingAtFault }) => !passed && isTimingAtFault);
	const tracedFailures = failures.filter(
		({ diagnosis, errorsM }) => diagnosis.cause === getTimingCause(errorsM[diagnosis.stepIndex]),
	);

	expect(failures.length).toBeGreaterThan(20);
	expect(tracedFailures.length / failures.length).toBeGreaterThanOrEqual(0.95);
});
