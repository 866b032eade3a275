import { useCallback } from "react";
import { usePalette } from "../context/PaletteContext";
import { SceneCanvas } from "./SceneCanvas";

/**
 * Draws the cue of `step` twice: on the left as seen from `actualPose`, and `gapPt` to the right of that
 * from the step's trigger pose.
 */
export const SeatComparison = ({ layout, step, actualPose, gapPt, ...canvasProps }) => {
	const backgroundColor = usePalette().panelBackground;

	const drawFrame = useCallback(
		(sceneRenderer, size) => {
			const width = (size.width - gapPt) / 2;
			sceneRenderer.drawFrame(
				{
					step,
					poses: [actualPose, step.triggerPose],
					viewports: [0, width + gapPt].map((x) => ({ x, y: 0, width, height: size.height })),
					backgroundColor,
				},
				size,
			);
			return false;
		},
		[step, actualPose, gapPt, backgroundColor],
	);

	return <SceneCanvas layout={layout} drawFrame={drawFrame} {...canvasProps} />;
};
