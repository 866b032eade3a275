import CATALOG from "../assets/data/carModels.json";
import { CAMERA_MODEL_YEAR } from "./cars";

/** The body style that draws each body type that has no mesh of its own. */
const SUBSTITUTE_BODY_STYLES = {
	coupe: "sedan",
	convertible: "sedan",
	wagon: "hatchback",
	minivan: "suv",
};

/** Every generation as a CarModel: models in production first, then by name and descending year. */
export const CAR_MODELS = CATALOG.flatMap(([make, model, generations]) =>
	generations.map(([yearFrom, yearTo, lengthMm, widthMm, wheelbaseMm, bodyType, keywords]) => ({
		id: `${make}/${model}/${yearFrom}/${lengthMm}x${widthMm}x${wheelbaseMm}`,
		make,
		model,
		yearFrom,
		yearTo,
		lengthMm,
		widthMm,
		wheelbaseMm,
		hasCamera: yearFrom >= CAMERA_MODEL_YEAR,
		isCustom: false,
		bodyStyle: SUBSTITUTE_BODY_STYLES[bodyType] ?? bodyType,
		bodyType,
		keywords,
	})),
);

export const findCarModel = (carId) => CAR_MODELS.find(({ id }) => id === carId);
