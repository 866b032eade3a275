import * as v from "valibot";
import { Count, Level, Scenario, Timestamp } from "./fields";

const AttemptSummary = v.object({
	id: v.string(),
	sequence: Count,
	startedAt: Timestamp,
	scenario: Scenario,
	level: Level,
	carId: v.string(),
	durationS: v.number(),
	finalAngleDeg: v.number(),
	curbDistanceCm: v.nullish(v.number(), null),
	centerOffsetCm: v.nullish(v.number(), null),
	moves: Count,
	idealMoves: Count,
	collided: v.boolean(),
	passed: v.boolean(),
	isPractice: v.optional(v.boolean(), false),
});

const LevelProgress = v.object({
	maneuverId: v.string(),
	level: Level,
	passedAt: v.nullable(Timestamp),
	bestAttemptId: v.string(),
	bestSummary: AttemptSummary,
	attemptCount: Count,
	recentPasses: v.array(v.boolean()),
});

const AttemptIndex = v.object({
	nextSequence: Count,
	totals: v.object({ attemptCount: Count, passedCount: Count }),
	recentSummaries: v.array(AttemptSummary),
	levelProgress: v.record(v.string(), v.record(Level, LevelProgress)),
});

const Attempt = v.looseObject({
	...AttemptSummary.entries,
	turnTimings: v.array(v.looseObject({ stepIndex: Count })),
	path: v.array(
		v.looseObject({ t: v.number(), x: v.number(), y: v.number(), headingDeg: v.number() }),
	),
});

export const ATTEMPT_FORMATS = {
	attempts: { schema: AttemptIndex, migrations: {} },
	attempt: { schema: Attempt, migrations: {} },
	attemptPage: { schema: v.object({ summaries: v.array(AttemptSummary) }), migrations: {} },
};

/** Returns the fields of `attempt` that the history and the progress need. */
export const summarizeAttempt = (attempt) => v.parse(AttemptSummary, attempt);
