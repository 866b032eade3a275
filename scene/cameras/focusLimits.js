import { clamp } from "../../simulation/geometry/scalars";
import { getFocalLengthPt } from "./perspectiveCameras";

const clampAround = (value, center, radius) => clamp(value, center - radius, center + radius);

/** Returns the angle from the center of the focus to an end of a centered span of `lengthPt`. */
export const getHalfAngleRad = (head, renderView, lengthPt) =>
	Math.atan((lengthPt * head.fieldScale) / (2 * getFocalLengthPt(renderView)));

/** Returns the pitch at which `head`, keeping its yaw, has `point` on the middle row of the focus. */
export const getRowPitchRad = ({ x, y, z, yawRad }, point) =>
	Math.atan2(point.z - z, (point.x - x) * Math.cos(yawRad) + (point.y - y) * Math.sin(yawRad));

/** Turns `head` by the least angle that brings `yawRad` within `fraction` of the focus's width. */
export const includeYaw = (head, yawRad, fraction, renderView) => {
	const rangeRad = getHalfAngleRad(head, renderView, fraction * renderView.focus.width);
	head.yawRad = clampAround(head.yawRad, yawRad, rangeRad);
};

/** Tilts `head` by the least angle that brings `point` within `fraction` of the focus's height. */
export const includePitch = (head, point, fraction, renderView) => {
	const rangeRad = getHalfAngleRad(head, renderView, fraction * renderView.focus.height);
	head.pitchRad = clampAround(head.pitchRad, getRowPitchRad(head, point), rangeRad);
};
