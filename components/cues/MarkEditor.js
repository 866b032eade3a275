import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useServices } from "../../context/ServicesContext";
import { useAsyncValue } from "../../hooks/useAsyncValue";
import { ITEM_GAP } from "../../theme/metrics";
import { createMark, getMarkPoint, getPhotoRectangle } from "../../utils/photoFrames";
import { IconButton } from "../IconButton";
import { CueImage } from "./CueImage";
import { ImageLayout } from "./ImageLayout";
import { useFrameSize } from "../../hooks/useFrameSize";

const NUDGE_PT = 3;
const NUDGE_DIRECTIONS = [
	{ name: "left", icon: "chevron-back", x: -1, y: 0 },
	{ name: "up", icon: "chevron-up", x: 0, y: -1 },
	{ name: "down", icon: "chevron-down", x: 0, y: 1 },
	{ name: "right", icon: "chevron-forward", x: 1, y: 0 },
];
const CENTER_MARK = { xFraction: 0.5, yFraction: 0.5 };

/** Sets `mark` on `photo` by a tap or a drag. A finger hides the point, so four buttons move it finely. */
export const MarkEditor = ({ photo, mark, onChange, notice, children }) => {
	const { t } = useTranslation();
	const { camera, fileStore } = useServices();
	const [frameSize, handleLayout] = useFrameSize();
	const measurePhoto = useCallback(
		() => fileStore.resolveUri(photo.fileUri).then(camera.getAspectRatio),
		[camera, fileStore, photo.fileUri],
	);
	const aspectRatio = useAsyncValue(measurePhoto).value;
	const rectangle =
		aspectRatio && frameSize && getPhotoRectangle(frameSize, { aspectRatio }, "contain");

	const moveMark = (point) => rectangle && onChange(createMark(rectangle, point));
	const pan = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveMark).onUpdate(moveMark);

	const nudgeMark = (direction) => {
		const { x, y } = getMarkPoint(rectangle, mark ?? CENTER_MARK);
		moveMark({ x: x + NUDGE_PT * direction.x, y: y + NUDGE_PT * direction.y });
	};

	return (
		<ImageLayout
			notice={notice}
			image={
				<GestureDetector gesture={pan}>
					<View collapsable={false} onLayout={handleLayout} style={StyleSheet.absoluteFill}>
						<CueImage photo={{ ...photo, mark }} resizeMode="contain" style={styles.image} />
					</View>
				</GestureDetector>
			}
		>
			<View style={styles.nudgeRow}>
				{NUDGE_DIRECTIONS.map((direction) => (
					<IconButton
						key={direction.name}
						icon={direction.icon}
						tone="action"
						label={t(`cues.mark.move.${direction.name}`)}
						disabled={!rectangle}
						onPress={() => nudgeMark(direction)}
					/>
				))}
			</View>
			{children}
		</ImageLayout>
	);
};

const styles = StyleSheet.create({
	image: { flex: 1 },
	nudgeRow: { flexDirection: "row", justifyContent: "center", gap: ITEM_GAP },
});
