import { act } from "@testing-library/react-native";
import { renderApp } from "../../fakes/renderApp";
import { pressLabel } from "./actions";

export const MANEUVER_ID = "parallel-right-three";

export const runInAct = (callback) => act(async () => callback());

export const pressAndFlush = (label) => runInAct(() => pressLabel(label));

/** Resolves to the services once the permission prompts are answered. */
export const renderScreen = async (options) => {
	const { services } = await renderApp(options);
	await runInAct(() => {});
	return services;
};

export const renderCards = (profile, params) =>
	renderScreen({ screen: "InCar", params: { maneuverId: MANEUVER_ID, ...params }, profile });
