import { getCenteredRectangle, roundCorners } from "../geometry";

/**
 * Adds an upholstered block that fills the box from `min` to `max`, with its edges rounded by
 * `radiusM`. `topScale` narrows it in y toward the top.
 */
export const addCushion = (builder, { min, max }, radiusM, surface, topScale = 1) => {
	const createRing = (z, insetM, yScale) => {
		const corners = getCenteredRectangle(
			(min.x + max.x) / 2,
			(min.y + max.y) / 2,
			Math.max(0.01, max.x - min.x - 2 * insetM),
			(max.y - min.y) * yScale - 2 * insetM,
		);
		return roundCorners(corners, radiusM).map((point) => [point[0], point[1], z]);
	};
	const rings = [
		createRing(min.z, radiusM * 0.6, 1),
		createRing(min.z + radiusM * 0.6, 0, 1),
		createRing(max.z - radiusM, 0, topScale),
		createRing(max.z - radiusM * 0.3, radiusM * 0.3, topScale),
		createRing(max.z, radiusM, topScale),
	];
	builder.addLoft(rings, surface, { isClosed: true });
	builder.addPolygon(rings[rings.length - 1], surface);
	builder.addPolygon(rings[0].reverse(), surface);
};

/** Returns the 2D `outline` (u right, v up) as the driver faces it, `depthM` behind x = 0. */
export const mapToDriverPlane = (outline, depthM = 0) =>
	outline.map((point) => [depthM, -point[0], point[1]]);

export const addFaceRectangle = (builder, u, v, widthM, heightM, surface, radiusM = 0) => {
	const corners = getCenteredRectangle(u, v, widthM, heightM);
	builder.addPolygon(mapToDriverPlane(radiusM ? roundCorners(corners, radiusM) : corners), surface);
};

/** Adds a line of `widthM` through the 2D `points`, facing the driver. */
export const addFaceStroke = (builder, points, widthM, surface) => {
	const edges = [-0.5, 0.5].map((fraction) =>
		points.map((point, index) => {
			const previous = points[index - 1] ?? point;
			const next = points[index + 1] ?? point;
			const scale = (fraction * widthM) / Math.hypot(next[0] - previous[0], next[1] - previous[1]);
			return [
				point[0] - (next[1] - previous[1]) * scale,
				point[1] + (next[0] - previous[0]) * scale,
			];
		}),
	);
	builder.addLoft([mapToDriverPlane(edges[0]), mapToDriverPlane(edges[1])], surface);
};
