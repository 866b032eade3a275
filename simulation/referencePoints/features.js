// The features of the world that a caption can name, and whether the world hides them.
import { getCarBody } from "../body";
import { toLocalPoint, toWorldPoint } from "../geometry/frames";

/** A surface turned further than this from the viewer is too foreshortened to recognize. */
const MIN_FACING_COSINE = 0.25;
/** The sight line to a feature passes other obstacles by at least this much. */
const SIGHT_MARGIN_M = 0.05;

/** The outward direction of each feature on the left of a car; the default is the flank's. */
const FEATURE_NORMALS = {
	frontPlate: { x: 1, y: 0 },
	rearPlate: { x: -1, y: 0 },
	headlight: { x: 0.8, y: 0.6 },
	tailLight: { x: -0.8, y: 0.6 },
	frontCorner: { x: 0.6, y: 0.8 },
	rearCorner: { x: -0.6, y: 0.8 },
};
const FLANK_NORMAL = { x: 0, y: 1 };

const createVehicleFeatures = (obstacle, body) =>
	Object.entries(body.features).map(([name, point]) => {
		const sideSign = name.endsWith("R") ? -1 : 1;
		const baseName = name.replace(/[LR]$/, "");
		const normal = FEATURE_NORMALS[baseName] ?? FLANK_NORMAL;
		const localPoint = { ...point, x: point.x + body.rearOverhangM - body.lengthM / 2 };
		return {
			id: `${obstacle.role}.${name}`,
			obstacle,
			point: toWorldPoint(obstacle, localPoint),
			localPoint,
			normal: { x: normal.x, y: sideSign * normal.y },
			// A door mirror stands out from the flank, so it also shows from ahead and behind.
			minFacingCosine: baseName === "doorMirror" ? 0 : MIN_FACING_COSINE,
		};
	});

const createLineFeatures = ({ lineNumber, x1, y1, x2, y2 }) => [
	{ id: `line${lineNumber}.aisleEnd`, point: { x: x1, y: y1, z: 0 } },
	{ id: `line${lineNumber}.curbEnd`, point: { x: x2, y: y2, z: 0 } },
];

/** Returns the features of `layout` by id ("frontCar.tailLightL"), and the boxes that can hide one. */
export const collectFeatures = (layout) => {
	const features = layout.markings.filter((line) => line.lineNumber).flatMap(createLineFeatures);
	const occluders = [];
	for (const obstacle of layout.obstacles) {
		if (obstacle.role === "otherCar") continue;
		const body = obstacle.bodyStyle && getCarBody(obstacle);
		if (body) features.push(...createVehicleFeatures(obstacle, body));
		occluders.push({ obstacle, heightM: (body ?? obstacle).heightM });
	}
	return {
		featuresById: new Map(features.map((feature) => [feature.id, feature])),
		occluders,
	};
};

const intersectsOccluder = ({ obstacle, heightM }, fromPoint, toPoint) => {
	const from = toLocalPoint(obstacle, fromPoint);
	const to = toLocalPoint(obstacle, toPoint);
	let entryFraction = 0;
	let exitFraction = 1;
	const clipToSlab = (start, end, halfSizeM) => {
		const first = (-halfSizeM - start) / (end - start);
		const second = (halfSizeM - start) / (end - start);
		entryFraction = Math.max(entryFraction, Math.min(first, second));
		exitFraction = Math.min(exitFraction, Math.max(first, second));
	};
	clipToSlab(from.x, to.x, obstacle.lengthM / 2 + SIGHT_MARGIN_M);
	clipToSlab(from.y, to.y, obstacle.widthM / 2 + SIGHT_MARGIN_M);
	clipToSlab(from.z, to.z, heightM);
	return entryFraction < exitFraction;
};

/** Tells whether `feature` faces the world point `viewpoint` with no other obstacle in between. */
export const isFeatureExposed = (occluders, feature, viewpoint) => {
	if (feature.normal) {
		const viewer = toLocalPoint(feature.obstacle, viewpoint);
		const deltaX = viewer.x - feature.localPoint.x;
		const deltaY = viewer.y - feature.localPoint.y;
		const facingM = deltaX * feature.normal.x + deltaY * feature.normal.y;
		if (facingM < feature.minFacingCosine * Math.hypot(deltaX, deltaY)) return false;
	}
	return !occluders.some(
		(occluder) =>
			occluder.obstacle !== feature.obstacle &&
			intersectsOccluder(occluder, viewpoint, feature.point),
	);
};
