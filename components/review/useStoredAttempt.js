import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { loadAttempt } from "../../store/attemptThunks";
import { useAsyncValue } from "../../hooks/useAsyncValue";

/** Returns `{ isLoading, attempt }`; `attempt` is null when its file is missing or unreadable. */
export const useStoredAttempt = (attemptId) => {
	const dispatch = useDispatch();
	const readAttempt = useCallback(() => dispatch(loadAttempt(attemptId)), [dispatch, attemptId]);
	const { isLoading, value } = useAsyncValue(readAttempt);
	return { isLoading, attempt: value };
};
