import { Matrix4 } from "three";
import { getVehicleBox } from "../../simulation/vehicle";
import { lacksSeatDetailLayer } from "../renderLayers";
import {
	addContactShadow,
	addHeadlightBeams,
	addRearLight,
	addVehicleSunShadow,
	getVehicleShadowOffset,
} from "./groundLight";

/** Adds the lamp light of the own car and its shadows, which the driver cannot see. */
export const createOwnCarLight = (scenery, { addLight }, vehicle, { ownCarAxis }) => {
	const halfLengthM = vehicle.lengthM / 2;
	const box = { ...vehicle, x: 0, y: 0, headingRad: 0 };
	const sunOffset = getVehicleShadowOffset(scenery);
	const carMatrix = new Matrix4();
	const sunShadowMatrix = new Matrix4();
	const addShadow = (matrix, addShape) =>
		addLight(
			matrix,
			(carScenery) => addShape(carScenery, box, { x: 0, y: 0 }),
			lacksSeatDetailLayer,
		);
	addShadow(carMatrix, addContactShadow);
	addShadow(sunShadowMatrix, addVehicleSunShadow);
	addLight(carMatrix, (carScenery) => addHeadlightBeams(carScenery, halfLengthM));
	addLight(carMatrix, (carScenery) => addRearLight(carScenery, -halfLengthM));

	const moveTo = (pose) => {
		const { x, y, headingRad } = getVehicleBox(vehicle, pose, box);
		carMatrix.makeRotationZ(headingRad).setPosition(x, y, 0);
		sunShadowMatrix.copy(carMatrix).setPosition(x + sunOffset.x, y + sunOffset.y, 0);
		ownCarAxis.set(x, y, halfLengthM * Math.cos(headingRad), halfLengthM * Math.sin(headingRad));
	};
	return { moveTo };
};
