import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, Modal } from "react-native";
import { readStoredState, renderApp } from "../fakes/renderApp";
import { pressButton } from "./support/actions";

test("Settings shows the version and the speech disclosure, and stores the switches", async () => {
	const { services } = await renderApp({ screen: "Settings" });
	expect(services.splashScreen.hide).toHaveBeenCalled();
	expect(screen.getByText("ParkMentor 1.2.3")).toBeOnTheScreen();
	expect(screen.getByText(/speech service may process the audio/)).toBeOnTheScreen();

	fireEvent.press(screen.getByText("Coach voice"));
	fireEvent.press(screen.getByText("Voice commands"));

	await waitFor(async () => {
		const { profile } = await readStoredState(services);
		expect(profile).toMatchObject({ voiceOn: false, voiceCommandsOn: true });
	});
});

test("the language and the units follow the device when the app returns to the foreground", async () => {
	const { services } = await renderApp({ screen: "Settings" });
	services.deviceLocale.getLocale.mockReturnValue({
		languageCodes: ["es"],
		regionCode: "US",
		measurementSystem: "us",
	});

	await act(async () => {
		for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
	});

	expect(screen.getByText("Imperiales (ft, in)")).toBeOnTheScreen();
});

test("a failed erase is shown, and Settings stays open", async () => {
	const { services } = await renderApp({ screen: "Settings" });
	jest.spyOn(services.fileStore, "deleteDirectory").mockRejectedValue(new Error("I/O error"));

	pressButton(/^Erase all data/);
	pressButton("Erase");

	expect(await screen.findByText("Could not delete. Please try again.")).toBeOnTheScreen();
	expect(screen.getByText("Coach voice")).toBeOnTheScreen();
});

test("a dialog has no native animation for a navigation to interrupt", async () => {
	await renderApp({ screen: "Settings" });
	pressButton(/^Erase all data/);

	expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe("none");
});

test("the back swipe starts only at the edge of a screen", async () => {
	await renderApp({ screen: "Settings" });
	const nativeScreens = screen.UNSAFE_getAllByType("RNSScreen");

	expect(nativeScreens.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([
		"false",
		"false",
	]);
});

test.each([
	["en", /^Privacy policy/, /choose “Erase all data” in Settings/],
	["es", /^Política de privacidad/, /elijas «Borrar todos los datos» en Ajustes/],
	["de", /^Datenschutz/, /„Alle Daten löschen“ wählst/],
])("Settings opens the privacy policy in %s", async (language, rowName, expectedText) => {
	await renderApp({ screen: "Settings", profile: { language } });
	pressButton(rowName);

	expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	expect(screen.getByText(/Sentry/)).toBeOnTheScreen();
	expect(screen.queryByText(/^privacy\./)).toBeNull();
});

test("Credits carries the required notices and does not name the Dutch register", async () => {
	await renderApp({ screen: "Settings" });
	pressButton(/^Credits/);

	expect(
		await screen.findByText(
			"Contains information licensed under the Open Government Licence – Canada.",
		),
	).toBeOnTheScreen();
	expect(screen.getByText("Copyright (c) 2026 SenseiIssei")).toBeOnTheScreen();
	expect(screen.queryByText(/RDW/)).toBeNull();
});

test("My Car stores a catalog pickup longer than the custom range, and My seat its steps", async () => {
	const { services } = await renderApp({ screen: "MyCar", profile: { units: "imperial" } });
	fireEvent.changeText(screen.getByLabelText("Find your car"), "f150 supercrew 2022");
	fireEvent.press(await screen.findByText(/20' 1"/));
	pressButton("Save and use");
	pressButton(/^My seat/);
	fireEvent.press(await screen.findByRole("radio", { name: "Very tall" }));

	await waitFor(async () => {
		expect((await readStoredState(services)).profile).toMatchObject({
			cars: [{ lengthMm: 6110, wheelbaseMm: 3980, bodyStyle: "pickup", hasCamera: true }],
			seat: { heightStep: 2 },
		});
	});
});
