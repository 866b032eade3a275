import { useTranslation } from "react-i18next";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import {
	getHorizontalDistanceM,
	normalizeVector,
	subtractPoints,
} from "../../simulation/geometry/vectors";
import { findMinimum } from "../../simulation/search";
import { DiagramCar } from "../diagrams/DiagramCar";
import { DiagramMarker } from "../diagrams/DiagramMarker";
import { DiagramPath } from "../diagrams/DiagramPath";
import { DiagramMeasure, GroundDiagram } from "./GroundDiagram";

const BASELINE_POINTS = [
	{ x: -40, y: 0 },
	{ x: 60, y: 0 },
];

/** Returns the side of the rectangle `points` that starts at `index`, with its outward direction. */
const getSide = (points, index) => {
	const [from, to, next] = [0, 1, 2].map((offset) => points[(index + offset) % points.length]);
	return { from, to, side: normalizeVector(subtractPoints(to, next)) };
};

/** The four `points` of getPracticeMarkers around the parked car, on the line of the curb or the aisle. */
export const MarkerDiagram = ({ layout, points }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	// Of two opposite sides, the one away from the road, or else the right one, has the label.
	const measures = [0, 1].map((index) =>
		findMinimum(
			[getSide(points, index), getSide(points, index + 2)],
			({ side }) => layout.roadSign * side.y - side.x,
		),
	);

	return (
		<GroundDiagram points={points} label={t("practiceLayout.diagram")}>
			<DiagramPath
				points={BASELINE_POINTS}
				color="marking"
				widthPt={5}
				isDashed={layout.siteType === "lot"}
			/>
			<DiagramCar
				vehicle={layout.vehicle}
				pose={layout.maneuver.hasApproach ? layout.targetPose : layout.startPose}
			/>
			{measures.map((measure, index) => (
				<DiagramMeasure
					key={index}
					{...measure}
					label={formatLength(getHorizontalDistanceM(measure.from, measure.to))}
				/>
			))}
			{points.map((point, index) => (
				<DiagramMarker key={index} point={point} label={`${index + 1}`} />
			))}
		</GroundDiagram>
	);
};
