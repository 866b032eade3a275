import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SIMULATION_DIRECTORY = path.resolve(__dirname, "../../simulation");

const directoryNames = readdirSync(SIMULATION_DIRECTORY).filter((name) => !name.endsWith(".js"));

/** Returns the names of the other directories of simulation/ that `directoryName` imports. */
const listImportedDirectories = (directoryName) => {
	const directory = path.join(SIMULATION_DIRECTORY, directoryName);
	const source = readdirSync(directory)
		.map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
		.join("\n");
	return directoryNames.filter((name) => RegExp(`from "\\.\\./${name}["/]`).test(source));
};

test.each(directoryNames)("simulation/%s is in no import cycle of directories", (directoryName) => {
	const reachableNames = new Set(listImportedDirectories(directoryName));
	for (const name of reachableNames) {
		for (const importedName of listImportedDirectories(name)) reachableNames.add(importedName);
	}

	expect(reachableNames).not.toContain(directoryName);
});
