// What an examiner marks besides the criteria of a lesson. Their strings are `roadTest.criterion.<id>`.
import { SAFETY_CHECKS } from "../safety/checkRecords";
import { listSafetyChecks } from "../safety/safetyChecks";
import { getEntryDirection, hasWrongEntry, listMovements } from "./moves";
import { getEndGapM, getFrontGapM, isCenterInSpot, measurePose, toOverhangCm } from "./passLimits";

/** A car at a greater angle to its spot is still on its way in. */
const MAX_COMPLETED_ANGLE_DEG = 20;

/** Returns when the first gear was selected, which starts the clock, or undefined. */
export const findStartTimeS = (events) =>
	events.find(({ eventType }) => eventType === "gearChanged")?.timeS;

/** Returns the whole seconds on the clock at the simulation time `timeS`. */
export const getElapsedS = (events, timeS) =>
	Math.max(0, Math.floor(timeS - (findStartTimeS(events) ?? timeS)));

const isCompleted = (drive) => {
	const { layout, trace } = drive;
	return (
		isCenterInSpot(layout, trace.at(-1)) &&
		Math.abs(measurePose(layout, trace.at(-1)).angleDeg) <= MAX_COMPLETED_ANGLE_DEG &&
		!hasWrongEntry(drive)
	);
};

const createCriterion = (cause, scale, fields) => ({ scale, getCause: () => cause, ...fields });

const createDistanceCriterion = (cause, measureFinalPose) =>
	createCriterion(cause, 20, { unit: "centimeter", measureFinalPose });

const createMovementCriterion = (isCounted) =>
	createCriterion("extraMoves", 1, {
		unit: "count",
		listOccurrences: (drive) =>
			listMovements(drive)
				.filter((segment, index) => isCounted(index, Math.sign(segment.distanceM), drive.layout))
				.map((segment) => ({ pathIndex: Math.max(0, drive.trace.indexOf(segment)) })),
	});

const createSafetyCriterion = (isIncluded) =>
	createCriterion("none", 1, {
		isFaultPerOccurrence: true,
		listOccurrences: (drive) =>
			listSafetyChecks(drive)
				.filter(({ id, isMade }) => !isMade && isIncluded(SAFETY_CHECKS[id].checkType))
				.map(({ id, pathIndex }) => ({ pathIndex, safetyCheckId: id })),
	});

const createContactCriterion = (cause, isIncluded) =>
	createCriterion(cause, 1, {
		isFaultPerOccurrence: true,
		listOccurrences: ({ events }) =>
			events
				.filter((event) => event.eventType === "contact" && isIncluded(event))
				.map((contact) => ({ pathIndex: contact.pathIndex, contact })),
	});

/** @type {Record<string, import("./criteria").Criterion>} */
export const ROAD_TEST_CRITERIA = {
	completion: createCriterion("outsideSpot", 0.2, {
		measureDrive: (drive) => Number(!isCompleted(drive)),
	}),
	insideLines: createDistanceCriterion("outsideSpot", ({ sideOverhangM }) =>
		toOverhangCm(sideOverhangM),
	),
	midway: createDistanceCriterion("none", (_, layout, pose) =>
		Math.round(100 * Math.abs(getFrontGapM(layout, pose) - getEndGapM(layout))),
	),
	frontGap: createDistanceCriterion("none", (_, layout, pose) =>
		Math.max(0, Math.round(100 * getFrontGapM(layout, pose))),
	),
	movements: createMovementCriterion(() => true),
	directionChanges: createMovementCriterion((index) => index > 0),
	corrections: createMovementCriterion(
		(_, direction, { maneuver }) => direction !== getEntryDirection(maneuver),
	),
	time: createCriterion("none", 30, {
		unit: "second",
		measureDrive: ({ events }) => getElapsedS(events, events.at(-1)?.timeS ?? 0),
	}),
	signals: createSafetyCriterion((checkType) => checkType === "signal"),
	observation: createSafetyCriterion((checkType) => checkType !== "signal"),
	curbTouch: createContactCriterion(
		"curbTouch",
		({ target, isCollision }) => target === "curb" && !isCollision,
	),
	curbStrike: createContactCriterion(
		"collision",
		({ target, isCollision }) => target === "curb" && isCollision,
	),
	obstacleContact: createContactCriterion(
		"collision",
		({ target, isCollision }) => target !== "curb" && isCollision,
	),
};
