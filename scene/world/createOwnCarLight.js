import { Matrix4 } from "three";
import { getVehicleBox } from "../../simulation/vehicle";
import { MeshBuilder } from "../geometry";
import {
	addContactShadow,
	addHeadlightBeams,
	addRearLight,
	addVehicleSunShadow,
	getVehicleShadowOffset,
} from "./groundLight";

/**
 * Adds the lamp light of the own car. Returns the builder of its `shadows`, which the driver cannot
 * see, and `moveTo(pose)` for both.
 */
export const createOwnCarLight = (scenery, vehicle, { ownCarAxis }) => {
	const halfLengthM = vehicle.lengthM / 2;
	const box = { ...vehicle, x: 0, y: 0, headingRad: 0 };
	const sunOffset = getVehicleShadowOffset(scenery);
	const carMatrix = new Matrix4();
	const sunShadowMatrix = new Matrix4();
	scenery.withMovingLight(carMatrix, () => {
		addHeadlightBeams(scenery, halfLengthM);
		addRearLight(scenery, -halfLengthM);
	});
	const shadows = new MeshBuilder();
	const addShadow = (matrix, addShape) =>
		shadows.withPart(scenery.lightMatrices.push(matrix) - 1, () =>
			addShape({ ...scenery, groundLight: shadows }, box, { x: 0, y: 0 }),
		);
	addShadow(carMatrix, addContactShadow);
	addShadow(sunShadowMatrix, addVehicleSunShadow);

	const moveTo = (pose) => {
		const { x, y, headingRad } = getVehicleBox(vehicle, pose, box);
		carMatrix.makeRotationZ(headingRad).setPosition(x, y, 0);
		sunShadowMatrix.copy(carMatrix).setPosition(x + sunOffset.x, y + sunOffset.y, 0);
		ownCarAxis.set(x, y, halfLengthM * Math.cos(headingRad), halfLengthM * Math.sin(headingRad));
	};
	return { shadows, moveTo };
};
