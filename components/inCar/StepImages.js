import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectCuePhotos } from "../../store/selectors";
import { BUTTON_RADIUS, ITEM_GAP } from "../../theme/metrics";
import { findStepPhotos, showsCameraCue } from "../../utils/cuePhotos";
import { useFrameSize } from "../../hooks/useFrameSize";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { StepSeatView } from "../StepSeatView";
import { StepDiagram } from "./StepDiagram";
import { StepPhoto } from "./StepPhoto";
import { useScrollReset } from "../../hooks/useScrollReset";

/** The seat view keeps this fraction of the row on every card, because a new size needs a new GL context. */
const LARGE_CELL_FRACTION = 0.6;

/**
 * A row of the images of `step`: the user's marked photos, the seat view, their other photos and the
 * diagram. Without a step it shows the whole plan. `spot` is the one that `lesson` was planned from.
 */
export const StepImages = ({ lesson, step, spot }) => {
	const [size, handleLayout] = useFrameSize();
	const photos = useSelector(selectCuePhotos);
	const stepPhotos = useMemo(
		() => (step ? findStepPhotos(photos, lesson, step) : []),
		[photos, lesson, step],
	);
	const scrollViewRef = useScrollReset(step);
	const largeCell = { width: Math.round(LARGE_CELL_FRACTION * (size?.width ?? 0)) };

	const renderPhotos = (isLeading) =>
		stepPhotos
			.filter(({ photo, mismatch }) => Boolean(photo.mark && !mismatch) === isLeading)
			.map((stepPhoto) => (
				<StepPhoto
					key={stepPhoto.photo.id}
					{...stepPhoto}
					isCameraView={showsCameraCue(stepPhoto.photo, step)}
					spot={spot}
					style={isLeading ? largeCell : styles.cell}
				/>
			));

	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			alwaysBounceHorizontal={false}
			onLayout={handleLayout}
			contentContainerStyle={styles.row}
		>
			{renderPhotos(true)}
			{step && <StepSeatView layout={lesson.layout} step={step} style={largeCell} />}
			{renderPhotos(false)}
			<View style={styles.cell}>
				{step ? (
					<StepDiagram layout={lesson.layout} step={step} isUpright style={styles.diagram} />
				) : (
					<PlanDiagram isAnimated lesson={lesson} style={styles.diagram} />
				)}
			</View>
		</ScrollView>
	);
};

const styles = StyleSheet.create({
	row: { flexGrow: 1, gap: ITEM_GAP },
	// On most phones, the edge of a third cell shows that the row scrolls.
	cell: { flexGrow: 1, width: 108 },
	diagram: { flex: 1, borderRadius: BUTTON_RADIUS },
});
