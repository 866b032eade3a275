import { clamp } from "../geometry/scalars";
import { CORNER_RADIUS_M, DEFAULT_WHEELBASE_RATIO, REAR_OVERHANG_FRACTION } from "../vehicle";

/** How far the top edge of the lower body lies inside the plan outline. */
export const TOP_INSETS_M = { front: 0.2, side: 0.09, rear: 0.14 };

/** The shortest distance from the base of the windshield to the base of the rear window. */
const MIN_CABIN_LENGTH_M = 2.3;

/**
 * A pair is the value at a length of 3 m and of 6 m. A rake is the horizontal run of a pane per
 * meter of height. `deckLengthM` is the trunk lid or the load bed.
 */
const STYLE_PROPORTIONS = {
	hatchback: {
		heightM: [1.52, 1.52],
		beltZ: [0.91, 0.93],
		wheelRadiusM: [0.28, 0.35],
		sillZ: [0.18, 0.2],
		hoodLengthM: [0.55, 1.85],
		deckLengthM: [0, 0],
		noseDropM: 0.11,
		windshieldRake: 1.3,
		rearRake: 0.75,
	},
	sedan: {
		heightM: [1.49, 1.51],
		beltZ: [0.9, 0.93],
		wheelRadiusM: [0.28, 0.35],
		sillZ: [0.18, 0.2],
		hoodLengthM: [0.6, 1.85],
		deckLengthM: [0.1, 0.95],
		noseDropM: 0.11,
		windshieldRake: 1.35,
		rearRake: 1.2,
	},
	suv: {
		heightM: [1.62, 1.83],
		beltZ: [0.98, 1.12],
		wheelRadiusM: [0.32, 0.41],
		sillZ: [0.24, 0.31],
		hoodLengthM: [0.6, 1.8],
		deckLengthM: [0, 0],
		noseDropM: 0.08,
		windshieldRake: 1.15,
		rearRake: 0.5,
	},
	van: {
		heightM: [1.65, 2.28],
		beltZ: [0.95, 1.15],
		wheelRadiusM: [0.29, 0.37],
		sillZ: [0.2, 0.27],
		hoodLengthM: [0.45, 1.1],
		deckLengthM: [0, 0],
		noseDropM: 0.16,
		windshieldRake: 0.95,
		rearRake: 0.1,
	},
	pickup: {
		heightM: [1.67, 1.9],
		beltZ: [1.02, 1.17],
		wheelRadiusM: [0.32, 0.42],
		sillZ: [0.26, 0.35],
		hoodLengthM: [0.55, 1.55],
		deckLengthM: [0.2, 1.85],
		noseDropM: 0.06,
		windshieldRake: 0.95,
		rearRake: 0.12,
	},
};

/**
 * How a real car differs from the typical one of its style and size. Each value is added to a
 * coordinate in the car frame, `…YM` outward. The app assumes none; scripts/transfer/ draws them.
 */
const NO_DEVIATIONS = {
	beltZM: 0,
	cowlXM: 0,
	bPillarXM: 0,
	rearDoorXM: 0,
	handleXM: 0,
	handleZM: 0,
	mirrorXM: 0,
	mirrorYM: 0,
	mirrorZM: 0,
	mirrorTiltRad: 0,
	eyeXM: 0,
	eyeYM: 0,
	eyeZM: 0,
};

export const BODY_STYLES = Object.keys(STYLE_PROPORTIONS);
const DEFAULT_BODY_STYLE = "hatchback";

/** Returns the half-width of the plan outline at `x`. */
export const getOutlineY = ({ frontX, rearX, halfWidthM }, x) => {
	const radiusM = CORNER_RADIUS_M;
	const overlapM = clamp(radiusM - Math.min(x - rearX, frontX - x), 0, radiusM);
	return halfWidthM - radiusM + Math.sqrt(radiusM ** 2 - overlapM ** 2);
};

const getStyle = (bodyStyle = DEFAULT_BODY_STYLE) => {
	const style = STYLE_PROPORTIONS[bodyStyle];
	if (!style) {
		throw new RangeError(`bodyStyle (${bodyStyle}) must be one of ${BODY_STYLES.join(", ")}`);
	}
	return style;
};

const scaleByLength = (pair, lengthM) => pair[0] + ((pair[1] - pair[0]) * (lengthM - 3)) / 3;

export const getBodyHeightM = ({ lengthM, bodyStyle, deviations = NO_DEVIATIONS }) =>
	scaleByLength(getStyle(bodyStyle).heightM, lengthM) + deviations.beltZM;

/** Returns the main stations (`…X`), heights (`…Z`) and sizes of a body in the car frame. */
export const getProportions = (dimensions) => {
	const {
		lengthM,
		widthM,
		bodyStyle = DEFAULT_BODY_STYLE,
		wheelbaseM = lengthM * DEFAULT_WHEELBASE_RATIO,
		deviations = NO_DEVIATIONS,
	} = dimensions;
	const style = getStyle(bodyStyle);

	const rearOverhangM = (lengthM - wheelbaseM) * REAR_OVERHANG_FRACTION;
	const frontX = lengthM - rearOverhangM;
	const hoodLengthM = clamp(scaleByLength(style.hoodLengthM, lengthM), 0.38, 1.65);
	const deckLengthM = Math.max(
		TOP_INSETS_M.rear,
		Math.min(scaleByLength(style.deckLengthM, lengthM), lengthM - hoodLengthM - MIN_CABIN_LENGTH_M),
	);
	const beltZ = scaleByLength(style.beltZ, lengthM) + deviations.beltZM;
	const sillZ = scaleByLength(style.sillZ, lengthM);
	const heightM = getBodyHeightM(dimensions);
	const wheelRadiusM = clamp(
		rearOverhangM - 0.08,
		0.24,
		scaleByLength(style.wheelRadiusM, lengthM),
	);
	const outline = { frontX, rearX: -rearOverhangM, halfWidthM: widthM / 2 };
	const cowlX = frontX - hoodLengthM + deviations.cowlXM;
	const driverX = cowlX - 0.6 - 0.37 * style.windshieldRake;

	return {
		bodyStyle,
		deviations,
		lengthM,
		widthM,
		heightM,
		wheelbaseM,
		rearOverhangM,
		...outline,
		cabinHalfWidthM: widthM / 2 - TOP_INSETS_M.side,
		wheelRadiusM,
		// With a short overhang, a wheel moves inward to stay inside the rounded corner.
		wheelY: getOutlineY(outline, -wheelRadiusM),
		cowlX,
		driverX,
		bPillarX: driverX - 0.2 + deviations.bPillarXM,
		deckX: deckLengthM - rearOverhangM,
		sillZ,
		bumperZ: sillZ + 0.34,
		noseZ: beltZ - style.noseDropM * Math.min(1, hoodLengthM / 0.8),
		beltZ,
		roofEdgeZ: heightM - 0.085,
		windshieldRake: style.windshieldRake,
		rearRake: Math.min(style.rearRake, Math.max(0.1, (lengthM - 2.6) * 0.55)),
	};
};
