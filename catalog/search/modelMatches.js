import { getGenerations } from "../carCatalog";
import { countTokens } from "./carQuery";
import { findNameMatches } from "./nameMatches";

/** Returns whether a number after the matched name tells generations ("Golf 7") or models apart. */
const isNumberedName = ({ car, hasWholeName }) =>
	hasWholeName
		? getGenerations(car).some(({ keywords }) => /\bmk\d/.test(keywords))
		: / \d$/.test(car.model);

/** Beside a year or any other name, a number is a trim level: "sportage 2". */
const getGenerationMask = ({ generationMask, yearMask }, matches) => {
	const isNumbered = (match) => match.keyMask & ~generationMask && isNumberedName(match);
	return generationMask && !yearMask && matches.some(isNumbered) ? generationMask : 0;
};

/** Returns whether the extra tokens of `match` can be a trim or an engine of that model. */
const hasOnlyTrimExtras = (query, match, generationMask) => {
	const { keywordMask, extraMask, leadingMask } = match;
	const namesOtherModel =
		extraMask & query.derivativeMask || leadingMask & query.derivativePrefixMask;
	const namesOtherGeneration = extraMask & generationMask && !(keywordMask & generationMask);
	return match.isNamed && !match.hasOtherMake && !namesOtherModel && !namesOtherGeneration;
};

/** Drops a model that shares only a part of the typed name: the Santa Cruz of "santa fe". */
const keepBestNamed = (matches) => {
	const counts = matches.map(({ makeMask, nameMask }) => countTokens(makeMask | nameMask));
	const maxCount = Math.max(...counts);
	const bestMake = matches[counts.indexOf(maxCount)]?.car.make;
	return matches.filter(
		({ car, makeMask, nameMask, keywordMask, prefixMask, hasWholeName }) =>
			countTokens(makeMask | nameMask | keywordMask | prefixMask) >= maxCount ||
			(hasWholeName && car.make === bestMake),
	);
};

/** Returns the matches of the models that the parsed `query` names, whatever their years. */
export const findModelMatches = (query) => {
	const matches = findNameMatches(query);
	const generationMask = getGenerationMask(query, matches);
	return keepBestNamed(
		matches.filter(
			(match) => match.extraMask === 0 || hasOnlyTrimExtras(query, match, generationMask),
		),
	);
};
