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
	testCenter: null,
	inCarChoices: {},
};

const upsertById = (items, item) => {
	const index = items.findIndex(({ id }) => id === item.id);
	items[index < 0 ? items.length : index] = item;
};

export const getActiveCar = ({ cars, activeCarId }) =>
	cars.find(({ id }) => id === activeCarId) ?? DEFAULT_CAR;

/** Makes the last lesson's custom spot the saved one, or removes it when it is no longer saved. */
const syncLastLessonSpot = ({ lastLesson, customSpots }) => {
	if (!lastLesson) return;
	const { scenario } = lastLesson;
	const savedSpot = customSpots.find(({ id }) => id === scenario.customSpot?.id);
	if (savedSpot) scenario.customSpot = savedSpot;
	else delete scenario.customSpot;
};

/** Call it before `profile.cars` changes, since it compares `car` with the active car. */
const activateCar = (profile, car) => {
	const { id, hasCamera } = getActiveCar(profile);
	// The aid follows the new car's camera until the user chooses one again.
	if (car.id !== id || car.hasCamera !== hasCamera) delete profile.scenarioChoices.aid;
	profile.activeCarId = car.id;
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
			activateCar(profile, car);
			upsertById(profile.cars, car);
		},
		carDeleted: (profile, { payload: carId }) => {
			const remainingCars = profile.cars.filter(({ id }) => id !== carId);
			if (profile.activeCarId === carId) activateCar(profile, remainingCars[0] ?? DEFAULT_CAR);
			profile.cars = remainingCars;
		},
		lessonOpened: (profile, { payload: { scenario, level, isDemo } }) => {
			const { aid, seed, ...choices } = scenario;
			profile.lastLesson = { scenario: choices, level, isDemo };
			syncLastLessonSpot(profile);
		},
		scenarioChosen: (profile, { payload: { customSpot, seed, ...choices } }) => {
			Object.assign(profile.scenarioChoices, choices);
		},
		customSpotSaved: (profile, { payload: spot }) => {
			upsertById(profile.customSpots, spot);
			syncLastLessonSpot(profile);
		},
		customSpotDeleted: (profile, { payload: spotId }) => {
			profile.customSpots = profile.customSpots.filter(({ id }) => id !== spotId);
			syncLastLessonSpot(profile);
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
