import { toRadians } from "../geometry/angles";
import { mirrorName } from "../maneuvers";
import { ORDINARY_AISLE_M } from "../spotSizes";
import { createBayLines, createRowSide, getRowPoint, ROW_SIDES } from "./bayRow";
import {
	CEILING_HEIGHT_M,
	createCurb,
	createWallCurb,
	getCenteredPose,
	PARKED_SIZES,
} from "./elements";

/** The pillar of the "post" situation stands clear of the painted line. */
const POST_GAP_M = 0.1;
/** A very small or large car keeps the aisle that is in proportion to it. */
const ORDINARY_AISLE_RANGE_M = 0.6;

/** @type {Record<string, import("./bayRow").BaySide>} By `customSpot.leftSide` or `rightSide`. */
export const BAY_SIDE_RECORDS = {
	car: {},
	wall: { fixtureType: "wall", isEmpty: true },
	pillar: { fixtureType: "pillar" },
	none: { isEmpty: true },
};

export const hasFixture = ({ leftSide, rightSide }) =>
	[leftSide, rightSide].some((name) => BAY_SIDE_RECORDS[name]?.fixtureType);

/** Returns the length of a bay that nobody has measured. */
const getStandardBayLengthM = (vehicle, neighborStyle) =>
	Math.max(5, (PARKED_SIZES[neighborStyle]?.lengthM ?? 0) + 0.3, vehicle.lengthM + 0.7);

const getBaySize = ({ maneuver, vehicle, size, customSpot }) => {
	if (customSpot) return { widthM: customSpot.widthMm / 1000, aisleM: customSpot.aisleMm / 1000 };
	const sweepRadiusM = Math.hypot(
		vehicle.turningRadiusM + vehicle.widthM / 2,
		vehicle.wheelbaseM + vehicle.frontOverhangM,
	);
	const aisleM = Math.max(
		vehicle.widthM + 1.2,
		size.aisleFactors[maneuver.aisleType] * sweepRadiusM,
	);
	const isOrdinary =
		size.ordinaryAisleType === maneuver.aisleType &&
		Math.abs(aisleM - ORDINARY_AISLE_M) <= ORDINARY_AISLE_RANGE_M;
	return {
		widthM: vehicle.widthM + size.widthMarginM,
		aisleM: isOrdinary ? ORDINARY_AISLE_M : aisleM,
	};
};

/** A custom spot's sides are as seen from the aisle: the far side of a bay on the right is its left. */
const getBaySide = ({ maneuver, situation, customSpot }, sideSign) => {
	if (customSpot) {
		const side = sideSign > 0 ? mirrorName(maneuver.side) : maneuver.side;
		const pillarMm = customSpot[`${side}PillarMm`];
		return {
			...BAY_SIDE_RECORDS[customSpot[`${side}Side`] ?? "car"],
			pillarSetbackM: pillarMm === undefined ? undefined : pillarMm / 1000,
		};
	}
	if (sideSign !== (maneuver.entry === "reverse" ? 1 : -1)) return {};
	return {
		situation,
		...(situation.hasPost && { fixtureType: "pillar", fixtureGapM: POST_GAP_M }),
	};
};

const createObstacles = (row, options) =>
	ROW_SIDES.flatMap((side) =>
		createRowSide(row, side, getBaySide(options, side.sideSign), options.variation),
	).filter(({ bodyStyle }) => !(bodyStyle && options.situation.isMarked));

/** Returns a parking lot with the bays on the right; the spot's axis passes through the origin. */
export const buildParkingLot = (options) => {
	const { maneuver, vehicle, situation, variation, customSpot, isGarage } = options;
	const { widthM, aisleM } = getBaySize(options);
	const standardLengthM = getStandardBayLengthM(vehicle, situation.neighborStyle);
	const lengthM = customSpot?.depthMm ? customSpot.depthMm / 1000 : standardLengthM;
	const angleRad = toRadians(maneuver.bayAngleDeg);
	const depthM = lengthM * Math.sin(angleRad) + widthM * Math.cos(angleRad);
	const row = {
		widthM,
		lengthM,
		standardLengthM,
		depthM,
		angleRad,
		isPerpendicular: maneuver.bayAngleDeg === 90,
		isGarage,
		isMeasured: Boolean(customSpot),
	};
	const spot = {
		...getRowPoint(row, 0, -depthM / 2),
		headingRad: maneuver.entry === "reverse" ? Math.PI - angleRad : -angleRad,
		lengthM,
		widthM,
		cornerRadiusM: 0,
	};

	return {
		roadWidthM: aisleM,
		...(isGarage && { ceilingHeightM: CEILING_HEIGHT_M }),
		spot,
		obstacles: createObstacles(row, options),
		// Outdoors the far side of the aisle is a high curb, because the body may not swing past it.
		curbs: isGarage
			? [createWallCurb(-depthM, 1), createWallCurb(aisleM, -1)]
			: [createCurb(-depthM, 1, Boolean(situation.hasHighCurb)), createCurb(aisleM, -1, true)],
		markings: createBayLines(row),
		bounds: { minX: -20, maxX: 20 },
		lane: { minY: 0, maxY: aisleM },
		startPose: { x: 0, y: aisleM / 2, headingRad: 0 },
		startOffset: variation.getStartOffset(),
		targetPose: getCenteredPose(vehicle, spot),
		correctionCounts: null,
		blocksOverhang: Boolean(isGarage || situation.blocksOverhang),
	};
};
