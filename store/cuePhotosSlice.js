import { createSlice } from "@reduxjs/toolkit";
import { dataErased } from "./events";

const initialState = { photos: [] };

export const cuePhotosSlice = createSlice({
	name: "cuePhotos",
	initialState,
	reducers: {
		cuePhotoAdded: (state, { payload: photo }) => {
			state.photos.push(photo);
		},
		cuePhotoChanged: (state, { payload: changes }) => {
			const photo = state.photos.find(({ id }) => id === changes.id);
			if (photo) Object.assign(photo, changes);
		},
		cuePhotoDeleted: (state, { payload: photoId }) => {
			state.photos = state.photos.filter(({ id }) => id !== photoId);
		},
		cuePhotosReconciled: (state, { payload: photos }) => {
			state.photos = photos;
		},
	},
	extraReducers: (builder) => builder.addCase(dataErased, () => initialState),
});

export const { cuePhotoAdded, cuePhotoChanged, cuePhotoDeleted, cuePhotosReconciled } =
	cuePhotosSlice.actions;
