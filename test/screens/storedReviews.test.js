import { screen } from "@testing-library/react-native";
import { renderApp } from "../fakes/renderApp";
import { createFakeStorageServices } from "../fakes/storageServices";
import FORMAT_2 from "../unit/support/storageFormat2.json";

jest.mock("../../scene/SeatComparison", () => ({ SeatComparison: () => null }));

test.each([
	["guided", "Well done"],
	["mistimed", "Not passed yet"],
	["practice", "Well done"],
	["traffic", "Well done"],
	["customSpot", "Well done"],
	["bayExit", "Well done"],
	["roadTest", "Not passed yet"],
])("attempt %s of format version 2 opens as %s", async (attemptId, expectedTitle) => {
	await renderApp({
		screen: "Review",
		params: { attemptId },
		services: createFakeStorageServices(FORMAT_2),
	});

	expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
	// A renamed identifier in a stored plan would appear as a translation key.
	expect(screen.queryByText(/\b(lesson|review|diagnosis|contact)\.\w|undefined|NaN/)).toBeNull();
});
