import { getYearDistance } from "../carCatalog";
import { countTokens, getQueryYear, parseCarQuery } from "./carQuery";
import { applyModelYear } from "../cars";
import { FIELD_COUNT, FIELDS } from "./carSearchIndex";
import { findNameMatches } from "./nameMatches";
import { markPostings } from "./termMatches";
import { getVersionRanks } from "./versionRanks";

const MAX_NEAR_MATCH_COUNT = 6;

const findSimilarTerms = (terms, { text }) => terms.fuzzyGet(text, 1).keys();

/**
 * For a query that searchCarModels finds nothing for, returns the CarModels that resemble it: the
 * model in other years or from another make, and the models of the make with a similar name.
 */
export const findNearMatches = (queryText, market = "other") => {
	const query = parseCarQuery(queryText);
	const words = query.words.filter(
		({ text, mask }) => text.length > 1 && mask & ~query.optionalMask,
	);
	if (words.length === 0) return [];

	const similarMasks = markPostings(words, findSimilarTerms);
	const versionRanks = getVersionRanks(market);

	const results = [];
	for (const { car, carIndex, makeMask, nameMask, isNamed, hasWholeName } of findNameMatches(
		query,
	)) {
		const isSimilar = makeMask && similarMasks[carIndex * FIELD_COUNT + FIELDS.key] & ~makeMask;
		if (!isNamed && !isSimilar) continue;

		const year = getQueryYear(query, nameMask);
		results.push({
			car: applyModelYear(car, year),
			nameScore: 2 * (isNamed + countTokens(makeMask | nameMask)) + hasWholeName,
			yearDistance: getYearDistance(car, year),
			versionRank: versionRanks.get(car),
		});
	}
	return results
		.sort(
			(first, second) =>
				second.nameScore - first.nameScore ||
				first.yearDistance - second.yearDistance ||
				first.versionRank - second.versionRank,
		)
		.filter(({ nameScore }, _, [best]) => nameScore === best.nameScore)
		.slice(0, MAX_NEAR_MATCH_COUNT)
		.map(({ car }) => car);
};
