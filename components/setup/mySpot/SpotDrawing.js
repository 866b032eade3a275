import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Path } from "react-native-svg";
import { useSelector } from "react-redux";
import { usePalette } from "../../../context/PaletteContext";
import { useUnitFormat } from "../../../hooks/useUnitFormat";
import { buildScenarioLayout } from "../../../simulation";
import { selectActiveCar } from "../../../store/selectors";
import { AppText } from "../../AppText";
import { DiagramCar } from "../../diagrams/DiagramCar";
import { LayoutDiagram } from "../../diagrams/LayoutDiagram";
import { projectPoint } from "../../diagrams/projection";
import { useProjection } from "../../diagrams/ProjectionContext";
import { formatCircle, formatPolyline } from "../../diagrams/svgPaths";
import { getSpotGeometry } from "./spotGeometry";

const LINE_WIDTH_PT = 1.5;
const LABEL_BOX = { width: 120, height: 40 };

const DimensionLines = ({ dimensions }) => {
	const palette = usePalette();
	const widthM = LINE_WIDTH_PT / useProjection().scale;
	const formatDimension = ({ ends }) =>
		formatPolyline(ends) + ends.map(({ x, y }) => formatCircle(x, y, widthM)).join("");

	return (
		<Path
			d={dimensions.map(formatDimension).join("")}
			fill={palette.primaryText}
			stroke={palette.primaryText}
			strokeWidth={widthM}
		/>
	);
};

const DimensionLabel = ({ point, text, style }) => {
	const palette = usePalette();
	const { x, y } = projectPoint(useProjection(), point);

	return (
		<View
			aria-hidden
			style={[
				styles.labelBox,
				{ left: x - LABEL_BOX.width / 2, top: y - LABEL_BOX.height / 2 },
				style,
			]}
		>
			<AppText
				variant="secondaryStrong"
				maxFontSizeMultiplier={1}
				style={[styles.label, { backgroundColor: palette.panelBackground }]}
			>
				{text}
			</AppText>
		</View>
	);
};

/**
 * `customSpot` from above with the parked car, and a bay as it is seen from the aisle. `lengthsMm`
 * holds the entered lengths; a dimension without one shows a question mark.
 */
export const SpotDrawing = memo(function SpotDrawing({
	scenario,
	customSpot,
	style,
	...lengthsMm
}) {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const car = useSelector(selectActiveCar);
	const { layout, region, parkedPose, dimensions, isUpsideDown } = useMemo(
		() => getSpotGeometry(buildScenarioLayout({ ...scenario, customSpot }, car)),
		[scenario, customSpot, car],
	);
	const rotation = isUpsideDown && styles.halfTurn;

	return (
		<LayoutDiagram
			layout={layout}
			region={region}
			label={t("mySpot.drawing")}
			style={[style, rotation]}
			overlay={dimensions.map(({ key, labelPoint }) => (
				<DimensionLabel
					key={key}
					point={labelPoint}
					text={lengthsMm[key] ? formatLength(lengthsMm[key] / 1000) : "?"}
					style={rotation}
				/>
			))}
		>
			<DiagramCar vehicle={layout.vehicle} pose={parkedPose} />
			<DimensionLines dimensions={dimensions} />
		</LayoutDiagram>
	);
});

const styles = StyleSheet.create({
	halfTurn: { transform: [{ rotate: "180deg" }] },
	labelBox: { ...LABEL_BOX, position: "absolute", alignItems: "center", justifyContent: "center" },
	label: { paddingHorizontal: 6, borderRadius: 8, overflow: "hidden" },
});
