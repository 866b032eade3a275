import { useTranslation } from "react-i18next";
import { describeMirrorTilt } from "../captions/mirrorTiltText";
import { CardControls } from "../components/inCar/CardControls";
import { CompletionCard } from "../components/inCar/CompletionCard";
import { CopilotNotices } from "../components/inCar/CopilotNotices";
import { MountLayout } from "../components/inCar/MountLayout";
import { RehearsalBanner } from "../components/inCar/RehearsalBanner";
import { SpeedGate } from "../components/inCar/SpeedGate";
import { StepCard } from "../components/inCar/StepCard";
import { StepImages } from "../components/inCar/StepImages";
import { VoiceStatus } from "../components/inCar/VoiceStatus";
import { ScreenLayout } from "../components/ScreenLayout";
import { useCardDescription } from "../components/inCar/useCardDescription";
import { useCardPosition } from "../components/inCar/useCardPosition";
import { useCopilot } from "../components/inCar/useCopilot";
import { useLessonNames } from "../hooks/useLessonNames";
import { useSpotLesson } from "../hooks/useSpotLesson";
import { createPhotoSubject } from "../utils/cuePhotos";
import { joinSentences } from "../utils/text";

export const InCarScreen = ({ navigation, route: { params: spot } }) => {
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const lesson = useSpotLesson(spot);
	const { steps } = lesson.plan;
	const { cardIndex, readingId, handleCommand } = useCardPosition(steps.length);
	const step = steps[cardIndex] ?? null;
	const description = useCardDescription(step, lesson);
	const mirrorTilt = cardIndex === 0 && describeMirrorTilt(lesson.layout.maneuver, t);
	const preface = mirrorTilt && `${mirrorTilt.title}.`;

	const copilot = useCopilot({
		text: step
			? joinSentences(
					cardIndex === 0 && t("inCar.rehearsal.spoken"),
					preface,
					description.spokenText,
					...description.notes.map((note) => t("cues.note.spoken", { note })),
					description.nextAction,
				)
			: t("inCar.completed"),
		readingId,
		onCommand: handleCommand,
	});

	const handlePhoto = () =>
		navigation.navigate("CueCapture", { subject: createPhotoSubject(lesson, step) });

	const stepCounter = t("inCar.stepCounter", { number: cardIndex + 1, total: steps.length });

	return (
		<ScreenLayout
			title={step ? stepCounter : t("inCar.completedTitle")}
			subtitle={getVariantName(spot.maneuverId)}
			isScrollable={false}
		>
			<SpeedGate onResume={() => handleCommand("repeat")}>
				<RehearsalBanner />
				<MountLayout
					needsImages={description?.hasMark}
					cardIndex={cardIndex}
					renderCard={(textScale) =>
						step ? (
							<StepCard preface={preface} description={description} textScale={textScale} />
						) : (
							<CompletionCard onRestart={() => handleCommand("restart")} />
						)
					}
					notices={<CopilotNotices copilot={copilot} />}
					images={<StepImages lesson={lesson} step={step} spot={spot} />}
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
