import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson, DEFAULT_SCENARIO } from "../../simulation";
import { cuePhotoChanged } from "../../store/cuePhotosSlice";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { createPhotoSubject } from "../../utils/cuePhotos";
import { getButton, pressButton, reportLayout } from "./support/actions";
import { renderScreen, runInAct } from "./support/inCar";

jest.mock("../../scene/SceneCanvas", () => ({ SceneCanvas: "SceneCanvas" }));

const { maneuverId, spotSize } = DEFAULT_SCENARIO;
const LESSON = createLesson(DEFAULT_SCENARIO, DEFAULT_CAR);
const TURNS = LESSON.plan.steps.filter(({ isTurn }) => isTurn);
const FRAME_S = 0.05;
const MAX_FRAME_COUNT = 500;

const renderRoute = (screenName, params, options) =>
	renderScreen({ screen: screenName, params: { maneuverId, spotSize, ...params }, ...options });

const getCanvasProps = () => screen.UNSAFE_getByType("SceneCanvas").props;

/** Draws one frame and returns what the scene renderer was given. */
const drawFrame = () => {
	const sceneRenderer = { drawFrame: jest.fn() };
	act(() => {
		getCanvasProps().drawFrame(sceneRenderer, { width: 300, height: 300 }, FRAME_S);
	});
	return sceneRenderer.drawFrame.mock.lastCall[0];
};

const getRemainingM = ({ step: { triggerPose }, poses: [{ x, y }] }) =>
	Math.hypot(x - triggerPose.x, y - triggerPose.y);

const rollUntil = (isReached) => {
	pressButton("Start moving");
	expect(drawFrame().isHighlightHidden).toBe(true);
	for (let count = 0; !isReached(drawFrame()); count++) expect(count).toBeLessThan(MAX_FRAME_COUNT);
};

beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

test("MyRoutine shows the user's marked photo of a turn, and the other turns in one Canvas", async () => {
	const subject = createPhotoSubject(LESSON, TURNS[1]);
	await renderRoute("MyRoutine", undefined, {
		prepareStore: async ({ dispatch }) => {
			await dispatch(
				saveCuePhoto({ ...subject, photoId: "photo", sourceUri: "file:///cache/photo.jpg" }),
			);
			const mark = { xFraction: 0.4, yFraction: 0.5, aspectRatio: 1.5 };
			dispatch(cuePhotoChanged({ id: "photo", mark, note: "At the sticker" }));
		},
	});
	for (const text of screen.getAllByText(/^[1-6]$/))
		reportLayout(text, { width: 330, height: 130 });
	const { steps, viewports } = drawFrame();

	expect(screen.getAllByRole("img", { name: /photo with your mark/ })).toHaveLength(1);
	expect(screen.getByText(/is at your mark/)).toBeOnTheScreen();
	expect(screen.getByText("At the sticker")).toBeOnTheScreen();
	expect(steps.map(({ index }) => index)).toEqual([TURNS[0].index, TURNS[2].index]);
	expect(viewports.map(({ y }) => y)).toEqual([0, 2 * 130]);
	expect(screen.getByText("Tire about to touch the curb")).toBeOnTheScreen();
});

test("RecallDrill judges each tap and each answer, and misses a turn without a tap", async () => {
	await renderRoute("RecallDrill", undefined, { profile: { units: "metric" } });
	act(() => getCanvasProps().onReady());

	rollUntil((frame) => getRemainingM(frame) < 0.29);
	["Now", "Full right"].forEach(pressButton);
	expect(screen.getByText("On time")).toBeOnTheScreen();
	expect(screen.getByText("Correct: Full right")).toBeOnTheScreen();
	expect(drawFrame()).toMatchObject({ isHighlightHidden: false, poses: [TURNS[0].triggerPose] });

	pressButton("Next turn");
	rollUntil((frame) => getRemainingM(frame) < 0.35);
	["Now", "Full left"].forEach(pressButton);
	expect(screen.getByText(/^3\d\scm early$/)).toBeOnTheScreen();
	expect(screen.getByText("Not quite. Next: Straight")).toBeOnTheScreen();

	pressButton("Next turn");
	rollUntil(() => screen.queryByText("Missed"));
	["Full left", "See the result"].forEach(pressButton);
	expect(screen.getByText(/on time: 1 of 3\. Right answers: 2 of 3/)).toBeOnTheScreen();

	pressButton("Again");
	expect(getButton("Start moving")).toBeOnTheScreen();
	expect(drawFrame().step.index).toBe(TURNS[0].index);
});

describe.each(["MyRoutine", "RecallDrill"])("%s", (screenName) => {
	test("with isInCar is replaced by the warning while the car moves", async () => {
		const { motion } = await renderRoute(screenName, { isInCar: true });
		await runInAct(() => motion.emit("moving"));

		expect(screen.getByText("Stop and park before using this mode")).toBeOnTheScreen();
		expect(screen.queryByText(/R · Straight/)).toBeNull();
	});

	test("without isInCar asks for no location", async () => {
		const { motion } = await renderRoute(screenName);

		expect(motion.requestPermission).not.toHaveBeenCalled();
	});
});
