import { useTranslation } from "react-i18next";
import { CardControls } from "../components/inCar/CardControls";
import { CompletionCard } from "../components/inCar/CompletionCard";
import { CopilotNotices } from "../components/inCar/CopilotNotices";
import { MountLayout } from "../components/inCar/MountLayout";
import { SpeedGate } from "../components/inCar/SpeedGate";
import { StepCard } from "../components/inCar/StepCard";
import { StepPictures } from "../components/inCar/StepPictures";
import { VoiceStatus } from "../components/inCar/VoiceStatus";
import { ScreenLayout } from "../components/ScreenLayout";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useCardPosition } from "../components/inCar/useCardPosition";
import { useCopilot } from "../components/inCar/useCopilot";
import { useLesson } from "../hooks/useLesson";
import { useLessonNames } from "../hooks/useLessonNames";
import { useStepDescription } from "../hooks/useStepDescription";
import { DEFAULT_SCENARIO } from "../simulation";
import { createPhotoSubject } from "../utils/cuePhotos";
import { joinSentences } from "../utils/text";

export const InCarScreen = ({ navigation, route }) => {
	const { maneuverId, spotSize = DEFAULT_SCENARIO.spotSize } = route.params;
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const lesson = useLesson(useBasicScenario({ maneuverId, spotSize }));
	const { steps } = lesson.plan;
	const { cardIndex, readingId, handleCommand } = useCardPosition(steps.length);
	const step = steps[cardIndex] ?? null;
	const description = useStepDescription(step, lesson.layout);

	const copilot = useCopilot({
		text: step
			? joinSentences(description.spokenText, description.nextAction)
			: t("inCar.completed"),
		readingId,
		onCommand: handleCommand,
	});

	const handlePhoto = () =>
		navigation.navigate("CueCapture", {
			subject: createPhotoSubject(lesson, step),
			caption: description.caption,
		});

	const stepCounter = t("inCar.stepCounter", { number: cardIndex + 1, total: steps.length });

	return (
		<ScreenLayout
			title={step ? stepCounter : t("inCar.completedTitle")}
			subtitle={getVariantName(maneuverId)}
			isScrollable={false}
		>
			<SpeedGate onResume={() => handleCommand("repeat")}>
				<MountLayout
					cardIndex={cardIndex}
					card={
						step ? (
							<StepCard description={description} />
						) : (
							<CompletionCard onRestart={() => handleCommand("restart")} />
						)
					}
					notices={<CopilotNotices copilot={copilot} />}
					pictures={<StepPictures lesson={lesson} step={step} />}
					controls={
						<CardControls
							isFirst={cardIndex === 0}
							isLast={!step}
							status={<VoiceStatus copilot={copilot} isLast={!step} />}
							onCommand={handleCommand}
							onPhoto={handlePhoto}
							onDone={() => navigation.popToTop()}
						/>
					}
				/>
			</SpeedGate>
		</ScreenLayout>
	);
};
