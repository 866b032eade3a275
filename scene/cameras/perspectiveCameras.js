import { PerspectiveCamera } from "three";
import { toDegrees, toRadians } from "../../simulation/geometry/angles";
import { WORLD_FAR_M } from "../renderLayers";

/** On a phone, this is about 75° across in portrait and 100° across in landscape. */
const SEAT_DIAGONAL_FOV_RAD = toRadians(105);
const BACKUP_CAMERA_NEAR_M = 0.06;
/** The own car is culled for this frustum, so a view must not be wider. */
const MAX_BACKUP_CAMERA_ASPECT = 4;

/** Points `camera` at `yawRad` (0 ahead, positive left) and `pitchRad` (positive up), with z up. */
const orientCamera = (camera, yawRad, pitchRad) =>
	camera.rotation.set(Math.PI / 2 + pitchRad, 0, yawRad - Math.PI / 2, "ZXY");

/** Returns the focal length of the seat view in a `renderView` of `width` by `height` points. */
export const getFocalLengthPt = ({ width, height }) =>
	Math.sqrt(width * width + height * height) / (2 * Math.tan(SEAT_DIAGONAL_FOV_RAD / 2));

/** Puts `camera` at `head`, with its axis through the center of `renderView.focus`. */
export const aimSeatCamera = (camera, head, renderView) => {
	const { width, height, focus } = renderView;
	const axisXPt = focus.x + focus.width / 2;
	const axisYPt = focus.y + focus.height / 2;
	const metersPerPoint = (camera.near * head.fieldScale) / getFocalLengthPt(renderView);

	camera.position.copy(head);
	orientCamera(camera, head.yawRad, head.pitchRad);
	camera.projectionMatrix.makePerspective(
		-axisXPt * metersPerPoint,
		(width - axisXPt) * metersPerPoint,
		axisYPt * metersPerPoint,
		(axisYPt - height) * metersPerPoint,
		camera.near,
		camera.far,
	);
};

export const createBackupCamera = ({ position, pitchRad, verticalFovRad }) => {
	const camera = new PerspectiveCamera(
		toDegrees(verticalFovRad),
		MAX_BACKUP_CAMERA_ASPECT,
		BACKUP_CAMERA_NEAR_M,
		WORLD_FAR_M,
	);
	camera.position.copy(position);
	orientCamera(camera, Math.PI, pitchRad);
	return camera;
};

/** Keeps the vertical field of view, so that the bumper is in a `renderView` of any aspect. */
export const aimBackupCamera = (camera, renderView) => {
	const aspect = renderView.width / renderView.height;
	if (aspect === camera.aspect) return;
	camera.aspect = aspect;
	camera.updateProjectionMatrix();
};
