import { createSlice } from "@reduxjs/toolkit";
import { DEFAULT_CAR } from "../catalog/cars";
import { attemptFinished, dataErased } from "./events";

const initialState = {
	activeCarId: DEFAULT_CAR.id,
	cars: [],
	// Only the settings that the user changed; see selectSeat.
	seat: {},
	// null follows the device.
	language: null,
	units: null,
	appearance: "system",
	voiceOn: true,
	voiceCommandsOn: false,
	disclaimerAccepted: false,
	controlsHelpSeen: false,
	cuePulseHelpSeen: false,
	successfulParks: 0,
	ratingAsked: false,
	lastLesson: null,
	scenarioChoices: {},
	customSpots: [],
	inCarChoices: {},
};

const upsertById = (items, item) => {
	const index = items.findIndex(({ id }) => id === item.id);
	items[index < 0 ? items.length : index] = item;
};

const activateCar = (profile, carId) => {
	profile.activeCarId = carId;
	// The aid follows the new car's camera until the user chooses one again.
	delete profile.scenarioChoices.aid;
};

export const profileSlice = createSlice({
	name: "profile",
	initialState,
	reducers: {
		profileChanged: (profile, { payload }) => ({ ...profile, ...payload }),
		seatChanged: (profile, { payload }) => {
			Object.assign(profile.seat, payload);
		},
		carSaved: (profile, { payload: car }) => {
			upsertById(profile.cars, car);
			activateCar(profile, car.id);
		},
		carDeleted: (profile, { payload: carId }) => {
			profile.cars = profile.cars.filter(({ id }) => id !== carId);
			if (profile.activeCarId === carId) activateCar(profile, (profile.cars[0] ?? DEFAULT_CAR).id);
		},
		lessonOpened: (profile, { payload: { scenario, level } }) => {
			profile.lastLesson = { scenario, level };
		},
		scenarioChosen: (profile, { payload: { customSpot, ...choices } }) => {
			Object.assign(profile.scenarioChoices, choices);
		},
		customSpotSaved: (profile, { payload: spot }) => {
			upsertById(profile.customSpots, spot);
			const scenario = profile.lastLesson?.scenario;
			if (scenario?.customSpot?.id === spot.id) scenario.customSpot = spot;
		},
		customSpotDeleted: (profile, { payload: spotId }) => {
			profile.customSpots = profile.customSpots.filter(({ id }) => id !== spotId);
			const scenario = profile.lastLesson?.scenario;
			if (scenario?.customSpot?.id === spotId) delete scenario.customSpot;
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(attemptFinished, (profile, { payload: summary }) => {
				if (summary.passed) profile.successfulParks += 1;
			})
			.addCase(dataErased, () => initialState),
});

export const {
	profileChanged,
	seatChanged,
	carSaved,
	carDeleted,
	lessonOpened,
	scenarioChosen,
	customSpotSaved,
	customSpotDeleted,
} = profileSlice.actions;
