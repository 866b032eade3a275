import { Group, PerspectiveCamera } from "three";
import { MIRROR_GAZES } from "../../simulation/body";
import { WORLD_FAR_M } from "../renderLayers";
import { createMirrorCamera } from "./createMirrorCamera";
import { createOverheadCamera } from "./overheadCameras";
import { createBackupCamera } from "./perspectiveCameras";

const CABIN_NEAR_M = 0.04;
const CABIN_FAR_M = 8;
const SEAT_WORLD_NEAR_M = 0.35;

/**
 * Returns the camera of each pass by name, and `tiltedMirrors` by gaze for the mirrors that differ in
 * `tiltedView`. All but `topDown` move with `carFrame`.
 */
export const createCameras = ({ mirrors, backupCamera }, tiltedView, carFrame) => {
	const carCameras = {
		cabin: new PerspectiveCamera(90, 1, CABIN_NEAR_M, CABIN_FAR_M),
		seatWorld: new PerspectiveCamera(90, 1, SEAT_WORLD_NEAR_M, WORLD_FAR_M),
		...Object.fromEntries(MIRROR_GAZES.map((gaze) => [gaze, createMirrorCamera(mirrors[gaze])])),
		camera: createBackupCamera(backupCamera),
		view360: createOverheadCamera(),
	};
	const tiltedMirrors = Object.fromEntries(
		MIRROR_GAZES.filter((gaze) => tiltedView.mirrors[gaze].normal.z !== mirrors[gaze].normal.z).map(
			(gaze) => [gaze, createMirrorCamera(tiltedView.mirrors[gaze], mirrors[gaze])],
		),
	);
	// The cameras share the car's matrix but stay out of the scene, which every pass traverses.
	const cameraFrame = new Group().add(
		...Object.values(carCameras),
		...Object.values(tiltedMirrors),
	);
	cameraFrame.matrixWorld = carFrame.matrixWorld;

	return { ...carCameras, tiltedMirrors, topDown: createOverheadCamera() };
};
