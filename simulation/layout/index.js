import { getManeuver, getSiteType } from "../maneuvers";
import { DEFAULT_SEAT } from "../scenario";
import { createVehicle } from "../vehicle";
import { mirrorLayout } from "./mirrorLayout";
import { buildParkingLot } from "./parkingLot";
import { buildStreet } from "./street";

const SITE_BUILDERS = { street: buildStreet, lot: buildParkingLot };

/** Returns the geometry of `scenario` for the CarModel `car`, as JSON-serializable data. */
export const buildScenarioLayout = (scenario, car, seat = DEFAULT_SEAT) => {
	const { id, family, side, moves, entry } = getManeuver(scenario.maneuverId);
	const maneuver = { id, family, side, moves, entry };
	const vehicle = createVehicle(car);
	const siteType = getSiteType(maneuver);
	const rightSideLayout = {
		scenario,
		maneuver,
		seat,
		vehicle,
		siteType,
		roadSign: 1,
		...SITE_BUILDERS[siteType](scenario, maneuver, vehicle),
	};
	return side === "left" ? mirrorLayout(rightSideLayout) : rightSideLayout;
};
