// Usage: npm run build:catalog -- <source directory>. See docs/car-catalog.md.
const fs = require("node:fs");
const path = require("node:path");
const { readCanadianRows } = require("./canadianModels");
const { applyCorrections, readCorrections } = require("./corrections");
const { getVauxhallModels, readEuropeanRows } = require("./europeanModels");
const { mergeGenerations } = require("./mergeGenerations");
const { isPlausibleSize } = require("./plausibility");
const { getModelKey, groupBy } = require("./sourceRows");
const { readSupplementRows } = require("./supplement");

const OUTPUT_PATH = path.join(__dirname, "../../assets/data/carModels.json");
/** A generation that the sources list up to this year is still current. */
const SOURCE_YEAR = 2026;

const { compare: compareNames } = new Intl.Collator("en", { numeric: true });

const compareGenerations = (first, second) =>
	compareNames(first.make, second.make) ||
	compareNames(first.model, second.model) ||
	second.yearFrom - first.yearFrom ||
	first.lengthMm - second.lengthMm;

const isCurrent = ({ yearTo }) => (yearTo ?? SOURCE_YEAR) >= SOURCE_YEAR;
const isInProduction = (generations) => generations.some(isCurrent);

/** catalog/carCatalog.js reads these columns. */
const toColumns = (generation) => {
	const { yearFrom, yearTo, lengthMm, widthMm, wheelbaseMm, bodyType } = generation;
	const terms = generation.keywords
		.join(" ")
		.toLowerCase()
		.match(/[a-z\d]+/g);
	const endYear = yearTo >= SOURCE_YEAR ? null : yearTo;
	return [
		yearFrom,
		endYear,
		lengthMm,
		widthMm,
		wheelbaseMm,
		bodyType,
		[...new Set(terms)].join(" "),
		...generation.markets,
	];
};

const buildCatalog = (sourceDirectory) => {
	const europeanRows = readEuropeanRows(sourceDirectory);
	const canadianRows = readCanadianRows(sourceDirectory, europeanRows);
	const corrections = readCorrections();
	const cleanRows = (rows) => applyCorrections(rows, corrections).filter(isPlausibleSize);
	const generations = mergeGenerations(
		[...cleanRows(europeanRows), ...readSupplementRows()],
		cleanRows(canadianRows),
	);
	generations.push(...getVauxhallModels(generations));

	// The search breaks ties by this order, so models in production come first.
	const lines = groupBy(generations.sort(compareGenerations), getModelKey)
		.sort((first, second) => isInProduction(second) - isInProduction(first))
		.map((group) => JSON.stringify([group[0].make, group[0].model, group.map(toColumns)]));
	fs.writeFileSync(OUTPUT_PATH, `[\n${lines.join(",\n")}\n]\n`);
	console.log(
		`Wrote ${generations.length} generations of ${lines.length} models to ${OUTPUT_PATH}`,
	);
};

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) {
	console.error("Usage: npm run build:catalog -- <source directory>");
	process.exit(1);
}
buildCatalog(sourceDirectory);
