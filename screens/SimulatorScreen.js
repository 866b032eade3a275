import { useState } from "react";
import { AttemptView } from "../components/driving/AttemptView";
import { ImpossibleSpot } from "../components/driving/ImpossibleSpot";
import { useOpenedLesson } from "../components/driving/useOpenedLesson";

const LessonAttempt = ({ request, onRestart }) => {
	const { level, practice } = request;
	const lesson = useOpenedLesson(request);

	if (!lesson.plan) return <ImpossibleSpot scenario={lesson.scenario} level={level} />;
	return (
		<AttemptView
			lesson={lesson}
			level={level}
			resumePoint={practice?.resumePoint}
			onRestart={onRestart}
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
