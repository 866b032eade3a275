import { useMemo } from "react";
import { useSelector } from "react-redux";
import { prepareCarSearch } from "../../catalog/carSearch";
import { getMarket } from "../../catalog/markets";
import { findSearchResults } from "../../catalog/searchResults";

const selectMarket = (state) => getMarket(state.session.deviceLocale.regionCode);

/** Searches for the device's region. `prepareSearch` spares the first keystroke the indexing. */
export const useCarSearch = (query) => {
	const market = useSelector(selectMarket);
	const results = useMemo(() => findSearchResults(query, market), [query, market]);

	return { results, prepareSearch: () => prepareCarSearch(market) };
};
