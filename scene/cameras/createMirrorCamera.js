import { PerspectiveCamera, Vector3 } from "three";
import { frameCorners } from "three/addons/utils/CameraUtils.js";
import { WORLD_FAR_M } from "../renderLayers";

/** Clips the rim of the housing, which stands out from the glass. */
const RIM_CLEARANCE_M = 0.02;

/**
 * Returns the car-frame camera that looks from the eye's image through the glass of `mirror`. It
 * sees the glass from behind, so its view must be flipped horizontally. A tilted glass stays in the
 * housing of `levelMirror`.
 */
export const createMirrorCamera = (mirror, levelMirror = mirror) => {
	const { virtualEye, corners, normal } = mirror;
	const housingDepthsM = Object.values(levelMirror.corners).map((corner) =>
		new Vector3().subVectors(corner, virtualEye).dot(normal),
	);
	const camera = new PerspectiveCamera();
	camera.position.copy(virtualEye);
	camera.near = Math.max(...housingDepthsM) + RIM_CLEARANCE_M;
	camera.far = WORLD_FAR_M;
	frameCorners(camera, corners.bottomRight, corners.bottomLeft, corners.topRight);
	return camera;
};
