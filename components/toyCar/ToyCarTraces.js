import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { useToyCarValue } from "./useToyCarValue";
import { useProjection } from "../diagrams/ProjectionContext";
import { WorldSvg } from "../diagrams/WorldSvg";
import {
	formatFrontTracks,
	formatRearTracks,
	formatTurningCircle,
	formatTurningRadius,
} from "./toyCarPaths";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRACES = [
	{ color: "frontTrack", stateKey: "trail", format: formatFrontTracks, widthPt: 6, opacity: 0.6 },
	{ color: "rearTrack", stateKey: "trail", format: formatRearTracks, widthPt: 3.5, opacity: 0.9 },
	{ color: "path", stateKey: "pose", format: formatTurningCircle, widthPt: 2, isDashed: true },
	{
		color: "turningCenter",
		stateKey: "pose",
		format: formatTurningRadius,
		widthPt: 1.5,
		isFilled: true,
	},
];

const Trace = ({ toyCar, color, stateKey, format, widthPt, opacity, isDashed, isFilled }) => {
	const colors = useDiagramColors();
	const widthM = widthPt / useProjection().scale;
	const pathData = useToyCarValue(toyCar, stateKey, format);
	const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));

	return (
		<AnimatedPath
			animatedProps={animatedProps}
			fill={isFilled ? colors[color] : "none"}
			stroke={colors[color]}
			strokeOpacity={opacity ?? 1}
			strokeWidth={widthM}
			strokeLinejoin="round"
			strokeDasharray={isDashed ? [3 * widthM, 3 * widthM] : "none"}
		/>
	);
};

/** The wheel tracks and the turning circle, in their own SVG so that the street is not redrawn. */
export const ToyCarTraces = ({ toyCar }) => (
	<WorldSvg>
		{TRACES.map((trace) => (
			<Trace key={trace.color} toyCar={toyCar} {...trace} />
		))}
	</WorldSvg>
);
