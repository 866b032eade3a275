import { Sphere, Vector3, Vector4 } from "three";
import { getCarBody } from "../../simulation/body";
import { getLampCone, LAMP_RANGE_M, LENS_RADIUS_M } from "../../simulation/body/lampCones";
import { getBoxBounds, getPointClearanceM } from "../../simulation/geometry/boxes";
import { toWorldPoint } from "../../simulation/geometry/frames";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { createMesh, createSurface, isDecal, MeshBuilder } from "../geometry";
import { LAMP_SPOT_SHADER } from "../materials/lampSpotShader";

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
 * Returns the light of the own car's leading lamps on whatever is close to its bumper. From the seat the
 * gap itself is hidden, but the spots shrink and brighten with it, whatever the other car's height.
 */
export const createLampSpots = ({ vehicle, spot, curbs, bounds }, materials) => {
	const body = getCarBody(vehicle);
	const cones = { drive: getLampCone(body, 1), reverse: getLampCone(body, -1) };
	const walls = curbs.filter(({ obstacleType }) => obstacleType === "wall");
	const lamp = new Vector4();
	const cone = new Vector3(LENS_RADIUS_M, 0, LAMP_RANGE_M);
	const uniforms = { lamp: { value: lamp }, cone: { value: cone } };
	const mesh = createMesh(
		"lampSpots",
		undefined,
		materials.createMaterial({ ...LAMP_SPOT_SHADER, uniforms }),
	);
	// Only the views that show the leading bumper draw the mesh.
	const boundingSphere = new Sphere(new Vector3(), vehicle.widthM / 2 + LAMP_RANGE_M / 2);
	Object.assign(mesh, { frustumCulled: true, boundingSphere });
	const localPoint = { x: 0, y: 0, z: 0 };
	const worldPoint = { x: 0, y: 0, z: 0 };
	let obstacles = [];

	const isInRange = (box) => getPointClearanceM(box, worldPoint) < LAMP_RANGE_M / 2;
	const isWallInRange = ({ y, roadSign }) => roadSign * (worldPoint.y - y) < LAMP_RANGE_M / 2;
	const isAnyLit = (pose, y) => {
		localPoint.y = y;
		toWorldPoint(pose, localPoint, worldPoint);
		return obstacles.some(isInRange) || walls.some(isWallInRange);
	};

	/** `source` is the builder that has the faces of `nextObstacles`. */
	const setObstacles = (nextObstacles, source) => {
		obstacles = nextObstacles;
		const builder = new MeshBuilder();
		addLitFaces(builder, source, spot);
		walls.forEach((wall) => addWallFace(builder, wall, bounds));
		mesh.geometry.dispose();
		mesh.geometry = builder.createGeometry();
	};

	const update = ({ renderPose, gear }) => {
		const direction = gear === "reverse" ? -1 : 1;
		const { origin, slope } = cones[gear] ?? cones.drive;
		lamp.set(origin.x - getCenterOffsetM(vehicle), origin.y, origin.z, direction);
		cone.y = slope;
		localPoint.x = origin.x + (direction * LAMP_RANGE_M) / 2;
		localPoint.z = origin.z;
		mesh.visible = isAnyLit(renderPose, origin.y) || isAnyLit(renderPose, -origin.y);
		localPoint.y = 0;
		toWorldPoint(renderPose, localPoint, boundingSphere.center);
	};

	return { mesh, setObstacles, update };
};
