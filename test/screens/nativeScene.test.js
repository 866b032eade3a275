import { act, render, screen } from "@testing-library/react-native";
import { AppState, Dimensions, PixelRatio, StyleSheet, View } from "react-native";
import { listSceneSizes } from "../../components/driving/layout/listSceneSizes";
import { SceneHost } from "../../components/sceneHost/SceneHost";
import { useScenePreload } from "../../components/preload/useScenePreload";
import { ServicesContext } from "../../context/ServicesContext";
import { createSceneGraph } from "../../scene/createSceneGraph";
import { createSceneView } from "../../scene/createSceneView";
import { DrivingScene } from "../../scene/DrivingScene";
import { SceneCanvas } from "../../scene/SceneCanvas";
import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { createDemoSimulation } from "../../simulation/attempt";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createFakeGlContext } from "../fakes/glContext";
import { reportLayout, setAppState } from "./support/actions";

jest.mock("expo-gl", () => ({ GLView: "GLView" }));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("react-i18next", () => ({ useTranslation: () => ({}) }));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../components/driving/AttemptView", () => ({}));
jest.mock("../../components/driving/DemoPlayer", () => ({}));
jest.mock("../../scene/createSceneGraph", () => ({
	createSceneGraph: jest.fn(jest.requireActual("../../scene/createSceneGraph").createSceneGraph),
}));

const SIZE = { width: 844, height: 390 };
const PORTRAIT_SIZE = { width: SIZE.height, height: SIZE.width };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const BLOCKING_METHOD_PATTERN = /^(get|is|check|read|flushEXP)/;
const VIEWPORTS = {
	main: { x: 0, y: 0, ...SIZE },
	mirrorL: { x: 8, y: 8, width: 160, height: 120 },
};

let frameCallbacks = [];
let timeMs = 0;
const services = { clock: { getTimeMs: () => timeMs } };

const setWindowSize = (size) =>
	act(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));

beforeEach(() => {
	jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
	setWindowSize(SIZE);
	AppState.currentState = "active";
	jest.spyOn(PixelRatio, "get").mockReturnValue(3);
	// Fiber constructs three's deprecated Clock.
	jest.spyOn(console, "warn").mockImplementation(() => {});
	globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
	globalThis.cancelAnimationFrame = (frameId) => delete frameCallbacks[frameId - 1];
	globalThis.requestIdleCallback = (callback) => setTimeout(callback);
	globalThis.cancelIdleCallback = clearTimeout;
});

/** Runs one animation frame `deltaMs` after the last, and returns the calls that `context` got. */
const runFrame = async (context, deltaMs = 20) => {
	const callbacks = frameCallbacks;
	frameCallbacks = [];
	timeMs += deltaMs;
	context.callNames.length = 0;
	await act(async () => callbacks.forEach((callback) => callback(timeMs)));
	return [...context.callNames];
};

/** Runs the timers until none is left, and returns the calls that `context` got in each of them. */
const runTimers = async (context = createFakeGlContext()) => {
	const callNamesByTimer = [];
	while (jest.getTimerCount() > 0) {
		context.callNames.length = 0;
		await act(async () => jest.advanceTimersToNextTimer());
		callNamesByTimer.push([...context.callNames]);
	}
	return callNamesByTimer;
};

const countCalls = (callNames, pattern) => callNames.filter((name) => pattern.test(name)).length;

const getCanvasView = () =>
	screen.UNSAFE_getAllByType(View).findLast(({ props }) => props.onLayout);

const getCanvasStyle = () => StyleSheet.flatten(getCanvasView().props.style);

const createContext = async () => {
	const context = createFakeGlContext();
	reportLayout(getCanvasView(), getCanvasStyle());
	await act(async () => screen.UNSAFE_getByType("GLView").props.onContextCreate(context));
	return { context };
};

const renderHost = (children, isEnabled = true) => (
	<ServicesContext value={services}>
		<SceneHost isEnabled={isEnabled}>{children}</SceneHost>
	</ServicesContext>
);

const createSimulation = (choices) =>
	createDemoSimulation(createLesson({ ...DEFAULT_SCENARIO, ...choices }, DEFAULT_CAR));

const renderLesson = (simulation, height = SIZE.height) =>
	renderHost(
		<DrivingScene
			simulation={simulation}
			view={createSceneView()}
			height={height}
			viewports={VIEWPORTS}
		/>,
	);

const SetupScreen = ({ lesson }) => useScenePreload(lesson);

/** Renders the real scene in fiber's native Canvas, with a demo that keeps moving. */
const renderScene = async () => {
	const simulation = createSimulation();
	const advance = jest.spyOn(simulation, "advance");
	render(renderLesson(simulation));
	return { ...(await createContext()), advance, canvasSize: getCanvasStyle() };
};

const renderSetupScreen = async (lesson) => {
	render(renderHost(<SetupScreen lesson={lesson} />));
	await runTimers();
	return createContext();
};

const expectOnePresent = (callNames) => {
	expect(callNames).toContain("drawElements");
	expect(callNames.indexOf("endFrameEXP")).toBe(callNames.length - 1);
};

test("a native frame has a bounded size, blocks once and is presented once, after its last pass", async () => {
	const { context, canvasSize } = await renderScene();
	expect(canvasSize.width * canvasSize.height * 3 ** 2).toBeLessThanOrEqual(1_400_000);

	expectOnePresent(await runFrame(context));
	const callNames = await runFrame(context);
	expectOnePresent(callNames);
	expect(callNames.filter((name) => /^(get|is|check|read|flush)/.test(name))).toEqual(["flushEXP"]);
	// The mirror atlas and the screen.
	expect(callNames.filter((name) => name === "clear")).toHaveLength(2);
});

test("an inactive app makes no GL call, and the inactive time does not advance the simulation", async () => {
	const { context, advance } = await renderScene();
	await runFrame(context);
	await runFrame(context, 20);
	expect(advance).toHaveBeenLastCalledWith(0.02);

	await setAppState("inactive");
	expect(await runFrame(context)).toEqual([]);

	await setAppState("active");
	expectOnePresent(await runFrame(context, 60_000));
	expect(advance).toHaveBeenLastCalledWith(1 / 60);
});

test("the scene moves to the context that Android creates for a new surface", async () => {
	const { context: oldContext } = await renderScene();
	await runFrame(oldContext);

	const { context } = await createContext();
	oldContext.callNames.length = 0;
	expectOnePresent(await runFrame(context));
	expect(oldContext.callNames).toEqual([]);
});

test("a rotation uploads the meshes to a new context without building them again", async () => {
	await runFrame((await renderScene()).context);
	createSceneGraph.mockClear();

	setWindowSize(PORTRAIT_SIZE);
	const callNames = await runFrame((await createContext()).context);
	expect(callNames).toContain("bufferData");
	expectOnePresent(callNames);
	expect(createSceneGraph).not.toHaveBeenCalled();
});

test("a rotation of an inactive app keeps the Canvas until the app is active", async () => {
	const { context } = await renderScene();
	await runFrame(context);
	const glView = screen.UNSAFE_getByType("GLView");
	const isSameView = () => screen.UNSAFE_queryByType("GLView") === glView;

	await setAppState("inactive");
	setWindowSize(PORTRAIT_SIZE);
	expect(isSameView()).toBe(true);
	expect(await runFrame(context)).toEqual([]);

	await setAppState("active");
	expect(isSameView()).toBe(false);
	expect(getCanvasStyle().width).toBeLessThan(getCanvasStyle().height);
});

test("the set-up screen links one program in each task, and Start then links none", async () => {
	const { context } = await renderSetupScreen(createSimulation().lesson);
	const tasks = await runTimers(context);
	const linkTasks = tasks.filter((names) => names.includes("linkProgram"));
	const drawTasks = tasks.filter((names) => names.includes("drawElements"));
	expect(linkTasks.length).toBeGreaterThan(5);
	expect(drawTasks.length).toBeGreaterThanOrEqual(linkTasks.length);
	expect(countCalls(drawTasks.slice(1).flat(), BLOCKING_METHOD_PATTERN)).toBe(0);
	for (const callNames of linkTasks) {
		const laterCallNames = callNames.slice(callNames.indexOf("linkProgram") + 1);
		expect(laterCallNames).not.toContain("linkProgram");
		expect(countCalls(laterCallNames, BLOCKING_METHOD_PATTERN)).toBe(0);
	}
	expect(await runFrame(context)).toEqual([]);

	createSceneGraph.mockClear();
	await act(async () => screen.rerender(renderLesson(createSimulation({ seed: 1 }))));
	const callNames = [...context.callNames, ...(await runFrame(context))];
	expectOnePresent(callNames);
	expect(callNames.filter((name) => BLOCKING_METHOD_PATTERN.test(name))).toEqual(["flushEXP"]);
	expect(callNames).not.toContain("linkProgram");
	expect(createSceneGraph).not.toHaveBeenCalled();
});

test("the warm-up makes no GL call while the app is inactive, and resumes afterwards", async () => {
	const { context } = await renderSetupScreen(createSimulation().lesson);
	await setAppState("inactive");
	expect((await runTimers(context)).flat()).toEqual([]);

	await setAppState("active");
	expect((await runTimers(context)).flat()).toContain("linkProgram");
});

test("a retry links no program, deletes what it creates, and draws nothing once it has ended", async () => {
	const { context } = await renderScene();
	await runFrame(context);
	await act(async () => screen.rerender(renderHost(null)));
	const coveredCallNames = [...(await runTimers(context)).flat(), ...(await runFrame(context))];
	expect(coveredCallNames).toContain("clear");
	expect(coveredCallNames).not.toContain("drawElements");

	await act(async () => screen.rerender(renderLesson(createSimulation({ seed: 1 }))));
	const startCallNames = [...context.callNames];
	expectOnePresent(await runFrame(context));
	await act(async () => screen.rerender(renderHost(null)));
	const callNames = [...startCallNames, ...context.callNames];
	expect(callNames).not.toContain("linkProgram");
	expect(countCalls(callNames, /^delete/)).toBe(countCalls(callNames, /^create/));
});

test("in portrait, every level and the Demo share one context", async () => {
	setWindowSize(PORTRAIT_SIZE);
	const simulation = createSimulation();
	const { context } = await renderSetupScreen(simulation.lesson);

	for (const { height } of listSceneSizes({ ...PORTRAIT_SIZE, safeInsets: NO_INSETS })) {
		await act(async () => screen.rerender(renderLesson(simulation, height)));
		expectOnePresent(await runFrame(context));
	}
});

test("a rotation between lessons compiles the last programs in the new context", async () => {
	await runFrame((await renderScene()).context);
	await act(async () => screen.rerender(renderHost(null)));
	await runTimers();

	setWindowSize(PORTRAIT_SIZE);
	const { context } = await createContext();
	expect((await runTimers(context)).flat()).toContain("linkProgram");
});

describe("a still view", () => {
	const renderStillView = () => {
		const { layout, plan } = createSimulation().lesson;
		const step = plan.steps.find(({ isTurn }) => isTurn);
		const frame = { step, poses: [step.triggerPose], viewports: [VIEWPORTS.main] };
		const drawFrame = (sceneRenderer, size) => sceneRenderer.drawFrame(frame, size);
		render(renderHost(<SceneCanvas layout={layout} drawFrame={drawFrame} />));
		reportLayout(getCanvasView(), SIZE);
		return createContext();
	};

	test("links fewer programs than a lesson, one in each slice, and none in its frame", async () => {
		const { context: lessonContext } = await renderSetupScreen(createSimulation().lesson);
		const lessonLinkCount = countCalls((await runTimers(lessonContext)).flat(), /^linkProgram/);
		screen.unmount();

		const { context } = await renderStillView();
		// Every step then outlasts its time slice.
		const clockSpy = jest.spyOn(performance, "now").mockImplementation(() => (timeMs += 20));
		const linkCounts = (await runTimers(context)).map((names) => countCalls(names, /^linkProgram/));
		clockSpy.mockRestore();
		expect(Math.max(...linkCounts)).toBe(1);
		expect(linkCounts.filter(Boolean).length).toBeLessThan(lessonLinkCount);

		const callNames = await runFrame(context);
		expectOnePresent(callNames);
		expect(callNames).not.toContain("linkProgram");
	});

	test("makes no GL call while the app is inactive, and draws afterwards", async () => {
		const { context } = await renderStillView();
		await setAppState("inactive");
		expect([...(await runTimers(context)).flat(), ...(await runFrame(context))]).toEqual([]);

		await setAppState("active");
		await runTimers(context);
		expectOnePresent(await runFrame(context));
	});
});

test("a disabled host unmounts its canvas", async () => {
	await renderScene();
	await act(async () => screen.rerender(renderHost(null, false)));
	expect(screen.UNSAFE_queryByType("GLView")).toBeNull();
});
