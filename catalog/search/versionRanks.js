import { CAR_MODELS, findContemporaries } from "../carCatalog";
import { MARKET_PREFERENCES } from "../markets";
import { memoize } from "./memoize";

const NICHE_BODY_TYPES = ["wagon", "coupe", "convertible"];
const SHORT_CAB_PATTERN = /(Access|Club|Extended|King|Regular|Super|Xtra) ?Cab$/;
const CAB_PATTERN = / (\w+ Cab|SuperCab|SuperCrew|CrewMax)$/;

const rankMarket = (car, { markets }) => {
	const marketIndex = markets.findIndex((market) => car.markets.includes(market));
	return marketIndex < 0 ? markets.length : marketIndex;
};

const rankBodyType = (bodyType, preferences) => {
	if (NICHE_BODY_TYPES.includes(bodyType)) return 2;
	return bodyType === preferences.bodyType ? 0 : 1;
};

const hasCommonerBody = (car, preferences) => {
	const bodyRank = rankBodyType(car.bodyType, preferences);
	return (
		SHORT_CAB_PATTERN.test(car.model) ||
		findContemporaries(car).some(
			(other) =>
				rankBodyType(other.bodyType, preferences) < bodyRank &&
				rankMarket(other, preferences) === rankMarket(car, preferences),
		)
	);
};

const rankVersion = (car, preferences) => {
	// The F-150 is commoner than the F-150 Raptor, whatever their cabs.
	const isDerivative = car.model.replace(CAB_PATTERN, "").includes(" ");
	return 4 * rankMarket(car, preferences) + 2 * isDerivative + hasCommonerBody(car, preferences);
};

/**
 * Returns a map from each CarModel to its rank for the users of `market`, from 0 for the versions
 * that they most likely drive to at most 11. The market decides, then the name, then the body.
 */
export const getVersionRanks = memoize(
	(market) => new Map(CAR_MODELS.map((car) => [car, rankVersion(car, MARKET_PREFERENCES[market])])),
);
