const { DIMENSIONS, groupBy } = require("./sourceRows");

/** Rows within these differences have one size. */
const SIZE_TOLERANCE = { lengthMm: 50, widthMm: 30, wheelbaseMm: 15 };
/** Within the years of a generation, rows this close to it are trims with other bumpers. */
const TRIM_TOLERANCE = { lengthMm: 120, widthMm: 150, wheelbaseMm: 40 };

const getModelKey = ({ make, model }) => `${make}|${model}`;
const getLastYear = ({ yearTo }) => yearTo ?? Infinity;

const hasSimilarSize = (first, second, tolerance) =>
	DIMENSIONS.every((name) => Math.abs(first[name] - second[name]) <= tolerance[name]);

/** Returns the years between two ranges; it is 0 or less when they share a year. */
const getYearGap = (first, second) =>
	Math.max(first.yearFrom - getLastYear(second), second.yearFrom - getLastYear(first));

const isTrimOf = (generation, row) =>
	row.yearFrom >= generation.yearFrom &&
	row.yearTo <= getLastYear(generation) &&
	row.bodyType === generation.bodyType &&
	hasSimilarSize(generation, row, TRIM_TOLERANCE);

const extendGeneration = (generation, { yearFrom, yearTo, keywords }) => {
	generation.yearFrom = Math.min(generation.yearFrom, yearFrom);
	generation.yearTo &&= Math.max(generation.yearTo, yearTo);
	generation.keywords = [...new Set([...generation.keywords, ...keywords])];
};

const inferBodyTypeFromHeight = ({ heightMm, lengthMm }) => {
	if (heightMm > 1800 && heightMm / lengthMm > 0.365) return "van";
	if (heightMm > 1560) return "suv";
	if (heightMm && heightMm < 1390) return "coupe";
	return lengthMm < 4400 ? "hatchback" : "sedan";
};

/** Gives a row without a body type that of the same model's row with the nearest length. */
const fillBodyTypes = (rows) => {
	for (const modelRows of groupBy(rows, getModelKey)) {
		const typedRows = modelRows.filter(({ bodyType }) => bodyType);
		for (const row of modelRows.filter(({ bodyType }) => !bodyType)) {
			const getDifferenceMm = ({ lengthMm }) => Math.abs(lengthMm - row.lengthMm);
			typedRows.sort((first, second) => getDifferenceMm(first) - getDifferenceMm(second));
			row.bodyType = typedRows[0]?.bodyType ?? inferBodyTypeFromHeight(row);
		}
	}
};

/** Merges the rows of one model. The most frequent size starts a generation and stands for it. */
const mergeModelRows = (modelRows) => {
	const generations = [];
	let remainingRows = groupBy(modelRows, (row) =>
		[row.bodyType, ...DIMENSIONS.map((name) => row[name])].join(),
	)
		.sort((first, second) => second.length - first.length)
		.flat();

	while (remainingRows.length > 0) {
		const generation = { ...remainingRows[0] };
		const isMember = (row) =>
			getYearGap(generation, row) <= 2 && hasSimilarSize(generation, row, SIZE_TOLERANCE);
		while (remainingRows.some(isMember)) {
			const memberRows = remainingRows.filter(isMember);
			remainingRows = remainingRows.filter((row) => !memberRows.includes(row));
			for (const row of memberRows) extendGeneration(generation, row);
		}

		const parent = generations.find((candidate) => isTrimOf(candidate, generation));
		if (parent) extendGeneration(parent, generation);
		else generations.push(generation);
	}
	return generations;
};

/** Merges `canadian` into the European generations of its size; returns whether there are any. */
const mergeIntoEuropean = (canadian, europeanGenerations) => {
	const matches = europeanGenerations
		.filter(
			(european) =>
				getModelKey(european) === getModelKey(canadian) &&
				getYearGap(european, canadian) <= 0 &&
				hasSimilarSize(european, canadian, SIZE_TOLERANCE),
		)
		.sort((first, second) => first.yearFrom - second.yearFrom);

	for (const european of matches) {
		extendGeneration(european, {
			yearFrom: (european === matches[0] ? canadian : european).yearFrom,
			yearTo: (european === matches.at(-1) ? canadian : european).yearTo,
			keywords: canadian.keywords,
		});
	}
	return matches.length > 0;
};

/** Returns one record per model generation and size. Every size is that of a source row. */
const mergeGenerations = (europeanRows, canadianRows) => {
	fillBodyTypes([...europeanRows, ...canadianRows]);
	const canadianGenerations = groupBy(canadianRows, getModelKey).flatMap(mergeModelRows);
	return [
		...canadianGenerations.filter((generation) => !mergeIntoEuropean(generation, europeanRows)),
		...europeanRows,
	];
};

module.exports = { mergeGenerations };
