// A row is the geometry that all bays of a lot share: { widthM, lengthM, depthM, angleRad, … }.
import { getBoxBounds } from "../geometry/boxes";
import { createRange } from "../geometry/scalars";
import { CEILING_HEIGHT_M, createMarking, createNeighbor } from "./elements";

/**
 * What bounds the free bay on one side.
 * @typedef {object} BaySide
 * @property {"wall" | "pillar"} [fixtureType] It stands between this bay and the next.
 * @property {number} [fixtureGapM] From the middle of the bay's line to the fixture.
 * @property {number} [pillarSetbackM] From the entrance to the nearest face of a pillar.
 * @property {boolean} [isEmpty] The next bay has no car.
 * @property {import("../situations").Situation} [situation] It applies to the nearest car.
 */

export const DEFAULT_PILLAR_SETBACK_M = 0.8;

const BAYS_PER_SIDE = 5;
/** A neighbor that is too wide for its own bay stays this far from the free one, and from a fixture. */
const MIN_LINE_GAP_M = 0.05;
const MIN_NEIGHBOR_GAP_M = 0.25;
const MIN_END_GAP_M = 0.05;
export const FIXTURE_WIDTHS_M = { pillar: 0.36, wall: 0.24 };
const FIXTURE_CORNER_RADIUS_M = 0.04;

/** The parked cars on each side of the bay, nearest first. Near is the side that is passed first. */
export const ROW_SIDES = [
	{ sideSign: -1, roles: ["nearNeighbor", "secondNearNeighbor"], bodyStyles: ["hatchback", "suv"] },
	{
		sideSign: 1,
		roles: ["farNeighbor", "secondFarNeighbor", "thirdFarNeighbor"],
		bodyStyles: ["sedan", "hatchback", "suv"],
	},
];

/** Returns the point at `y` that is `offsetM` from the bay's axis, positive toward the far side. */
export const getRowPoint = (row, offsetM, y) => ({
	x: (offsetM - y * Math.cos(row.angleRad)) / Math.sin(row.angleRad),
	y,
});

/** Returns a pillar, or a wall as long as the bay, whose inner face is `edgeM` from the bay's axis. */
const createFixture = (row, obstacleType, sideSign, edgeM, setbackM = DEFAULT_PILLAR_SETBACK_M) => {
	const widthM = FIXTURE_WIDTHS_M[obstacleType];
	const sin = Math.sin(row.angleRad);
	const [startM, lengthM] = obstacleType === "wall" ? [0, row.depthM / sin] : [setbackM, widthM];
	const y = -(startM + lengthM / 2) * sin - (widthM / 2) * Math.cos(row.angleRad);
	return {
		obstacleType,
		role: obstacleType,
		...getRowPoint(row, sideSign * (edgeM + widthM / 2), y),
		headingRad: -row.angleRad,
		lengthM,
		widthM,
		cornerRadiusM: FIXTURE_CORNER_RADIUS_M,
		heightM: CEILING_HEIGHT_M,
	};
};

/**
 * Returns `vehicle` in its bay. Its distance from the entrance is that in a bay of the standard
 * length, so a longer bay never brings it closer to the path. A short bay holds a shorter car.
 */
const parkNeighbor = (row, vehicle, offsetM, rowIndex, variation) => {
	const spareM = row.standardLengthM - vehicle.lengthM;
	// Drivers park up to the end of the bay, so a short car stands deeper than a long one.
	const setbackM = Math.max(spareM / 2, spareM - variation.getBayEndGapM());
	const maxLengthM = row.lengthM - setbackM - MIN_END_GAP_M;
	const isShortened = row.lengthM < row.standardLengthM && vehicle.lengthM > maxLengthM;
	const { wheelbaseM, ...outline } = vehicle;
	const body = isShortened ? { ...outline, lengthM: maxLengthM } : vehicle;
	const overlapM = row.isGarage ? Math.max(0, body.lengthM - maxLengthM) : 0;
	const advanceM = setbackM - overlapM + (body.lengthM - row.lengthM) / 2;
	const isReversed = row.isPerpendicular && variation.isReversed(rowIndex);
	return {
		...body,
		...getRowPoint(row, offsetM, -row.depthM / 2 - advanceM * Math.sin(row.angleRad)),
		headingRad: vehicle.headingRad - row.angleRad + (isReversed ? Math.PI : 0),
	};
};

/**
 * Returns the obstacles on one side of the bay. A garage has a pillar beyond the first car, or beyond
 * the last where the bay has its own or was measured without one.
 * @param {BaySide} baySide
 */
export const createRowSide = (row, { sideSign, roles, bodyStyles }, baySide, variation) => {
	const { fixtureType, fixtureGapM = 0, pillarSetbackM, isEmpty, situation = {} } = baySide;
	const fixtures = [];
	let freeOffsetM = row.widthM / 2 + MIN_LINE_GAP_M;
	const addFixture = (obstacleType, edgeM) => {
		fixtures.push(createFixture(row, obstacleType, sideSign, edgeM, pillarSetbackM));
		freeOffsetM = edgeM + FIXTURE_WIDTHS_M[obstacleType] + MIN_LINE_GAP_M;
	};
	if (fixtureType) addFixture(fixtureType, row.widthM / 2 + fixtureGapM);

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
		if (row.isGarage && index === (fixtureType || row.isMeasured ? roles.length - 1 : 0)) {
			const lineEdgeM = (index + 1.5) * row.widthM - FIXTURE_WIDTHS_M.pillar / 2;
			addFixture("pillar", Math.max(lineEdgeM, offsetM + halfExtentM + MIN_LINE_GAP_M));
		}
		return parkNeighbor(row, vehicle, sideSign * offsetM, index, variation);
	});
	return [...vehicles.slice(isEmpty ? 1 : 0), ...fixtures];
};

/** `lineNumber` counts away from the bay: -1 and 1 are its near and far lines. */
export const createBayLines = (row) =>
	createRange(-BAYS_PER_SIDE - 0.5, BAYS_PER_SIDE + 0.5, 1).map((bayOffset) => {
		const aisleEnd = getRowPoint(row, bayOffset * row.widthM, 0);
		const curbEnd = getRowPoint(row, bayOffset * row.widthM, -row.depthM);
		return {
			...createMarking("bayLine", aisleEnd.x, aisleEnd.y, curbEnd.x, curbEnd.y),
			lineNumber: bayOffset + Math.sign(bayOffset) / 2,
		};
	});
