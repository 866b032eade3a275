import * as v from "valibot";
import { BODY_STYLES } from "../../../simulation/body";
import { MANEUVERS } from "../../../simulation/maneuvers";
import {
	AIDS,
	LEVELS,
	SEAT_STEPS,
	SETTINGS,
	SITUATIONS,
	SPOT_SIZES,
	WHEEL_SIDES,
} from "../../../simulation/scenario";

export const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const LengthMm = v.pipe(v.number(), v.minValue(1));
export const Timestamp = v.pipe(v.string(), v.isoTimestamp());
export const Level = v.picklist(LEVELS);
export const ManeuverId = v.picklist(MANEUVERS.map(({ id }) => id));

const Uint32 = v.pipe(Count, v.maxValue(2 ** 32 - 1));

export const Car = v.object({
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

export const Seat = v.object({
	wheelSide: v.picklist(WHEEL_SIDES),
	heightStep: v.picklist(SEAT_STEPS),
	positionStep: v.picklist(SEAT_STEPS),
	isCurbMirrorTilted: v.boolean(),
});

export const CustomSpot = v.union([
	v.object({ id: v.string(), name: v.string(), lengthMm: LengthMm }),
	v.object({ id: v.string(), name: v.string(), widthMm: LengthMm, aisleMm: LengthMm }),
]);

export const Scenario = v.object({
	maneuverId: ManeuverId,
	spotSize: v.picklist(SPOT_SIZES),
	obstacle: v.picklist(SITUATIONS),
	setting: v.picklist(SETTINGS),
	night: v.boolean(),
	rain: v.boolean(),
	aid: v.picklist(AIDS),
	customSpot: v.nullish(CustomSpot),
	seed: v.optional(Uint32),
});
