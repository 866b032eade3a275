// A box is a rounded rectangle: every point within `cornerRadiusM` of its inner rectangle.
import { toLocalPoint, toWorldPoint } from "./frames";
import { clamp } from "./scalars";

export const CORNER_SIGNS = [
	{ x: 1, y: 1 },
	{ x: -1, y: 1 },
	{ x: -1, y: -1 },
	{ x: 1, y: -1 },
];

const cornerPoint = { x: 0, y: 0, z: 0 };
const nearestPoint = { x: 0, y: 0, z: 0 };

export const getInnerHalfLengthM = (box) => box.lengthM / 2 - (box.cornerRadiusM ?? 0);

export const getInnerHalfWidthM = (box) => box.widthM / 2 - (box.cornerRadiusM ?? 0);

const getInnerCorner = (box, cornerIndex, outputPoint = {}) => {
	outputPoint.x = CORNER_SIGNS[cornerIndex].x * getInnerHalfLengthM(box);
	outputPoint.y = CORNER_SIGNS[cornerIndex].y * getInnerHalfWidthM(box);
	return toWorldPoint(box, outputPoint, outputPoint);
};

export const getInnerCorners = (box) => CORNER_SIGNS.map((_, index) => getInnerCorner(box, index));

const getNearestInnerPoint = (box, point, outputPoint) => {
	const halfLengthM = getInnerHalfLengthM(box);
	const halfWidthM = getInnerHalfWidthM(box);
	toLocalPoint(box, point, outputPoint);
	outputPoint.x = clamp(outputPoint.x, -halfLengthM, halfLengthM);
	outputPoint.y = clamp(outputPoint.y, -halfWidthM, halfWidthM);
	return toWorldPoint(box, outputPoint, outputPoint);
};

/** Returns the distance from `point` to the outline of `box`; zero or negative inside it. */
export const getPointClearanceM = (box, point) => {
	getNearestInnerPoint(box, point, nearestPoint);
	return Math.hypot(point.x - nearestPoint.x, point.y - nearestPoint.y) - (box.cornerRadiusM ?? 0);
};

/**
 * Returns the distance between two outlines, negative for an overlap shallower than the sum of the
 * corner radii. `outputPoint` receives the point of `firstBox`'s outline nearest to `secondBox`.
 */
export const getBoxClearanceM = (firstBox, secondBox, outputPoint) => {
	let minDistanceM = Infinity;
	for (let index = 0; index < 8; index++) {
		const isFirstCorner = index < 4;
		getInnerCorner(isFirstCorner ? firstBox : secondBox, index % 4, cornerPoint);
		getNearestInnerPoint(isFirstCorner ? secondBox : firstBox, cornerPoint, nearestPoint);
		const distanceM = Math.hypot(cornerPoint.x - nearestPoint.x, cornerPoint.y - nearestPoint.y);
		if (distanceM >= minDistanceM) continue;
		minDistanceM = distanceM;
		if (outputPoint) {
			const from = isFirstCorner ? cornerPoint : nearestPoint;
			const to = isFirstCorner ? nearestPoint : cornerPoint;
			const fraction = distanceM > 0 ? firstBox.cornerRadiusM / distanceM : 0;
			outputPoint.x = from.x + (to.x - from.x) * fraction;
			outputPoint.y = from.y + (to.y - from.y) * fraction;
		}
	}
	return minDistanceM - firstBox.cornerRadiusM - secondBox.cornerRadiusM;
};

/** Returns the axis-aligned extent of the outline of `box`. */
export const getBoxBounds = (box) => {
	const cos = Math.abs(Math.cos(box.headingRad));
	const sin = Math.abs(Math.sin(box.headingRad));
	const halfLengthM = getInnerHalfLengthM(box);
	const halfWidthM = getInnerHalfWidthM(box);
	const extentX = halfLengthM * cos + halfWidthM * sin + (box.cornerRadiusM ?? 0);
	const extentY = halfLengthM * sin + halfWidthM * cos + (box.cornerRadiusM ?? 0);
	return {
		minX: box.x - extentX,
		maxX: box.x + extentX,
		minY: box.y - extentY,
		maxY: box.y + extentY,
	};
};

/** Returns the extent of the outline of `box` in the local frame of `frame`. */
export const getLocalBounds = (frame, box) =>
	getBoxBounds({
		...box,
		...toLocalPoint(frame, box),
		headingRad: box.headingRad - frame.headingRad,
	});

/** False only when the outlines of the boxes are more than `rangeM` apart. */
export const areBoxesNear = (firstBox, secondBox, rangeM) =>
	Math.hypot(firstBox.x - secondBox.x, firstBox.y - secondBox.y) <
	rangeM +
		(Math.hypot(firstBox.lengthM, firstBox.widthM) +
			Math.hypot(secondBox.lengthM, secondBox.widthM)) /
			2;
