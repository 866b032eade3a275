const {
	DIMENSIONS,
	getLastYear,
	getModelKey,
	getYearGap,
	groupBy,
	hasSimilarSize,
} = require("./sourceRows");

/** Rows within these differences have one size. */
const SIZE_TOLERANCE = { lengthMm: 50, widthMm: 30, wheelbaseMm: 15 };
/** Within the years of a generation, rows this close to it are trims with other bumpers. */
const TRIM_TOLERANCE = { lengthMm: 120, widthMm: 150, wheelbaseMm: 40 };

const isTrimOf = (generation, row) =>
	row.yearFrom >= generation.yearFrom &&
	row.yearTo <= getLastYear(generation) &&
	row.bodyType === generation.bodyType &&
	hasSimilarSize(generation, row, TRIM_TOLERANCE);

const extendGeneration = (generation, { yearFrom, yearTo, keywords, markets }) => {
	generation.yearFrom = Math.min(generation.yearFrom, yearFrom);
	generation.yearTo &&= Math.max(generation.yearTo, yearTo);
	generation.keywords = [...new Set([...generation.keywords, ...keywords])];
	generation.markets = [...new Set([...generation.markets, ...markets])];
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

/** Merges `canadian` into the `generationRows` of its size; returns whether there are any. */
const mergeIntoGenerations = (canadian, generationRows) => {
	const matches = generationRows
		.filter(
			(generation) =>
				getModelKey(generation) === getModelKey(canadian) &&
				getYearGap(generation, canadian) <= 0 &&
				hasSimilarSize(generation, canadian, SIZE_TOLERANCE),
		)
		.sort((first, second) => first.yearFrom - second.yearFrom);

	for (const generation of matches) {
		// A generation of similar size that only touches these years need not have been sold in Canada.
		const isNeighbor = matches.length > 1 && getYearGap(generation, canadian) > -2;
		extendGeneration(generation, {
			yearFrom: (generation === matches[0] ? canadian : generation).yearFrom,
			yearTo: (generation === matches.at(-1) ? canadian : generation).yearTo,
			keywords: canadian.keywords,
			markets: isNeighbor ? [] : canadian.markets,
		});
	}
	return matches.length > 0;
};

/** Returns one record per model generation and size. Every size is that of a source row. */
const mergeGenerations = (generationRows, canadianRows) => {
	fillBodyTypes([...generationRows, ...canadianRows]);
	const canadianGenerations = groupBy(canadianRows, getModelKey).flatMap(mergeModelRows);
	return [
		...canadianGenerations.filter(
			(generation) => !mergeIntoGenerations(generation, generationRows),
		),
		...generationRows,
	];
};

module.exports = { mergeGenerations };
