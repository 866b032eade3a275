import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { AttemptView } from "../components/driving/AttemptView";
import { ImpossibleSpot } from "../components/driving/ImpossibleSpot";
import { useOpenedLesson } from "../components/driving/useOpenedLesson";
import { ExaminerTask } from "../components/roadTest/ExaminerTask";
import { RoadTestClock } from "../components/roadTest/RoadTestClock";
import { isRoadTestAttempt, omitRoadTestRules } from "../simulation/roadTests";

const LessonAttempt = ({ request, onRestart }) => {
	const { level, practice } = request;
	const { t } = useTranslation();
	const openedLesson = useOpenedLesson(request);
	const isRoadTest = isRoadTestAttempt(request);
	const lesson = useMemo(
		() => (isRoadTest ? openedLesson : omitRoadTestRules(openedLesson)),
		[isRoadTest, openedLesson],
	);

	if (!lesson.plan) return <ImpossibleSpot scenario={lesson.scenario} level={level} />;
	return (
		<AttemptView
			lesson={lesson}
			level={level}
			resumePoint={practice?.resumePoint}
			onRestart={onRestart}
			{...(isRoadTest && {
				modeName: t("roadTest.title"),
				Overlay: ExaminerTask,
				Status: lesson.layout.ruleSet.time && RoadTestClock,
			})}
		/>
	);
};

/** Restart remounts the attempt, which opens the lesson again and so draws a new street. */
export const SimulatorScreen = ({ route }) => {
	const [restartCount, setRestartCount] = useState(0);

	return (
		<LessonAttempt
			key={restartCount}
			request={route.params}
			onRestart={() => setRestartCount(restartCount + 1)}
		/>
	);
};
