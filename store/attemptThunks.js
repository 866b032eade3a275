import { createStorageThunk } from "./createStorageThunk";
import { attemptFinished } from "./events";
import { profileChanged } from "./profileSlice";
import { selectAttemptSummaries, selectFirstLoadedSequence, selectProfile } from "./selectors";
import { olderAttemptsLoaded } from "./sessionSlice";
import { getPageIndex, PAGE_SIZE } from "./storage/attemptFiles";
import { summarizeAttempt } from "./storage/formats/attempts";

const RATING_PARK_COUNT = 5;

/** Writes the attempt's file, then indexes it. A repeated `attemptId` is ignored. */
export const finishAttempt = createStorageThunk(
	"writeFailed",
	async ({ attemptId, startedAt, result }, context) => {
		const { dispatch, getState, attemptFiles, unsavedAttempts } = context;
		const { nextSequence: sequence, recentSummaries } = getState().attempts;
		if (recentSummaries.some(({ id }) => id === attemptId)) return;

		const attempt = { ...result, id: attemptId, startedAt, sequence };
		const summary = summarizeAttempt(attempt);
		// After a failed write the attempt stays in memory, for its review and the next write.
		unsavedAttempts.set(attemptId, attempt);
		try {
			for (const unsavedAttempt of unsavedAttempts.values()) {
				await attemptFiles.writeAttempt(unsavedAttempt);
				unsavedAttempts.delete(unsavedAttempt.id);
			}
		} finally {
			dispatch(attemptFinished(summary));
		}

		const pageIndex = getPageIndex(sequence);
		if (getPageIndex(sequence + 1) > pageIndex) {
			const isInPage = (candidate) => getPageIndex(candidate.sequence) === pageIndex;
			await attemptFiles.writePageIndex(pageIndex, [summary, ...recentSummaries.filter(isInPage)]);
		}
	},
);

/** Resolves to the full attempt, or to null when its file is missing or unreadable. */
export const loadAttempt =
	(attemptId) =>
	async (dispatch, getState, { attemptFiles, unsavedAttempts }) =>
		unsavedAttempts.get(attemptId) ??
		attemptFiles
			.findAttempt(attemptId, getPageIndex(getState().attempts.nextSequence - 1))
			.catch(() => null);

/**
 * Appends older pages of the history to selectAttemptSummaries. Every consumer traverses the whole
 * list after each call, so a call doubles the list, which keeps the total work linear.
 */
export const loadOlderAttempts = createStorageThunk(
	"readFailed",
	async (_, { dispatch, getState, attemptFiles }) => {
		const firstLoadedSequence = selectFirstLoadedSequence(getState());
		if (firstLoadedSequence === 0) return;

		const loadedCount = selectAttemptSummaries(getState()).length;
		const firstPageIndex = getPageIndex(Math.max(0, firstLoadedSequence - loadedCount));
		const lastPageIndex = getPageIndex(firstLoadedSequence - 1);
		const summaries = [];
		for (let pageIndex = lastPageIndex; pageIndex >= firstPageIndex; pageIndex -= 1) {
			summaries.push(...(await attemptFiles.readPage(pageIndex)));
		}
		dispatch(
			olderAttemptsLoaded({
				summaries: summaries.filter(({ sequence }) => sequence < firstLoadedSequence),
				firstSequence: firstPageIndex * PAGE_SIZE,
			}),
		);
	},
);

export const requestRatingIfDue =
	() =>
	async (dispatch, getState, { services }) => {
		const { successfulParks, ratingAsked } = selectProfile(getState());
		if (ratingAsked || successfulParks < RATING_PARK_COUNT) return;

		dispatch(profileChanged({ ratingAsked: true }));
		await services.ratingPrompt.request();
	};
