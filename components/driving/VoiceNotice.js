import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OVERLAY_STYLE } from "../../theme/driving";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { getFrameStyle } from "./layout/rectangles";

const DISPLAY_DURATION_MS = 8000;

/** Says for a few seconds, at the top of `frame`, why the coach is silent. */
export const VoiceNotice = ({ fault, frame }) => {
	const { t } = useTranslation();
	const [isExpired, setIsExpired] = useState(false);

	useEffect(() => {
		const timeoutId = setTimeout(() => setIsExpired(true), DISPLAY_DURATION_MS);
		return () => clearTimeout(timeoutId);
	}, []);

	if (isExpired) return null;
	return (
		<View style={[getFrameStyle(frame), styles.frame]}>
			<View style={styles.notice}>
				<Icon name="volume-mute" size={18} color="secondaryText" />
				<AppText variant="secondary" maxFontSizeMultiplier={1.3} style={styles.text}>
					{t(`driving.voice.${fault}`)}
				</AppText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { alignItems: "center", pointerEvents: "none" },
	notice: {
		...OVERLAY_STYLE,
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 10,
		paddingVertical: 6,
	},
	text: { flexShrink: 1 },
});
