import Svg, { Circle, G, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { useDiagramColors } from "../../hooks/useDiagramColors";
import { formatSvg } from "../diagrams/svgPaths";
import { CarProfileShape } from "../myCar/CarProfileShape";

/** Wider than any frame: the height sets the scale, and the frame crops the nose and the tail. */
const VIEW_WIDTH_M = 8;

/** The driver inside the car, and the height range that the curb-side mirror shows. */
export const SeatSideView = ({ view: { body, eye, seat, interior } }) => {
	const palette = usePalette();
	const colors = useDiagramColors();
	const { rearX, cowlX, beltZ } = body;
	const mirror = body.features.doorMirrorR;
	const headX = eye.x - 0.07;
	const hip = { x: eye.x + 0.02, z: beltZ - 0.36 };
	const hand = interior.steeringWheel.center;
	const foot = { x: body.driverX + 0.88, z: hip.z - 0.23 };
	const fieldPath = seat.isCurbMirrorTilted
		? formatSvg`M${mirror.x} ${-mirror.z}L0.2 0H${rearX - 2}V${-0.3 * mirror.z}Z`
		: formatSvg`M${mirror.x} ${-mirror.z}L${rearX - 2} ${-0.25 * mirror.z}V${-mirror.z - 0.5}Z`;

	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={formatSvg`${body.driverX - 0.15 - VIEW_WIDTH_M / 2} ${-body.heightM - 0.2} ${VIEW_WIDTH_M} ${body.heightM + 0.35}`}
			preserveAspectRatio="xMidYMid slice"
		>
			<CarProfileShape body={body} opacity={0.3} />
			<Path d={fieldPath} fill={colors.cue} fillOpacity={0.3} />
			<G fill="none" strokeLinecap="round" strokeLinejoin="round">
				<Path
					d={formatSvg`M${headX - 0.22} ${-beltZ - 0.2}L${hip.x - 0.15} ${0.13 - hip.z}l0.5 -0.05`}
					stroke={palette.actionBackground}
					strokeWidth={0.12}
				/>
				<Path
					d={formatSvg`M${hand.x - 0.06} ${0.16 - hand.z}l0.12 -0.32M${hand.x} ${-hand.z}L${cowlX - 0.2} ${0.1 - hand.z}`}
					stroke={palette.actionBackground}
					strokeWidth={0.06}
				/>
				<G stroke={palette.primaryText}>
					<Path d={formatSvg`M${headX} ${0.24 - eye.z}L${hip.x} ${-hip.z}`} strokeWidth={0.19} />
					<Path
						d={formatSvg`M${hip.x} ${-hip.z}L${(hip.x + foot.x) / 2 + 0.04} ${-hip.z - 0.1}L${foot.x} ${-foot.z}`}
						strokeWidth={0.12}
					/>
					<Path
						d={formatSvg`M${headX} ${0.24 - eye.z}L${(headX + hand.x) / 2} ${0.1 - hand.z}L${hand.x} ${-hand.z - 0.04}`}
						strokeWidth={0.08}
					/>
				</G>
			</G>
			<Circle cx={headX} cy={-eye.z} r={0.115} fill={palette.primaryText} />
			<Circle cx={mirror.x} cy={-mirror.z} r={0.06} fill={colors.cue} />
		</Svg>
	);
};
