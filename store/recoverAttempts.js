import { attemptsRecovered, attemptsSlice, pageScanFailed } from "./attemptsSlice";
import { createStorageThunk } from "./createStorageThunk";
import { profileChanged } from "./profileSlice";
import { selectAttemptTotals, selectProfile } from "./selectors";
import { getPageIndex } from "./storage/attemptFiles";
import { summarizeAttempt } from "./storage/formats/attempts";

/**
 * An index that lacks a file must not be stored, since the next start would scan only past its end.
 * The stored one stays as it is, and the next start repeats the scan.
 */
const protectStoredIndex = (writeGuard) => writeGuard.protectKey(attemptsSlice.name);

const indexNewFiles = async ({ dispatch, getState, attemptFiles, writeGuard }) => {
	const { nextSequence, recentSummaries } = getState().attempts;
	const knownIds = recentSummaries.map(({ id }) => id);
	const pageIndexes = await attemptFiles.listPageIndexes().catch((error) => {
		protectStoredIndex(writeGuard);
		throw error;
	});

	for (const pageIndex of pageIndexes.filter((index) => index >= getPageIndex(nextSequence))) {
		const { attempts, isComplete } = await attemptFiles.scanPage(pageIndex, knownIds);
		if (!isComplete) {
			protectStoredIndex(writeGuard);
			dispatch(pageScanFailed(pageIndex));
		}
		if (attempts.length > 0) dispatch(attemptsRecovered(attempts.map(summarizeAttempt)));
	}
};

const appendPendingAttempts = async ({ dispatch, getState, attemptFiles }) => {
	for (const pendingAttempt of await attemptFiles.readPendingAttempts()) {
		const { nextSequence, recentSummaries } = getState().attempts;
		// It is already indexed when the app was terminated before the deletion below.
		const indexedSummary = recentSummaries.find(({ id }) => id === pendingAttempt.id);
		const attempt = { ...pendingAttempt, sequence: indexedSummary?.sequence ?? nextSequence };
		await attemptFiles.writeAttempt(attempt);
		if (!indexedSummary) dispatch(attemptsRecovered([summarizeAttempt(attempt)]));
		await attemptFiles.deletePendingAttempt(attempt.id);
	}
};

/** Indexes the files after the last indexed attempt: all of them when the index was lost. */
export const recoverAttempts = createStorageThunk("readFailed", async (_, context) => {
	const { dispatch, getState } = context;
	await indexNewFiles(context);
	await appendPendingAttempts(context);

	const { passedCount } = selectAttemptTotals(getState());
	if (passedCount > selectProfile(getState()).successfulParks) {
		dispatch(profileChanged({ successfulParks: passedCount }));
	}
});
