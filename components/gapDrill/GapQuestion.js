import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeGapFit, describeGapRule, describeNeededLength } from "../../captions/gapText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useUnitFormat } from "../../hooks/useUnitFormat";
import { joinSentences } from "../../utils/text";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ButtonRow } from "../ButtonRow";
import { Notice } from "../Notice";
import { DrillLayout } from "../routine/DrillLayout";
import { StepSeatView } from "../StepSeatView";
import { GapDiagram } from "./GapDiagram";

/** The current gap of `drill`, which comes from useGapDrill. One Canvas serves every gap. */
export const GapQuestion = ({ street, drill }) => {
	const { phase, gap, gapIndex, answers, isLastGap } = drill;
	const { layout } = street;
	const { t } = useTranslation();
	const format = { ...useUnitFormat(), t };
	const [isViewReady, setIsViewReady] = useState(false);

	const isExampleStart = phase === "exampleStart";
	const isExample = gap === street.exampleGap;
	const isAnswered = phase === "answered";
	const isCorrect = answers[gapIndex] === gap.fits;
	const heading = t(`gapDrill.heading.${phase}`, {
		gapNumber: gapIndex + 1,
		gapCount: street.gaps.length,
	});
	const viewLabel = t("gapDrill.viewLabel", {
		gapLength: format.formatSpokenDistance(gap.lengthM),
		carLength: format.formatSpokenDistance(layout.vehicle.lengthM),
	});
	const feedbackText = joinSentences(
		t(isCorrect ? "gapDrill.correct" : "gapDrill.incorrect"),
		describeGapFit(street, gap, format),
	);
	const ruleTexts = describeGapRule(street, format);
	const buttonProps = {
		exampleStart: { label: t("gapDrill.continue"), onPress: drill.showExampleEnd },
		exampleEnd: { label: t("gapDrill.start"), onPress: drill.goToNextGap },
		answered: {
			label: t(isLastGap ? "drill.showResult" : "gapDrill.next"),
			onPress: drill.goToNextGap,
		},
	}[phase];

	useAnnouncement({ asking: joinSentences(viewLabel, heading), answered: feedbackText }[phase]);

	return (
		<DrillLayout
			phase={phase}
			view={
				<>
					<View aria-hidden={isViewReady} collapsable={false} style={StyleSheet.absoluteFill}>
						<StepSeatView
							layout={layout}
							step={isExampleStart ? gap.startStep : gap.endStep}
							getPose={drill.getPose}
							isHighlightHidden={!isExample}
							fallback={<Notice tone="error" message={t("drill.unavailable")} />}
							onReady={() => setIsViewReady(true)}
							style={StyleSheet.absoluteFill}
						/>
					</View>
					{isViewReady && !isAnswered && (
						<View accessible role="img" aria-label={viewLabel} style={StyleSheet.absoluteFill} />
					)}
					{isAnswered && (
						<GapDiagram
							street={street}
							gap={gap}
							label={t("gapDrill.diagramLabel")}
							style={StyleSheet.absoluteFill}
						/>
					)}
				</>
			}
			controls={
				buttonProps ? (
					<ActionButton {...buttonProps} disabled={!isViewReady} />
				) : (
					<ButtonRow>
						{[false, true].map((fits) => (
							<ActionButton
								key={fits}
								variant="secondary"
								label={t(fits ? "gapDrill.yes" : "gapDrill.no")}
								icon={fits ? "checkmark" : "close"}
								disabled={phase === "rolling"}
								onPress={() => drill.answer(fits)}
							/>
						))}
					</ButtonRow>
				)
			}
		>
			<AppText variant="section" role="heading" aria-level={2}>
				{heading}
			</AppText>
			{isAnswered && <Notice tone={isCorrect ? "success" : "warning"} message={feedbackText} />}
			{(isExample || isAnswered) && (
				<AppText variant="bodyStrong">{describeNeededLength(street, format)}</AppText>
			)}
			<AppText>{isExampleStart ? ruleTexts.start : ruleTexts.end}</AppText>
		</DrillLayout>
	);
};
