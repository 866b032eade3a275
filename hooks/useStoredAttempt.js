import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";
import { loadAttempt } from "../store/attemptThunks";

/** Returns `{ isLoading, attempt }`; `attempt` is null when its file is missing or unreadable. */
export const useStoredAttempt = (attemptId) => {
	const dispatch = useDispatch();
	const [loaded, setLoaded] = useState(null);

	useEffect(() => {
		let isCurrent = true;
		dispatch(loadAttempt(attemptId)).then((attempt) => {
			if (isCurrent) setLoaded({ attemptId, attempt });
		});
		return () => {
			isCurrent = false;
		};
	}, [attemptId, dispatch]);

	const isLoading = !loaded || loaded.attemptId !== attemptId;
	return { isLoading, attempt: isLoading ? null : loaded.attempt };
};
