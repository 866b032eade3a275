const { DIMENSIONS, getModelKey, getYearGap, groupBy, hasSimilarSize } = require("./sourceRows");

/** A wider figure probably includes the mirrors or dual rear wheels. */
const getMaxWidthMm = ({ lengthMm, bodyType }) => {
	if (bodyType === "pickup") return 2200;
	if (lengthMm < 4400) return 1950;
	return lengthMm < 5200 ? 2035 : 2130;
};

/** City cars have almost no overhang. A higher ratio pairs a short body with a long wheelbase. */
const getMaxWheelbaseRatio = ({ lengthMm }) => {
	if (lengthMm < 3600) return 0.74;
	return lengthMm < 4400 ? 0.7 : 0.685;
};

/** Returns whether a source row is complete and could be a car's size without mirrors. */
const isPlausibleSize = (row) => {
	const { lengthMm, widthMm, wheelbaseMm } = row;
	if (DIMENSIONS.some((dimension) => !row[dimension])) return false;

	const wheelbaseRatio = wheelbaseMm / lengthMm;
	return (
		widthMm >= (lengthMm > 4300 ? 1650 : 1450) &&
		widthMm <= getMaxWidthMm(row) &&
		wheelbaseRatio >= 0.52 &&
		wheelbaseRatio <= getMaxWheelbaseRatio(row)
	);
};

/** The width of these follows their length; that of sports cars, vans and pickups does not. */
const FAMILY_BODY_TYPES = ["hatchback", "sedan", "wagon", "suv", "minivan"];
const MAX_WIDTH_RESIDUAL_MM = 150;

const hasUnusualWidth = ({ bodyType, lengthMm, widthMm }) =>
	FAMILY_BODY_TYPES.includes(bodyType) &&
	Math.abs(widthMm - (1000 + 0.18 * lengthMm)) > MAX_WIDTH_RESIDUAL_MM;

const SAME_CHASSIS_TOLERANCE = { lengthMm: 150, wheelbaseMm: 20 };
const SAME_CLASS_TOLERANCE = { lengthMm: 100 };

/** A generation's last year is often its successor's first. */
const isSuccessor = (earlier, later) =>
	later.yearFrom > earlier.yearFrom + 2 && later.yearFrom >= (earlier.yearTo ?? Infinity) - 2;

const isSameGeneration = (first, second) =>
	getYearGap(first, second) <= 0 && !isSuccessor(first, second) && !isSuccessor(second, first);

/** Each check takes a generation and all those of its model. Of a pair, it flags the wider one. */
const CHECKS = {
	"has an implausible size": (car) => !isPlausibleSize(car),
	"has an unusual width for its length": hasUnusualWidth,
	"is wider than the same chassis in the same years": (car, siblings) =>
		siblings.some(
			(sibling) =>
				car.widthMm - sibling.widthMm > 40 &&
				isSameGeneration(car, sibling) &&
				hasSimilarSize(car, sibling, SAME_CHASSIS_TOLERANCE),
		),
	"is much wider than an adjacent generation of its length": (car, siblings) =>
		siblings.some(
			(sibling) =>
				// Cars grow, so less is tolerated against a later generation.
				car.widthMm - sibling.widthMm > (sibling.yearFrom > car.yearFrom ? 50 : 110) &&
				car.bodyType === sibling.bodyType &&
				getYearGap(car, sibling) <= 1 &&
				hasSimilarSize(car, sibling, SAME_CLASS_TOLERANCE),
		),
};

/** Returns `{ name, problem }` for each generation that fails a check. */
const findSuspectGenerations = (generations) =>
	groupBy(generations, getModelKey).flatMap((siblings) =>
		siblings.flatMap((car) => {
			const problem = Object.keys(CHECKS).find((name) => CHECKS[name](car, siblings));
			const name = `${car.make} ${car.model} ${car.yearFrom} ${car.lengthMm}x${car.widthMm}`;
			return problem ? [{ name, problem }] : [];
		}),
	);

module.exports = { findSuspectGenerations, isPlausibleSize };
