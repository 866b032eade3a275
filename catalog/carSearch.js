import { CAR_MODELS } from "./carCatalog";
import { CAMERA_MODEL_YEAR } from "./cars";
import { getSearchIndex, splitParts } from "./carSearchIndex";
import { normalizeText } from "../utils/text";

/** Multipliers of a posting's weight, by how its term matches the typed word. */
const MATCH_FACTORS = { exact: 10, prefix: 6, typo: 3 };
/** A model year and a registration year often differ by one. */
const YEAR_SCORES = { inRange: 60, adjacent: 10, partial: 1 };
const MIN_TYPO_LENGTH = 3;
const MAX_WORD_COUNT = 8;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const PARTIAL_YEAR_PATTERN = /^(1|2|19\d?|20\d?)$/;

/** Returns `word` with each pair of adjacent characters swapped. */
const getTranspositions = (word) =>
	[...word.slice(1)].map(
		(character, index) => word.slice(0, index) + character + word[index] + word.slice(index + 2),
	);

const findMatches = (index, word) =>
	[...index.atPrefix(word)].map(([term, postings]) => ({
		postings,
		factor: term === word ? MATCH_FACTORS.exact : MATCH_FACTORS.prefix,
	}));

const findTypoMatches = (index, word) => {
	// A wrong digit names another model.
	if (word.length < MIN_TYPO_LENGTH || /^\d+$/.test(word)) return [];
	const digits = word.replace(/\D/g, "");
	return [...index.fuzzyGet(word, 1).keys(), ...getTranspositions(word)]
		.filter((term) => index.has(term) && term.replace(/\D/g, "") === digits)
		.map((term) => ({ postings: index.get(term), factor: MATCH_FACTORS.typo }));
};

const scoreYear = ({ yearFrom, yearTo }, year) => {
	const gap = Math.max(yearFrom - year, year - (yearTo ?? Infinity));
	if (gap <= 0) return YEAR_SCORES.inRange;
	return gap === 1 ? YEAR_SCORES.adjacent : 0;
};

/** Returns the score of `word` for each car by its terms; 0 is no match. */
const scoreTerms = (index, word, allowsTypo) => {
	const scores = new Uint16Array(CAR_MODELS.length);
	const matches = findMatches(index, word);
	if (allowsTypo || matches.length === 0) matches.push(...findTypoMatches(index, word));

	for (const { postings, factor } of matches) {
		for (let offset = 0; offset < postings.length; offset += 2) {
			const score = postings[offset + 1] * factor;
			if (score > scores[postings[offset]]) scores[postings[offset]] = score;
		}
	}
	return scores;
};

/** Returns the indexes of the cars that match all `words`, best first. */
const rankCars = (index, words, allowsTypo) => {
	const totals = new Uint16Array(CAR_MODELS.length);
	let carIndexes = [...CAR_MODELS.keys()];

	words.forEach((word, wordIndex) => {
		const termScores = scoreTerms(index, word, allowsTypo);
		const year = YEAR_PATTERN.test(word) && Number(word);
		// The list must not go empty while the year is being typed.
		const isPartialYear =
			wordIndex > 0 && wordIndex === words.length - 1 && PARTIAL_YEAR_PATTERN.test(word);
		const minScore = isPartialYear ? YEAR_SCORES.partial : 0;

		carIndexes = carIndexes.filter((carIndex) => {
			const score =
				termScores[carIndex] || (year ? scoreYear(CAR_MODELS[carIndex], year) : minScore);
			totals[carIndex] += score;
			return score > 0;
		});
	});
	return carIndexes.sort((first, second) => totals[second] - totals[first] || first - second);
};

/** Returns the query's words without punctuation; an unknown compound such as "golf7" is split. */
const splitQuery = (index, query) =>
	normalizeText(query)
		.split(/\s+/)
		.flatMap((word) => {
			const parts = splitParts(word);
			const compound = parts.join("");
			const isKnown = compound && !index.atPrefix(compound).keys().next().done;
			return isKnown ? [compound] : parts;
		})
		.slice(0, MAX_WORD_COUNT);

/**
 * Returns the CarModels that match every word of `query`, best match first. A year in the query
 * decides `hasCamera`, which otherwise follows the generation's first year.
 */
export const searchCarModels = (query) => {
	if (query.trim() === "") return [];
	const index = getSearchIndex();
	const words = splitQuery(index, query);
	if (words.length === 0) return [];

	let carIndexes = rankCars(index, words, false);
	// A typo can spell the start of another name: "fort focus".
	if (carIndexes.length === 0) carIndexes = rankCars(index, words, true);

	const hasCamera = words.some(
		(word) => YEAR_PATTERN.test(word) && Number(word) >= CAMERA_MODEL_YEAR,
	);
	return carIndexes.map((carIndex) => {
		const car = CAR_MODELS[carIndex];
		return hasCamera && !car.hasCamera ? { ...car, hasCamera } : car;
	});
};
