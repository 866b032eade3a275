import { Matrix4, Vector3 } from "three";
import {
	areVolumesInTolerance,
	createVolume,
	setFrustumVolume,
	setShadowVolume,
} from "./hiddenVolumes";

/** The sides exclude what is behind a frustum, and the sky is beyond its far plane. */
const FRUSTUM_SIDE_COUNT = 4;
/** Views that move together take turns, so that they do not all exceed the tolerance in one frame. */
const REFRESH_INTERVAL = 4;
export const FRUSTUM_MASK = (1 << FRUSTUM_SIDE_COUNT) - 1;

const clipMatrix = new Matrix4();

const createVolumes = (occluders) => [
	...Array.from({ length: FRUSTUM_SIDE_COUNT }, () => createVolume(1)),
	...occluders.map((corners) => createVolume(1 + corners.length)),
];

const updateVolumes = (volumes, occluders, eye) => {
	for (let index = 0; index < FRUSTUM_SIDE_COUNT; index++) {
		setFrustumVolume(volumes[index], clipMatrix, index);
	}
	for (let index = 0; index < occluders.length; index++) {
		setShadowVolume(volumes[FRUSTUM_SIDE_COUNT + index], occluders[index], eye);
	}
};

/**
 * Returns what `camera` cannot see, in the frame of some meshes. An orthographic camera must look
 * straight down. The view is kept while none of its planes shifts by more than `toleranceM` at the
 * eye or turns by more than `toleranceRad`.
 *
 * @param {Vector3[][]} occluders The corners of opaque, convex polygons.
 */
export const createCullingView = (
	camera,
	occluders,
	{ toleranceM = 0, toleranceRad = 0, refreshPhase },
) => {
	let updateCount = refreshPhase;
	const refreshedClipMatrix = new Matrix4();
	const nextEye = new Vector3();
	let nextVolumes = createVolumes(occluders);

	/** Takes the camera's matrix in the frame of the meshes, and raises `version` on a refresh. */
	const update = (cameraMatrix) => {
		updateCount += 1;
		clipMatrix.copy(cameraMatrix).invert().premultiply(camera.projectionMatrix);
		if (clipMatrix.equals(refreshedClipMatrix)) return;
		nextEye.setFromMatrixPosition(cameraMatrix);
		if (view.isOverhead) nextEye.z = 0;
		updateVolumes(nextVolumes, occluders, nextEye);
		const isInTolerance =
			nextEye.distanceTo(view.eye) <= view.toleranceM && areVolumesInTolerance(view, nextVolumes);
		if (isInTolerance && updateCount % REFRESH_INTERVAL) return;
		refreshedClipMatrix.copy(clipMatrix);
		const previousVolumes = view.volumes;
		view.volumes = nextVolumes;
		nextVolumes = previousVolumes;
		view.eye.copy(nextEye);
		view.version += 1;
	};

	const view = {
		layers: camera.layers,
		isOverhead: Boolean(camera.isOrthographicCamera),
		volumes: createVolumes(occluders),
		eye: new Vector3(),
		version: 0,
		toleranceM,
		toleranceRad,
		update,
	};
	return view;
};
