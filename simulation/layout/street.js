import { createRange } from "../geometry/scalars";
import { isSizedBySpotSize } from "../situations";
import { getNoseLeadM } from "../vehicle";
import { createCurb, createMarking, getCenteredPose } from "./elements";
import { createColumn, createEndObstacles, getEndTypes } from "./streetEnds";

const FORWARD_ENTRY_LENGTH_M = 4.5;
/** A nose that may not overhang the curb needs this many of its leads to pull the tail in. */
const NOSE_LEAD_FACTOR = 3.85;
const DIAGONAL_MARGIN_M = 0.2;
/** The target stays this far within a road test's limit on the curb distance. */
const CURB_LIMIT_MARGIN_M = 0.03;
const DRIVABLE_MARGIN_M = 20;

const getSpotLengthM = ({ maneuver, vehicle, size, situation, customSpot }) => {
	const { lengthM, widthM } = vehicle;
	if (customSpot) return customSpot.lengthMm / 1000;
	if (situation.lengthM) return situation.lengthM;
	if (situation.lengthFactor) return situation.lengthFactor * lengthM;
	const marginM = size.lengthMarginM;
	if (maneuver.passedEnd === "rear") {
		const minLengthM = situation.blocksOverhang ? NOSE_LEAD_FACTOR * getNoseLeadM(vehicle) : 0;
		return Math.max(2 * lengthM + FORWARD_ENTRY_LENGTH_M, minLengthM) + marginM;
	}
	// A car cannot turn into a gap that is shorter than its diagonal.
	return Math.max(lengthM + marginM, Math.hypot(lengthM, widthM) + DIAGONAL_MARGIN_M);
};

/** It stands where the nose swings over the curb on a forward entry, and the tail otherwise. */
const createCurbPost = ({ passedEnd }) =>
	createColumn("post", passedEnd === "rear" ? 5.8 : 0.9, -0.24);

const createMarkings = ({ situation, customSpot }, ends, { lengthM, widthM }, { minX, maxX }) => {
	const hasEndLine = (end) => situation.isMarked || (customSpot && ends[end] === "none");
	return [
		hasEndLine("rear") && createMarking("spotRearLine", 0, widthM, 0, 0),
		hasEndLine("front") && createMarking("spotFrontLine", lengthM, widthM, lengthM, 0),
		...(situation.isMarked
			? [createMarking("spotSideLine", 0, widthM, lengthM, widthM)]
			: createRange(minX, maxX - 1, 2).map((x) =>
					createMarking("parkingLaneLine", x, widthM, x + 1, widthM),
				)),
	].filter(Boolean);
};

/** Returns a street with the spot on the right, from x = 0 to x = the spot's length. */
export const buildStreet = (options) => {
	const { maneuver, vehicle, size, situation, customSpot, variation } = options;
	const lengthM = getSpotLengthM(options);
	const ends = getEndTypes(options);
	const widthM = situation.widthM ?? Math.max(2.3, vehicle.widthM + 0.5);
	const laneWidthM = Math.max(3.6, vehicle.widthM + 1.9);
	const roadWidthM = widthM + 2 * laneWidthM;
	const isCurbHigh = Boolean(situation.hasHighCurb);
	const spot = { x: lengthM / 2, y: widthM / 2, headingRad: 0, lengthM, widthM, cornerRadiusM: 0 };
	const bounds = { minX: -DRIVABLE_MARGIN_M, maxX: lengthM + DRIVABLE_MARGIN_M };

	const { maxCurbDistanceM = null } = situation;
	const parkedY =
		Math.min(isCurbHigh ? 0.25 : 0.2, (maxCurbDistanceM ?? Infinity) - CURB_LIMIT_MARGIN_M) +
		vehicle.widthM / 2;
	const parkedPose = getCenteredPose(vehicle, { ...spot, y: parkedY });
	const lanePose = {
		x: lengthM + vehicle.rearOverhangM,
		y: widthM + laneWidthM / 2,
		headingRad: 0,
	};

	return {
		roadWidthM,
		spot,
		ends,
		obstacles: [
			...createEndObstacles(options, ends, spot),
			...(situation.hasPost ? [createCurbPost(maneuver)] : []),
		],
		curbs: [createCurb(0, 1, isCurbHigh), createCurb(roadWidthM, -1, false)],
		markings: createMarkings(options, ends, spot, bounds),
		bounds,
		lane: { minY: widthM, maxY: widthM + laneWidthM },
		startPose: maneuver.hasApproach ? lanePose : parkedPose,
		startOffset: variation.getStartOffset(),
		targetPose: maneuver.goalRegion === "lane" ? lanePose : parkedPose,
		correctionCounts:
			maneuver.hasPrescribedMoves && !customSpot && isSizedBySpotSize(situation)
				? size.correctionCounts
				: null,
		isCentered: Boolean(situation.isCentered),
		maxCurbDistanceM,
		blocksOverhang: Boolean(situation.blocksOverhang),
	};
};
