import { G, Rect } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { CarShape, getOutlineProps } from "./CarShape";
import { useProjection } from "./ProjectionContext";
import { formatPoseTransform, formatSvg } from "./svgPaths";
import { getWheels, WHEEL_OUTLINE } from "./wheels";

/** The user's car standing at `pose`. `isGhost` draws only a dashed outline in `color`. */
export const DiagramCar = ({ vehicle, pose, steerRad = 0, isGhost, color = "path" }) => {
	const colors = useDiagramColors();
	const { scale } = useProjection();
	const bodyTransform = formatSvg`translate(${getCenterOffsetM(vehicle)} 0)`;

	return (
		<G transform={formatPoseTransform(pose)}>
			{isGhost ? (
				<Rect
					{...getOutlineProps(vehicle)}
					fill={colors[color]}
					fillOpacity={0.12}
					stroke={colors[color]}
					strokeOpacity={0.6}
					strokeWidth={1 / scale}
					strokeDasharray={[4 / scale, 3 / scale]}
					transform={bodyTransform}
				/>
			) : (
				<>
					{getWheels(vehicle).map(({ id, x, y, isFront }) => (
						<Rect
							key={id}
							{...getOutlineProps(WHEEL_OUTLINE)}
							fill={colors.tire}
							transform={formatPoseTransform({ x, y, headingRad: isFront ? steerRad : 0 })}
						/>
					))}
					<CarShape body={vehicle} paintColor={colors.ownCar} transform={bodyTransform} />
				</>
			)}
		</G>
	);
};
