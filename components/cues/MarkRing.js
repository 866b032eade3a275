import { StyleSheet, View } from "react-native";
import { Circle, G, Svg } from "react-native-svg";
import { PHOTO_MARK_COLORS } from "../../theme/inCar";

/** The amber ring on a photo, centered on `point`. Its dark outline shows on any background. */
export const MarkRing = ({ point, sizePt }) => (
	<View
		aria-hidden
		style={[styles.ring, { left: point.x - sizePt / 2, top: point.y - sizePt / 2 }]}
	>
		<Svg width={sizePt} height={sizePt} viewBox="-24 -24 48 48">
			{[
				[PHOTO_MARK_COLORS.outline, 7],
				[PHOTO_MARK_COLORS.ring, 4],
			].map(([color, strokeWidth]) => (
				<G key={color} fill="none" stroke={color} strokeWidth={strokeWidth}>
					<Circle r={20} />
					<Circle r={strokeWidth / 2} fill={color} stroke="none" />
				</G>
			))}
		</Svg>
	</View>
);

const styles = StyleSheet.create({
	ring: { position: "absolute", pointerEvents: "none" },
});
