import { G, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { getCarProfilePaths } from "./carProfilePaths";

/** A car seen from the right, in meters, for an image whose background is `actionTint`. */
export const CarProfileShape = ({ body, opacity }) => {
	const palette = usePalette();
	const colors = useDiagramColors();
	const paths = getCarProfilePaths(body);

	return (
		<G opacity={opacity} strokeLinecap="round" strokeLinejoin="round">
			<Path d={paths.outline} fill={colors.ownCar} />
			<Path d={paths.windows} fill={colors.glass} />
			<Path d={paths.doorSeams} stroke={colors.shadow} strokeOpacity={0.2} strokeWidth={0.018} />
			<Path d={paths.handles} stroke={colors.highlight} strokeOpacity={0.7} strokeWidth={0.035} />
			<Path d={paths.headlight} stroke={colors.headlight} strokeWidth={0.09} />
			<Path d={paths.tailLight} stroke={colors.tailLight} strokeWidth={0.09} />
			<Path d={paths.wheelArches} fill={palette.actionTint} />
			<Path d={paths.tires} fill={colors.tire} />
			<Path d={paths.rims} fill={colors.curb} />
			<Path d={paths.hubs} fill={colors.tire} />
		</G>
	);
};
