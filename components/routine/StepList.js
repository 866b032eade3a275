import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { usePalette } from "../../context/PaletteContext";
import { useWindowClass } from "../../hooks/useWindowClass";
import { selectCuePhotos } from "../../store/selectors";
import { BUTTON_RADIUS, GUTTER } from "../../theme/metrics";
import { findStepPhotos } from "../../utils/cuePhotos";
import { CueImage } from "../cues/CueImage";
import { StepDiagram } from "../inCar/StepDiagram";
import { Panel } from "../Panel";
import { RoutineStep } from "./RoutineStep";
import { TurnSeatViews } from "./TurnSeatViews";

const IMAGE_WIDTH_FRACTION = 0.36;
const MAX_IMAGE_WIDTH = 170;
const IMAGE_ASPECT_RATIO = 4 / 3;
const PANEL_PADDING = 14;
const ROW_PADDING = 10;

/** The steps of the lesson. A turn has the user's own photo, or else the view from the seat. */
export const StepList = ({ lesson }) => {
	const { layout, plan } = lesson;
	const { borderColor } = usePalette();
	const { width: windowWidth, height: windowHeight } = useWindowDimensions();
	const { isNarrow } = useWindowClass();
	const allPhotos = useSelector(selectCuePhotos);
	const [rowHeights, setRowHeights] = useState({});
	const [hasSceneFailed, setHasSceneFailed] = useState(false);
	const photos = useMemo(
		() =>
			lesson.plan.steps.map(
				(step) => findStepPhotos(allPhotos, lesson, step).find(({ mismatch }) => !mismatch)?.photo,
			),
		[allPhotos, lesson],
	);

	const width = isNarrow
		? Math.min(windowWidth, windowHeight) - 2 * (GUTTER + PANEL_PADDING + 1)
		: Math.min(MAX_IMAGE_WIDTH, Math.round(IMAGE_WIDTH_FRACTION * windowWidth));
	const height = Math.round(width / IMAGE_ASPECT_RATIO);
	const imageStyle = { width, height, borderRadius: BUTTON_RADIUS };
	const viewSteps = plan.steps.filter(({ isTurn, index }) => isTurn && !photos[index]);
	const isMeasured = plan.steps.every(({ index }) => rowHeights[index]);
	// An image is in the top right corner of its row.
	const imageTops = viewSteps.map(({ index }) =>
		plan.steps.slice(0, index).reduce((top, step) => top + rowHeights[step.index], ROW_PADDING),
	);

	const renderImage = (step) => {
		if (photos[step.index]) return <CueImage photo={photos[step.index]} style={imageStyle} />;
		if (hasSceneFailed) return <StepDiagram layout={layout} step={step} style={imageStyle} />;
		return <View style={imageStyle} />;
	};

	return (
		<Panel collapsable={false} style={styles.panel}>
			<View collapsable={false}>
				{isMeasured && viewSteps.length > 0 && !hasSceneFailed && (
					<TurnSeatViews
						layout={layout}
						steps={viewSteps}
						viewports={imageTops.map((top) => ({
							x: 0,
							y: top - imageTops[0],
							width,
							height,
							radius: BUTTON_RADIUS,
						}))}
						onError={() => setHasSceneFailed(true)}
						style={[
							styles.canvas,
							{ top: imageTops[0], width, height: imageTops.at(-1) - imageTops[0] + height },
						]}
					/>
				)}
				{plan.steps.map((step) => (
					<View
						key={step.index}
						onLayout={({ nativeEvent: { layout: frame } }) =>
							setRowHeights((heights) => ({ ...heights, [step.index]: frame.height }))
						}
						style={[styles.step, step.index > 0 && [styles.divider, { borderColor }]]}
					>
						<RoutineStep lesson={lesson} step={step} image={step.isTurn && renderImage(step)} />
					</View>
				))}
			</View>
		</Panel>
	);
};

const styles = StyleSheet.create({
	panel: { paddingHorizontal: PANEL_PADDING, paddingVertical: 2 },
	canvas: { position: "absolute", right: 0 },
	step: { paddingVertical: ROW_PADDING },
	divider: { borderTopWidth: 1 },
});
