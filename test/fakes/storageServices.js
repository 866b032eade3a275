import { randomUUID } from "node:crypto";

export const createFakeKeyValueStorage = (initialValues) => {
	const values = new Map(Object.entries(initialValues));
	return {
		values,
		getItem: async (key) => values.get(key) ?? null,
		setItem: async (key, value) => void values.set(key, value),
		removeItem: async (key) => void values.delete(key),
	};
};

/** `files` maps a path to its text; the text of an imported file is its source URI. */
const createFakeFileStore = (initialFiles) => {
	const files = new Map(Object.entries(initialFiles));
	const listDescendants = (directory) =>
		[...files.keys()].filter((path) => path.startsWith(`${directory}/`));

	return {
		files,
		readText: async (path) => files.get(path) ?? null,
		writeText: async (path, text) => void files.set(path, text),
		importFile: async (sourceUri, path) => void files.set(path, sourceUri),
		moveFile: async (sourcePath, path) => {
			files.set(path, files.get(sourcePath));
			files.delete(sourcePath);
		},
		listDirectory: async (directory) => {
			const getEntryName = (path) => path.slice(directory.length + 1).split("/")[0];
			return [...new Set(listDescendants(directory).map(getEntryName))];
		},
		deleteFile: async (path) => void files.delete(path),
		deleteDirectory: async (directory) =>
			listDescendants(directory).forEach((path) => files.delete(path)),
		resolveUri: async (path) => `file:///documents/${path}`,
	};
};

/** Its seeds are 1, 2, 3 and so on. */
const createFakeRandom = () => {
	let seed = 0;
	return { createSeed: () => ++seed };
};

export const createFakeStorageServices = ({ values = {}, files = {} } = {}) => ({
	keyValueStorage: createFakeKeyValueStorage(values),
	fileStore: createFakeFileStore(files),
	ids: { createId: () => randomUUID() },
	random: createFakeRandom(),
	deviceLocale: {
		getLocale: jest.fn(() => ({
			languageCodes: ["en"],
			regionCode: "CA",
			measurementSystem: "metric",
		})),
	},
	ratingPrompt: { request: jest.fn(async () => {}) },
	splashScreen: { hide: jest.fn() },
	appInfo: { version: "1.2.3" },
});
