// The cabin hides more than half of the world from the seat. These bounds let a pass skip that part.
import { Matrix4, Vector4 } from "three";
import { getPanelOffset, getPanelPoint } from "../../simulation/body/greenhouse";
import { clamp, interpolate } from "../../simulation/geometry/scalars";
import { getWindowCorners } from "../vehicles/panelShapes";

/** Keeps the bounds a few pixels inside the opaque frame of a window. */
const WINDOW_MARGIN_M = 0.01;

const clipMatrix = new Matrix4();
const start = new Vector4();
const end = new Vector4();
const interval = { min: 0, max: 1 };

/** Returns the corners, in the car frame, of each window of `body`. */
export const listWindowOutlines = (body) =>
	Object.values(body.windows).map((opening) =>
		getWindowCorners(opening, WINDOW_MARGIN_M).map(([u, z]) => getPanelPoint(opening.panel, u, z)),
	);

/** Narrows `interval` to the part of an edge where a plane's distance is positive. */
const clipInterval = (startDistance, endDistance) => {
	const ratio = startDistance / (startDistance - endDistance);
	if (startDistance < 0) interval.min = Math.max(interval.min, endDistance < 0 ? 1 : ratio);
	else if (endDistance < 0) interval.max = Math.min(interval.max, ratio);
};

const getHeightFraction = (ratio) =>
	clamp(0.5 + interpolate(start.y, end.y, ratio) / interpolate(start.w, end.w, ratio) / 2, 0, 1);

/** Extends `band` over the part of the edge from `start` to `end` between the sides of the view. */
const includeEdge = (band) => {
	interval.min = 0;
	interval.max = 1;
	clipInterval(start.w + start.x, end.w + end.x);
	clipInterval(start.w - start.x, end.w - end.x);
	if (interval.min >= interval.max) return;
	const startFraction = getHeightFraction(interval.min);
	const endFraction = getHeightFraction(interval.max);
	band.bottom = Math.min(band.bottom, startFraction, endFraction);
	band.top = Math.max(band.top, startFraction, endFraction);
};

const includeWindow = (band, corners) => {
	let turnSum = 0;
	end.copy(corners[corners.length - 1]).applyMatrix4(clipMatrix);
	for (let index = 0; index < corners.length; index++) {
		start.copy(end);
		end.copy(corners[index]).applyMatrix4(clipMatrix);
		turnSum += Math.sign(start.x * end.w - start.w * end.x);
		includeEdge(band);
	}
	// A window that surrounds the camera's vertical axis has no upper edge in the view.
	if (Math.abs(turnSum) === corners.length) band.top = 1;
};

/**
 * Sets `band.bottom` and `band.top` to the fractions of the view's height between which the
 * car-frame `camera` sees `windowOutlines`.
 */
export const updateWindowBand = (band, windowOutlines, camera) => {
	camera.updateMatrix();
	clipMatrix.copy(camera.matrix).invert().premultiply(camera.projectionMatrix);
	band.bottom = 1;
	band.top = 0;
	for (let index = 0; index < windowOutlines.length; index++) {
		includeWindow(band, windowOutlines[index]);
	}
	band.bottom = Math.min(band.bottom, band.top);
};

/** Returns where the sight line from `eye` over the sill of `opening` meets the height `groundZ`. */
const getSillShadowEdge = ({ panel, bottom }, eye, groundZ) => {
	const sillZ = bottom.z - WINDOW_MARGIN_M;
	const ratio = (eye.z - groundZ) / (eye.z - sillZ);
	return interpolate(eye[panel.axis], getPanelOffset(panel, sillZ), ratio);
};

/** Sets `area` to the car-frame rectangle of ground at or below `groundZ` that `eye` cannot see. */
export const updateBlindArea = (area, { windows }, eye, groundZ) => {
	area.minX = getSillShadowEdge(windows.rearWindow, eye, groundZ);
	area.maxX = getSillShadowEdge(windows.windshield, eye, groundZ);
	area.minY = getSillShadowEdge(windows.frontDoorR, eye, groundZ);
	area.maxY = getSillShadowEdge(windows.frontDoorL, eye, groundZ);
};
