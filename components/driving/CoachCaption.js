import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { DRIVING_PALETTE, OVERLAY_STYLE } from "../../theme/driving";
import { TONES } from "../../theme/palettes";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { getFrameStyle } from "./layout/rectangles";

const VERTICAL_PADDING = 8;
const MIN_WIDTH_FOR_BODY_TEXT = 340;
const MIN_WIDTH_FOR_ICON = 366;

/**
 * The coach's `message`: { icon, tone, heading, intro?, text, detail? }. It reports the height of
 * its text to `screenLayout`, and scrolls only when the layout cannot grant that height.
 */
export const CoachCaption = ({ message, screenLayout }) => {
	const { t } = useTranslation();
	const { icon, tone, heading, intro, text, detail } = message;
	const { frames, isLandscape, reportCaptionHeight } = screenLayout;
	const { width } = frames.caption;
	const toneColor = TONES[tone].foreground;

	const handleTextLayout = ({ nativeEvent: { layout } }) =>
		reportCaptionHeight(
			Math.ceil(layout.height) + 2 * (VERTICAL_PADDING + OVERLAY_STYLE.borderWidth),
		);

	return (
		<View
			role="status"
			aria-label={t("driving.coach.label")}
			style={[getFrameStyle(frames.caption), styles.frame]}
		>
			<ScrollView
				// A new message starts at the top.
				key={text}
				persistentScrollbar
				tabIndex={0}
				alwaysBounceVertical={false}
				style={[
					OVERLAY_STYLE,
					isLandscape && styles.floatingCard,
					tone === "error" && { borderColor: DRIVING_PALETTE[toneColor] },
				]}
				contentContainerStyle={styles.content}
			>
				{icon && width >= MIN_WIDTH_FOR_ICON && <IconTile icon={icon} tone={tone} size={36} />}
				<View accessible onLayout={handleTextLayout} style={styles.texts}>
					<AppText variant="label" color={toneColor} style={styles.heading}>
						{heading}
					</AppText>
					{intro ? <AppText variant="secondary">{intro}</AppText> : null}
					<AppText variant={width >= MIN_WIDTH_FOR_BODY_TEXT ? "bodyStrong" : "secondaryStrong"}>
						{text}
					</AppText>
					{detail ? <AppText variant="secondary">{detail}</AppText> : null}
				</View>
			</ScrollView>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { justifyContent: "flex-end", pointerEvents: "box-none" },
	floatingCard: { flexGrow: 0 },
	content: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: 11,
		paddingVertical: VERTICAL_PADDING,
	},
	texts: { flex: 1, gap: 2 },
	heading: { letterSpacing: 0.4 },
});
