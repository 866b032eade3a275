export const WHEEL_OUTLINE = { lengthM: 0.68, widthM: 0.24, cornerRadiusM: 0.08 };

/** A tire shows this far beyond the body, so that the axles can be seen from above. */
const TIRE_PROTRUSION_M = 0.05;

/** Returns the center of each wheel in the car frame. */
export const getWheels = ({ widthM, wheelbaseM }) => {
	const offsetM = widthM / 2 + TIRE_PROTRUSION_M - WHEEL_OUTLINE.widthM / 2;

	return [
		{ id: "frontL", x: wheelbaseM, y: offsetM, isFront: true },
		{ id: "frontR", x: wheelbaseM, y: -offsetM, isFront: true },
		{ id: "rearL", x: 0, y: offsetM, isFront: false },
		{ id: "rearR", x: 0, y: -offsetM, isFront: false },
	];
};
