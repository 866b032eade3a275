import { createStore, del, get, promisifyRequest, setMany } from "idb-keyval";

const MAX_CHARACTER = "\uffff";

/** A key is `[parent directory, name]`, so the entries of one directory are one key range. */
const getKey = (path) => {
	const names = path.split("/");
	return [`${names.slice(0, -1).join("/")}/`, names.at(-1)];
};

const getAncestorPaths = (path) =>
	[...path.matchAll(/\//g)].map(({ index }) => path.slice(0, index));

/** The browser's stand-in for services/fileStore.js. A value is a string, a Blob or null. */
export const createIndexedDbFileStore = () => {
	const entryStore = createStore("parkmentor-files", "entries");
	const objectUrlsByPath = new Map();

	const readContent = async (path) => (await get(getKey(path), entryStore)) ?? null;
	const deleteFile = (path) => del(getKey(path), entryStore);
	const writeContent = (path, content) => {
		const directoryEntries = getAncestorPaths(path).map((ancestor) => [getKey(ancestor), null]);
		return setMany([...directoryEntries, [getKey(path), content]], entryStore);
	};

	return {
		readText: readContent,
		writeText: writeContent,
		deleteFile,
		importFile: async (sourceUri, path) =>
			writeContent(path, await (await fetch(sourceUri)).blob()),
		moveFile: async (sourcePath, path) => {
			await writeContent(path, await readContent(sourcePath));
			await deleteFile(sourcePath);
		},
		listDirectory: async (path) => {
			const range = IDBKeyRange.bound([`${path}/`], [`${path}/`, MAX_CHARACTER]);
			const keys = await entryStore("readonly", (entries) =>
				promisifyRequest(entries.getAllKeys(range)),
			);
			return keys.map(([, name]) => name);
		},
		deleteDirectory: async (path) => {
			await del(IDBKeyRange.bound([`${path}/`], [`${path}/${MAX_CHARACTER}`]), entryStore);
			await deleteFile(path);
		},
		resolveUri: async (path) => {
			if (!objectUrlsByPath.has(path)) {
				const blob = await readContent(path);
				if (!blob) return null;
				objectUrlsByPath.set(path, URL.createObjectURL(blob));
			}
			return objectUrlsByPath.get(path);
		},
	};
};
