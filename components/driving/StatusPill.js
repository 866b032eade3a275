import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { OVERLAY_STYLE } from "../../theme/driving";
import { ControlText } from "./ControlText";
import { getFrameStyle } from "./layout/rectangles";
import { STATUS_HEIGHT } from "./layout/sharedFrames";

/** The screen's heading: `modeName` and the measured length of the spot, or the width of the bay. */
export const StatusPill = ({ modeName, layout: { siteType, spot }, frame }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const size = formatLength(siteType === "lot" ? spot.widthM : spot.lengthM);
	const parts = [modeName, t(`driving.status.${siteType}`, { size })];
	const heading = parts.join(" · ");
	const lines = frame.height > STATUS_HEIGHT ? parts : [heading];

	return (
		<View
			accessible
			role="heading"
			aria-label={heading}
			style={[getFrameStyle(frame), styles.pill]}
		>
			{lines.map((line) => (
				<ControlText key={line} isSmall style={styles.line}>
					{line}
				</ControlText>
			))}
		</View>
	);
};

const styles = StyleSheet.create({
	pill: { ...OVERLAY_STYLE, justifyContent: "center", paddingHorizontal: 4 },
	line: { flexShrink: 0 },
});
