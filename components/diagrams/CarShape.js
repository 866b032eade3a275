import { G, Path, Rect } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { getCarPaths } from "./carPaths";

/** How far the door mirrors and the shadow reach beyond the body. */
export const CAR_SHAPE_MARGIN_M = 0.2;

/** Returns the Rect props of a body's collision outline, centered on the origin. */
export const getOutlineProps = ({ lengthM, widthM, cornerRadiusM }) => ({
	x: -lengthM / 2,
	y: -widthM / 2,
	width: lengthM,
	height: widthM,
	rx: cornerRadiusM,
});

/** A car seen from above in meters, centered on the origin. `body` is a vehicle or an obstacle. */
export const CarShape = ({ body, paintColor, transform }) => {
	const colors = useDiagramColors();
	const paths = getCarPaths(body);

	return (
		<G transform={transform}>
			<Path d={paths.doorMirrors} fill={paintColor} />
			<Rect
				{...getOutlineProps(body)}
				fill={paintColor}
				stroke={colors.shadow}
				strokeOpacity={0.12}
				strokeWidth={0.1}
			/>
			<Path d={paths.highlights} fill={colors.highlight} fillOpacity={0.17} />
			{paths.cargoBed && <Path d={paths.cargoBed} fill={colors.shadow} fillOpacity={0.3} />}
			<Path d={paths.glass} fill={colors.glass} fillOpacity={0.85} />
			<Path d={paths.headlights} fill={colors.headlight} />
			<Path d={paths.tailLights} fill={colors.tailLight} />
		</G>
	);
};
