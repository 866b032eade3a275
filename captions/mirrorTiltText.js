/** Returns the `title` and `description` of how to tilt a real car's mirrors for `maneuver`, or null. */
export const describeMirrorTilt = ({ goalRegion, entry, side }, t) => {
	const mirrorName = { curb: side, bay: entry === "reverse" && "both" }[goalRegion];
	return mirrorName
		? t(`findPoints.preparation.mirror.${mirrorName}`, { returnObjects: true })
		: null;
};
