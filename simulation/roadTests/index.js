import { getManeuver, MANEUVERS } from "../maneuvers";
import { ROAD_TESTS } from "./records";

export { ROAD_TESTS };

/** No source gives the size of a bay, and a street task has its own length. */
export const ROAD_TEST_SPOT_SIZE = "medium";

/** The accepted range of each field of `scenario.testCenter`. The last two may also be null. */
export const TEST_CENTER_LIMITS = {
	lengthMm: { min: 4000, max: 12000 },
	widthMm: { min: 1800, max: 3700 },
	curbDistanceMm: { min: 150, max: 700 },
	movementCount: { min: 2, max: 12 },
	timeLimitS: { min: 30, max: 900 },
};

export const getRoadTest = (roadTestId) => {
	const roadTest = ROAD_TESTS.find(({ id }) => id === roadTestId);
	if (!roadTest) throw new RangeError(`roadTestId (${roadTestId}) is not in ROAD_TESTS`);
	return roadTest;
};

/** Returns ROAD_TESTS with those of `regionCode` first. */
export const sortRoadTests = (regionCode) => {
	const getRank = ({ regionCodes }) => Number(!regionCodes.includes(regionCode));
	return [...ROAD_TESTS].sort((first, second) => getRank(first) - getRank(second));
};

export const listRoadTestManeuvers = ({ tasks, trafficSide }) =>
	MANEUVERS.filter(
		({ siteType, family, side }) =>
			tasks[siteType]?.families.includes(family) && side === (trafficSide ?? side),
	);

const applyTestCenter = ({ site, rules }, testCenter) => {
	const { lengthMm, widthMm, curbDistanceMm, movementCount, timeLimitS } = testCenter;
	const createLimit = (max) => ({ max, grade: "task", assumed: "grade" });
	return {
		site: { ...site, lengthM: lengthMm / 1000, widthM: widthMm / 1000 },
		rules: {
			curb: createLimit(Math.round(curbDistanceMm / 10)),
			...(movementCount && { movements: createLimit(movementCount) }),
			...(timeLimitS && { time: createLimit(timeLimitS) }),
			...rules,
		},
	};
};

/** Returns the `{ maneuver, site, rules }` of a scenario with a `roadTestId`, on the test's side. */
export const getRoadTestTask = ({ roadTestId, maneuverId, testCenter }) => {
	const roadTest = getRoadTest(roadTestId);
	const { defaultTestCenter, tasks } = roadTest;
	const requested = getManeuver(maneuverId);
	const maneuvers = listRoadTestManeuvers(roadTest).filter(
		({ family, method }) => family === requested.family && method === requested.method,
	);
	if (maneuvers.length === 0) {
		throw new RangeError(`maneuverId (${maneuverId}) is not a task of roadTestId (${roadTestId})`);
	}
	const task = tasks[requested.siteType];
	const { site, rules } = defaultTestCenter
		? applyTestCenter(task, { ...defaultTestCenter, ...testCenter })
		: task;
	return {
		maneuver: maneuvers.includes(requested) ? requested : maneuvers[0],
		site: { ...site, maxCurbDistanceM: rules.curb && rules.curb.max / 100 },
		rules,
	};
};

/** True for a graded run. The Demo and Guided run of a road test are lessons on its site. */
export const isRoadTestAttempt = ({ scenario, level }) =>
	Boolean(scenario.roadTestId) && level === "test";

/** Returns `lesson` graded as a lesson, on the same site. */
export const omitRoadTestRules = ({
	layout: { ruleSet, minSignalLeadS, ...layout },
	...lesson
}) => ({ ...lesson, layout });
