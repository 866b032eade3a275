import { describeAngle } from "./cueText";
import { describeMirrorTilt } from "./mirrorTiltText";
import { describePaces } from "./placementText";

/** Returns `{ name, title, description }` for each thing to measure or place for the marker `box` of `layout`. */
export const describeMarkerSetup = ({ siteType, maneuver, roadWidthM }, box, format) => {
	const { t, formatLength } = format;
	const describeMeasure = (name, distanceM) => ({
		name,
		title: t(`practiceLayout.measure.${name}`, { distance: formatLength(distanceM) }),
		description: describePaces(distanceM, format),
	});
	const isLot = siteType === "lot";

	return [
		describeMeasure("length", box.lengthM),
		describeMeasure("width", box.widthM),
		describeMeasure("room", roadWidthM - (isLot ? 0 : box.widthM)),
		{
			name: "markers",
			title: t("practiceLayout.markers.title"),
			description: t(`practiceLayout.markers.${siteType}`, {
				angle: isLot && describeAngle(maneuver.bayAngleDeg),
			}),
		},
	];
};

/** Returns the same for each thing that the supervising driver watches. */
export const describeSupervision = ({ maneuver }, { t }) => {
	const createRow = (name, key = name) => ({
		name,
		...t(`practiceLayout.watch.${key}`, { returnObjects: true }),
	});
	const mirrorTilt = describeMirrorTilt(maneuver, t);
	return [
		createRow("safety"),
		mirrorTilt && { name: "mirror", ...mirrorTilt },
		createRow("speed"),
		createRow("looks"),
		createRow("corners", `corners.${maneuver.entry}`),
		createRow("result", `result.${maneuver.goalRegion}`),
	].filter(Boolean);
};
