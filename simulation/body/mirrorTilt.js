import { getCurbCrossingM, getEntryAngleRad } from "../parallelEntry";
import { getPanelPoint } from "./greenhouse";

/** A door mirror stands outside the flank, so the road behind the handle lies this far inside it. */
const HANDLE_INSET_M = 0.07;
/** From the base of the windshield pillar to a hand's width beside the part of it that shows. */
const PILLAR_OFFSET = { acrossM: 0.15, upM: 0.06 };

/**
 * Returns the angle to the road at which its far end is behind the driver's door mirror, or across
 * the cabin beside the windshield pillar. The three-move method straightens there.
 */
const getStraighteningAngleRad = ({ features, panels, windows }, eye, side) => {
	const eyeY = side === "left" ? eye.y : -eye.y;
	const { max, z } = windows.windshield.bottom;
	const { x, y } =
		eyeY > 0
			? features.doorMirrorL
			: getPanelPoint(panels.front, max - PILLAR_OFFSET.acrossM, z + PILLAR_OFFSET.upM);
	return Math.atan2(y - eyeY, x - eye.x);
};

/**
 * Returns the `sides` whose door mirrors tilt in reverse, and `groundM`, the distance behind the rear
 * axle at which the front door handle then covers the road. A bay has a line on both sides.
 */
export const getMirrorTilt = (vehicle, body, eye, { siteType, side, moves }) => {
	const angleRad = getEntryAngleRad(
		vehicle,
		moves === "two" || siteType === "lot" ? "two" : "three",
		getStraighteningAngleRad(body, eye, side),
	);
	return {
		sides: siteType === "lot" ? ["left", "right"] : [side],
		groundM: getCurbCrossingM(vehicle, angleRad, vehicle.widthM / 2 - HANDLE_INSET_M),
	};
};
