import { parseRecord } from "./records";

/** Returns the state that decides which writes are refused, until the app exits or is erased. */
export const createWriteGuard = (onLaterVersionFound) => {
	const protectedKeys = new Set();
	let isReadOnly = false;

	return {
		/** Returns `{ isCorrupt, fields }`. A record of a later version makes all storage read-only. */
		inspectRecord: (recordType, text) => {
			const { isValid, isLaterVersion, fields } = parseRecord(recordType, text);
			if (isLaterVersion) {
				isReadOnly = true;
				onLaterVersionFound();
			}
			return { isCorrupt: !isValid && !isLaterVersion, fields };
		},
		isReadOnly: () => isReadOnly,
		protectKey: (key) => protectedKeys.add(key),
		isKeyProtected: (key) => protectedKeys.has(key),
		allowAllWrites: () => {
			isReadOnly = false;
			protectedKeys.clear();
		},
	};
};
