import { Matrix4, Vector3 } from "three";
import {
	areVolumesInTolerance,
	createVolume,
	setFrustumVolume,
	setShadowVolume,
} from "./hiddenVolumes";
import { createSkyline } from "./skyline/createSkyline";

/** The sides exclude what is behind a frustum, and the sky is beyond its far plane. */
const FRUSTUM_SIDE_COUNT = 4;
/** Views that move together take turns, so that they do not all exceed the tolerance in one frame. */
const REFRESH_INTERVAL = 4;
const DEFAULT_EYE_RANGE_RATIO = 0.1;
/** A camera of a car that reverses at full speed and full lock stays within this for three frames. */
export const DRIVING_TOLERANCE = { toleranceM: 0.1, toleranceRad: 0.02 };
export const FRUSTUM_MASK = (1 << FRUSTUM_SIDE_COUNT) - 1;

const clipMatrix = new Matrix4();

const createVolumes = (polygons) => [
	...Array.from({ length: FRUSTUM_SIDE_COUNT }, () => createVolume(1)),
	...polygons.map((corners) => createVolume(1 + corners.length)),
];

const updateVolumes = (volumes, polygons, eye) => {
	for (let index = 0; index < FRUSTUM_SIDE_COUNT; index++) {
		setFrustumVolume(volumes[index], clipMatrix, index);
	}
	for (let index = 0; index < polygons.length; index++) {
		setShadowVolume(volumes[FRUSTUM_SIDE_COUNT + index], polygons[index], eye);
	}
};

/**
 * Returns what `camera` cannot see, in the frame of some meshes. An orthographic camera must look
 * straight down. The view is kept while none of its planes shifts by more than `toleranceM` at the
 * eye or turns by more than `toleranceRad`.
 *
 * @param {Vector3[][]} [options.polygons] The corners of opaque, convex polygons.
 * @param {import("./skyline/createSkyline").Occluder[]} [options.occluders] They hide only sky.
 * @param {number} [options.eyeRangeRatio] A cluster's list of front faces holds while the eye stays
 * within this fraction of its distance.
 */
export const createCullingView = (
	camera,
	{
		polygons = [],
		occluders = [],
		toleranceM = 0,
		toleranceRad = 0,
		eyeRangeRatio = DEFAULT_EYE_RANGE_RATIO,
		refreshPhase,
	},
) => {
	let updateCount = refreshPhase;
	const refreshedClipMatrix = new Matrix4();
	const nextEye = new Vector3();
	let nextVolumes = createVolumes(polygons);

	/** Takes the camera's matrix in the frame of the meshes, and raises `version` on a refresh. */
	const update = (cameraMatrix) => {
		updateCount += 1;
		clipMatrix.copy(cameraMatrix).invert().premultiply(camera.projectionMatrix);
		if (clipMatrix.equals(refreshedClipMatrix)) return;
		nextEye.setFromMatrixPosition(cameraMatrix);
		if (view.isOverhead) nextEye.z = 0;
		updateVolumes(nextVolumes, polygons, nextEye);
		const isInTolerance =
			nextEye.distanceTo(view.eye) <= view.toleranceM && areVolumesInTolerance(view, nextVolumes);
		if (isInTolerance && updateCount % REFRESH_INTERVAL) return;
		refreshedClipMatrix.copy(clipMatrix);
		const previousVolumes = view.volumes;
		view.volumes = nextVolumes;
		nextVolumes = previousVolumes;
		view.eye.copy(nextEye);
		view.skyline.update(nextEye, toleranceM);
		view.version += 1;
	};

	const view = {
		layers: camera.layers,
		isOverhead: Boolean(camera.isOrthographicCamera),
		volumes: createVolumes(polygons),
		skyline: createSkyline(occluders),
		eye: new Vector3(),
		version: 0,
		toleranceM,
		toleranceRad,
		eyeRangeRatio,
		update,
	};
	return view;
};
