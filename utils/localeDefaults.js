import { DEFAULT_LANGUAGE, LANGUAGES } from "../locales";

/** ISO 3166 codes of the regions whose cars have the steering wheel on the right. */
const RIGHT_HAND_DRIVE_REGIONS = (
	"AG AI AU BB BD BM BN BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI KN " +
	"KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK SB SC SG SH SR SZ TH TL TO TT TV " +
	"TZ UG VC WS ZA ZM ZW"
).split(" ");

/** The last four drive on the left in cars that mostly have the steering wheel on the left. */
const LEFT_HAND_TRAFFIC_REGIONS = [...RIGHT_HAND_DRIVE_REGIONS, "BS", "TC", "VG", "VI"];

export const getDefaultLanguage = ({ languageCodes }) =>
	languageCodes.find((code) => code in LANGUAGES) ?? DEFAULT_LANGUAGE;

/** The "uk" system is metric here: British cars and bays are specified in meters. */
export const getDefaultUnits = ({ measurementSystem }) =>
	measurementSystem === "us" ? "imperial" : "metric";

export const getDefaultWheelSide = ({ regionCode }) =>
	RIGHT_HAND_DRIVE_REGIONS.includes(regionCode) ? "right" : "left";

export const getTrafficSide = ({ regionCode }) =>
	LEFT_HAND_TRAFFIC_REGIONS.includes(regionCode) ? "left" : "right";
