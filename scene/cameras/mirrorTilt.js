import { getLayoutDriverView } from "../../simulation/body";

/** Returns the driver's view with the mirrors level or as they tilt in R, whatever the seat's setting. */
export const getDriverViewWithTilt = (layout, isCurbMirrorTilted) =>
	getLayoutDriverView({ ...layout, seat: { ...layout.seat, isCurbMirrorTilted } });

/** The cue of a reverse `step` is fitted to the tilted mirror, so showing it overrides the setting. */
export const isMirrorTilted = (mirrorGaze, gear, { step, isMirrorTiltEnabled }) =>
	(step?.gaze === mirrorGaze && step.gear === "reverse") ||
	(isMirrorTiltEnabled && gear === "reverse");
