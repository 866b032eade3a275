/** `deleteDirectory` is not guarded: only Erase all data calls it. */
const GUARDED_METHOD_NAMES = ["writeText", "importFile", "moveFile", "deleteFile"];

/** Returns a file store that rejects changes to files while `writeGuard` is read-only. */
export const createGuardedFileStore = (fileStore, writeGuard) => {
	const guardedFileStore = Object.create(fileStore);
	for (const methodName of GUARDED_METHOD_NAMES) {
		guardedFileStore[methodName] = async (...parameters) => {
			if (writeGuard.isReadOnly()) throw new Error(`${methodName} was called on read-only storage`);
			return fileStore[methodName](...parameters);
		};
	}
	return guardedFileStore;
};
