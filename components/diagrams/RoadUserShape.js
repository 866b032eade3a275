import { Circle, Ellipse, G, Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { ACTOR_SIZES } from "../../simulation/traffic/bodies";
import { CORNER_RADIUS_M } from "../../simulation/vehicle";
import { CarShape } from "./CarShape";

/** No shape reaches further than this from its center. */
export const ROAD_USER_RADIUS_M = 2.4;

const BICYCLE_PATH = "M-1 0H1M0.55 -0.36V0.36";
const PASSING_CAR = { ...ACTOR_SIZES.car, cornerRadiusM: CORNER_RADIUS_M, bodyStyle: "hatchback" };

/** A road user seen from above, in meters. People are enlarged, so that a thumbnail still shows them. */
export const RoadUserShape = ({ actorType, transform }) => {
	const colors = useDiagramColors();
	if (actorType === "car") {
		return <CarShape body={PASSING_CAR} paintColor={colors.awning} transform={transform} />;
	}
	const hasBicycle = actorType === "cyclist";
	const clothingColor = hasBicycle ? colors.cue : colors.contact;

	return (
		<G transform={transform}>
			<Circle r={hasBicycle ? 1.2 : 0.75} fill={clothingColor} fillOpacity={0.18} />
			{hasBicycle && (
				<Path d={BICYCLE_PATH} stroke={colors.post} strokeWidth={0.13} strokeLinecap="round" />
			)}
			<Ellipse rx={0.24} ry={0.44} fill={clothingColor} />
			<Circle cx={0.06} r={0.19} fill={colors.post} />
		</G>
	);
};
