import { isRoadTestAttempt } from "../../simulation/roadTests";
import { getFaultMarkers } from "../roadTest/faultMarkers";
import { getSafetyMarkers } from "./safetyCheckGroups";

/**
 * @typedef {object} ReplayMarker One event of an attempt, as a dot on the replay.
 * @property {number} pathIndex
 * @property {{ x: number, y: number }} [point] Defaults to the center of the car at `pathIndex`.
 * @property {string} label One or two characters.
 * @property {string} color A key of the diagram colors.
 * @property {string} legendKey The translation key of its legend entry.
 */

/** More markers of one type would hide the path. */
const MAX_MARKERS_PER_TYPE = 8;

const getTurnMarkers = ({ turnTimings }) =>
	turnTimings
		.filter(({ pathIndex }) => pathIndex !== null)
		.map(({ stepIndex, pathIndex }) => ({
			pathIndex,
			label: `${stepIndex + 1}`,
			color: "cue",
			legendKey: "review.replay.cue",
		}));

/** A collision outranks a curb touch when there are too many to show. */
const getContactMarkers = ({ contacts }) =>
	[...contacts]
		.sort((first, second) => second.isCollision - first.isCollision)
		.map(({ pathIndex, x, y }) => ({
			pathIndex,
			point: { x, y },
			label: "!",
			color: "contact",
			legendKey: "review.replay.contact",
		}));

/** @type {((attempt: object) => ReplayMarker[])[]} Where markers overlap, the later one moves. */
const MARKER_SOURCES = [getTurnMarkers, getContactMarkers, getSafetyMarkers];

export const getReplayMarkers = (attempt) =>
	(isRoadTestAttempt(attempt) ? [getFaultMarkers] : MARKER_SOURCES).flatMap((getMarkers) =>
		getMarkers(attempt).slice(0, MAX_MARKERS_PER_TYPE),
	);
