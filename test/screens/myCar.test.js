import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_CAR } from "../../catalog/cars";
import { carSaved } from "../../store/profileSlice";
import { readStoredState, renderApp } from "../fakes/renderApp";
import { pressLabel } from "./support/actions";

/** Not in the catalog, longer than a custom car may be, and not of the default wheelbase ratio. */
const UNLISTED_CAR = {
	...DEFAULT_CAR,
	id: "Ram/1500 Crew Cab/2020/6150x2020x3900",
	make: "Ram",
	model: "1500 Crew Cab",
	yearFrom: 2020,
	lengthMm: 6150,
	widthMm: 2020,
	wheelbaseMm: 3900,
	bodyType: "pickup",
	bodyStyle: "pickup",
};

const searchFor = (query) => fireEvent.changeText(screen.getByLabelText("Find your car"), query);

const getButtonLabels = (name) =>
	screen.getAllByRole("button", { name }).map(({ props }) => props.accessibilityLabel);

const turnOffSavedCarCamera = async () => {
	const view = await renderApp({
		screen: "MyCar",
		prepareStore: (store) => store.dispatch(carSaved(UNLISTED_CAR)),
	});
	pressLabel("Edit");
	fireEvent(screen.getByLabelText("Backup camera"), "valueChange", false);
	return view;
};

test("closing the form after changing only the camera asks before discarding", async () => {
	await turnOffSavedCarCamera();
	pressLabel("Close");

	expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
});

test("a saved car that the catalog no longer has keeps its figures through an edit", async () => {
	const { services } = await turnOffSavedCarCamera();
	pressLabel("Save and use");

	await waitFor(async () => {
		const { profile } = await readStoredState(services);
		expect(profile.cars).toEqual([{ ...UNLISTED_CAR, hasCamera: false }]);
	});
});

test("near matches are labelled and come after the custom car", async () => {
	await renderApp({ screen: "MyCar" });

	searchFor("peugeot 205");
	expect(screen.getByRole("heading", { name: "Similar cars" })).toBeOnTheScreen();
	expect(getButtonLabels(/custom car|Peugeot 206/)).toEqual([
		"Enter a custom car",
		expect.stringMatching(/^Peugeot 206/),
	]);

	searchFor("peugeot 206");
	expect(screen.queryByText("Similar cars")).toBeNull();
	expect(getButtonLabels(/custom car|Peugeot/)).toEqual([
		expect.stringMatching(/^Peugeot 206/),
		"Enter a custom car",
	]);
});

test.each([
	["DE", [false, true]],
	["US", [true, false]],
])("a device in region %s lists its own version first", async (regionCode, expectedFlags) => {
	const deviceLocale = { getLocale: () => ({ languageCodes: ["en"], regionCode }) };
	await renderApp({ screen: "MyCar", services: { deviceLocale } });

	searchFor("tucson 2023");

	const labels = getButtonLabels(/Tucson/);
	expect(labels.map((label) => label.includes("North American version"))).toEqual(expectedFlags);
});
