import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

export const getButton = (name) => screen.getByRole("button", { name });

export const pressButton = (name) => fireEvent.press(getButton(name));

/** Presses the last match, which is on the screen at the top of the stack. */
export const pressLabel = (name) => fireEvent.press(screen.getAllByLabelText(name).at(-1));

export const setAppState = (appState) =>
	act(async () => {
		AppState.currentState = appState;
		AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
	});

export const reportLayout = (view, { width, height }) =>
	fireEvent(view, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
