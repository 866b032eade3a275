import { usePalette } from "../../context/PaletteContext";
import { SceneCanvas } from "../../scene/SceneCanvas";

/**
 * The reference point of each of `steps` from the driver's seat, in the rectangle of `viewports` with
 * the same index. They share one Canvas, because a phone should hold one GL context at a time.
 */
export const TurnSeatViews = ({ layout, steps, viewports, ...canvasProps }) => {
	const backgroundColor = usePalette().panelBackground;

	const drawFrame = (sceneRenderer, size) => {
		const poses = steps.map(({ triggerPose }) => triggerPose);
		sceneRenderer.drawFrame({ steps, poses, viewports, backgroundColor }, size);
		return false;
	};

	return <SceneCanvas layout={layout} drawFrame={drawFrame} {...canvasProps} />;
};
