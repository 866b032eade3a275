import { StyleSheet, View } from "react-native";
import { G, Svg } from "react-native-svg";
import { useProjection } from "./ProjectionContext";

/** An SVG layer that fills the enclosing LayoutDiagram; decorative when it has no `label`. */
export const WorldSvg = ({ label, children }) => {
	const { matrix } = useProjection();
	const accessibilityProps = label
		? { accessible: true, role: "img", "aria-label": label }
		: { "aria-hidden": true };

	return (
		<View style={[StyleSheet.absoluteFill, styles.layer]} {...accessibilityProps}>
			<Svg width="100%" height="100%">
				<G transform={`matrix(${matrix.map((value) => value.toFixed(4)).join(" ")})`}>{children}</G>
			</Svg>
		</View>
	);
};

const styles = StyleSheet.create({
	layer: { pointerEvents: "none" },
});
