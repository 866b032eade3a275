import { useState } from "react";
import { useIsAppActive } from "../hooks/useIsAppActive";

/** Returns `value` as of the last render in the foreground, or null before the first. */
export const useForegroundValue = (value) => {
	const isAppActive = useIsAppActive();
	const [foregroundValue, setForegroundValue] = useState(null);

	if (isAppActive && value !== foregroundValue) setForegroundValue(value);
	return foregroundValue;
};
