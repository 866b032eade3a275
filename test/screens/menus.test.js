import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { LayoutDiagram } from "../../components/diagrams/LayoutDiagram";
import { ModalPanel } from "../../components/ModalPanel";
import { renderApp } from "../fakes/renderApp";
import { pressLabel, reportLayout } from "./support/actions";

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const layOutTopDiagram = () =>
	reportLayout(screen.UNSAFE_getAllByType(LayoutDiagram).at(-1).findByType(View), {
		width: 390,
		height: 500,
	});

// On a phone, react-native-svg reports a transform that it cannot parse only through console.error.
beforeEach(() => jest.spyOn(console, "error"));
afterEach(() => jest.restoreAllMocks());

test("a screen reader can steer and roll the toy car, and hears what it touches", async () => {
	await renderApp({ screen: "ToyCar", params: { maneuverId: "pullOut-right", spotSize: "tight" } });
	layOutTopDiagram();
	const slider = screen.getByLabelText("Steering");
	const adjustSlider = (actionName) =>
		fireEvent(slider, "accessibilityAction", { nativeEvent: { actionName } });

	pressLabel("Roll back");
	expect(screen.getByText("You hit a parked car with the rear bumper.")).toBeOnTheScreen();

	adjustSlider("decrement");
	expect(slider).toHaveAccessibilityValue({ text: "Left" });
	adjustSlider("decrement");
	expect(slider).toHaveAccessibilityValue({ text: "Full left" });

	pressLabel("Start again");
	expect(slider).toHaveAccessibilityValue({ text: "Straight" });
	expect(screen.getByLabelText("Rear-axle pivot")).toBeOnTheScreen();
	expect(console.error).not.toHaveBeenCalled();
});

test("the level picker describes the chosen level and how to unlock the next", async () => {
	await renderApp({ screen: "ManeuverDetail", params: { family: "parallel" } });

	expect(screen.getByRole("radio", { name: /^Guided/ })).toBeChecked();
	expect(screen.getByRole("radio", { name: "Test, Pass Cues once to unlock" })).toBeDisabled();
	expect(
		screen.getByText(/^Guided: Arrows.*\sCues: Pass Guided once to unlock$/),
	).toBeOnTheScreen();
});

test("a bay that is too small names a size in feet and inches that then fits", async () => {
	await renderApp({
		screen: "ScenarioSetup",
		params: { maneuverId: "perpendicular-left-reverse", spotSize: "roomy", level: "guided" },
		profile: {
			units: "imperial",
			scenarioChoices: { obstacle: "post", setting: "seaside", night: true, rain: true },
			customSpots: [{ id: "gap", name: "A gap at the curb", lengthMm: 6000 }],
		},
	});
	layOutTopDiagram();
	expect(screen.queryByText("A gap at the curb")).toBeNull();

	pressLabel("Add my spot");
	typeText("Bay width", `5' 6"`);
	typeText("Aisle width", "96");
	expect(screen.getByText(`Read as 8' 0"`)).toBeOnTheScreen();
	const message = (await screen.findByText(/too small for your car/)).props.children;
	const [, width, aisle] = message.match(/a bay of (\d+' \d+") with an aisle of (\d+' \d+")/);
	typeText("Bay width", width);
	typeText("Aisle width", aisle);

	expect(await screen.findByText(/^Your car fits/)).toBeOnTheScreen();
	expect(console.error).not.toHaveBeenCalled();
});

test("a keystroke in My spot renders neither the sheet nor another length", async () => {
	await renderApp({
		screen: "ScenarioSetup",
		params: { maneuverId: "perpendicular-right-reverse", spotSize: "roomy", level: "guided" },
	});
	const getUnrelatedProps = () => [
		screen.UNSAFE_getByType(ModalPanel).props,
		screen.getByLabelText("Aisle width").props,
	];
	pressLabel("Add my spot");
	typeText("Bay width", "2");
	const [sheetProps, aisleProps] = getUnrelatedProps();

	typeText("Bay width", "2.5");

	expect(screen.getByText("Read as 2.5 m")).toBeOnTheScreen();
	expect(getUnrelatedProps()[0]).toBe(sheetProps);
	expect(getUnrelatedProps()[1]).toBe(aisleProps);
});
