import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";

const keepValue = (vehicle, value) => value;

/**
 * Mirrors `convert(vehicle, state[key])` of a toy car into a shared value, without a React commit.
 * `convert` must be a stable function; it runs only when that field changes.
 */
export const useToyCarValue = (toyCar, key, convert = keepValue) => {
	const sharedValue = useSharedValue(convert(toyCar.vehicle, toyCar.getState()[key]));

	useEffect(() => {
		let lastValue;
		const copyValue = () => {
			const value = toyCar.getState()[key];
			if (value !== lastValue) sharedValue.set(convert(toyCar.vehicle, value));
			lastValue = value;
		};
		copyValue();
		return toyCar.subscribe(copyValue);
	}, [toyCar, key, convert, sharedValue]);

	return sharedValue;
};
