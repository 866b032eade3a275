import { useEffect, useRef } from "react";

/** Returns the ref of a ScrollView that returns to its start when `contentKey` changes. */
export const useScrollReset = (contentKey) => {
	const scrollViewRef = useRef(null);

	useEffect(() => {
		scrollViewRef.current.scrollTo({ x: 0, y: 0, animated: false });
	}, [contentKey]);

	return scrollViewRef;
};
