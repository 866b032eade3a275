const { getGenerationKeywords } = require("./generationKeywords");
const { isPlausibleSize } = require("./plausibility");
const { DIMENSIONS, groupBy, readSourceRows } = require("./sourceRows");

const NAME_REWRITES = [
	[/^(\d)er( Coupé)?/, "$1 Series"],
	[/-Klasse$/, "-Class"],
	[/^(Polestar|DS) /, ""],
	[/^Cee'd$/, "Ceed"],
];

/** Generations whose most registered size belongs to a derivative with its own name. */
const DERIVATIVE_NAMES = {
	"Renault Scénic III": "Grand Scénic",
	"Renault Scénic IV": "Grand Scénic",
};

/** Generations that owners know by another name than the source's. */
const GENERATION_NAMES = {
	"Ford Fiesta Mk5": "Mk6",
	"Ford Fiesta Mk6": "Mk7",
	"Ford Fiesta Mk7": "Mk8",
};

/** Its register width is doubtful, and the Canadian source covers it. */
const EXCLUDED_GENERATION = "Mercedes-Benz C-Klasse W206";

/** Opel models that Vauxhall sold under another name, or not at all (null). */
const VAUXHALL_NAMES = { Karl: "Viva", Speedster: "VX220", GT: null, "Ampera-e": null };

const getGenerationKey = ({ make, model, generation }) => `${make} ${model} ${generation}`;

/** Wikidata fills the register's gaps and decides conflicts, unless that gives an implausible size. */
const joinSources = ([firstRow, wikidataRow = firstRow]) => {
	const hasConflict = (dimension) =>
		firstRow.flags.includes(`${dimension.replace("Mm", "")}_source_conflict`);

	const joinedRow = { ...firstRow };
	for (const dimension of DIMENSIONS) {
		if (!firstRow[dimension] || hasConflict(dimension)) {
			joinedRow[dimension] = wikidataRow[dimension] ?? firstRow[dimension];
		}
	}
	return isPlausibleSize(joinedRow) ? joinedRow : firstRow;
};

const renameModel = (row) => {
	const model =
		DERIVATIVE_NAMES[getGenerationKey(row)] ??
		NAME_REWRITES.reduce((name, rewrite) => name.replace(...rewrite), row.model);
	// In "W463 (2018)", the year would match as a name.
	const generation =
		GENERATION_NAMES[getGenerationKey(row)] ?? row.generation.replace(/\b(19|20)\d\d\b/, "");
	return { ...row, model, keywords: getGenerationKeywords(generation) };
};

/** Returns one row per generation, including the incomplete ones. */
const readEuropeanRows = (sourceDirectory) =>
	groupBy(
		["rdw.csv", "wikidata.csv"].flatMap((fileName) => readSourceRows(sourceDirectory, fileName)),
		getGenerationKey,
	)
		.map(joinSources)
		.filter((row) => getGenerationKey(row) !== EXCLUDED_GENERATION)
		.map(renameModel);

const getVauxhallModels = (models) =>
	models
		.filter(({ make, model }) => make === "Opel" && VAUXHALL_NAMES[model] !== null)
		.map((opel) => ({
			...opel,
			make: "Vauxhall",
			model: VAUXHALL_NAMES[opel.model] ?? opel.model,
		}));

module.exports = { getVauxhallModels, readEuropeanRows };
