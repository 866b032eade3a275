import { createSurface, getRectangleOutline, getRing, scaleColor } from "../../geometry";
import { addOccluder } from "../scenery";
import { TRIM_COLOR } from "./buildingParts";

const TRIM = createSurface(TRIM_COLOR);
const COURSE_RATIOS = [0, 0.25, 0.5, 0.75, 1];

/** Adds a gabled roof on `block`. Its ridge runs along the street unless `isGableInFront`. */
export const addGabledRoof = (scenery, block, options) => {
	const { structures, details, proxies } = scenery;
	const { riseM, roofColor, wallColor, isGableInFront, eaveM = 0.45 } = options;
	const halfSizesM = [(block.maxX - block.minX) / 2, (block.maxY - block.minY) / 2];
	const [halfLengthM, halfSpanM] = isGableInFront ? halfSizesM.reverse() : halfSizesM;
	const frame = {
		x: (block.minX + block.maxX) / 2,
		y: (block.minY + block.maxY) / 2,
		z: block.heightM,
		headingRad: isGableInFront ? Math.PI / 2 : 0,
	};
	const endX = halfLengthM + eaveM;
	const eaveY = -halfSpanM - eaveM;
	const eaveZ = (-riseM * eaveM) / halfSpanM;
	const thicknessM = eaveM / 2;
	const tiles = [createSurface(roofColor), createSurface(scaleColor(roofColor, 0.93))];
	const courses = COURSE_RATIOS.map((ratio) =>
		[-endX, endX].map((x) => [
			x,
			eaveY * (1 - ratio),
			eaveZ + (riseM - eaveZ) * ratio + thicknessM,
		]),
	);
	const getEdge = (liftM) => [
		[-endX, 0, riseM + liftM],
		[-endX, eaveY, eaveZ + liftM],
		[endX, eaveY, eaveZ + liftM],
		[endX, 0, riseM + liftM],
	];
	const gable = [
		[halfLengthM, -halfSpanM, 0],
		[halfLengthM, halfSpanM, 0],
		[halfLengthM, 0, riseM],
	];
	const addHalves = (builder, addHalf) => {
		for (const turnRad of [0, Math.PI]) {
			builder.withTransform({ ...frame, headingRad: frame.headingRad + turnRad }, addHalf);
		}
	};
	addHalves(structures, () => structures.addPolygon(gable, createSurface(wallColor)));
	structures.withTransform(frame, () => {
		const maxY = halfSpanM / 2;
		addOccluder(scenery, {
			minX: -halfLengthM,
			maxX: halfLengthM,
			minY: -maxY,
			maxY,
			heightM: riseM / 2,
		});
	});
	addHalves(proxies, () => proxies.addLoft([courses[0], courses[courses.length - 1]], tiles[0]));
	addHalves(details, () => {
		details.addLoft(courses, (row) => tiles[row % 2], { isSmooth: false });
		details.addLoft([getEdge(0), getEdge(thicknessM)], TRIM, { isSmooth: false });
		details.addPolygon(getEdge(0).reverse(), TRIM);
	});
};

export const addHippedRoof = (
	{ structures },
	{ minX, maxX, minY, maxY, heightM },
	riseM,
	color,
) => {
	const getInsetRing = (insetM, z) =>
		getRing(getRectangleOutline(minX + insetM, minY + insetM, maxX - insetM, maxY - insetM), z);
	const ridgeInsetM = Math.min(maxX - minX, maxY - minY) / 2;
	const rings = [
		getInsetRing(-0.5, heightM),
		getInsetRing(-0.5, heightM + 0.15),
		getInsetRing(ridgeInsetM, heightM + riseM),
	];
	structures.addLoft(rings, createSurface(color), { isClosed: true, isSmooth: false });
	structures.addPolygon(rings[0].reverse(), TRIM);
};
