import { DIRECTORIES, getQuarantinePath } from "./directories";
import { summarizeAttempt } from "./formats/attempts";
import { serializeRecord } from "./records";

/** Attempts per directory. Start-up lists only the last page, however long the history is. */
export const PAGE_SIZE = 50;

const PAGE_INDEX_NAME = "index.json";
/** Takes the attempts that finish while the pages are unknown, since their `sequence` may be taken. */
const PENDING_PAGE = "pending";

export const getPageIndex = (sequence) => Math.floor(sequence / PAGE_SIZE);

const getPageDirectory = (page) => `${DIRECTORIES.attempts}/${page}`;
const getPath = (page, fileName) => `${getPageDirectory(page)}/${fileName}`;
const getFileName = (attemptId) => `${attemptId}.json`;

/** Returns the reader and writer of attempt files. Its methods reject when `fileStore` does. */
export const createAttemptFiles = (fileStore, writeGuard, reportFault) => {
	let arePagesKnown = false;

	const readAttemptFile = async (page, fileName) => {
		const path = getPath(page, fileName);
		const text = await fileStore.readText(path);
		if (text === null) return null;

		const { isCorrupt, fields } = writeGuard.inspectRecord("attempt", text);
		if (isCorrupt) {
			await fileStore.moveFile(path, getQuarantinePath(fileName));
			reportFault("dataCorrupt");
		}
		return fields;
	};

	/**
	 * Resolves to the page's `attempts` other than `knownIds`, oldest first. One unreadable file must
	 * not hide the rest, so a failure is reported and makes `isComplete` false.
	 */
	const scanPage = async (page, knownIds = []) => {
		let isComplete = true;
		const handleFailure = () => {
			isComplete = false;
			reportFault("readFailed");
		};
		const skippedNames = [PAGE_INDEX_NAME, ...knownIds.map(getFileName)];
		const fileNames = await fileStore.listDirectory(getPageDirectory(page)).catch(handleFailure);
		const results = await Promise.all(
			(fileNames ?? [])
				.filter((fileName) => !skippedNames.includes(fileName))
				.map((fileName) => readAttemptFile(page, fileName).catch(handleFailure)),
		);
		const attempts = results
			.filter(Boolean)
			.sort((first, second) => first.sequence - second.sequence);
		return { attempts, isComplete };
	};

	/** The page index is a cache that readPage rebuilds, so a failed write is ignored. */
	const writePageIndex = async (pageIndex, summaries) => {
		if (!arePagesKnown) return;
		await fileStore
			.writeText(getPath(pageIndex, PAGE_INDEX_NAME), serializeRecord({ summaries }))
			.catch(() => {});
	};

	return {
		scanPage,
		writePageIndex,

		writeAttempt: (attempt) => {
			const page = arePagesKnown ? getPageIndex(attempt.sequence) : PENDING_PAGE;
			return fileStore.writeText(getPath(page, getFileName(attempt.id)), serializeRecord(attempt));
		},

		/** Searches from `lastPageIndex` down to 0; returns null when no page has the attempt. */
		findAttempt: async (attemptId, lastPageIndex) => {
			for (let pageIndex = lastPageIndex; pageIndex >= 0; pageIndex -= 1) {
				const attempt = await readAttemptFile(pageIndex, getFileName(attemptId));
				if (attempt) return attempt;
			}
			return readAttemptFile(PENDING_PAGE, getFileName(attemptId));
		},

		listPageIndexes: async () => {
			const pageNames = await fileStore.listDirectory(DIRECTORIES.attempts);
			arePagesKnown = true;
			return pageNames
				.map(Number)
				.filter(Number.isInteger)
				.sort((first, second) => first - second);
		},

		readPendingAttempts: async () => (await scanPage(PENDING_PAGE)).attempts,

		deletePendingAttempt: (attemptId) =>
			fileStore.deleteFile(getPath(PENDING_PAGE, getFileName(attemptId))),

		/** Returns the summaries of a complete page, newest first. */
		readPage: async (pageIndex) => {
			const text = await fileStore.readText(getPath(pageIndex, PAGE_INDEX_NAME)).catch(() => null);
			const { fields } = writeGuard.inspectRecord("attemptPage", text);
			if (fields) return fields.summaries;

			const summaries = (await scanPage(pageIndex)).attempts.map(summarizeAttempt).reverse();
			if (summaries.length === PAGE_SIZE) await writePageIndex(pageIndex, summaries);
			return summaries;
		},
	};
};
