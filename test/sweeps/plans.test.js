import { createLesson, sampleSegments, SITUATIONS } from "../../simulation";
import { getBoxClearanceM } from "../../simulation/geometry/boxes";
import { getVehicleBox } from "../../simulation/vehicle";
import {
	CORNER_CARS,
	createSizedScenarios,
	getLessonLabel,
	MANEUVER_IDS,
	sampleCars,
} from "../unit/support/cases";
import { drivePlan } from "../unit/support/driving";

const EXPECTED_EXTRA_MOVES = { roomy: [0], medium: [0], tight: [1], veryTight: [1, 2] };

const getMinClearanceM = ({ layout: { vehicle, obstacles }, plan }) =>
	Math.min(
		...sampleSegments(plan.startPose, plan.segments, vehicle.wheelbaseM, 0.05).flatMap((pose) =>
			obstacles.map((obstacle) => getBoxClearanceM(getVehicleBox(vehicle, pose), obstacle)),
		),
	);

const passesWithoutContact = (lesson) => {
	const result = lesson.plan && drivePlan(lesson);
	return result?.passed && result.contacts.length === 0 && result.moves === lesson.plan.moveCount;
};

describe.each(MANEUVER_IDS)("%s", (maneuverId) => {
	const scenarios = SITUATIONS.flatMap((obstacle) =>
		createSizedScenarios({ maneuverId, obstacle }),
	);
	const randomCars = sampleCars(scenarios.length, MANEUVER_IDS.indexOf(maneuverId));

	test("every plan passes in the simulation without contact, at every size and in every situation", () => {
		const lessons = scenarios.flatMap((scenario, index) =>
			[...CORNER_CARS, randomCars[index]].map((car) => createLesson(scenario, car)),
		);
		expect(lessons.filter((lesson) => !passesWithoutContact(lesson)).map(getLessonLabel)).toEqual(
			[],
		);
	});

	test("every plan keeps 10 cm from cars and posts", () => {
		const clearancesM = scenarios.map((scenario, index) =>
			getMinClearanceM(createLesson(scenario, randomCars[index])),
		);
		expect(Math.min(...clearancesM)).toBeGreaterThanOrEqual(0.1);
	});
});

test.each(MANEUVER_IDS.filter((id) => id.startsWith("parallel")))(
	"%s has 0, 0, 1 and 1 to 2 extra moves from roomy to very tight",
	(maneuverId) => {
		const unexpectedLessons = createSizedScenarios({ maneuverId })
			.flatMap((scenario) =>
				[...CORNER_CARS, ...sampleCars(20, 99)].map((car) => createLesson(scenario, car)),
			)
			.filter(
				({ scenario, plan }) =>
					!EXPECTED_EXTRA_MOVES[scenario.spotSize].includes(plan.correctionCount),
			);
		expect(unexpectedLessons.map(getLessonLabel)).toEqual([]);
	},
);
