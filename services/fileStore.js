import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// The container path changes when iOS updates the app, so paths are resolved on every use.
const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

const moveToPath = async (sourceFile, path) => {
	const destinationFile = getFile(path);
	destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
	await sourceFile.move(destinationFile, { overwrite: true });
};

const deleteIfPresent = (entry) => {
	if (entry.exists) entry.delete();
};

/** Runs `operation(file)` and deletes the temporary `file` if that fails. */
const withTemporaryFile = async (file, operation) => {
	try {
		await operation(file);
	} catch (error) {
		deleteIfPresent(file);
		throw error;
	}
};

/** Files in the documents directory. Every `path` is relative to it. */
export const createFileStore = () => ({
	/** Resolves to null when the file does not exist. */
	readText: async (path) => {
		const file = getFile(path);
		return file.exists ? file.text() : null;
	},

	/** `File.write` is not atomic, so `path` receives a complete temporary file or nothing. */
	writeText: async (path, text) =>
		withTemporaryFile(new File(Paths.cache, `${randomUUID()}.tmp`), (file) => {
			file.write(text);
			return moveToPath(file, path);
		}),

	/** Moves the temporary file at the absolute `sourceUri` to `path`. */
	importFile: async (sourceUri, path) =>
		withTemporaryFile(new File(sourceUri), (file) => moveToPath(file, path)),

	moveFile: async (sourcePath, path) => moveToPath(getFile(sourcePath), path),

	/** Resolves to the names of the directory's entries; a missing directory has none. */
	listDirectory: async (path) => {
		const directory = getDirectory(path);
		return directory.exists ? directory.list().map(({ name }) => name) : [];
	},

	deleteFile: async (path) => deleteIfPresent(getFile(path)),

	deleteDirectory: async (path) => deleteIfPresent(getDirectory(path)),

	resolveUri: async (path) => getFile(path).uri,
});
