import { G, Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useProjection } from "./ProjectionContext";
import { formatCircle, formatRectangle, formatSvg, repeatAlongX } from "./svgPaths";

const CURB_WIDTH_M = 0.15;
const HIGH_CURB_WIDTH_M = 0.28;
const WALL_WIDTH_M = 0.24;
const SIDEWALK_WIDTH_M = 1.2;
const PAVING_LENGTH_M = 1.05;

const formatBand = (region, startY, endY) =>
	formatRectangle(region.minX, startY, region.maxX, endY);

const formatTree = (x, index) => {
	const radiusM = index % 2 === 0 ? 0.75 : 0.5;
	const y = SIDEWALK_WIDTH_M + radiusM + 0.15;
	return (
		formatCircle(x, y, radiusM) +
		formatCircle(x + radiusM, y + 0.3, radiusM * 0.8) +
		formatCircle(x - radiusM * 0.7, y + 0.4, radiusM * 0.75)
	);
};

/** Each returns the `[colorKey, pathData]` layers of the ground behind the sidewalk. */
const SCENERY_BUILDERS = {
	residential: (region, depthM) => [
		["lawn", formatBand(region, SIDEWALK_WIDTH_M, depthM)],
		["foliage", repeatAlongX(region, 3.7, formatTree)],
	],
	downtown: (region, depthM) => [
		[
			"awning",
			repeatAlongX(region, 0.5, (x, index) =>
				Math.abs(index % 10) >= 2 && Math.abs(index % 10) <= 8
					? formatRectangle(x - 0.16, SIDEWALK_WIDTH_M - 0.2, x + 0.16, SIDEWALK_WIDTH_M + 0.5)
					: "",
			),
		],
		[
			"roof",
			repeatAlongX(region, 5, (x) =>
				formatRectangle(x + 0.06, SIDEWALK_WIDTH_M + 0.4, x + 4.94, depthM),
			),
		],
	],
	seaside: (region, depthM) => [
		["sand", formatBand(region, SIDEWALK_WIDTH_M, depthM)],
		[
			"water",
			repeatAlongX(
				region,
				3,
				(x) =>
					formatSvg`M${x} ${depthM}V${SIDEWALK_WIDTH_M + 0.65}q0.75 -0.3 1.5 0t1.52 0V${depthM}Z`,
			),
		],
	],
};

const listSidewalkLayers = (region, depthM, curb, setting) => [
	["sidewalk", formatBand(region, 0, depthM)],
	[
		"pavingJoint",
		repeatAlongX(region, PAVING_LENGTH_M, (x) => formatRectangle(x, 0, x + 0.04, SIDEWALK_WIDTH_M)),
	],
	curb.isHigh
		? ["highCurb", formatBand(region, 0, HIGH_CURB_WIDTH_M)]
		: ["curb", formatBand(region, 0, CURB_WIDTH_M)],
	...SCENERY_BUILDERS[setting](region, depthM),
];

const listWallLayers = (region, depthM) => [
	["concrete", formatBand(region, 0, depthM)],
	["wall", formatBand(region, 0, WALL_WIDTH_M)],
];

/** A wall, or the curb, sidewalk and scenery of `setting`, in a frame whose +y leaves the road. */
export const Roadside = ({ curb, setting }) => {
	const colors = useDiagramColors();
	const { visibleRegion: region } = useProjection();
	const visibleDepthM = curb.roadSign > 0 ? curb.y - region.minY : region.maxY - curb.y;
	if (visibleDepthM <= 0) return null;

	const depthM = visibleDepthM + 2 * SIDEWALK_WIDTH_M;
	const layers = (curb.obstacleType ? listWallLayers : listSidewalkLayers)(
		region,
		depthM,
		curb,
		setting,
	);

	return (
		<G transform={formatSvg`translate(0 ${curb.y}) scale(1 ${-curb.roadSign})`}>
			{layers.map(([colorKey, pathData]) => (
				<Path key={colorKey} d={pathData} fill={colors[colorKey]} />
			))}
		</G>
	);
};
