import { Group, Matrix4 } from "three";
import {
	createCullerGroup,
	createMesh,
	createMeshCuller,
	createSection,
	createSurface,
	DRIVING_TOLERANCE,
	getRectangleOutline,
	MeshBuilder,
} from "../geometry";
import { getLayerMask, RENDER_LAYERS } from "../renderLayers";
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

const CLUSTER_FINENESS = 10;

const cameraMatrix = new Matrix4();

const addFrontWheels = (body, parts) => {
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
			(builder) =>
				builder.withTransform({ ySign }, () => addWheel(builder, body.wheelRadiusM, "near")),
		);
	}
};

/** From the seat, the interior hides whatever is behind this rectangle below the windows. */
const getBeltlineCorners = ({ deckX, cowlX, cabinHalfWidthM, beltZ }) =>
	getRectangleOutline(deckX, -cabinHalfWidthM, cowlX, cabinHalfWidthM).map(([x, y]) => ({
		x,
		y,
		z: beltZ,
	}));

const buildSolidSection = (addShapes) => {
	const builder = new MeshBuilder();
	addShapes(builder);
	return createSection(builder, { isSolid: true, fineness: CLUSTER_FINENESS });
};

/**
 * Returns the learner's car in the car frame, as the meshes `exterior`, `frontWheels` and
 * `interior`. The mirror glass is drawn by the passes. `view` is from `getDriverView`. `setCamera`
 * precedes each pass. The owner of `materials` disposes of them.
 */
export function* createOwnCar({ view, scenario, materials }) {
	const { body } = view;
	const group = new Group();
	const cullers = [];

	const addMesh = (material, sections, layerNames, cullerOptions) => {
		const culler = createMeshCuller(createMesh("ownCar", undefined, material), cullerOptions);
		culler.mesh.layers.mask = getLayerMask(...layerNames);
		culler.setSections(sections);
		cullers.push(culler);
		group.add(culler.mesh);
		return culler.mesh;
	};

	const controls = createMovingParts();
	const cabinSection = buildSolidSection((builder) => {
		addSteeringWheel(builder, view, controls);
		addInstruments(builder, view, controls);
		addInteriorMirrorHousing(builder, view);
		addSeats(builder, view);
		addDashboard(builder, view);
		addCabinShell(builder, body);
		builder.withSymmetry(() => addDoors(builder, view));
	});
	addWipers(view, controls, scenario.rain);
	const interior = addMesh(
		materials.createSolidMaterial({ isInterior: true, partMatrices: controls.matrices }),
		[...controls.sections, cabinSection],
		["cabin", "rearCabin"],
		{ isOccluder: true },
	);
	yield;

	const wheels = createMovingParts();
	addFrontWheels(body, wheels);
	const wheelMaterial = materials.createSolidMaterial({ partMatrices: wheels.matrices });
	const frontWheels = addMesh(wheelMaterial, wheels.sections, ["ownWheels"]);

	const bodySection = buildSolidSection((builder) => {
		addCar(builder, { body, paintColor: OWN_PAINT_COLOR, detail: "near", isOwnCar: true });
		addDoorMirrorHousings(builder, view, createSurface(OWN_PAINT_COLOR, { gloss: 0.6 }));
	});
	const exterior = addMesh(materials.exterior, [bodySection], ["ownExterior", "cabin"]);

	const cullMeshes = createCullerGroup(cullers, ({ layers, parent }) => {
		if (layers.isEnabled(RENDER_LAYERS.cabin)) return { polygons: [getBeltlineCorners(body)] };
		// The other cameras in the car frame never move in it.
		return parent ? { eyeRangeRatio: 0 } : DRIVING_TOLERANCE;
	});

	/** The parent of a camera that has one is the car frame. */
	const getCarFrameMatrix = ({ parent, matrix }) =>
		parent ? matrix : cameraMatrix.copy(group.matrixWorld).invert().multiply(matrix);

	return {
		group,
		exterior,
		frontWheels,
		interior,
		setCamera: (camera) => cullMeshes(camera, getCarFrameMatrix(camera)),
		update: (state) => {
			controls.update(state);
			wheels.update(state);
		},
		dispose: () => cullers.forEach((culler) => culler.dispose()),
	};
}
