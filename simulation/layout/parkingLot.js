import { toRadians } from "../geometry/angles";
import { getBoxBounds } from "../geometry/boxes";
import { createRange } from "../geometry/scalars";
import {
	createCurb,
	createMarking,
	createParkedVehicle,
	getCenteredPose,
	PARKED_SIZES,
	SKEW_RAD,
} from "./elements";

const BAY_MARGINS_M = { roomy: 1, medium: 0.8, tight: 0.65, veryTight: 0.5 };

/** The aisle as a multiple of the radius that the outer front corner sweeps at full lock. */
const AISLE_FACTORS = {
	forward: { roomy: 1.35, medium: 1.35, tight: 1, veryTight: 0.92 },
	reverse: { roomy: 1.1, medium: 1, tight: 0.9, veryTight: 0.82 },
	angled: { roomy: 0.8, medium: 0.72, tight: 0.62, veryTight: 0.6 },
};

const BAYS_PER_SIDE = 5;
const MIN_NEIGHBOR_WIDTH_M = 1.5;
const PILLAR_SIZE_M = 0.36;
const PILLAR_INTRUSION_M = 0.05;
const PILLAR_SETBACK_M = 1;

/** The parked cars on each side of the bay, nearest first. Near is the side that is passed first. */
const ROW_SIDES = [
	{ sideSign: -1, roles: ["nearNeighbor", "secondNearNeighbor"], bodyStyles: ["hatchback", "suv"] },
	{
		sideSign: 1,
		roles: ["farNeighbor", "secondFarNeighbor", "thirdFarNeighbor"],
		bodyStyles: ["sedan", "hatchback", "suv"],
	},
];

const getBaySize = ({ customSpot, spotSize }, maneuver, vehicle) => {
	if (customSpot) return { widthM: customSpot.widthMm / 1000, aisleM: customSpot.aisleMm / 1000 };
	const factors = AISLE_FACTORS[maneuver.family === "angled" ? "angled" : maneuver.entry];
	const sweepRadiusM = Math.hypot(
		vehicle.turningRadiusM + vehicle.widthM / 2,
		vehicle.wheelbaseM + vehicle.frontOverhangM,
	);
	return {
		widthM: vehicle.widthM + BAY_MARGINS_M[spotSize],
		aisleM: Math.max(vehicle.widthM + 1.2, factors[spotSize] * sweepRadiusM),
	};
};

/** Returns the point at `y` that is `offsetM` from the bay's axis, positive toward the far side. */
const getRowPoint = (row, offsetM, y) => ({
	x: (offsetM - y * Math.cos(row.angleRad)) / Math.sin(row.angleRad),
	y,
});

const createPillar = (row, sideSign) => ({
	obstacleType: "pillar",
	role: "pillar",
	...getRowPoint(
		row,
		sideSign * ((row.widthM + PILLAR_SIZE_M) / 2 - PILLAR_INTRUSION_M),
		-PILLAR_SETBACK_M,
	),
	headingRad: -row.angleRad,
	lengthM: PILLAR_SIZE_M,
	widthM: PILLAR_SIZE_M,
	cornerRadiusM: 0.04,
	heightM: 2.6,
});

/** Returns the obstacles on one side of the bay; `situation` applies to the nearest of them. */
const createRowSide = (row, { sideSign, roles, bodyStyles }, situation) => {
	const hasPillar = situation === "post";
	let freeOffsetM = row.widthM / 2 + (hasPillar ? PILLAR_SIZE_M : 0.1);

	const vehicles = roles.map((role, index) => {
		const isVan = index === 0 && situation === "van";
		const bodyStyle = isVan ? "van" : bodyStyles[index];
		const maxWidthM = isVan ? Infinity : Math.max(MIN_NEIGHBOR_WIDTH_M, row.widthM - 0.5);
		const vehicle = createParkedVehicle(role, bodyStyle, {
			widthM: Math.min(PARKED_SIZES[bodyStyle].widthM, maxWidthM),
			headingRad: index === 0 && situation === "angledCar" ? sideSign * SKEW_RAD : 0,
		});
		const halfExtentM = getBoxBounds(vehicle).maxY;
		const offsetM = Math.max((index + 1) * row.widthM, freeOffsetM + halfExtentM);
		freeOffsetM = offsetM + halfExtentM + 0.25;
		const isBackedIn = index === 1 && row.isPerpendicular;
		return {
			...vehicle,
			...getRowPoint(row, sideSign * offsetM, -row.depthM / 2),
			headingRad: vehicle.headingRad - row.angleRad + (isBackedIn ? Math.PI : 0),
		};
	});
	return hasPillar ? [...vehicles, createPillar(row, sideSign)] : vehicles;
};

const createObstacles = (row, maneuver, situation) => {
	if (situation === "markedSpot") return [];
	const innerSideSign = maneuver.entry === "reverse" ? 1 : -1;
	return ROW_SIDES.flatMap((side) =>
		createRowSide(row, side, side.sideSign === innerSideSign ? situation : "none"),
	);
};

/** `lineNumber` counts away from the bay: -1 and 1 are its near and far lines. */
const createBayLines = (row) =>
	createRange(-BAYS_PER_SIDE - 0.5, BAYS_PER_SIDE + 0.5, 1).map((bayOffset) => {
		const aisleEnd = getRowPoint(row, bayOffset * row.widthM, 0);
		const curbEnd = getRowPoint(row, bayOffset * row.widthM, -row.depthM);
		return {
			...createMarking("bayLine", aisleEnd.x, aisleEnd.y, curbEnd.x, curbEnd.y),
			lineNumber: bayOffset + Math.sign(bayOffset) / 2,
		};
	});

/** Returns a parking lot with the bays on the right; the spot's axis passes through the origin. */
export const buildParkingLot = (scenario, maneuver, vehicle) => {
	const { widthM, aisleM } = getBaySize(scenario, maneuver, vehicle);
	const minLengthM = scenario.obstacle === "van" ? PARKED_SIZES.van.lengthM + 0.3 : 5;
	const lengthM = Math.max(minLengthM, vehicle.lengthM + 0.7);
	const isPerpendicular = maneuver.family === "perpendicular";
	const angleRad = toRadians(isPerpendicular ? 90 : 60);
	const depthM = lengthM * Math.sin(angleRad) + widthM * Math.cos(angleRad);
	const row = { widthM, depthM, angleRad, isPerpendicular };
	const spot = {
		...getRowPoint(row, 0, -depthM / 2),
		headingRad: maneuver.entry === "reverse" ? Math.PI - angleRad : -angleRad,
		lengthM,
		widthM,
		cornerRadiusM: 0,
	};

	return {
		roadWidthM: aisleM,
		spot,
		obstacles: createObstacles(row, maneuver, scenario.obstacle),
		// The far side of the aisle is a high curb, because the body may not swing past the aisle.
		curbs: [createCurb(-depthM, 1, scenario.obstacle === "highCurb"), createCurb(aisleM, -1, true)],
		markings: createBayLines(row),
		bounds: { minX: -20, maxX: 20 },
		lane: { minY: 0, maxY: aisleM },
		startPose: {
			x: maneuver.entry === "reverse" ? -3 : -vehicle.turningRadiusM - 4,
			y: aisleM / 2,
			headingRad: 0,
		},
		targetPose: getCenteredPose(vehicle, spot),
	};
};
