const { getModelKey, parseInteger, readCsv } = require("./sourceRows");

const readCorrections = () =>
	readCsv(__dirname, "corrections.csv").map((row) => ({
		make: row.make,
		model: row.model,
		wheelbaseMm: Number(row.wheelbase_mm),
		dimension: row.dimension,
		wrongMm: Number(row.wrong_mm),
		correctMm: parseInteger(row.correct_mm),
		source: row.source,
	}));

/** The wheelbase tells the generation, because a wrong figure can be right for another one. */
const isAffectedRow = (row, correction) =>
	row[correction.dimension] === correction.wrongMm &&
	row.wheelbaseMm === correction.wheelbaseMm &&
	getModelKey(row) === getModelKey(correction);

/** Returns `rows` with the wrong figures replaced. A null `correctMm` leaves the row incomplete. */
const applyCorrections = (rows, corrections) =>
	rows.map((row) =>
		corrections
			.filter((correction) => isAffectedRow(row, correction))
			.reduce((result, { dimension, correctMm }) => ({ ...result, [dimension]: correctMm }), row),
	);

module.exports = { applyCorrections, readCorrections };
