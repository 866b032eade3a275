import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// An undefined field means unknown. That counts as online, and the recognizer reports if it is not.
const isOnline = ({ isConnected, isInternetReachable }) =>
	isConnected !== false && isInternetReachable !== false;

/** `watch` calls `onChange(isOnline)` with the current state and each later one until it is stopped. */
export const createNetwork = () => ({
	watch: (onChange) => {
		let needsInitialState = true;
		const subscription = addNetworkStateListener((state) => {
			needsInitialState = false;
			onChange(isOnline(state));
		});
		getNetworkStateAsync()
			.catch(() => ({}))
			.then((state) => {
				if (needsInitialState) onChange(isOnline(state));
			});

		return () => {
			needsInitialState = false;
			subscription.remove();
		};
	},
});
