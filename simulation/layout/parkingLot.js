import { toRadians } from "../geometry/angles";
import { getBoxBounds } from "../geometry/boxes";
import { createRange } from "../geometry/scalars";
import {
	createCurb,
	createMarking,
	createNeighbor,
	getCenteredPose,
	PARKED_SIZES,
} from "./elements";

const BAYS_PER_SIDE = 5;
/** A neighbor that is too wide for its own bay stays this far from the free one. */
const MIN_LINE_GAP_M = 0.05;
const MIN_NEIGHBOR_GAP_M = 0.25;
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

const getBaySize = ({ maneuver, vehicle, size, customSpot }) => {
	if (customSpot) return { widthM: customSpot.widthMm / 1000, aisleM: customSpot.aisleMm / 1000 };
	const sweepRadiusM = Math.hypot(
		vehicle.turningRadiusM + vehicle.widthM / 2,
		vehicle.wheelbaseM + vehicle.frontOverhangM,
	);
	return {
		widthM: vehicle.widthM + size.widthMarginM,
		aisleM: Math.max(vehicle.widthM + 1.2, size.aisleFactors[maneuver.aisleType] * sweepRadiusM),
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
const createRowSide = (row, { sideSign, roles, bodyStyles }, situation, variation) => {
	let freeOffsetM = row.widthM / 2 + (situation.hasPost ? PILLAR_SIZE_M : MIN_LINE_GAP_M);

	const vehicles = roles.map((role, index) => {
		const ownSituation = index === 0 ? situation : {};
		const vehicle = {
			...createNeighbor(role, bodyStyles[index], ownSituation, variation),
			headingRad: sideSign * (ownSituation.neighborSkewRad ?? 0),
		};
		const halfExtentM = getBoxBounds(vehicle).maxY;
		const offsetM = Math.max(
			(index + 1) * row.widthM + variation.getBayOffsetM(),
			freeOffsetM + halfExtentM,
		);
		freeOffsetM = offsetM + halfExtentM + MIN_NEIGHBOR_GAP_M;
		// Drivers park up to the end of the bay, so a short car stands deeper than a long one.
		const advanceM = Math.max(0, (row.lengthM - vehicle.lengthM) / 2 - variation.getBayEndGapM());
		const isReversed = row.isPerpendicular && variation.isReversed(index);
		return {
			...vehicle,
			...getRowPoint(row, sideSign * offsetM, -row.depthM / 2 - advanceM * Math.sin(row.angleRad)),
			headingRad: vehicle.headingRad - row.angleRad + (isReversed ? Math.PI : 0),
		};
	});
	return situation.hasPost ? [...vehicles, createPillar(row, sideSign)] : vehicles;
};

const createObstacles = (row, { maneuver, situation, variation }) => {
	const innerSideSign = maneuver.entry === "reverse" ? 1 : -1;
	return ROW_SIDES.flatMap((side) =>
		createRowSide(row, side, side.sideSign === innerSideSign ? situation : {}, variation),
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
export const buildParkingLot = (options) => {
	const { maneuver, vehicle, situation, variation } = options;
	const { widthM, aisleM } = getBaySize(options);
	const neighborLengthM = PARKED_SIZES[situation.neighborStyle]?.lengthM ?? 0;
	const lengthM = Math.max(5, neighborLengthM + 0.3, vehicle.lengthM + 0.7);
	const angleRad = toRadians(maneuver.bayAngleDeg);
	const depthM = lengthM * Math.sin(angleRad) + widthM * Math.cos(angleRad);
	const row = { widthM, lengthM, depthM, angleRad, isPerpendicular: maneuver.bayAngleDeg === 90 };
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
		obstacles: situation.isMarked ? [] : createObstacles(row, options),
		// The far side of the aisle is a high curb, because the body may not swing past the aisle.
		curbs: [createCurb(-depthM, 1, Boolean(situation.hasHighCurb)), createCurb(aisleM, -1, true)],
		markings: createBayLines(row),
		bounds: { minX: -20, maxX: 20 },
		lane: { minY: 0, maxY: aisleM },
		startPose: { x: 0, y: aisleM / 2, headingRad: 0 },
		startOffset: variation.getStartOffset(),
		targetPose: getCenteredPose(vehicle, spot),
		correctionCounts: null,
		blocksOverhang: Boolean(situation.blocksOverhang),
	};
};
