import * as v from "valibot";
import { LANGUAGES } from "../../../locales";
import { APPEARANCES } from "../../../theme/palettes";
import { UNIT_SYSTEMS } from "../../../utils/units";
import { Car, Count, CustomSpot, Level, Scenario, Seat, TestCenter } from "./fields";

/** The aid and the seed are resolved each time that the lesson opens. */
const LastLesson = v.object({
	scenario: v.omit(Scenario, ["aid", "seed"]),
	level: Level,
	isDemo: v.optional(v.boolean(), false),
});

/** An absent field takes its initial value, so a new setting needs no migration. */
const Profile = v.partial(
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
		cuePulseHelpSeen: v.boolean(),
		successfulParks: Count,
		ratingAsked: v.boolean(),
		lastLesson: v.nullable(LastLesson),
		scenarioChoices: v.partial(
			v.omit(Scenario, ["customSpot", "roadTestId", "testCenter", "seed"]),
		),
		customSpots: v.array(CustomSpot),
		testCenter: v.nullable(TestCenter),
		inCarChoices: v.partial(
			v.object({
				...v.pick(Scenario, ["maneuverId", "spotSize"]).entries,
				customSpotId: v.string(),
			}),
		),
	}),
);

export const PROFILE_FORMATS = { profile: { schema: Profile, migrations: {} } };
