import * as fc from "fast-check";
import { DEFAULT_CAR } from "../../../catalog/cars";
import {
	assessSpot,
	CUSTOM_SPOT_ENDS,
	CUSTOM_SPOT_LIMITS,
	DEFAULT_SEAT,
} from "../../../simulation";
import { BAY_SIDE_RECORDS } from "../../../simulation/layout/parkingLot";
import { runTask } from "../../../simulation/search";

export const getAssessment = (maneuverId, customSpot, car = DEFAULT_CAR, seat = DEFAULT_SEAT) =>
	runTask(assessSpot({ maneuverId, customSpot }, car, seat));

export const GARAGE_BAY = {
	widthMm: 2300,
	depthMm: 5000,
	aisleMm: 5500,
	leftSide: "pillar",
	leftPillarMm: 800,
	rightSide: "wall",
	isGarage: true,
};

const createRangeArbitrary = (range) => fc.noBias(fc.integer(range));

/** Most values are near the smallest that fit. */
const createLengthArbitrary = (field, min, max) =>
	fc.oneof(createRangeArbitrary(CUSTOM_SPOT_LIMITS[field]), {
		arbitrary: createRangeArbitrary({ min, max }),
		weight: 3,
	});

const sideArbitrary = fc.constantFrom(...Object.keys(BAY_SIDE_RECORDS));
const endArbitrary = fc.constantFrom(...CUSTOM_SPOT_ENDS);

/** It has the fields of both a gap and a bay, so it suits every maneuver. */
export const customSpotArbitrary = fc.noBias(
	fc.record({
		lengthMm: createLengthArbitrary("lengthMm", 3500, 7500),
		frontEnd: endArbitrary,
		rearEnd: endArbitrary,
		widthMm: createLengthArbitrary("widthMm", 1900, 2900),
		depthMm: createLengthArbitrary("depthMm", 4500, 6500),
		aisleMm: createLengthArbitrary("aisleMm", 2800, 7000),
		leftSide: sideArbitrary,
		rightSide: sideArbitrary,
		leftPillarMm: createRangeArbitrary({ min: 0, max: 2600 }),
		rightPillarMm: createRangeArbitrary({ min: 0, max: 2600 }),
		isGarage: fc.boolean(),
	}),
);
