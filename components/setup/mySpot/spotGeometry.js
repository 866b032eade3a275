import { toLocalPoint, toWorldPoint } from "../../../simulation/geometry/frames";
import { getPathRegion } from "../../../simulation/layout/regions";

/** Of a wider aisle the drawing shows only this much, so that the bay stays readable. */
const MAX_VISIBLE_AISLE_M = 3.4;
const LINE_OFFSET_M = 0.45;
const LABEL_OFFSET_M = 1.15;
const LABEL_MARGIN_M = 0.7;
/** Beyond whatever stands beside the bay. */
const SIDE_OFFSET_M = 3.5;
const END_MARGIN_M = 1.5;

const createDimension = (key, ends, labelPoint) => ({
	key,
	ends,
	labelPoint: labelPoint ?? { x: (ends[0].x + ends[1].x) / 2, y: (ends[0].y + ends[1].y) / 2 },
});

const listGapDimensions = ({ spot, roadSign }) => [
	createDimension(
		"lengthMm",
		[0, spot.lengthM].map((x) => ({ x, y: roadSign * (spot.widthM + LINE_OFFSET_M) })),
	),
];

const listBayDimensions = ({ spot, roadSign, roadWidthM }) => {
	const inwardSign = -roadSign * Math.sign(Math.sin(spot.headingRad));
	/** `depthM` is from the bay's center toward its closed end, and `sideM` to the left of that direction. */
	const getPoint = (depthM, sideM) =>
		toWorldPoint(spot, { x: inwardSign * depthM, y: inwardSign * sideM });
	const [halfLengthM, halfWidthM] = [spot.lengthM / 2, spot.widthM / 2];
	const getAislePoint = (distanceM) => ({ x: 0, y: roadSign * distanceM });
	return [
		createDimension(
			"widthMm",
			[1, -1].map((sign) => getPoint(halfLengthM + LINE_OFFSET_M, sign * halfWidthM)),
			getPoint(halfLengthM + LABEL_OFFSET_M, 0),
		),
		createDimension(
			"depthMm",
			[1, -1].map((sign) => getPoint(sign * halfLengthM, -halfWidthM - SIDE_OFFSET_M)),
		),
		createDimension(
			"aisleMm",
			[0, roadWidthM].map(getAislePoint),
			getAislePoint(Math.min(roadWidthM, MAX_VISIBLE_AISLE_M) / 2),
		),
	];
};

/** Returns `layout` with only the bay's own lines and what the form puts beside it. */
const isolateBay = (layout) => ({
	...layout,
	obstacles: layout.obstacles.filter(
		(obstacle) => Math.abs(toLocalPoint(layout.spot, obstacle).y) < 1.5 * layout.spot.widthM,
	),
	markings: layout.markings.filter(({ lineNumber }) => Math.abs(lineNumber) === 1),
});

/** Returns what SpotDrawing shows of `layout`. A bay on the right lies below its aisle until it is turned. */
export const getSpotGeometry = (layout) => {
	const isBay = layout.siteType === "lot";
	const parkedPose = layout.maneuver.hasApproach ? layout.targetPose : layout.startPose;
	const dimensions = (isBay ? listBayDimensions : listGapDimensions)(layout);
	const region = getPathRegion(layout, [parkedPose]);
	const labelXs = dimensions.map(({ labelPoint }) => labelPoint.x);
	const labelYs = dimensions.map(({ labelPoint }) => labelPoint.y);

	return {
		layout: isBay ? isolateBay(layout) : layout,
		parkedPose,
		dimensions,
		isUpsideDown: isBay && layout.roadSign > 0,
		region: {
			minX: Math.min(region.minX, ...labelXs) - END_MARGIN_M,
			maxX: Math.max(region.maxX, ...labelXs) + END_MARGIN_M,
			minY: Math.min(region.minY, Math.min(...labelYs) - LABEL_MARGIN_M),
			maxY: Math.max(region.maxY, Math.max(...labelYs) + LABEL_MARGIN_M),
		},
	};
};
