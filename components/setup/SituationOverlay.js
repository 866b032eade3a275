import { Circle, Ellipse, G, Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { DiagramMarker } from "../diagrams/DiagramMarker";
import { useProjection } from "../diagrams/ProjectionContext";
import { formatPoseTransform } from "../diagrams/svgPaths";

const BICYCLE_PATH = "M-1 0H1M0.55 -0.36V0.36";

/** A person seen from above, larger than life so that a thumbnail still shows one. */
const Person = ({ pose, clothingColor, hasBicycle }) => {
	const colors = useDiagramColors();

	return (
		<G transform={formatPoseTransform(pose)}>
			<Circle r={hasBicycle ? 1.2 : 0.75} fill={clothingColor} fillOpacity={0.18} />
			{hasBicycle && (
				<Path d={BICYCLE_PATH} stroke={colors.post} strokeWidth={0.13} strokeLinecap="round" />
			)}
			<Ellipse rx={0.24} ry={0.44} fill={clothingColor} />
			<Circle cx={0.06} r={0.19} fill={colors.post} />
		</G>
	);
};

/** Draws the people of the traffic situation, and a ring around a post, which is easy to miss. */
export const SituationOverlay = ({ layout: { scenario, obstacles, lane, roadSign } }) => {
	const colors = useDiagramColors();
	const { minX, maxX } = useProjection().visibleRegion;
	if (scenario.obstacle === "post") {
		return <DiagramMarker isRing point={obstacles.find(({ bodyStyle }) => !bodyStyle)} />;
	}
	if (scenario.obstacle !== "traffic") return null;

	const laneY = (lane.minY + lane.maxY) / 2;

	return (
		<>
			<Person
				hasBicycle
				pose={{ x: minX + 2, y: laneY, headingRad: 0 }}
				clothingColor={colors.cue}
			/>
			<Person
				pose={{ x: maxX - 1.4, y: laneY, headingRad: (roadSign * Math.PI) / 2 }}
				clothingColor={colors.contact}
			/>
		</>
	);
};
