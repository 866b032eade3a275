import * as v from "valibot";
import { CRITERIA } from "../../../simulation/rules/criteria";
import { SAFETY_CHECKS } from "../../../simulation/safety/checkRecords";
import { ACTOR_SIZES } from "../../../simulation/traffic/bodies";
import { migrateAttempt, migrateAttemptIndex, migrateAttemptPage } from "./attemptsVersion1";
import { Car, Count, Level, ManeuverId, RoadTestId, Scenario, Seat, Timestamp } from "./fields";
import { Layout, Plan, Pose } from "./lessonFields";

const Check = v.object({
	id: v.picklist(Object.keys(CRITERIA)),
	value: v.nullable(v.number()),
	limit: v.looseObject(v.entriesFromList(["min", "max", "ideal"], v.optional(v.number()))),
	passed: v.boolean(),
});

/** Null for a version 1 attempt. */
const DiagnosisSummary = v.nullish(
	v.object({ cause: v.string(), stepIndex: v.nullable(Count) }),
	null,
);

const AttemptSummary = v.object({
	id: v.string(),
	sequence: Count,
	startedAt: Timestamp,
	scenario: Scenario,
	level: Level,
	carId: v.string(),
	car: v.object({ make: v.string(), model: v.string(), isCustom: v.boolean() }),
	durationS: v.number(),
	finalAngleDeg: v.number(),
	curbDistanceCm: v.nullish(v.number(), null),
	moves: Count,
	checks: v.array(Check),
	collided: v.boolean(),
	passed: v.boolean(),
	isPractice: v.optional(v.boolean(), false),
	diagnosis: DiagnosisSummary,
});

const RecentResults = v.array(
	v.object({
		sequence: v.nullable(Count),
		passed: v.boolean(),
		seed: v.nullable(v.number()),
		diagnosis: DiagnosisSummary,
	}),
);

const Progress = v.object({
	passedAt: v.nullable(Timestamp),
	bestAttemptId: v.string(),
	bestSummary: AttemptSummary,
	attemptCount: Count,
	recentResults: RecentResults,
});

const LevelProgress = v.object({ maneuverId: ManeuverId, level: Level, ...Progress.entries });

const AttemptIndex = v.object({
	nextSequence: Count,
	totals: v.object({ attemptCount: Count, passedCount: Count }),
	recentSummaries: v.array(AttemptSummary),
	levelProgress: v.record(ManeuverId, v.record(Level, LevelProgress)),
	roadTestProgress: v.optional(v.record(RoadTestId, Progress), {}),
});

const Path = v.pipe(
	v.array(v.object({ t: v.number(), x: v.number(), y: v.number(), headingDeg: v.number() })),
	v.nonEmpty(),
);

const AttemptEvent = v.looseObject({ eventType: v.string(), timeS: v.number(), pathIndex: Count });

const Contact = v.looseObject({
	...AttemptEvent.entries,
	target: v.string(),
	carPart: v.string(),
	isCollision: v.boolean(),
	x: v.number(),
	y: v.number(),
});

const SafetyCheck = v.looseObject({
	id: v.picklist(Object.keys(SAFETY_CHECKS)),
	isMade: v.boolean(),
	timeS: v.number(),
	pathIndex: Count,
});

/** A summary leaves out the occurrences, which only the score sheet reads. */
const CheckWithOccurrences = v.object({
	...Check.entries,
	occurrences: v.optional(
		v.array(
			v.object({
				pathIndex: Count,
				safetyCheckId: v.optional(SafetyCheck.entries.id),
				contact: v.optional(Contact),
			}),
		),
	),
});

const hasValidIndexes = ({
	checks,
	plan,
	path,
	turnTimings,
	events,
	contacts,
	safetyChecks,
	diagnosis,
	resumePoint,
}) =>
	[...turnTimings, diagnosis, resumePoint].every(
		(entry) => (entry?.stepIndex ?? -1) < plan.steps.length,
	) &&
	[
		...turnTimings,
		...events,
		...contacts,
		...safetyChecks,
		...checks.flatMap(({ occurrences = [] }) => occurrences),
	].every(({ pathIndex }) => (pathIndex ?? -1) < path.length);

const Attempt = v.pipe(
	v.looseObject({
		...AttemptSummary.entries,
		checks: v.array(CheckWithOccurrences),
		car: Car,
		seat: Seat,
		layout: Layout,
		plan: Plan,
		path: Path,
		events: v.array(AttemptEvent),
		contacts: v.array(Contact),
		safetyChecks: v.array(SafetyCheck),
		roadUserTracks: v.array(
			v.object({ actorType: v.picklist(Object.keys(ACTOR_SIZES)), path: Path }),
		),
		turnTimings: v.array(
			v.looseObject({
				stepIndex: Count,
				deltaM: v.nullable(v.number()),
				pathIndex: v.nullable(Count),
				cuePose: v.optional(Pose),
			}),
		),
		diagnosis: v.looseObject({
			cause: v.string(),
			stepIndex: v.nullable(Count),
			amount: v.nullable(v.number()),
			outcome: v.nullable(v.string()),
		}),
		fixPose: v.nullish(Pose, null),
		resumePoint: v.nullable(v.looseObject({ stepIndex: Count })),
	}),
	v.check(hasValidIndexes, "A stepIndex or pathIndex is beyond the end of plan.steps or path"),
);

const AttemptPage = v.object({ summaries: v.array(AttemptSummary) });

export const ATTEMPT_FORMATS = {
	attempts: { schema: AttemptIndex, migrations: { 1: migrateAttemptIndex } },
	attempt: { schema: Attempt, migrations: { 1: migrateAttempt } },
	attemptPage: { schema: AttemptPage, migrations: { 1: migrateAttemptPage } },
};

/** Returns the fields of `attempt` that the history and the progress need. */
export const summarizeAttempt = (attempt) =>
	v.parse(AttemptSummary, attempt.hasEarlierRoutine ? { ...attempt, diagnosis: null } : attempt);
