import { Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { createRange } from "../../simulation/geometry/scalars";
import { useProjection } from "../diagrams/ProjectionContext";
import { formatCircle, formatRectangle, formatSvg, repeatAlongX } from "../diagrams/svgPaths";

const LAMP_SPACING_M = 8;
/** Concentric translucent discs make one pool of light. */
const LAMP_POOL_RADII_M = [3.2, 2.5, 1.8, 1.1];
const RAIN_COLUMN_SPACING_PT = 11;
const RAIN_ROW_SPACING_PT = 52;
/** An irrational offset per column keeps the streaks from lining up in rows. */
const RAIN_COLUMN_PHASE = Math.SQRT2;

const formatRain = (region, scale) => {
	const rowSpacingM = RAIN_ROW_SPACING_PT / scale;
	return repeatAlongX(region, RAIN_COLUMN_SPACING_PT / scale, (x, index) => {
		const firstY = region.minY - Math.abs((index * RAIN_COLUMN_PHASE) % 1) * rowSpacingM;
		return createRange(firstY, region.maxY, rowSpacingM)
			.map((y) => formatSvg`M${x} ${y}l${3 / scale} ${10 / scale}`)
			.join("");
	});
};

/** Draws the night and the rain of a layout's scenario over its diagram. */
export const WeatherOverlay = ({ layout }) => {
	const colors = useDiagramColors();
	const { visibleRegion: region, scale } = useProjection();
	const { night, rain } = layout.scenario;
	if (!night && !rain) return null;

	const lampY = layout.siteType === "lot" ? layout.curbs[0].y : -0.5 * layout.roadSign;
	const formatLampDiscs = (radiusM) =>
		repeatAlongX(region, LAMP_SPACING_M, (x) => formatCircle(x, lampY, radiusM));

	return (
		<>
			<Path
				d={formatRectangle(region.minX, region.minY, region.maxX, region.maxY)}
				fill={colors.night}
				fillOpacity={night ? 0.3 : 0.14}
			/>
			{night &&
				LAMP_POOL_RADII_M.map((radiusM) => (
					<Path key={radiusM} d={formatLampDiscs(radiusM)} fill={colors.lamp} fillOpacity={0.09} />
				))}
			{night && <Path d={formatLampDiscs(0.16)} fill={colors.lamp} />}
			{rain && (
				<Path
					d={formatRain(region, scale)}
					fill="none"
					stroke={colors.rain}
					strokeOpacity={0.7}
					strokeWidth={1 / scale}
				/>
			)}
		</>
	);
};
