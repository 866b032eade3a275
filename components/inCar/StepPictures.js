import { useMemo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useWindowClass } from "../../hooks/useWindowClass";
import { selectCuePhotos } from "../../store/selectors";
import { ITEM_GAP, PANEL_RADIUS } from "../../theme/metrics";
import { findStepPhotos } from "../../utils/cuePhotos";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { StepDiagram } from "./StepDiagram";
import { StepPhoto } from "./StepPhoto";

/** The diagram of `step` with the user's photos of it, or the whole plan without a step. */
export const StepPictures = ({ lesson, step }) => {
	const { isWide, isShort } = useWindowClass();
	const photos = useSelector(selectCuePhotos);
	const stepPhotos = useMemo(
		() => (step ? findStepPhotos(photos, lesson, step) : []),
		[photos, lesson, step],
	);
	const isDiagramInRow = stepPhotos.length > 0 && (isShort || !isWide);

	const diagram = (
		<View style={isDiagramInRow ? styles.cell : styles.block}>
			{step ? (
				<StepDiagram layout={lesson.layout} step={step} style={styles.diagram} />
			) : (
				<PlanDiagram isAnimated lesson={lesson} style={styles.diagram} />
			)}
		</View>
	);

	return (
		<>
			{!isDiagramInRow && diagram}
			{stepPhotos.length > 0 && (
				<ScrollView
					key={step.index}
					horizontal
					alwaysBounceHorizontal={false}
					style={styles.block}
					contentContainerStyle={styles.row}
				>
					{isDiagramInRow && diagram}
					{stepPhotos.map((stepPhoto) => (
						<StepPhoto
							key={stepPhoto.photo.id}
							{...stepPhoto}
							spotSize={lesson.scenario.spotSize}
							style={styles.cell}
						/>
					))}
				</ScrollView>
			)}
		</>
	);
};

const styles = StyleSheet.create({
	block: { flexGrow: 1, flexShrink: 0, minHeight: 120 },
	row: { flexGrow: 1, gap: ITEM_GAP },
	// Two cells fill the narrowest phone, and the edge of a third shows that the row scrolls.
	cell: { flexGrow: 1, width: 120 },
	diagram: { flex: 1, borderRadius: PANEL_RADIUS },
});
