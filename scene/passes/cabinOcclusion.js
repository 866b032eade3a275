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
/** The rectangle around one window, in fractions of the view. */
const frame = { left: 0, right: 0, bottom: 0, top: 0 };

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

const getViewFraction = (axis, ratio) =>
	clamp(
		0.5 + interpolate(start[axis], end[axis], ratio) / interpolate(start.w, end.w, ratio) / 2,
		0,
		1,
	);

const includeEdgePoint = (ratio) => {
	const x = getViewFraction("x", ratio);
	const y = getViewFraction("y", ratio);
	frame.left = Math.min(frame.left, x);
	frame.right = Math.max(frame.right, x);
	frame.bottom = Math.min(frame.bottom, y);
	frame.top = Math.max(frame.top, y);
};

/** Extends `frame` over the part of the edge from `start` to `end` between the sides of the view. */
const includeEdge = () => {
	interval.min = 0;
	interval.max = 1;
	clipInterval(start.w + start.x, end.w + end.x);
	clipInterval(start.w - start.x, end.w - end.x);
	if (interval.min >= interval.max) return;
	includeEdgePoint(interval.min);
	includeEdgePoint(interval.max);
};

const updateFrame = (corners) => {
	frame.left = frame.bottom = 1;
	frame.right = frame.top = 0;
	let turnSum = 0;
	end.copy(corners[corners.length - 1]).applyMatrix4(clipMatrix);
	for (let index = 0; index < corners.length; index++) {
		start.copy(end);
		end.copy(corners[index]).applyMatrix4(clipMatrix);
		turnSum += Math.sign(start.x * end.w - start.w * end.x);
		includeEdge();
	}
	// A window that surrounds the camera's vertical axis has no upper edge in the view.
	if (Math.abs(turnSum) === corners.length) frame.top = 1;
};

/**
 * Sets `band.bottom` and `band.top` to the fractions of the view's height between which the
 * car-frame `camera` sees `windowOutlines`. Below `band.splitHeight` it sees only the lowest window,
 * between the fractions `band.lowerLeft` and `band.lowerRight` of the width.
 */
export const updateWindowBand = (band, windowOutlines, camera) => {
	camera.updateMatrix();
	clipMatrix.copy(camera.matrix).invert().premultiply(camera.projectionMatrix);
	band.bottom = band.splitHeight = band.lowerRight = 1;
	band.top = band.lowerLeft = 0;
	for (let index = 0; index < windowOutlines.length; index++) {
		updateFrame(windowOutlines[index]);
		band.top = Math.max(band.top, frame.top);
		band.splitHeight = Math.min(band.splitHeight, Math.max(band.bottom, frame.bottom));
		if (frame.bottom >= band.bottom) continue;
		band.bottom = frame.bottom;
		band.lowerLeft = frame.left;
		band.lowerRight = frame.right;
	}
	band.bottom = Math.min(band.bottom, band.top);
	band.splitHeight = Math.min(band.splitHeight, band.top);
};

/** Returns where the sight line from `eye` over the sill of `opening` meets the road. */
const getSillShadowEdge = ({ panel, bottom }, eye) => {
	const sillZ = bottom.z - WINDOW_MARGIN_M;
	const ratio = eye.z / (eye.z - sillZ);
	return interpolate(eye[panel.axis], getPanelOffset(panel, sillZ), ratio);
};

/** Sets `area` to the car-frame rectangle of road that `eye` cannot see. */
export const updateBlindArea = (area, { windows }, eye) => {
	area.minX = getSillShadowEdge(windows.rearWindow, eye);
	area.maxX = getSillShadowEdge(windows.windshield, eye);
	area.minY = getSillShadowEdge(windows.frontDoorR, eye);
	area.maxY = getSillShadowEdge(windows.frontDoorL, eye);
};
