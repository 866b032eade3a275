import { joinMasks } from "./carQuery";
import { getSearchIndex } from "./carSearchIndex";
import { findTermMatches } from "./termMatches";

const MIN_DISTINCT_NAME_LENGTH = 4;

const countCharacters = (query, mask) =>
	query.tokens.reduce((count, token) => count + (token.mask & mask ? token.text.length : 0), 0);

/** Returns the mask of the tokens before the first one of `mask`. */
const getPrecedingMask = (mask) => (mask === 0 ? 0 : (mask & -mask) - 1);

/** Returns the masks of the tokens that are any car's make, any car's key, or no term at all. */
const getCatalogMasks = ({ words }, matches) => {
	const { terms, makeTerms } = getSearchIndex();
	return {
		anyMakeMask: joinMasks(words.filter(({ text }) => makeTerms.has(text))),
		anyKeyMask: matches.reduce((mask, { keyMask }) => mask | keyMask, 0),
		inexactMask: joinMasks(words.filter(({ text }) => !/\d/.test(text) && !terms.has(text))),
	};
};

/** Returns the tokens that name the model: its key or, beside its make, a keyword ("vw t5"). */
const getIdentityMask = (query, { makeMask, nameMask, keyMask, keywordMask }, anyMakeMask) => {
	if (makeMask) return keyMask || keywordMask & ~query.generationMask & ~query.optionalMask;
	// On its own, "2008" is a year and "genesis" a make.
	return nameMask & ~query.optionalMask & ~anyMakeMask ? keyMask : 0;
};

/**
 * Returns the TermMatches of the parsed `query`, each with:
 * - `leadingMask`, the extra tokens before the model's name, but not those before its make;
 * - `isNamed`, whether the query names this model;
 * - `hasOtherMake`, whether it names another make instead of the car's.
 */
export const findNameMatches = (query) => {
	const matches = findTermMatches(query);
	const { anyMakeMask, anyKeyMask, inexactMask } = getCatalogMasks(query, matches);

	for (const match of matches) {
		const { makeMask, extraMask } = match;
		const identityMask = getIdentityMask(query, match, anyMakeMask);
		const leadingMask =
			extraMask &&
			extraMask & ~anyMakeMask & getPrecedingMask(identityMask) & ~getPrecedingMask(makeMask);
		// A name is a trim after another name ("a3 e-tron"), and a weak one after any word ("manta gt").
		const isTrim =
			leadingMask &&
			(leadingMask & anyKeyMask ||
				identityMask & inexactMask ||
				countCharacters(query, identityMask) < MIN_DISTINCT_NAME_LENGTH);

		match.leadingMask = leadingMask;
		match.isNamed = identityMask !== 0 && !isTrim;
		match.hasOtherMake = makeMask === 0 && (extraMask & anyMakeMask) !== 0;
	}
	return matches;
};
