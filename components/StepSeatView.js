import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { SceneCanvas } from "../scene/SceneCanvas";
import { BUTTON_RADIUS } from "../theme/metrics";

/**
 * The reference point of `step` as the driver sees it from `pose`. It is a GL Canvas, so a screen has
 * at most one. With `getPose(deltaS)`, it draws continuously from the poses that this returns.
 * `background` is the palette key of the color behind the corners, and `fallback` shows without GL.
 */
export const StepSeatView = ({
	layout,
	step,
	pose = step.triggerPose,
	getPose,
	isHighlightHidden = false,
	background = "pageBackground",
	fallback = null,
	onReady,
	style,
}) => {
	const { t } = useTranslation();
	const backgroundColor = usePalette()[background];
	const [hasFailed, setHasFailed] = useState(false);

	const drawFrame = useCallback(
		(sceneRenderer, size, deltaS) => {
			const poses = [getPose ? getPose(deltaS) : pose];
			const viewports = [{ x: 0, y: 0, ...size, radius: BUTTON_RADIUS }];
			sceneRenderer.drawFrame({ step, poses, viewports, backgroundColor, isHighlightHidden }, size);
			return Boolean(getPose);
		},
		[step, pose, getPose, backgroundColor, isHighlightHidden],
	);

	if (hasFailed) return fallback;

	return (
		<View
			accessible
			role="img"
			aria-label={t("inCar.seatView", { gaze: t(`lesson.gaze.${step.gaze}`) })}
			collapsable={false}
			style={style}
		>
			<SceneCanvas
				layout={layout}
				drawFrame={drawFrame}
				onReady={onReady}
				onError={() => setHasFailed(true)}
				style={StyleSheet.absoluteFill}
			/>
		</View>
	);
};
