const {
	BODY_TYPE_PATTERNS,
	CAB_NAMES,
	DESCRIPTION_REWRITES,
	KEYWORD_PATTERN,
	MODEL_NAMES,
	isExcludedRow,
} = require("./canadianNameRules");
const { readSourceRows } = require("./sourceRows");

const toComparable = (text) =>
	text
		.normalize("NFD")
		.replace(/[^A-Za-z\d+]/g, "")
		.toUpperCase();

/** Capitalizes a word, and leaves a code such as "MDX", "CR-V" or "XT5" as it is. */
const restoreCase = (word) =>
	/^[A-Z]{4,}\+?$/.test(word) ? word[0] + word.slice(1).toLowerCase() : word;

const findMatchingValue = (patterns, text) => patterns.find(([pattern]) => pattern.test(text))?.[1];

/** Returns a map from the comparable form of "make" and of "make model" to its spelling. */
const collectSpellings = (europeanRows) =>
	new Map([
		...europeanRows.flatMap(({ make, model }) => [
			[toComparable(make), make],
			[toComparable(make + model), model],
		]),
		...Object.entries(MODEL_NAMES).flatMap(([make, names]) =>
			names.split(", ").map((model) => [toComparable(make + model), model]),
		),
	]);

/** Returns the longest known name that `description` starts with, or else its first word. */
const findModelName = (make, description, spellings) => {
	const words = description.split(/[ /]/);
	const knownNames = words.map((_, index) =>
		spellings.get(toComparable(make + words.slice(0, index + 1).join(""))),
	);
	return knownNames.findLast(Boolean) ?? restoreCase(words[0]);
};

const cleanRow = (row, spellings) => {
	const [make, description] = DESCRIPTION_REWRITES.reduce(
		(text, rewrite) => text.replace(...rewrite),
		`${row.make}|${row.model}`,
	).split("|");
	const bodyType = findMatchingValue(BODY_TYPE_PATTERNS, description) ?? row.bodyType;
	const modelName = findModelName(make, description, spellings);
	const cabName = bodyType === "pickup" && findMatchingValue(CAB_NAMES, description);

	return {
		...row,
		make: spellings.get(toComparable(make)) ?? restoreCase(make),
		model: cabName ? `${modelName} ${cabName}` : modelName,
		yearTo: row.yearFrom,
		bodyType,
		keywords: description.match(KEYWORD_PATTERN) ?? [],
	};
};

/** Returns one row per trim and model year, named like the same model in `europeanRows`. */
const readCanadianRows = (sourceDirectory, europeanRows) => {
	const spellings = collectSpellings(europeanRows);
	return readSourceRows(sourceDirectory, "cvs_vpic.csv")
		.filter((row) => !isExcludedRow(row))
		.map((row) => cleanRow(row, spellings));
};

module.exports = { readCanadianRows };
