import { createSlice, current, isAnyOf } from "@reduxjs/toolkit";
import { isRoadTestAttempt } from "../simulation/roadTests";
import { addRecentResult } from "../utils/progress";
import { isBetterAttempt, isRankedAttempt } from "./attemptRanking";
import { attemptFinished, dataErased, eraseFailed } from "./events";
import { PAGE_SIZE } from "./storage/attemptFiles";

/** The size of this state is bounded: older summaries are read from files, a page at a time. */
const initialState = {
	nextSequence: 0,
	totals: { attemptCount: 0, passedCount: 0 },
	recentSummaries: [],
	levelProgress: {},
	roadTestProgress: {},
};

/** Returns the progress at a level or a road test after `summary`; `previous` may be undefined. */
const addToProgress = (previous, summary) => {
	const bestSummary =
		previous && !isBetterAttempt(summary, previous.bestSummary) ? previous.bestSummary : summary;

	return {
		passedAt: previous?.passedAt ?? (summary.passed ? summary.startedAt : null),
		bestAttemptId: bestSummary.id,
		bestSummary,
		attemptCount: (previous?.attemptCount ?? 0) + 1,
		recentResults: addRecentResult(previous?.recentResults, summary),
	};
};

const updateLevelProgress = (levelProgress, summary) => {
	const { level } = summary;
	const { maneuverId } = summary.scenario;
	const levels = (levelProgress[maneuverId] ??= {});
	levels[level] = { maneuverId, level, ...addToProgress(levels[level], summary) };
};

const updateRoadTestProgress = (roadTestProgress, summary) => {
	const { roadTestId } = summary.scenario;
	roadTestProgress[roadTestId] = addToProgress(roadTestProgress[roadTestId], summary);
};

const countAttempt = (attempts, summary) => {
	attempts.nextSequence = Math.max(attempts.nextSequence, summary.sequence + 1);
	attempts.totals.attemptCount += 1;
	if (summary.passed) attempts.totals.passedCount += 1;
	if (isRankedAttempt(summary)) updateLevelProgress(attempts.levelProgress, summary);
	if (isRoadTestAttempt(summary)) updateRoadTestProgress(attempts.roadTestProgress, summary);
};

const indexAttempts = (attempts, summaries) => {
	for (const summary of summaries) countAttempt(attempts, summary);
	attempts.recentSummaries = [...summaries, ...current(attempts.recentSummaries)]
		.sort((first, second) => second.sequence - first.sequence)
		.slice(0, PAGE_SIZE);
};

export const attemptsSlice = createSlice({
	name: "attempts",
	initialState,
	reducers: {
		/** The payload is the summaries of files that the index lacks, oldest first. */
		attemptsRecovered: (attempts, { payload }) => indexAttempts(attempts, payload),
		/** Any sequence of the page can belong to an unread file, so new attempts start the next one. */
		pageScanFailed: (attempts, { payload: pageIndex }) => {
			attempts.nextSequence = (pageIndex + 1) * PAGE_SIZE;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(attemptFinished, (attempts, { payload }) => indexAttempts(attempts, [payload]))
			.addMatcher(isAnyOf(dataErased, eraseFailed), () => initialState),
});

export const { attemptsRecovered, pageScanFailed } = attemptsSlice.actions;
