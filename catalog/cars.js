import { DEFAULT_WHEELBASE_RATIO } from "../simulation/vehicle";

/** The active car until the user chooses one. */
export const DEFAULT_CAR = {
	id: "default",
	make: "",
	model: "",
	yearFrom: null,
	lengthMm: 4280,
	widthMm: 1790,
	wheelbaseMm: 2630,
	hasCamera: true,
	isCustom: false,
	bodyStyle: "hatchback",
};

/** Returns a custom car whose dimensions the form has yet to supply. */
export const createCustomCarDraft = (id) => ({
	id,
	make: "",
	model: "",
	yearFrom: null,
	hasCamera: false,
	isCustom: true,
});

export const MAX_CAR_NAME_LENGTH = 40;

/** A backup camera is standard in the US and Canada from this model year. */
export const CAMERA_MODEL_YEAR = 2019;

/** Returns `car` with the camera that is standard in model `year`, which may be undefined. */
export const applyModelYear = (car, year) =>
	year >= CAMERA_MODEL_YEAR && !car.hasCamera ? { ...car, hasCamera: true } : car;

const CUSTOM_CAR_LIMITS = {
	lengthMm: { min: 3000, max: 6000 },
	widthMm: { min: 1500, max: 2200 },
};

/** Returns the custom range of `dimension`, widened to include the value of `catalogCar`. */
export const getDimensionLimits = (dimension, catalogCar) => {
	const { min, max } = CUSTOM_CAR_LIMITS[dimension];
	const catalogMm = catalogCar?.[dimension] ?? min;
	return { min: Math.min(min, catalogMm), max: Math.max(max, catalogMm) };
};

/** A length within this fraction of the catalog's is the same chassis with other overhangs. */
const SAME_CHASSIS_TOLERANCE = 0.05;

/** Returns the wheelbase of a car of `lengthMm`, which corrects `catalogCar` or is custom. */
export const getWheelbaseMm = (lengthMm, catalogCar) => {
	if (!catalogCar) return Math.round(DEFAULT_WHEELBASE_RATIO * lengthMm);

	const scale = lengthMm / catalogCar.lengthMm;
	const isSameChassis = Math.abs(scale - 1) <= SAME_CHASSIS_TOLERANCE;
	return Math.round(catalogCar.wheelbaseMm * (isSameChassis ? 1 : scale));
};
