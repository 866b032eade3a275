import { act } from "@testing-library/react-native";
import { useEffect } from "react";

const FRAME_DURATION_S = 1 / 20;
const MAX_FRAME_COUNT = 2000;

export const mockScene = { props: null, commitCount: 0 };

/** Replaces scene/DrivingScene and records its props, so that a test can run the frames. */
export const DrivingScene = (props) => {
	Object.assign(mockScene, { props });
	useEffect(() => mockScene.props.onReady(), []);
	return null;
};

export const getState = () => mockScene.props.simulation.state;

export const drawFrame = () =>
	act(() => {
		mockScene.props.simulation.advance(FRAME_DURATION_S);
		mockScene.props.onFrame();
	});

export const drawFramesUntil = (isReached) => {
	for (let frameCount = 0; !isReached(); frameCount++) {
		expect(frameCount).toBeLessThan(MAX_FRAME_COUNT);
		drawFrame();
	}
};

export const drawFramesUntilIdle = () => drawFramesUntil(mockScene.props.simulation.isIdle);
