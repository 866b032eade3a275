import { DEFAULT_SCENARIO } from "../../simulation/scenario";
import {
	carDeleted,
	carSaved,
	customSpotDeleted,
	customSpotSaved,
	lessonOpened,
	profileChanged,
	scenarioChosen,
	seatChanged,
} from "../../store/profileSlice";
import {
	selectActiveCar,
	selectCustomSpots,
	selectLanguage,
	selectLastLesson,
	selectScenarioDefaults,
	selectSeat,
	selectUnits,
} from "../../store/selectors";
import { deviceLocaleRead } from "../../store/sessionSlice";
import { DEFAULT_CAR } from "../../catalog/cars";
import { openTestStore } from "./support/store";

const CAR_WITHOUT_CAMERA = { ...DEFAULT_CAR, id: "custom", isCustom: true, hasCamera: false };

let app;

const selectRegionalSettings = (state) => [
	selectLanguage(state),
	selectUnits(state),
	selectSeat(state).wheelSide,
];

beforeEach(async () => {
	app = await openTestStore();
});

test.each([
	[["en"], "US", "us", ["en", "imperial", "left"]],
	[["en"], "GB", "uk", ["en", "metric", "right"]],
	[["ca", "es"], "ES", "metric", ["es", "metric", "left"]],
	[["ja"], "JP", "metric", ["en", "metric", "right"]],
	[[null], null, null, ["en", "metric", "left"]],
])(
	"the device locale %j in %s gives the defaults",
	(languageCodes, regionCode, measurementSystem, expected) => {
		app.dispatch(deviceLocaleRead({ languageCodes, regionCode, measurementSystem }));

		expect(app.select(selectRegionalSettings)).toEqual(expected);
	},
);

test("the user's choices override the device locale and survive a restart", async () => {
	app.dispatch(profileChanged({ language: "de", units: "imperial" }));
	app.dispatch(seatChanged({ wheelSide: "right" }));
	await app.restart();

	expect(app.select(selectRegionalSettings)).toEqual(["de", "imperial", "right"]);
});

test("the default aid follows the car's camera until the user chooses one for that car", () => {
	expect(app.select(selectScenarioDefaults).aid).toBe("guidelines");
	app.dispatch(scenarioChosen({ aid: "view360", night: true }));
	expect(app.select(selectScenarioDefaults).aid).toBe("view360");

	app.dispatch(carSaved(CAR_WITHOUT_CAMERA));
	expect(app.select(selectScenarioDefaults)).toMatchObject({ aid: "none", night: true });
});

test.each([
	["a new name", { model: "Renamed" }, "view360"],
	["a new length", { lengthMm: 4500 }, "view360"],
	["a camera", { hasCamera: true }, "guidelines"],
])("saving the active car with %s (%j) leaves the aid %s", (_, changes, expectedAid) => {
	app.dispatch(carSaved(CAR_WITHOUT_CAMERA));
	app.dispatch(scenarioChosen({ aid: "view360" }));
	app.dispatch(carSaved({ ...CAR_WITHOUT_CAMERA, ...changes }));

	expect(app.select(selectActiveCar)).toMatchObject(changes);
	expect(app.select(selectScenarioDefaults).aid).toBe(expectedAid);
});

test.each([
	["DE", {}, "parallel-right-three"],
	[null, {}, "parallel-right-three"],
	["GB", {}, "parallel-left-three"],
	["BS", {}, "parallel-left-three"],
	["GB", { wheelSide: "left" }, "parallel-left-three"],
	["US", { wheelSide: "right" }, "parallel-left-three"],
])("the region %s with the seat %j has the default maneuver %s", (regionCode, seat, expectedId) => {
	app.dispatch(deviceLocaleRead({ languageCodes: ["en"], regionCode }));
	app.dispatch(seatChanged(seat));

	expect(app.select(selectScenarioDefaults).maneuverId).toBe(expectedId);
});

test("deleting the active car activates another saved car, and then the default", () => {
	app.dispatch(carSaved(CAR_WITHOUT_CAMERA));
	app.dispatch(carSaved({ ...CAR_WITHOUT_CAMERA, id: "second" }));

	app.dispatch(carDeleted("second"));
	expect(app.select(selectActiveCar)).toEqual(CAR_WITHOUT_CAMERA);
	app.dispatch(carDeleted("custom"));
	expect(app.select(selectActiveCar)).toBe(DEFAULT_CAR);
});

test("the last lesson follows an edit and a deletion of its custom spot", () => {
	const spot = { id: "home", name: "Home", lengthMm: 5600 };
	const editedSpot = { ...spot, lengthMm: 5200 };
	app.dispatch(customSpotSaved(spot));
	app.dispatch(
		lessonOpened({ scenario: { ...DEFAULT_SCENARIO, customSpot: spot }, level: "cues" }),
	);

	app.dispatch(customSpotSaved(editedSpot));
	expect(app.select(selectCustomSpots)).toEqual([editedSpot]);
	expect(app.select(selectLastLesson).scenario.customSpot).toEqual(editedSpot);

	app.dispatch(customSpotDeleted(spot.id));
	const { aid, ...expectedScenario } = DEFAULT_SCENARIO;
	expect(app.select(selectLastLesson)).toEqual({ scenario: expectedScenario, level: "cues" });
});
