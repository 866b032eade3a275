import { findContemporaries } from "./carCatalog";

/** ISO 3166 codes of the regions of each market. */
const MARKET_REGIONS = {
	europe:
		"AD AL AT BA BE BG BY CH CY CZ DE DK EA EE ES FI FO FR GB GG GI GR HR HU IC IE IM IS IT JE " +
		"LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM UA XK",
	northAmerica: "CA GU PR US VI",
	latinAmerica: "AR BO BR CL CO CR CU DO EC GT HN MX NI PA PE PY SV UY VE",
};

/**
 * For the users of each market, the markets whose version of a model they most likely drive, and
 * the likelier body of a model that is sold both as a hatchback and as a sedan.
 */
export const MARKET_PREFERENCES = {
	europe: { markets: ["europe"], bodyType: "hatchback" },
	northAmerica: { markets: ["northAmerica"], bodyType: "sedan" },
	latinAmerica: { markets: ["latinAmerica", "northAmerica"], bodyType: "sedan" },
	other: { markets: ["europe"], bodyType: "sedan" },
};

export const getMarket = (regionCode) =>
	Object.keys(MARKET_REGIONS).find((market) =>
		MARKET_REGIONS[market].split(" ").includes(regionCode),
	) ?? "other";

/** Returns the American market of a CarModel whose body has another size elsewhere, if any. */
export const getRegionalMarket = (car) => {
	const [market] = car.markets;
	const isOtherVersion = ({ bodyType, markets }) =>
		bodyType === car.bodyType && !markets.includes(market);
	const isRegional =
		!car.markets.includes("europe") && findContemporaries(car).some(isOtherVersion);
	return isRegional ? market : undefined;
};
