import { useState } from "react";

/** Returns the size of a view, null at first, and the `onLayout` handler that measures it. */
export const useFrameSize = () => {
	const [size, setSize] = useState(null);
	// A covered screen measures 0 × 0 in a browser.
	const handleLayout = ({ nativeEvent: { layout } }) => {
		if (layout.width > 0 && layout.height > 0) setSize(layout);
	};
	return [size, handleLayout];
};
