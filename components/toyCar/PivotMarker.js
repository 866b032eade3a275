import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { projectPoint } from "../diagrams/projection";
import { useProjection } from "../diagrams/ProjectionContext";

const SIZE = 16;

/** Marks the middle of the rear axle, above the car. */
export const PivotMarker = ({ pose }) => {
	const { t } = useTranslation();
	const colors = useDiagramColors();
	const projection = useProjection();
	const positionStyle = useAnimatedStyle(() => {
		const { x, y } = projectPoint(projection, pose.get());
		return { transform: [{ translateX: x }, { translateY: y }] };
	});

	return (
		<Animated.View
			role="img"
			aria-label={t("toyCar.legend.pivot")}
			style={[
				styles.marker,
				{ backgroundColor: colors.pivot, borderColor: colors.highlight },
				positionStyle,
			]}
		/>
	);
};

const styles = StyleSheet.create({
	marker: {
		position: "absolute",
		left: -SIZE / 2,
		top: -SIZE / 2,
		width: SIZE,
		height: SIZE,
		borderRadius: SIZE / 2,
		borderWidth: 3,
		pointerEvents: "none",
	},
});
