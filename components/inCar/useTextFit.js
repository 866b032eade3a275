import { useEffect, useRef, useState } from "react";

const TEXT_SCALES = [1, 0.87, 0.75];

/**
 * Returns `textScale`, which falls while the ScrollView that has `scrollViewProps` overflows by more
 * than `allowedOverflowPt`, and returns to 1 with a new `contentKey`.
 */
export const useTextFit = (contentKey, allowedOverflowPt = 0) => {
	const [fit, setFit] = useState({ contentKey, scaleIndex: 0 });
	const heightsRef = useRef({ viewport: Infinity, content: 0 });
	const frameIdRef = useRef(0);
	const scaleIndex = fit.contentKey === contentKey ? fit.scaleIndex : 0;

	useEffect(() => () => cancelAnimationFrame(frameIdRef.current), []);

	const shrinkOnOverflow = () => {
		const { viewport, content } = heightsRef.current;
		const isFitting = content <= viewport + allowedOverflowPt + 1;
		if (isFitting || scaleIndex === TEXT_SCALES.length - 1) return;
		setFit({ contentKey, scaleIndex: scaleIndex + 1 });
	};

	// The two heights of one layout arrive separately, so they are compared in the next frame.
	const reportHeights = (heights) => {
		Object.assign(heightsRef.current, heights);
		cancelAnimationFrame(frameIdRef.current);
		frameIdRef.current = requestAnimationFrame(shrinkOnOverflow);
	};

	return {
		textScale: TEXT_SCALES[scaleIndex],
		scrollViewProps: {
			onLayout: ({ nativeEvent }) => reportHeights({ viewport: nativeEvent.layout.height }),
			onContentSizeChange: (_, content) => reportHeights({ content }),
		},
	};
};
