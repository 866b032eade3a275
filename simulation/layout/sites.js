import { SITUATION_RECORDS } from "../situations";
import { buildBayExitLot } from "./bayExit";
import { buildParkingLot } from "./parkingLot";
import { buildStreet } from "./street";
import { TYPICAL_VARIATION } from "./variation";

const SITE_BUILDERS = { street: buildStreet, lot: buildParkingLot };

const getSiteBuilder = ({ siteType, parkingEntry }) =>
	parkingEntry ? buildBayExitLot : SITE_BUILDERS[siteType];

/**
 * `options` has the `maneuver`, the `vehicle` and the `size`, and may have a `situation`, a `variation`,
 * a `customSpot` and `isGarage`.
 * @returns {import(".").Site} With the spot on the right.
 */
export const buildSite = (options) =>
	getSiteBuilder(options.maneuver)({
		situation: SITUATION_RECORDS.none,
		variation: TYPICAL_VARIATION,
		...options,
	});
