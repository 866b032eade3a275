import Svg, { Circle, Ellipse, G, Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { getCenterOffsetM } from "../../simulation/vehicle";
import { CarShape } from "../diagrams/CarShape";
import { formatSvg } from "../diagrams/svgPaths";

const MARGIN_M = 0.25;

/** The car from above with its nose up, and the driver on the side of the wheel. */
export const SeatTopView = ({ vehicle, view: { body, eye } }) => {
	const palette = usePalette();
	const viewWidthM = vehicle.widthM + 2 * MARGIN_M;
	const viewHeightM = vehicle.lengthM + 2 * MARGIN_M;
	const toViewY = (carX) => getCenterOffsetM(vehicle) - carX;

	return (
		<Svg
			width="100%"
			height="100%"
			viewBox={formatSvg`${-viewWidthM / 2} ${-viewHeightM / 2} ${viewWidthM} ${viewHeightM}`}
		>
			<G opacity={0.3}>
				<CarShape body={vehicle} paintColor={palette.actionBackground} transform="rotate(-90)" />
			</G>
			<Path
				d={formatSvg`M${-eye.y - 0.2} ${toViewY(body.driverX + 0.46)}q0.2 -0.14 0.4 0`}
				fill="none"
				stroke={palette.actionBackground}
				strokeWidth={0.12}
				strokeLinecap="round"
			/>
			<Ellipse
				cx={-eye.y}
				cy={toViewY(eye.x - 0.1)}
				rx={0.33}
				ry={0.16}
				fill={palette.primaryText}
			/>
			<Circle
				cx={-eye.y}
				cy={toViewY(eye.x)}
				r={0.19}
				fill={palette.primaryText}
				stroke={palette.actionTint}
				strokeWidth={0.04}
			/>
		</Svg>
	);
};
