import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path, Rect } from "react-native-svg";
import { useFrameValue } from "./useFrameValue";
import { CONTINUOUS_TONE_M, SENSOR_RANGE_M, SENSOR_SECTOR_COUNT } from "../../simulation/attempt";
import { toRadians } from "../../simulation/geometry/angles";
import { DRIVING_PALETTE } from "../../theme/driving";
import { getArcPath } from "./arcPath";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SECTOR_RAD = toRadians(24);
const SECTOR_GAP_RAD = toRadians(4);
const ARC_CENTER_OFFSET = 8;

/** Returns the paths of the front sectors and then the rear sectors, each from left to right. */
const createSectorPaths = (radius) =>
	["front", "rear"].flatMap((bumper) =>
		Array.from({ length: SENSOR_SECTOR_COUNT }, (_, index) => {
			const startRad = (index - SENSOR_SECTOR_COUNT / 2) * SECTOR_RAD + SECTOR_GAP_RAD / 2;
			const endRad = startRad + SECTOR_RAD - SECTOR_GAP_RAD;
			return bumper === "front"
				? getArcPath(0, -ARC_CENTER_OFFSET, radius, startRad, endRad)
				: getArcPath(0, ARC_CENTER_OFFSET, radius, Math.PI - startRad, Math.PI - endRad);
		}),
	);

/** Returns a bit for each sector, in the order of the paths, that reads `maxDistanceM` or less. */
const getSectorMask = ({ front, rear }, maxDistanceM) => {
	let mask = 0;
	for (let index = 0; index < SENSOR_SECTOR_COUNT; index++) {
		if (front[index] <= maxDistanceM) mask |= 1 << index;
		if (rear[index] <= maxDistanceM) mask |= 1 << (SENSOR_SECTOR_COUNT + index);
	}
	return mask;
};

/** Nearest first. The bands light up from the outside in, so their count also shows the distance. */
export const SENSOR_BANDS = [
	{ maxDistanceM: CONTINUOUS_TONE_M, radius: 23, color: "errorColor" },
	{ maxDistanceM: 0.8, radius: 30, color: "warningColor" },
	{ maxDistanceM: SENSOR_RANGE_M, radius: 37, color: "successColor" },
].map(({ maxDistanceM, radius, color }) => ({
	maxDistanceM,
	color,
	sectorPaths: createSectorPaths(radius),
	selectMask: (state) => getSectorMask(state.sensors, maxDistanceM),
}));

const SensorBand = ({ drivingModel, band: { color, sectorPaths, selectMask } }) => {
	const mask = useFrameValue(drivingModel, selectMask);
	const pathProps = useAnimatedProps(() => ({
		d: `M0 0${sectorPaths.filter((_, index) => mask.get() & (1 << index)).join("")}`,
	}));

	return <AnimatedPath animatedProps={pathProps} stroke={DRIVING_PALETTE[color]} />;
};

/** The parking sensors' distances. `hasSymbol` adds a car symbol, where no 360° view shows one. */
export const SensorArcs = ({ drivingModel, hasSymbol, isEnlarged }) => (
	<Svg
		viewBox="-35 -50 70 100"
		fill="none"
		strokeWidth={isEnlarged ? 2 : 5}
		style={StyleSheet.absoluteFill}
	>
		{hasSymbol && (
			<>
				<Path
					d={SENSOR_BANDS.flatMap((band) => band.sectorPaths).join("")}
					stroke={DRIVING_PALETTE.sensorIdle}
				/>
				<Rect
					x={-11}
					y={-24}
					width={22}
					height={48}
					rx={7}
					fill={DRIVING_PALETTE.actionBackground}
				/>
				<Path
					d="M-8-11Q0-14 8-11L6.5-4H-6.5ZM-6.5 12H6.5L7.5 18Q0 20-7.5 18Z"
					fill={DRIVING_PALETTE.panelBackground}
				/>
			</>
		)}
		{SENSOR_BANDS.map((band) => (
			<SensorBand key={band.color} drivingModel={drivingModel} band={band} />
		))}
	</Svg>
);
