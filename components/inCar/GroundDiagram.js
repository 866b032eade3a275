import { StyleSheet } from "react-native";
import { G, Rect, Text } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useWindowClass } from "../../hooks/useWindowClass";
import { PANEL_RADIUS } from "../../theme/metrics";
import { TEXT_STYLES } from "../../theme/typography";
import { DiagramPath } from "../diagrams/DiagramPath";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { useProjection } from "../diagrams/ProjectionContext";
import { formatSvg } from "../diagrams/svgPaths";

const EMPTY_LOT = { curbs: [], markings: [], obstacles: [], scenario: {} };
const LABEL_SIZE_PT = { character: 7.2, padding: 12, height: 22, gap: 11 };

/** A drawing of bare ground that shows all of `points`, with `marginM` around them. */
export const GroundDiagram = ({ points, marginM, ...diagramProps }) => {
	const { isShort } = useWindowClass();
	const [xValues, yValues] = ["x", "y"].map((axis) => points.map((point) => point[axis]));
	const region = {
		minX: Math.min(...xValues) - marginM.x,
		maxX: Math.max(...xValues) + marginM.x,
		minY: Math.min(...yValues) - marginM.y,
		maxY: Math.max(...yValues) + marginM.y,
	};

	return (
		<LayoutDiagram
			layout={EMPTY_LOT}
			region={region}
			style={[styles.diagram, { height: isShort ? 200 : 230 }]}
			{...diagramProps}
		/>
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
			<G transform={`${formatSvg`translate(${x} ${y})`} scale(${1 / scale} ${-1 / scale})`}>
				<Rect
					x={-width / 2}
					y={-height / 2}
					width={width}
					height={height}
					rx={height / 2}
					fill={colors.post}
				/>
				<Text
					y={4.5}
					fill={colors.markerText}
					fontFamily={TEXT_STYLES.label.fontFamily}
					fontSize={TEXT_STYLES.secondary.fontSize}
					textAnchor="middle"
				>
					{label}
				</Text>
			</G>
		</>
	);
};

const styles = StyleSheet.create({
	diagram: { borderRadius: PANEL_RADIUS },
});
