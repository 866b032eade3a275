import { useSharedValue } from "react-native-reanimated";
import { useFrameChange } from "./useFrameChange";

/** Returns a shared value that follows `selectValue(simulation.state)` without a React commit. */
export const useFrameValue = (drivingModel, selectValue) => {
	const sharedValue = useSharedValue(selectValue(drivingModel.simulation.state));
	useFrameChange(drivingModel, selectValue, (value) => sharedValue.set(value));
	return sharedValue;
};
