import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../context/PaletteContext";
import { getCarBody } from "../../simulation/body";
import { createVehicle } from "../../simulation/vehicle";
import { formatSvg } from "../diagrams/svgPaths";
import { CarProfileShape } from "./CarProfileShape";

/** Cars up to this size share one scale, so a small car looks small. */
const MIN_VIEW_M = { width: 5.4, height: 2 };

export const CarImage = ({ car }) => {
	const palette = usePalette();
	const body = getCarBody(createVehicle(car));
	const viewWidthM = Math.max(MIN_VIEW_M.width, body.lengthM + 0.7);
	const viewHeightM = Math.max(MIN_VIEW_M.height, body.heightM + 0.5);
	const minX = (body.rearX + body.frontX - viewWidthM) / 2;
	const minY = -(body.heightM + viewHeightM) / 2;

	return (
		<View aria-hidden style={[styles.frame, { backgroundColor: palette.actionTint }]}>
			<Svg
				width="100%"
				height="100%"
				viewBox={formatSvg`${minX} ${minY} ${viewWidthM} ${viewHeightM}`}
			>
				<CarProfileShape body={body} />
				<Path
					d={formatSvg`M${body.rearX - 0.15} 0.015H${body.frontX + 0.15}`}
					stroke={palette.actionText}
					strokeOpacity={0.25}
					strokeWidth={0.03}
					strokeLinecap="round"
				/>
			</Svg>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { height: 136, borderRadius: 14 },
});
