import { getManeuver, getSiteType } from "../maneuvers";
import { DEFAULT_SEAT } from "../scenario";
import { createVehicle } from "../vehicle";
import { mirrorLayout } from "./mirrorLayout";
import { buildParkingLot } from "./parkingLot";
import { buildStreet } from "./street";

const SITE_BUILDERS = { street: buildStreet, lot: buildParkingLot };

export const buildScenarioLayoutForVehicle = (scenario, vehicle, seat) => {
	const { id, family, side, moves, entry } = getManeuver(scenario.maneuverId);
	const maneuver = { id, family, side, moves, entry };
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

/** Returns the geometry of `scenario` for the CarModel `car`, as JSON-serializable data. */
export const buildScenarioLayout = (scenario, car, seat = DEFAULT_SEAT) =>
	buildScenarioLayoutForVehicle(scenario, createVehicle(car), seat);
