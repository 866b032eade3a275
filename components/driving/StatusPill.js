import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { OVERLAY_STYLE } from "../../theme/driving";
import { ControlText } from "./ControlText";
import { getFrameStyle } from "./layout/rectangles";

/** The screen's heading: `modeName` and the measured length of the spot, or the width of the bay. */
export const StatusPill = ({ modeName, layout: { siteType, spot }, frame }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const size = formatLength(siteType === "lot" ? spot.widthM : spot.lengthM);

	return (
		<View style={[getFrameStyle(frame), styles.frame]}>
			<View style={[styles.pill, frame.width < 170 && styles.narrowPill]}>
				<ControlText role="heading" isSmall={frame.width < 170} numberOfLines={2}>
					{t(`driving.status.${siteType}`, { mode: modeName, size })}
				</ControlText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { flexDirection: "row", pointerEvents: "box-none" },
	pill: { ...OVERLAY_STYLE, flexShrink: 1, justifyContent: "center", paddingHorizontal: 10 },
	narrowPill: { paddingHorizontal: 6 },
});
