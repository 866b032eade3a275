import { SITUATION_RECORDS } from "./situations";
import { SPOT_SIZE_RECORDS } from "./spotSizes";

export const LEVELS = ["guided", "cues", "test"];
export const SPOT_SIZES = Object.keys(SPOT_SIZE_RECORDS);
export const SITUATIONS = Object.keys(SITUATION_RECORDS);
export const SETTINGS = ["downtown", "residential", "seaside"];
/** Each aid includes the ones before it. */
export const AIDS = ["none", "beeps", "camera", "guidelines", "view360"];

export const DEFAULT_SCENARIO = {
	maneuverId: "parallel-right-three",
	spotSize: "roomy",
	obstacle: "none",
	setting: "residential",
	night: false,
	rain: false,
	aid: "none",
};

export const WHEEL_SIDES = ["left", "right"];

/** The values of `heightStep` (positive is taller) and `positionStep` (positive is forward). */
export const SEAT_STEPS = [-2, -1, 0, 1, 2];

export const DEFAULT_SEAT = {
	wheelSide: "left",
	heightStep: 0,
	positionStep: 0,
	isCurbMirrorTilted: true,
};

/** The accepted range of each field of `scenario.customSpot`. */
export const CUSTOM_SPOT_LIMITS = {
	lengthMm: { min: 2500, max: 25000 },
	widthMm: { min: 1500, max: 5000 },
	aisleMm: { min: 2000, max: 15000 },
};

export const hasAid = (scenario, aid) => AIDS.indexOf(scenario.aid) >= AIDS.indexOf(aid);
