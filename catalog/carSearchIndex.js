import SearchableMap from "minisearch/SearchableMap";
import { CAR_MODELS } from "./carCatalog";
import { normalizeText } from "../utils/text";

const WEIGHTS = { wholeModel: 12, name: 10, keyword: 4 };

/** Other spellings of a word of a name, including the Spanish and German ones. */
const SYNONYMS = new Map([
	["volkswagen", ["vw"]],
	["chevrolet", ["chevy"]],
	["mercedes", ["mb"]],
	["bmw", ["beemer", "bimmer"]],
	["ssangyong", ["kgm"]],
	["ram", ["dodge"]],
	["class", ["klasse", "clase"]],
	["series", ["er", "serie", "reihe"]],
]);

/** Returns the runs of letters and of digits in normalized `text`: "cx-30" and "cx30" give the same. */
export const splitParts = (text) => text.match(/[a-z]+|\d+/g) ?? [];

/** Returns every run of consecutive parts of `name`, joined, so that spacing never matters. */
const getNameTerms = (name) => {
	const terms = [];
	let runs = [];
	for (const part of splitParts(normalizeText(name))) {
		const spellings = [part, ...(SYNONYMS.get(part) ?? [])];
		runs = ["", ...runs].flatMap((run) => spellings.map((spelling) => run + spelling));
		terms.push(...runs);
	}
	return terms;
};

const memoize = (compute) => {
	const results = new Map();
	return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
};

const buildIndex = () => {
	const index = new SearchableMap();
	const getPostings = memoize((term) => index.fetch(term, () => []));
	const getNamePostings = memoize((name) => getNameTerms(name).map(getPostings));
	const getWholePostings = memoize((name) => getPostings(splitParts(normalizeText(name)).join("")));
	const getKeywordPostings = memoize((keyword) =>
		[...new Set([keyword, ...splitParts(keyword)])].map(getPostings),
	);

	CAR_MODELS.forEach(({ make, model, bodyType, keywords }, carIndex) => {
		const addTo = (postingLists, weight) => {
			for (const postings of postingLists) postings.push(carIndex, weight);
		};
		addTo(getNamePostings(make), WEIGHTS.name);
		addTo(getNamePostings(model), WEIGHTS.name);
		addTo([getWholePostings(model)], WEIGHTS.wholeModel);
		for (const keyword of `${bodyType} ${keywords}`.trim().split(" ")) {
			addTo(getKeywordPostings(keyword), WEIGHTS.keyword);
		}
	});
	return index;
};

let searchIndex;

/**
 * Returns the radix tree from each term to its postings, a flat array of (index in CAR_MODELS,
 * weight) pairs. The first call builds it.
 */
export const getSearchIndex = () => (searchIndex ??= buildIndex());
