import { getBoxBounds } from "../geometry/boxes";
import { createRange } from "../geometry/scalars";
import { getNoseLeadM } from "../vehicle";
import { createCurb, createMarking, createNeighbor, getCenteredPose } from "./elements";

const FORWARD_ENTRY_LENGTH_M = 4.5;
/** A nose that may not overhang the curb needs this many of its leads to pull the tail in. */
const NOSE_LEAD_FACTOR = 3.85;
const DIAGONAL_MARGIN_M = 0.2;
const PARKED_SPACING_M = 1.3;
/** Cars stand this far outside a painted box, so the box and not the gap is the limit. */
const MARKED_SPOT_SETBACK_M = 0.25;
const POST_RADIUS_M = 0.06;
const DRIVABLE_MARGIN_M = 20;

const getSpotLengthM = ({ maneuver, vehicle, size, situation, customSpot }) => {
	const { lengthM, widthM } = vehicle;
	if (customSpot) return customSpot.lengthMm / 1000;
	const marginM = size.lengthMarginM;
	if (maneuver.passedEnd === "rear") {
		const minLengthM = situation.blocksOverhang ? NOSE_LEAD_FACTOR * getNoseLeadM(vehicle) : 0;
		return Math.max(2 * lengthM + FORWARD_ENTRY_LENGTH_M, minLengthM) + marginM;
	}
	// A car cannot turn into a gap that is shorter than its diagonal.
	return Math.max(lengthM + marginM, Math.hypot(lengthM, widthM) + DIAGONAL_MARGIN_M);
};

/** Parks `vehicles` in a row that starts at `startX` and runs in `direction` along x. */
const parkRow = (vehicles, startX, direction, variation) => {
	let edgeX = startX;
	return vehicles.map((vehicle) => {
		const { maxX: halfExtentX, maxY: halfExtentY } = getBoxBounds(vehicle);
		const x = edgeX + direction * halfExtentX;
		edgeX = x + direction * (halfExtentX + PARKED_SPACING_M);
		// A skewed car has its nose at the curb and its tail toward the lane.
		const curbDistanceM = vehicle.headingRad === 0 ? variation.getCurbDistanceM() : 0;
		return { ...vehicle, x, y: curbDistanceM + halfExtentY };
	});
};

const createPost = (maneuver) => ({
	obstacleType: "post",
	role: "post",
	// Where the nose swings over the curb on a forward entry, and the tail otherwise.
	x: maneuver.passedEnd === "rear" ? 5.8 : 0.9,
	y: -0.24,
	headingRad: 0,
	lengthM: 2 * POST_RADIUS_M,
	widthM: 2 * POST_RADIUS_M,
	cornerRadiusM: POST_RADIUS_M,
	heightM: 1.15,
});

const createObstacles = ({ maneuver, situation, variation }, spotLengthM) => {
	const setbackM = situation.isMarked ? MARKED_SPOT_SETBACK_M : 0;
	const createRow = (end, [nearStyle, farStyle], headingRad) => [
		{
			...createNeighbor(
				`${end}Car`,
				nearStyle,
				end === maneuver.passedEnd ? situation : {},
				variation,
			),
			headingRad,
		},
		createNeighbor("otherCar", farStyle, {}, variation),
	];
	const frontRow = createRow("front", ["hatchback", "suv"], 0 - (situation.neighborSkewRad ?? 0));
	const rearRow = createRow("rear", ["sedan", "hatchback"], 0);

	return [
		...parkRow(frontRow, spotLengthM + setbackM, 1, variation),
		...parkRow(rearRow, -setbackM, -1, variation),
		...(situation.hasPost ? [createPost(maneuver)] : []),
	];
};

const createMarkings = (situation, { lengthM, widthM }, { minX, maxX }) =>
	situation.isMarked
		? [
				createMarking("spotRearLine", 0, widthM, 0, 0),
				createMarking("spotFrontLine", lengthM, widthM, lengthM, 0),
				createMarking("spotSideLine", 0, widthM, lengthM, widthM),
			]
		: createRange(minX, maxX - 1, 2).map((x) =>
				createMarking("parkingLaneLine", x, widthM, x + 1, widthM),
			);

/** Returns a street with the spot on the right, from x = 0 to x = the spot's length. */
export const buildStreet = (options) => {
	const { maneuver, vehicle, size, situation, customSpot, variation } = options;
	const lengthM = getSpotLengthM(options);
	const widthM = Math.max(2.3, vehicle.widthM + 0.5);
	const laneWidthM = Math.max(3.6, vehicle.widthM + 1.9);
	const roadWidthM = widthM + 2 * laneWidthM;
	const isCurbHigh = Boolean(situation.hasHighCurb);
	const spot = { x: lengthM / 2, y: widthM / 2, headingRad: 0, lengthM, widthM, cornerRadiusM: 0 };
	const bounds = { minX: -DRIVABLE_MARGIN_M, maxX: lengthM + DRIVABLE_MARGIN_M };

	const parkedY = (isCurbHigh ? 0.25 : 0.2) + vehicle.widthM / 2;
	const parkedPose = getCenteredPose(vehicle, { ...spot, y: parkedY });
	const lanePose = {
		x: lengthM + vehicle.rearOverhangM,
		y: widthM + laneWidthM / 2,
		headingRad: 0,
	};

	return {
		roadWidthM,
		spot,
		obstacles: createObstacles(options, lengthM),
		curbs: [createCurb(0, 1, isCurbHigh), createCurb(roadWidthM, -1, false)],
		markings: createMarkings(situation, spot, bounds),
		bounds,
		lane: { minY: widthM, maxY: widthM + laneWidthM },
		startPose: maneuver.hasApproach ? lanePose : parkedPose,
		startOffset: variation.getStartOffset(),
		targetPose: maneuver.goalRegion === "lane" ? lanePose : parkedPose,
		correctionCounts: maneuver.hasPrescribedMoves && !customSpot ? size.correctionCounts : null,
		blocksOverhang: Boolean(situation.blocksOverhang),
	};
};
