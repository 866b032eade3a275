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
export const createOwnCarLight = (scenery, vehicle, { ownCarAxis }) => {
	const halfLengthM = vehicle.lengthM / 2;
	const box = { ...vehicle, x: 0, y: 0, headingRad: 0 };
	const sunOffset = getVehicleShadowOffset(scenery);
	const carMatrix = new Matrix4();
	const sunShadowMatrix = new Matrix4();
	scenery.withMovingLight(carMatrix, () => {
		addContactShadow(scenery, box);
		addHeadlightBeams(scenery, halfLengthM);
		addRearLight(scenery, -halfLengthM);
	});
	scenery.withMovingLight(sunShadowMatrix, () => addVehicleSunShadow(scenery, box, { x: 0, y: 0 }));

	return (pose) => {
		const { x, y, headingRad } = getVehicleBox(vehicle, pose, box);
		carMatrix.makeRotationZ(headingRad).setPosition(x, y, 0);
		sunShadowMatrix.copy(carMatrix).setPosition(x + sunOffset.x, y + sunOffset.y, 0);
		ownCarAxis.set(x, y, halfLengthM * Math.cos(headingRad), halfLengthM * Math.sin(headingRad));
	};
};
