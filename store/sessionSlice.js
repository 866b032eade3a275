import { createSlice } from "@reduxjs/toolkit";
import { attemptFinished, dataErased } from "./events";

/** State that lasts until the app exits. */
export const sessionSlice = createSlice({
	name: "session",
	initialState: {
		deviceLocale: null,
		// The history beyond attempts.recentSummaries: { summaries, firstSequence }.
		olderAttempts: null,
		storageFault: null,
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
			session.storageFault = faultType;
		},
		storageFaultShown: (session) => {
			session.storageFault = null;
		},
	},
	extraReducers: (builder) => {
		for (const event of [attemptFinished, dataErased]) {
			builder.addCase(event, (session) => {
				session.olderAttempts = null;
			});
		}
	},
});

export const { deviceLocaleRead, olderAttemptsLoaded, storageFaultOccurred, storageFaultShown } =
	sessionSlice.actions;
