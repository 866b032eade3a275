import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../../locales";
import { createHyphenator } from "../../utils/hyphenation";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SOURCE_DIRECTORIES = [
	"captions",
	"components",
	"context",
	"hooks",
	"navigation",
	"scene",
	"screens",
	"store",
	"utils",
];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TESTED_COUNTS = [...Array(201).keys(), 1.5];

const flattenStrings = (node, prefix = "") =>
	Object.entries(node).flatMap(([name, value]) =>
		typeof value === "string"
			? [[prefix + name, value]]
			: flattenStrings(value, `${prefix}${name}.`),
	);

const getPlaceholders = (text) =>
	[...new Set([...text.matchAll(/{{\s*([\w.]+)/g)].map(([, name]) => name))].sort();

const defaultStrings = new Map(flattenStrings(LANGUAGES[DEFAULT_LANGUAGE].translation));

test("every language directory is registered", () => {
	const entryNames = readdirSync(path.join(ROOT_DIRECTORY, "locales"));

	expect(entryNames.filter((name) => name !== "index.js")).toEqual(Object.keys(LANGUAGES).sort());
});

describe.each(Object.entries(LANGUAGES))("%s", (language, { translation }) => {
	const strings = flattenStrings(translation);

	test("has every key, in each plural form of the language, and no other key", () => {
		const pluralRules = new Intl.PluralRules(language);
		const categories = [...new Set(TESTED_COUNTS.map((count) => pluralRules.select(count)))];
		const getPluralKeys = (key, names) =>
			names.map((name) => key.replace(PLURAL_SUFFIX, `_${name}`));
		const defaultKeys = [...defaultStrings.keys()];
		const requiredKeys = new Set(defaultKeys.flatMap((key) => getPluralKeys(key, categories)));
		const keys = new Set(strings.map(([key]) => key));

		expect([...requiredKeys].filter((key) => !keys.has(key))).toEqual([]);
		expect(
			[...keys].filter((key) => !defaultStrings.has(getPluralKeys(key, ["other"])[0])),
		).toEqual([]);
	});

	test("has the placeholders of the default language in every string", () => {
		const mismatches = strings.filter(([key, text]) => {
			const defaultText =
				defaultStrings.get(key) ?? defaultStrings.get(key.replace(PLURAL_SUFFIX, "_other"));
			// A singular may spell out its count ("una foto").
			const isRequired = (name) => name !== "count" || !key.endsWith("_one");
			const [actual, expected] = [text, defaultText ?? text].map((value) =>
				getPlaceholders(value).filter(isRequired).join(),
			);
			return actual !== expected;
		});

		expect(mismatches).toEqual([]);
	});

	test("has plural forms for every string with a count, other than a unit symbol", () => {
		const isInvariant = (key) => /^units\.(short|speed|angle)/.test(key);
		const countKeys = strings
			.filter(([, text]) => getPlaceholders(text).includes("count"))
			.map(([key]) => key);

		expect(countKeys.filter((key) => !PLURAL_SUFFIX.test(key) && !isInvariant(key))).toEqual([]);
	});

	test("has a hyphenation prefix for every word that overflows a line of the largest text", () => {
		const hyphenateText = createHyphenator(translation.common.hyphenationPrefixes.split(", "));
		const findLongWords = ([, text]) =>
			hyphenateText(text.replace(/{{[^{}]+}}|\$t\([^)]*\)/g, "")).match(/\p{L}{16,}/gu) ?? [];

		expect(strings.flatMap(findLongWords)).toEqual([]);
	});

	test("has no empty string and no malformed placeholder", () => {
		const isMalformed = (text) => /[{}]/.test(text.replace(/{{[^{}]+}}|\$t\([^)]*\)/g, ""));

		expect(strings.filter(([, text]) => text.trim() === "" || isMalformed(text))).toEqual([]);
	});
});

describe("keys in the source code", () => {
	const sourceText = SOURCE_DIRECTORIES.flatMap((directory) =>
		readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
			.filter((fileName) => fileName.endsWith(".js"))
			.map((fileName) => readFileSync(path.join(ROOT_DIRECTORY, directory, fileName), "utf8")),
	).join("\n");
	const findMatches = (pattern) => [...sourceText.matchAll(pattern)].map(([, match]) => match);
	const definedKeys = [...defaultStrings.keys()].map((key) => key.replace(/_\w+$/, ""));
	const hasKeyPrefix = (prefix) => definedKeys.some((key) => key.startsWith(prefix));

	test("every literal key has a string", () => {
		const sectionNames = Object.keys(LANGUAGES[DEFAULT_LANGUAGE].translation).join("|");
		const literalKeys = [
			...findMatches(/\bt\(\s*"([^"]+)"/g),
			...findMatches(new RegExp(`"((?:${sectionNames})(?:\\.\\w+)+)"`, "g")),
		];

		expect(literalKeys).toContain("inCar.title");
		expect(
			literalKeys.filter((key) => !definedKeys.includes(key) && !hasKeyPrefix(`${key}.`)),
		).toEqual([]);
	});

	test("every computed key starts with the path of a string", () => {
		const prefixes = findMatches(/\bt\(\s*`([^`$]+)\$/g);

		expect(prefixes).toContain("names.family.");
		expect(prefixes.filter((prefix) => !hasKeyPrefix(prefix))).toEqual([]);
	});
});
