import { createLesson, DEFAULT_SCENARIO, LEVELS, MANEUVERS } from "../../simulation";
import { createAttemptSimulation } from "../../simulation/attempt";
import { finishAttempt } from "../../store/attemptThunks";
import { selectActiveCar, selectSeat } from "../../store/selectors";
import { followCoach, getTurnSteps } from "../../test/unit/support/driving";
import { driveWithMistakes } from "../../test/unit/support/mistakes";

const ATTEMPT_INTERVAL_MS = 7 * 60 * 60 * 1000;

const HISTORY_MANEUVER_IDS = [
	"perpendicular-right-reverse",
	"angled-left",
	"parallel-left-two",
	"parallel-right-three",
];

/** A learner's way through one variant; `turnErrorM` mistimes turn `turnIndex` (positive is late). */
const HISTORY_STAGES = [
	{ level: "guided", spotSize: "roomy" },
	{ level: "cues", spotSize: "roomy", turnErrorM: 0.7 },
	{ level: "cues", spotSize: "roomy", turnErrorM: 0.08 },
	{ level: "test", spotSize: "medium", turnErrorM: -0.5, turnIndex: -1 },
	{ level: "test", spotSize: "medium", turnErrorM: 0.04 },
	{ level: "test", spotSize: "tight" },
];

/** With these, the first variant has passed four of its last five Tests. */
const READINESS_STAGES = Array(2).fill({ level: "test", spotSize: "medium" });

const simulateAttempt = (state, { level, turnErrorM = 0, turnIndex = 0, ...choices }) => {
	const scenario = { ...DEFAULT_SCENARIO, ...choices };
	const lesson = createLesson(scenario, selectActiveCar(state), selectSeat(state));
	if (level !== "guided") {
		const errorsM = turnErrorM ? { [getTurnSteps(lesson).at(turnIndex).index]: turnErrorM } : {};
		return driveWithMistakes(lesson, { level, errorsM, isAiming: false });
	}
	const simulation = createAttemptSimulation({ lesson, level });
	followCoach(simulation);
	return simulation.finish();
};

/** Records `count` attempts up to now. Each of `scripts` is simulated once, then repeated. */
const recordAttempts = async (store, scripts, count) => {
	const results = scripts
		.slice(0, count)
		.map((script) => simulateAttempt(store.getState(), script));
	const endTimeMs = Date.now();

	for (let index = 0; index < count; index += 1) {
		await store.dispatch(
			finishAttempt({
				attemptId: `seed-${store.getState().attempts.nextSequence}`,
				startedAt: new Date(endTimeMs - (count - index) * ATTEMPT_INTERVAL_MS).toISOString(),
				result: results[index % results.length],
			}),
		);
	}
};

export const seedUnlockedLevels = (store) => {
	const scripts = MANEUVERS.flatMap(({ id }) =>
		LEVELS.slice(0, -1).map((level) => ({ maneuverId: id, level })),
	);
	return recordAttempts(store, scripts, scripts.length);
};

export const seedHistory = (store, count) => {
	const scripts = HISTORY_MANEUVER_IDS.flatMap((maneuverId, index) =>
		[...HISTORY_STAGES, ...(index === 0 ? READINESS_STAGES : [])].map((stage) => ({
			maneuverId,
			...stage,
		})),
	).map((script, index) => (script.level === "guided" ? script : { ...script, seed: index }));
	return recordAttempts(store, scripts, count ?? scripts.length);
};
