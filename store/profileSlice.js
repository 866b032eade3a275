import { createSlice } from "@reduxjs/toolkit";

export const profileSlice = createSlice({
	name: "profile",
	initialState: { disclaimerAccepted: false, appearance: "system", language: "en" },
	reducers: {
		profileChanged: (profile, action) => ({ ...profile, ...action.payload }),
	},
});

export const { profileChanged } = profileSlice.actions;
