import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_SCENARIO } from "../../simulation";
import { renderApp } from "../fakes/renderApp";
import { getButton, pressButton } from "./support/actions";
import { drawFramesUntil, drawFramesUntilIdle, getState, mockScene } from "./support/mockScene";

const mockStepOverrides = { current: null };

jest.mock("../../scene/DrivingScene", () => jest.requireActual("./support/mockScene"));
jest.mock("../../screens/HomeScreen", () => ({ HomeScreen: () => null }));

jest.mock("../../simulation/attempt/demoSimulation", () => {
	const { createDemoSimulation } = jest.requireActual("../../simulation/attempt/demoSimulation");
	return {
		createDemoSimulation: (lesson, options) => {
			const steps = lesson.plan.steps.map((step) => ({
				...step,
				...mockStepOverrides.current?.[step.gear],
			}));
			return createDemoSimulation({ ...lesson, plan: { ...lesson.plan, steps } }, options);
		},
	};
});

const getViewState = () => mockScene.props.view.state;
const getSnapshot = () => mockScene.props.simulation.getSnapshot();

/** `stepOverridesByGear` replaces fields of the plan's steps. */
const renderDemo = async ({ scenario, profile, stepOverridesByGear } = {}) => {
	mockStepOverrides.current = stepOverridesByGear;
	const { services } = await renderApp({
		screen: "Demo",
		params: { scenario: { ...DEFAULT_SCENARIO, ...scenario }, level: "guided" },
		profile,
	});
	return {
		...services,
		finishSpeech: (outcome) => act(async () => services.speech.finish(outcome)),
	};
};

const skipToReverseStep = () => {
	const { index } = getSnapshot().plan.steps.find(({ gear }) => gear === "reverse");
	// Next skips to the reference point, and from there starts the following step.
	for (let count = 0; count < 2 * index; count++) act(mockScene.props.simulation.goToNextStep);
};

test("the Demo moves after its sentence, speaks it once and keeps it in the paused caption", async () => {
	const { speech, finishSpeech } = await renderDemo();
	drawFramesUntil(() => getState().timeS > 10);
	expect(getState().travelledM).toBe(0);

	await finishSpeech();
	drawFramesUntilIdle();
	expect(getSnapshot().status).toBe("paused");
	expect(speech.utterances).toHaveLength(2);
	const [firstSentence] = speech.utterances[0].text.split(". ");
	expect(screen.getByLabelText("Coach")).toHaveTextContent(firstSentence, { exact: false });
	expect(screen.getByLabelText("Coach")).toHaveTextContent(/Select D/);
});

test("without a voice, the Demo shows a notice and moves after the reading time", async () => {
	const { finishSpeech } = await renderDemo();
	await finishSpeech("noVoice");
	expect(screen.getByText(/no English voice/)).toBeOnTheScreen();
	expect(getSnapshot().isHeld).toBe(true);

	const startMs = Date.now();
	await waitFor(() => expect(getSnapshot().isHeld).toBe(false));
	expect(Date.now() - startMs).toBeGreaterThan(1000);
});

test("after a mirror tap, the head returns near the reference point and again on it", async () => {
	const { finishSpeech } = await renderDemo();
	await finishSpeech();
	drawFramesUntil(() => getState().travelledM > 0);
	pressButton("Left mirror");
	drawFramesUntil(() => getState().remainingM < 2);
	expect(getViewState()).toMatchObject({ headTarget: "gaze", gaze: "mirrorL" });

	drawFramesUntil(() => getState().remainingM < 1);
	expect(getViewState().headTarget).toBe("step");

	act(() => mockScene.props.view.lookBy(50, 0));
	drawFramesUntilIdle();
	expect(getViewState().headTarget).toBe("step");
});

test("the head follows the road user that the Demo waits for", async () => {
	const { finishSpeech } = await renderDemo({ scenario: { obstacle: "traffic" } });
	while (!getSnapshot().hazard && getSnapshot().status !== "finished") {
		if (getSnapshot().status === "paused") act(mockScene.props.simulation.goToNextStep);
		await finishSpeech();
		drawFramesUntil(() => getSnapshot().hazard || getSnapshot().status !== "playing");
	}
	expect(getViewState()).toMatchObject({ headTarget: "actor", actorType: getSnapshot().hazard });

	await finishSpeech();
	drawFramesUntil(() => !getSnapshot().hazard);
	expect(getViewState().headTarget).toBe("step");
});

test("the mirror's switch changes the tilt setting and keeps the simulation", async () => {
	await renderDemo();
	const { simulation } = mockScene.props;
	skipToReverseStep();
	expect(getViewState().isMirrorTiltEnabled).toBe(true);

	fireEvent.press(screen.getByRole("switch", { name: "Tilt the curb mirror in reverse" }));
	expect(getViewState().isMirrorTiltEnabled).toBe(false);
	expect(mockScene.props.simulation).toBe(simulation);
});

test("a camera step enlarges the camera, and a tap on an inset selects another main view", async () => {
	await renderDemo({
		scenario: { aid: "view360" },
		stepOverridesByGear: { reverse: { gaze: "camera" } },
	});
	expect(getViewState().mainViewName).toBe("seat");
	skipToReverseStep();
	expect(getViewState().mainViewName).toBe("camera");

	for (const [name, expectedViewName] of [
		[/^Enlarge the 360° view/, "view360"],
		["Enlarge the backup camera", "camera"],
		["Enlarge the driver's view", "seat"],
	]) {
		fireEvent.press(getButton(name));
		expect(getViewState().mainViewName).toBe(expectedViewName);
	}
});

test("the Demo looks into each mirror that it names, then signals with a tick", async () => {
	const { signalTone } = await renderDemo();
	expect(screen.getByText("Check your mirrors and signal right.")).toBeOnTheScreen();
	for (const gaze of ["interior", "mirrorR"])
		drawFramesUntil(() => mockScene.props.view.getChosenGaze() === gaze);
	expect(signalTone.play).not.toHaveBeenCalled();

	drawFramesUntil(() => getState().signal === "right");
	expect(getViewState().headTarget).toBe("step");
	expect(screen.getByLabelText("The right signal is on")).toBeOnTheScreen();
	expect(signalTone.play).toHaveBeenCalledTimes(1);
});
