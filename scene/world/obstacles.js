import { getCarBody } from "../../simulation/body";
import { getCenteredPose } from "../../simulation/layout/elements";
import { createSurface, getBoxOutline, getRing, LAMPS } from "../geometry";
import { addCar, CAR_PAINT_COLORS } from "../vehicles";
import { getGroundZ } from "./ground";
import { addContactShadow, addPrismShadow, addVehicleSunShadow } from "./groundLight";
import { addParkingSymbol, PARKING_SIGN_COLOR } from "./props/furniture";
import { addCone, addNoParkingSign } from "./props/spotMarkers";
import { addWallObstacle, HAZARD_STRIPES } from "./props/wall";

/**
 * The cars next to the spot carry the reference points, so they keep all their parts in the mirrors.
 * The values index CAR_PAINT_COLORS: light paint around tail lights, darker paint around headlights.
 */
const NEIGHBOR_PAINT_INDICES = { frontCar: 0, rearCar: 1, nearNeighbor: 1, farNeighbor: 0 };
const OTHER_PAINT_INDICES = [2, 4, 7, 3, 5];
const VAN_PAINT_INDEX = 0;

const RED_PAINT = createSurface(0xd63a30, { gloss: 0.4 });
const REFLECTOR = createSurface(0xe4e6e8, { lamp: LAMPS.night });
const CONCRETE = createSurface(0xd8d4cb);
const SIGN_PAINT = createSurface(PARKING_SIGN_COLOR, { lamp: LAMPS.night });
const POST_CAP = createSurface(0xd63a30, { lamp: LAMPS.always });
const POST_BANDS = Array.from({ length: 9 }, (_, band) =>
	band > 2 && band % 2 ? REFLECTOR : RED_PAINT,
);
const PILLAR_BANDS = [
	...Array.from({ length: 7 }, (_, band) => HAZARD_STRIPES[band % 2]),
	...Array(3).fill(CONCRETE),
	...Array(3).fill(SIGN_PAINT),
];
/** From above, a post is a few pixels wide and needs a wider shadow to be noticed. */
const COLUMN_SHADOW_SIZE = { lengthM: 0.34, widthM: 0.34, cornerRadiusM: 0.05 };

/** Adds a car whose outline is `box`; `options` are those of `addCar` without `body`. */
export const addCarAtBox = (builder, box, options) => {
	const body = getCarBody(box);
	builder.withTransform(getCenteredPose(body, box), () => addCar(builder, { ...options, body }));
};

export const addParkedCar = (scenery, builder, box, options) => {
	addCarAtBox(builder, box, options);
	addContactShadow(scenery, box);
	if (options.detail === "near") addVehicleSunShadow(scenery, box);
};

const addVehicle = (scenery, obstacle, obstacleIndex) => {
	const isPanelVan = obstacle.obstacleType === "van";
	const isNeighbor = obstacle.role in NEIGHBOR_PAINT_INDICES;
	const paintIndex =
		obstacle.paintIndex ??
		NEIGHBOR_PAINT_INDICES[obstacle.role] ??
		OTHER_PAINT_INDICES[obstacleIndex % OTHER_PAINT_INDICES.length];
	const options = {
		paintColor:
			CAR_PAINT_COLORS[isPanelVan ? VAN_PAINT_INDEX : paintIndex % CAR_PAINT_COLORS.length],
		isPanelVan,
	};
	addParkedCar(scenery, isNeighbor ? scenery.structures : scenery.details, obstacle, {
		...options,
		detail: "near",
	});
	if (!isNeighbor) addCarAtBox(scenery.proxies, obstacle, { ...options, detail: "far" });
};

/** Extrudes the collision outline of `obstacle`, with one of `bandSurfaces` per equal band. */
const addColumn = (scenery, obstacle, bandSurfaces, topSurface) => {
	const isRound = obstacle.widthM <= 2 * obstacle.cornerRadiusM;
	const outline = getBoxOutline(obstacle, isRound ? 4 : 3);
	const rings = Array.from({ length: bandSurfaces.length + 1 }, (_, band) =>
		getRing(outline, (obstacle.heightM * band) / bandSurfaces.length),
	);
	scenery.structures.addLoft(rings, (band) => bandSurfaces[band], {
		isClosed: true,
		isSmooth: isRound,
	});
	scenery.structures.addPolygon(rings[bandSurfaces.length], topSurface);
	scenery.withFrame({ z: getGroundZ(scenery.curbs, obstacle.y) }, () => {
		addContactShadow(scenery, { ...obstacle, ...COLUMN_SHADOW_SIZE });
		addPrismShadow(scenery, outline, obstacle.heightM);
	});
};

/** A pillar in an open lot carries a parking sign on each face. */
const addPillar = (scenery, obstacle) => {
	const { structures } = scenery;
	addColumn(scenery, obstacle, PILLAR_BANDS, HAZARD_STRIPES[1]);
	for (let face = 0; face < 4; face++) {
		structures.withTransform(
			{ ...obstacle, headingRad: obstacle.headingRad + (face * Math.PI) / 2 },
			() =>
				addParkingSymbol(
					structures,
					[0, -obstacle.widthM / 2 - 0.004, obstacle.heightM - 0.3],
					0.26,
				),
		);
	}
};

const OBSTACLE_BUILDERS = {
	car: addVehicle,
	van: addVehicle,
	post: (scenery, obstacle) => addColumn(scenery, obstacle, POST_BANDS, POST_CAP),
	pillar: addPillar,
	wall: addWallObstacle,
	cone: addCone,
	sign: addNoParkingSign,
};

export const addObstacles = (scenery, obstacles) =>
	obstacles.forEach((obstacle, index) =>
		OBSTACLE_BUILDERS[obstacle.obstacleType](scenery, obstacle, index),
	);
