import { addEndWindows, addGreenhouse } from "./greenhouseMesh";
import { addLowerBody, createWallGrid } from "./lowerBodyMesh";
import { addFixedMirror, addMirrorArm } from "./mirrorHousing";
import { createCarSurfaces } from "./surfaces";
import { addEndTrim, addSideTrim } from "./trimMesh";
import { addWheel, addWheelArch, TIRE_WIDTH_M } from "./wheelMesh";

const CLADDED_STYLES = ["suv", "pickup"];

const addNearDetails = (builder, options, surfaces) => {
	const { body, isOwnCar } = options;
	const isCladded = CLADDED_STYLES.includes(body.bodyStyle);
	for (const axleX of [0, body.wheelbaseM]) {
		addWheelArch(builder, body, axleX, isCladded ? 0.05 : 0.02);
	}
	addSideTrim(builder, options, surfaces);
	addMirrorArm(builder, body);
	if (!isOwnCar) addFixedMirror(builder, body, surfaces.paint);
};

/**
 * Adds a car to `builder` in the car frame. `options` is { body, paintColor, detail ("near" or
 * "far"), isPanelVan?, areLampsOn?, isOwnCar? }. With `isOwnCar` the lamps follow the controls, and
 * the caller adds the steered wheels and the aimed mirrors.
 */
export const addCar = (builder, options) => {
	const { body, detail, isOwnCar } = options;
	const wallGrid = createWallGrid(body, detail);

	builder.withSymmetry((ySign) => {
		const surfaces = createCarSurfaces(options, ySign);
		addLowerBody(builder, options, wallGrid, surfaces);
		addGreenhouse(builder, options, surfaces);
		for (const x of isOwnCar ? [0] : [0, body.wheelbaseM]) {
			builder.withTransform({ x, y: body.wheelY - TIRE_WIDTH_M / 2, z: body.wheelRadiusM }, () =>
				addWheel(builder, body.wheelRadiusM, detail),
			);
		}
		if (detail === "near") addNearDetails(builder, options, surfaces);
	});
	addEndWindows(builder, options);
	if (detail === "near") addEndTrim(builder, body);
};
