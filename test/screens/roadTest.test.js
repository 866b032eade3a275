import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { selectProfile } from "../../store/selectors";
import { readStoredState, renderApp } from "../fakes/renderApp";
import { getButton, pressButton } from "./support/actions";
import { drawFramesUntil, getState, mockScene } from "./support/mockScene";

jest.mock("../../scene/DrivingScene", () => require("./support/mockScene"));

const renderRoadTest = (roadTestId, profile) =>
	renderApp({
		screen: "RoadTest",
		params: { roadTestId },
		profile: { controlsHelpSeen: true, ...profile },
	});

const saveTestCenter = (textsByLabel) => {
	for (const [label, text] of Object.entries(textsByLabel)) {
		fireEvent.changeText(screen.getByLabelText(label), text);
	}
	pressButton("Save");
};

test("the test of the device's region is first and selected", async () => {
	const getLocale = () => ({ languageCodes: ["en"], regionCode: "NZ" });
	await renderApp({ screen: "RoadTests", services: { deviceLocale: { getLocale } } });
	const [firstChoice] = screen.getAllByRole("radio");

	expect(firstChoice).toHaveAccessibleName(/^New Zealand/);
	expect(firstChoice).toBeChecked();
});

test.each([
	["gb", 1],
	["de", 0],
])("with the wheel on the left, the test %s has %i links to My seat", async (roadTestId, count) => {
	await renderRoadTest(roadTestId, { seat: { wheelSide: "left" } });

	expect(screen.queryAllByRole("button", { name: /^My seat/ })).toHaveLength(count);
});

test("a test center is rejected until it is valid, and then sets the rules", async () => {
	const { services } = await renderRoadTest("cones", { units: "imperial" });
	pressButton(/^My test center/);
	saveTestCenter({
		"Length of the spot": "22 ft",
		"Greatest distance from the curb": "12",
		"Moves allowed": "3.5",
		"Time allowed": "3 min",
	});
	expect(screen.getByText(/^Enter a whole number from 2 to 12/)).toBeOnTheScreen();

	saveTestCenter({ "Moves allowed": "3 moves" });
	await waitFor(async () =>
		expect(selectProfile(await readStoredState(services)).testCenter).toEqual({
			lengthMm: 6706,
			widthMm: 2134,
			curbDistanceMm: 305,
			movementCount: 3,
			timeLimitS: 180,
		}),
	);
	expect(screen.getByText("At most 3:00 min, stops included")).toBeOnTheScreen();
});

test("a space that is too short for the car cannot be started", async () => {
	await renderRoadTest("cones");
	pressButton(/^My test center/);
	saveTestCenter({ "Length of the spot": "4,2 m" });

	expect(await screen.findByText("This spot is too small for your car.")).toBeOnTheScreen();
	expect(getButton("Start the test")).toBeDisabled();
});

test("the examiner speaks the task once, and the clock starts with the first gear", async () => {
	const { services } = await renderRoadTest("nz");
	const speak = jest.spyOn(services.speech, "speak");
	await act(async () => pressButton("Start the test"));
	expect(screen.getByText(/^Please pull up beside the car on your left/)).toBeOnTheScreen();
	expect(screen.getByRole("timer")).toHaveAccessibleName("Time: 0:00 of 2:00");

	mockScene.props.simulation.input.gear = "drive";
	drawFramesUntil(() => getState().timeS > 3.5);

	expect(screen.getByRole("timer")).toHaveAccessibleName("Time: 0:03 of 2:00");
	expect(screen.queryByText("Examiner")).toBeNull();
	expect(speak.mock.calls.map(([text]) => text)).toEqual([
		expect.stringMatching(/^Please pull up/),
	]);
});

test("the Guided run has the test's site, and neither its clock nor its rules", async () => {
	await renderRoadTest("nz");
	await act(async () => pressButton("Guided"));
	const { layout } = mockScene.props.simulation.lesson;

	expect(layout.obstacles).toHaveLength(1);
	expect(layout.ruleSet).toBeUndefined();
	expect(screen.queryByRole("timer")).toBeNull();
});
