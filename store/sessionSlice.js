import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { attemptFinished, dataErased, eraseFailed } from "./events";

/** State that lasts until the app exits. */
export const sessionSlice = createSlice({
	name: "session",
	initialState: {
		deviceLocale: null,
		// The history beyond attempts.recentSummaries: { summaries, firstSequence }.
		olderAttempts: null,
		storageFault: null,
		// Storage is read-only, because it holds data of a later format version.
		isUpdateRequired: false,
	},
	reducers: {
		deviceLocaleRead: (session, { payload }) => {
			session.deviceLocale = payload;
		},
		olderAttemptsLoaded: (session, { payload: { summaries, firstSequence } }) => {
			session.olderAttempts ??= { summaries: [] };
			session.olderAttempts.summaries.push(...summaries);
			session.olderAttempts.firstSequence = firstSequence;
		},
		/** `faultType` is "readFailed", "dataCorrupt", "writeFailed" or "deleteFailed". */
		storageFaultOccurred: (session, { payload: faultType }) => {
			session.storageFault = session.isUpdateRequired ? "updateRequired" : faultType;
		},
		laterVersionFound: (session) => {
			session.isUpdateRequired = true;
		},
		storageFaultShown: (session) => {
			session.storageFault = null;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(dataErased, (session) => {
				session.isUpdateRequired = false;
			})
			.addMatcher(isAnyOf(attemptFinished, dataErased, eraseFailed), (session) => {
				session.olderAttempts = null;
			}),
});

export const {
	deviceLocaleRead,
	laterVersionFound,
	olderAttemptsLoaded,
	storageFaultOccurred,
	storageFaultShown,
} = sessionSlice.actions;
