import * as v from "valibot";
import { LANGUAGES } from "../../../locales";
import { APPEARANCES } from "../../../theme/palettes";
import { UNIT_SYSTEMS } from "../../../utils/units";
import { Car, Count, CustomSpot, Level, Scenario, Seat } from "./fields";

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
		lastLesson: v.nullable(v.object({ scenario: Scenario, level: Level })),
		scenarioChoices: v.partial(Scenario),
		customSpots: v.array(CustomSpot),
		inCarChoices: v.partial(v.pick(Scenario, ["maneuverId", "spotSize"])),
	}),
);

export const PROFILE_FORMATS = { profile: { schema: Profile, migrations: {} } };
