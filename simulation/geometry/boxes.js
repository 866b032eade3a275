// A box is a rounded rectangle: every point within `cornerRadiusM` of its inner rectangle.
import { toLocalPoint, toWorldPoint } from "./frames";
import { clamp } from "./scalars";

const { abs, cos, hypot, max, sin, sqrt } = Math;

export const CORNER_SIGNS = [
	{ x: 1, y: 1 },
	{ x: -1, y: 1 },
	{ x: -1, y: -1 },
	{ x: 1, y: -1 },
];

const localPoint = { x: 0, y: 0, z: 0 };
const createGap = () => ({ distanceM: 0, corner: { x: 0, y: 0 }, nearest: { x: 0, y: 0 } });
const firstGap = createGap();
const secondGap = createGap();

export const getInnerHalfLengthM = (box) => box.lengthM / 2 - (box.cornerRadiusM ?? 0);

export const getInnerHalfWidthM = (box) => box.widthM / 2 - (box.cornerRadiusM ?? 0);

export const getInnerCorners = (box) =>
	CORNER_SIGNS.map(({ x, y }) =>
		toWorldPoint(box, { x: x * getInnerHalfLengthM(box), y: y * getInnerHalfWidthM(box) }),
	);

/** Returns the distance from a point to an axis-aligned rectangle at the origin; zero inside it. */
const getRectangleDistanceM = (x, y, halfX, halfY) => {
	const outsideX = max(0, abs(x) - halfX);
	const outsideY = max(0, abs(y) - halfY);
	return sqrt(outsideX * outsideX + outsideY * outsideY);
};

/** Returns the distance from `point` to the outline of `box`; zero or negative inside it. */
export const getPointClearanceM = (box, point) => {
	const { x, y } = toLocalPoint(box, point, localPoint);
	const { lengthM, widthM, cornerRadiusM = 0 } = box;
	return (
		getRectangleDistanceM(x, y, lengthM / 2 - cornerRadiusM, widthM / 2 - cornerRadiusM) -
		cornerRadiusM
	);
};

/** `gap` receives the inner corner of `cornerBox` and the point of the inner `box` that are nearest. */
const findCornerGap = (cornerBox, box, gap) => {
	const cornerCos = cos(cornerBox.headingRad);
	const cornerSin = sin(cornerBox.headingRad);
	const cornerHalfX = getInnerHalfLengthM(cornerBox);
	const cornerHalfY = getInnerHalfWidthM(cornerBox);
	const boxCos = cos(box.headingRad);
	const boxSin = sin(box.headingRad);
	const halfX = getInnerHalfLengthM(box);
	const halfY = getInnerHalfWidthM(box);
	gap.distanceM = Infinity;
	for (let index = 0; index < CORNER_SIGNS.length; index++) {
		const offsetX = CORNER_SIGNS[index].x * cornerHalfX;
		const offsetY = CORNER_SIGNS[index].y * cornerHalfY;
		const cornerX = cornerBox.x + offsetX * cornerCos - offsetY * cornerSin;
		const cornerY = cornerBox.y + offsetX * cornerSin + offsetY * cornerCos;
		const deltaX = cornerX - box.x;
		const deltaY = cornerY - box.y;
		const localX = clamp(deltaX * boxCos + deltaY * boxSin, -halfX, halfX);
		const localY = clamp(deltaY * boxCos - deltaX * boxSin, -halfY, halfY);
		const nearestX = box.x + localX * boxCos - localY * boxSin;
		const nearestY = box.y + localX * boxSin + localY * boxCos;
		const distanceM = hypot(cornerX - nearestX, cornerY - nearestY);
		if (distanceM >= gap.distanceM) continue;
		gap.distanceM = distanceM;
		gap.corner.x = cornerX;
		gap.corner.y = cornerY;
		gap.nearest.x = nearestX;
		gap.nearest.y = nearestY;
	}
};

/**
 * Returns the distance between two outlines, negative for an overlap shallower than the sum of the
 * corner radii. `outputPoint` receives the point of `firstBox`'s outline nearest to `secondBox`.
 */
export const getBoxClearanceM = (firstBox, secondBox, outputPoint) => {
	findCornerGap(firstBox, secondBox, firstGap);
	findCornerGap(secondBox, firstBox, secondGap);
	const isFirstCorner = firstGap.distanceM <= secondGap.distanceM;
	const { distanceM } = isFirstCorner ? firstGap : secondGap;
	if (outputPoint) {
		const from = isFirstCorner ? firstGap.corner : secondGap.nearest;
		const to = isFirstCorner ? firstGap.nearest : secondGap.corner;
		const fraction = distanceM > 0 ? firstBox.cornerRadiusM / distanceM : 0;
		outputPoint.x = from.x + (to.x - from.x) * fraction;
		outputPoint.y = from.y + (to.y - from.y) * fraction;
	}
	return distanceM - firstBox.cornerRadiusM - secondBox.cornerRadiusM;
};

/** Returns the axis-aligned extent of the outline of `box`. */
export const getBoxBounds = (box, outputBounds = {}) => {
	const absoluteCos = abs(cos(box.headingRad));
	const absoluteSin = abs(sin(box.headingRad));
	const halfLengthM = getInnerHalfLengthM(box);
	const halfWidthM = getInnerHalfWidthM(box);
	const extentX = halfLengthM * absoluteCos + halfWidthM * absoluteSin + (box.cornerRadiusM ?? 0);
	const extentY = halfLengthM * absoluteSin + halfWidthM * absoluteCos + (box.cornerRadiusM ?? 0);
	outputBounds.minX = box.x - extentX;
	outputBounds.maxX = box.x + extentX;
	outputBounds.minY = box.y - extentY;
	outputBounds.maxY = box.y + extentY;
	return outputBounds;
};

/** Returns the extent of the outline of `box` in the local frame of `frame`. */
export const getLocalBounds = (frame, box) => {
	const { x, y } = toLocalPoint(frame, box, localPoint);
	const { lengthM, widthM, cornerRadiusM } = box;
	const headingRad = box.headingRad - frame.headingRad;
	return getBoxBounds({ x, y, headingRad, lengthM, widthM, cornerRadiusM });
};

const getDiagonalM = ({ lengthM, widthM }) => sqrt(lengthM * lengthM + widthM * widthM);

/** False only when the outlines of the boxes are more than `rangeM` apart. */
export const areBoxesNear = (firstBox, secondBox, rangeM) => {
	const deltaX = firstBox.x - secondBox.x;
	const deltaY = firstBox.y - secondBox.y;
	const reachM = rangeM + (getDiagonalM(firstBox) + getDiagonalM(secondBox)) / 2;
	return deltaX * deltaX + deltaY * deltaY < reachM * reachM;
};

/** The same with fewer false positives, for a `smallBox` beside a long one. */
export const isSmallBoxNear = (box, smallBox, rangeM) =>
	getPointClearanceM(box, smallBox) <= rangeM + getDiagonalM(smallBox) / 2;

/** False only when whatever lies within two results of getBoxBounds is more than `rangeM` apart. */
export const areBoundsNear = (first, second, rangeM) =>
	first.minX - second.maxX <= rangeM &&
	second.minX - first.maxX <= rangeM &&
	first.minY - second.maxY <= rangeM &&
	second.minY - first.maxY <= rangeM;
