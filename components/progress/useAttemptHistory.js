import { useCallback, useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { loadOlderAttempts } from "../../store/attemptThunks";
import { selectAttemptSummaries, selectFirstLoadedSequence } from "../../store/selectors";

const MIN_MATCH_COUNT = 10;

/**
 * Returns the loaded attempts for which `isMatch` is true. Older pages load until MIN_MATCH_COUNT
 * attempts match, and after `loadMore` until that many more do.
 */
export const useAttemptHistory = (isMatch) => {
	const dispatch = useDispatch();
	const summaries = useSelector(selectAttemptSummaries);
	const firstLoadedSequence = useSelector(selectFirstLoadedSequence);
	const [request, setRequest] = useState(null);
	const matches = useMemo(() => summaries.filter(isMatch), [summaries, isMatch]);

	const requestedCount = request?.isMatch === isMatch ? request.matchCount : MIN_MATCH_COUNT;
	const isLoading = firstLoadedSequence > 0 && matches.length < requestedCount;

	useEffect(() => {
		if (isLoading) dispatch(loadOlderAttempts());
	}, [dispatch, isLoading, firstLoadedSequence, request]);

	const loadMore = useCallback(
		() => setRequest({ isMatch, matchCount: matches.length + MIN_MATCH_COUNT }),
		[isMatch, matches.length],
	);

	return { summaries, matches, isLoading, loadMore };
};
