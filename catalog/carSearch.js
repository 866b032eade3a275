import { getYearDistance } from "./carCatalog";
import { countTokens, getQueryYear, parseCarQuery } from "./search/carQuery";
import { applyModelYear } from "./cars";
import { getSearchIndex } from "./search/carSearchIndex";
import { findModelMatches } from "./search/modelMatches";
import { getVersionRanks } from "./search/versionRanks";

/** A model year and a registration year often differ by one. */
const MAX_YEAR_DISTANCE = 1;

/** In order of priority, but a keyword of two tokens ("t6") outweighs a whole name or a body. */
const WEIGHTS = {
	namedToken: 1e8,
	exactYear: 1e7,
	wholeName: 1.8e5,
	bodyType: 1.2e5,
	keywordToken: 1e5,
	prefixToken: 1e3,
	versionRank: -10,
	key: 1,
};

const scoreMatch = (query, match, yearDistance, versionRank) =>
	WEIGHTS.namedToken * countTokens((match.makeMask | match.nameMask) & ~query.yearMask) +
	WEIGHTS.exactYear * (yearDistance === 0) +
	WEIGHTS.wholeName * match.hasWholeName +
	WEIGHTS.bodyType * (match.car.bodyType === query.bodyType) +
	WEIGHTS.keywordToken * countTokens(match.keywordMask & ~match.nameMask) +
	WEIGHTS.prefixToken * countTokens(match.prefixMask) +
	WEIGHTS.versionRank * versionRank +
	WEIGHTS.key * (match.keyMask !== 0);

/** Does the work that the first search for `market` would otherwise do. */
export const prepareCarSearch = (market = "other") => {
	getSearchIndex();
	getVersionRanks(market);
};

/**
 * Returns the CarModels of the model and year that `queryText` names, best match first. Among equal
 * matches, the versions sold in `market`, a key of MARKET_PREFERENCES, come first.
 */
export const searchCarModels = (queryText, market = "other") => {
	const query = parseCarQuery(queryText);
	if (query.tokens.length === 0) return [];
	const versionRanks = getVersionRanks(market);

	const results = [];
	for (const match of findModelMatches(query)) {
		const { car, nameMask, keywordMask } = match;
		const year = getQueryYear(query, nameMask);
		const yearDistance = getYearDistance(car, year);
		// A body word filters a make's cars, but only orders a model's, which may lack that body.
		const isOtherBody = query.bodyType && car.bodyType !== query.bodyType;
		if (yearDistance > MAX_YEAR_DISTANCE || (isOtherBody && !nameMask && !keywordMask)) continue;

		const score = scoreMatch(query, match, yearDistance, versionRanks.get(car));
		results.push({ car: applyModelYear(car, year), score });
	}
	return results.sort((first, second) => second.score - first.score).map(({ car }) => car);
};
