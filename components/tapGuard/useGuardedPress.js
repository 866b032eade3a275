import { useLayoutEffect, useRef } from "react";
import { getLastTouchPoint, guardLastTouchPoint, isLastTouchGuarded } from "./tapGuardStore";

/**
 * Returns the press handler of a button. It guards when the button that took the last touch changes
 * its `label` or disappears, so a button that stays the same can be tapped at any rate.
 */
export const useGuardedPress = (label, onPress) => {
	const pressPointRef = useRef(null);

	useLayoutEffect(
		() => () => {
			if (pressPointRef.current === getLastTouchPoint()) guardLastTouchPoint();
		},
		[label],
	);

	return (event) => {
		// A phone assigns a touch to its view at once, also while JavaScript is rendering the overlay.
		if (isLastTouchGuarded()) return;
		pressPointRef.current = getLastTouchPoint();
		onPress?.(event);
	};
};
