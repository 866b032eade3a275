import { MANEUVERS } from "../../../simulation/maneuvers";
import { LEVELS } from "../../../simulation/scenario";
import { openTestStore } from "./store";

export const openStoreWithAttempts = async (attemptCount) => {
	const app = await openTestStore();
	const attemptIds = [];
	for (let index = 0; index < attemptCount; index += 1) {
		const fields = {
			scenario: { maneuverId: MANEUVERS[index % MANEUVERS.length].id },
			level: LEVELS[index % LEVELS.length],
			passed: index % 5 > 0,
		};
		attemptIds.unshift(await app.addAttempt(fields));
	}
	await app.restart();
	return { ...app, attemptIds };
};
