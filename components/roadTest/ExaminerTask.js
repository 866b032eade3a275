import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeTask } from "../../captions/roadTestText";
import { findStartTimeS } from "../../simulation/rules/roadTestCriteria";
import { OVERLAY_STYLE } from "../../theme/driving";
import { AppText } from "../AppText";
import { getFrameStyle } from "../driving/layout/rectangles";
import { useNarration } from "../driving/useNarration";

const MAX_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_BODY_TEXT = 340;

/** Shows and speaks the task until the first gear is selected. The examiner is silent after that. */
export const ExaminerTask = ({ drivingModel, snapshot, screenLayout, isRunning }) => {
	const { t } = useTranslation();
	const { lesson, events } = drivingModel.simulation;
	const { main } = screenLayout.frames;
	const isWaiting = snapshot.gear === "neutral" && findStartTimeS(events) === undefined;
	const task = describeTask(lesson.layout, t);

	useNarration(isWaiting && isRunning ? task : null);

	if (!isWaiting) return null;
	return (
		<View style={[getFrameStyle(main), styles.frame]}>
			<View role="status" style={styles.card}>
				<AppText variant="label" color="actionText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
					{t("roadTest.examiner.name")}
				</AppText>
				<AppText
					variant={main.width < MIN_WIDTH_FOR_BODY_TEXT ? "secondaryStrong" : "bodyStrong"}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
				>
					{task}
				</AppText>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "flex-end", padding: 8, pointerEvents: "none" },
	card: { ...OVERLAY_STYLE, maxWidth: 460, gap: 2, paddingHorizontal: 12, paddingVertical: 9 },
});
