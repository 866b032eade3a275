import {
	act,
	configure,
	isHiddenFromAccessibility,
	render,
	waitFor,
} from "@testing-library/react-native";
import { App } from "../../App";
import { PlanDiagram } from "../../components/diagrams/PlanDiagram";
import { flushStore, openStore } from "../../store/openStore";
import { profileChanged, scenarioChosen } from "../../store/profileSlice";
import { createFakeServices } from "./createFakeServices";

jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

// The default of 1 s is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 50_000 });

/** Only the focused screen plans its diagrams. */
const countPendingDiagrams = (view) =>
	view
		.UNSAFE_queryAllByType(PlanDiagram)
		.filter((diagram) => !diagram.props.lesson && !isHiddenFromAccessibility(diagram)).length;

/**
 * Renders App on `screen` above Home, or on the stack `routes`, with the disclaimer accepted.
 * `profile` and `prepareStore(store)` set the stored state; `services` replaces individual fakes.
 */
export const renderApp = async ({ screen, params, profile, prepareStore, ...options } = {}) => {
	const services = { ...createFakeServices(), ...options.services };
	const store = await openStore(services);
	store.dispatch(profileChanged({ disclaimerAccepted: true, ...profile }));
	// Scenario setup stores the aid before it opens a lesson.
	if (params?.scenario) store.dispatch(scenarioChosen({ aid: params.scenario.aid }));
	await prepareStore?.(store);
	await store.dispatch(flushStore());

	const routes = screen ? [{ name: "Home" }, { name: screen, params }] : options.routes;
	const view = render(<App services={services} initialNavigationState={routes && { routes }} />);
	await waitFor(() => expect(view.queryAllByText(/./).length).toBeGreaterThan(0));
	await waitFor(() => expect(countPendingDiagrams(view)).toBe(0));
	return { ...view, services };
};

/** Resolves to the state that a restart would load; poll it with `waitFor` after a change. */
export const readStoredState = async (services) => {
	const keyValueStorage = { ...services.keyValueStorage, setItem: async () => {} };
	const store = await act(() => openStore({ ...services, keyValueStorage }));
	return store.getState();
};
