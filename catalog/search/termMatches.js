import { CAR_MODELS } from "../carCatalog";
import { FIELD_COUNT, FIELDS, getSearchIndex } from "./carSearchIndex";
import { memoize } from "./memoize";

/** A shorter word is too easily another model's: "gol" and "golf". */
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 8;
const MIN_COMPLETION_LENGTH = 3;

/** Returns `word` with each pair of adjacent characters swapped. */
const getTranspositions = (word) =>
	[...word.slice(1)].map(
		(character, index) => word.slice(0, index) + character + word[index] + word.slice(index + 2),
	);

/** Cached, because every keystroke repeats the earlier words. */
const findCorrections = memoize((word) => {
	if (word.length < MIN_TYPO_LENGTH) return [];
	const { terms } = getSearchIndex();
	const corrections = [
		...terms.fuzzyGet(word, 1).keys(),
		...getTranspositions(word).filter((term) => terms.has(term)),
	];
	const allowsTwoTypos = corrections.length === 0 && word.length >= MIN_TWO_TYPO_LENGTH;
	return allowsTwoTypos ? [...terms.fuzzyGet(word, 2).keys()] : corrections;
});

/** Returns the terms that `span` stands for: itself, or else its completions or corrections. */
const findSpanTerms = (terms, { text, isWord, endsWord, isLast }) => {
	// The "4" of "4matic" is no model.
	if (terms.has(text)) return endsWord || text.length > 1 ? [text] : [];
	// A wrong or missing digit names another model.
	if (!isWord || /\d/.test(text)) return [];

	const isBeingTyped = isLast && text.length >= MIN_COMPLETION_LENGTH;
	const completions = isBeingTyped ? [...terms.atPrefix(text).keys()] : [];
	return completions.length > 0 ? completions : findCorrections(text);
};

/** Returns the terms that start with `span`, if it is being typed or is an abbreviation ("merc"). */
const findPrefixTerms = (terms, { text, isWord, isLast }) => {
	const isAbbreviation = isWord && text.length >= MIN_TYPO_LENGTH && !terms.has(text);
	return isLast || isAbbreviation ? terms.atPrefix(text).keys() : [];
};

/** Returns, at each posting, the mask of the `spans` for which `findTerms` gives its term. */
export const markPostings = (spans, findTerms) => {
	const { terms } = getSearchIndex();
	const masks = new Uint16Array(CAR_MODELS.length * FIELD_COUNT);
	for (const span of spans) {
		for (const term of findTerms(terms, span)) {
			const postings = terms.get(term);
			for (let index = 0; index < postings.length; index += 1) masks[postings[index]] |= span.mask;
		}
	}
	return masks;
};

/**
 * @typedef {object} TermMatch Masks of the query's tokens that one car explains.
 * @property {object} car
 * @property {number} carIndex
 * @property {number} makeMask
 * @property {number} nameMask By the model's name or an alias.
 * @property {number} keyMask By the part of the name that identifies the model.
 * @property {number} keywordMask By a generation or a badge.
 * @property {number} prefixMask Only by the start of a term.
 * @property {number} extraMask The tokens that nothing explains and that are not optional.
 * @property {boolean} hasWholeName
 */

/**
 * Returns a TermMatch, in catalog order, for each car whose make or key is in the parsed `query` or
 * that explains all of it. A query of optional tokens alone, such as a year, matches every car.
 */
export const findTermMatches = (query) => {
	const masks = markPostings(query.spans, findSpanTerms);
	const prefixMasks = markPostings(query.spans, findPrefixTerms);
	const requiredMask = query.tokenMask & ~query.optionalMask;
	const { make, name, key, wholeName, keyword } = FIELDS;

	const matches = [];
	for (let carIndex = 0; carIndex < CAR_MODELS.length; carIndex += 1) {
		const offset = carIndex * FIELD_COUNT;
		const nameMask = masks[offset + name] | masks[offset + key];
		const termMask = masks[offset + make] | nameMask | masks[offset + keyword];
		const typedMask =
			termMask |
			prefixMasks[offset + make] |
			prefixMasks[offset + name] |
			prefixMasks[offset + key] |
			prefixMasks[offset + keyword];
		if (typedMask === 0 && requiredMask !== 0) continue;

		// A token inside a word counts only after the one before it: the "3" of "k3" is no Mazda.
		const validMask = typedMask & (query.wordStartMask | (typedMask << 1));
		const extraMask = requiredMask & ~validMask;
		if (extraMask && !masks[offset + make] && !masks[offset + key]) continue;

		matches.push({
			car: CAR_MODELS[carIndex],
			carIndex,
			makeMask: masks[offset + make] & validMask,
			nameMask: nameMask & validMask,
			keyMask: masks[offset + key] & validMask,
			keywordMask: masks[offset + keyword] & validMask,
			prefixMask: validMask & ~termMask,
			extraMask,
			hasWholeName: (masks[offset + wholeName] & validMask) !== 0,
		});
	}
	return matches;
};
