import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** `watch` calls `onChange(isOnline)` with the current state and each change until it is stopped. */
export const createNetwork = () => ({
	watch: (onChange) => {
		let isWatching = true;
		let wasOnline = null;

		const reportState = ({ isConnected, isInternetReachable }) => {
			// An undefined field is unknown. That counts as online; the recognizer reports otherwise.
			const isOnline = isConnected !== false && isInternetReachable !== false;
			if (isOnline !== wasOnline) onChange(isOnline);
			wasOnline = isOnline;
		};

		const subscription = addNetworkStateListener(reportState);
		getNetworkStateAsync()
			.catch(() => ({}))
			.then((state) => {
				if (isWatching && wasOnline === null) reportState(state);
			});

		return () => {
			isWatching = false;
			subscription.remove();
		};
	},
});
