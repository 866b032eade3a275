import { createSelector } from "@reduxjs/toolkit";
import { FAMILIES } from "../simulation/maneuvers";
import { DEFAULT_SCENARIO, DEFAULT_SEAT, LEVELS } from "../simulation/scenario";
import {
	getDefaultLanguage,
	getDefaultUnits,
	getDefaultWheelSide,
	getTrafficSide,
} from "../utils/localeDefaults";
import { getFirstVariant } from "../utils/variants";
import { getActiveCar } from "./profileSlice";

/** Constant arrays, so that selectUnlockedLevels returns a stable reference. */
const LEVEL_PREFIXES = LEVELS.map((_, index) => LEVELS.slice(0, index + 1));

export const selectProfile = (state) => state.profile;

export const selectLanguage = (state) =>
	state.profile.language ?? getDefaultLanguage(state.session.deviceLocale);

export const selectUnits = (state) =>
	state.profile.units ?? getDefaultUnits(state.session.deviceLocale);

export const selectRegionCode = (state) => state.session.deviceLocale.regionCode;

export const selectSavedCars = (state) => state.profile.cars;

export const selectActiveCar = (state) => getActiveCar(state.profile);

export const selectSeat = createSelector(
	[(state) => state.profile.seat, (state) => getDefaultWheelSide(state.session.deviceLocale)],
	(seat, wheelSide) => ({ ...DEFAULT_SEAT, wheelSide, ...seat }),
);

/** A right-hand-drive car implies left-hand traffic, since many phones keep a foreign region. */
export const selectDefaultSide = (state) =>
	selectSeat(state).wheelSide === "right" ? "left" : getTrafficSide(state.session.deviceLocale);

export const selectFirstManeuverId = (state) =>
	getFirstVariant(FAMILIES[0], selectDefaultSide(state)).id;

export const selectLastLesson = (state) => state.profile.lastLesson;

export const selectScenarioDefaults = createSelector(
	[
		(state) => state.profile.scenarioChoices,
		(state) => selectActiveCar(state).hasCamera,
		selectFirstManeuverId,
	],
	(choices, hasCamera, maneuverId) => ({
		...DEFAULT_SCENARIO,
		maneuverId,
		aid: hasCamera ? "guidelines" : "none",
		...choices,
	}),
);

export const selectCustomSpots = (state) => state.profile.customSpots;

export const selectCustomSpot = (state, spotId) =>
	selectCustomSpots(state).find(({ id }) => id === spotId);

export const selectLevelProgress = (state) => state.attempts.levelProgress;

export const selectRoadTestProgress = (state) => state.attempts.roadTestProgress;

export const selectUnlockedLevels = (state, maneuverId) => {
	const progress = selectLevelProgress(state)[maneuverId];
	return LEVEL_PREFIXES.at(LEVELS.findIndex((level) => !progress?.[level]?.passedAt));
};

export const selectAttemptTotals = (state) => state.attempts.totals;

/** Returns the loaded part of the history, newest first; loadOlderAttempts extends it. */
export const selectAttemptSummaries = createSelector(
	[(state) => state.attempts.recentSummaries, (state) => state.session.olderAttempts],
	(recentSummaries, olderAttempts) => [...recentSummaries, ...(olderAttempts?.summaries ?? [])],
);

export const selectFirstLoadedSequence = ({ attempts, session }) =>
	session.olderAttempts?.firstSequence ?? attempts.recentSummaries.at(-1)?.sequence ?? 0;

export const selectCuePhotos = (state) => state.cuePhotos.photos;

export const selectCuePhoto = (state, photoId) =>
	selectCuePhotos(state).find(({ id }) => id === photoId);

export const selectStorageFault = (state) => state.session.storageFault;

export const selectIsUpdateRequired = (state) => state.session.isUpdateRequired;
