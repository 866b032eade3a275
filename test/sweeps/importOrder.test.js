import { execFileSync } from "node:child_process";
import path from "node:path";

const CASES = [
	["scene", ["App", "components/Icon", "services", "dev"], ["hooks/useIsAppActive", "simulation"]],
	["store", ["context/ServicesContext", "hooks/useIsAppActive"], ["catalog/cars", "locales"]],
	["simulation/coach", ["attempt", "scoring/diagnosis"], ["planner", "geometry/angles"]],
	["services", ["catalog/cars", "test/sequencer"], ["utils/appState"]],
];

// ESLint loads its configuration with import(), which Jest's sandbox lacks.
const LINT_SCRIPT = `
	const eslint = new (require("eslint").ESLint)();
	const lintFile = ({ text, filePath }) => eslint.lintText(text, { filePath });
	Promise.all(JSON.parse(process.argv[1]).map(lintFile)).then((results) =>
		console.log(JSON.stringify(results.flat())),
	);
`;

let results;

beforeAll(() => {
	const files = CASES.map(([directory, ...modulePaths]) => ({
		filePath: `${directory}/example.js`,
		text: modulePaths
			.flat()
			.map((name) => `import "../${name}";`)
			.join("\n"),
	}));
	const output = execFileSync(process.execPath, ["--eval", LINT_SCRIPT, JSON.stringify(files)], {
		cwd: path.resolve(__dirname, "../.."),
	});
	results = JSON.parse(output);
});

test.each(CASES)(
	"ESLint forbids %s to import %j and allows %j",
	(directory, rejectedPaths, allowedPaths) => {
		const { messages } = results[CASES.findIndex(([name]) => name === directory)];
		const modulePaths = [...rejectedPaths, ...allowedPaths];

		expect(
			messages
				.filter(({ ruleId }) => ruleId === "import/no-restricted-paths")
				.map(({ line }) => modulePaths[line - 1]),
		).toEqual(rejectedPaths);
	},
);
