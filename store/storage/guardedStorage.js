import { getQuarantinePath } from "./directories";
import { parseRecord, serializeRecord } from "./records";

/**
 * Returns a redux-persist storage engine that never overwrites a value it could not load. Each key
 * is a record type. The engine exchanges objects, so redux-persist's serialization must be off.
 */
export const createGuardedStorage = ({ keyValueStorage, fileStore }, reportFault) => {
	const writeProtectedKeys = new Set();

	const readValue = async (key) => {
		// A read can fail transiently, for example while the database is locked.
		const text = await keyValueStorage.getItem(key).catch(() => keyValueStorage.getItem(key));
		if (text === null) return null;

		const { isValid, fields } = parseRecord(key, text);
		if (!isValid) {
			await fileStore.writeText(getQuarantinePath(`${key}.json`), text);
			reportFault("dataCorrupt");
		}
		return fields;
	};

	return {
		getItem: (key) =>
			readValue(key).catch(() => {
				writeProtectedKeys.add(key);
				reportFault("readFailed");
				return null;
			}),
		setItem: async (key, { _persist, ...fields }) => {
			if (!writeProtectedKeys.has(key))
				return keyValueStorage.setItem(key, serializeRecord(fields));
			// A flush calls setItem from inside the reducer, where reportFault must not dispatch.
			return Promise.resolve("readFailed").then(reportFault);
		},
		removeItem: async (key) => {
			await keyValueStorage.removeItem(key);
			writeProtectedKeys.delete(key);
		},
	};
};
