import { useEffect, useState } from "react";
import { Provider } from "react-redux";
import { flushStore, openStore } from "../store/openStore";
import { deviceLocaleRead } from "../store/sessionSlice";
import { subscribeToAppState } from "../utils/appState";
import { useServices } from "./ServicesContext";

/** Renders `children` once the stored state is loaded; the splash screen covers the wait. */
export const StoreProvider = ({ children }) => {
	const services = useServices();
	const [store, setStore] = useState(null);
	const [openError, setOpenError] = useState(null);

	useEffect(() => {
		openStore(services).then(setStore, setOpenError);
	}, [services]);

	useEffect(() => {
		if (!store) return undefined;
		// Android suspends timers in the background, and redux-persist writes from a timer.
		return subscribeToAppState((appState) =>
			store.dispatch(
				appState === "active" ? deviceLocaleRead(services.deviceLocale.getLocale()) : flushStore(),
			),
		);
	}, [services, store]);

	if (openError) throw openError;
	return store && <Provider store={store}>{children}</Provider>;
};
