import { getManeuver } from "../../../simulation/maneuvers";
import { getDriverView } from "../../../simulation/body";
import { DEFAULT_SEAT } from "../../../simulation/scenario";
import { createVehicle } from "../../../simulation/vehicle";

/** One ordinary car of each style, then the smallest, the widest for its length and the largest. */
export const SAMPLE_VEHICLES = [
	["hatchback", 4280, 1790, 2630],
	["sedan", 4800, 1840, 2850],
	["suv", 4600, 1860, 2700],
	["van", 5900, 2050, 3660],
	["pickup", 5400, 1900, 3200],
	["hatchback", 2500, 1450, 1810],
	["sedan", 3000, 2200, 1800],
	["pickup", 6900, 2200, 4400],
].map(([bodyStyle, lengthMm, widthMm, wheelbaseMm]) =>
	createVehicle({ bodyStyle, lengthMm, widthMm, wheelbaseMm }),
);

export const EXTREME_SEATS = ["left", "right"].flatMap((wheelSide) =>
	[-2, 2].flatMap((heightStep) =>
		[-2, 2].map((positionStep) => ({ wheelSide, heightStep, positionStep })),
	),
);

export const createSampleView = (vehicle = SAMPLE_VEHICLES[0], seat = {}) =>
	getDriverView(vehicle, { ...DEFAULT_SEAT, ...seat }, getManeuver("parallel-right-three"));
