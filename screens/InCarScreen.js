import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { CardControls } from "../components/inCar/CardControls";
import { CompletionCard } from "../components/inCar/CompletionCard";
import { CopilotNotices } from "../components/inCar/CopilotNotices";
import { MountLayout } from "../components/inCar/MountLayout";
import { SpeedWarning } from "../components/inCar/SpeedWarning";
import { StepCard } from "../components/inCar/StepCard";
import { StepPictures } from "../components/inCar/StepPictures";
import { ScreenLayout } from "../components/ScreenLayout";
import { useCopilot } from "../hooks/useCopilot";
import { useLessonNames } from "../hooks/useLessonNames";
import { useStepDescription } from "../hooks/useStepDescription";
import { createLesson, DEFAULT_SCENARIO } from "../simulation";
import { clamp } from "../simulation/geometry/scalars";
import { selectActiveCar, selectSeat } from "../store/selectors";

const CARD_OFFSETS = { next: 1, repeat: 0, previous: -1, restart: -Infinity };

const getCardSpeech = ({ spokenText, nextAction }) =>
	[spokenText, nextAction].filter(Boolean).join(" ");

export const InCarScreen = ({ navigation, route }) => {
	const { maneuverId, spotSize = DEFAULT_SCENARIO.spotSize } = route.params;
	const { t } = useTranslation();
	const { getVariantName } = useLessonNames();
	const car = useSelector(selectActiveCar);
	const seat = useSelector(selectSeat);
	const lesson = useMemo(
		() => createLesson({ ...DEFAULT_SCENARIO, maneuverId, spotSize }, car, seat),
		[maneuverId, spotSize, car, seat],
	);
	const { steps } = lesson.plan;

	// The card after the last step closes the maneuver.
	const [{ cardIndex, readingId }, setPosition] = useState({ cardIndex: 0, readingId: 0 });
	const step = steps[cardIndex] ?? null;
	const description = useStepDescription(step, lesson.layout);

	const handleCommand = useCallback(
		(command) =>
			setPosition((position) => ({
				cardIndex: clamp(position.cardIndex + CARD_OFFSETS[command], 0, steps.length),
				readingId: position.readingId + 1,
			})),
		[steps],
	);

	const copilot = useCopilot({
		text: step ? getCardSpeech(description) : t("inCar.completed"),
		readingId,
		onCommand: handleCommand,
	});
	const { motionCheck } = copilot;

	const handleResume = () => {
		motionCheck.dismissWarning();
		handleCommand("repeat");
	};

	const handlePhoto = () =>
		navigation.navigate("CueCapture", {
			maneuverId,
			stepIndex: step.index,
			label: description.title,
			caption: description.caption,
		});

	const stepCounter = t("inCar.stepCounter", { number: cardIndex + 1, total: steps.length });

	return (
		<ScreenLayout
			title={step ? stepCounter : t("inCar.completedTitle")}
			subtitle={getVariantName(maneuverId)}
			isScrollable={false}
		>
			{motionCheck.hasWarning ? (
				<SpeedWarning isMoving={motionCheck.status === "moving"} onResume={handleResume} />
			) : (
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
							commandStatus={copilot.commandStatus}
							onCommand={handleCommand}
							onPhoto={handlePhoto}
							onDone={() => navigation.popToTop()}
						/>
					}
				/>
			)}
		</ScreenLayout>
	);
};
