import { useState } from "react";
import { AttemptView } from "../components/driving/AttemptView";
import { ImpossibleSpot } from "../components/driving/ImpossibleSpot";
import { useOpenedLesson } from "../components/driving/useOpenedLesson";

export const SimulatorScreen = ({ route }) => {
	const { scenario, level, practice } = route.params;
	const lesson = useOpenedLesson(route.params);
	const [restartCount, setRestartCount] = useState(0);

	if (!lesson.plan) return <ImpossibleSpot scenario={scenario} level={level} />;
	return (
		<AttemptView
			key={restartCount}
			lesson={lesson}
			level={level}
			resumePoint={practice?.resumePoint}
			onRestart={() => setRestartCount(restartCount + 1)}
		/>
	);
};
