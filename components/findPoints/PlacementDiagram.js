import { useTranslation } from "react-i18next";
import { summarizePlacement } from "../../captions/placementText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { getBoxBounds } from "../../simulation/geometry/boxes";
import { getPositionPoint } from "../../simulation/planner/cuePlacements";
import { getVehicleBox } from "../../simulation/vehicle";
import { DiagramCar } from "../diagrams/DiagramCar";
import { DiagramMarker } from "../diagrams/DiagramMarker";
import { DiagramPath } from "../diagrams/DiagramPath";
import { DiagramMeasure, GroundDiagram } from "../inCar/GroundDiagram";

const CAR_POSE = { x: 0, y: 0, headingRad: 0 };
export const ROPE_END_NAMES = ["A", "B"];

const getLabelSign = ({ forwardM }) => (forwardM < 0 ? -1 : 1);

/** The tape from the tire to one position. Each label lies outside the corner that the two runs make. */
const TapeRuns = ({ position }) => {
	const { formatLength } = useUnitFormat();
	const { tire, forwardM, outwardM } = position;
	const point = getPositionPoint(position);
	const corner = { x: point.x, y: tire.y };
	const alongSide = { x: 0, y: Math.sign(outwardM > 0 ? -tire.y : tire.y) };

	return (
		<>
			{forwardM !== 0 && (
				<DiagramMeasure from={tire} to={corner} side={alongSide} label={formatLength(forwardM)} />
			)}
			{outwardM !== 0 && (
				<DiagramMeasure
					from={corner}
					to={point}
					side={{ x: getLabelSign(position), y: 0 }}
					label={formatLength(outwardM)}
				/>
			)}
		</>
	);
};

/** The parked car from above, with the object of `placement` and the tape that leads to it. */
export const PlacementDiagram = ({ vehicle, placement }) => {
	const { t } = useTranslation();
	const unitFormat = useUnitFormat();
	const { positions, objectType } = placement;
	const points = positions.map(getPositionPoint);
	const { minX, maxX, minY, maxY } = getBoxBounds(getVehicleBox(vehicle, CAR_POSE));
	const isRope = objectType === "rope";

	return (
		<GroundDiagram
			points={[{ x: minX, y: minY }, { x: maxX, y: maxY }, ...points]}
			labelSign={getLabelSign(positions[0])}
			label={t("findPoints.diagram", {
				summary: summarizePlacement(placement, { t, ...unitFormat }),
			})}
		>
			<DiagramCar vehicle={vehicle} pose={CAR_POSE} />
			{/* The four labels of a rope would cover each other. */}
			{isRope ? (
				positions.map(({ tire }, index) => (
					<DiagramPath
						key={index}
						points={[tire, { ...points[index], y: tire.y }, points[index]]}
						color="post"
						widthPt={2}
					/>
				))
			) : (
				<TapeRuns position={positions[0]} />
			)}
			<DiagramPath points={points} color="cue" widthPt={4} />
			{positions.map(({ tire }, index) => (
				<DiagramMarker key={index} point={tire} color="post" />
			))}
			{points.map((point, index) => (
				<DiagramMarker key={index} point={point} label={isRope ? ROPE_END_NAMES[index] : null} />
			))}
			{!isRope && <DiagramMarker point={points[0]} isRing />}
		</GroundDiagram>
	);
};
