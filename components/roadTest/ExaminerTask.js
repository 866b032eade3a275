import { useTranslation } from "react-i18next";
import { describeTask } from "../../captions/roadTestText";
import { findStartTimeS } from "../../simulation/rules/roadTestCriteria";
import { BriefingCard } from "../driving/BriefingCard";
import { useNarration } from "../driving/useNarration";

/** Shows and speaks the task until the first gear is selected. The examiner is silent after that. */
export const ExaminerTask = ({ drivingModel, snapshot, screenLayout, isRunning }) => {
	const { t } = useTranslation();
	const { lesson, events } = drivingModel.simulation;
	const { main } = screenLayout.frames;
	const isWaiting = snapshot.gear === "neutral" && findStartTimeS(events) === undefined;
	const task = describeTask(lesson.layout, t);

	useNarration(isWaiting && isRunning ? task : null);

	if (!isWaiting) return null;
	return <BriefingCard heading={t("roadTest.examiner.name")} text={task} frame={main} />;
};
