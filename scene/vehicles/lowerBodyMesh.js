import { getPanelOffset, REAR_PILLAR_RADII_M } from "../../simulation/body/greenhouse";
import {
	getCornerPoint,
	getHoodZ,
	getTopEdgeZ,
	getWallLevel,
	getWallProfile,
} from "../../simulation/body/lowerBody";
import { CORNER_RADIUS_M } from "../../simulation/vehicle";
import { toCoordinates } from "./panelShapes";
import { TRIM_SURFACES } from "./surfaces";

const ARCH_GAP_M = 0.045;
const ARCH_SEGMENT_COUNT = 7;

/** How far a lamp reaches along the flat end face, beyond the corner arc. */
export const LAMP_REACH_M = 0.19;

/** Indices into the wall profile. */
const SILL_LEVEL = 0;
const BUMPER_LEVEL = 1;
const LAMP_LEVEL = 4;

const DETAILS = {
	near: { cornerSegmentCount: 4, levels: [0, 1, 2, 3, 4, 5, 6], hoodFractions: [1, 0.72, 0.38, 0] },
	far: { cornerSegmentCount: 1, levels: [1, 4, 5, 6], hoodFractions: [1, 0] },
};

/** Returns the (x, z) edge of the wheel arch at `axleX`, front to rear, `marginM` larger. */
export const getArchOutline = (body, axleX, marginM = 0) => {
	const radiusM = body.wheelRadiusM + ARCH_GAP_M + marginM;
	const startRad = Math.asin((body.sillZ - body.wheelRadiusM) / radiusM);
	return Array.from({ length: ARCH_SEGMENT_COUNT + 1 }, (_, index) => {
		const angleRad = startRad + ((Math.PI - 2 * startRad) * index) / ARCH_SEGMENT_COUNT;
		// The arch's legs are nearly upright, so that x decreases along the whole outline.
		const isLeg = index % ARCH_SEGMENT_COUNT === 0;
		const cosine = isLeg ? 1.02 * Math.sign(Math.cos(angleRad)) : Math.cos(angleRad);
		return [axleX + radiusM * cosine, body.wheelRadiusM + radiusM * Math.sin(angleRad)];
	});
};

/** Returns the height of the wall's lower edge at `x`: the sill or a wheel arch. */
export const getLowerEdgeZ = (body, x) => {
	const axleDistanceM = Math.min(Math.abs(x), Math.abs(x - body.wheelbaseM));
	const squaredRiseM = (body.wheelRadiusM + ARCH_GAP_M) ** 2 - axleDistanceM ** 2;
	return squaredRiseM > 0 ? body.wheelRadiusM + Math.sqrt(squaredRiseM) : body.sillZ;
};

export const isOnFlank = (body, x) =>
	x > body.rearX + CORNER_RADIUS_M && x < body.frontX - CORNER_RADIUS_M;

/* A column is one vertical line of the wall's grid: { profile, bottomZ, getPoint(level) }. */

/** Returns the columns from the middle of the `end` face around the corner to the flank. */
const getEndColumns = (body, end, segmentCount, hasArches) => {
	const profile = getWallProfile(body, end === "front" ? body.noseZ : body.beltZ);
	const getArcPoint = (angleRad, level) => getCornerPoint(body, end, angleRad, level);
	const columns = [0, body.halfWidthM - CORNER_RADIUS_M - LAMP_REACH_M].map((y) => ({
		profile,
		bottomZ: 0,
		getPoint: (level) => [getArcPoint(0, level).x, y, level.z],
	}));
	for (let index = 0; index <= segmentCount; index++) {
		const angleRad = (index * Math.PI) / 2 / segmentCount;
		columns.push({
			profile,
			bottomZ: hasArches ? getLowerEdgeZ(body, getArcPoint(angleRad, profile[BUMPER_LEVEL]).x) : 0,
			getPoint: (level) => toCoordinates(getArcPoint(angleRad, level)),
		});
	}
	return columns;
};

const getFlankColumns = (body, hasArches) => {
	const archPoints = hasArches ? [0, body.wheelbaseM].flatMap((x) => getArchOutline(body, x)) : [];
	return [...archPoints, [body.cowlX, hasArches ? getLowerEdgeZ(body, body.cowlX) : 0]]
		.filter(([x]) => isOnFlank(body, x))
		.sort((first, second) => second[0] - first[0])
		.map(([x, bottomZ]) => ({
			profile: getWallProfile(body, getTopEdgeZ(body, x)),
			bottomZ,
			getPoint: (level) => [x, body.halfWidthM - level.side, level.z],
		}));
};

/** Returns the grid of the left wall: `rings` from the sill up, each from the nose to the tail. */
export const createWallGrid = (body, detail) => {
	const { cornerSegmentCount, levels } = DETAILS[detail];
	const hasArches = detail === "near";
	const frontColumns = getEndColumns(body, "front", cornerSegmentCount, hasArches);
	const columns = [
		...frontColumns,
		...getFlankColumns(body, hasArches),
		...getEndColumns(body, "rear", cornerSegmentCount, hasArches).reverse(),
	];
	const rings = levels.map((levelIndex) =>
		columns.map(({ profile, bottomZ, getPoint }) =>
			getPoint(
				profile[levelIndex].z < bottomZ ? getWallLevel(profile, bottomZ) : profile[levelIndex],
			),
		),
	);
	return { rings, endColumnCount: frontColumns.length, ...DETAILS[detail] };
};

const addWall = (builder, { rings, levels, endColumnCount }, surfaces, detail) => {
	const lastColumn = rings[0].length - 2;
	const isLampColumn = (column) => column > 0 && column < endColumnCount - 1;

	builder.addLoft(rings, (row, column) => {
		const lower = rings[row];
		const upper = rings[row + 1];
		const isInsideArch =
			lower[column][2] === upper[column][2] && lower[column + 1][2] === upper[column + 1][2];
		if (isInsideArch) return null;
		if (levels[row] === SILL_LEVEL) return TRIM_SURFACES.plastic;
		// The far level has no decals for the lamps and the grille, so it colors cells of the wall.
		if (detail === "far" && levels[row] === LAMP_LEVEL) {
			if (column === 0) return TRIM_SURFACES.plastic;
			if (isLampColumn(column)) return surfaces.headlight;
			if (isLampColumn(lastColumn - column)) return surfaces.tailLight;
		}
		if (levels[row] === BUMPER_LEVEL) return surfaces.lowerPaint;
		return levels[row] < LAMP_LEVEL ? surfaces.paint : surfaces.shoulderPaint;
	});
};

const addHood = (builder, body, { rings, hoodFractions }, surfaces) => {
	const windshieldX = getPanelOffset(body.panels.front, body.windows.windshield.bottom.z);
	const edge = rings[rings.length - 1].slice(2).filter(([x]) => x >= body.cowlX);
	edge.push([windshieldX, body.cabinHalfWidthM]);
	const strips = hoodFractions.map((fraction) =>
		edge.map(([x, y]) => [x, y * fraction, getHoodZ(body, x, y * fraction)]),
	);
	builder.addLoft(strips, (_, column) =>
		column === edge.length - 2 ? TRIM_SURFACES.plastic : surfaces.paint,
	);
};

const addLoadBed = (builder, body, edge, surfaces) => {
	const railWidthM = 0.06;
	const frontX = body.deckX - railWidthM;
	const rim = edge.map(([x, y, z]) => [
		Math.min(frontX, x + railWidthM),
		Math.max(0, y - railWidthM),
		z,
	]);
	const floor = rim.map(([x, y]) => [x, y, 2 * body.wheelRadiusM + ARCH_GAP_M + 0.01]);
	builder.addLoft([edge, rim, floor], (row) => (row ? TRIM_SURFACES.loadBed : surfaces.paint), {
		isSmooth: false,
	});
	builder.addPolygon(floor, TRIM_SURFACES.plastic);
};

const addDeck = (builder, { body, detail }, { rings, endColumnCount }, surfaces) => {
	const frontX = body.deckX + REAR_PILLAR_RADII_M.x;
	const edge = [
		[frontX, 0, body.beltZ],
		[frontX, body.cabinHalfWidthM, body.beltZ],
		...rings[rings.length - 1].slice(-endColumnCount),
	];
	const hasLoadBed = body.bodyStyle === "pickup" && body.deckX - body.rearX > 0.5;
	if (hasLoadBed && detail === "near") addLoadBed(builder, body, edge, surfaces);
	else builder.addPolygon(edge, hasLoadBed ? TRIM_SURFACES.loadBed : surfaces.paint);
};

/** Adds the left half of the body below the windows. */
export const addLowerBody = (builder, { body, detail }, wallGrid, surfaces) => {
	addWall(builder, wallGrid, surfaces, detail);
	addHood(builder, body, wallGrid, surfaces);
	addDeck(builder, { body, detail }, wallGrid, surfaces);
};
