import { getCarBody } from "../../simulation/body";
import { getCenteredPose } from "../../simulation/layout/elements";
import { createSurface, getBoxOutline, LAMPS } from "../geometry";
import { addCar, CAR_PAINT_COLORS } from "../vehicles";
import { addContactShadow, addPrismShadow, addVehicleSunShadow } from "./groundLight";

/**
 * The cars next to the spot carry the reference points, so they keep all their parts in the mirrors
 * and have light paint that stays readable at night. The values index CAR_PAINT_COLORS.
 */
const NEIGHBOR_PAINT_INDICES = { frontCar: 1, rearCar: 3, nearNeighbor: 1, farNeighbor: 3 };
const OTHER_PAINT_INDICES = [5, 0, 7, 4, 2];
const VAN_PAINT_INDEX = 0;

const RED_PAINT = createSurface(0xd63a30, { gloss: 0.4 });
const REFLECTOR = createSurface(0xe4e6e8, { lamp: LAMPS.night });
const CONCRETE = createSurface(0xd8d4cb);
const HAZARD_STRIPES = [createSurface(0x2b2c30), createSurface(0xf2cf3d)];

/** Adds a car whose outline is `box`; `options` are those of `addCar` without `body`. */
export const addCarAtBox = (builder, box, options) => {
	const body = getCarBody(box);
	builder.withTransform(getCenteredPose(body, box), () => addCar(builder, { ...options, body }));
};

export const addParkedCar = (site, builder, box, options) => {
	addCarAtBox(builder, box, options);
	addContactShadow(site, box);
	if (options.detail === "near") addVehicleSunShadow(site, box);
};

const addVehicle = (site, obstacle, obstacleIndex) => {
	const isPanelVan = obstacle.obstacleType === "van";
	const isNeighbor = obstacle.role in NEIGHBOR_PAINT_INDICES;
	const paintIndex =
		NEIGHBOR_PAINT_INDICES[obstacle.role] ??
		OTHER_PAINT_INDICES[obstacleIndex % OTHER_PAINT_INDICES.length];
	const options = {
		paintColor: CAR_PAINT_COLORS[isPanelVan ? VAN_PAINT_INDEX : paintIndex],
		isPanelVan,
	};
	addParkedCar(site, isNeighbor ? site.structures : site.details, obstacle, {
		...options,
		detail: "near",
	});
	if (!isNeighbor) addCarAtBox(site.proxies, obstacle, { ...options, detail: "far" });
};

/** Extrudes the collision outline of `obstacle`, with one of `bandSurfaces` per equal band. */
const addColumn = (site, obstacle, bandSurfaces, topSurface) => {
	const isRound = obstacle.obstacleType === "post";
	const outline = getBoxOutline(obstacle, isRound ? 4 : 3);
	const rings = Array.from({ length: bandSurfaces.length + 1 }, (_, band) =>
		outline.map((point) => [point[0], point[1], (obstacle.heightM * band) / bandSurfaces.length]),
	);
	site.structures.addLoft(rings, (band) => bandSurfaces[band], {
		isClosed: true,
		isSmooth: isRound,
	});
	site.structures.addPolygon(rings[bandSurfaces.length], topSurface);
	addContactShadow(site, obstacle);
	addPrismShadow(site, outline, obstacle.heightM);
};

const POST_BANDS = Array.from({ length: 9 }, (_, band) =>
	band > 2 && band % 2 ? REFLECTOR : RED_PAINT,
);
const PILLAR_BANDS = Array.from({ length: 13 }, (_, band) =>
	band < 7 ? HAZARD_STRIPES[band % 2] : CONCRETE,
);

const OBSTACLE_BUILDERS = {
	car: addVehicle,
	van: addVehicle,
	post: (site, obstacle) => addColumn(site, obstacle, POST_BANDS, RED_PAINT),
	pillar: (site, obstacle) => addColumn(site, obstacle, PILLAR_BANDS, HAZARD_STRIPES[1]),
};

export const addObstacles = (site, obstacles) =>
	obstacles.forEach((obstacle, index) =>
		OBSTACLE_BUILDERS[obstacle.obstacleType](site, obstacle, index),
	);
