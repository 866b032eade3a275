import CATALOG from "../assets/data/carModels.json";
import { getBodyStyle } from "../simulation/vehicle";
import { CAMERA_MODEL_YEAR } from "./cars";

const createCarModel = (make, model, columns) => {
	const [yearFrom, yearTo, lengthMm, widthMm, wheelbaseMm, bodyType, keywords, ...markets] =
		columns;
	return {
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
		bodyStyle: getBodyStyle(bodyType),
		bodyType,
		keywords,
		markets,
	};
};

/** The CarModels of each model: models in production first, then by name and descending year. */
export const GENERATIONS_BY_MODEL = new Map(
	CATALOG.map(([make, model, generations]) => [
		`${make}/${model}`,
		generations.map((columns) => createCarModel(make, model, columns)),
	]),
);

export const CAR_MODELS = [...GENERATIONS_BY_MODEL.values()].flat();

export const getGenerations = ({ make, model }) =>
	GENERATIONS_BY_MODEL.get(`${make}/${model}`) ?? [];

/** Returns the catalog's record of `car`, unless it is custom or the record has changed since. */
export const findCarModel = (car) => getGenerations(car).find(({ id }) => id === car.id);

/** Returns by how many years `year` lies outside those of `car`; 0 without a year. */
export const getYearDistance = ({ yearFrom, yearTo }, year) =>
	year ? Math.max(0, yearFrom - year, year - (yearTo ?? Infinity)) : 0;

/** Returns the versions of the model of `car` that were sold beside it, not just before or after. */
export const findContemporaries = (car) =>
	getGenerations(car).filter(
		({ yearFrom, yearTo }) =>
			yearFrom < (car.yearTo ?? Infinity) && car.yearFrom < (yearTo ?? Infinity),
	);
