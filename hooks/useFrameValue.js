import { useSharedValue } from "react-native-reanimated";
import { useFrameChange } from "./useFrameChange";

/** Returns a shared value that follows `selectValue(simulation.state)` without a React commit. */
export const useFrameValue = (session, selectValue) => {
	const sharedValue = useSharedValue(selectValue(session.simulation.state));
	useFrameChange(session, selectValue, (value) => sharedValue.set(value));
	return sharedValue;
};
