import { StyleSheet, View } from "react-native";
import { Rect } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { PANEL_RADIUS } from "../../theme/metrics";
import { TEXT_STYLES } from "../../theme/typography";
import { useFrameSize } from "../../hooks/useFrameSize";
import { DiagramLabel } from "../diagrams/DiagramLabel";
import { DiagramPath } from "../diagrams/DiagramPath";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { createProjection } from "../diagrams/projection";
import { useProjection } from "../diagrams/ProjectionContext";

const EMPTY_LOT = { curbs: [], markings: [], obstacles: [], scenario: {} };
const LABEL_SIZE_PT = { character: 7.2, padding: 12, height: 22, gap: 11 };

const MARGINS_PT = { labelSide: 78, otherSide: 24, vertical: 38 };

/** Returns the region that leaves MARGINS_PT around `points` in a view of `size`. */
const getRegion = (points, { width, height }, labelSign) => {
	const { labelSide, otherSide, vertical } = MARGINS_PT;
	const [[minX, maxX], [minY, maxY]] = ["x", "y"].map((axis) => {
		const values = points.map((point) => point[axis]);
		return [Math.min(...values), Math.max(...values)];
	});
	const { scale } = createProjection(
		{ minX, maxX, minY, maxY },
		{ width: width - labelSide - otherSide, height: height - 2 * vertical },
	);
	return {
		minX: minX - (labelSign < 0 ? labelSide : otherSide) / scale,
		maxX: maxX + (labelSign < 0 ? otherSide : labelSide) / scale,
		minY: minY - vertical / scale,
		maxY: maxY + vertical / scale,
	};
};

/** A drawing of bare ground around `points`, with room for a label on the left or, by default, the right. */
export const GroundDiagram = ({ points, labelSign = 1, ...diagramProps }) => {
	const [size, handleLayout] = useFrameSize();

	return (
		<View onLayout={handleLayout}>
			<LayoutDiagram
				layout={EMPTY_LOT}
				region={size && getRegion(points, size, labelSign)}
				style={styles.diagram}
				{...diagramProps}
			/>
		</View>
	);
};

/** A measured line between two world points, with its `label` beside it toward the unit vector `side`. */
export const DiagramMeasure = ({ from, to, side, label }) => {
	const colors = useDiagramColors();
	const { scale } = useProjection();
	const { character, padding, height, gap } = LABEL_SIZE_PT;
	const width = label.length * character + padding;
	const x = (from.x + to.x) / 2 + (side.x * (width / 2 + gap)) / scale;
	const y = (from.y + to.y) / 2 + (side.y * (height / 2 + gap)) / scale;

	return (
		<>
			<DiagramPath points={[from, to]} color="post" widthPt={2} />
			<DiagramLabel point={{ x, y }} text={label} fontSize={TEXT_STYLES.secondary.fontSize}>
				<Rect
					x={-width / 2}
					y={-height / 2}
					width={width}
					height={height}
					rx={height / 2}
					fill={colors.post}
				/>
			</DiagramLabel>
		</>
	);
};

const styles = StyleSheet.create({
	diagram: { height: 224, borderRadius: PANEL_RADIUS },
});
