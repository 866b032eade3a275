import { createSlice, current, isAnyOf } from "@reduxjs/toolkit";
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
};

const updateLevelProgress = (levelProgress, summary) => {
	const { level } = summary;
	const { maneuverId } = summary.scenario;
	levelProgress[maneuverId] ??= {};
	const previous = levelProgress[maneuverId][level];
	const bestSummary =
		previous && !isBetterAttempt(summary, previous.bestSummary) ? previous.bestSummary : summary;

	levelProgress[maneuverId][level] = {
		maneuverId,
		level,
		passedAt: previous?.passedAt ?? (summary.passed ? summary.startedAt : null),
		bestAttemptId: bestSummary.id,
		bestSummary,
		attemptCount: (previous?.attemptCount ?? 0) + 1,
		recentResults: addRecentResult(previous?.recentResults, summary),
	};
};

const countAttempt = (attempts, summary) => {
	attempts.nextSequence = Math.max(attempts.nextSequence, summary.sequence + 1);
	attempts.totals.attemptCount += 1;
	if (summary.passed) attempts.totals.passedCount += 1;
	if (isRankedAttempt(summary)) updateLevelProgress(attempts.levelProgress, summary);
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
