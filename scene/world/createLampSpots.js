import { Vector3, Vector4 } from "three";
import { getCarBody } from "../../simulation/body";
import { getLampCone, LAMP_RANGE_M, LENS_RADIUS_M } from "../../simulation/body/lampCones";
import {
	getBoxBounds,
	getBoxClearanceM,
	getPointClearanceM,
} from "../../simulation/geometry/boxes";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { createMesh, createSurface, isDecal, MeshBuilder } from "../geometry";
import { LAMP_SPOT_SHADER } from "../materials/lampSpotShader";
import { hasOverheadLayer } from "../renderLayers";

/** A bumper comes close only to the faces that are this near the spot. */
const MAX_SPOT_DISTANCE_M = 0.9;
/** No window or mirror shows the light below this height. */
const MIN_Z = 0.35;
const SURFACE = createSurface(0);

/** Copies the triangles of `source` that a lamp can light from inside `spot`. */
const addLitFaces = (
	builder,
	{ positions, finishWords, indices, indexCount, vertexCount },
	spot,
) => {
	const { minX, maxX, minY, maxY } = getBoxBounds({
		...spot,
		lengthM: spot.lengthM + 2 * MAX_SPOT_DISTANCE_M,
		widthM: spot.widthM + 2 * MAX_SPOT_DISTANCE_M,
	});
	const isLit = new Uint8Array(vertexCount);
	for (let index = 0; index < vertexCount; index++) {
		const x = positions[3 * index];
		const y = positions[3 * index + 1];
		isLit[index] = x > minX && x < maxX && y > minY && y < maxY && positions[3 * index + 2] > MIN_Z;
	}
	const copyIndices = new Int32Array(vertexCount).fill(-1);
	const copyVertex = (index) => {
		const offset = 3 * index;
		if (copyIndices[index] < 0) {
			copyIndices[index] = builder.addVertex(
				positions[offset],
				positions[offset + 1],
				positions[offset + 2],
				0,
				0,
				1,
				SURFACE,
			);
		}
		return copyIndices[index];
	};
	for (let offset = 0; offset < indexCount; offset += 3) {
		const a = indices[offset];
		const b = indices[offset + 1];
		const c = indices[offset + 2];
		// A decal would be lit twice, because the face under it is.
		if ((isLit[a] || isLit[b] || isLit[c]) && !isDecal(finishWords[a]))
			builder.addFace(copyVertex(a), copyVertex(b), copyVertex(c));
	}
};

const addWallFace = (builder, { y, roadSign, heightM }, { minX, maxX }) => {
	const [leftX, rightX] = roadSign > 0 ? [maxX, minX] : [minX, maxX];
	builder.addPolygon(
		[
			[leftX, y, 0],
			[rightX, y, 0],
			[rightX, y, heightM],
			[leftX, y, heightM],
		],
		SURFACE,
	);
};

/**
 * Returns the light of the own headlights, and in R the reversing lights, on whatever is close to a
 * bumper. From the seat the gap itself is hidden, but the spots shrink and brighten with it.
 */
export const createLampSpots = ({ vehicle, spot, curbs, bounds }, materials) => {
	const body = getCarBody(vehicle);
	const [front, rear] = [1, -1].map((direction) => ({
		...getLampCone(body, direction),
		direction,
		isLit: false,
	}));
	const walls = curbs.filter(({ obstacleType }) => obstacleType === "wall");
	const lamp = new Vector4();
	const cone = new Vector3(LENS_RADIUS_M, 0, LAMP_RANGE_M);
	const uniforms = { lamp: { value: lamp }, cone: { value: cone } };
	const mesh = createMesh(
		"lampSpots",
		undefined,
		materials.createMaterial({ ...LAMP_SPOT_SHADER, uniforms }),
	);
	const localPoint = { x: 0, y: 0, z: 0 };
	const worldPoint = { x: 0, y: 0, z: 0 };
	let obstacles = [];

	const isInRange = (box) => getPointClearanceM(box, worldPoint) < LAMP_RANGE_M / 2;
	const isWallInRange = ({ y, roadSign }) => roadSign * (worldPoint.y - y) < LAMP_RANGE_M / 2;
	const hasTarget = ({ origin, direction }, pose, ySign) => {
		localPoint.x = origin.x + (direction * LAMP_RANGE_M) / 2;
		localPoint.y = ySign * origin.y;
		toWorldPoint(pose, localPoint, worldPoint);
		return obstacles.some(isInRange) || walls.some(isWallInRange);
	};

	/** `source` is the builder that has the faces of `nextObstacles`. */
	const setObstacles = (nextObstacles, source) => {
		obstacles = nextObstacles.filter(
			(box) => getBoxClearanceM(box, { ...spot, cornerRadiusM: 0 }) < MAX_SPOT_DISTANCE_M,
		);
		const builder = new MeshBuilder();
		addLitFaces(builder, source, spot);
		walls.forEach((wall) => addWallFace(builder, wall, bounds));
		mesh.geometry.dispose();
		mesh.geometry = builder.createGeometry();
	};

	const update = ({ renderPose: pose, gear }) => {
		front.isLit = hasTarget(front, pose, 1) || hasTarget(front, pose, -1);
		rear.isLit = gear === "reverse" && (hasTarget(rear, pose, 1) || hasTarget(rear, pose, -1));
	};

	/** No view shows both ends of the car, except those from above, which need neither. */
	const setCamera = ({ layers, matrixWorld: { elements } }) => {
		const { z: forwardX, w: forwardY } = materials.ownCarAxis;
		// A camera looks along its negative z axis.
		const isFacingAhead = elements[8] * forwardX + elements[9] * forwardY < 0;
		const { origin, slope, direction, isLit } = isFacingAhead ? front : rear;
		mesh.visible = isLit && hasOverheadLayer(layers);
		lamp.set(origin.x - getCenterOffsetM(vehicle), origin.y, origin.z, direction);
		cone.y = slope;
	};

	return { mesh, setObstacles, update, setCamera };
};
