import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PaletteContext, usePalette } from "../../context/PaletteContext";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { DARK_PALETTE } from "../../theme/palettes";
import { AppText } from "../AppText";
import { PlanDiagram } from "../diagrams/PlanDiagram";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";
import { AidOverlay } from "./AidOverlay";
import { SituationOverlay } from "./SituationOverlay";
import { WeatherOverlay } from "./WeatherOverlay";

/** Enough ground behind the spot to recognize the setting. */
const SCENERY_DEPTH_M = 1.7;

/** The plan of `lesson` with its size and moves. `hasConditions` adds traffic, weather and aids. */
export const LessonPreview = memo(function LessonPreview({ lesson, hasConditions = false }) {
	const { t } = useTranslation();
	const palette = usePalette();
	const { formatLength } = useUnitFormat();
	const { isWide, isShort } = useWindowClass();

	const formatMeasure = ({ siteType, spot, roadWidthM }) =>
		siteType === "lot"
			? t("setup.bayMeasure", { width: formatLength(spot.widthM), aisle: formatLength(roadWidthM) })
			: t("setup.gapMeasure", { length: formatLength(spot.lengthM) });

	return (
		<Panel style={styles.panel}>
			<PaletteContext value={lesson?.scenario.night ? DARK_PALETTE : palette}>
				<PlanDiagram
					isAnimated
					lesson={lesson}
					label={t("setup.preview")}
					sceneryDepthM={hasConditions ? SCENERY_DEPTH_M : 0}
					style={isWide && !isShort ? styles.largeDiagram : styles.diagram}
				>
					{lesson && hasConditions && (
						<>
							<WeatherOverlay layout={lesson.layout} />
							<SituationOverlay layout={lesson.layout} />
							<AidOverlay lesson={lesson} />
						</>
					)}
				</PlanDiagram>
			</PaletteContext>
			<View style={styles.caption}>
				{lesson && (
					<>
						<AppText variant="secondaryStrong" style={styles.measure}>
							{formatMeasure(lesson.layout)}
						</AppText>
						{lesson.plan ? (
							<StatusBadge label={t("names.moveCount", { count: lesson.plan.moveCount })} />
						) : (
							<StatusBadge tone="error" icon="close-circle" label={t("mySpot.tooSmall")} />
						)}
					</>
				)}
			</View>
		</Panel>
	);
});

const styles = StyleSheet.create({
	panel: { gap: 6, padding: 6 },
	diagram: { height: 150 },
	largeDiagram: { height: 180 },
	caption: {
		minHeight: 26,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
		paddingLeft: 8,
	},
	measure: { flexGrow: 1, flexShrink: 1, flexBasis: "45%" },
});
