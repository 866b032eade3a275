import { act, render, screen } from "@testing-library/react-native";
import { AppState, PixelRatio, StyleSheet, View } from "react-native";
import { ServicesContext } from "../../context/ServicesContext";
import { createSceneGraph } from "../../scene/createSceneGraph";
import { createSceneView } from "../../scene/createSceneView";
import { DrivingScene } from "../../scene/DrivingScene";
import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { createDemoSimulation } from "../../simulation/attempt";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createFakeGlContext } from "../fakes/glContext";
import { reportLayout, setAppState } from "./support/actions";

jest.mock("expo-gl", () => ({ GLView: "GLView" }));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("react-i18next", () => ({ useTranslation: () => ({}) }));
jest.mock("../../scene/createSceneGraph", () => ({
	createSceneGraph: jest.fn(jest.requireActual("../../scene/createSceneGraph").createSceneGraph),
}));

const SIZE = { width: 844, height: 390 };
const VIEWPORTS = {
	main: { x: 0, y: 0, ...SIZE },
	mirrorL: { x: 8, y: 8, width: 160, height: 120 },
};

let frameCallbacks = [];
let timeMs = 0;

beforeEach(() => {
	AppState.currentState = "active";
	jest.spyOn(PixelRatio, "get").mockReturnValue(3);
	// Fiber constructs three's deprecated Clock.
	jest.spyOn(console, "warn").mockImplementation(() => {});
	globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
	globalThis.cancelAnimationFrame = (frameId) => delete frameCallbacks[frameId - 1];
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

const getMeasuredViews = () =>
	screen.UNSAFE_getAllByType(View).filter(({ props }) => props.onLayout);

const createContext = async () => {
	const context = createFakeGlContext();
	await act(async () => screen.UNSAFE_getByType("GLView").props.onContextCreate(context));
	return { context };
};

const layOutCanvas = (size) => {
	reportLayout(getMeasuredViews()[0], size);
	const canvasView = getMeasuredViews()[1];
	const canvasSize = StyleSheet.flatten(canvasView.props.style);
	reportLayout(canvasView, canvasSize);
	return canvasSize;
};

/** Renders the real scene in fiber's native Canvas, with a demo that keeps moving. */
const renderScene = async () => {
	const simulation = createDemoSimulation(createLesson(DEFAULT_SCENARIO, DEFAULT_CAR));
	const advance = jest.spyOn(simulation, "advance");
	render(
		<ServicesContext value={{ clock: { getTimeMs: () => timeMs } }}>
			<DrivingScene simulation={simulation} view={createSceneView()} viewports={VIEWPORTS} />
		</ServicesContext>,
	);
	const canvasSize = layOutCanvas(SIZE);
	return { ...(await createContext()), advance, canvasSize };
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

	layOutCanvas({ width: SIZE.height, height: SIZE.width });
	const { context } = await createContext();
	expect(context.callNames).toContain("bufferData");
	expectOnePresent(await runFrame(context));
	expect(createSceneGraph).not.toHaveBeenCalled();
});

test("a rotation of an inactive app keeps the Canvas until the app is active", async () => {
	const { context } = await renderScene();
	await runFrame(context);
	const glView = screen.UNSAFE_getByType("GLView");
	const isSameView = () => screen.UNSAFE_queryByType("GLView") === glView;

	await setAppState("inactive");
	reportLayout(getMeasuredViews()[0], { width: SIZE.height, height: SIZE.width });
	expect(isSameView()).toBe(true);
	expect(await runFrame(context)).toEqual([]);

	await setAppState("active");
	const { width, height } = StyleSheet.flatten(getMeasuredViews()[1].props.style);
	expect(isSameView()).toBe(false);
	expect(width / height).toBeCloseTo(SIZE.height / SIZE.width);
});
