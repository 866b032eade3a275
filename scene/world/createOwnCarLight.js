import { Matrix4 } from "three";
import { getVehicleBox } from "../../simulation/vehicle";
import {
	addContactShadow,
	addHeadlightBeams,
	addRearLight,
	addVehicleSunShadow,
	getVehicleShadowOffset,
} from "./groundLight";

/** Adds the shadows and the lamp light of the own car. Returns a function that moves them to a pose. */
export const createOwnCarLight = (site, vehicle, { ownCarAxis }) => {
	const halfLengthM = vehicle.lengthM / 2;
	const box = { ...vehicle, x: 0, y: 0, headingRad: 0 };
	const sunOffset = getVehicleShadowOffset(site);
	const carMatrix = new Matrix4();
	const sunShadowMatrix = new Matrix4();
	site.withMovingLight(carMatrix, () => {
		addContactShadow(site, box);
		addHeadlightBeams(site, halfLengthM);
		addRearLight(site, -halfLengthM);
	});
	site.withMovingLight(sunShadowMatrix, () => addVehicleSunShadow(site, box, { x: 0, y: 0 }));

	return (pose) => {
		const { x, y, headingRad } = getVehicleBox(vehicle, pose, box);
		carMatrix.makeRotationZ(headingRad).setPosition(x, y, 0);
		sunShadowMatrix.copy(carMatrix).setPosition(x + sunOffset.x, y + sunOffset.y, 0);
		ownCarAxis.set(x, y, halfLengthM * Math.cos(headingRad), halfLengthM * Math.sin(headingRad));
	};
};
