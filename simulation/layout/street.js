import { getBoxBounds } from "../geometry/boxes";
import { createRange } from "../geometry/scalars";
import {
	createCurb,
	createMarking,
	createParkedVehicle,
	getCenteredPose,
	SKEW_RAD,
} from "./elements";

const SPOT_MARGINS_M = { roomy: 1.8, medium: 1.2, tight: 0.9, veryTight: 0.7 };
const FORWARD_ENTRY_LENGTH_M = 4.5;
/** A nose that may not overhang the curb needs this many of its leads to pull the tail in. */
const NOSE_LEAD_FACTOR = 3.85;
const DIAGONAL_MARGIN_M = 0.2;
const PARKED_CURB_DISTANCE_M = 0.15;
const PARKED_SPACING_M = 1.3;
/** Cars stand this far outside a painted box, so the box and not the gap is the limit. */
const MARKED_SPOT_SETBACK_M = 0.25;
const POST_RADIUS_M = 0.06;
const DRIVABLE_MARGIN_M = 20;

export const isOverhangBlocked = (situation) => situation === "highCurb" || situation === "post";

/** Returns the distance from the rear axle to the centers of the front corners. */
export const getNoseLeadM = ({ wheelbaseM, frontOverhangM, cornerRadiusM }) =>
	wheelbaseM + frontOverhangM - cornerRadiusM;

const getSpotLengthM = (scenario, maneuver, vehicle) => {
	const { lengthM, widthM } = vehicle;
	if (scenario.customSpot) return scenario.customSpot.lengthMm / 1000;
	const marginM = SPOT_MARGINS_M[scenario.spotSize];
	if (maneuver.family === "forwardParallel") {
		const minLengthM = isOverhangBlocked(scenario.obstacle)
			? NOSE_LEAD_FACTOR * getNoseLeadM(vehicle)
			: 0;
		return Math.max(2 * lengthM + FORWARD_ENTRY_LENGTH_M, minLengthM) + marginM;
	}
	// A car cannot turn into a gap that is shorter than its diagonal.
	return Math.max(lengthM + marginM, Math.hypot(lengthM, widthM) + DIAGONAL_MARGIN_M);
};

/** Parks `vehicles` in a row that starts at `startX` and runs in `direction` along x. */
const parkRow = (vehicles, startX, direction) => {
	let edgeX = startX;
	return vehicles.map((vehicle) => {
		const { maxX: halfExtentX, maxY: halfExtentY } = getBoxBounds(vehicle);
		const x = edgeX + direction * halfExtentX;
		edgeX = x + direction * (halfExtentX + PARKED_SPACING_M);
		// A skewed car has its nose at the curb and its tail toward the lane.
		const curbDistanceM = vehicle.headingRad === 0 ? PARKED_CURB_DISTANCE_M : 0;
		return { ...vehicle, x, y: curbDistanceM + halfExtentY };
	});
};

const createPost = (maneuver) => ({
	obstacleType: "post",
	role: "post",
	// Where the nose swings over the curb on a forward entry, and the tail otherwise.
	x: maneuver.family === "forwardParallel" ? 5.8 : 0.9,
	y: -0.24,
	headingRad: 0,
	lengthM: 2 * POST_RADIUS_M,
	widthM: 2 * POST_RADIUS_M,
	cornerRadiusM: POST_RADIUS_M,
	heightM: 1.15,
});

const createObstacles = (situation, maneuver, spotLengthM) => {
	const setbackM = situation === "markedSpot" ? MARKED_SPOT_SETBACK_M : 0;
	// The van takes the position of the car that the path goes around.
	const vanRole = maneuver.family === "forwardParallel" ? "rearCar" : "frontCar";
	const createNeighbor = (role, bodyStyle, placement) =>
		createParkedVehicle(
			role,
			situation === "van" && role === vanRole ? "van" : bodyStyle,
			placement,
		);
	const frontRow = [
		createNeighbor("frontCar", "hatchback", {
			headingRad: situation === "angledCar" ? -SKEW_RAD : 0,
		}),
		createParkedVehicle("otherCar", "suv"),
	];
	const rearRow = [
		createNeighbor("rearCar", "sedan"),
		createParkedVehicle("otherCar", "hatchback"),
	];

	return [
		...parkRow(frontRow, spotLengthM + setbackM, 1),
		...parkRow(rearRow, -setbackM, -1),
		...(situation === "post" ? [createPost(maneuver)] : []),
	];
};

const createMarkings = (situation, { lengthM, widthM }, { minX, maxX }) =>
	situation === "markedSpot"
		? [
				createMarking("spotRearLine", 0, widthM, 0, 0),
				createMarking("spotFrontLine", lengthM, widthM, lengthM, 0),
				createMarking("spotSideLine", 0, widthM, lengthM, widthM),
			]
		: createRange(minX, maxX - 1, 2).map((x) =>
				createMarking("parkingLaneLine", x, widthM, x + 1, widthM),
			);

/** Returns a street with the spot on the right, from x = 0 to x = the spot's length. */
export const buildStreet = (scenario, maneuver, vehicle) => {
	const lengthM = getSpotLengthM(scenario, maneuver, vehicle);
	const widthM = Math.max(2.3, vehicle.widthM + 0.5);
	const laneWidthM = Math.max(3.6, vehicle.widthM + 1.9);
	const roadWidthM = widthM + 2 * laneWidthM;
	const isCurbHigh = scenario.obstacle === "highCurb";
	const spot = { x: lengthM / 2, y: widthM / 2, headingRad: 0, lengthM, widthM, cornerRadiusM: 0 };
	const bounds = { minX: -DRIVABLE_MARGIN_M, maxX: lengthM + DRIVABLE_MARGIN_M };

	const parkedY = (isCurbHigh ? 0.25 : 0.2) + vehicle.widthM / 2;
	const parkedPose = getCenteredPose(vehicle, { ...spot, y: parkedY });
	const getLanePose = (x) => ({ x, y: widthM + laneWidthM / 2, headingRad: 0 });
	const isPullOut = maneuver.family === "pullOut";

	return {
		roadWidthM,
		spot,
		obstacles: createObstacles(scenario.obstacle, maneuver, lengthM),
		curbs: [createCurb(0, 1, isCurbHigh), createCurb(roadWidthM, -1, false)],
		markings: createMarkings(scenario.obstacle, spot, bounds),
		bounds,
		lane: { minY: widthM, maxY: widthM + laneWidthM },
		startPose: isPullOut
			? parkedPose
			: getLanePose(maneuver.entry === "reverse" ? lengthM - 3 : -6),
		targetPose: isPullOut ? getLanePose(lengthM + vehicle.rearOverhangM) : parkedPose,
	};
};
