import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useFrameSize } from "../../hooks/useFrameSize";
import { createProjection } from "./projection";
import { ProjectionContext } from "./ProjectionContext";
import { StaticLayer } from "./StaticLayer";
import { WorldSvg } from "./WorldSvg";

/**
 * A top-down drawing of `layout`, fitted to `region`. `children` are SVG elements in world meters,
 * and `overlay` holds views above them; both can call useProjection. Until `layout` is known, it
 * shows bare road.
 */
export const LayoutDiagram = ({ layout, region, isUpright, label, overlay, style, children }) => {
	const colors = useDiagramColors();
	const [size, handleLayout] = useFrameSize();
	const projection = useMemo(
		() => (size && region ? createProjection(region, size, isUpright) : null),
		[region, size, isUpright],
	);

	return (
		<View onLayout={handleLayout} style={[styles.frame, { backgroundColor: colors.road }, style]}>
			{layout && projection && (
				<ProjectionContext value={projection}>
					<WorldSvg label={label}>
						<StaticLayer layout={layout} />
						{children}
					</WorldSvg>
					{overlay}
				</ProjectionContext>
			)}
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { borderRadius: 14, overflow: "hidden" },
});
