import { getPanelPoint } from "../../simulation/body/greenhouse";

export const toCoordinates = ({ x, y, z }) => [x, y, z];

/** Returns the (u, z) `outline` in the car frame, `depthM` inside `panel`. */
export const placeOnPanel = (panel, outline, depthM = 0) =>
	outline.map((point) => toCoordinates(getPanelPoint(panel, point[0], point[1], depthM)));

/** Replaces each corner of the 2D polygon `corners` with a curve that starts `cutM` before it. */
export const roundCorners = (corners, cutM, segmentCount = 2) =>
	corners.flatMap((corner, index) => {
		const getTangent = (neighbor) => {
			const lengthM = Math.hypot(neighbor[0] - corner[0], neighbor[1] - corner[1]);
			const fraction = Math.min(0.48, cutM / lengthM);
			return [(neighbor[0] - corner[0]) * fraction, (neighbor[1] - corner[1]) * fraction];
		};
		const before = getTangent(corners[(index + corners.length - 1) % corners.length]);
		const after = getTangent(corners[(index + 1) % corners.length]);
		const points = [];
		for (let step = 0; step <= segmentCount; step++) {
			const afterWeight = (step / segmentCount) ** 2;
			const beforeWeight = (1 - step / segmentCount) ** 2;
			points.push([
				corner[0] + before[0] * beforeWeight + after[0] * afterWeight,
				corner[1] + before[1] * beforeWeight + after[1] * afterWeight,
			]);
		}
		return points;
	});

/** Returns the counterclockwise 2D corners of a rectangle centered on (`u`, `v`). */
export const createRectangle = (u, v, widthM, heightM) => [
	[u - widthM / 2, v - heightM / 2],
	[u + widthM / 2, v - heightM / 2],
	[u + widthM / 2, v + heightM / 2],
	[u - widthM / 2, v + heightM / 2],
];

export const getPolarPoint = (radiusM, angleRad) => [
	radiusM * Math.cos(angleRad),
	radiusM * Math.sin(angleRad),
];

export const createCircle = (radiusM, sideCount) =>
	Array.from({ length: sideCount }, (_, index) =>
		getPolarPoint(radiusM, (2 * Math.PI * index) / sideCount),
	);

/** Returns the counterclockwise (u, z) corners of the window `opening`, grown by `marginM`. */
export const getWindowCorners = ({ bottom, top }, marginM = 0) => {
	const getCorner = (edge, marginSign, z) => {
		const slope = (top[edge] - bottom[edge]) / (top.z - bottom.z);
		return [bottom[edge] + slope * (z - bottom.z) + marginSign * marginM, z];
	};
	return [
		getCorner("min", -1, bottom.z - marginM),
		getCorner("max", 1, bottom.z - marginM),
		getCorner("max", 1, top.z + marginM),
		getCorner("min", -1, top.z + marginM),
	];
};

/** Returns whether a counterclockwise (u, z) polygon on `panel` faces out of the car. */
export const isWindingOutward = (panel) => (panel.axis === "x") === panel.outwardSign > 0;
