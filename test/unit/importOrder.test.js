import { spawnSync } from "node:child_process";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const ESLINT_PATH = path.join(ROOT_DIRECTORY, "node_modules/eslint/bin/eslint.js");

/** Returns those of `modulePaths` that ESLint rejects as imports of a file in `directory`. */
const findRejectedImports = (directory, modulePaths) => {
	const { stdout } = spawnSync(
		process.execPath,
		[ESLINT_PATH, "--format", "json", "--stdin", "--stdin-filename", `${directory}/example.js`],
		{ cwd: ROOT_DIRECTORY, input: modulePaths.map((name) => `import "../${name}";`).join("\n") },
	);
	const [{ messages }] = JSON.parse(stdout);
	return messages
		.filter(({ ruleId }) => ruleId === "import/no-restricted-paths")
		.map(({ line }) => modulePaths[line - 1]);
};

test.each([
	["scene", ["App", "components/Icon", "services", "dev"], ["hooks/useIsAppActive", "simulation"]],
	["store", ["context/ServicesContext", "hooks/useIsAppActive"], ["catalog/cars", "locales"]],
	["simulation/coach", ["attempt", "scoring/diagnosis"], ["planner", "geometry/angles"]],
	["services", ["catalog/cars", "test/sequencer"], ["utils/appState"]],
])("ESLint forbids %s to import %j and allows %j", (directory, rejectedPaths, allowedPaths) => {
	expect(findRejectedImports(directory, [...rejectedPaths, ...allowedPaths])).toEqual(
		rejectedPaths,
	);
});
