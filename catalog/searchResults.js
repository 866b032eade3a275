import { normalizeText } from "../utils/text";
import { parseCarQuery } from "./search/carQuery";
import { searchCarModels } from "./carSearch";
import { findNearMatches } from "./search/nearMatches";

const findMissingBodyType = (queryText, cars) => {
	const { bodyType, bodyWord } = parseCarQuery(queryText);
	const hasBody = (car) => car.bodyType === bodyType || normalizeText(car.model).includes(bodyWord);
	return bodyType && !cars.some(hasBody) ? bodyType : undefined;
};

/**
 * Returns what My Car lists for `queryText`. Without `hasMatches`, `cars` are near matches.
 * `missingBodyType` is a body that the query asks for and that no match has.
 */
export const findSearchResults = (queryText, market) => {
	const cars = searchCarModels(queryText, market);
	return cars.length > 0
		? { hasMatches: true, cars, missingBodyType: findMissingBodyType(queryText, cars) }
		: { hasMatches: false, cars: findNearMatches(queryText, market) };
};
