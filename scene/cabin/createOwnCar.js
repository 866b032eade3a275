import { Group } from "three";
import { createMesh, createSurface, MeshBuilder } from "../geometry";
import { addCar } from "../vehicles";
import { addWheel, TIRE_WIDTH_M } from "../vehicles/wheelMesh";
import { addCabinShell } from "./cabinShell";
import { OWN_PAINT_COLOR } from "./cabinSurfaces";
import { addDashboard } from "./dashboard";
import { addDoors } from "./doors";
import { addInstruments } from "./instruments";
import { createMovingParts } from "./movingParts";
import { addDoorMirrorHousings, addInteriorMirrorHousing } from "./ownMirrors";
import { addSeats } from "./seats";
import { addSteeringWheel } from "./steeringWheel";
import { addWipers } from "./wipers";

const addFrontWheels = (builder, body, parts) => {
	for (const ySign of [1, -1]) {
		// A part turns about its frame's x axis, so the frame is pitched to make that axis vertical.
		const kingpin = {
			x: body.wheelbaseM,
			y: ySign * (body.wheelY - TIRE_WIDTH_M / 2),
			z: body.wheelRadiusM,
			pitchRad: -Math.PI / 2,
		};
		parts.addRotating(
			kingpin,
			(state) => state.steerRad,
			() => builder.withTransform({ ySign }, () => addWheel(builder, body.wheelRadiusM, "near")),
		);
	}
};

/**
 * Returns the learner's car in the car frame, as four meshes that the render passes pick from:
 * `exterior`, `frontWheels`, `interior` (what the interior mirror can show) and `controls` (what is
 * in front of the driver). The mirror glass is drawn by the passes. `view` is from
 * `getDriverView`. The owner of `materials` disposes of them.
 */
export const createOwnCar = ({ view, scenario, materials }) => {
	const { body } = view;
	const partSets = [];

	const createCarMesh = (isInterior, addShapes) => {
		const builder = new MeshBuilder();
		const parts = createMovingParts(builder);
		addShapes(builder, parts);
		const partMatrices = parts.matrices.length > 1 ? parts.matrices : undefined;
		if (partMatrices) partSets.push(parts);
		const material =
			isInterior || partMatrices
				? materials.createSolidMaterial({ isInterior, partMatrices })
				: materials.exterior;
		return createMesh("ownCar", builder.createGeometry(), material);
	};

	const exterior = createCarMesh(false, (builder) => {
		addCar(builder, { body, paintColor: OWN_PAINT_COLOR, detail: "near", isOwnCar: true });
		addDoorMirrorHousings(builder, view, createSurface(OWN_PAINT_COLOR, { gloss: 0.6 }));
	});
	const frontWheels = createCarMesh(false, (builder, parts) =>
		addFrontWheels(builder, body, parts),
	);
	const interior = createCarMesh(true, (builder) => {
		addSeats(builder, view);
		addCabinShell(builder, body);
		builder.withSymmetry(() => addDoors(builder, body));
	});
	const controls = createCarMesh(true, (builder, parts) => {
		addSteeringWheel(builder, view, parts);
		addInstruments(builder, view, parts);
		addDashboard(builder, view);
		addInteriorMirrorHousing(builder, view);
		addWipers(builder, view, parts, scenario.rain);
	});

	const group = new Group().add(exterior, frontWheels, interior, controls);

	return {
		group,
		exterior,
		frontWheels,
		interior,
		controls,
		update: (state) => {
			for (let index = 0; index < partSets.length; index++) partSets[index].update(state);
		},
		dispose: () => group.traverse((object) => object.geometry?.dispose()),
	};
};
