import { useCallback } from "react";
import { usePalette } from "../context/PaletteContext";
import { SceneCanvas } from "./SceneCanvas";

/**
 * Draws the cue of `step` twice: as seen from `actualPose` in the rectangle `viewports.actual`, and
 * from the step's trigger pose in `viewports.expected`.
 */
export const SeatComparison = ({ layout, step, actualPose, viewports, ...canvasProps }) => {
	const backgroundColor = usePalette().panelBackground;

	const drawFrame = useCallback(
		(sceneRenderer, size) => {
			sceneRenderer.drawFrame(
				{
					step,
					poses: [actualPose, step.triggerPose],
					viewports: [viewports.actual, viewports.expected],
					backgroundColor,
				},
				size,
			);
			return false;
		},
		[step, actualPose, viewports, backgroundColor],
	);

	return <SceneCanvas layout={layout} drawFrame={drawFrame} {...canvasProps} />;
};
