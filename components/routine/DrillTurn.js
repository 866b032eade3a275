import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeControls } from "../../captions/routineText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStepDescription } from "../../hooks/useStepDescription";
import { useWindowClass } from "../../hooks/useWindowClass";
import { joinSentences } from "../../utils/text";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Notice } from "../Notice";
import { StepSeatView } from "../StepSeatView";
import { DrillLayout } from "./DrillLayout";
import { useTurnGrades } from "./useTurnGrades";
import { GradeBadges } from "./GradeBadges";
import { WheelQuestion } from "./WheelQuestion";

/** One turn of `drill`, which comes from useRecallDrill. */
export const DrillTurn = ({ layout, drill }) => {
	const { phase, step, results, isLastTurn, viewProps } = drill;
	const { t } = useTranslation();
	const { isShort } = useWindowClass();
	const listGrades = useTurnGrades();
	const { caption } = useStepDescription(step, layout);
	const [isViewReady, setIsViewReady] = useState(false);
	const isTimed = phase === "asking" || phase === "answered";
	const grades = isTimed ? listGrades(results.at(-1)) : [];
	const buttonProps = {
		waiting: { label: t("drill.start"), icon: "play", variant: "secondary", onPress: drill.start },
		moving: { label: t("drill.now"), onPress: drill.stop },
		answered: {
			label: t(isLastTurn ? "drill.showResult" : "drill.next"),
			onPress: drill.goToNextTurn,
		},
	}[phase];

	useAnnouncement(grades.at(-1)?.label);

	return (
		<DrillLayout
			phase={phase}
			view={
				<StepSeatView
					layout={layout}
					step={step}
					{...viewProps}
					fallback={<Notice tone="error" message={t("drill.unavailable")} />}
					onReady={() => setIsViewReady(true)}
					style={StyleSheet.absoluteFill}
				/>
			}
			controls={
				buttonProps ? (
					<ActionButton {...buttonProps} disabled={!isViewReady} style={styles.button} />
				) : (
					<WheelQuestion step={step} onAnswer={drill.answer} />
				)
			}
		>
			<AppText variant="section" role="heading" aria-level={2}>
				{t("routine.step", { stepNumber: step.index + 1 })}: {describeControls(step, t)}
			</AppText>
			{isTimed && <GradeBadges grades={grades} />}
			<AppText variant={isShort ? "secondary" : "body"} color="primaryText">
				{isTimed ? caption : joinSentences(t(`lesson.look.${step.gaze}`), t("drill.instruction"))}
			</AppText>
		</DrillLayout>
	);
};

const styles = StyleSheet.create({
	button: { minHeight: 64 },
});
