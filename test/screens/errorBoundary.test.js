import "../fakes/renderApp";
import { render, screen, waitFor } from "@testing-library/react-native";
import { App } from "../../App";
import { createFakeServices } from "../fakes/createFakeServices";
import { pressButton } from "./support/actions";
import { pressAndFlush, renderCards } from "./support/inCar";

test.each([
	["openStore", require("../../store/openStore")],
	["LanguageProvider", require("../../context/LanguageProvider")],
	["PaletteProvider", require("../../context/PaletteContext")],
	["SnackbarHost", require("../../components/SnackbarHost")],
	["DisclaimerContent", require("../../components/DisclaimerContent")],
])("an error in %s is reported and shown, and the app can restart", async (exportName, module) => {
	const error = new Error(`${exportName} failed`);
	const originalExport = module[exportName];
	const exportSpy = jest.spyOn(module, exportName).mockImplementation(() => {
		if (exportName === "openStore") return Promise.reject(error);
		throw error;
	});
	jest.spyOn(console, "error").mockImplementation(() => {});
	const services = createFakeServices();
	services.deviceLocale.getLocale.mockReturnValue({ languageCodes: ["de"] });
	render(<App services={services} />);

	expect(await screen.findByText("Etwas ist schiefgelaufen")).toBeOnTheScreen();
	expect(services.crashReporter.errors).toEqual([error]);
	expect(services.splashScreen.hide).toHaveBeenCalled();

	exportSpy.mockImplementation(originalExport);
	pressButton("Zur Startseite");
	expect(await screen.findByText("ParkMentor")).toBeOnTheScreen();
	exportSpy.mockRestore();
});

test("the error boundary reports a render error and leads back to Home", async () => {
	const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
	const { crashReporter } = await renderCards({}, { maneuverId: "unknown" });
	consoleError.mockRestore();
	expect(crashReporter.errors).toEqual([expect.any(RangeError)]);

	await pressAndFlush("Back to Home");
	await waitFor(() => expect(screen.getByLabelText("My Cues")).toBeOnTheScreen());
});
