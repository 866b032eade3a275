import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton";
import { ButtonRow } from "../components/ButtonRow";
import { DrillResult } from "../components/routine/DrillResult";
import { DrillTurn } from "../components/routine/DrillTurn";
import { RoutineScreenLayout } from "../components/routine/RoutineScreenLayout";
import { useRecallDrill } from "../components/routine/useRecallDrill";
import { useSpotLesson } from "../hooks/useSpotLesson";

/** The route's parameters are those of MyRoutineScreen. */
export const RecallDrillScreen = ({ navigation, route }) => {
	const { isInCar, nextDrive } = route.params;
	const { t } = useTranslation();
	const lesson = useSpotLesson(route.params);
	const drill = useRecallDrill(lesson);
	const isFinished = drill.phase === "finished";

	const footer = (
		<ButtonRow>
			<ActionButton variant="secondary" label={t("drill.repeat")} onPress={drill.restart} />
			{nextDrive ? (
				<ActionButton
					label={t("names.takeTheWheel")}
					onPress={() => navigation.replace("Simulator", nextDrive)}
				/>
			) : (
				<ActionButton label={t("common.done")} onPress={navigation.goBack} />
			)}
		</ButtonRow>
	);

	return (
		<RoutineScreenLayout
			title={t("drill.title")}
			scenario={lesson.scenario}
			isInCar={isInCar}
			isScrollable={isFinished}
			footer={isFinished && footer}
		>
			{isFinished ? (
				<DrillResult results={drill.results} />
			) : (
				<DrillTurn layout={lesson.layout} drill={drill} />
			)}
		</RoutineScreenLayout>
	);
};
