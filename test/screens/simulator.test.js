import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, BackHandler } from "react-native";
import { DEFAULT_SCENARIO, DEFAULT_SEAT } from "../../simulation";
import { selectLastLesson } from "../../store/selectors";
import { DEFAULT_CAR } from "../../catalog/cars";
import { readStoredState, renderApp } from "../fakes/renderApp";
import { getButton, pressButton } from "./support/actions";
import {
	drawFrame,
	drawFramesUntil,
	drawFramesUntilIdle,
	getState,
	mockScene,
} from "./support/mockScene";

jest.mock("../../scene/DrivingScene", () => jest.requireActual("./support/mockScene"));

jest.mock("../../screens/SimulatorScreen", () => {
	const { Profiler } = jest.requireActual("react");
	const { SimulatorScreen } = jest.requireActual("../../screens/SimulatorScreen");
	return {
		SimulatorScreen: (props) => (
			<Profiler id="simulator" onRender={() => mockScene.commitCount++}>
				<SimulatorScreen {...props} />
			</Profiler>
		),
	};
});

// These screens have their own tests, and their diagrams are slow to render.
jest.mock("../../screens/HomeScreen", () => ({ HomeScreen: () => null }));
jest.mock("../../screens/ReviewScreen", () => ({ ReviewScreen: () => null }));

const selectGear = (name) => fireEvent.press(screen.getByRole("radio", { name }));

const performAction = (element, actionName) =>
	fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });

const toggleThrottle = () => performAction(getButton("Hold to drive"), "activate");

/** Opens the Simulator for the first time and dismisses the explanation of the controls. */
const renderSimulator = async ({ scenario, profile, ...params }) => {
	const { services } = await renderApp({
		screen: "Simulator",
		params: { scenario: { ...DEFAULT_SCENARIO, ...scenario }, seed: null, ...params },
		profile: { cuePulseHelpSeen: true, ...profile },
	});
	await act(async () => pressButton("Got it"));
	return services;
};

/** Reverses toward the car behind until the rear sensors sound. */
const renderBeepingSimulator = async () => {
	const services = await renderSimulator({
		scenario: { maneuverId: "pullOut-right", aid: "beeps" },
		level: "cues",
	});
	selectGear("R, reverse");
	toggleThrottle();
	drawFramesUntil(() => getState().travelledM < -0.05);
	return services;
};

const isBeeping = ({ start, stop }) =>
	start.mock.invocationCallOrder.at(-1) > stop.mock.invocationCallOrder.at(-1);

test("the controls are explained only on the first drive", async () => {
	const services = await renderSimulator({ level: "test" });

	expect(screen.queryByText("How to drive")).toBeNull();
	await waitFor(
		async () => expect((await readStoredState(services)).profile.controlsHelpSeen).toBe(true),
		{ timeout: 30_000 },
	);
});

test("a moving car causes no React commit between discrete events", async () => {
	await renderSimulator({ scenario: { aid: "view360" }, level: "guided" });
	selectGear("D, forward");
	toggleThrottle();
	drawFramesUntil(() => getState().travelledM > 0.1);

	mockScene.commitCount = 0;
	drawFramesUntil(() => getState().remainingM < 0.1);
	expect(mockScene.commitCount).toBe(0);

	drawFramesUntilIdle();
	expect(mockScene.commitCount).toBeGreaterThan(0);
});

test("a screen reader hears the captions, adjusts the wheel and works the throttle", async () => {
	await renderSimulator({ level: "guided", profile: { voiceOn: false } });
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
		expect.stringContaining("Select D"),
	);

	const wheel = screen.getByRole("adjustable", { name: "Steering wheel" });
	["increment", "increment", "increment", "decrement"].forEach((name) =>
		performAction(wheel, name),
	);
	drawFramesUntilIdle();
	expect(wheel).toHaveAccessibilityValue({ now: 180, text: "½ turn right" });

	selectGear("D, forward");
	performAction(getButton("Hold to drive"), "shortPress");
	drawFramesUntilIdle();
	expect(getState().travelledM).toBeCloseTo(0.12, 1);
});

test("Finish before the car has moved leaves without a record", async () => {
	await renderSimulator({ level: "test" });
	const finishSimulation = jest.spyOn(mockScene.props.simulation, "finish");
	selectGear("D, forward");
	await act(async () => pressButton("Finish"));

	expect(screen.queryByText("Hold to drive")).toBeNull();
	expect(finishSimulation).not.toHaveBeenCalled();
});

test("Cues gives no caption or voice, only haptics that build up to the reference point", async () => {
	const { haptics, speech } = await renderSimulator({ level: "cues" });
	selectGear("D, forward");
	haptics.playEffect.mockClear();
	toggleThrottle();
	drawFramesUntil(() => getState().travelledM > getState().plan.steps[0].distanceM);

	expect(haptics.playEffect.mock.calls.flat()).toEqual([
		"selection",
		"lightImpact",
		"mediumImpact",
		"heavyImpact",
	]);
	expect(screen.queryByLabelText("Coach")).toBeNull();
	expect(speech.utterances).toEqual([]);
	expect(mockScene.props.view.state).toMatchObject({ step: null, isPathVisible: false });
});

test("a collision is named and felt, and its warning ends when the car backs off", async () => {
	const { haptics, beeper } = await renderBeepingSimulator();
	drawFramesUntilIdle();

	expect(screen.getByText(/^You hit a parked car with the rear/)).toBeOnTheScreen();
	expect(haptics.playEffect).toHaveBeenCalledWith("error");
	expect(beeper.start).toHaveBeenLastCalledWith("rear", 0);

	selectGear("D, forward");
	drawFramesUntil(() => getState().travelledM > 0);
	expect(screen.queryByText(/^You hit/)).toBeNull();
	expect(beeper.start).toHaveBeenLastCalledWith("front", expect.any(Number));
});

test.each([
	["beeps", 1],
	["none", 0],
])("the aid %s loads the tones %d times before the first frame", async (aid, expectedCount) => {
	const { beeper } = await renderSimulator({ scenario: { aid }, level: "guided" });

	expect(beeper.loadTones).toHaveBeenCalledTimes(expectedCount);
});

test("backgrounding pauses, silences the beeps and releases the throttle", async () => {
	const { beeper } = await renderBeepingSimulator();
	expect(isBeeping(beeper)).toBe(true);

	act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")));
	expect(isBeeping(beeper)).toBe(false);
	expect(mockScene.props.view.state.isPaused).toBe(true);

	const { travelledM } = getState();
	pressButton("Resume");
	drawFramesUntilIdle();
	expect(getState().travelledM).toBe(travelledM);
	expect(isBeeping(beeper)).toBe(true);
});

test.each([[["Finish"]], [["Pause", "Leave", "Leave"]]])(
	"%j silences the beeps and closes the Simulator",
	async (buttonNames) => {
		const { beeper } = await renderBeepingSimulator();
		buttonNames.forEach(pressButton);

		expect(isBeeping(beeper)).toBe(false);
		await waitFor(() => expect(screen.queryAllByText("Hold to drive").length).toBe(0), {
			timeout: 30_000,
		});
	},
);

test("Restart asks first, then starts a new attempt with the throttle released", async () => {
	await renderBeepingSimulator();
	["Pause", "Restart"].forEach(pressButton);
	expect(screen.getByText("Restart this attempt?")).toBeOnTheScreen();
	pressButton("Restart");

	expect(getState().travelledM).toBe(0);
	expect(mockScene.props.simulation.input).toMatchObject({
		gear: "neutral",
		isThrottlePressed: false,
	});
});

test("the hardware back button asks before discarding an attempt", async () => {
	const addBackListener = jest.spyOn(BackHandler, "addEventListener");
	await renderBeepingSimulator();
	const { simulation } = mockScene.props;

	act(() => void addBackListener.mock.lastCall[1]());
	expect(screen.getByText("Leave this attempt?")).toBeOnTheScreen();
	expect(simulation.input.isThrottlePressed).toBe(false);

	pressButton("Keep driving");
	expect(getButton("Finish")).toBeOnTheScreen();
	expect(mockScene.props.simulation).toBe(simulation);
});

test("practice resumes with the stored attempt's car and is not recorded as the last lesson", async () => {
	const car = { ...DEFAULT_CAR, lengthMm: 4200 };
	const services = await renderSimulator({
		scenario: { spotSize: "tight" },
		level: "guided",
		practice: { car, seat: DEFAULT_SEAT, resumePoint: { stepIndex: 2 } },
	});

	expect(screen.getByRole("heading", { name: /^Practice · Spot 5.1\sm$/ })).toBeOnTheScreen();
	expect(screen.getByText(/^Spot 5.1\sm$/)).toHaveProp("numberOfLines", 1);
	expect(screen.getByText(/^Step 3 of/)).toBeOnTheScreen();
	expect(screen.getByRole("radio", { name: "R, reverse" })).toBeChecked();
	expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "Full right" });
	expect(selectLastLesson(await readStoredState(services))).toBeNull();
});

test("practice at Cues names its step and where to look", async () => {
	await renderSimulator({
		level: "cues",
		profile: { cuePulseHelpSeen: true },
		practice: { car: DEFAULT_CAR, seat: DEFAULT_SEAT, resumePoint: { stepIndex: 1 } },
	});

	expect(screen.getByText(/^Step 2 of \d · Right shoulder$/)).toBeOnTheScreen();
});

test("a spot that the car does not fit shows a message instead of the scene", async () => {
	const customSpot = { id: "home", name: "Home", lengthMm: 4000 };
	await renderApp({
		screen: "Simulator",
		params: { scenario: { ...DEFAULT_SCENARIO, customSpot }, level: "guided" },
	});

	expect(screen.getByText("Your car does not fit this spot")).toBeOnTheScreen();
});

test("a screen reader hears each requested check and makes it with the button of that name", async () => {
	await renderSimulator({ level: "guided", profile: { voiceOn: false } });
	selectGear("D, forward");
	for (const [instruction, buttonName] of [
		["Look in the interior mirror.", "Interior mirror"],
		["Look in the right mirror.", "Right mirror"],
		["Signal right.", "Signal right"],
	]) {
		drawFrame();
		drawFramesUntilIdle();
		await waitFor(() =>
			expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(instruction),
		);
		performAction(getButton(buttonName), "activate");
	}
	drawFrame();

	expect(getButton("Cancel the right signal")).toBeOnTheScreen();
	expect(screen.getByText(/^Drive forward until/)).toBeOnTheScreen();
});
