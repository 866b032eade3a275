import { createEmitter } from "../emitter";

const SNAPSHOT_CHANGED = { eventType: "snapshotChanged" };

/**
 * Publishes immutable copies of the mutable object `draft`. Listeners run only in `publish`, so
 * they never see a half-finished step.
 */
export const createSnapshotStore = (draft) => {
	const keys = Object.keys(draft);
	const { emit, subscribe } = createEmitter();
	const pendingEvents = [];
	let snapshot = { ...draft };

	const isKeyChanged = (key) => draft[key] !== snapshot[key];

	const publish = () => {
		if (keys.some(isKeyChanged)) {
			snapshot = { ...draft };
			if (pendingEvents.length === 0) pendingEvents.push(SNAPSHOT_CHANGED);
		}
		while (pendingEvents.length > 0) emit(pendingEvents.shift());
	};

	return {
		publish,
		subscribe,
		queueEvent: (event) => pendingEvents.push(event),
		getSnapshot: () => snapshot,
	};
};
