import * as v from "valibot";
import { BODY_STYLES } from "../../../simulation/body";
import { BAY_SIDE_RECORDS } from "../../../simulation/layout/parkingLot";
import { MANEUVERS } from "../../../simulation/maneuvers";
import { ROAD_TESTS, TEST_CENTER_LIMITS } from "../../../simulation/roadTests";
import {
	AIDS,
	CUSTOM_SPOT_ENDS,
	CUSTOM_SPOT_LIMITS,
	LEVELS,
	SEAT_STEPS,
	SETTINGS,
	SITUATIONS,
	SPOT_SIZES,
	WHEEL_SIDES,
} from "../../../simulation/scenario";

export const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const Timestamp = v.pipe(v.string(), v.isoTimestamp());
export const Level = v.picklist(LEVELS);
export const ManeuverId = v.picklist(MANEUVERS.map(({ id }) => id));
export const RoadTestId = v.picklist(ROAD_TESTS.map(({ id }) => id));

const Uint32 = v.pipe(Count, v.maxValue(2 ** 32 - 1));

const createRangeSchema = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

/** The ranges are wider than My Car's; they exclude only sizes that no car has. */
export const Car = v.pipe(
	v.object({
		id: v.string(),
		make: v.string(),
		model: v.string(),
		yearFrom: v.nullable(Count),
		yearTo: v.nullish(Count),
		lengthMm: createRangeSchema({ min: 2000, max: 8000 }),
		widthMm: createRangeSchema({ min: 1000, max: 3000 }),
		wheelbaseMm: createRangeSchema({ min: 1000, max: 6000 }),
		hasCamera: v.boolean(),
		isCustom: v.boolean(),
		bodyType: v.optional(v.string()),
		bodyStyle: v.optional(v.picklist(BODY_STYLES)),
	}),
	v.check(({ wheelbaseMm, lengthMm }) => wheelbaseMm < lengthMm),
);

export const Seat = v.object({
	wheelSide: v.picklist(WHEEL_SIDES),
	heightStep: v.picklist(SEAT_STEPS),
	positionStep: v.picklist(SEAT_STEPS),
	isCurbMirrorTilted: v.boolean(),
});

const SpotLength = createRangeSchema(CUSTOM_SPOT_LIMITS.lengthMm);
const SpotEnd = v.optional(v.picklist(CUSTOM_SPOT_ENDS));
const BayWidth = createRangeSchema(CUSTOM_SPOT_LIMITS.widthMm);
const AisleWidth = createRangeSchema(CUSTOM_SPOT_LIMITS.aisleMm);
const BaySide = v.optional(v.picklist(Object.keys(BAY_SIDE_RECORDS)));
const PillarSetback = v.optional(createRangeSchema(CUSTOM_SPOT_LIMITS.leftPillarMm));

export const CustomSpot = v.union([
	v.object({
		id: v.string(),
		name: v.string(),
		lengthMm: SpotLength,
		frontEnd: SpotEnd,
		rearEnd: SpotEnd,
	}),
	v.object({
		id: v.string(),
		name: v.string(),
		widthMm: BayWidth,
		aisleMm: AisleWidth,
		depthMm: v.optional(createRangeSchema(CUSTOM_SPOT_LIMITS.depthMm)),
		leftSide: BaySide,
		rightSide: BaySide,
		leftPillarMm: PillarSetback,
		rightPillarMm: PillarSetback,
		isGarage: v.optional(v.boolean()),
	}),
]);

export const TestCenter = v.object({
	lengthMm: createRangeSchema(TEST_CENTER_LIMITS.lengthMm),
	widthMm: createRangeSchema(TEST_CENTER_LIMITS.widthMm),
	curbDistanceMm: createRangeSchema(TEST_CENTER_LIMITS.curbDistanceMm),
	movementCount: v.nullable(createRangeSchema(TEST_CENTER_LIMITS.movementCount)),
	timeLimitS: v.nullable(createRangeSchema(TEST_CENTER_LIMITS.timeLimitS)),
});

export const Scenario = v.object({
	maneuverId: ManeuverId,
	spotSize: v.picklist(SPOT_SIZES),
	obstacle: v.picklist(SITUATIONS),
	setting: v.picklist(SETTINGS),
	night: v.boolean(),
	rain: v.boolean(),
	aid: v.picklist(AIDS),
	customSpot: v.nullish(CustomSpot),
	roadTestId: v.optional(RoadTestId),
	testCenter: v.optional(TestCenter),
	seed: v.optional(Uint32),
});
