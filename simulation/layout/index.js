import { getManeuver } from "../maneuvers";
import { DEFAULT_SEAT } from "../scenario";
import { createVehicle } from "../vehicle";
import { mirrorLayout } from "./mirrorLayout";
import { buildParkingLot } from "./parkingLot";
import { buildStreet } from "./street";

const SITE_BUILDERS = { street: buildStreet, lot: buildParkingLot };

export const buildScenarioLayoutForVehicle = (scenario, vehicle, seat) => {
	const { steps, ...maneuver } = getManeuver(scenario.maneuverId);
	const { side, siteType } = maneuver;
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
