import { getManeuver } from "./maneuvers";
import { getSituation, isSizedBySpotSize, SITUATION_RECORDS } from "./situations";
import { SPOT_SIZE_RECORDS } from "./spotSizes";

export const LEVELS = ["guided", "cues", "test"];
export const SPOT_SIZES = Object.keys(SPOT_SIZE_RECORDS);
export const SITUATIONS = Object.keys(SITUATION_RECORDS);
const OUTDOOR_SETTINGS = ["downtown", "residential", "seaside"];
const GARAGE_SETTING = "garage";
export const SETTINGS = [...OUTDOOR_SETTINGS, GARAGE_SETTING];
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

const PILLAR_SETBACK_LIMITS = { min: 0, max: 8500 };

/** The accepted range of each length of `scenario.customSpot`. `depthMm` is the length of a bay. */
export const CUSTOM_SPOT_LIMITS = {
	lengthMm: { min: 2500, max: 25000 },
	widthMm: { min: 1500, max: 5000 },
	aisleMm: { min: 2000, max: 15000 },
	depthMm: { min: 3000, max: 9000 },
	leftPillarMm: PILLAR_SETBACK_LIMITS,
	rightPillarMm: PILLAR_SETBACK_LIMITS,
};

export const isGarageScenario = ({ setting }) => setting === GARAGE_SETTING;

/** Returns the settings in which `scenario` can take place. Only bays are in a garage. */
export const listSettings = ({ maneuverId, customSpot }) => {
	if (getManeuver(maneuverId).siteType !== "lot") return OUTDOOR_SETTINGS;
	if (!customSpot) return SETTINGS;
	return customSpot.isGarage ? [GARAGE_SETTING] : OUTDOOR_SETTINGS;
};

/** Returns the situations that suit `scenario`. A custom spot describes its own surroundings. */
export const listSituations = ({ maneuverId, customSpot }) =>
	SITUATIONS.filter((name) => {
		const { keepsSite, isOffered = () => true } = SITUATION_RECORDS[name];
		return (!customSpot || keepsSite) && isOffered(getManeuver(maneuverId));
	});

export const hasSpotSize = (scenario) => isSizedBySpotSize(getSituation(scenario));

/** Returns `scenario` without the remembered choices that its spot rules out. */
export const resolveScenario = (scenario) => {
	const settings = listSettings(scenario);
	const resolved = {
		...scenario,
		setting:
			[scenario.setting, DEFAULT_SCENARIO.setting].find((name) => settings.includes(name)) ??
			settings[0],
	};
	if (!listSituations(scenario).includes(scenario.obstacle))
		resolved.obstacle = DEFAULT_SCENARIO.obstacle;
	if (!hasSpotSize(resolved)) resolved.spotSize = DEFAULT_SCENARIO.spotSize;
	return isGarageScenario(resolved) ? { ...resolved, night: false, rain: false } : resolved;
};

/** The values of `customSpot.frontEnd` and `rearEnd`; the first is the default. */
export const CUSTOM_SPOT_ENDS = ["car", "post", "none"];

export const hasAid = (scenario, aid) => AIDS.indexOf(scenario.aid) >= AIDS.indexOf(aid);
