import * as v from "valibot";
import { LANGUAGES } from "../../locales";
import { BODY_STYLES } from "../../simulation/body";
import {
	AIDS,
	LEVELS,
	SEAT_STEPS,
	SETTINGS,
	SITUATIONS,
	SPOT_SIZES,
	WHEEL_SIDES,
} from "../../simulation/scenario";
import { APPEARANCES } from "../../theme/palettes";
import { UNIT_SYSTEMS } from "../../utils/units";

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const LengthMm = v.pipe(v.number(), v.minValue(1));
const Timestamp = v.pipe(v.string(), v.isoTimestamp());
const Level = v.picklist(LEVELS);

const Car = v.object({
	id: v.string(),
	make: v.string(),
	model: v.string(),
	yearFrom: v.nullable(Count),
	yearTo: v.nullish(Count),
	lengthMm: LengthMm,
	widthMm: LengthMm,
	wheelbaseMm: LengthMm,
	hasCamera: v.boolean(),
	isCustom: v.boolean(),
	bodyType: v.optional(v.string()),
	bodyStyle: v.optional(v.picklist(BODY_STYLES)),
});

const Seat = v.object({
	wheelSide: v.picklist(WHEEL_SIDES),
	heightStep: v.picklist(SEAT_STEPS),
	positionStep: v.picklist(SEAT_STEPS),
	isCurbMirrorTilted: v.boolean(),
});

const CustomSpot = v.union([
	v.object({ id: v.string(), name: v.string(), lengthMm: LengthMm }),
	v.object({ id: v.string(), name: v.string(), widthMm: LengthMm, aisleMm: LengthMm }),
]);

const Scenario = v.object({
	maneuverId: v.string(),
	spotSize: v.picklist(SPOT_SIZES),
	obstacle: v.picklist(SITUATIONS),
	setting: v.picklist(SETTINGS),
	night: v.boolean(),
	rain: v.boolean(),
	aid: v.picklist(AIDS),
	customSpot: v.nullish(CustomSpot),
});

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

const CuePhoto = v.object({
	id: v.string(),
	maneuverId: v.string(),
	spotSize: v.picklist(SPOT_SIZES),
	stepIndex: Count,
	textKey: v.string(),
	cueHash: v.string(),
	fileUri: v.string(),
	label: v.string(),
	createdAt: Timestamp,
});

/** The schema of each record type at the current format version. */
export const RECORD_SCHEMAS = {
	// An absent field takes its initial value, so a new setting needs no migration.
	profile: v.partial(
		v.object({
			activeCarId: v.string(),
			cars: v.array(Car),
			seat: v.partial(Seat),
			language: v.nullable(v.picklist(Object.keys(LANGUAGES))),
			units: v.nullable(v.picklist(UNIT_SYSTEMS)),
			appearance: v.picklist(APPEARANCES),
			voiceOn: v.boolean(),
			voiceCommandsOn: v.boolean(),
			disclaimerAccepted: v.boolean(),
			controlsHelpSeen: v.boolean(),
			successfulParks: Count,
			ratingAsked: v.boolean(),
			lastLesson: v.nullable(v.object({ scenario: Scenario, level: Level })),
			scenarioChoices: v.partial(Scenario),
			customSpots: v.array(CustomSpot),
		}),
	),
	attempts: v.object({
		nextSequence: Count,
		totals: v.object({ attemptCount: Count, passedCount: Count }),
		recentSummaries: v.array(AttemptSummary),
		levelProgress: v.record(v.string(), v.record(Level, LevelProgress)),
	}),
	cuePhotos: v.object({ photos: v.array(CuePhoto) }),
	attempt: v.looseObject({
		...AttemptSummary.entries,
		turnTimings: v.array(v.looseObject({ stepIndex: Count })),
		path: v.array(
			v.looseObject({ t: v.number(), x: v.number(), y: v.number(), headingDeg: v.number() }),
		),
	}),
	attemptPage: v.object({ summaries: v.array(AttemptSummary) }),
};

/** Returns the fields of `attempt` that the history and the progress need. */
export const summarizeAttempt = (attempt) => v.parse(AttemptSummary, attempt);
