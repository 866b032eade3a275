const { getGenerationKeywords } = require("./generationKeywords");
const { readSourceRows } = require("./sourceRows");

/** Returns the generations that the source files lack, already named as in the catalog. */
const readSupplementRows = () =>
	readSourceRows(__dirname, "supplement.csv").map((row) => ({
		...row,
		keywords: getGenerationKeywords(row.generation),
	}));

module.exports = { readSupplementRows };
