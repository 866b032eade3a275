import { getManeuver } from "../simulation/maneuvers";
import { isDoorUsable } from "../simulation/spotFit/doorGap";
import { MM_PER_INCH } from "../utils/units";

/** The precision that formatLength shows. */
const DISPLAY_INCREMENTS_MM = { metric: 10, imperial: MM_PER_INCH };

const describeSmallestSpot = (smallestSpot, { t, units, formatLength }) => {
	if (!smallestSpot) return [t("mySpot.noPath")];
	// Rounding down would name a size that does not work.
	const formatMinimum = (minimumMm) => {
		const incrementMm = DISPLAY_INCREMENTS_MM[units];
		// An entered length is stored in whole millimeters, which must not add an inch to it.
		return formatLength((Math.ceil((minimumMm - 0.5) / incrementMm) * incrementMm) / 1000);
	};
	const { lengthMm, widthMm, depthMm, aisleMm } = smallestSpot;
	if (lengthMm) return [t("mySpot.gapTooSmall", { length: formatMinimum(lengthMm) })];
	const size = [widthMm, depthMm].filter(Boolean).map(formatMinimum).join(" × ");
	return [t("mySpot.bayTooSmall", { size, aisle: formatMinimum(aisleMm) })];
};

const describeDoor = (doorGapM, { t, formatDistance }) => {
	if (doorGapM === Infinity) return t("mySpot.door.free");
	return t(`mySpot.door.${isDoorUsable(doorGapM) ? "usable" : "blocked"}`, {
		distance: formatDistance(doorGapM),
	});
};

const describeFit = ({ moveCount, clearanceM, doorGapM, areMirrorsFolded }, isBay, format) => {
	const { t, formatDistance } = format;
	return [
		t("mySpot.fits", { count: moveCount }),
		areMirrorsFolded && t("mySpot.foldMirrors"),
		clearanceM < Infinity && t("mySpot.clearance", { distance: formatDistance(clearanceM) }),
		isBay && describeDoor(doorGapM, format),
	];
};

const describeAlternative = ({ maneuverId, advantage, fit }, { t }) =>
	t(`mySpot.alternative.${advantage}.${getManeuver(maneuverId).entry}`, {
		moves: t("names.moveCount", { count: fit.moveCount }),
	});

/** Returns the answer to "Does my car fit?". `format` is a unit format with `t`. */
export const describeAssessment = ({ siteType, fit, smallestSpot, alternative }, format) =>
	[
		...(fit
			? describeFit(fit, siteType === "lot", format)
			: describeSmallestSpot(smallestSpot, format)),
		alternative && describeAlternative(alternative, format),
	]
		.filter(Boolean)
		.join(" ");
