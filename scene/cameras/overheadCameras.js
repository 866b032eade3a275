import { OrthographicCamera } from "three";
import { getPathRegion } from "../../simulation/layout/regions";
import { sampleSegments } from "../../simulation/kinematics";
import { getCenterOffsetM, getVehicleBox } from "../../simulation/vehicle";

const CAMERA_HEIGHT_M = 40;
const REGION_MARGIN_M = 0.7;
const PLAN_SPACING_M = 1;
/** The 360° view shows at least this much ground on each side of the car. */
const SURROUND_MARGIN_M = 1.6;

const carBox = {};
const region = {};

export const createOverheadCamera = () =>
	new OrthographicCamera(-1, 1, 1, -1, 0, CAMERA_HEIGHT_M + 5);

/** Fits `region` into `renderView.focus`. With `isUpright`, x points up instead of right. */
const fitRegion = (camera, { width, height, focus }, isUpright) => {
	const spanXM = region.maxX - region.minX;
	const spanYM = region.maxY - region.minY;
	const metersPerPoint = isUpright
		? Math.max(spanYM / focus.width, spanXM / focus.height)
		: Math.max(spanXM / focus.width, spanYM / focus.height);

	camera.position.set(region.minX + spanXM / 2, region.minY + spanYM / 2, CAMERA_HEIGHT_M);
	camera.rotation.z = isUpright ? -Math.PI / 2 : 0;
	camera.left = -(focus.x + focus.width / 2) * metersPerPoint;
	camera.right = camera.left + width * metersPerPoint;
	camera.top = (focus.y + focus.height / 2) * metersPerPoint;
	camera.bottom = camera.top - height * metersPerPoint;
	camera.updateProjectionMatrix();
};

/** Returns the ground that the car covers while it follows `plan`. */
export const getPlanRegion = (layout, { startPose, segments }) =>
	getPathRegion(
		layout,
		sampleSegments(startPose, segments, layout.vehicle.wheelbaseM, PLAN_SPACING_M),
		REGION_MARGIN_M,
	);

/** Shows `planRegion`, and widens it when the car at `pose` leaves it. */
export const aimTopDownCamera = (camera, renderView, planRegion, vehicle, pose) => {
	const { x, y, lengthM, widthM } = getVehicleBox(vehicle, pose, carBox);
	const cos = Math.abs(Math.cos(pose.headingRad));
	const sin = Math.abs(Math.sin(pose.headingRad));
	const extentXM = (lengthM * cos + widthM * sin + REGION_MARGIN_M) / 2;
	const extentYM = (lengthM * sin + widthM * cos + REGION_MARGIN_M) / 2;
	region.minX = Math.min(planRegion.minX, x - extentXM);
	region.maxX = Math.max(planRegion.maxX, x + extentXM);
	region.minY = Math.min(planRegion.minY, y - extentYM);
	region.maxY = Math.max(planRegion.maxY, y + extentYM);
	fitRegion(camera, renderView, false);
};

/** Shows the ground around `vehicle`, nose up; `camera` is in the car frame. */
export const aimSurroundCamera = (camera, renderView, vehicle) => {
	const extentXM = vehicle.lengthM / 2 + SURROUND_MARGIN_M;
	region.minX = getCenterOffsetM(vehicle) - extentXM;
	region.maxX = getCenterOffsetM(vehicle) + extentXM;
	region.maxY = vehicle.widthM / 2 + SURROUND_MARGIN_M;
	region.minY = -region.maxY;
	fitRegion(camera, renderView, true);
};
