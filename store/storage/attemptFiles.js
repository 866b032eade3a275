import { DIRECTORIES, getQuarantinePath } from "./directories";
import { parseRecord, serializeRecord } from "./records";
import { summarizeAttempt } from "./formats/attempts";

/** Attempts per directory. Start-up lists only the last page, however long the history is. */
export const PAGE_SIZE = 50;

const PAGE_INDEX_NAME = "index.json";

export const getPageIndex = (sequence) => Math.floor(sequence / PAGE_SIZE);

const getPageDirectory = (pageIndex) => `${DIRECTORIES.attempts}/${pageIndex}`;
const getPath = (pageIndex, fileName) => `${getPageDirectory(pageIndex)}/${fileName}`;
const getFileName = (attemptId) => `${attemptId}.json`;

/** Returns the reader and writer of attempt files. Its methods reject when `fileStore` does. */
export const createAttemptFiles = (fileStore, reportFault) => {
	const readAttemptFile = async (pageIndex, fileName) => {
		const path = getPath(pageIndex, fileName);
		const text = await fileStore.readText(path);
		if (text === null) return null;

		const { isValid, fields } = parseRecord("attempt", text);
		if (isValid) return fields;
		await fileStore.moveFile(path, getQuarantinePath(fileName));
		reportFault("dataCorrupt");
		return null;
	};

	/** Returns the summaries of the page's files other than `knownIds`, oldest first. */
	const scanPage = async (pageIndex, knownIds = []) => {
		const skippedNames = [PAGE_INDEX_NAME, ...knownIds.map(getFileName)];
		const fileNames = await fileStore.listDirectory(getPageDirectory(pageIndex));
		const attempts = await Promise.all(
			fileNames
				.filter((fileName) => !skippedNames.includes(fileName))
				// One unreadable file must not hide the rest of the page.
				.map((fileName) =>
					readAttemptFile(pageIndex, fileName).catch(() => reportFault("readFailed")),
				),
		);
		return attempts
			.filter(Boolean)
			.map(summarizeAttempt)
			.sort((first, second) => first.sequence - second.sequence);
	};

	/** The page index is a cache that readPage rebuilds, so a failed write is ignored. */
	const writePageIndex = (pageIndex, summaries) =>
		fileStore
			.writeText(getPath(pageIndex, PAGE_INDEX_NAME), serializeRecord({ summaries }))
			.catch(() => {});

	return {
		scanPage,
		writePageIndex,

		writeAttempt: (attempt) =>
			fileStore.writeText(
				getPath(getPageIndex(attempt.sequence), getFileName(attempt.id)),
				serializeRecord(attempt),
			),

		/** Searches from `lastPageIndex` down to 0; returns null when no page has the attempt. */
		findAttempt: async (attemptId, lastPageIndex) => {
			for (let pageIndex = lastPageIndex; pageIndex >= 0; pageIndex -= 1) {
				const attempt = await readAttemptFile(pageIndex, getFileName(attemptId));
				if (attempt) return attempt;
			}
			return null;
		},

		listPageIndexes: async () =>
			(await fileStore.listDirectory(DIRECTORIES.attempts))
				.map(Number)
				.filter(Number.isInteger)
				.sort((first, second) => first - second),

		/** Returns the summaries of a complete page, newest first. */
		readPage: async (pageIndex) => {
			const text = await fileStore.readText(getPath(pageIndex, PAGE_INDEX_NAME)).catch(() => null);
			const { isValid, fields } = parseRecord("attemptPage", text);
			if (isValid) return fields.summaries;

			const summaries = (await scanPage(pageIndex)).reverse();
			if (summaries.length === PAGE_SIZE) await writePageIndex(pageIndex, summaries);
			return summaries;
		},
	};
};
