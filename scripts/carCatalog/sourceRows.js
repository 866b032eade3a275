const fs = require("node:fs");
const path = require("node:path");
const { parse } = require("csv-parse/sync");

const DIMENSIONS = ["lengthMm", "widthMm", "wheelbaseMm"];

/** Source body styles that the catalog calls by another name. */
const BODY_TYPES = { micro: "hatchback", mpv: "minivan", roadster: "convertible" };

const parseInteger = (text) => (text ? Number(text) : null);

/** Returns the rows of one source file; an empty or absent number is null. */
const readSourceRows = (sourceDirectory, fileName) =>
	parse(fs.readFileSync(path.join(sourceDirectory, fileName)), { columns: true }).map((row) => ({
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
		flags: row.flags.split("|"),
	}));

/** A wider figure probably includes the mirrors or dual rear wheels. */
const getMaxWidthMm = ({ lengthMm, bodyType }) => {
	if (bodyType === "pickup") return 2200;
	if (lengthMm < 4400) return 1950;
	return lengthMm < 5200 ? 2035 : 2130;
};

const isPlausibleSize = (row) => {
	const { lengthMm, widthMm, wheelbaseMm } = row;
	if (DIMENSIONS.some((dimension) => !row[dimension])) return false;

	const wheelbaseRatio = wheelbaseMm / lengthMm;
	// City cars have almost no overhang.
	const maxWheelbaseRatio = lengthMm < 3600 ? 0.74 : 0.72;
	return (
		widthMm >= (lengthMm > 4300 ? 1650 : 1450) &&
		widthMm <= getMaxWidthMm(row) &&
		wheelbaseRatio >= 0.52 &&
		wheelbaseRatio <= maxWheelbaseRatio
	);
};

const groupBy = (items, getKey) => {
	const groups = new Map();
	for (const item of items) {
		const key = getKey(item);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(item);
	}
	return [...groups.values()];
};

module.exports = { DIMENSIONS, groupBy, isPlausibleSize, readSourceRows };
