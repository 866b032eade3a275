import { getQuarantinePath } from "./directories";
import { serializeRecord } from "./records";

/**
 * Returns a redux-persist storage engine that never overwrites a value it could not load. Each key
 * is a record type. The engine exchanges objects, so redux-persist's serialization must be off.
 */
export const createGuardedStorage = ({ keyValueStorage, fileStore }, writeGuard, reportFault) => {
	const readValue = async (key) => {
		// A read can fail transiently, for example while the database is locked.
		const text = await keyValueStorage.getItem(key).catch(() => keyValueStorage.getItem(key));
		if (text === null) return null;

		const { isCorrupt, fields } = writeGuard.inspectRecord(key, text);
		if (isCorrupt) {
			await fileStore.writeText(getQuarantinePath(`${key}.json`), text);
			reportFault("dataCorrupt");
		}
		return fields;
	};

	return {
		getItem: (key) =>
			readValue(key).catch(() => {
				writeGuard.protectKey(key);
				reportFault("readFailed");
				return null;
			}),
		setItem: async (key, { _persist, ...fields }) => {
			if (writeGuard.isReadOnly()) return undefined;
			if (!writeGuard.isKeyProtected(key))
				return keyValueStorage.setItem(key, serializeRecord(fields));
			// A flush calls setItem from inside the reducer, where reportFault must not dispatch.
			return Promise.resolve("readFailed").then(reportFault);
		},
		removeItem: (key) => keyValueStorage.removeItem(key),
	};
};
