import { memo } from "react";
import { Path, Rect } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { OBSTACLE_TYPES } from "../../simulation/layout/obstacleTypes";
import { CarShape, getOutlineProps } from "./CarShape";
import { useProjection } from "./ProjectionContext";
import { Roadside } from "./Roadside";
import { formatPoseTransform, formatSvg } from "./svgPaths";

const POST_HALO_WIDTH_M = 0.3;

const isNearRegion = ({ x, y, lengthM }, region) =>
	x > region.minX - lengthM &&
	x < region.maxX + lengthM &&
	y > region.minY - lengthM &&
	y < region.maxY + lengthM;

/** A column is a few points wide, so it gets a halo. */
const getObstacleStyle = ({ obstacleType }, colors) => {
	if (OBSTACLE_TYPES[obstacleType].shape === "wall") return { fill: colors.wall };
	const fill = colors[obstacleType] ?? colors.post;
	return { fill, stroke: fill, strokeOpacity: 0.3, strokeWidth: POST_HALO_WIDTH_M };
};

/** Everything in a layout that stands still: roadsides, painted lines, parked cars, walls and posts. */
export const StaticLayer = memo(function StaticLayer({ layout }) {
	const colors = useDiagramColors();
	const { visibleRegion } = useProjection();
	const { curbs, markings, obstacles, scenario } = layout;

	return (
		<>
			{curbs.map((curb) => (
				<Roadside key={curb.y} curb={curb} setting={scenario.setting} />
			))}
			{markings.length > 0 && (
				<Path
					d={markings.map(({ x1, y1, x2, y2 }) => formatSvg`M${x1} ${y1}L${x2} ${y2}`).join("")}
					fill="none"
					stroke={colors.marking}
					strokeWidth={markings[0].widthM}
				/>
			)}
			{obstacles.map((obstacle, index) => {
				if (!isNearRegion(obstacle, visibleRegion)) return null;
				return obstacle.bodyStyle ? (
					<CarShape
						key={index}
						body={obstacle}
						paintColor={colors.parkedCars[index % colors.parkedCars.length]}
						transform={formatPoseTransform(obstacle)}
					/>
				) : (
					<Rect
						key={index}
						{...getOutlineProps(obstacle)}
						{...getObstacleStyle(obstacle, colors)}
						transform={formatPoseTransform(obstacle)}
					/>
				);
			})}
		</>
	);
});
