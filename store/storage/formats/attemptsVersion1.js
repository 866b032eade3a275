// Converts version 1 attempts, which kept only the names of their failed checks. The limits here
// are the ones that version 1 applied, so they must not follow a change of the rule sets.
import { DEFAULT_CAR } from "../../../catalog/cars";
import { getManeuver } from "../../../simulation/maneuvers";
import { areChecksPassed, createCheck } from "../../../simulation/rules/passChecks";
import { isBetterAttempt, isRankedAttempt } from "../../attemptRanking";
import { migrateDiagnosis } from "./diagnosisVersion1";

const CATALOG_ID_PATTERN = /^([^/]+)\/(.+)\/\d+\/\d+x\d+x\d+$/;

const createChecks = (fields) => {
	const { finalAngleDeg, curbDistanceCm, centerOffsetCm, moves, idealMoves, collided } = fields;
	const isAtCurb = Number.isFinite(curbDistanceCm);
	const isInBay = Number.isFinite(centerOffsetCm);
	const poseChecks = [
		createCheck("angle", finalAngleDeg, { max: isAtCurb ? 3 : 4 }),
		isAtCurb && createCheck("curb", curbDistanceCm, { min: 10, max: 30 }),
		isInBay && createCheck("center", centerOffsetCm, { max: 20 }),
	].filter(Boolean);
	const driveChecks = [
		createCheck("moves", moves, { ideal: idealMoves, ...(!isInBay && { max: idealMoves + 1 }) }),
		createCheck("collision", Number(collided), { max: 0 }),
	];
	// A summary has no `failedChecks`: its position is known to have failed only if nothing else did.
	const isInside = fields.failedChecks
		? !fields.failedChecks.includes("position")
		: fields.passed || !areChecksPassed([...poseChecks, ...driveChecks]);
	const id = isAtCurb || isInBay ? "insideSpot" : "insideLane";

	return [...poseChecks, { id, value: null, limit: { max: 0 }, passed: isInside }, ...driveChecks];
};

const parseCarId = (carId) => {
	const [, make = "", model = ""] = CATALOG_ID_PATTERN.exec(carId) ?? [];
	return { make, model, isCustom: make === "" && carId !== DEFAULT_CAR.id };
};

const migrateSummary = (fields) => {
	const { failedChecks, centerOffsetCm, idealMoves, maxMoves, ...keptFields } = fields;
	return { car: parseCarId(fields.carId), ...keptFields, checks: createChecks(fields) };
};

const GAP_FEATURE_IDS = { frontCar: "front", rearCar: "rear" };

/** A version 1 cue referred to the layout for the name of its obstacle. */
const migrateCue = ({ obstacles, curbs, siteType }, { cue }) => {
	if (cue.cueType === "parallel")
		return { ...cue, featureId: siteType === "lot" ? "bayLines" : "curb" };
	const obstacle =
		obstacles[cue.obstacleIndex] ??
		obstacles.find(({ role }) => cue.featureId?.startsWith(`${role}.`));
	return {
		...cue,
		featureId: cue.featureId ?? GAP_FEATURE_IDS[obstacle?.role],
		obstacleType: curbs[cue.curbIndex]?.isHigh ? "highCurb" : obstacle?.obstacleType,
	};
};

export const migrateAttempt = (attempt) => {
	const { layout, path, plan } = attempt;
	const contacts = attempt.contacts.map((contact) => ({
		...contact,
		eventType: "contact",
		timeS: path[contact.pathIndex].t,
	}));
	const maneuver = getManeuver(layout.maneuver.id);
	const summary = migrateSummary(attempt);

	return {
		...summary,
		diagnosis: migrateDiagnosis(attempt, maneuver, summary.checks),
		hasEarlierRoutine: true,
		layout: { ...layout, maneuver },
		plan: {
			...plan,
			steps: plan.steps.map((step) => ({
				...step,
				cue: migrateCue(layout, step),
				stopCues: [],
				cameraCue: null,
			})),
		},
		contacts,
		events: contacts,
		safetyChecks: [],
		roadUserTracks: [],
	};
};

export const migrateAttemptPage = ({ summaries }) => ({ summaries: summaries.map(migrateSummary) });

const mapValues = (object, mapValue) =>
	Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** Version 1 ranked failed attempts differently, so the indexed ones compete again. */
const migrateLevelProgress = ({ recentPasses, ...progress }, recentSummaries) => {
	const bestSummary = recentSummaries
		.filter(isRankedAttempt)
		.filter(({ level }) => level === progress.level)
		.filter(({ scenario }) => scenario.maneuverId === progress.maneuverId)
		.reduceRight(
			(best, summary) => (isBetterAttempt(summary, best) ? summary : best),
			migrateSummary(progress.bestSummary),
		);
	const recentResults = recentPasses.map((passed) => ({ sequence: null, passed, seed: null }));
	return { ...progress, bestSummary, bestAttemptId: bestSummary.id, recentResults };
};

export const migrateAttemptIndex = (index) => {
	const recentSummaries = index.recentSummaries.map(migrateSummary);
	const levelProgress = mapValues(index.levelProgress, (levels) =>
		mapValues(levels, (progress) => migrateLevelProgress(progress, recentSummaries)),
	);
	return { ...index, recentSummaries, levelProgress };
};
