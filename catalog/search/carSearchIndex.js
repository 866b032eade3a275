import SearchableMap from "minisearch/SearchableMap";
import { GENERATIONS_BY_MODEL } from "../carCatalog";
import { tokenizeName } from "./carQuery";
import { memoize } from "./memoize";
import { GENERIC_NAME_START, getAliases, MAKE_SYNONYMS, MODEL_SYNONYMS } from "./searchVocabulary";

/**
 * What a term is to a car. `name` is any part of the model's name. `key` is the word that
 * identifies the model ("Tacoma" of "Tacoma Double Cab") or an alias.
 */
export const FIELDS = { make: 0, name: 1, key: 2, wholeName: 3, keyword: 4 };
export const FIELD_COUNT = Object.keys(FIELDS).length;

/** Returns the spellings of `name` as a whole and of every run of its consecutive tokens, joined. */
const getTerms = (name, synonyms) => {
	const runTerms = [];
	let openRuns = [];
	let wholeTermCount = 1;
	for (const token of tokenizeName(name)) {
		const spellings = [token, ...(synonyms.get(token) ?? [])];
		openRuns = [...openRuns, ""].flatMap((run) => spellings.map((spelling) => run + spelling));
		wholeTermCount *= spellings.length;
		runTerms.push(...openRuns);
	}
	// The longest runs come first.
	return { runTerms, wholeTerms: openRuns.slice(0, wholeTermCount) };
};

const buildIndex = () => {
	const terms = new SearchableMap();
	const makeTerms = new Set();
	const getPostings = memoize((term) => terms.fetch(term, () => []));
	const addPostings = (fieldTerms, offsets, field) =>
		fieldTerms.forEach((term) => {
			const postings = getPostings(term);
			for (let index = 0; index < offsets.length; index += 1) postings.push(offsets[index] + field);
		});
	const getNameTerms = memoize((name) => getTerms(name, MODEL_SYNONYMS));
	const registerMake = memoize((make) => {
		const { runTerms, wholeTerms } = getTerms(make, MAKE_SYNONYMS);
		// A short word of a make is also a trim code: "li", "co".
		for (const term of [...wholeTerms, ...runTerms.filter(({ length }) => length > 2)])
			makeTerms.add(term);
		return runTerms;
	});
	let firstCarIndex = 0;

	for (const generations of GENERATIONS_BY_MODEL.values()) {
		const [{ make, model }] = generations;
		const [keyWord] = model.replace(GENERIC_NAME_START, "").split(" ");
		const keyTerms = [keyWord, ...getAliases(make, model)].flatMap(
			(name) => getNameTerms(name).wholeTerms,
		);
		// The "3" of "CX-3" is no name of it.
		const nameTerms = getNameTerms(model).runTerms.filter(
			(term) => !/^\d$/.test(term) || model.split(" ").includes(term),
		);

		const offsets = generations.map((_, index) => (firstCarIndex + index) * FIELD_COUNT);
		addPostings(registerMake(make), offsets, FIELDS.make);
		addPostings(nameTerms, offsets, FIELDS.name);
		addPostings(keyTerms, offsets, FIELDS.key);
		addPostings(getNameTerms(model).wholeTerms, offsets, FIELDS.wholeName);
		generations.forEach(({ keywords }, index) => {
			if (keywords) addPostings(keywords.split(" "), [offsets[index]], FIELDS.keyword);
		});
		firstCarIndex += generations.length;
	}
	return { terms, makeTerms };
};

let searchIndex;

/**
 * Returns `terms`, the radix tree from each term to its postings, and the set `makeTerms`. A posting
 * is `carIndex * FIELD_COUNT + field`, with the index in CAR_MODELS. The first call builds both.
 */
export const getSearchIndex = () => (searchIndex ??= buildIndex());
