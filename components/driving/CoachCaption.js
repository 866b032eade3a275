import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useNarration } from "./useNarration";
import { DRIVING_PALETTE, OVERLAY_STYLE } from "../../theme/driving";
import { TONES } from "../../theme/palettes";
import { AppText } from "../AppText";
import { IconTile } from "../IconTile";
import { getFrameStyle } from "./layout/rectangles";
import { VoiceNotice } from "./VoiceNotice";

const VERTICAL_PADDING = 8;
const MIN_WIDTH_FOR_BODY_TEXT = 340;
const MIN_WIDTH_FOR_ICON = 366;
/** Longer text takes the width of the icon, which saves a line. */
const MAX_LENGTH_WITH_ICON = 120;
/** About five lines of a narrow caption. */
const MAX_NARROW_LENGTH = 170;
/** Larger text would need scrolling, and both thumbs are on the controls. */
const MAX_FONT_SCALE = 1.3;

/**
 * Shows and speaks `message`: { icon, tone, heading, intro?, text, detail?, hint?, spokenText }. A
 * narrow caption omits a `hint` that would make it long. It reports its text's height to
 * `screenLayout`, and scrolls only when the layout cannot grant that height.
 */
export const CoachCaption = ({ message, screenLayout, isAudible, onNarrationEnd }) => {
	const { t } = useTranslation();
	const { icon, tone, heading, intro, text, detail, hint } = message;
	const { frames, isLandscape, reportCaptionHeight } = screenLayout;
	const { fontScale } = useWindowDimensions();
	const scaledWidth = frames.caption.width / Math.min(fontScale, MAX_FONT_SCALE);
	const isNarrow = scaledWidth < MIN_WIDTH_FOR_BODY_TEXT;
	const isHintShown = hint && (!isNarrow || text.length + hint.length <= MAX_NARROW_LENGTH);
	const hasIcon =
		scaledWidth >= MIN_WIDTH_FOR_ICON &&
		[intro, text, detail ?? hint].join("").length <= MAX_LENGTH_WITH_ICON;
	const toneColor = TONES[tone].foreground;

	const voiceFault = useNarration(isAudible ? message.spokenText : null, onNarrationEnd);

	const handleTextLayout = ({ nativeEvent: { layout } }) =>
		reportCaptionHeight(
			Math.ceil(layout.height) + 2 * (VERTICAL_PADDING + OVERLAY_STYLE.borderWidth),
		);

	const renderParagraph = (content, variant) =>
		content ? (
			<AppText
				variant={variant}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				style={isNarrow && styles.denseText}
			>
				{content}
			</AppText>
		) : null;

	return (
		<>
			{voiceFault && <VoiceNotice fault={voiceFault} frame={frames.main} />}
			<View
				role="status"
				aria-label={t("coach.label")}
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
					{hasIcon && <IconTile icon={icon} tone={tone} size={36} />}
					<View accessible onLayout={handleTextLayout} style={styles.texts}>
						<AppText
							variant="label"
							maxFontSizeMultiplier={MAX_FONT_SCALE}
							color={toneColor}
							style={styles.heading}
						>
							{heading}
						</AppText>
						{renderParagraph(intro, "secondary")}
						{renderParagraph(text, isNarrow ? "secondaryStrong" : "bodyStrong")}
						{renderParagraph(detail ?? (isHintShown && hint), "secondary")}
					</View>
				</ScrollView>
			</View>
		</>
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
	denseText: { lineHeight: 16 },
	heading: { letterSpacing: 0.4 },
});
