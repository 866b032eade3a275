const { DIMENSIONS, groupBy, isPlausibleSize, readSourceRows } = require("./sourceRows");

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X", "XI"];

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

/** Returns the ways in which owners write a generation: "VII" is also "7" and "Mk7". */
const getGenerationKeywords = (generation) => {
	const number = ROMAN_NUMERALS.indexOf(generation) + 1 || /^Mk(\d)$/.exec(generation)?.[1];
	return number ? [generation, `${number}`, `Mk${number}`] : [generation];
};

const renameModel = (row) => {
	const model =
		DERIVATIVE_NAMES[getGenerationKey(row)] ??
		NAME_REWRITES.reduce((name, rewrite) => name.replace(...rewrite), row.model);
	return { ...row, model, keywords: getGenerationKeywords(row.generation) };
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
