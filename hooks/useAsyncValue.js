import { useEffect, useState } from "react";

/** Returns the result of the memoized `loadValue()` as `value`, which is null while `isLoading`. */
export const useAsyncValue = (loadValue) => {
	const [result, setResult] = useState(null);

	useEffect(() => {
		let isCurrent = true;
		loadValue().then((value) => {
			if (isCurrent) setResult({ loadValue, value });
		});
		return () => {
			isCurrent = false;
		};
	}, [loadValue]);

	const isLoading = result?.loadValue !== loadValue;
	return { isLoading, value: isLoading ? null : result.value };
};
