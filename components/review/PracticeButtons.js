import { useTranslation } from "react-i18next";
import { createLesson } from "../../simulation";
import { convertResumePoint } from "../../simulation/scoring/practiceStarts";
import { ActionButton } from "../ActionButton";

/** The practice that `attempt` offers. `onOpen` receives the Simulator's parameters that differ. */
export const PracticeButtons = ({ attempt, onOpen }) => {
	const { t } = useTranslation();
	const { scenario, car, seat, fixPose } = attempt;

	const handleRetry = () => {
		const resumePoint = convertResumePoint(attempt, createLesson(scenario, car, seat).plan);
		onOpen({ practice: { car, seat, resumePoint } });
	};

	const handleFix = () =>
		onOpen({ level: "guided", practice: { car, seat, resumePoint: { pose: fixPose } } });

	return (
		<>
			{attempt.resumePoint && (
				<ActionButton
					variant="secondary"
					icon="play-skip-back"
					label={t("review.retryFromHere")}
					onPress={handleRetry}
				/>
			)}
			{fixPose && (
				<ActionButton
					variant="secondary"
					icon="construct-outline"
					label={t("review.fixPark")}
					onPress={handleFix}
				/>
			)}
		</>
	);
};
