import { WALL_THICKNESS_M } from "../../simulation/body/greenhouse";
import { createBox } from "../../simulation/body/interior";
import { getInnerHandlePoint } from "../../simulation/body/parts";
import { getCircleOutline, roundCorners } from "../geometry";
import { addCushion, addFaceRectangle, mapToDriverPlane } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";
import { FOOTWELL_DEPTH_M } from "./dashboard";

const { aluminum, ambientLight, carpet, leather, lowerTrim, recess, softTouch } = CABIN_SURFACES;

/** The distance of the flat part of the door card from the side glass. */
const CARD_INSET_M = 0.07;

/** The door card's cross-section from the floor up, with the surface above each point. */
const getCardProfile = ({ beltZ, sillZ }) => [
	{ insetM: CARD_INSET_M, z: sillZ + 0.05, surface: lowerTrim },
	{ insetM: CARD_INSET_M, z: beltZ - 0.26, surface: leather },
	{ insetM: CARD_INSET_M, z: beltZ - 0.135, surface: ambientLight },
	{ insetM: CARD_INSET_M, z: beltZ - 0.13, surface: aluminum },
	{ insetM: CARD_INSET_M, z: beltZ - 0.122, surface: softTouch },
	{ insetM: CARD_INSET_M, z: beltZ - 0.04, surface: softTouch },
	{ insetM: CARD_INSET_M - 0.012, z: beltZ - 0.01, surface: softTouch },
	{ insetM: WALL_THICKNESS_M, z: beltZ + 0.006, surface: softTouch },
	{ insetM: 0.012, z: beltZ + 0.012 },
];

/** Runs `addShapes` in a frame in which `mapToDriverPlane` shapes lie on the left door card. */
const withCardFrame = (builder, body, x, z, addShapes) =>
	builder.withTransform(
		{ x, y: body.cabinHalfWidthM - CARD_INSET_M - 0.001, z, headingRad: Math.PI / 2 },
		addShapes,
	);

const addInnerHandle = (builder) => {
	addFaceRectangle(builder, 0, 0, 0.16, 0.052, recess, 0.024);
	const lever = roundCorners(
		[
			[-0.066, 0],
			[0.066, -0.017],
			[0.066, 0.017],
			[-0.066, 0.017],
		],
		0.014,
	);
	builder.addLoft([mapToDriverPlane(lever), mapToDriverPlane(lever, -0.008)], aluminum, {
		isClosed: true,
	});
	builder.addPolygon(mapToDriverPlane(lever, -0.008), aluminum);
};

const addArmrest = (builder, body, minX, maxX) => {
	const y = body.cabinHalfWidthM - CARD_INSET_M - 0.015;
	const box = createBox(minX, maxX, y, 0.11, body.beltZ - 0.29, body.beltZ - 0.23);
	addCushion(builder, box, 0.022, softTouch);
};

/** Adds the inside of the left doors and the left half of the floor. */
export const addDoors = (builder, { body, interior }) => {
	const { bPillarX, cabinHalfWidthM, cowlX, deckX, rearDoorX } = body;
	const profile = getCardProfile(body);
	const createStrip = (minX, maxX) =>
		profile.map(({ insetM, z }) => [minX, maxX].map((x) => [x, cabinHalfWidthM - insetM, z]));

	const card = createStrip(deckX + 0.05, cowlX - 0.03);
	// The dashboard covers the rest of the flat part.
	card.forEach(([, frontPoint], row) => {
		if (profile[row + 1]?.insetM === CARD_INSET_M)
			frontPoint[0] = Math.min(frontPoint[0], interior.dashboardX + FOOTWELL_DEPTH_M + 0.02);
	});
	builder.addLoft(card, (row) => profile[row].surface);
	builder.addLoft([card[0].map(([x, , z]) => [x, 0, z]), card[0]], carpet);
	for (const x of [bPillarX + 0.04, bPillarX - 0.04, rearDoorX - 0.02]) {
		builder.addLoft(createStrip(x - 0.004, x + 0.004), recess);
	}

	const handle = getInnerHandlePoint(body, 1);
	withCardFrame(builder, body, handle.x, handle.z, () => addInnerHandle(builder));
	withCardFrame(builder, body, handle.x, body.beltZ - 0.42, () =>
		builder.addPolygon(mapToDriverPlane(getCircleOutline(0.08, 14)), recess),
	);
	addArmrest(builder, body, bPillarX + 0.12, handle.x + 0.08);
	if (bPillarX - rearDoorX > 0.5) {
		withCardFrame(builder, body, bPillarX - 0.22, handle.z, () => addInnerHandle(builder));
		addArmrest(builder, body, rearDoorX + 0.1, bPillarX - 0.14);
	}
};
