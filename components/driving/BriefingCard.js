import { StyleSheet, View } from "react-native";
import { OVERLAY_STYLE } from "../../theme/driving";
import { AppText } from "../AppText";
import { getFrameStyle } from "./layout/rectangles";

const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_BODY_TEXT = 340;

/** A text at the bottom of `frame` for the start of an attempt that has no captions. */
export const BriefingCard = ({ heading, text, frame }) => (
	<View style={[getFrameStyle(frame), styles.frame]}>
		<View role="status" style={styles.card}>
			<AppText variant="label" color="actionText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
				{heading}
			</AppText>
			<AppText
				variant={frame.width < MIN_WIDTH_FOR_BODY_TEXT ? "secondaryStrong" : "bodyStrong"}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{text}
			</AppText>
		</View>
	</View>
);

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "flex-end", padding: 8, pointerEvents: "none" },
	card: { ...OVERLAY_STYLE, maxWidth: 460, gap: 2, paddingHorizontal: 12, paddingVertical: 9 },
});
