const fs = require("node:fs");
const path = require("node:path");
const { parse } = require("csv-parse/sync");

const DIMENSIONS = ["lengthMm", "widthMm", "wheelbaseMm"];

/** Source body styles that the catalog calls by another name. */
const BODY_TYPES = { micro: "hatchback", mpv: "minivan", roadster: "convertible" };

/** Where the cars of a file without a `markets` column are sold. */
const FILE_MARKETS = {
	"rdw.csv": "europe",
	"wikidata.csv": "europe",
	"cvs_vpic.csv": "northAmerica",
};

const parseInteger = (text) => (text ? Number(text) : null);
const parseList = (text, separator) => (text ? text.split(separator) : []);

const readCsv = (directory, fileName) =>
	parse(fs.readFileSync(path.join(directory, fileName)), { columns: true });

/** Returns the rows of one source file; an empty or absent number is null. */
const readSourceRows = (directory, fileName) =>
	readCsv(directory, fileName).map((row) => ({
		make: row.make,
		model: row.model.replace(/\s+/g, " ").trim(),
		generation: row.generation,
		yearFrom: Number(row.year),
		yearTo: parseInteger(row.year_to),
		lengthMm: parseInteger(row.length_mm),
		widthMm: parseInteger(row.width_mm),
		wheelbaseMm: parseInteger(row.wheelbase_mm),
		heightMm: parseInteger(row.height_mm),
		bodyType: BODY_TYPES[row.body_style] ?? (row.body_style || null),
		flags: parseList(row.flags, "|"),
		markets: parseList(row.markets ?? FILE_MARKETS[fileName], " "),
	}));

const groupBy = (items, getKey) => {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return [...groups.values()];
};

const getModelKey = ({ make, model }) => `${make}|${model}`;
const getLastYear = ({ yearTo }) => yearTo ?? Infinity;

/** Returns the years between two ranges; it is 0 or less when they share a year. */
const getYearGap = (first, second) =>
	Math.max(first.yearFrom - getLastYear(second), second.yearFrom - getLastYear(first));

/** Returns whether each dimension that `tolerance` names differs by at most its value. */
const hasSimilarSize = (first, second, tolerance) =>
	Object.entries(tolerance).every(([name, maxMm]) => Math.abs(first[name] - second[name]) <= maxMm);

module.exports = {
	DIMENSIONS,
	getLastYear,
	getModelKey,
	getYearGap,
	groupBy,
	hasSimilarSize,
	parseInteger,
	readCsv,
	readSourceRows,
};
