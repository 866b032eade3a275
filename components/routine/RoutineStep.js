import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeRoutineStep } from "../../captions/routineText";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { useWindowClass } from "../../hooks/useWindowClass";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useCardDescription } from "../inCar/useCardDescription";
import { StepNumber } from "./StepNumber";

/** Below this width, the sentence goes under the image. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** One step in a line, by the user's own mark and words. A turn has its gaze, and `image` at the top right. */
export const RoutineStep = ({ lesson, step, image }) => {
	const { scaledWidth, isNarrow } = useWindowClass();
	const { t } = useTranslation();
	const description = useCardDescription(step, lesson);
	const format = { t, ...useUnitFormat() };
	const { controls, gazeLabel, text } = describeRoutineStep(
		step,
		lesson.layout,
		format,
		description,
	);
	const note = description.notes.join("\n");

	const isSideBySide = scaledWidth >= MIN_SIDE_BY_SIDE_WIDTH;
	const sentences = (
		<>
			{note ? <AppText variant="secondaryStrong">{note}</AppText> : null}
			<AppText variant="secondary" color={step.isTurn && !note ? "primaryText" : undefined}>
				{text}
			</AppText>
		</>
	);

	return (
		<View style={styles.step}>
			<View style={[styles.top, isNarrow && styles.stackedTop]}>
				<View accessible style={styles.texts}>
					<View style={styles.heading}>
						<StepNumber step={step} />
						<AppText variant="bodyStrong" style={styles.label}>
							{controls}
						</AppText>
					</View>
					{step.isTurn && (
						<View style={styles.gaze}>
							<Icon name="eye-outline" size={16} color="warningColor" />
							<AppText variant="secondaryStrong" color="warningColor" style={styles.label}>
								{gazeLabel}
							</AppText>
						</View>
					)}
					{isSideBySide && sentences}
				</View>
				{image}
			</View>
			{!isSideBySide && sentences}
		</View>
	);
};

const styles = StyleSheet.create({
	step: { gap: 5 },
	top: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
	stackedTop: { flexDirection: "column-reverse", alignItems: "flex-end" },
	texts: { alignSelf: "stretch", flexGrow: 1, flexShrink: 1, gap: 3 },
	heading: { flexDirection: "row", alignItems: "center", gap: 8 },
	gaze: { flexDirection: "row", alignItems: "center", gap: 5 },
	label: { flexShrink: 1 },
});
