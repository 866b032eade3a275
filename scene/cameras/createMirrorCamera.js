import { PerspectiveCamera, Vector3 } from "three";
import { frameCorners } from "three/addons/utils/CameraUtils.js";
import { WORLD_FAR_M } from "../renderLayers";

/** Clips the rim of the housing, which stands out from the glass. */
const RIM_CLEARANCE_M = 0.02;

/**
 * Returns the car-frame camera that looks from the eye's image through the glass of `mirror`. It
 * sees the glass from behind, so its view must be flipped horizontally.
 */
export const createMirrorCamera = ({ virtualEye, corners, center, normal }) => {
	const camera = new PerspectiveCamera();
	camera.position.copy(virtualEye);
	camera.near = new Vector3().subVectors(center, virtualEye).dot(normal) + RIM_CLEARANCE_M;
	camera.far = WORLD_FAR_M;
	frameCorners(camera, corners.bottomRight, corners.bottomLeft, corners.topRight);
	return camera;
};
