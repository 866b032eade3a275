// Checks the export of `npm run build:native` and prints the size of each Hermes bundle.
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../dist");
const PLATFORMS = ["ios", "android"];
const BYTECODE_GOAL_MB = 7;
const LISTED_PACKAGE_COUNT = 8;

const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

/** Returns the rules that a bundle breaks. `sources` are its module paths, from the project root. */
const findBundleErrors = (sources) => {
	// three.module.js only re-exports from the core, so each of these files is one copy of the classes.
	const threeCopies = sources.filter((source) =>
		/node_modules\/three\/(build\/three\.(cjs|core(\.min)?\.js)|src\/constants\.js)$/.test(source),
	);
	const forbiddenSources = sources.filter((source) =>
		/^\/?(dev|test)\/|\/three\.cjs$/.test(source),
	);

	return [
		...(threeCopies.length === 1
			? []
			: [`expected 1 copy of three, found ${threeCopies.length} (${threeCopies.join(", ")})`]),
		...forbiddenSources.map((source) => `${source} must not be in a release bundle`),
	];
};

const getLargestPackages = ({ sources, sourcesContent }) => {
	const sizesByPackage = new Map();
	sources.forEach((source, index) => {
		const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? "(app)";
		const byteCount = Buffer.byteLength(sourcesContent[index] ?? "");
		sizesByPackage.set(packageName, (sizesByPackage.get(packageName) ?? 0) + byteCount);
	});
	return [...sizesByPackage]
		.sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
		.slice(0, LISTED_PACKAGE_COUNT);
};

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));

const checkBundle = (platform) => {
	const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
	const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
	const sourceMap = readJson(`${bundlePath}.map`);

	const bytecodeSize = formatMegabytes(fs.statSync(bundlePath).size);
	console.log(`${platform}: ${bytecodeSize} of Hermes bytecode (goal: ${BYTECODE_GOAL_MB} MB)`);
	for (const [packageName, byteCount] of getLargestPackages(sourceMap)) {
		console.log(`  ${formatMegabytes(byteCount)} of source: ${packageName}`);
	}
	for (const message of findBundleErrors(sourceMap.sources)) {
		console.error(`${platform}: ${message}`);
		process.exitCode = 1;
	}
};

if (require.main === module) PLATFORMS.forEach(checkBundle);

module.exports = { findBundleErrors };
