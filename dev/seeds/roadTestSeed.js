import { finishAttempt } from "../../store/attemptThunks";
import { driveDistance } from "../../test/unit/support/driving";
import { createRoadTestLesson, driveRoadTest } from "../../test/unit/support/roadTests";

/** A pass, a pass with two faults, and a collision. */
const DRIVES = {
	de: {},
	gb: { isOmitted: ({ checkId }) => ["approachSignal", "noseSwing"].includes(checkId) },
	cones: {
		isOmitted: ({ checkId }) => checkId === "allAround",
		driveOn: (simulation) => driveDistance(simulation, { distanceM: 3, steerRad: 0 }),
	},
};

export const seedRoadTests = async ({ dispatch }) => {
	for (const [roadTestId, drive] of Object.entries(DRIVES)) {
		const result = driveRoadTest(createRoadTestLesson(roadTestId), drive);
		const startedAt = new Date().toISOString();
		await dispatch(finishAttempt({ attemptId: `seed-${roadTestId}`, startedAt, result }));
	}
};
