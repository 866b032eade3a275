import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { DEFAULT_SCENARIO, LEVELS } from "../../simulation/scenario";
import {
	selectFirstManeuverId,
	selectLastLesson,
	selectLevelProgress,
	selectRoadTestProgress,
} from "../../store/selectors";
import { suggestDrill } from "../../utils/suggestion";
import { LessonCard } from "./LessonCard";
import { SuggestionRow } from "./SuggestionRow";

/** Continues the last Demo or drive, or starts the first Demo when there has been none. */
export const NextLessonCard = () => {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { getVariantName, getLessonSummary, getSpotName } = useLessonNames();
	const lastLesson = useSelector(selectLastLesson);
	const firstManeuverId = useSelector(selectFirstManeuverId);
	const suggestion = suggestDrill(
		lastLesson,
		useSelector(selectLevelProgress),
		useSelector(selectRoadTestProgress),
	);
	const { scenario, level, isDemo } = lastLesson ?? {
		scenario: { ...DEFAULT_SCENARIO, maneuverId: firstManeuverId },
		level: LEVELS[0],
		isDemo: true,
	};

	const summary = isDemo
		? `${t("names.demo")} · ${getSpotName(scenario)}`
		: getLessonSummary(scenario, level);

	return (
		<LessonCard
			label={t(lastLesson ? "home.continue" : "home.start")}
			title={getVariantName(scenario.maneuverId)}
			description={lastLesson ? summary : t("home.startDescription")}
			onPress={() => navigation.navigate(isDemo ? "Demo" : "Simulator", { scenario, level })}
		>
			{suggestion && <SuggestionRow suggestion={suggestion} lastScenario={scenario} />}
		</LessonCard>
	);
};
